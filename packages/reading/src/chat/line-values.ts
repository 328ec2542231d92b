import { fromFraction, scale, toFraction, type Day, type Decimal, type Minor } from '@haler/core';
import type { Unit } from '../sentence';
import { readLines } from '../sentence/lines';
import type { Figure } from '../sentence/lines/figures';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { CHAT } from './words';

export interface ShownLine {
  text: string;
  qty: Decimal;
  unitPrice: Minor;
}

export interface LineValues extends Partial<ShownLine> {
  unit?: Unit;
}

/** The total spread over the quantity where it divides exactly; otherwise one lump. */
function withTotal(line: ShownLine | undefined, total: Minor): LineValues {
  const unitPrice = line && Number(line.qty) !== 0 ? scale(total, 1, line.qty) : total;
  return line && scale(unitPrice, line.qty) === total
    ? { unitPrice }
    : { qty: '1', unitPrice: total };
}

/** A bare number replaces whichever of quantity, price and total it is nearest to. */
function nearest({ amount }: Figure, line: ShownLine | undefined): LineValues {
  const { value, exact } = amount.numeral;
  if (!line || line.unitPrice === 0) return { unitPrice: amount.minor };
  const away = (from: number) => Math.abs(Math.log(value / Math.abs(from)));
  const toPrice = away(line.unitPrice / 100);
  if (!amount.isMoney && away(Number(line.qty)) < toPrice && (line.qty !== '1' || value < 20))
    return { qty: exact };
  return away(scale(line.unitPrice, line.qty) / 100) < toPrice
    ? withTotal(line, amount.minor)
    : { unitPrice: amount.minor };
}

/** The quantity or price that the figures of a correction give a line. */
export function valuesOf(
  scan: Scan,
  figures: Figure[],
  line: ShownLine | undefined,
  today: Day,
): LineValues {
  const [figure] = figures;
  if (!figure) return {};
  if (figures.length > 1) {
    const [read] = readLines(scan.fork(), today).lines;
    return read ? { qty: read.qty, unitPrice: read.unitPrice, unit: read.unit ?? undefined } : {};
  }
  const { amount, unit, isRate, isTotal } = figure;
  const fields = scan.all(CHAT.field).map(word => word.value);
  if (isTotal || fields.includes('total')) return withTotal(line, amount.minor);
  if (
    unit ||
    fields.includes('quantity') ||
    (!amount.isMoney && !isRate && scan.first(WORDS.unit) && amount.minor < 200_00)
  ) {
    return { qty: amount.numeral.exact, unit: unit?.value };
  }
  if (isRate) return { unitPrice: amount.minor };
  const guess = nearest(figure, line);
  return fields.includes('price') && guess.unitPrice === undefined
    ? { unitPrice: amount.minor }
    : guess;
}

/** "Two more hours", "raise it by 500". */
export function increased(
  line: ShownLine,
  values: LineValues,
  figure: Figure,
  sign: number,
): LineValues {
  if (values.unitPrice !== undefined)
    return { unitPrice: line.unitPrice + sign * figure.amount.minor };
  const [a, b] = [toFraction(line.qty), toFraction(values.qty ?? 0)];
  const numerator = a.numerator * b.denominator + BigInt(sign) * b.numerator * a.denominator;
  return { qty: fromFraction({ numerator, denominator: a.denominator * b.denominator }, 3) };
}
