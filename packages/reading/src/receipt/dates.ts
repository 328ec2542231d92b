import { daysBetween, fold, isDay, makeDay, type Day } from '@haler/core';
import { LANGUAGES, matcherOf, says } from './phrases';
import { cellAbove, CERTAIN, hasWords, highest, textBefore } from './sheet';
import type { Cell, Finding, Sheet } from './sheet';

const MONTHS = new Map(
  LANGUAGES.flatMap(({ months }) =>
    months.split(', ').flatMap((names, i) =>
      fold(names)
        .split(' ')
        .map(name => [name, i + 1] as const),
    ),
  ),
);
const MONTH = `(?<name>${[...MONTHS.keys()].sort((a, b) => b.length - a.length).join('|')})`;
// OCR may run the time into the year.
const YEAR = String.raw`(?<year>20\d\d(?=\d\d:|\D|$)|\d\d(?![\d:]|[.,]\d))`;

const SPELLINGS = [
  String.raw`(?<year>20\d\d)(?<mark>[-/.])(?<month>\d\d)\k<mark>(?<day>\d\d)`,
  String.raw`(?<day>\d\d?) ?[.,] ?(?<month>\d\d?) ?[.,] ?(?<year>20\d\d)(?=\d\d:|\D|$)`,
  String.raw`(?<day>\d\d?) ?(?<mark>[./-]) ?(?<month>\d\d?) ?\k<mark> ?${YEAR}`,
  String.raw`(?<day>[\dl]?\d|\dl)(?:st|nd|rd|th)?[. -]{0,2}${MONTH}[.,' -]{0,2}${YEAR}`,
  String.raw`(?<![a-z])${MONTH}\.? ?(?<day>\d\d?)(?:st|nd|rd|th)?[,. ] ?(?<year>20\d\d)`,
].map(pattern => new RegExp(String.raw`(?<![\d/]|\d[.,-])${pattern}`, 'g'));

interface DateInText {
  day: Day;
  /** The other reading of 03/04/2026. */
  swapped: Day | null;
  start: number;
  end: number;
}

export function datesIn(plain: string): DateInText[] {
  const found: DateInText[] = [];
  for (const match of SPELLINGS.flatMap(spelling => [...plain.matchAll(spelling)])) {
    const { year = '', month, name = '', day = '', mark } = match.groups ?? {};
    const [start, end] = [match.index, match.index + match[0].length];
    const y = 2000 + (Number(year) % 100);
    const [m, d] = [MONTHS.get(name) ?? Number(month), Number(day.replace('l', '1'))];
    const eitherWay = mark === '/' && !match[0].startsWith(`${y}`);
    const [first, second] = [makeDay(y, m, d), ...(eitherWay ? [makeDay(y, d, m)] : [])].filter(
      isDay,
    );
    if (!first || found.some(other => other.start < end && start < other.end)) continue;
    found.push({ day: first, swapped: second && second !== first ? second : null, start, end });
  }
  return found.sort((a, b) => a.start - b.start);
}

const KINDS = [
  'taxableDate',
  'issueDate',
  'dueDate',
  'paidDate',
  'otherDate',
  'plainDate',
] as const;
type Kind = (typeof KINDS)[number];

interface PrintedDate extends DateInText {
  cell: Cell;
  kinds: Kind[];
  timed: boolean;
}

/** A label may name two things at once: "Vystaveno a DUZP". */
function kindsOf(label: string): Kind[] {
  const kinds = KINDS.filter(kind => says(label, kind));
  const ofOriginal = /puvodn|original|zaloh/.test(label);
  return ofOriginal ? ['otherDate'] : kinds;
}

/** In "Vystaveno / DUZP: 3. 4. 2026 / 31. 3. 2026" the labels and the dates go in the same order. */
function pairedKind(cell: Cell, date: DateInText): Kind | undefined {
  const [first, ...more] = datesIn(cell.plain);
  if (!first || more.length === 0 || hasWords(cell.plain.slice(first.end, more.at(-1)?.start)))
    return undefined;
  const kinds = textBefore(cell, first.start)
    .split('/')
    .slice(-1 - more.length)
    .map(part => kindsOf(part)[0]);
  return kinds.length > more.length
    ? kinds[[first, ...more].findIndex(one => one.start === date.start)]
    : undefined;
}

