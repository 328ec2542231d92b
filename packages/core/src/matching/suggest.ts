import type { Minor } from '../money';
import { foldedWords } from '../text';
import type { Incoming, Payable } from './choose';
import { plainSymbol } from './entry';

export const MATCH_REASONS = ['symbol', 'number', 'amount', 'name'] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

const WEIGHTS: Record<MatchReason, number> = { symbol: 8, number: 6, amount: 3, name: 2 };
const LEGAL_FORMS = new Set(['spol', 'sro', 'ltd', 'gmbh', 'inc', 'llc', 'ing', 'mgr']);
/** How far a payer's bank may stray from the official rate, fees included. */
export const EXCHANGE_TOLERANCE = 0.05;

interface Described extends Incoming {
  variableSymbol: string | null;
  counterparty: string | null;
  message: string | null;
}

interface Candidate extends Payable {
  number: string;
  variableSymbol: string | null;
  customerName: string;
  /** What the payment is worth in the document's currency; null without a rate. */
  worth: Minor | null;
}

const nameWords = (name: string | null) =>
  foldedWords(name ?? '').filter(word => word.length > 2 && !LEGAL_FORMS.has(word));

/** Whether money in another currency is near enough to what is owed to be meant as all of it. */
export const coversInFull = (worth: Minor, remaining: Minor) =>
  Math.abs(worth - remaining) <= remaining * EXCHANGE_TOLERANCE;

/** What a payment says of its document. One that shares none of it is likely only by its amount. */
export function cluesOf(payment: Described) {
  const words = foldedWords(payment.message ?? '');
  const numbers = (words.join(' ').match(/\d{4,}/g) ?? []).flatMap(one => plainSymbol(one) ?? []);
  return { words, numbers, payer: nameWords(payment.counterparty) };
}

/** Open documents with the likely ones first, each with why it is likely. */
export function rankDocuments<Document extends Candidate>(
  payment: Described,
  open: readonly Document[],
): (Document & { reasons: MatchReason[] })[] {
  const clues = cluesOf(payment);
  const message = ` ${clues.words.join(' ')} `;
  const numbers = new Set<string | null>(clues.numbers);
  const payer = new Set(clues.payer);
  const score = (reasons: MatchReason[]) => reasons.reduce((all, one) => all + WEIGHTS[one], 0);

  return open
    .map(one => {
      const symbol = plainSymbol(one.variableSymbol);
      const name = nameWords(one.customerName);
      const holds: Record<MatchReason, boolean> = {
        symbol: symbol !== null && symbol === payment.variableSymbol,
        number: numbers.has(symbol) || message.includes(` ${foldedWords(one.number).join(' ')} `),
        amount:
          one.currency === payment.currency
            ? one.remaining === payment.amount
            : one.worth !== null && coversInFull(one.worth, one.remaining),
        name: name.filter(word => payer.has(word)).length * 2 > name.length,
      };
      return { ...one, reasons: MATCH_REASONS.filter(reason => holds[reason]) };
    })
    .sort((a, b) => score(b.reasons) - score(a.reasons) || a.issueDate.localeCompare(b.issueDate));
}
