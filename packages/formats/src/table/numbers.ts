import {
  MAX_AMOUNT,
  decimalToMinor,
  normalizeDecimal,
  type Decimal,
  type Minor,
} from '@haler/core';
import { CURRENCY_MARK, currencyIn } from './currency';
import { cellError } from './error';

/** Reads one cell of a column, or throws a `TableError` that names the line and the value. */
export type CellReader<T> = (cell: string, line: number) => T;

/** Digits with their separators, and the sign however it was written. */
function unsigned(cell: string) {
  const text = cell
    .slice(0, 60)
    .normalize('NFKC')
    .replace(CURRENCY_MARK, mark => (currencyIn(mark) ? '' : mark))
    .replace(/[−–]/g, '-')
    .replace(/(?<=\d) *(CR|DR)$/, (_, side) => (side === 'DR' ? '-' : ''))
    .replace(/[.,]-+\s*$/, '')
    .replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '')
    .trim();
  const negative = /^-\s*(.*)$|^\((.*)\)$|^(.*?)\s*-$/.exec(text)?.slice(1).find(Boolean);
  return { sign: negative ? '-' : '', digits: (negative ?? text.replace(/^['+]/, '')).trim() };
}

const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
const EITHER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const PLAIN = /^(?=.*\d)(\d*)(?:([.,])(\d*))?(?:e([-+]?\d{1,2}))?$/i;

/** The decimal mark that a cell proves, if any. */
function provenMark(cell: string): string | undefined {
  const { digits } = unsigned(cell);
  const group = GROUPED.exec(digits)?.[1];
  // Money that is written for people, as "9,000 Kč" or "9.000,-", has no third decimal place.
  if (EITHER.test(digits) && !currencyIn(cell) && !/,-\s*$/.test(cell)) return undefined;
  if (group) return group === ',' ? '.' : ',';
  return PLAIN.exec(digits)?.[2];
}

function shiftPoint(whole: string, places: string, exponent: number): Decimal {
  const point = whole.length + exponent;
  const digits = '0'.repeat(Math.max(0, -point)) + (whole + places).padEnd(point, '0');
  const at = Math.max(0, point);
  return `0${digits.slice(0, at)}.${digits.slice(at)}0`;
}

/** Reads exact decimals. Whether "1,234" is a thousand is settled by the column's other cells. */
export function decimalReader(column: readonly string[]): CellReader<Decimal> {
  let marks: Set<string | undefined> | undefined;
  return (cell, line) => {
    const { sign, digits } = unsigned(cell);
    let group = GROUPED.exec(digits)?.[1];
    if (group && EITHER.test(digits)) {
      marks ??= new Set(column.map(provenMark).filter(Boolean));
      const own = provenMark(cell);
      if (!own && marks.size !== 1) throw cellError('table_ambiguous_number', line, cell);
      if (!own && marks.has(group)) group = undefined;
    }
    const parts = PLAIN.exec(group ? digits.replaceAll(group, '') : digits);
    if (!parts) throw cellError('table_bad_number', line, cell);
    const [, whole = '', , places = '', exponent = '0'] = parts;
    return normalizeDecimal(sign + shiftPoint(whole, places, Number(exponent)));
  };
}

/** Reads money. A part of a haléř is refused, unless it is only a spreadsheet's float noise. */
export function amountReader(column: readonly string[]): CellReader<Minor> {
  const readDecimal = decimalReader(column);
  return (cell, line) => {
    const value = readDecimal(cell, line);
    const beyondCents = /\.\d\d(\d+)$/.exec(value)?.[1] ?? '';
    if (!/^$|^0{4}|^9{4}/.test(beyondCents) || Math.abs(Number(value)) * 100 > MAX_AMOUNT) {
      throw cellError('table_bad_number', line, cell);
    }
    return decimalToMinor(value);
  };
}
