import type { Translated } from '../languages';
import { percentOf, sumBy } from '../money';
import { inCrowns, type BuyerVatStatus } from './figures';
import { isReverseCharge, type ExpenseAmounts, type ExpenseVatRow } from './model';

/** The most that a shop receipt without the buyer's details can prove (VAT Act §30). */
const SIMPLIFIED_DOCUMENT_LIMIT = 10_000_00;
/** Cash totals are rounded to whole crowns outside the VAT summary, sometimes upwards. */
export const ROUNDING_ALLOWANCE = 99;

export const EXPENSE_WARNING_TEXTS = {
  vatDoesNotAddUp: {
    en: 'The VAT summary does not add up to the total. Compare both with the paper.',
    cs: 'Rekapitulace DPH nesouhlasí s celkovou částkou. Porovnejte obojí s dokladem.',
    uk: 'Підсумок ПДВ не збігається із загальною сумою. Звірте обидва з документом.',
    ru: 'Сводка НДС не сходится с общей суммой. Сверьте обе с документом.',
  },
  needsFullTaxDocument: {
    en: 'Above 10,000 CZK you can deduct VAT only with a full tax document: your own details, its number and the supplier’s tax number (DIČ).',
    cs: 'Nad 10 000 Kč lze DPH odečíst jen z úplného daňového dokladu: s vašimi údaji, číslem dokladu a DIČ dodavatele.',
    uk: 'Із покупки понад 10 000 CZK ПДВ можна відрахувати лише з повним податковим документом: з вашими даними, номером і DIČ постачальника.',
    ru: 'С покупки свыше 10 000 CZK НДС можно вычесть только по полному налоговому документу: с вашими данными, номером и DIČ поставщика.',
  },
  becomesIdentified: {
    en: 'Buying a service from abroad makes you an identified person for VAT: register within 15 days and pay Czech VAT on it.',
    cs: 'Nákupem služby ze zahraničí se stáváte identifikovanou osobou: do 15 dnů se registrujte a odveďte z ní českou DPH.',
    uk: 'Купівля послуги з-за кордону робить вас ідентифікованою особою для ПДВ: зареєструйтеся протягом 15 днів і сплатіть чеський ПДВ.',
    ru: 'Покупка услуги из-за границы делает вас идентифицированным лицом для НДС: зарегистрируйтесь в течение 15 дней и уплатите чешский НДС.',
  },
  advanceDeducted: {
    en: 'This invoice deducts an advance. If you already saved the advance as an expense, enter only the rest here.',
    cs: 'Tato faktura odečítá zálohu. Pokud už máte zálohu uloženou jako výdaj, zadejte zde jen zbytek.',
    uk: 'У цьому рахунку враховано аванс. Якщо ви вже зберегли аванс як витрату, введіть тут лише решту.',
    ru: 'В этом счёте зачтён аванс. Если вы уже сохранили аванс как расход, введите здесь только остаток.',
  },
  notATaxDocument: {
    en: 'This looks like a request for an advance or a quote, not a tax document. The final invoice will cover the same purchase.',
    cs: 'Vypadá to na zálohovou fakturu nebo nabídku, ne na daňový doklad. Stejný nákup bude i na konečné faktuře.',
    uk: 'Це схоже на авансовий рахунок або пропозицію, а не на податковий документ. Та сама покупка буде в остаточному рахунку.',
    ru: 'Это похоже на авансовый счёт или предложение, а не на налоговый документ. Та же покупка будет в окончательном счёте.',
  },
  ownDocument: {
    en: 'Your own company seems to be the supplier here. An invoice that you issued is not an expense.',
    cs: 'Dodavatelem je zřejmě vaše firma. Faktura, kterou jste vystavili, není výdaj.',
    uk: 'Схоже, постачальник тут — ваша компанія. Виставлений вами рахунок не є витратою.',
    ru: 'Похоже, поставщик здесь — ваша компания. Выставленный вами счёт не является расходом.',
  },
} satisfies Record<string, Translated>;

export type ExpenseWarning = keyof typeof EXPENSE_WARNING_TEXTS;
export const EXPENSE_WARNINGS = Object.keys(EXPENSE_WARNING_TEXTS) as [
  ExpenseWarning,
  ...ExpenseWarning[],
];

const fitsItsRate = ({ rate, base, vat }: ExpenseVatRow) =>
  Math.abs(percentOf(base, rate) - vat) <= ROUNDING_ALLOWANCE;

export function vatAddsUp(rows: readonly ExpenseVatRow[], total: number): boolean {
  const gap = Math.abs(sumBy(rows, row => row.base + row.vat) - total);
  return rows.length === 0 || (gap <= ROUNDING_ALLOWANCE && rows.every(fitsItsRate));
}

interface Papers {
  number: string | null;
  supplierDic: string | null;
}

/** What follows from the figures alone, so that the form can say it while the user types. */
export function expenseWarnings(
  expense: ExpenseAmounts & Papers,
  status: BuyerVatStatus,
): ExpenseWarning[] {
  const { vatTreatment, vatRows, totalGross } = expense;
  const deducts =
    status === 'payer' &&
    expense.claimVat &&
    vatTreatment === 'domestic' &&
    vatRows.some(row => row.vat !== 0);
  const large = Math.abs(inCrowns(totalGross, expense)) > SIMPLIFIED_DOCUMENT_LIMIT;
  const foreignService = vatTreatment === 'euService' || vatTreatment === 'nonEuService';
  const found: [ExpenseWarning, boolean][] = [
    ['vatDoesNotAddUp', !isReverseCharge(vatTreatment) && !vatAddsUp(vatRows, totalGross)],
    ['needsFullTaxDocument', deducts && large && !(expense.number && expense.supplierDic)],
    ['becomesIdentified', foreignService && status === 'nonPayer'],
  ];
  return found.filter(([, applies]) => applies).map(([warning]) => warning);
}
