import type { NewRun, PayrollRun } from '@haler/contract/payroll';
import { formatMoney, monthOf, monthPeriod, sumBy, yearOf, type Day } from '@haler/core';
import { insuredFrom, payslip, runPayments, runTotals, type Payslip } from '@haler/core/payroll';
import { taxParameters } from '@haler/core/taxes';
import { and, desc, eq } from 'drizzle-orm';
import { AppError, audit, found, invalidField, type Scope } from '../../platform';
import { changePayroll, listEmployees, readPayroll } from './employees';
import { payrollRuns, type StoredRun } from './tables';

export const standing = (scope: Scope) =>
  and(eq(payrollRuns.companyId, scope.companyId), eq(payrollRuns.cancelled, false));

export const loadRuns = (scope: Scope) =>
  readPayroll(scope, tx =>
    tx.select().from(payrollRuns).where(standing(scope)).orderBy(desc(payrollRuns.month)),
  );

export const loadRun = async (scope: Scope, id: string) =>
  found(
    (
      await readPayroll(scope, tx =>
        tx
          .select()
          .from(payrollRuns)
          .where(and(standing(scope), eq(payrollRuns.id, id))),
      )
    )[0],
  );

export const toRun = (run: StoredRun): PayrollRun => ({
  ...run,
  totals: runTotals(run.slips),
  payments: runPayments(run.month, run.slips),
});

async function workOut(
  scope: Scope,
  { month, bonuses }: NewRun,
  earlier: StoredRun[],
): Promise<Payslip[]> {
  const year = yearOf(month);
  const law = taxParameters(year);
  if (!law) throw new AppError('payroll_no_figures', { year: String(year) });
  const { from, to } = monthPeriod(month);
  const staff = (await listEmployees(scope)).filter(
    one => one.startDate <= to && (one.endDate ?? to) >= from,
  );
  if (staff.length === 0) throw new AppError('payroll_nobody');
  for (const { employeeId } of bonuses) found(staff.find(one => one.id === employeeId));
  const thisYear = earlier.filter(run => yearOf(run.month) === year).flatMap(run => run.slips);

  return staff.map(employee => {
    const { id: employeeId, name, account, insurer, salary } = employee;
    if (employee.startDate > from || (employee.endDate ?? to) < to)
      throw new AppError('payroll_part_month', { name });
    if (salary < insuredFrom(law))
      throw new AppError('payroll_small_job', {
        name,
        amount: formatMoney(insuredFrom(law), 'CZK', scope.actor.language),
      });
    const extra = sumBy(bonuses, one => (one.employeeId === employeeId ? one.amount : 0));
    const earlierBase = sumBy(thisYear, slip =>
      slip.employeeId === employeeId ? slip.socialBase : 0,
    );
    return {
      employeeId,
      name,
      account,
      insurer,
      salary,
      extra,
      ...payslip(law, { ...employee, gross: salary + extra, earlierBase }),
    };
  });
}

/** Months go in order, because each depends on the year's earlier bases. */
export const runPayroll = (scope: Scope, input: NewRun) =>
  changePayroll(scope, async tx => {
    const { month } = input;
    const earlier = await loadRuns(scope);
    if (month > monthOf(scope.today()) || earlier.some(run => run.month >= month))
      throw new AppError('payroll_month_unavailable');
    const slips = await workOut(scope, input, earlier);
    const [run] = await tx
      .insert(payrollRuns)
      .values({ month, slips, companyId: scope.companyId })
      .returning();
    await audit(scope, 'payroll.run', found(run).id, { month });
    return toRun(found(run));
  });

export const markPaid = (
  scope: Scope,
  id: string,
  { what, date }: { what: 'wages' | 'levies'; date: Day | null },
) =>
  changePayroll(scope, async tx => {
    const run = await loadRun(scope, id);
    if (date && date > scope.today()) throw invalidField('date', 'payment_in_future');
    const change = what === 'wages' ? { wagesPaidOn: date } : { leviesPaidOn: date };
    await tx.update(payrollRuns).set(change).where(eq(payrollRuns.id, id));
    await audit(scope, 'payroll.paid', id, change);
    return toRun({ ...run, ...change });
  });

export const cancelRun = (scope: Scope, id: string) =>
  changePayroll(scope, async tx => {
    const run = await loadRun(scope, id);
    if (run.wagesPaidOn || run.leviesPaidOn || (await loadRuns(scope))[0]?.id !== id)
      throw new AppError('payroll_run_locked');
    await tx.update(payrollRuns).set({ cancelled: true }).where(eq(payrollRuns.id, id));
    await audit(scope, 'payroll.cancelled', id);
  });
