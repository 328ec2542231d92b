import { MAX_AMOUNT, isDay, parseDecimal, type Day, type Decimal } from '@haler/core';
import { textAt } from './query';
import type { XmlElement } from './read';

type From = XmlElement | undefined;

/** Readers that give null for a missing value, and throw the format's own error for a bad one. */
export const valueReaders = (refusal: (bad: { path: string; text: string }) => Error) => ({
  decimalAt: (from: From, path: string): Decimal | null => {
    const text = textAt(from, path);
    if (text === null) return null;
    const value = text.length <= 40 ? parseDecimal(text.replace(/^\+/, '')) : null;
    if (value === null || Math.abs(Number(value)) * 100 > MAX_AMOUNT) throw refusal({ path, text });
    return value;
  },
  dayAt: (from: From, path: string): Day | null => {
    const text = textAt(from, path)?.slice(0, 10) ?? null;
    if (text !== null && !isDay(text)) throw refusal({ path, text });
    return text;
  },
});
