// What the five clients share.
import { MAX_AMOUNT, decimalToMinor, isDay, negate, type Minor } from '@haler/core';
import * as z from 'zod';
import type { Endpoint } from '../../platform';

/** `refused` and `wrongAccount` need the owner; the others pass by themselves. */
export type BankProblem = 'refused' | 'wrongAccount' | 'busy' | 'unavailable';

/** It carries no address and no answer, since either may hold a token. */
export class BankError extends Error {
  constructor(readonly problem: BankProblem) {
    super(`The bank call failed: ${problem}`);
  }
}

export interface OwnAccount {
  iban: string;
  currency: string;
}

const MAX_PAGES = 1000;
const USUAL: Record<number, BankProblem> = { 401: 'refused', 403: 'refused', 429: 'busy' };

type Request = NonNullable<Parameters<Endpoint['fetch']>[1]> & {
  /** What this bank's own statuses mean, where need be by the text that comes with them. */
  problems?: Record<number, BankProblem | ((body: string) => BankProblem)>;
};

/** The JSON of an answer, or undefined for one with no content. */
export async function askBank(
  endpoint: Endpoint,
  path: string,
  { problems, ...init }: Request = {},
): Promise<unknown> {
  const fail = () => Promise.reject(new BankError('unavailable'));
  const response = await endpoint.fetch(path, { timeoutMs: 20_000, ...init }).catch(fail);
  if (response.status === 200) return response.json().catch(fail);
  const body = await response.text().catch(fail);
  if (response.status === 204) return undefined;
  const problem = problems?.[response.status] ?? USUAL[response.status] ?? 'unavailable';
  throw new BankError(typeof problem === 'function' ? problem(body) : problem);
}

/** An answer of another shape is not half understood. */
export function understood<T>(shape: z.ZodType<T>, answer: unknown): T {
  const result = shape.safeParse(answer);
  if (!result.success) throw new BankError('unavailable');
  return result.data;
}

/** Asks for pages, counted from 0, until one says that it is the last. */
export async function allPages<T>(
  page: (index: number) => Promise<{ entries: T[]; last: boolean }>,
): Promise<T[]> {
  const all: T[] = [];
  for (let index = 0; index < MAX_PAGES; index++) {
    const { entries, last } = await page(index);
    all.push(...entries);
    if (last) return all;
  }
  throw new BankError('unavailable');
}

export const bearer = (token: string) => ({
  authorization: `Bearer ${token}`,
  accept: 'application/json',
});

export const moneyField = z
  .union([z.string(), z.number()])
  .transform(String)
  .pipe(z.string().regex(/^-?\d{1,11}(\.\d{1,20})?$/))
  .transform(decimalToMinor)
  .pipe(z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT));
export const dayField = z
  .string()
  .transform(text => text.slice(0, 10))
  .refine(isDay);
export const currencyField = z.string().regex(/^[A-Z]{3}$/);
export const textField = z.union([z.string(), z.number()]).transform(String).nullish();

export const signedBy = (indicator: 'CRDT' | 'DBIT', amount: Minor) =>
  indicator === 'DBIT' ? negate(Math.abs(amount)) : amount;

export const withBank = (number?: string | null, bank?: string | null) =>
  number ? `${number}${bank && /^\d+$/.test(bank) ? `/${bank}` : ''}` : null;
