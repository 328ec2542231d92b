import type { Day, DocumentLanguage } from '@haler/core';
import { takeDueDate, takeMarkedDay } from './due';
import { numeralAt } from './numbers';
import type { Match, Span } from './phrases';
import type { Scan } from './scan';
import { takeVat, type VatPhrase } from './vat';
import { WORDS } from './words';

export type Interval = 'monthly' | 'quarterly' | 'yearly';

/** Everything about a document apart from its type, customer and lines. Null is "not said". */
export interface Terms {
  issueDate: Day | null;
  taxableDate: Day | null;
  dueDate: Day | null;
  dueIsTerm: boolean;
  dueUnsure: boolean;
  vat: VatPhrase[];
  reverseCharge: boolean;
  variableSymbol: string | null;
  language: DocumentLanguage | null;
  /** A language was asked for that no document is printed in. */
  otherLanguage: boolean;
  recurring: Interval | null;
  /** Said apart from any price: "in euros". */
  currency: string | null;
}

const besideType = (scan: Scan, { start, end }: Span, type: Span | null) =>
  type !== null && (scan.skip(end, WORDS.recurring) === type.start || start === type.end);

function languageAt(scan: Scan, start: number, type: Span | null): Match<DocumentLanguage> | null {
  const lead = scan.at(WORDS.inLanguage, start);
  const name =
    scan.at(WORDS.language, lead?.end ?? start) ?? scan.at(WORDS.languageAlone, lead?.end ?? start);
  const alone = scan.at(WORDS.languageAlone, start);
  const said = alone && alone.end >= (name?.end ?? 0) ? alone : name;
  if (!said || scan.before(WORDS.languageWork, start) || scan.at(WORDS.currency, said.start))
    return null;
  const noun = scan.at(WORDS.languageNoun, said.end + (scan.isSign(said.end, '-') ? 1 : 0));
  const match = { start, end: noun?.end ?? said.end, value: said.value };
  // "German invoice", "English version of the invoice".
  const place = noun ? scan.skip(match.end, WORDS.about, WORDS.article) : match.end;
  const document = scan.at(WORDS.type, place);
  if (place === type?.start) return { ...match, end: place };
  if (document) return { ...match, end: document.end };
  if (scan.at(WORDS.languageWork, match.end)) return null;
  const setOff = scan.isSign(start - 1, ',;(-') && scan.isBreak(scan.skip(match.end, WORDS.filler));
  return lead || said === alone || setOff ? match : null;
}

function takeSymbol(scan: Scan): string | null {
  for (const { start, end } of scan.all(WORDS.symbol)) {
    const place = scan.isSign(end, ':') ? end + 1 : end;
    const digits = scan.free(place)?.text ?? '';
    if (!/^\d{1,10}$/.test(digits) || scan.at(WORDS.currency, place + 1)) continue;
    scan.take({ start, end: place + 1 });
    return digits;
  }
  return null;
}

function takeOtherLanguage(scan: Scan): boolean {
  const said = scan
    .all(WORDS.otherLanguage)
    .find(({ start }) => !scan.before(WORDS.languageWork, start));
  if (said) scan.take({ ...said, start: scan.skipBack(said.start, WORDS.create, WORDS.filler) });
  return said !== undefined;
}

/** In "3 months at 500 monthly" the last word gives a rate, and nothing repeats. */
const countsMonths = (scan: Scan) =>
  scan.all(WORDS.unit).some(({ value, start }) => {
    const count = numeralAt(scan, start - 1);
    return (
      value === 'month' &&
      count?.end === start &&
      count.value <= 36 &&
      !scan.before(WORDS.repeat, start + 1)
    );
  });

function takeRepetition(scan: Scan, type: Span | null): Interval | null {
  const marker = scan
    .all(WORDS.recurring)
    .find(
      word =>
        besideType(scan, word, type) ||
        scan.isBreak(word.end) ||
        scan.at(WORDS.repeat, word.end) ||
        scan.at(WORDS.repeatLoosely, word.end),
    );
  const loose = scan
    .all(WORDS.repeatLoosely)
    .find(
      word =>
        marker ||
        besideType(scan, word, type) ||
        scan.isBreak(scan.skip(word.end, WORDS.filler)) ||
        scan.at(WORDS.for, word.end) ||
        scan.tokens[word.end]?.kind === 'number' ||
        word.start === 0,
    );
  const interval = scan.first(WORDS.repeat) ?? loose ?? null;
  if (!marker && countsMonths(scan)) return null;
  scan.take(marker ?? null);
  return scan.take(interval)?.value ?? (marker ? 'monthly' : null);
}

function currencyAloneAt(scan: Scan, start: number): Match<string> | null {
  const lead = scan.at(WORDS.inCurrency, start);
  const currency = lead && scan.at(WORDS.currency, lead.end);
  return currency && !scan.tokens[currency.end]?.glued
    ? { ...currency, start }
    : currency && scan.isBreak(currency.end)
      ? { ...currency, start }
      : null;
}

/** `type` is where the document is named, since "monthly invoice" differs from "monthly report". */
export function takeTerms(scan: Scan, today: Day, type: Span | null = null): Terms {
  const issueDate = takeMarkedDay(scan, WORDS.issued, today);
  return {
    issueDate,
    taxableDate: takeMarkedDay(scan, WORDS.supplied, today),
    variableSymbol: takeSymbol(scan),
    reverseCharge: scan.take(scan.first(WORDS.reverseCharge)) !== null,
    recurring: takeRepetition(scan, type),
    ...takeDueDate(scan, today, issueDate ?? today),
    vat: takeVat(scan),
    otherLanguage: takeOtherLanguage(scan),
    currency: scan.take(scan.each(i => currencyAloneAt(scan, i))[0] ?? null)?.value ?? null,
    language: scan.take(scan.each(i => languageAt(scan, i, type)).at(-1) ?? null)?.value ?? null,
  };
}
