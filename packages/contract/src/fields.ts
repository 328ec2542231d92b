// A rule's message is an error code, so that forms and the server word it alike in every language.
import {
  DECIMAL_PATTERN,
  MAX_AMOUNT,
  isDay,
  normalizeDic,
  normalizeIco,
  parseBankAccount,
} from '@haler/core';
import * as z from 'zod';
import type { ErrorCode } from './errors';

export const id = z.uuid();
/** The version that an edit started from; a stale one answers 409. */
export const version = z.int().min(1).max(2_000_000_000);
export const day = z.string().refine(isDay, 'invalid_date').meta({ format: 'date' });
export const month = z
  .string()
  .refine(value => isDay(`${value}-01`), 'invalid_date')
  .meta({ example: '2027-01' });
export const instant = z.iso.datetime();
/** Hundredths of the currency. */
export const money = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);
/** A sum in an answer, which may pass the limit of a single amount. */
export const total = z.int();
export const decimal = z.string().max(18).regex(DECIMAL_PATTERN, 'invalid_number');
export const currency = z.string().regex(/^[A-Z]{3}$/, 'invalid_currency');
export const country = z.string().regex(/^[A-Z]{2}$/, 'invalid_country');
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'invalid_email');

// PostgreSQL cannot store a NUL or half of a surrogate pair, and XML no other control character.
// eslint-disable-next-line no-control-regex
const PRINTABLE = /^[^\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]*$/u;

export const text = (max: number) =>
  z
    .string()
    .trim()
    .normalize()
    .max(max)
    .refine(value => PRINTABLE.test(value), 'invalid_text');
export const requiredText = (max: number) => text(max).min(1, 'required');

/** Accepts any spelling that `read` understands, and gives the one that we store. */
export const spelled = (read: (typed: string) => string | null, code: ErrorCode) =>
  z
    .string()
    .max(64)
    .refine(typed => read(typed) !== null, code)
    .overwrite(typed => read(typed) ?? typed);

export const ico = spelled(normalizeIco, 'invalid_ico');
export const dic = spelled(normalizeDic, 'invalid_dic');
/** A Czech account number or an IBAN; stored as an IBAN. */
export const bankAccount = spelled(parseBankAccount, 'invalid_account');

export const address = z.object({
  street: text(200),
  district: text(120).nullish(),
  city: text(120),
  postalCode: text(20),
  country,
});

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
  cursor: z.string().max(600).optional(),
});

export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
