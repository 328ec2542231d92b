import type { SheetField } from '@haler/core/sheets';
import type { Names } from '../exchange';

export const SUPPLIER: Names = [
  'Dodavatel',
  'Supplier',
  'Supplier name',
  'Název dodavatele',
  'Vendor',
  'Vendor name',
  'Merchant',
  'Payee',
  'Prodejce',
  'Obchod',
  'Постачальник',
  'Поставщик',
];
export const CUSTOMER: Names = [
  'Odběratel',
  'Customer',
  'Client name',
  'Customer name',
  'Client',
  'Název odběratele',
  'Odberateľ',
  'Zákazník',
  'Klient',
  'Bill to',
  'Billed to',
  'Buyer',
  'Клієнт',
  'Замовник',
  'Клиент',
  'Заказчик',
];

/** A party's column, bare or with the party named: "Client city", "IČO odběratele". */
const ofParty = (cs: string, en: string, ...others: string[]): Names => [
  cs,
  en,
  ...['Client', 'Customer', 'Supplier', 'Odběratel', 'Dodavatel'].flatMap(who =>
    [cs, en, ...others].map(name => `${who} ${name}`),
  ),
  ...['odběratele', 'dodavatele', 'zákazníka', 'klienta'].flatMap(whose =>
    [cs, ...others].map(name => `${name} ${whose}`),
  ),
  ...others,
];

