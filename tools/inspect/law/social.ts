import { socialInsurance } from '@haler/core/taxes';
import * as z from 'zod';
import { months, taxYear } from '../tax-year';

const facts = z.object({
  year: taxYear,
  profit: z.int(),
  months,
  activity: z.enum(['main', 'starter', 'secondary']),
});

export default function social(input: unknown) {
  const { year, ...rest } = facts.parse(input);
  const { base, premium } = socialInsurance(year, rest);
  return { base, premium };
}
