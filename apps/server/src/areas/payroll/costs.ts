import type { FigureSource } from '@haler/contract/taxes';
import { endOfMonth, yearOf, type Day, type Minor } from '@haler/core';
import { runTotals } from '@haler/core/payroll';
import type { Scope } from '../../platform';
import { standing } from './runs';
import { payrollRuns, type StoredRun } from './tables';
import { COST_TITLES } from './texts';

type Cost = [what: keyof typeof COST_TITLES, date: Day | null, amount: Minor];

function costsOf(run: StoredRun, by: 'date' | 'paidDate'): Cost[] {
  const { month, wagesPaidOn, leviesPaidOn } = run;
  const totals = runTotals(run.slips);
  const employer = totals.employerSocial + totals.employerHealth;
  if (by === 'paidDate')
    return [
      ['wages', wagesPaidOn, totals.net],
      ['levies', leviesPaidOn, totals.gross - totals.net + employer],
    ];
  // Insurance paid after January belongs to the year of payment (Income Tax Act §23(3), §24(2)(f)).
  const isLate = leviesPaidOn !== null && leviesPaidOn > `${yearOf(month) + 1}-01-31`;
  const withheld = isLate ? totals.employeeSocial + totals.employeeHealth : 0;
  return [
    ['wages', endOfMonth(month), totals.gross - withheld],
    ['levies', isLate ? leviesPaidOn : endOfMonth(month), employer + withheld],
  ];
}

/** Totals only, as in the books: everyone in the company can read the tax figures. */
export async function payrollCosts(
  scope: Scope,
  { year, by }: { year: number; by: 'date' | 'paidDate' },
): Promise<FigureSource[]> {
  const runs = await scope.transact(tx =>
    tx.select().from(payrollRuns).where(standing(scope)).orderBy(payrollRuns.month),
  );
  return runs.flatMap(run =>
    costsOf(run, by).flatMap(([what, date, amount]) => {
      const title = `${COST_TITLES[what][scope.actor.language]} ${run.month}`;
      return date !== null && yearOf(date) === year
        ? { link: `/payroll/runs/${run.id}`, title, date, amount, vat: null }
        : [];
    }),
  );
}
