import { addDays, fold, isDay, makeDay, type Day } from '@haler/core';
import { cellError } from './error';
import type { CellReader } from './numbers';

// English, then Czech in both cases.
const MONTHS = [
  /^(jan|led)/,
  /^(feb|unor)/,
  /^(mar|brez)/,
  /^(apr|dub)/,
  /^(may|kvet)/,
  /^(jun|cerven$|cervna)/,
  /^(jul|cervenc|cervenec)/,
  /^(aug|srp)/,
  /^(sep|zari)/,
  /^(oct|rij)/,
  /^(nov|list)/,
  /^(dec|pros)/,
];
const END = /(?:$|[\s,t+z]|-\d\d:)/.source;
const YEAR_FIRST = new RegExp(`^(\\d{4})([-/.]?) ?(\\d\\d?)\\2 ?(\\d\\d?)${END}`);
const YEAR_LAST = new RegExp(`^(\\d\\d?) ?([-/.]) ?(\\d\\d?) ?\\2 ?(\\d{4}|\\d\\d)${END}`);
const DAY_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-./ ]*([a-z]{3,})[-./, ]*(\d{4}|\d\d)\b/;
const NAME_DAY = /^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})\b/;

const tidy = (cell: string) => fold(cell.slice(0, 60)).replace(/^'/, '').trim();

const monthNumber = (name = '') => MONTHS.findIndex(pattern => pattern.test(name)) + 1;

const toDay = (year = '', month: string | number = '', date = '') =>
  makeDay(Number(year) + (year.length === 2 ? 2000 : 0), Number(month), Number(date));

function unambiguous(text: string): Day {
  // A spreadsheet's count of days, which starts on 30 December 1899.
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) return addDays('1900-01-01', parseInt(text, 10) - 2);
  const iso = YEAR_FIRST.exec(text);
  if (iso && (iso[2] || /^\d{8}/.test(text))) return toDay(iso[1], iso[3], iso[4]);
  const named = DAY_NAME.exec(text);
  if (named) return toDay(named[3], monthNumber(named[2]), named[1]);
  const american = NAME_DAY.exec(text);
  return american ? toDay(american[3], monthNumber(american[1]), american[2]) : '';
}

/** Whether a cell is spelled like a day. A bare number is not, though it may count days. */
export function looksLikeDay(cell: string): boolean {
  const text = tidy(cell);
  return YEAR_LAST.test(text) || (/\D/.test(text.replace(/[.,]/, '')) && isDay(unambiguous(text)));
}

/**
 * Reads days in any usual spelling. Dots and dashes put the day first. Whether 01/02 does is
 * settled by the column's other cells, then by `dayFirst`, which the caller passes if it knows
 * who wrote the file. An American spreadsheet drops leading zeros, so 1/2 is never assumed.
 */
export function dateReader(column: readonly string[], { dayFirst = false } = {}): CellReader<Day> {
  const parts = [...new Set(column)]
    .map(cell => YEAR_LAST.exec(tidy(cell)))
    .filter(found => found !== null)
    .filter(found => found[2] !== '.');
  const provesDay = parts.some(found => Number(found[1]) > 12);
  const provesMonth = parts.some(found => Number(found[3]) > 12);
  const padded = parts.every(found => found[1]?.length === 2 && found[3]?.length === 2);

  return (cell, line) => {
    const text = tidy(cell);
    const [, first, mark, second, year] = YEAR_LAST.exec(text) ?? [];
    let day = mark ? toDay(year, second, first) : unambiguous(text);
    if (mark && mark !== '.' && Number(first) !== Number(second)) {
      const assumed = mark === '-' || (dayFirst && padded);
      if (provesDay === provesMonth && (provesDay || !assumed)) {
        throw cellError('table_ambiguous_date', line, cell);
      }
      if (provesMonth) day = toDay(year, first, second);
    }
    if (!isDay(day)) throw cellError('table_bad_date', line, cell);
    return day;
  };
}
