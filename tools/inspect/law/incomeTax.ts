import { EXPENSE_PERCENTS, incomeTax, lumpSumExpenses } from '@haler/core/taxes';
import * as z from 'zod';
import { taxYear } from '../tax-year';

const facts = z.object({
  year: taxYear,
  income: z.int(),
  expensePercent: z.literal(EXPENSE_PERCENTS).nullish(),
  actualExpenses: z.int().nullish(),
  children: z.int().min(0).max(30),
  spouse: z.boolean(),
});

export default function tax(input: unknown) {
  const { year, income, expensePercent, actualExpenses, children, spouse } = facts.parse(input);
  const expenses = expensePercent ? lumpSumExpenses(income, expensePercent) : (actualExpenses ?? 0);
  const { taxBase, taxBeforeCredits, tax, bonus } = incomeTax(year, {
    base: income - expenses,
    earned: income,
    otherCredits: spouse ? year.credits.spouse : 0,
    children: Array.from({ length: children }, () => ({ months: 12, disabled: false })),
  });
  return { expenses, taxBase, taxBeforeCredits, tax, bonus };
}
