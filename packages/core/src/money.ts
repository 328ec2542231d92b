import { divideRounded, toFraction, type Decimal } from './decimal';

/** Money in hundredths of its currency (haléře, cents). Always a whole number. */
export type Minor = number;

/** The largest amount that we accept: sums of many stay exact in a double. */
export const MAX_AMOUNT: Minor = 999_999_999_999;

export function toMinor(value: bigint): Minor {
  const amount = Number(value);
  if (!Number.isSafeInteger(amount)) throw new RangeError('The amount is too large');
  return amount;
}

/** `amount × factor ÷ divisor`, exact until one final rounding. */
export function scale(
  amount: Minor,
  factor: Decimal | number,
  divisor: Decimal | number = 1,
): Minor {
  const top = toFraction(factor);
  const bottom = toFraction(divisor);
  return toMinor(
    divideRounded(
      BigInt(amount) * top.numerator * bottom.denominator,
      top.denominator * bottom.numerator,
    ),
  );
}

export const percentOf = (amount: Minor, percent: Decimal | number) => scale(amount, percent, 100);

export const roundToWhole = (amount: Minor): Minor => scale(amount, 1, 100) * 100;

export const sum = (amounts: readonly Minor[]): Minor =>
  amounts.reduce((total, one) => total + one, 0);

export const sumBy = <T>(rows: readonly T[], amount: (row: T) => Minor): Minor =>
  sum(rows.map(row => amount(row)));

/** Negates without ever giving -0, which JSON and tests treat as another value. */
export const negate = (amount: Minor): Minor => 0 - amount;

/** "12400.00": the spelling of QR codes and XML. */
export function minorToDecimal(amount: Minor): Decimal {
  if (!Number.isSafeInteger(amount)) throw new RangeError(`Not whole minor units: ${amount}`);
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const decimalToMinor = (value: Decimal | number): Minor => scale(100, value);

const AMOUNT = /^([1-9]\d{0,2}(?:([ .,'])\d{3})(?:\2\d{3})*|\d+)(?:([.,])(\d{0,2}|-{1,2}))?$/;

/**
 * Reads money in any local spelling: "12,400", "12 400,50", "1.500,-". Money has at most two
 * decimals, so three digits after a separator are thousands. Null if it is not an amount.
 */
export function parseAmount(typed: string): Minor | null {
  const text = typed.trim().replace(/\s+/g, ' ').replace(/[−–]/g, '-').replace(/’/g, "'");
  const [, whole, group, point, places = ''] = AMOUNT.exec(text.replace(/^[-+] ?/, '')) ?? [];
  if (whole === undefined || (group !== undefined && group === point)) return null;
  const amount = Number(whole.replace(/\D/g, '') + places.replace(/-/g, '').padEnd(2, '0'));
  if (amount > MAX_AMOUNT) return null;
  return text.startsWith('-') ? negate(amount) : amount;
}
