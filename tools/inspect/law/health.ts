import { healthInsurance } from '@haler/core/taxes';
import * as z from 'zod';
import { months, taxYear } from '../tax-year';

const facts = z.object({ year: taxYear, profit: z.int(), months, minimumApplies: z.boolean() });

export default function health(input: unknown) {
  const { year, ...rest } = facts.parse(input);
  const { base, premium } = healthInsurance(year, rest);
  return { base, premium };
}
