import { yearOf, type Day } from '../dates';
import { hasTaxableDate } from './kinds';
import type { DocumentType } from './types';

export interface Series {
  /** Text with `{YYYY}`, `{YY}` or `{MM}` of the issue date, and one counter such as `{NNNN}`. */
  format: string;
  yearlyReset: boolean;
}

/** The digit after the letters keeps each series' variable symbols apart from the others'. */
export const DEFAULT_SERIES: Record<DocumentType, Series> = {
  invoice: { format: '{YYYY}{NNNN}', yearlyReset: true },
  advance: { format: 'ZF1{YY}{NNNN}', yearlyReset: true },
  credit: { format: 'OD3{YY}{NNNN}', yearlyReset: true },
  quote: { format: 'CN4{YY}{NNNN}', yearlyReset: true },
  cashReceipt: { format: 'PD5{YY}{NNNN}', yearlyReset: true },
  paymentTax: { format: 'DP6{YY}{NNNN}', yearlyReset: true },
};

/** Offered for invoices at set-up. */
export const NUMBER_FORMATS = [
  '{YYYY}{NNNN}',
  '{YYYY}-{NNN}',
  'FV{YYYY}{NNN}',
  '{YY}{NNNN}',
  '{YYYY}{MM}{NNN}',
] as const;

const TOKEN = /\{(YYYY|YY|MM|N{1,9})\}/g;
const COUNTER = /\{(N{1,9})\}/g;
const SYMBOL_LENGTH = 10;

const digitsOf = (text: string) => text.replace(/\D/g, '');
const hasYear = (format: string) => format.includes('{YY');

function fillFormat(format: string, day: Day, counter: (width: number) => string): string {
  const dates: Record<string, string> = {
    YYYY: day.slice(0, 4),
    YY: day.slice(2, 4),
    MM: day.slice(5, 7),
  };
  return format.replace(TOKEN, (_, token: string) => dates[token] ?? counter(token.length));
}

export const formatNumber = (format: string, day: Day, counter: number) =>
  fillFormat(format, day, width => String(counter).padStart(width, '0'));

/** One counter per series and year of the issue date; 0 for a series that never restarts. */
export const counterYear = (series: Series, day: Day) => (series.yearlyReset ? yearOf(day) : 0);

/** No two documents that enter the books may have one number; quotes and advance invoices count apart. */
export const sharesNumbers = (one: DocumentType, other: DocumentType) =>
  one === other || (hasTaxableDate(one) && hasTaxableDate(other));

export const defaultSymbol = (number: string) => digitsOf(number).slice(-SYMBOL_LENGTH);

/** Banks add and drop leading zeros, so symbols are compared without them. */
export const symbolKey = (symbol: string) => symbol.replace(/^0+/, '');

export type SeriesFault = 'series_format_invalid' | 'series_needs_year' | 'series_too_long';

export function seriesFault({ format, yearlyReset }: Series): SeriesFault | null {
  const plain = /^[A-Za-z0-9/._-]*$/.test(format.replace(TOKEN, ''));
  if (!plain || format.match(COUNTER)?.length !== 1) return 'series_format_invalid';
  if (yearlyReset && !hasYear(format)) return 'series_needs_year';
  const sample = formatNumber(format, '2000-01-01', 1);
  return digitsOf(sample).length > SYMBOL_LENGTH || sample.length > 20 ? 'series_too_long' : null;
}

/** The symbols of a series over the years around `year`, with `?` for the counter's digits. */
function symbolShapes(format: string, year: number): string[] {
  const days = Array.from({ length: 12 * 12 }, (_, step) => {
    const month = String((step % 12) + 1).padStart(2, '0');
    return `${year - 1 + Math.floor(step / 12)}-${month}-01`;
  });
  const shapes = days.map(day =>
    fillFormat(format, day, width => '?'.repeat(width))
      .replace(/[^\d?]/g, '')
      .padStart(SYMBOL_LENGTH, '0'),
  );
  return [...new Set(shapes)];
}

