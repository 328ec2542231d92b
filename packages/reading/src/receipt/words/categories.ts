import type { ExpenseCategory } from '@haler/core/expenses';

/** Words that give a first guess at the category. The user's own choice replaces it next time. */
export const CATEGORY_WORDS: Partial<Record<ExpenseCategory, string>> = {
  car: 'natural 95, nafta, diesel, benzín*, stojan, čerpací, autoservis, pneu*, motorový, parkovné, dálniční, fuel, tankstelle, myčka',
  travel:
    'hotel*, penzion, ubytování, jízden*, letenk*, taxi, nocleh, accommodation, flight, übernachtung, zimmer, fahrkarte',
  meals:
    'restaura*, hostinec, bistro, kavárna, café, coffee, espresso, menu, polévka, spropitné, potraviny, pečivo, mléko, oběd, catering',
  phone: 'tarif, internet, volání, mobile, SMS, roaming',
  software:
    'software, licenc*, license, subscription, hosting, domén*,  seats, storage, předplatné',
  rent: 'nájem*, pronájem, elektřin*, plyn, kWh, MWh, vodné, coworking, miete',
  office: 'papírnictví, kancelářsk*, toner, razítk*, obálk*, poštovné, stationery',
  equipment: 'notebook, monitor, tiskárna HP, klávesnice, laptop, elektro*, nábytek, židle, nářadí',
  marketing: 'reklam*, vizitk*, leták*, inzer*, kampaň, advertising, ads, werbung',
  services: 'účetnictví, právní, poradenství, konzultace, překlad*, consulting, přeprava',
  fees: 'pojištění, pojistné, správní poplatek, insurance, versicherung',
  goods: 'materiál*, stavebniny, železářství, velkoobchod',
};
