import type { Day, DocumentLanguage, UiLanguage } from '@haler/core';
import { takeCustomer, type CustomerReading, type Directory } from './customers';
import { findType, takeOriginalNumber, type SentenceType } from './document-type';
import { isRequest } from './is-request';
import { readLines, type SentenceLine } from './lines';
import { Scan } from './scan';
import { takeTerms, type Interval } from './terms';
import { hasLooseVat, type PriceMode } from './vat';
import { WORDS } from './words';

export const MAX_SENTENCE_LENGTH = 2000;

export type SentenceField =
  'type' | 'customer' | 'lines' | 'currency' | 'dueDate' | 'vat' | 'language' | 'recurring';

/** What a sentence says about a document. Null is "not said", and leaves the company's default. */
export interface SentenceReading {
  /** False for small talk, questions and errands. */
  understood: boolean;
  type: SentenceType;
  /** Whether the sentence names a kind of document at all. */
  namesType: boolean;
  customer: CustomerReading;
  /** Prices as said: positive on a credit note too. */
  lines: SentenceLine[];
  /** What the work is, where no price was said. */
  unpriced: string;
  currency: string | null;
  issueDate: Day | null;
  taxableDate: Day | null;
  dueDate: Day | null;
  /** It was said as a length of time: "in 14 days". */
  dueIsTerm: boolean;
  writtenIn: UiLanguage;
  priceMode: PriceMode | null;
  vatRate: number | null;
  reverseCharge: boolean;
  variableSymbol: string | null;
  language: DocumentLanguage | null;
  recurring: Interval | null;
  /** The invoice that a credit note corrects. */
  originalNumber: string | null;
  email: string | null;
  doubtful: SentenceField[];
}

export interface SentenceContext {
  today: Day;
  directory: Directory;
  /** Decides only where the words fit several languages. */
  language?: UiLanguage;
}

/** With no known word for a document, one that opens the sentence before "for" may be such a word. */
function mayNameType(scan: Scan): boolean {
  const first = scan.skip(0, WORDS.filler, WORDS.create, WORDS.article);
  const leadsCustomer =
    scan.free(first)?.kind === 'word' &&
    scan.tokens[first + 1] !== undefined &&
    !scan.free(first + 1);
  return leadsCustomer || (scan.first(WORDS.looseType) ?? scan.first(WORDS.typeHint)) !== null;
}

function takeEmail(scan: Scan): string | null {
  const at = scan.tokens.findIndex(token => token.kind === 'email');
  if (at < 0) return null;
  scan.take({
    start: scan.skipBack(
      at,
      WORDS.to,
      WORDS.for,
      WORDS.create,
      WORDS.filler,
      WORDS.and,
      WORDS.mail,
    ),
    end: at + 1,
  });
  return scan.tokens[at]?.text ?? null;
}

/** Reads a text that the caller has begun to scan. */
export function readDocument(scan: Scan, { today, directory }: SentenceContext): SentenceReading {
  const whole = scan.fork();
  const email = takeEmail(scan);
  const named = findType(scan);
  const originalNumber = named?.value === 'credit' ? takeOriginalNumber(scan) : null;
  const customer = takeCustomer(scan, directory, named?.mentions);
  // The word may have been part of the name: "Invoice Credit Plus".
  const type = named && scan.free(named.start) ? named : findType(scan);
  for (const span of type?.mentions ?? []) scan.take(span);
  const terms = takeTerms(scan, today, type);
  for (const span of type?.mentions ?? []) {
    scan.take({
      start: scan.skipBack(span.start, WORDS.create, WORDS.article, WORDS.filler),
      end: span.end,
    });
  }
  const cash = scan.all(WORDS.cash).find(({ end }) => !scan.at(WORDS.commonName, end)) ?? null;
  if (cash && (!type?.isExact || type.value === 'cashReceipt'))
    scan.take({ ...cash, start: scan.skipBack(cash.start, WORDS.link) });
  const otherInterval = scan.take(
    scan.all(WORDS.otherInterval).find(({ end }) => scan.isBreak(end)) ?? null,
  );
  const read = readLines(scan, today, terms.vat);
  const { lines, unpriced, currencies, per, doubtful } = read;

  const allCurrencies = new Set([...currencies, ...(terms.currency ? [terms.currency] : [])]);
  const stray = scan
    .all(WORDS.currency)
    .find(word => scan.isBreak(word.start - 1) && scan.isBreak(word.end));
  const currency = [...allCurrencies][0] ?? stray?.value ?? null;
  const looseCurrency =
    scan.all(WORDS.currency).some(word => word.value !== (currency ?? 'CZK')) ||
    scan.first(WORDS.otherCurrency) !== null ||
    (currency === 'USD' && /(?<!US)(?<=\p{L})\$/iu.test(scan.text));
  const modes = new Set(terms.vat.flatMap(phrase => phrase.mode ?? []));
  const rates = new Set(terms.vat.flatMap(phrase => phrase.rate ?? []));
  // "Design 5,000 and books 1,000 at 12% VAT".
  const rateMayBeOneLines =
    lines.length > 1 &&
    rates.size === 1 &&
    terms.vat.some(({ rate, start }) => rate !== null && rate !== 21 && !whole.isBreak(start - 1));
  const impliedInterval = per === 'month' ? 'monthly' : per === 'year' ? 'yearly' : null;
  const doubts: Record<SentenceField, boolean> = {
    type: (type?.doubtful ?? mayNameType(scan)) || (cash !== null && type?.value !== 'cashReceipt'),
    customer: customer.doubtful,
    lines: doubtful || allCurrencies.size > 1,
    currency: allCurrencies.size > 1 || looseCurrency || read.currencyMayDescribe,
    dueDate:
      terms.dueDate === null
        ? scan.first(WORDS.dueWord) !== null
        : terms.dueUnsure || terms.dueDate < (terms.issueDate ?? today),
    vat: modes.size > 1 || rateMayBeOneLines || hasLooseVat(scan),
    language: terms.otherLanguage,
    recurring: terms.recurring === null && (impliedInterval ?? otherInterval) !== null,
  };
  return {
    understood: isRequest(whole, scan, {
      type,
      customer,
      lines: read,
      namesOriginal: originalNumber !== null,
    }),
    type:
      cash && !type?.isExact && (type?.value ?? 'invoice') === 'invoice'
        ? 'cashReceipt'
        : (type?.value ?? 'invoice'),
    namesType: type !== null,
    customer,
    lines,
    unpriced,
    currency,
    issueDate: terms.issueDate,
    taxableDate: terms.taxableDate,
    dueDate: terms.dueDate,
    dueIsTerm: terms.dueIsTerm,
    writtenIn: scan.language,
    priceMode: [...modes][0] ?? null,
    vatRate: rates.size === 1 ? ([...rates][0] ?? null) : null,
    reverseCharge: terms.reverseCharge,
    variableSymbol: terms.variableSymbol,
    language: terms.language,
    recurring: terms.recurring ?? impliedInterval,
    originalNumber,
    email,
    doubtful: (Object.keys(doubts) as SentenceField[]).filter(field => doubts[field]),
  };
}

/** Turns one typed or dictated request into the fields of a draft. */
export function readSentence(text: string, context: SentenceContext): SentenceReading {
  if (text.length > MAX_SENTENCE_LENGTH) {
    throw new RangeError(`A sentence has at most ${MAX_SENTENCE_LENGTH} characters`);
  }
  return readDocument(new Scan(text.normalize('NFC'), context.language), context);
}
