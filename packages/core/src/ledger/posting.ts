import type { Day } from '../dates';
import type { Decimal } from '../decimal';
import { scale, type Minor } from '../money';

export const ENTRY_KINDS = [
  'sale',
  'payment',
  'expense',
  'payroll',
  'stock',
  'manual',
  'opening',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** One amount on two accounts, so an entry cannot be out of balance. A correction is negative. */
export interface EntryLine {
  debit: string;
  credit: string;
  amount: Minor;
}

/** What a source should have in the books. `key` tells its postings apart. */
export interface Posting {
  key: string;
  kind: EntryKind;
  date: Day;
  text: string;
  lines: EntryLine[];
}

/** CZK for one unit on a day. */
export type RateOn = (currency: string, day: Day) => Decimal;

export const inCrownsOn = (amount: Minor, currency: string, day: Day, rateOn: RateOn) =>
  currency === 'CZK' ? amount : scale(amount, rateOn(currency, day));

export const line = (debit: string, credit: string, amount: Minor): EntryLine => ({
  debit,
  credit,
  amount,
});

/** Adds `gain` to the account's debit side, as an exchange gain or loss. */
export const exchangeDifference = (account: string, gain: Minor) =>
  gain > 0 ? line(account, '663', gain) : line('563', account, 0 - gain);

export const moneyAccount = (method: string | null) => (method === 'cash' ? '211' : '221');

/** None when it has nothing to post. */
export function posting(head: Omit<Posting, 'lines'>, all: EntryLine[]): Posting[] {
  const lines = all.filter(one => one.amount !== 0);
  return lines.length > 0 ? [{ ...head, lines }] : [];
}

export const reversed = (lines: readonly EntryLine[]) =>
  lines.map(one => ({ ...one, amount: 0 - one.amount }));
