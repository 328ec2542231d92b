import type { Day, Minor, Period } from '@haler/core';
import type { ExpenseCategory } from '@haler/core/expenses';
import type { CustomerReading, SentenceContext } from '../sentence';
import { takeCustomer, takeIco } from '../sentence/customers';
import { dayAt } from '../sentence/dates';
import { describe } from '../sentence/lines/description';
import { amountAt } from '../sentence/money';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { readCorrection, type Correction, type ShownDraft } from './corrections';
import { takePeriod } from './periods';
import { CHAT } from './words';

/** How a message points at an issued document. With nothing said, it is the latest one. */
export interface Reference {
  number: string | null;
  customer: CustomerReading;
}

export type Errand =
  | { kind: 'help' | 'draft' }
  | { kind: 'notices'; on: boolean }
  | { kind: 'company' | 'lookUp'; query: string }
  | { kind: 'owed' | 'overdue'; customer: CustomerReading }
  | { kind: 'invoiced' | 'received'; period: Period | null; customer: CustomerReading }
  | { kind: 'spent'; period: Period | null; category: ExpenseCategory | null }
  | ({ kind: 'fetch' | 'send' | 'status' | 'convert' } & Reference)
  | ({ kind: 'remind'; everyone: boolean } & Reference)
  | ({
      kind: 'paid';
      amount: Minor | null;
      currency: string | null;
      date: Day | null;
      cash: boolean;
    } & Reference)
  | ({
      kind: 'repeat';
      period: Period | null;
      forAnother: boolean;
      correction: (draft: ShownDraft) => Correction | null;
    } & Reference);

/** "20270012", "2027-012", "FV2027001", or any digits after "invoice no.". */
function takeNumber(scan: Scan, today: Day): string | null {
  const [found] = scan.each(start => {
    if (scan.tokens[start]?.glued && !scan.isSign(start - 1, '#№') && !scan.tokens[start - 1]?.dot)
      return null;
    let end = start + 1;
    while (scan.free(end)?.glued && !scan.isSign(end, ',;:?!)')) end++;
    const text = scan.slice({ start, end }).replace(/\.$/, '');
    const amount = amountAt(scan, start);
    if (
      !/^[\p{L}]{0,4}-?\d[\d/-]*$/u.test(text) ||
      amount?.isMoney ||
      dayAt(scan, start, { today, lean: 'behind' })
    )
      return null;
    const labelled = scan.before(WORDS.type, scan.skipBack(start, WORDS.label));
    return text.replace(/\D/g, '').length >= 7 || labelled ? { start, end, text } : null;
  });
  return scan.take(found ?? null)?.text ?? null;
}

export const isQuestion = (scan: Scan) =>
  scan.at(WORDS.question, scan.skip(0, CHAT.but, CHAT.aside)) !== null ||
  scan.tokens.at(-1)?.key === '?';

/** A question about the books, or something to do with a document that exists. */
export function readErrand(whole: Scan, { today, directory }: SentenceContext): Errand | null {
  const scan = whole.fork();
  const asks = isQuestion(scan);
  const sums = asks || scan.first(CHAT.howMuch) !== null;
  const words = scan.all(CHAT.errand);
  const has = (...kinds: (typeof words)[number]['value'][]) =>
    words.some(word => kinds.includes(word.value));
  if (words.length === 0) return null;
  if (has('noticesOn', 'noticesOff')) return { kind: 'notices', on: has('noticesOn') };

  const period = has('repeat', 'invoiced', 'spent', 'received')
    ? takePeriod(scan.fork(), today)
    : null;
  const ico = has('lookUp') ? takeIco(scan.fork()) : null;
  const number = takeNumber(scan, today);
  const latest = scan.first(CHAT.latest) !== null;
  const verbs = words.map(word => scan.take(word));
  const types = scan.takeAll<unknown>(WORDS.type, WORDS.looseType);
  const query = describe(scan, { start: 0, end: scan.tokens.length });
  if (period) takePeriod(scan, today);
  const date = has('paid')
    ? scan.take(scan.each(i => dayAt(scan, i, { today, lean: 'behind' }))[0] ?? null)
    : null;
  const customer = takeCustomer(scan, directory, [...verbs, ...types]);
  const [amount] = scan
    .each(i => amountAt(scan, i))
    .filter(one => one.numeral.form !== 'words' || one.minor > 100);
  const known = customer.id !== null || customer.candidates.length > 0;
  const reference = { number, customer };
  const isShort = scan.rest().length <= 3;

  if (has('convert') && !amount) return { kind: 'convert', ...reference };
  if (has('repeat', 'likewise')) {
    // "…but 8 hours" can be read only beside the lines that are repeated.
    const correction = (draft: ShownDraft) => readCorrection(scan, { today, directory }, draft);
    return { kind: 'repeat', period, correction, forAnother: !has('repeat'), ...reference };
  }
  if (has('remind'))
    return { kind: 'remind', everyone: scan.first(CHAT.everyone) !== null, ...reference };
  if (has('help') && !known && !amount) return { kind: 'help' };
  if (has('company')) return { kind: 'company', query };
  if (has('overdue', 'owed') && !amount)
    return number
      ? { kind: 'status', ...reference }
      : { kind: has('overdue') ? 'overdue' : 'owed', customer };
  if (!amount && (sums || period || isShort)) {
    const span = scan.first(CHAT.ever) && !period ? { from: '1990-01-01', to: today } : period;
    if (has('spent'))
      return { kind: 'spent', period: span, category: whole.first(CHAT.category)?.value ?? null };
    if (has('invoiced', 'received'))
      return { kind: has('invoiced') ? 'invoiced' : 'received', period: span, customer };
  }
  if (has('paid') && asks && !whole.at(WORDS.filler, 0))
    return number ? { kind: 'status', ...reference } : { kind: 'owed', customer };
  if (has('paid') && (number || known || (!amount && (types.length > 0 || isShort)))) {
    const cash = whole.first(CHAT.method)?.value === 'cash';
    return {
      kind: 'paid',
      amount: amount?.minor ?? null,
      currency: amount?.currency ?? null,
      date: date?.value ?? null,
      cash,
      ...reference,
    };
  }
  if (has('draft') && !number && !known && !amount) return { kind: 'draft' };
  if (has('lookUp') && types.length === 0 && (ico || query))
    return { kind: 'lookUp', query: ico ?? query };
  if (amount) return null;
  if (has('fetch') && (number || types.length > 0 || scan.rest().length <= 2))
    return { kind: 'fetch', ...reference };
  return has('send') && (number || (latest && types.length > 0))
    ? { kind: 'send', ...reference }
    : null;
}
