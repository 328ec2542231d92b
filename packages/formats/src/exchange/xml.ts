import {
  MAX_AMOUNT,
  decimalToMinor,
  isDay,
  minorToDecimal,
  parseDecimal,
  type Day,
  type Decimal,
  type Minor,
} from '@haler/core';
import { tag, textAt, writeXml, type XmlElement, type XmlTag } from '../xml';
import { badValue } from './entries';
import { quotient } from './sums';

type From = XmlElement | undefined;

export function decimalAt(from: From, path: string): Decimal | null {
  const text = textAt(from, path);
  if (text === null) return null;
  const value = text.length <= 40 ? parseDecimal(text.replace(/^\+/, '')) : null;
  if (value === null || Math.abs(Number(value)) * 100 > MAX_AMOUNT) throw badValue(text);
  return value;
}

export const amountAt = (from: From, path: string): Minor =>
  decimalToMinor(decimalAt(from, path) ?? 0);

export function dayAt(from: From, path: string): Day | null {
  const day = textAt(from, path)?.slice(0, 10) ?? null;
  if (day !== null && !isDay(day)) throw badValue(day);
  return day;
}

export const flagAt = (from: From, path: string) =>
  ['1', 'true'].includes(textAt(from, path)?.toLowerCase() ?? '');

/** Crowns for one unit, from a rate that is given for several. */
export function fxRateAt(from: From, ratePath: string, unitsPath: string): Decimal | null {
  const [rate, units] = [decimalAt(from, ratePath), decimalAt(from, unitsPath)];
  return rate && Number(rate) > 0
    ? quotient(rate, units && Number(units) > 0 ? units : '1', 8)
    : null;
}

export const amountTag = (name: string, amount: Minor) => tag(name, minorToDecimal(amount));

/** A text cut to the schema's length, and left out when empty. */
export const textTag = (name: string, text: string | null | undefined, most: number) =>
  tag(name, [...(text ?? '').replace(/\s+/g, ' ').trim()].slice(0, most).join('') || null);

/** The start and the end of an element whose children are written one by one. */
export function envelope(root: XmlTag, { declaration = true } = {}): [start: string, end: string] {
  const end = `</${root.name}>\n`;
  return [writeXml({ ...root, content: '\n' }, { declaration }).slice(0, -end.length), end];
}
