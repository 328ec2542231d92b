import { flatTax } from '@haler/core/taxes';
import * as z from 'zod';
import { taxYear } from '../tax-year';

const facts = z.object({
  year: taxYear,
  income: z.int(),
  income80: z.int(),
  income60: z.int(),
  vatPayer: z.boolean(),
  employed: z.boolean(),
});

export default function flat(input: unknown) {
  const { year, ...rest } = facts.parse(input);
  return flatTax(year, rest);
}
