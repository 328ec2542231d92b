import type { Minor } from '@haler/core';
import { symbolInText, type BankEntry } from '@haler/core/matching';
import { oneLine } from '../text';

export interface Statement {
  /** The format, and for a table also its id column: ids compare only within one route. */
  route: string;
  entries: BankEntry[];
  /** Pending, declined and reverted rows, which are left out. */
  notBooked: number;
  /** False when the file has no column for the variable symbol. */
  tellsSymbols: boolean;
  /** False when the file's own balances say that rows are missing. */
  addsUp: boolean;
}

export type StatementErrorCode =
  | 'statement_unknown_format'
  | 'statement_is_pdf'
  | 'statement_no_amount_column'
  | 'statement_no_date_column'
  | 'statement_bad_line'
  | 'statement_bad_entry'
  | 'statement_bad_xml'
  | 'statement_unknown_status'
  | 'statement_unknown_currency'
  | 'statement_unknown_direction'
  | 'statement_unclear_reversal';

/** A refusal. The contract has a text for each code, which `values` fill. */
export class StatementError extends Error {
  constructor(
    readonly code: StatementErrorCode,
    readonly values: Record<string, string | number> = {},
  ) {
    super(`${code} ${JSON.stringify(values)}`);
  }
}

/** The pieces as one short line; null if there is nothing in them. */
export const joined = (...pieces: (string | null | undefined)[]): string | null =>
  oneLine([...new Set(pieces)].join(' ').slice(0, 500)) || null;

/** The symbol in running text, where people and banks also spell its name out. */
export const symbolInWords = (text: string) =>
  symbolInText(
    text.replace(/\bvar(?:iab\p{L}+|\.)? ?(?:symb\p{L}*\.?|sym\.|code)(?: platby)?/giu, 'VS'),
  );

/** Formats pad ids differently, and write zeros for none. */
export const plainId = (id: string | null | undefined) => joined(id?.trim().replace(/^0+/, ''));

export const balancesAgree = (opening: Minor | null, entries: BankEntry[], closing: Minor | null) =>
  opening === null ||
  closing === null ||
  entries.reduce((balance, entry) => balance + entry.amount, opening) === closing;

/** Several statements in one file, as one. */
export const combine = (
  route: string,
  parts: { entries: BankEntry[]; addsUp: boolean; notBooked?: number }[],
): Statement => ({
  route,
  entries: parts.flatMap(part => part.entries),
  notBooked: parts.reduce((count, part) => count + (part.notBooked ?? 0), 0),
  tellsSymbols: true,
  addsUp: parts.every(part => part.addsUp),
});
