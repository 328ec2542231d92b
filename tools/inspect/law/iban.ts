import { czechAccountToIban } from '@haler/core';
import * as z from 'zod';

export default function iban(input: unknown) {
  const found = czechAccountToIban(z.object({ account: z.string() }).parse(input).account);
  return { valid: found !== null, iban: found };
}
