import { addMonths, endOfMonth, type Day, type Month } from '../dates';
import { shiftToWorkingDay } from '../holidays';
import { sumBy, type Minor } from '../money';
import { HEALTH_INSURERS, healthInsurer } from '../taxes/offices';
import { employerSocialOn, type PayFigures } from './payslip';

export const INSURER_CODES = HEALTH_INSURERS.map(one => one.code);
export type Insurer = (typeof INSURER_CODES)[number];
export const insurerLabel = (code: Insurer) => `${healthInsurer(code)?.name} (${code})`;

/** A month's pay of one employee, with what was true of them then. */
export interface Payslip extends PayFigures {
  employeeId: string;
  name: string;
  account: string | null;
  insurer: Insurer;
  salary: Minor;
  extra: Minor;
}

export function runTotals(slips: readonly Payslip[]) {
  const total = (figure: keyof PayFigures) => sumBy(slips, slip => slip[figure]);
  return {
    gross: total('gross'),
    socialBase: total('socialBase'),
    healthBase: total('healthBase'),
    employeeSocial: total('employeeSocial'),
    employeeHealth: total('employeeHealth'),
    taxBeforeCredits: total('taxBeforeCredits'),
    tax: total('tax'),
    bonus: total('bonus'),
    net: total('net'),
    // Rounded once, on all the bases together (Act 589/1992, §5a and §7).
    employerSocial: employerSocialOn(total('socialBase')),
    employerHealth: total('employerHealth'),
  } satisfies PayFigures;
}

/** Insurance, the wage tax and the unified report are all due on the 20th. */
export const leviesDue = (month: Month): Day => shiftToWorkingDay(addMonths(`${month}-20`, 1));
/** Labour Code §141. */
export const wagesDue = (month: Month): Day => endOfMonth(addMonths(`${month}-01`, 1));

export const PAYEE_KINDS = ['wage', 'tax', 'social', 'health'] as const;

export interface PayrollPayment {
  kind: (typeof PAYEE_KINDS)[number];
  payee: string;
  account: string | null;
  amount: Minor;
  dueDate: Day;
}

/** Child bonuses are paid out of the tax withheld; any excess is claimed back, not paid. */
export function runPayments(month: Month, slips: readonly Payslip[]): PayrollPayment[] {
  const totals = runTotals(slips);
  const levy = (kind: PayrollPayment['kind'], payee: string, amount: Minor) => ({
    kind,
    payee,
    amount,
    account: null,
    dueDate: leviesDue(month),
  });
  return [
    ...slips.map(({ name, account, net }) => ({
      kind: 'wage' as const,
      payee: name,
      account,
      amount: net,
      dueDate: wagesDue(month),
    })),
    levy('tax', 'Finanční úřad', totals.tax - totals.bonus),
    levy('social', 'ČSSZ', totals.employeeSocial + totals.employerSocial),
    ...INSURER_CODES.map(code =>
      levy(
        'health',
        insurerLabel(code),
        sumBy(slips, slip =>
          slip.insurer === code ? slip.employeeHealth + slip.employerHealth : 0,
        ),
      ),
    ),
  ].filter(payment => payment.amount > 0);
}
