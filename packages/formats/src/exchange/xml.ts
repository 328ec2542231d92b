import { decimalToMinor, minorToDecimal, type Decimal, type Minor } from '@haler/core';
import { tag, textAt, valueReaders, writeXml, type XmlElement, type XmlTag } from '../xml';
import { badValue } from './entries';
import { quotient } from './sums';

type From = XmlElement | undefined;

export const { decimalAt, dayAt } = valueReaders(({ text }) => badValue(text));

export const amountAt = (from: From, path: string): Minor =>
  decimalToMinor(decimalAt(from, path) ?? 0);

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
