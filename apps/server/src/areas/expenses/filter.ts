import type { ExpenseFilter } from '@haler/contract/expenses';
import { foldedWords, negate, parseAmount } from '@haler/core';
import { and, eq, gte, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { containsAll, type Scope } from '../../platform';
import { standing } from './rows';
import { expenses } from './tables';

/** Everything in the filter but its search. */
export const filtered = (scope: Scope, { from, to, category, state }: ExpenseFilter) =>
  and(
    state === 'voided'
      ? and(eq(expenses.companyId, scope.companyId), isNotNull(expenses.voidedAt))
      : standing(scope),
    state === 'unpaid' ? isNull(expenses.paidDate) : undefined,
    from ? gte(expenses.date, from) : undefined,
    to ? lte(expenses.date, to) : undefined,
    category ? eq(expenses.category, category) : undefined,
  );

/** By all of the words, or by the amount that they spell. */
export function searched(scope: Scope, search = '') {
  const words = containsAll(scope, expenses, foldedWords(search));
  const amount = parseAmount(search);
  if (amount === null) return words;
  const costs = and(
    eq(expenses.companyId, scope.companyId),
    inArray(expenses.totalGross, [amount, negate(amount)]),
  );
  return { matches: or(words.matches, costs), indexed: words.indexed && or(words.indexed, costs) };
}
