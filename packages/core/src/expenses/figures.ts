import { percentOf, scale, sumBy, type Minor } from '../money';
import { isReverseCharge, type ExpenseAmounts, type ExpenseVatRow } from './model';

export type BuyerVatStatus = 'nonPayer' | 'identified' | 'payer';

/** An expense in crowns, as the books and the tax forms take it. */
export interface ExpenseFigures {
  total: Minor;
  /** VAT that the buyer computes and owes under a reverse charge, on the whole purchase. */
  selfAssessed: ExpenseVatRow | null;
  /** Base and VAT that a payer deducts: the business share only (VAT Act §75). */
  deductible: ExpenseVatRow[];
  /** The business share of what was spent, with VAT that is owed and without VAT that comes back. */
  cost: Minor;
}

type Priced = Pick<ExpenseAmounts, 'fxRate'>;

export const inCrowns = (amount: Minor, { fxRate }: Priced): Minor =>
  fxRate === null ? amount : scale(amount, fxRate);

function selfAssessedVat(expense: ExpenseAmounts, status: BuyerVatStatus): ExpenseVatRow | null {
  if (!isReverseCharge(expense.vatTreatment)) return null;
  // A service from abroad makes even a non-payer owe VAT (§6h); goods and Czech supplies do not.
  if (expense.vatTreatment === 'domesticReverse' && status !== 'payer') return null;
  if (expense.vatTreatment === 'euGoods' && status === 'nonPayer') return null;
  const base = inCrowns(expense.totalGross, expense);
  return { rate: expense.reverseChargeRate, base, vat: percentOf(base, expense.reverseChargeRate) };
}

function chargedCzechVat(expense: ExpenseAmounts): ExpenseVatRow[] {
  if (expense.vatTreatment !== 'domestic') return [];
  return expense.vatRows
    .filter(row => row.rate > 0)
    .map(({ rate, base, vat }) => ({
      rate,
      base: inCrowns(base, expense),
      vat: inCrowns(vat, expense),
    }));
}

/** `status` is the buyer's on the expense's date. */
export function expenseFigures(expense: ExpenseAmounts, status: BuyerVatStatus): ExpenseFigures {
  const total = inCrowns(expense.totalGross, expense);
  const selfAssessed = selfAssessedVat(expense, status);
  const business = (amount: Minor) => percentOf(amount, 100 - expense.privatePercent);
  const claims = status === 'payer' && expense.claimVat && expense.privatePercent < 100;
  const taxed = selfAssessed ? [selfAssessed] : chargedCzechVat(expense);
  const deductible = claims
    ? taxed.map(({ rate, base, vat }) => ({ rate, base: business(base), vat: business(vat) }))
    : [];
  const cost = business(total + (selfAssessed?.vat ?? 0)) - sumBy(deductible, row => row.vat);
  return { total, selfAssessed, deductible, cost };
}

/** Splits an amount that includes VAT (§37). */
export function vatRowFromGross(gross: Minor, rate: number): ExpenseVatRow {
  const vat = scale(gross, Math.round(rate * 100), Math.round(rate * 100) + 10_000);
  return { rate, base: gross - vat, vat };
}

/** A refund is negative throughout, whichever way its supplier printed the VAT summary. */
export function signedLikeTotal(rows: readonly ExpenseVatRow[], total: Minor): ExpenseVatRow[] {
  const opposed = sumBy(rows, row => row.base + row.vat) * total < 0;
  return rows.map(row => (opposed ? { ...row, base: 0 - row.base, vat: 0 - row.vat } : row));
}

/** Equipment whose whole price is over 80,000 crowns is depreciated (Income Tax Act §26(2)). */
export const isLongTermAsset = (
  expense: ExpenseAmounts & { category: string },
  status: BuyerVatStatus,
) =>
  expense.category === 'equipment' &&
  Math.abs(expenseFigures({ ...expense, privatePercent: 0 }, status).cost) > 8_000_000;
