import type { Decimal, Minor } from '@haler/core';
import { says } from './phrases';
import type { Sheet } from './sheet';

const RATE_FORMULA = /\b1 ?([a-z]{3}|€) ?=|cnb|(czk|kc) ?\/ ?(eur|usd|gbp|€)/;
const RATE = /(?<![\d.,])(\d{1,3}[.,] ?\d{1,6})(?!\d|\.\d| ?%)/g;

/** The exchange rates that the paper names. */
export function printedRates(sheet: Sheet): Decimal[] {
  return sheet.rows
    .filter(row => says(row.plain, 'exchangeRate') || RATE_FORMULA.test(row.plain))
    .flatMap(row => [...row.plain.matchAll(RATE)].map(match => match[0].replace(/[.,] ?/, '.')))
    .filter(rate => Number(rate) > 0.001 && Number(rate) !== 1)
    .slice(0, 6);
}

export const isConversion = (from: Minor, to: Minor, rate: Decimal) =>
  Math.abs(from * Number(rate) - to) <= Math.max(Number(rate), to / 2000, 2);
