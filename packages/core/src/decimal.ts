/** An exact decimal such as "2.5" or "-0.125": quantities, percentages and exchange rates. */
export type Decimal = string;

export const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export function toFraction(value: Decimal | number): Fraction {
  const text = String(value);
  if (!DECIMAL_PATTERN.test(text)) throw new RangeError(`Not a decimal: ${text}`);
  const [whole = '', places = ''] = text.split('.');
  return {
    numerator: BigInt(whole + places),
    denominator: BigInt('1' + '0'.repeat(places.length)),
  };
}

/** Halves go away from zero, so that a credit note mirrors its invoice. */
export function divideRounded(numerator: bigint, denominator: bigint): bigint {
  const negative = numerator < 0n !== denominator < 0n;
  const top = numerator < 0n ? -numerator : numerator;
  const bottom = denominator < 0n ? -denominator : denominator;
  const rounded = (2n * top + bottom) / (2n * bottom);
  return negative ? -rounded : rounded;
}

/** Drops needless zeros: "02.50" is "2.5". */
export function normalizeDecimal(value: Decimal): Decimal {
  const trimmed = value.includes('.') ? value.replace(/\.?0*$/, '') : value;
  const plain = trimmed.replace(/^(-?)0+(?=\d)/, '$1');
  return plain === '-0' ? '0' : plain;
}

/** The fraction as a decimal, rounded to at most `places` places. */
export function fromFraction({ numerator, denominator }: Fraction, places: number): Decimal {
  const scaled = divideRounded(numerator * BigInt('1' + '0'.repeat(places)), denominator);
  const digits = (scaled < 0n ? -scaled : scaled).toString().padStart(places + 1, '0');
  const point = digits.length - places;
  const text = `${digits.slice(0, point)}.${digits.slice(point)}`;
  return normalizeDecimal(scaled < 0n ? `-${text}` : text);
}

export function negateDecimal(value: Decimal): Decimal {
  return normalizeDecimal(value.startsWith('-') ? value.slice(1) : `-${value}`);
}

/** Reads a quantity or rate typed with a decimal comma or point; null if it is not one. */
export function parseDecimal(typed: string): Decimal | null {
  const text = typed
    .replace(/\s/g, '')
    .replace('−', '-')
    .replace(',', '.')
    .replace(/^(-?)\./, '$10.');
  return DECIMAL_PATTERN.test(text) ? normalizeDecimal(text) : null;
}
