// Which of a letter's periods and dates bind its reader. A late deadline is the worst mistake,
// so one is dismissed only on clear evidence; short of that it is kept and marked unsure.
import { addDays, addWorkingDays, type Day } from '@haler/core';
import type { Procedure, Span, Term } from '@haler/core/deadlines';
import { findDates, findSpans, type Found } from './spans';
import { anyOf, type Passage } from './text';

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

const PAY = /uhra[dz]|uhrad|zapla[tc]|splatn|\bplatb|pouka[zs]|dopla[tc]/;
const OBJECT = /odvola[nt]|\bodpor(?:u|em)?\b|namitk|rozklad|zalobu|stiznost/;
const APPEAR =
  /dostav|predvol|\bkona\b|konat|narizuj|narizen[oa]|uskutecni|probehne|bude (?:zahajen|proveden)/;
const DEMAND = anyOf(
  '\\baby(?:ste)?\\b|vyzyva|\\bzada(?:me|m)?\\b|uklada|prosime|povin(?:en|na|ni)\\b|\\bmusi|nutn[eo]|\\btreba|\\bje splatn|jsou splatn',
  '\\b(?!jste|lhute|meste|miste|ceste|dite|urcite|okamzite|nalezite)\\w{2,}(?:[^aeiouy]|e)te\\b|\\blze\\b|\\bmuze|mate pravo|stanov(?:i|uje)|urcuje',
);
const HISTORY = anyOf(
  '\\b(?:byla?|byli|jste|jsme)\\b.{0,60}\\b(?:vyzva[nl]|ulozen|ulozil|pozadal|stanoven|stanovil|poucen|upozorn[ie][ln])',
  '\\b(?:vyzval|ulozil|stanovil|pozadal)[ai]?\\b|\\bmel[aoi]?\\b|\\bbyl[aoiy]? (?:\\w+ )?(?:splatn|povin)|\\bcinila\\b',
);
const OFFICE_ACTS = anyOf(
  '\\bbud(?:e|ou) (?:\\w+ ){0,4}(?:vrac|odesl|zasl|pouk|vyplac|vyriz|vyda|preved|prips|rozhod|zverej|zapsa|zpracov)',
  '\\b(?:vratime|vrati|zasleme|odesleme|poukazeme|vyplatime|vyridime|vyridi|rozhodneme|rozhodne|vydame|vyrozumime|obdrzite|zpracujeme|odpovime|zobraz\\w+|projevi)\\b|zpravidla|obvykle',
);
const OTHER_DELIVERY =
  /ne(?:ni|byla?)-li.{0,60}(?:datov|dorucov)|nedorucuje|nevyzvedn|neprihlasi|k vyzvednuti|vyveseni|povazuje.{0,30}za dorucen/;

const LIMIT_BEFORE =
  /(?:\bdo|behem|v prubehu|nejpozdeji|nejdele|lhut\w*|termin\w*|splatn\w*)(?:[^.;]{0,90}(?:\bcini|\bje|delce|trvani|\bna|:))?[ ,]*$|lhut\w* (?:k|pro|na) [^.;]{0,70}$/;
const SINCE = '^[^;]{0,60}?\\b(?:ode?|po|pocinaje|nasledujici\\w*|dnem)\\b[^;]{0,55}?';
const STARTS = [
  ['final', new RegExp(`${SINCE}(?:pravni moci|uplynuti|skonceni lhuty|marnem)`)],
  ['arrival', new RegExp(`${SINCE}(?:dodani|dodan[ao]?\\b)`)],
  ['delivery', new RegExp(`${SINCE}(?:doruc|oznamen|obdrz|prevz|prijeti|seznamen|dozved)`)],
  [
    'written',
    new RegExp(
      `${SINCE}(?:vydani|odeslani|vystaveni|vyhotoveni|(?:data|dne) (?:tohoto|teto)|dnesni)`,
    ),
  ],
] as const;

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
type Reading = { sure: boolean } & ({ term: Term } | { after: Span } | { before: Span });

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
  return (
    told !== null &&
    !/vyzyva|\bzadame|uklada|proto|nyni|znovu|opetovne|nahradni|dodatecn|prodluzuj/.test(
      before.slice(told.index),
    )
  );
}

function readSpan(plain: string, span: Found<Span>, setting: Setting): Reading | null {
  const { before, after, clause } = around(plain, span);
  const start = startOf(after);
  const isDemand = DEMAND.test(plain) || OBJECT.test(plain);
  if (/^ (?:pred|predem)\b/.test(after))
    return isDemand ? { before: span.value, sure: false } : null;
  const isLimit = LIMIT_BEFORE.test(before) || /^ lhut/.test(after);
  if (!isLimit && (!start || /(?:nez|po|uplynuti|dobu|za|starsi) $/.test(before))) return null;
  if (OTHER_DELIVERY.test(before + clause) || (OFFICE_ACTS.test(clause) && !/\baby/.test(before)))
    return null;
  const ofThisLetter = /^[^,;]{0,50}\b(?:tohoto|teto)\b/.test(after);
  if (isHistory(before) && !ofThisLetter) return null;

  const period = { ...span.value, procedure: setting.procedure };
  if (plain.endsWith('hodin', span.end))
    return { term: { ...period, from: 'delivery', unshifted: true }, sure: false };
  const [named] = /^ ode? (?:dne )?\d/.test(after) ? findDates(after, setting.written) : [];
  if (named) return { term: { ...period, from: { date: named.value } }, sure: false };
  if (start === 'final') return { after: span.value, sure: true };
  if (start === 'written')
    return { term: { ...period, from: { date: setting.written } }, sure: false };
  if (start) return { term: { ...period, from: start }, sure: true };
  // "Within 15 days of any change" states a rule, and starts nothing today.
  if (/^,? (?:ode?|po|nasledujici\w*|kalendarniho|mesice|kazdeho)\b/.test(after)) return null;
  const isPast = /\b(?:jste|jsme|byl[aoiy]?)\b/.test(before);
  return isDemand || (/lhut/.test(plain) && !isPast)
    ? { term: { ...period, from: 'delivery' }, sure: false }
    : null;
}

