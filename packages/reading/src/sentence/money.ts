import { decimalToMinor, type Minor } from '@haler/core';
import { numeralAt, type Numeral } from './numbers';
import type { Span } from './phrases';
import type { Scan } from './scan';
import { WORDS } from './words';

/** A number with the currency that stands beside it, if any. */
export interface Amount extends Span {
  numeral: Numeral;
  minor: Minor;
  currency: string | null;
  /** It has a currency, or ends in the Czech ",-". */
  isMoney: boolean;
}

/** "CZK 12,400", "€1.2k", "1.500,-", "twelve euros and fifty cents", or a number alone. */
export function amountAt(scan: Scan, start: number, options?: { grouped: boolean }): Amount | null {
  const leading = scan.at(WORDS.currency, start);
  const numeral = numeralAt(scan, leading?.end ?? start, options);
  if (!numeral) return null;
  // In "in euros 3 hours" the currency is not the number's.
  if (leading && scan.at(WORDS.unit, numeral.end)) return null;
  const trailing = scan.at(WORDS.currency, numeral.end);
  const leadsNext = trailing && opensNumber(scan, trailing);
  const currency = trailing && !leadsNext ? trailing : null;
  let end = currency?.end ?? numeral.end;
  let minor = decimalToMinor(numeral.exact);

  const cents = currency && numeralAt(scan, scan.skip(end, WORDS.and));
  const centsWord = cents && cents.value < 100 ? scan.at(WORDS.cents, cents.end) : null;
  if (cents && centsWord) {
    minor += Math.round(cents.value);
    end = centsWord.end;
  }
  const dashed = /[-–]$/.test(scan.tokens[numeral.end - 1]?.text ?? '');
  const code = currency?.value ?? leading?.value ?? null;
  return { start, end, numeral, minor, currency: code, isMoney: code !== null || dashed };
}

/** In "Windows 11 €500" and "2026 CZK 5,000" the currency belongs to the second number. */
function opensNumber(scan: Scan, currency: Span): boolean {
  const sign = scan.tokens[currency.start];
  const next = scan.free(currency.end);
  if (!sign || sign.glued || next?.kind !== 'number') return false;
  if (next.glued) return true;
  const following = numeralAt(scan, currency.end);
  if (!following || scan.language !== 'en' || !/^[A-Z]{3}$/.test(sign.text)) return false;
  return (
    following.value >= 100 && !scan.at(WORDS.currency, following.end) && scan.isBreak(following.end)
  );
}
