import { payslip } from '@haler/core/payroll';
import { taxParameters } from '@haler/core/taxes';
import * as z from 'zod';

const facts = z.object({
  year: z.int(),
  gross: z.int().nonnegative(),
  declaration: z.boolean(),
  children: z.int().min(0).max(20),
});

export default function inspectPayslip(input: unknown) {
  const { year, ...pay } = facts.parse(input);
  const law = taxParameters(year);
  if (!law) throw new Error('There are no payroll figures for this year');
  return payslip(law, pay);
}
