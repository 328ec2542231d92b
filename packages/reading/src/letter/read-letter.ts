import type { Day, Minor } from '@haler/core';
import { termEnd, type LetterDays, type Term } from '@haler/core/deadlines';
import { findAmount } from './amount';
import { readHeading } from './heading';
import { findKind, findTopic, type LetterKind, type Topic } from './kinds';
import { findTerms, type StatedTerm } from './terms';
import { passage, sentencesOf, tidy } from './text';

/** What a letter says, apart from the days on which it came; `deadlinesOf` adds those. */
export interface LetterReading {
  kind: LetterKind;
  topic: Topic | null;
  title: string | null;
  sender: string | null;
  /** Číslo jednací and spisová značka. */
  reference: string | null;
  fileMark: string | null;
  written: Day | null;
  amount: Minor | null;
  amountSure: boolean;
  terms: StatedTerm[];
  /** Periods and dates that seem not to bind the reader. */
  dismissed: Term[];
  /** The letter may hold a time limit that we could not read. */
  mayHideDeadline: boolean;
  /** The remedy that the letter offers. */
  remedy: 'odpor' | 'namitky' | 'odvolani' | null;
  /** It asks for a return or statement, which is valid only as the official form (Tax Code § 72). */
  needsForm: boolean;
}

/** Some 70 pages. The rest of a longer text is not read, and the deadline is then unsure. */
export const MAX_LETTER_LENGTH = 200_000;

const TAX_OFFICE = /financni (?:urad|reditelstvi)|celni urad/;
const TAX_CODE = /danov\w+ rad|280\/2009/;
const DEMANDS_MONEY =
  /uhradte|zaplatte|poukazte|(?:aby|povin|vyzyva|zadame|nutne|treba).{0,200}(?:uhradi|zaplati|uhrade|zaplaceni)|(?:je|jsou) splatn|uklada.{0,40}pokut/;
const OWING: readonly LetterKind[] = [
  'assessment',
  'arrears',
  'court-payment-order',
  'enforcement',
  'traffic-fine',
  'penalty-order',
  'creditor-demand',
];

function findRemedy(plain: string): LetterReading['remedy'] {
  if (/\bodpor\b/.test(plain)) return 'odpor';
  if (/(?:podat|uplatnit) (?:\w+ ){0,12}namitk|namitk\w+ (?:lze|je mozn)/.test(plain))
    return 'namitky';
  return /(?:\blze|muze\w*|mozn[eo]) [^.]{0,120}odvola|odvolani (?:lze|se podava)/.test(plain)
    ? 'odvolani'
    : null;
}

export function readLetter(source: string, arrived: Day, subject = ''): LetterReading {
  const text = tidy(source.slice(0, MAX_LETTER_LENGTH));
  const sentences = sentencesOf(text);
  const plain = sentences.map(sentence => sentence.plain).join(' ');
  const heading = readHeading(text, arrived);
  const { kind, title, usual } = findKind(text, sentences, passage(subject));
  const sender = passage(heading.sender ?? '').plain;
  // The general count is never the later one, so it serves whenever the Tax Code is not certain.
  const isTax =
    /financni/.test(sender) ||
    (TAX_CODE.test(plain) && (TAX_OFFICE.test(sender) || /spravce (?:dane|poplatku)/.test(plain)));
  const procedure = isTax ? 'tax' : 'general';

  const { terms, dismissed, hasUnreadLimit } = findTerms(sentences, {
    written: heading.written ?? arrived,
    isDated: heading.written !== null,
    procedure,
  });
  if (terms.length === 0 && usual) {
    const { purpose, ...period } = usual;
    terms.push({ term: { ...period, procedure }, purpose, sentence: null, sure: false });
  }
  const owes =
    OWING.includes(kind) ||
    (kind !== 'control-statement' &&
      DEMANDS_MONEY.test(plain) &&
      !/soucinnost/.test(passage(title ?? '').plain));
  const { amount, sure } = owes ? findAmount(sentences) : { amount: null, sure: true };

  return {
    ...heading,
    reference: heading.reference ?? heading.fileMark,
    kind,
    title,
    topic: findTopic(plain),
    amount,
    amountSure: sure && (amount !== null || !OWING.includes(kind)),
    terms,
    dismissed,
    mayHideDeadline:
      source.length > MAX_LETTER_LENGTH ||
      hasUnreadLimit ||
      (terms.length === 0 && (kind !== 'information' || sentences.length < 3)),
    remedy: findRemedy(plain),
    needsForm:
      kind === 'control-statement' ||
      ((kind === 'request' || kind === 'fix-defects') &&
        /(?:k podani|vad podani).{0,40}(?:priznani|prehledu|tvrzeni|hlaseni)/.test(plain)),
  };
}

export type Deadline = StatedTerm & { date: Day };

/** The letter's deadlines, earliest first, and whether the user should check the leading one. */
export function deadlinesOf(reading: LetterReading, days: LetterDays) {
  const all = reading.terms
    .map((stated): Deadline => ({ ...stated, date: termEnd(stated.term, days) }))
    .sort((a, b) => a.date.localeCompare(b.date) || Number(b.sure) - Number(a.sure));
  const deadlines = all.filter(
    (one, index) =>
      all.findIndex(other => other.date === one.date && other.purpose === one.purpose) === index,
  );
  const [first] = deadlines;
  const unsure =
    reading.mayHideDeadline ||
    (first !== undefined &&
      (!first.sure ||
        first.date < days.delivered ||
        reading.dismissed.some(term => termEnd(term, days) < first.date)));
  return { deadlines, unsure };
}
