import { vatNumberCountry, type Address } from '@haler/core';
import * as z from 'zod';
import { addressFromLines } from '../registers/address-from-lines';
import {
  found,
  jsonOf,
  unknown,
  unreadable,
  type Found,
  type Reply,
  type Unknown,
} from '../registers/answer';

export interface ViesResult {
  valid: boolean;
  /** Empty where the state hides it, as Germany and Spain do; so is the address. */
  name: string;
  address: Address;
  /** The proof of this check, given only when the asker names their own VAT number. */
  consultationNumber: string | null;
  requestedAt: string | null;
}

export const REQUESTER_REFUSED = 'INVALID_REQUESTER_INFO';

const failure = z.union([
  z
    .object({ errorWrappers: z.tuple([z.object({ error: z.string() })], z.unknown()) })
    .transform(body => body.errorWrappers[0].error),
  z.object({ userError: z.string() }).transform(body => body.userError),
]);
const result = z.object({
  valid: z.boolean(),
  name: z.string().nullish(),
  address: z.string().nullish(),
  requestIdentifier: z.string().nullish(),
  requestDate: z.string().nullish(),
});

const disclosed = (text: string | null | undefined) => text?.replace(/^\s*-+\s*$/, '').trim() ?? '';

export function readViesAnswer(reply: Reply, vatNumber: string): Found<ViesResult> | Unknown {
  const json = jsonOf(reply);
  // Errors come with HTTP 200, and sometimes beside `valid: false`.
  const error = failure.safeParse(json).data;
  if (error && !['VALID', 'INVALID', 'INVALID_INPUT'].includes(error)) {
    return unknown(/^[A-Z_]{1,40}$/.test(error) ? error : 'refused');
  }
  const answered = reply.status === 200 ? result.safeParse(json).data : undefined;
  const body = error === 'INVALID_INPUT' ? result.parse({ valid: false }) : answered;
  if (!body) return unreadable(reply);

  const lines = disclosed(body.address)
    .split(/[\n,]/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  return found({
    valid: body.valid,
    name: disclosed(body.name),
    address: addressFromLines(lines, vatNumberCountry(vatNumber)),
    consultationNumber: body.requestIdentifier || null,
    requestedAt: body.requestDate ?? null,
  });
}
