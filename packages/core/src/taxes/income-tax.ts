import { percentOf, sum, type Minor } from '../money';
import type { TaxParameters } from './parameters';
import { crowns, downTo, upToCrown } from './rounding';

export const EXPENSE_PERCENTS = [80, 60, 40, 30] as const;
export type ExpensePercent = (typeof EXPENSE_PERCENTS)[number];

/** Each cap of §7(7) is its percentage of 2,000,000. */
export const lumpSumExpenses = (income: Minor, percent: ExpensePercent) =>
  percentOf(Math.min(Math.max(0, income), crowns(2_000_000)), percent);

export interface ChildClaim {
  months: number;
  /** Holds a ZTP/P card, which doubles the amount. */
  disabled: boolean;
}

/** §35c. The list's order is the children's order. */
const childAmounts = (law: TaxParameters, children: readonly ChildClaim[]): Minor =>
  sum(
    children.map(
      ({ months, disabled }, at) =>
        ((law.children[at] ?? law.children[2]) / 12) * months * (disabled ? 2 : 1),
    ),
  );

interface TaxFacts {
  /** After deductions, not yet rounded. */
  base: Minor;
  /** From work and business before expenses: the bonus depends on it. */
  earned: Minor;
  /** Beyond the taxpayer's own. */
  otherCredits: Minor;
  children: readonly ChildClaim[];
}

export function incomeTax(law: TaxParameters, { base, earned, otherCredits, children }: TaxFacts) {
  const taxBase = downTo(base, 100);
  const higher = Math.max(0, taxBase - law.higherTaxFrom);
  const hundredfold = (taxBase - higher) * law.taxPercent + higher * law.higherTaxPercent;
  const taxBeforeCredits = upToCrown(hundredfold, 1, 100);
  const credits = law.credits.taxpayer + otherCredits;
  const afterCredits = Math.max(0, taxBeforeCredits - credits);
  const forChildren = childAmounts(law, children);
  const left = forChildren - afterCredits;
  return {
    taxBase,
    exactTax: hundredfold / 100,
    taxBeforeCredits,
    credits,
    afterCredits,
    forChildren,
    tax: Math.max(0, afterCredits - forChildren),
    bonus: left >= crowns(100) && earned >= law.bonusNeedsIncome ? left : 0,
  };
}

export const companyTax = (law: TaxParameters, profit: Minor) =>
  percentOf(downTo(profit, 1000), law.companyTaxPercent);

/** §38a: the months whose 15th an advance is due on, and its amount, up to a hundred crowns. */
export function taxAdvances(lastTax: Minor): { months: number[]; amount: Minor } {
  if (lastTax <= crowns(30_000)) return { months: [], amount: 0 };
  const [months, percent] = lastTax > crowns(150_000) ? [[3, 6, 9, 12], 25] : [[6, 12], 40];
  return { months, amount: upToCrown(lastTax, percent, 10_000) * 100 };
}
