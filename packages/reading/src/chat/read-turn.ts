import type { UiLanguage } from '@haler/core';
import {
  MAX_SENTENCE_LENGTH,
  readDocument,
  type SentenceContext,
  type SentenceReading,
} from '../sentence';
import { takeCustomer } from '../sentence/customers';
import { isBilledToMe, mayBeSaved } from '../sentence/is-request';
import { describe } from '../sentence/lines/description';
import { amountAt } from '../sentence/money';
import { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { onlyAcknowledges, readAnswer, readLabel, readPosition, type Answer } from './answers';
import { readCorrection, type Correction, type ShownDraft } from './corrections';
import { isQuestion, readErrand, type Errand } from './errands';
import { readExpenseChange, readExpenses, type ExpenseReading } from './expenses';
import { isPronoun } from './old-values';
import { CHAT, guessChatLanguage } from './words';

export interface TurnContext extends SentenceContext {
  /** The conversation's language so far. */
  language: UiLanguage;
  /** What is waiting for an answer. */
  open?: ({ kind: 'document' } & ShownDraft) | { kind: 'expense' };
  /** The bot's last question, and the choices that it listed. */
  asked?: 'customer' | 'price' | 'text' | 'email';
  choices?: readonly string[];
}

export type Intent =
  | { kind: 'answer'; answer: Answer; thanks?: boolean; acknowledges?: boolean }
  | { kind: 'choice'; index: number }
  /** `replaces`: it was said as a correction of the open draft. */
  | { kind: 'document'; reading: SentenceReading; replaces: boolean }
  | { kind: 'correction'; correction: Correction }
  | { kind: 'customer'; customer: SentenceReading['customer'] }
  | { kind: 'priced'; reading: SentenceReading }
  | { kind: 'text' | 'email'; text: string }
  | { kind: 'expenses'; expenses: ExpenseReading[]; joins: boolean }
  | { kind: 'expenseChange'; change: ExpenseReading }
  | { kind: 'errand'; errand: Errand }
  /** `mayCorrect`: it is no question and may be a change that was missed, so a yes must not follow blindly. */
  | { kind: 'unknown'; mayCorrect: boolean };

const LONGEST_REMARK = 80;

const hasAmount = (scan: Scan) =>
  scan.each(i => amountAt(scan, i)).some(amount => !isPronoun(amount));
const isSaved = ({ customer }: SentenceReading) => mayBeSaved(customer);
const hasCustomer = (reading: SentenceReading) =>
  isSaved(reading) || reading.customer.name !== null;
const isDescribed = ({ lines, unpriced }: SentenceReading) =>
  unpriced !== '' || lines.some(line => line.text);
const isCorrecting = (scan: Scan) =>
  scan.all(CHAT.change).some(word => word.start <= 3 && !scan.at(WORDS.create, word.start)) ||
  scan.first(CHAT.refusal) !== null;

/** "No wait, invoice…" and "yes, and now…" open with words that describe nothing. */
function withoutLeadIn(scan: Scan): Scan {
  let start = 0;
  for (;;) {
    const isOwnWord =
      scan.at(WORDS.type, start) ?? scan.at(WORDS.create, start) ?? scan.at(WORDS.not, start);
    const word = isOwnWord
      ? null
      : (scan.at(CHAT.change, start) ??
        scan.at(CHAT.another, start) ??
        scan.at(CHAT.aside, start) ??
        scan.at(CHAT.but, start));
    const answer = scan.at(CHAT.answer, start);
    const isSetOff = answer && (scan.isSign(answer.end, ',!') || scan.tokens[answer.end - 1]?.dot);
    const lead = isSetOff ? answer : word;
    if (!lead && !scan.isSign(start, ',!-')) return scan.fork({ start, end: scan.tokens.length });
    start = lead?.end ?? start + 1;
  }
}

/** "And 120 for coffee", while another expense is waiting. */
const goesOn = (scan: Scan, { open }: TurnContext) =>
  open?.kind === 'expense' && (scan.at(WORDS.and, 0) ?? scan.at(CHAT.add, 0)) !== null;

function isPurchase(scan: Scan, reading: SentenceReading, context: TurnContext): boolean {
  const verb = scan.first(CHAT.spend);
  const type = scan.first(WORDS.type);
  if (isQuestion(scan) && !scan.at(WORDS.filler, 0)) return false;
  if (verb ? scan.before(CHAT.notDone, verb.start) : scan.first(CHAT.moneyIn)) return false;
  if (!verb && context.open && scan.first(CHAT.otherNumber)) return false;
  if (isBilledToMe(scan) && hasAmount(scan)) return true;
  if (
    goesOn(scan, context) &&
    !type &&
    scan.first(CHAT.category) &&
    hasAmount(scan) &&
    !isSaved(reading)
  )
    return true;
  if (verb)
    return (
      !(type && reading.understood && (type.start < verb.start || isSaved(reading))) &&
      (hasAmount(scan) ||
        (!scan.first(CHAT.howMuch) && scan.at(CHAT.errand, verb.start)?.value !== 'spent') ||
        (scan.first(CHAT.category) !== null && !scan.first(CHAT.howMuch)))
    );
  // In "lunch with Nord Corp, paid 640" it is not the customer who paid.
  const [bought, paid] = [scan.first(CHAT.category), scan.first(CHAT.spendLoosely)];
  if (!type && bought && paid && bought.start < paid.start && scan.isSign(paid.start - 1, ','))
    return hasAmount(scan);
  if (isSaved(reading) || !hasAmount(scan) || (type && !scan.first(CHAT.category))) return false;
  if (scan.first(CHAT.spendLoosely) && !type)
    return !(context.open && isCorrecting(scan)) && !/\d{7}/.test(scan.text);
  return !context.open && !reading.namesType && scan.first(CHAT.category) !== null;
}

/** An errand's word may as well describe a line or correct what is open. */
function onlySoundsLike(
  errand: Errand,
  scan: Scan,
  reading: SentenceReading,
  { open, asked }: TurnContext,
): boolean {
  const isWhole =
    reading.understood &&
    reading.namesType &&
    reading.lines.length > 0 &&
    hasCustomer(reading) &&
    isDescribed(reading);
  if (isWhole && errand.kind !== 'repeat') return true;
  const isOwnWork = reading.understood && reading.lines.length > 0 && isDescribed(reading);
  if (errand.kind === 'repeat' && isOwnWork && scan.at(CHAT.another, 0)) return true;
  if (!open || isQuestion(scan)) return false;
  // "They paid cash" is about the draft that is open.
  if (errand.kind === 'paid' && errand.cash && !errand.number && !isSaved(reading)) return true;
  if (open.kind === 'expense' && scan.first(CHAT.unpaid)) return true;
  // "Switch to euros", "switch to Nord Corp".
  if (errand.kind === 'company') return isSaved(reading) || !scan.first(WORDS.party);
  return asked === 'text' && errand.kind !== 'help';
}

/** Beside an open draft, only a sentence that stands on its own starts another. */
function startsDocument(
  scan: Scan,
  reading: SentenceReading,
  { open, asked }: TurnContext,
): boolean {
  if (!reading.understood || open?.kind !== 'document') return reading.understood;
  const adds = scan.at(CHAT.add, scan.skip(0, CHAT.but)) !== null;
  if (reading.namesType ? !hasCustomer(reading) : adds || !isSaved(reading)) return false;
  const [priced, described] = [reading.lines.length > 0, isDescribed(reading)];
  // In "but bill only 5" no customer is named.
  if (isCorrecting(scan))
    return priced && described && (isSaved(reading) || /\p{Lu}/u.test(reading.customer.name ?? ''));
  return reading.namesType ? priced || described || !asked : priced && described && !asked;
}

/** A customer's name alone begins an invoice. */
const namesOnlyCustomer = (scan: Scan, { customer, lines, unpriced }: SentenceReading) =>
  customer.id !== null &&
  !customer.doubtful &&
  lines.length === 0 &&
  unpriced === '' &&
  !isQuestion(scan) &&
  !scan.first(CHAT.answer);

/** "The rate is 1,300" and "12 hours" describe no work, though a description was asked for. */
function givesFigure(whole: Scan): boolean {
  const scan = whole.fork();
  for (const amount of scan.each(i => amountAt(scan, i))) scan.take(amount);
  scan.takeAll<unknown>(
    CHAT.field,
    WORDS.unit,
    WORDS.per,
    WORDS.rate,
    WORDS.link,
    WORDS.article,
    WORDS.filler,
  );
  return hasAmount(whole) && scan.rest().length === 0;
}

/** The answer to the bot's own question. */
function readReply(scan: Scan, reading: SentenceReading, context: TurnContext): Intent | null {
  const { asked, directory } = context;
  const email = scan.tokens.find(token => token.kind === 'email');
  if (email && scan.rest().length <= 6 && !hasAmount(scan))
    return { kind: 'email', text: email.text };
  if (asked === 'price' && reading.lines.length > 0 && !scan.first(CHAT.add)) {
    // "Not sure yet, maybe tomorrow at 10".
    const hesitates = scan.all(CHAT.answer).some(word => word.value === 'wait');
    return hesitates && reading.doubtful.includes('lines')
      ? { kind: 'unknown', mayCorrect: true }
      : { kind: 'priced', reading };
  }
  if (
    (asked === 'text' ||
      (asked === 'price' &&
        context.open?.kind === 'document' &&
        context.open.lines.length === 0)) &&
    !isCorrecting(scan) &&
    !givesFigure(scan) &&
    reading.dueDate === null &&
    scan.rest().some(token => token.kind === 'word') &&
    !scan.first(WORDS.currency)
  ) {
    const text = describe(scan, { start: scan.skip(0, CHAT.change), end: scan.tokens.length });
    if (text) return { kind: 'text', text };
  }
  if (asked !== 'customer') return null;
  const copy = scan.fork();
  const customer = takeCustomer(copy, directory, copy.all(CHAT.change));
  if (hasAmount(copy) || reading.dueDate || reading.currency) return null;
  if (customer.id ?? customer.ico ?? customer.name) return { kind: 'customer', customer };
  const name = isCorrecting(scan) ? '' : describe(scan, { start: 0, end: scan.tokens.length });
  return name && scan.rest().length <= 5
    ? { kind: 'customer', customer: { ...customer, name } }
    : null;
}

function readIntent(scan: Scan, context: TurnContext): Intent {
  const { open, choices = [], today } = context;
  const position = readPosition(scan, choices.length);
  if (position !== null) return { kind: 'choice', index: position };
  const answer = readAnswer(scan);
  if (answer)
    return {
      kind: 'answer',
      answer,
      thanks: scan.all(CHAT.answer).some(word => word.value === 'thanks'),
      acknowledges: onlyAcknowledges(scan),
    };

  const reading = readDocument(withoutLeadIn(scan), context);
  // Only a list of lines is this long.
  if (scan.tokens.length > LONGEST_REMARK)
    return reading.understood && reading.namesType
      ? { kind: 'document', reading, replaces: false }
      : { kind: 'unknown', mayCorrect: true };
  const correcting = open !== undefined && isCorrecting(scan);
  if (isPurchase(scan, reading, context) && !(open?.kind === 'expense' && correcting)) {
    return { kind: 'expenses', expenses: readExpenses(scan, today), joins: goesOn(scan, context) };
  }
  const errand = readErrand(scan, context);
  if (errand && !onlySoundsLike(errand, scan, reading, context)) return { kind: 'errand', errand };
  if (startsDocument(scan, reading, context)) {
    const replaces = open?.kind === 'document' && (correcting || context.asked !== undefined);
    return { kind: 'document', reading, replaces };
  }

  if (!open && choices.length === 0 && namesOnlyCustomer(scan, reading))
    return { kind: 'document', reading: { ...reading, understood: true }, replaces: false };

  const label =
    choices.length > 0 && !hasAmount(scan.fork()) && !isSaved(reading)
      ? readLabel(scan, choices)
      : null;
  if (label !== null) return { kind: 'choice', index: label };
  const reply = readReply(scan, reading, context);
  if (reply) return reply;
  // "Is that 2,500 with VAT?" asks, and changes nothing; "can you make it 2,500?" does.
  const onlyAsks =
    scan.at(WORDS.question, 0) && !scan.at(WORDS.filler, 0) && !scan.first(CHAT.suggestion);
  const correction =
    open?.kind === 'document' && !onlyAsks ? readCorrection(scan, context, open) : null;
  if (correction) return { kind: 'correction', correction };
  const change = open?.kind === 'expense' && !onlyAsks ? readExpenseChange(scan, today) : null;
  if (change) return { kind: 'expenseChange', change };
  // "The amount is wrong" and "change the due date" are a no, with the new value still to come.
  const namesField = scan.first(CHAT.field) ?? scan.first(WORDS.due);
  if (
    open &&
    namesField &&
    scan.first(CHAT.change) &&
    !onlyAsks &&
    scan.rest().length <= 5 &&
    !hasAmount(scan)
  ) {
    return { kind: 'answer', answer: 'no' };
  }
  return { kind: 'unknown', mayCorrect: !onlyAsks };
}

/** What a chat message means, given what the bot last said, and the language it is written in. */
export function readTurn(
  text: string,
  context: TurnContext,
): { intent: Intent; language: UiLanguage } {
  const spoken = text
    .slice(0, MAX_SENTENCE_LENGTH)
    .normalize('NFC')
    .replace(/[👍👌✅🆗]/gu, ' ok ')
    .replace(/[👎❌]/gu, ' nope ');
  const scan = new Scan(spoken, context.language, guessChatLanguage);
  const intent = readIntent(scan, context);
  // A name, a description or an "ok" is no change of language.
  const isNeutral =
    ['choice', 'customer', 'text', 'email'].includes(intent.kind) ||
    scan.rest().every(token => /^(ok|okay|super|no|\d.*)$/.test(token.key));
  return { intent, language: isNeutral ? context.language : scan.language };
}
