// Which of a letter's periods and dates bind its reader. A late deadline is the worst mistake,
// so one is dismissed only on clear evidence; short of that it is kept and marked unsure. Even a
// dismissed one is remembered, and casts doubt on any deadline that is later.
import { addDays, addWorkingDays, type Day } from '@haler/core';
import type { Procedure, Span, Term } from '@haler/core/deadlines';
import {
  APPEAR,
  DEMAND,
  DUE_BEFORE,
  HISTORY,
  IMPERATIVE,
  LIMIT_BEFORE,
  NEW_DEMAND,
  OBJECT,
  OFFICE_ACTS,
  OTHER_DELIVERY,
  PAY,
  RANGE_BEFORE,
  READER_ACTS,
  STARTS,
  UNREAD_LIMIT,
  VALID_BEFORE,
} from './cues';
import { findDates, findSpans, type Found } from './spans';
import type { Passage } from './text';

export const PURPOSES = ['pay', 'object', 'payOrObject', 'appear', 'act'] as const;
export type Purpose = (typeof PURPOSES)[number];

export interface StatedTerm {
  term: Term;
  purpose: Purpose;
  /** The Czech sentence that it came from; null for a period that is only the usual one. */
  sentence: string | null;
  sure: boolean;
}

export interface Setting {
  /** The letter's own date, or failing that its arrival. */
  written: Day;
  isDated: boolean;
  procedure: Procedure;
}

/** The event named soonest after a period. */
function startOf(after: string) {
  const named = STARTS.flatMap(([start, rule]) => {
    const length = rule.exec(after)?.[0].length;
    return length === undefined ? [] : [{ start, length }];
  });
  return named.sort((a, b) => a.length - b.length)[0]?.start;
}

function purposeOf(sentence: string): Purpose {
  const plain = sentence.replace(
    /(?:uplynuti|skonceni) (?:odvolaci )?lhuty(?: \w+){0,3}|(?:pripad, ze|pokud|jestlize) poda\w* \w+|poda\w*-li \w+/g,
    '',
  );
  if (OBJECT.test(plain))
    return PAY.test(plain) && !/^proti/.test(plain) ? 'payOrObject' : 'object';
  return PAY.test(plain) ? 'pay' : APPEAR.test(plain) ? 'appear' : 'act';
}

/** A period that runs from the end of another, or back from a date, waits until those are known. */
type Reading =
  { dismissed: Term } | ({ sure: boolean } & ({ term: Term } | { after: Span } | { before: Span }));

const NEAR = 200;
const around = (plain: string, { start, end }: Found<unknown>) => ({
  before: plain.slice(Math.max(0, start - NEAR), start),
  after: plain.slice(end, end + NEAR),
  clause:
    (plain
      .slice(Math.max(0, start - NEAR), start)
      .split(/[,;] /)
      .at(-1) ?? '') + (plain.slice(start, end + NEAR).split(/[,;] /)[0] ?? ''),
});

/** Whether the sentence tells of an earlier demand, with no new one between that and the period. */
function isHistory(before: string): boolean {
  const told = HISTORY.exec(before);
  const since = before.slice(told?.index);
  return told !== null && !NEW_DEMAND.test(since) && !IMPERATIVE.test(since);
}

const isOfficeAct = (plain: string, { before, clause }: ReturnType<typeof around>) =>
  OFFICE_ACTS.test(clause) && !/\baby/.test(before) && !READER_ACTS.test(plain);

function readSpan(plain: string, span: Found<Span>, setting: Setting): Reading | null {
  const near = around(plain, span);
  const { before, after, clause } = near;
  const start = startOf(after);
  const isDemand = DEMAND.test(plain) || OBJECT.test(plain);
  if (/^ (?:pred|predem)\b/.test(after))
    return isDemand ? { before: span.value, sure: false } : null;
  const isLimit = LIMIT_BEFORE.test(before) || /^ lhut/.test(after);
  if (!isLimit && (!start || /(?:nez|po|uplynuti|dobu|za|starsi) $/.test(before))) return null;
  if (OTHER_DELIVERY.test(before + clause)) return null;

  const period = { ...span.value, procedure: setting.procedure };
  const fromDelivery = { ...period, from: 'delivery' } as const;
  const ofThisLetter = /^[^,;]{0,50}\b(?:tohoto|teto)\b/.test(after);
  if (isOfficeAct(plain, near) || (isHistory(before) && !ofThisLetter))
    return { dismissed: fromDelivery };
  if (plain.endsWith('hodin', span.end))
    return { term: { ...fromDelivery, unshifted: true }, sure: false };
  const [named] = /^ ode? (?:dne )?\d/.test(after) ? findDates(after, setting.written) : [];
  if (named) return { term: { ...period, from: { date: named.value } }, sure: false };
  if (start === 'final') return { after: span.value, sure: true };
  if (start === 'written')
    return { term: { ...period, from: { date: setting.written } }, sure: false };
  if (start) return { term: { ...period, from: start }, sure: true };
  // "Within 15 days of any change" states a rule, and starts nothing today.
  const isRule =
    /^,? (?:ode?|po|nasledujici\w*|kalendarniho|mesice|kazdeho)\b/.test(after) &&
    !IMPERATIVE.test(plain) &&
    !/vyzyva|\bzadame/.test(plain);
  const isPast = /\b(?:jste|jsme|byl[aoiy]?)\b/.test(before);
  const binds = !isRule && (isDemand || (/lhut/.test(plain) && !isPast));
  return binds ? { term: fromDelivery, sure: false } : { dismissed: fromDelivery };
}

