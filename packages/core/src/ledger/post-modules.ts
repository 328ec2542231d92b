import { endOfMonth, type Day, type Month } from '../dates';
import type { Minor } from '../money';
import { runTotals, type Payslip } from '../payroll';
import type { MoveKind } from '../stock';
import { OPENING_ACCOUNT } from './chart';
import { line, posting, type EntryLine, type Posting } from './posting';

interface Run {
  month: Month;
  slips: readonly Payslip[];
  wagesPaidOn: Day | null;
  leviesPaidOn: Day | null;
}

/** Totals only: everyone in the company can read the books. */
export function postPayroll({ month, slips, wagesPaidOn, leviesPaidOn }: Run): Posting[] {
  const totals = runTotals(slips);
  const withheld = totals.employeeSocial + totals.employeeHealth;
  const employer = totals.employerSocial + totals.employerHealth;
  const tax = totals.tax - totals.bonus;
  const on = (key: string, date: Day | null, lines: EntryLine[]) =>
    date ? posting({ key, kind: 'payroll', date, text: month }, lines) : [];
  return [
    ...on('run', endOfMonth(month), [
      line('521', '331', totals.gross),
      line('524', '336', employer),
      line('331', '336', withheld),
      line('331', '342', tax),
    ]),
    ...on('wages', wagesPaidOn, [line('331', '221', totals.net)]),
    ...on('levies', leviesPaidOn, [
      line('336', '221', withheld + employer),
      line('342', '221', Math.max(0, tax)),
    ]),
  ];
}

/** The supplier's bill goes to 504, so a receipt takes goods out of costs until they leave. */
export function postStockMove({
  kind,
  date,
  value,
  text,
}: {
  kind: MoveKind;
  date: Day;
  value: Minor;
  text: string;
}): Posting[] {
  const other =
    kind === 'opening' ? OPENING_ACCOUNT : kind !== 'count' ? '504' : value > 0 ? '648' : '549';
  return posting({ key: 'move', kind: 'stock', date, text }, [
    value > 0 ? line('132', other, value) : line(other, '132', 0 - value),
  ]);
}
