import { monthOf } from '@haler/core';
import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { expenseRowsIn } from './read-expenses';
import { expenseSums } from './tables';
import { SUMMED, lockSums, mergeSums, sumsOf } from './tally';

const ALL_TIME = { from: '0001-01-01', to: '9999-12-31' };

/** The months whose kept sums are not those of their expenses. */
export const verifyExpenses = (scope: Scope) =>
  scope.transact(async tx => {
    await lockSums(tx, scope.companyId);
    let left = await tx
      .select()
      .from(expenseSums)
      .where(eq(expenseSums.companyId, scope.companyId));
    for await (const rows of expenseRowsIn(scope, ALL_TIME, { withVoided: true }))
      left = mergeSums([...left, ...sumsOf(rows, -1)]);
    const months = left
      .filter(sum => SUMMED.some(figure => sum[figure] !== 0))
      .map(sum => monthOf(sum.month));
    return [...new Set(months)].map(
      month => `the kept sums of expenses in ${month} differ from the expenses`,
    );
  });