const DUE_BEFORE =
  /(?:\bdo|nejpozdeji|nejdele|splatn\w+(?: \w+){0,3}|termin\w*(?: \w+){0,4}|lhut\w+[^.;]{0,70}(?:konci|uplyne|\bje|\bna|:))[ :]*(?:(?:ke? |ve? )?(?:dne|dni|data|pondeli|utery|stred[uy]|ctvrt[ek]+u?|pat[ek]+u?|sobot[uy]|nedel[ei])[ :,]*){0,2}$/;
const RANGE_BEFORE = /\bod (?:dne )?\d[\d. ]*(?:[a-z]+ )?(?:\d{4} )?do (?:dne )?$/;
const VALID_BEFORE =
  /(?:\bplati|platn(?:ost\w*|[eyaou]+)|uzavren\w*|prerusen\w*|pozastaven\w*|obdobi)\b[^,;]{0,40}$/;

function readDate(plain: string, date: Found<Day>, setting: Setting): Reading | null {
  const { before, clause } = around(plain, date);
  const term = { date: date.value };
  const isDemand = DEMAND.test(plain);
  // A date that passed before the letter was written is part of its story.
  const oldest = setting.isDated ? setting.written : addDays(setting.written, -10);
  if (date.value < oldest || /\b(?:ze dne|ode?(?: dne)?) $/.test(before)) return null;
  if (!DUE_BEFORE.test(before))
    return APPEAR.test(plain) && date.value > setting.written ? { term, sure: true } : null;
  if (OFFICE_ACTS.test(clause) && !/\baby/.test(before)) return null;
  if (RANGE_BEFORE.test(before))
    return /(?:lhute|terminu) od/.test(before) ? { term, sure: false } : null;
  if (
    /\bdo (?:dne )?$/.test(before) &&
    VALID_BEFORE.test(before.replace(/splatn/g, '')) &&
    !isDemand
  )
    return null;
  return { term, sure: isDemand || /lhut|termin|splatn|nejpozdeji/.test(plain) };
}

const USUAL_APPEAL_DAYS = { tax: 30, general: 15 };

export function findTerms(sentences: readonly Passage[], setting: Setting): StatedTerm[] {
  const { procedure } = setting;
  const readings = sentences.flatMap(({ text, plain }) =>
    [
      ...findSpans(plain).map(span => readSpan(plain, span, setting)),
      ...findDates(plain, setting.written).map(date => readDate(plain, date, setting)),
    ].flatMap(reading =>
      reading ? [{ ...reading, sentence: text, purpose: purposeOf(plain) }] : [],
    ),
  );
  const direct = readings.filter(one => 'term' in one);
  const appeal = direct.find(one => /bject/.test(one.purpose))?.term;
  const meeting = direct.find(one => one.purpose === 'appear')?.term;

  return readings.flatMap(({ sentence, purpose, sure, ...reading }): StatedTerm[] => {
    if ('term' in reading) return [{ sentence, purpose, sure, term: reading.term }];
    if ('after' in reading) {
      const cannotAppeal = sentences.some(({ plain }) =>
        /nelze.{0,20}odvola|odvolani.{0,20}(?:neni|ne) ?pripustne|neni.{0,20}odvolani|nelze dale/.test(
          plain,
        ),
      );
      const usual = {
        count: USUAL_APPEAL_DAYS[procedure],
        unit: 'days',
        procedure,
        from: 'delivery',
      } as const;
      const from = appeal ?? (cannotAppeal ? 'delivery' : usual);
      return [
        {
          sentence,
          purpose,
          sure: appeal !== undefined,
          term: { ...reading.after, procedure, from },
        },
      ];
    }
    if (!meeting || !('date' in meeting)) return [];
    const { count, unit } = reading.before;
    const date =
      unit === 'workingDays'
        ? addWorkingDays(meeting.date, -count)
        : addDays(meeting.date, -count * { days: 1, weeks: 7, months: 31 }[unit]);
    return [{ sentence, purpose: 'act', sure, term: { date } }];
  });
}

/** Whether a sentence speaks of a time limit from delivery in words that gave us no term. */
export const hasUnreadLimit = (sentences: readonly Passage[], terms: readonly StatedTerm[]) =>
  sentences.some(
    ({ text, plain }) =>
      /\b(?:do|lhute|behem)\b.{1,40}\b(?:ode?|po)\b.{0,25}(?:doruceni|oznameni|obdrzeni)|\b(?:ihned|obratem)\b/.test(
        plain,
      ) &&
      !OTHER_DELIVERY.test(plain) &&
      !OFFICE_ACTS.test(plain) &&
      !terms.some(({ sentence, term }) => sentence === text && !('date' in term)),
  );