function readDate(plain: string, date: Found<Day>, setting: Setting): Reading | null {
  const near = around(plain, date);
  const { before } = near;
  const term = { date: date.value };
  const isDemand = DEMAND.test(plain);
  // A date that passed before the letter was written is part of its story.
  const oldest = setting.isDated ? setting.written : addDays(setting.written, -10);
  if (date.value < oldest || /\b(?:ze dne|ode?(?: dne)?) $/.test(before)) return null;
  // So is one that was already missed when the letter came: "mělo být podáno do".
  if (date.value < setting.written && /\bmel[aoiy]? byt\b/.test(before)) return null;
  if (!DUE_BEFORE.test(before)) {
    if (date.value <= setting.written) return null;
    if (APPEAR.test(plain) || /^,? (?:v|ve|od) \d{1,2}(?:[:.]\d\d| hod)/.test(near.after))
      return { term, sure: true };
    return IMPERATIVE.test(near.clause) || /ocekava|lhut/.test(near.clause)
      ? { term, sure: false }
      : { dismissed: term };
  }
  if (RANGE_BEFORE.test(before))
    return /(?:lhute|terminu) od/.test(before) ? { term, sure: false } : { dismissed: term };
  const isValidity =
    /\bdo (?:dne )?$/.test(before) && VALID_BEFORE.test(before.replace(/splatn/g, '')) && !isDemand;
  if (isValidity || isOfficeAct(plain, near)) return { dismissed: term };
  return { term, sure: isDemand || /lhut|termin|splatn|nejpozdeji/.test(plain) };
}

function countBack(day: Day, { count, unit }: Span): Day {
  return unit === 'workingDays'
    ? addWorkingDays(day, -count)
    : addDays(day, -count * { days: 1, weeks: 7, months: 31 }[unit]);
}

/** A letter with more periods and dates than this is left to the reader. */
const MOST_READINGS = 200;

export function findTerms(sentences: readonly Passage[], setting: Setting) {
  const readings: (Reading & { sentence: string; purpose: Purpose })[] = [];
  for (const { text, plain } of sentences) {
    if (readings.length > MOST_READINGS) break;
    const found = [
      ...findSpans(plain).map(span => readSpan(plain, span, setting)),
      ...findDates(plain, setting.written).map(date => readDate(plain, date, setting)),
    ];
    for (const reading of found)
      if (reading) readings.push({ ...reading, sentence: text, purpose: purposeOf(plain) });
  }
  const direct = readings.filter(one => 'term' in one);
  const appeal = direct.find(
    one => one.purpose === 'object' || one.purpose === 'payOrObject',
  )?.term;
  const meeting = direct.find(one => one.purpose === 'appear')?.term;

  const terms = readings.flatMap(({ sentence, purpose, ...reading }): StatedTerm[] => {
    if ('term' in reading) return [{ sentence, purpose, ...reading }];
    if ('after' in reading) {
      // A decision that cannot be appealed is final on delivery, which is also the earlier guess.
      const term = {
        ...reading.after,
        procedure: setting.procedure,
        from: appeal ?? 'delivery',
      } as const;
      return [{ sentence, purpose, term, sure: appeal !== undefined }];
    }
    if (!('before' in reading) || !meeting || !('date' in meeting)) return [];
    return [
      {
        sentence,
        purpose: 'act',
        sure: false,
        term: { date: countBack(meeting.date, reading.before) },
      },
    ];
  });
  const isUnread = ({ text, plain }: Passage) =>
    UNREAD_LIMIT.test(plain) &&
    !OTHER_DELIVERY.test(plain) &&
    !OFFICE_ACTS.test(plain) &&
    !terms.some(({ sentence, term }) => sentence === text && !('date' in term));
  return {
    terms,
    dismissed: readings.flatMap(one => ('dismissed' in one ? [one.dismissed] : [])),
    /** Some sentence speaks of a time limit in words that gave us no term. */
    hasUnreadLimit:
      readings.length > MOST_READINGS ||
      sentences.some(isUnread) ||
      readings.filter(one => !('dismissed' in one)).length > terms.length,
  };
}
