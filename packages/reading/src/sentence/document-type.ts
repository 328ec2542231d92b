import { amountAt } from './money';
import type { Match, Span } from './phrases';
import type { Scan } from './scan';
import { WORDS } from './words';

export type SentenceType = 'invoice' | 'advance' | 'credit' | 'quote' | 'cashReceipt';

export interface TypeReading extends Match<SentenceType> {
  doubtful: boolean;
  /** False for a word such as "doklad", which other words may narrow. */
  isExact: boolean;
  /** Every place that names the document: "bill Nord Corp, a pro forma". */
  mentions: Span[];
}

/** "For the deposit" and "za zpracování nabídky" describe a line. */
function describes(scan: Scan, word: Span): boolean {
  const place = scan.skipBack(word.start, WORDS.article);
  // "They asked for a quote".
  if (scan.before(WORDS.create, place)) return false;
  return Boolean(scan.before(WORDS.about, place) ?? scan.before(WORDS.for, place));
}

/** "For preparing the price quote": lower-case words lead back to a "for". */
function continuesDescription(scan: Scan, word: Span): boolean {
  let start = word.start;
  while (scan.free(start - 1)?.kind === 'word' && !scan.tokens[start - 1]?.capital) {
    if (scan.before(WORDS.create, start) ?? scan.before(WORDS.link, start)) return false;
    if (describes(scan, { start: start--, end: word.end })) return true;
  }
  return false;
}

/** Whether only asking words, such as "please make a", stand between two places. */
const adjoins = (scan: Scan, end: number, start: number) =>
  scan.skip(end, WORDS.article, WORDS.filler, WORDS.create) >= start;

/** "Not a quote" and "nabídka není potřeba". */
function refusalOf(scan: Scan, word: Span): Span | null {
  const before = scan.before(WORDS.not, scan.skipBack(word.start, WORDS.article));
  const after = scan.at(WORDS.notNeeded, word.end);
  return (before ?? after)
    ? { start: before?.start ?? word.start, end: after?.end ?? word.end }
    : null;
}

/** Finds the kind of document, and takes nothing: a customer's name may hold the same words. */
export function findType(scan: Scan): TypeReading | null {
  // "Don't charge VAT" and "don't charge the 500" refuse no document.
  const refused = [...scan.all(WORDS.type), ...scan.all(WORDS.looseType)]
    .filter(
      word => !scan.at(WORDS.vat, word.end) && !amountAt(scan, scan.skip(word.end, WORDS.article)),
    )
    .flatMap(word => refusalOf(scan, word) ?? []);
  const isWanted = (word: Span) =>
    !refused.some(span => span.start <= word.start && word.start < span.end);
  const sure = scan
    .all(WORDS.type)
    .filter(word => isWanted(word) && !scan.before(WORDS.reverseCharge, word.end));
  const loose = scan
    .all(WORDS.looseType)
    .filter(word => !sure.some(other => other.start < word.end && word.start < other.end))
    .filter(word => isWanted(word) && !scan.before(WORDS.atOnce, word.end));
  const [first] = sure;
  const opening = loose.find(
    word => !describes(scan, word) && (!first || word.start < first.start),
  );
  // "Nabídku schválili, vystav fakturu": a later clause with its own verb gives the order.
  const isOrderedLater =
    opening &&
    first &&
    scan
      .all(WORDS.create)
      .some(
        ({ start }) => start > opening.end && start < first.start && scan.isSign(start - 1, ',;-'),
      );
  const leads = opening && (!first || (adjoins(scan, 0, opening.start) && !isOrderedLater));
  const head = leads ? opening : (first ?? null);
  if (!head) return null;

  const others = [...sure, ...loose].filter(word => word !== head && word.value !== head.value);
  const refined =
    head.value === 'invoice'
      ? others.find(word =>
          sure.includes(word)
            ? !describes(scan, word) && !continuesDescription(scan, word)
            : word.start >= head.end && adjoins(scan, head.end, word.start),
        )
      : undefined;
  const chosen = refined ?? head;
  const introduced = scan.skipBack(chosen.start, WORDS.article, WORDS.create) < chosen.start;
  const isUnsure =
    others.some(
      word =>
        word !== head &&
        sure.includes(word) &&
        !describes(scan, word) &&
        !scan.before(WORDS.original, word.end),
    ) ||
    (!sure.includes(chosen) &&
      !refined &&
      !introduced &&
      !scan.isBreak(chosen.start - 1) &&
      chosen.value !== 'cashReceipt');
  const standsAlone = (word: Span) =>
    scan.isBreak(scan.skip(word.end, WORDS.filler)) ||
    scan.at(WORDS.inLanguage, word.end) ||
    scan.at(WORDS.languageAlone, word.end);
  const repeats = [...sure, ...loose].filter(
    word =>
      (word.value === 'invoice' ? sure.includes(word) : word.value === chosen.value) &&
      !describes(scan, word) &&
      (scan.isBreak(
        scan.skipBack(word.start, WORDS.article, WORDS.create, WORDS.filler, WORDS.and) - 1,
      ) ||
        word.value === 'cashReceipt') &&
      (standsAlone(word) || word.value === 'cashReceipt'),
  );
  return {
    ...chosen,
    isExact: sure.includes(chosen),
    doubtful: chosen.value === 'invoice' ? others.length > 0 : isUnsure,
    mentions: [head, chosen, ...repeats, ...refused],
  };
}

/** Takes the number of the invoice that a credit note corrects: "to invoice 20270012". */
export function takeOriginalNumber(scan: Scan): string | null {
  for (const lead of scan.all(WORDS.original)) {
    let end = lead.end;
    while (
      scan.free(end) &&
      (end === lead.end || scan.tokens[end]?.glued) &&
      !scan.isSign(end, ',;:')
    )
      end++;
    const number = scan.slice({ start: lead.end, end }).replace(/\.$/, '');
    const isPrice = scan.at(WORDS.currency, end) ?? scan.before(WORDS.currency, end);
    if (
      /\d{3}/.test(number) &&
      !/[,.]/.test(number) &&
      !isPrice &&
      scan.slice({ start: 0, end: lead.start }).trim()
    ) {
      scan.take({ start: lead.start, end });
      return number;
    }
  }
  return null;
}