/** The surest name comes first. Those of Fakturoid and iDoklad are among them. */
// prettier-ignore
export const COLUMN_NAMES: Record<SheetField, Names> = {
  number: ['Číslo dokladu', 'Document number', 'Číslo faktury', 'Invoice number', 'Original number', 'Invoice no', 'Invoice nr', 'Invoice num', 'Inv no', 'Č. faktury', 'Č. dokladu', 'Faktura č.', 'Faktura číslo', 'Evidenční číslo', 'Document no', 'Number', 'Číslo', 'Invoice', 'Faktura', 'Doklad', 'Invoice ID', 'Номер рахунку', 'Номер счёта', 'Номер', 'Inv', 'Č.', 'No', 'Nr', 'Num', 'Reference'],
  type: ['Typ dokladu', 'Document type', 'Druh dokladu', 'Typ', 'Type', 'Druh', 'Тип'],
  issueDate: ['Datum vystavení', 'Issue date', 'Vystaveno', 'Issued on', 'Invoice date', 'Date of issue', 'Date issued', 'Issued', 'Vystavena', 'Vystaveno dne', 'Vystavení', 'Datum vyst.', 'Dat. vystavení', 'Datum faktury', 'Datum dokladu', 'Datum', 'Date', 'Dne', 'Дата'],
  taxableDate: ['DUZP', 'Taxable date', 'Taxable fulfillment due', 'Datum zdanitelného plnění', 'Datum uskutečnění zdanitelného plnění', 'Zdanitelné plnění', 'Datum plnění', 'Tax date', 'Tax point', 'Date of supply'],
  dueDate: ['Datum splatnosti', 'Due date', 'Due on', 'Splatnost', 'Splatno', 'Splatná', 'Payment due', 'Due'],
  name: ['Název', 'Name', 'Název/Jméno', 'Název firmy', 'Obchodní jméno', 'Firma', 'Společnost', 'Company name', 'Company', 'Jméno', 'Full name', 'Kontakt', 'Contact', 'Contact name', 'Partner'],
  ico: ofParty('IČO', 'Company ID', 'IČ', 'Registration no', 'Registration number', 'Reg no', 'Company number'),
  dic: ofParty('DIČ', 'VAT number', 'DIČ / IČ DPH', 'VAT no', 'VAT ID', 'Tax ID'),
  street: ofParty('Ulice', 'Street', 'Adresa', 'Address'),
  city: ofParty('Město', 'City', 'Obec', 'Town'),
  postalCode: ofParty('PSČ', 'Postal code', 'ZIP', 'ZIP code', 'Postcode'),
  country: ofParty('Země', 'Country', 'Stát'),
  email: ofParty('E-mail', 'E-mail', 'Email', 'Mail'),
  phone: ofParty('Telefon', 'Phone', 'Mobil', 'Tel', 'Mobile'),
  note: ['Poznámka', 'Note', 'Notes'],
  subject: ['Popis', 'Description', 'Subject', 'Předmět', 'Text', 'Položka', 'Item', 'Služba', 'Service', 'Опис', 'Описание'],
  category: ['Kategorie', 'Category'],
  total: ['Celkem s DPH', 'Total with VAT', 'Celkem vč. DPH', 'Celkem včetně DPH', 'Cena s DPH', 'Částka s DPH', 'Částka vč. DPH', 'Cena celkem s DPH', 'Cena vč. DPH', 'Total incl. VAT', 'Total including VAT', 'Total inc VAT', 'Amount incl. VAT', 'Amount with VAT', 'Grand total', 'Total gross', 'Gross amount', 'Gross', 'Celkem', 'Total', 'Celková částka', 'Částka celkem', 'Cena celkem', 'Celková cena', 'Total amount', 'Invoice total', 'Invoice amount', 'Celkem k úhradě', 'Částka k úhradě', 'K úhradě', 'S DPH', 'Částka', 'Amount', 'Cena', 'Price', 'Suma', 'Sum', 'Сума', 'Сумма', 'Разом', 'Итого'],
  net: ['Celkem bez DPH', 'Total without VAT', 'Subtotal', 'Základ daně', 'Základ DPH', 'Základ', 'Cena bez DPH', 'Částka bez DPH', 'Bez DPH', 'Net amount', 'Total net', 'Net total', 'Net', 'Total excl. VAT', 'Amount excl. VAT', 'Amount without VAT', 'Tax base'],
  vat: ['DPH', 'VAT', 'DPH celkem', 'Celkem DPH', 'Částka DPH', 'VAT amount', 'Total VAT', 'Tax total', 'Tax amount', 'Tax', 'Daň', 'ПДВ', 'НДС'],
  vatRate: ['Sazba DPH', 'VAT rate', 'Sazba', 'Tax rate', 'DPH procent', 'VAT procent', 'procent DPH', 'Sazba DPH procent', 'VAT rate procent'],
  currency: ['Měna', 'Currency', 'Kód měny', 'Currency code', 'Валюта'],
  fxRate: ['Kurz', 'Exchange rate', 'Kurs', 'CM kurz'],
  state: ['Stav úhrady', 'Payment status', 'Stav', 'Status', 'State', 'Статус'],
  paidDate: ['Datum platby', 'Paid on', 'Datum úhrady', 'Datum zaplacení', 'Uhrazeno dne', 'Zaplaceno dne', 'Payment date', 'Date paid', 'Paid date'],
  paidAmount: ['Uhrazená částka', 'Amount paid', 'Uhrazeno celkem', 'Total paid', 'Paid amount', 'Invoice amount paid', 'Zaplacená částka'],
  owed: ['Zbývá uhradit', 'Amount due', 'Invoice amount due', 'Remaining amount', 'Balance due', 'Balance', 'Outstanding', 'Zbývá', 'K likvidaci'],
  paymentMethod: ['Způsob úhrady', 'Payment method', 'Forma úhrady', 'Způsob platby'],
  treatment: ['Režim DPH', 'VAT treatment'],
  baseHigh: ['Základ – základní sazba', 'Base at the standard rate', 'Kč základní', 'Základ 21 procent', 'Základ DPH 21 procent', 'Base 21 procent'],
  vatHigh: ['DPH – základní sazba', 'VAT at the standard rate', 'DPH základní', 'DPH 21 procent', 'VAT 21 procent'],
  baseLow: ['Základ – snížená sazba', 'Base at the reduced rate', 'Kč snížená', 'Základ 12 procent', 'Základ 15 procent', 'Základ DPH 12 procent', 'Base 12 procent'],
  vatLow: ['DPH – snížená sazba', 'VAT at the reduced rate', 'DPH snížená', 'DPH 12 procent', 'DPH 15 procent', 'VAT 12 procent'],
  baseThird: ['Základ – druhá snížená sazba', 'Base at the second reduced rate', 'Základ 10 procent'],
  vatThird: ['DPH – druhá snížená sazba', 'VAT at the second reduced rate', 'DPH 10 procent'],
  rounding: ['Zaokrouhlení', 'Rounding', 'Rounding adjustment'],
  advances: ['Odečtené zálohy', 'Advances deducted', 'Odečtená záloha', 'Odpočet zálohy', 'Odpočet záloh', 'Uhrazené zálohy', 'Uhrazeno zálohou', 'Zaplacené zálohy', 'Advance deducted', 'Advances paid', 'Paid advances', 'Less advance', 'Deposit paid'],
  advancesVat: ['DPH z odečtených záloh', 'VAT in the advances'],
  variableSymbol: ['Variabilní symbol', 'Variable symbol', 'Var. symbol', 'Varsym', 'VS'],
  orderNumber: ['Číslo objednávky', 'Order number', 'Objednávka', 'PO number'],
  originalNumber: ['Opravovaný doklad', 'Corrected document', 'Původní doklad'],
  sourceId: ['ID v původním programu', 'ID in the source program', 'Id'],
  related: ['Související doklad', 'Related document', 'Related', 'Related ID', 'Číslo zálohové faktury', 'Číslo zálohy', 'Zálohová faktura', 'Advance invoice', 'Advance number', 'Proforma number', 'Konečná faktura', 'Final invoice'],
  isAdvance: ['Zálohová', 'Proforma'],
  isReverseCharge: ['Přenesená daňová povinnost', 'Transferred tax liability', 'Reverse charge'],
  claimVat: ['Nárok na odpočet', 'VAT claimed'],
  privatePercent: ['Soukromé užití (%)', 'Private use (%)'],
};

/** Each of these heads a column of yes and no, of dates or of amounts; its cells tell which. */
export const PAID_NAMES = [
  'Uhrazeno',
  'Zaplaceno',
  'Paid',
  'Uhrazena',
  'Zaplacena',
  'Uhradené',
  'Zaplacené',
  'Placeno',
  'Úhrada',
  'Оплачено',
  'Сплачено',
];

/** Accounting programs keep a foreign invoice in crowns, and only its total in its own currency. */
export const FOREIGN_TOTAL =
  /^((cm|valuty) (celkem|castka)|(celkem|castka) (cm|mena|valuty|ve valutach|v (cizi )?mene)|(total|amount) in foreign currency|foreign (total|amount))$/;
export const FOREIGN_CURRENCY = /^(cizi mena|foreign currency|cm)$/;

/** A total beside such a column is the whole invoice's, given again on each of its rows. */
export const LINE_TOTAL = /^(line|item) ?(amount|total|price)|^(cena|castka|celkem za) polozk/;