function labelKinds(sheet: Sheet, cell: Cell, date: DateInText): Kind[] {
  const before = textBefore(cell, date.start);
  const earlier = datesIn(before).at(-1);
  const label = before.slice(earlier?.end ?? 0);
  const inPeriod =
    /\d\.? ?(-|az|to|bis) ?$/.test(cell.plain.slice(0, date.start)) ||
    /^ ?(-|az|to|bis) ?([a-z]{3,9} )?\d\d?[./, ]/.test(cell.plain.slice(date.end));
  const inOwnCell = cell.plain.slice(Math.max(date.start - label.length, 0), date.start);
  const neighbour = cell.row.cells[cell.row.cells.indexOf(cell) - 1]?.plain ?? '';
  const nearest = hasWords(inOwnCell)
    ? inOwnCell
    : `${neighbour} ${inOwnCell}`.slice(-label.length);
  const beside = kindsOf(nearest);
  const paired = pairedKind(cell, date);
  if (paired) return [paired];
  if (beside.some(kind => kind !== 'otherDate' && kind !== 'plainDate')) return beside;
  if (inPeriod) return ['otherDate'];
  if (beside.length > 0 || hasWords(inOwnCell)) return beside;
  const above = cellAbove(sheet, cell);
  return above && datesIn(above.plain).length === 0 ? kindsOf(above.plain) : [];
}

export interface PaperDates {
  date: Finding<Day> | null;
  issueDate: Day | null;
  dueDate: Day | null;
  paidDate: Day | null;
}

interface DateContext {
  today: Day;
  /** The supplier writes the month first. */
  american: boolean;
  /** The supplier is known to write the day first. */
  european: boolean;
}

/** The date of an expense is its taxable date, and failing that the day the paper was made out. */
export function findDates(sheet: Sheet, { today, american, european }: DateContext): PaperDates {
  const dates = sheet.cells.flatMap(cell =>
    datesIn(cell.plain)
      .slice(0, 4)
      .map((date): PrintedDate => ({
        ...date,
        day: american ? (date.swapped ?? date.day) : date.day,
        cell,
        kinds: labelKinds(sheet, cell, date),
        timed: /\d ?: ?\d\d/.test(cell.row.plain),
      })),
  );
  const ofKind = (kind: Kind) => dates.filter(date => date.kinds.includes(kind));
  const counts = new Map<Day, number>();
  for (const { day } of dates) counts.set(day, (counts.get(day) ?? 0) + 1);
  const copies = (date: PrintedDate) => counts.get(date.day) ?? 0;
  const plain = dates.filter(date => date.kinds.every(kind => kind === 'plainDate'));
  const [taxable, issued] = [ofKind('taxableDate'), ofKind('issueDate')];
  const named = plain.filter(date => date.kinds.length > 0);
  const timed = plain.filter(date => date.timed);
  const ranks = [taxable, issued, named, timed, ofKind('paidDate'), plain];
  const rivals = ranks.find(rank => rank.length > 0) ?? [];
  const chosen = highest(rivals, copies) ?? dates.find(date => !date.kinds.includes('dueDate'));
  const issueDate = issued[0]?.day ?? named[0]?.day ?? null;
  const others = {
    issueDate,
    dueDate: ofKind('dueDate')[0]?.day ?? null,
    paidDate: ofKind('paidDate').find(date => date.day <= today)?.day ?? null,
  };
  if (!chosen) return { date: null, ...others };

  const differs = (date: PrintedDate) => date.day !== chosen.day;
  const taxableLabel = new RegExp(`${matcherOf('taxableDate').source}[ .:)]*$`);
  const doubts = [
    rivals.length === 0 || rivals.some(differs),
    rivals === plain && dates.some(date => differs(date) && !date.kinds.includes('dueDate')),
    // The till and the card terminal print the same day, so a difference is a misreading.
    !sheet.exact && chosen.timed && plain.some(date => date.timed && differs(date)),
    !sheet.exact && copies(chosen) === 1 && chosen.cell.certainty < CERTAIN,
    chosen.swapped !== null && !european,
    taxable.length === 0 &&
      dates.some(differs) &&
      sheet.cells.some(cell => taxableLabel.test(cell.plain)),
    !sheet.exact &&
      taxable.length === 0 &&
      sheet.cells.some(cell => says(cell.plain, 'taxableDate')),
    // A date inside a sentence may be about anything, and OCR may have missed the real one.
    !sheet.exact && rivals === plain && /[a-z]{3} [a-z]{2}/.test(chosen.cell.plain),
    // A date whose label is unknown, or was not made out, may be the taxable one.
    taxable.length === 0 && issued.length > 0 && (sheet.exact ? named : plain).some(differs),
    issueDate !== null && Math.abs(daysBetween(chosen.day, issueDate)) > 45,
    daysBetween(today, chosen.day) > 31 || daysBetween(chosen.day, today) > 3650,
  ];
  return { date: { value: chosen.day, sure: !doubts.includes(true) }, ...others };
}
