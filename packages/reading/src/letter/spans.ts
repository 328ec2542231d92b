// Finds lengths of time and calendar dates in plain (folded) Czech.
import { endOfMonth, isDay, makeDay, yearOf, type Day } from '@haler/core';
import type { Span } from '@haler/core/deadlines';

// Stems, longest first where one begins another. The endings vary with the grammatical case.
// prettier-ignore
const NUMERALS: [stem: string, value: number][] = [
  ['jedenact', 11], ['dvanact', 12], ['trinact', 13], ['ctrnact', 14], ['patnact', 15],
  ['sestnact', 16], ['sedmnact', 17], ['osmnact', 18], ['devatenact', 19], ['dvacet', 20],
  ['dvacat', 20], ['tricet', 30], ['tricat', 30], ['ctyricet', 40], ['padesat', 50], ['sedesat', 60],
  ['devadesat', 90], ['deset', 10], ['desit', 10], ['desat', 10], ['jedn', 1], ['jeden', 1],
  ['dvou', 2], ['dva', 2], ['dve', 2], ['tret', 3], ['tri', 3], ['trech', 3], ['ctyr', 4], ['pet', 5],
  ['pat', 5], ['sest', 6], ['sedm', 7], ['osm', 8], ['devet', 9], ['devit', 9],
];
const STEM = NUMERALS.map(([stem]) => stem).join('|');
const WORD = `(?:${STEM})(?:eho|oho|ech|ho|i|y|e|a)?`;
const COUNT = `\\d{1,3}(?:\\.|[ -]?t?i)?|${WORD}(?: ?a? ?${WORD})?`;
const UNIT =
  'denni\\w*|dn(?:u|i|y|e|ech)|den|tyd(?:en|nu|ny|ne|nech|enni\\w*)|mesic(?:e|u|ich|ni\\w*)?|hodin';
const SPAN = new RegExp(
  `(?<![\\w.,/])(?:(${COUNT}) ?(?:\\([^)]{1,30}\\) )?-?|(?<=\\b(?:do|behem|lhute) )(?=mesice|tydne)|(?=(?:mesicni|tydenni) lhut))` +
    `(?:po sobe jdoucich )?(kalendarn\\w+ |kal\\. ?|pracovn\\w+ |prac\\. ?)?(${UNIT})\\b`,
  'g',
);

/** The values of the number words in a text: "dvaceti peti" gives 20 and 5. */
export const numeralsIn = (plain: string): number[] =>
  [...plain.matchAll(new RegExp(STEM, 'g'))].map(
    ([found]) => NUMERALS.find(([stem]) => stem === found)?.[1] ?? 0,
  );

export interface Found<T> {
  value: T;
  start: number;
  end: number;
}

const found = <T>(match: RegExpExecArray, value: T): Found<T> => ({
  value,
  start: match.index,
  end: match.index + match[0].length,
});

function toSpan(count: number, unit: string, working: boolean): Span {
  if (unit === 'hodin') return { count: Math.floor(count / 24), unit: 'days' };
  if (unit.startsWith('tyd')) return { count, unit: 'weeks' };
  if (unit.startsWith('mes')) return { count, unit: 'months' };
  return { count, unit: working ? 'workingDays' : 'days' };
}

export function findSpans(plain: string): Found<Span>[] {
  return [...plain.matchAll(SPAN)].flatMap(match => {
    const [, words = '1', adjective = '', unit = ''] = match;
    const count = parseInt(words) || numeralsIn(words).reduce((total, one) => total + one, 0);
    // "Do 12 hodin" is a time of day, and "Praha 3 dne 5. 1." is no period at all.
    const isClock = unit === 'hodin' && count < 24;
    const isDateLine = unit === 'dne' && /^ \d/.test(plain.slice(match.index + match[0].length));
    if (count === 0 || isClock || isDateLine) return [];
    return [found(match, toSpan(count, unit, adjective.startsWith('prac')))];
  });
}

// prettier-ignore
const MONTHS = ['ledna', 'unora', 'brezna', 'dubna', 'kvetna', 'cervna', 'cervence', 'srpna', 'zari', 'rijna', 'listopadu', 'prosince'];
const DATE = new RegExp(
  `(?<![\\w/-])(?:(\\d{1,2})\\. ?|(konce) (?:mesice )?)(?:(\\d{1,2})(?:\\.|(?= 20\\d\\d))|(${MONTHS.join('|')})\\b)(?: ?(?:roku )?(20\\d\\d|(?<=\\.)[2-9]\\d)\\b|(?!\\d))` +
    '|\\b(20\\d\\d)-(\\d\\d)-(\\d\\d)\\b|(?<![\\w/])(\\d{1,2})/(\\d{1,2})/(20\\d\\d)(?![\\w/-])',
  'g',
);

/** A date with no year is taken as the next such day from `written`. */
export function findDates(plain: string, written: Day): Found<Day>[] {
  return [...plain.matchAll(DATE)].flatMap(match => {
    const date = Number(match[1] ?? match[8] ?? match[9] ?? 1);
    const month = Number(match[3] ?? match[7] ?? match[10] ?? MONTHS.indexOf(match[4] ?? '') + 1);
    const stated = match[5] ?? match[6] ?? match[11];
    const inYear = (year: number) => {
      const day = makeDay(year, month, date);
      return match[2] && isDay(day) ? endOfMonth(day) : day;
    };
    const first = inYear(stated ? 2000 + (Number(stated) % 100) : yearOf(written));
    const day = stated || first >= written ? first : inYear(yearOf(written) + 1);
    return isDay(day) ? [found(match, day)] : [];
  });
}
