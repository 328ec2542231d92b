import { fromFraction, scale, toFraction, type Day, type Decimal, type Minor } from '@haler/core';
import type { Unit } from '../sentence';
import { readLines } from '../sentence/lines';
import type { Figure } from '../sentence/lines/figures';
import { timeOf } from '../sentence/lines/quantities';
import { numeralAt } from '../sentence/numbers';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { CHAT } from './words';

export interface ShownLine {
  text: string;
  qty: Decimal;
  unitPrice: Minor;
  unit?: string | null;
  discountPercent?: Decimal | null;
}

export interface LineValues extends Partial<
  Pick<ShownLine, 'text' | 'qty' | 'unitPrice' | 'discountPercent'>
> {
  unit?: Unit;
}

/** Three times as much, or a third: too far to go on a guess. */
export const isFarFrom = (before: Minor, after: Minor) =>
  before !== 0 && Math.abs(Math.log(Math.abs(after / before))) >= Math.log(3);

/** The total spread over the quantity where it divides exactly; otherwise one lump. */
export function withTotal(line: ShownLine | undefined, total: Minor): LineValues {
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

/**
 * The figures that give new values. Several are a quantity and its price, or else one of them is
 * the value and the rest explain it: "only 10 classes, two were cancelled".
 */
export function withoutReasons(scan: Scan, figures: Figure[]): Figure[] {
  const isPrice = ({ isRate, amount, unit }: Figure) =>
    isRate || amount.isMoney || (!unit && amount.numeral.value >= 50);
  const isPair = figures.some(
    price =>
      isPrice(price) &&
      figures.some(
        other =>
          other !== price && (other.unit ?? (price.isRate && other.fits.quantity !== undefined)),
      ),
  );
  if (figures.length < 2 || isPair) return figures;
  const isLed = ({ asPrice: { start } }: Figure) =>
    scan.before(CHAT.change, start) ?? scan.before(CHAT.aside, start);
  const value = figures.findLast(isLed);
  return value ? [value] : figures.slice(0, 1);
}

/** Takes "double it" or "10% more", and gives what every price is multiplied by, in percent. */
export function takeFactor(scan: Scan): number | null {
  const factor = scan.first(CHAT.factor);
  if (
    factor &&
    scan
      .each(i => numeralAt(scan, i))
      .every(({ start }) => start >= factor.start && start < factor.end)
  )
    return Number(scan.take(factor).value) * 100;
  const [share] = scan.each(start => {
    const numeral = numeralAt(scan, start);
    const sign = numeral && scan.at(WORDS.percent, numeral.end);
    if (!numeral || !sign || numeral.value > 100) return null;
    const lead = scan.before(CHAT.by, start) ?? scan.before(CHAT.add, start);
    const trail = scan.at(CHAT.more, sign.end) ?? scan.at(CHAT.less, sign.end);
    const end = trail?.end ?? sign.end;
    return (lead ?? trail) && scan.isBreak(end)
      ? { start: lead?.start ?? start, end, value: numeral.value }
      : null;
  });
  if (!share) return null;
  const lowers = scan.first(CHAT.lower) ?? scan.first(CHAT.less);
  return 100 + (lowers ? -1 : 1) * scan.take(share).value;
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
    const [count, price] = [figures.find(one => one.unit), figures.find(one => !one.unit)];
    // "8 hours and 900" is read as one sum by a sentence, but here both are values of the line.
    if (read?.qty === '1' && count && price && line && line.qty !== '1' && !price.isTotal)
      return {
        qty: count.amount.numeral.exact,
        ...nearest(price, { ...line, qty: count.amount.numeral.exact }),
      };
    return read ? { qty: read.qty, unitPrice: read.unitPrice, unit: read.unit ?? undefined } : {};
  }
  const { amount, unit, isRate, isTotal } = figure;
  const fields = scan.all(CHAT.field).map(word => word.value);
  if (isTotal || fields.includes('total')) return withTotal(line, amount.minor);
  const time = timeOf(figure);
  if (time && line?.unit !== 'min' && (unit?.value === 'minute' || !time.hours))
    return time.hours && line?.unit === 'h' ? { qty: time.hours, unit: 'hour' } : {};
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
  amount: Minor,
  sign: number,
): LineValues {
  if (values.unitPrice !== undefined) return { unitPrice: line.unitPrice + sign * amount };
  const [a, b] = [toFraction(line.qty), toFraction(values.qty ?? 0)];
  const numerator = a.numerator * b.denominator + BigInt(sign) * b.numerator * a.denominator;
  return { qty: fromFraction({ numerator, denominator: a.denominator * b.denominator }, 3) };
}