/** Whether two formats could give the same variable symbol within the next ten years. */
export function symbolsCanClash(one: string, other: string, year: number): boolean {
  const others = symbolShapes(other, year);
  return symbolShapes(one, year).some(shape =>
    others.some(rival =>
      [...shape].every((digit, at) => digit === '?' || rival[at] === '?' || digit === rival[at]),
    ),
  );
}

/** The counter of a number written in this format, and its year if it shows one; else null. */
export function readNumber(format: string, number: string) {
  const parts: string[] = [];
  const pattern = format
    .split(TOKEN)
    .map((piece, at) => {
      if (at % 2 === 0) return piece.replace(/[^A-Za-z0-9]/g, '\\$&');
      parts.push(piece[0] ?? '');
      if (piece === 'MM') return '(0[1-9]|1[0-2])';
      if (piece[0] === 'Y') return piece === 'YY' ? '(\\d\\d)' : '(20\\d\\d)';
      return `(\\d{${piece.length}}|[1-9]\\d{${piece.length},8})`.replace('{9,8}', '{8}');
    })
    .join('');
  const found = new RegExp(`^${pattern}$`).exec(number)?.slice(1);
  if (!found) return null;
  const year = found[parts.indexOf('Y')];
  return {
    counter: Number(found[parts.indexOf('N')]),
    year: year ? 2000 + Number(year.slice(-2)) : null,
  };
}

function formatsOf(number: string, day: Day): string[] {
  const [year, month] = [day.slice(0, 4), day.slice(5, 7)];
  const dates: [RegExp, string][] = [
    [new RegExp(`${year}([/._-]?)${month}(?=[/._-]?\\d\\d)`), '{YYYY}$1{MM}'],
    [new RegExp(`(^|\\D)${year}|${year}(?=\\d\\d|\\D|$)`), '$1{YYYY}'],
    [new RegExp(`(^|\\D)${year.slice(2)}([/._-]?)${month}(?=[/._-]?\\d\\d)`), '$1{YY}$2{MM}'],
    [new RegExp(`(^\\d??|\\D\\d??)${year.slice(2)}(?=\\d{3}|\\D|$)`), '$1{YY}'],
  ];
  const dated = dates
    .filter(([date]) => date.test(number))
    .map(([date, token]) => number.replace(date, token));
  return [...dated, number]
    .map(text => text.replace(/\d{1,9}(?=\D*$)/, counter => `{${'N'.repeat(counter.length)}}`))
    .filter(format => format.includes('{N'));
}

/** The series that most of another program's newest numbers follow; null if none fits. */
export function inferSeries(
  documents: readonly { number: string; issueDate: Day }[],
): Series | null {
  const newest = [...documents].sort((a, b) => b.issueDate.localeCompare(a.issueDate)).slice(0, 20);
  const lastYear = newest.filter(
    one => yearOf(one.issueDate) === yearOf(newest[0]?.issueDate ?? ''),
  );
  const formats = new Set(lastYear.flatMap(one => formatsOf(one.number, one.issueDate)));
  const ranked = [...formats]
    .map(format => ({ format, yearlyReset: hasYear(format) }))
    .filter(series => seriesFault(series) === null)
    .map(series => {
      const fitting = lastYear.filter(({ number, issueDate }) => {
        const read = readNumber(series.format, number);
        return read && formatNumber(series.format, issueDate, read.counter) === number;
      });
      // 20270104 of January is the 104th invoice, unless another month shows that 01 is the month.
      const months = new Set(fitting.map(one => one.issueDate.slice(5, 7))).size;
      const monthly = series.format.includes('{MM}') ? (months > 1 ? 0.2 : -0.2) : 0;
      return { series, score: fitting.length + (series.yearlyReset ? 0.5 : 0) + monthly };
    });
  return ranked.sort((a, b) => b.score - a.score)[0]?.series ?? null;
}
