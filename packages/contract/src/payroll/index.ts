import type { Translated } from '@haler/core';
import { DISABILITIES, INSURER_CODES, PAYEE_KINDS, type PayFigures } from '@haler/core/payroll';
import * as z from 'zod';
import { bankAccount, day, id, money, month, requiredText, total, version } from '../fields';
import { COMPANY, route } from '../route';

export const wage = money
  .min(0)
  .max(10_000_000_000)
  .refine(amount => amount % 100 === 0, 'whole_crowns')
  .meta({ example: 3_000_000 });

export const employeeFields = z.object({
  name: requiredText(200),
  account: bankAccount.nullable().default(null),
  /** Gross, for a month. */
  salary: wage,
  insurer: z.enum(INSURER_CODES),
  declaration: z.boolean(),
  children: z.int().min(0).max(20).default(0),
  disability: z.enum(DISABILITIES).default('none'),
  ztpCard: z.boolean().default(false),
  noHealthMinimum: z.boolean().default(false),
  startDate: day,
  endDate: day.nullable().default(null),
});
export type EmployeeFields = z.output<typeof employeeFields>;

export const employee = employeeFields.extend({ id, version });
export type Employee = z.output<typeof employee>;

/** In the order of a payslip. */
// prettier-ignore
export const PAY_FIGURE_NAMES: Record<keyof PayFigures, Translated> = {
  gross: { en: 'Gross pay', cs: 'Hrubá mzda', uk: 'Нарахована зарплата', ru: 'Начисленная зарплата' },
  socialBase: { en: 'Social insurance base', cs: 'Vyměřovací základ sociálního pojištění', uk: 'База соціального страхування', ru: 'База социального страхования' },
  healthBase: { en: 'Health insurance base', cs: 'Vyměřovací základ zdravotního pojištění', uk: 'База медичного страхування', ru: 'База медицинского страхования' },
  employeeSocial: { en: 'Social insurance, employee', cs: 'Sociální pojištění zaměstnance', uk: 'Соціальне страхування, працівник', ru: 'Социальное страхование, работник' },
  employeeHealth: { en: 'Health insurance, employee', cs: 'Zdravotní pojištění zaměstnance', uk: 'Медичне страхування, працівник', ru: 'Медицинское страхование, работник' },
  taxBeforeCredits: { en: 'Tax before credits', cs: 'Záloha na daň před slevami', uk: 'Податок до знижок', ru: 'Налог до скидок' },
  tax: { en: 'Tax withheld', cs: 'Sražená záloha na daň', uk: 'Утриманий податок', ru: 'Удержанный налог' },
  bonus: { en: 'Child tax bonus', cs: 'Daňový bonus', uk: 'Податковий бонус на дітей', ru: 'Налоговый бонус на детей' },
  net: { en: 'Net pay', cs: 'K výplatě', uk: 'До виплати', ru: 'К выплате' },
  employerSocial: { en: 'Social insurance, employer', cs: 'Sociální pojištění zaměstnavatele', uk: 'Соціальне страхування, роботодавець', ru: 'Социальное страхование, работодатель' },
  employerHealth: { en: 'Health insurance, employer', cs: 'Zdravotní pojištění zaměstnavatele', uk: 'Медичне страхування, роботодавець', ru: 'Медицинское страхование, работодатель' },
};
export const PAY_FIGURES = Object.keys(PAY_FIGURE_NAMES) as (keyof PayFigures)[];

const figures = z.record(z.enum(PAY_FIGURES), total);

const payrollRun = z.object({
  id,
  month,
  wagesPaidOn: day.nullable(),
  leviesPaidOn: day.nullable(),
  totals: figures,
  slips: z.array(z.object({ employeeId: id, name: z.string(), gross: total, net: total })),
  payments: z.array(
    z.object({
      kind: z.enum(PAYEE_KINDS),
      payee: z.string(),
      account: z.string().nullable(),
      amount: total,
      dueDate: day,
    }),
  ),
});
export type PayrollRun = z.output<typeof payrollRun>;

const newRun = z.object({
  month,
  /** One-off pay on top of the salary. */
  bonuses: z
    .array(z.object({ employeeId: id, amount: wage }))
    .max(500)
    .default([]),
});
export type NewRun = z.output<typeof newRun>;

const runPaid = z.object({ what: z.enum(['wages', 'levies']), date: day.nullable() });

const PAYROLL = `${COMPANY}/payroll`;
const RUN = `${PAYROLL}/runs/:runId`;
const writes = { access: 'manage', feature: 'payroll' } as const;

export const payrollRoutes = {
  overview: route({
    method: 'GET',
    path: PAYROLL,
    summary: 'Employees, and the runs from the newest',
    access: 'readPay',
    response: z.object({ employees: z.array(employee), runs: z.array(payrollRun) }),
  }),
  saveEmployee: route({
    method: 'POST',
    path: `${PAYROLL}/employees`,
    summary: 'Add or change an employee',
    ...writes,
    body: employeeFields.extend({ id: id.optional(), version: version.optional() }),
    response: employee,
  }),
  removeEmployee: route({
    method: 'DELETE',
    path: `${PAYROLL}/employees/:employeeId`,
    summary: 'Remove an employee; their payslips stay',
    ...writes,
    response: 'none',
  }),
  run: route({
    method: 'POST',
    path: `${PAYROLL}/runs`,
    summary: 'Work out a month’s pay',
    ...writes,
    body: newRun,
    response: payrollRun,
  }),
  get: route({
    method: 'GET',
    path: RUN,
    summary: 'A payroll run',
    access: 'readPay',
    response: payrollRun,
  }),
  markPaid: route({
    method: 'PUT',
    path: `${RUN}/paid`,
    summary: 'Record or take back the payment of wages or levies',
    ...writes,
    body: runPaid,
    response: payrollRun,
  }),
  cancel: route({
    method: 'DELETE',
    path: RUN,
    summary: 'Cancel the latest run while it is unpaid',
    ...writes,
    response: 'none',
  }),
  pdf: route({
    method: 'GET',
    path: `${RUN}/pdf`,
    summary: 'An employee’s payslip, or the month’s summary',
    access: 'readPay',
    query: z.object({ employeeId: id.optional() }),
    response: 'file',
  }),
};
