import {
  MAX_AMOUNT,
  negate,
  percentOf,
  scale,
  sumBy,
  type Day,
  type Decimal,
  type Minor,
} from '@haler/core';
import { yearAt } from '../dates';
import { numeralAt } from '../numbers';
import { takeRetracted } from '../retractions';
import type { Scan } from '../scan';
import type { VatPhrase } from '../vat';
import { WORDS } from '../words';
import { describe } from './description';
import { findFigures, type Unit } from './figures';
import { findLayouts, type Group, type Layout } from './layouts';
import { hasLooseEnds } from './loose-ends';
import { timeOf } from './quantities';

export interface SentenceLine {
  text: string;
  qty: Decimal;
  unit: Unit | null;
  unitPrice: Minor;
  /** Only where the sentence gives lines different rates. */
  vatRate: number | null;
  /** It is a discount of this many percent on the other lines. */
  percentOff?: Decimal;
}

export interface LinesReading {
  lines: SentenceLine[];
  /** What the work is, where no price was said. */
  unpriced: string;
  currencies: string[];
  /** "The Euro 2028 campaign". */
  currencyMayDescribe: boolean;
  /** A lone price "per month" or "a year". */
  per: Unit | null;
  doubtful: boolean;
}

/** A second reading this close to the best one is worth a look. */
const CLOSE = 1.5;
const MOST_FIGURES = 40;
/** Above these, in crowns, a price beside a quantity is rather the total than the rate. */
const HIGHEST_RATE: Partial<Record<Unit, number>> = {
  hour: 2500,
  day: 12000,
  km: 50,
  m2: 1500,
  page: 800,
  word: 10,
  minute: 100,
};

const totalOf = (lines: readonly SentenceLine[]) =>
  sumBy(lines, line => scale(line.unitPrice, line.qty));

/** "8 hours 900" leaves open whether the price is for one or for all. */
function multiplies(scan: Scan, { price, quantity }: Group): { yes: boolean; sure: boolean } {
  if (!quantity) return { yes: false, sure: true };
  const hasTimes =
    scan.before(WORDS.times, quantity.asQuantity.end) ??
    scan.at(WORDS.times, quantity.asQuantity.start) ??
    scan.at(WORDS.timesOver, quantity.asQuantity.start);
  if (price.amount.minor * quantity.amount.numeral.value > MAX_AMOUNT)
    return { yes: false, sure: false };
  if (price.isTotal) return { yes: false, sure: true };
  if (price.isRate || quantity.amount.numeral.value === 1) return { yes: true, sure: true };
  const linked = (i: number) => Boolean(scan.before(WORDS.for, i) ?? scan.before(WORDS.about, i));
  // "2 x banner, 4,400" may give the price of both.
  if (hasTimes)
    return {
      yes: true,
      sure: !linked(price.amount.start) && !scan.isSign(price.amount.start - 1, ',='),
    };
  if (price.amount.start < quantity.amount.start)
    return { yes: false, sure: linked(quantity.amount.start) };
  const foreign = price.amount.currency !== null && price.amount.currency !== 'CZK';
  const highest = (quantity.unit && HIGHEST_RATE[quantity.unit.value]) ?? 0;
  return { yes: price.amount.numeral.value * (foreign ? 20 : 1) <= highest, sure: false };
}

function lineOf(scan: Scan, group: Group) {
  const { price, quantity } = group;
  const { yes, sure } = multiplies(scan, group);
  const inMinutes = yes && quantity?.unit?.value === 'minute';
  // Nobody charges 1,200 a minute.
  const isHourly =
    price.per === 'hour' ||
    (price.per === null && (!inMinutes || price.amount.numeral.value > (HIGHEST_RATE.minute ?? 0)));
  const time = yes && quantity && isHourly ? timeOf(quantity) : null;
  // Twenty minutes are no exact number of hours, so they become one sum.
  const counted = yes && time?.hours !== null ? quantity : null;
  const size =
    time && !time.hours ? scale(price.amount.minor, time.minutes, 60) : price.amount.minor;
  const text = describe(scan, group, [price.asPrice, ...(counted ? [counted.asQuantity] : [])]);
  const within = (span: { start: number }) => span.start >= group.start && span.start < group.end;
  const dashed =
    scan.isSign(price.amount.start - 1, '-') &&
    scan.tokens[price.amount.start]?.glued &&
    !scan.tokens[price.amount.start - 1]?.glued;
  const reduces =
    scan.all(WORDS.discount).some(within) || scan.all(WORDS.minus).some(within) || dashed;
  const unitWord = counted?.unit ? scan.slice(counted.unit) : '';
  const line: SentenceLine = {
    text: text || (unitWord.length > 3 ? unitWord : ''),
    qty: time?.hours ?? counted?.amount.numeral.exact ?? '1',
    unit: time?.hours ? 'hour' : counted ? (counted.unit?.value ?? price.per) : null,
    unitPrice: reduces && (group.start > 0 || group.end < scan.tokens.length) ? negate(size) : size,
    vatRate: null,
  };
  const otherUnit = time
    ? inMinutes && price.per === null
    : counted?.unit && price.per && counted.unit.value !== price.per;
  const rounded = /\.\d{3}/.test(price.amount.numeral.exact);
  return { line, sure: sure && !otherUnit && !rounded && !dashed && !reduces };
}

/**
 * "…, 7,000 in total" and "7,200 for consulting, 8 hours at 900" repeat the sum, which is no line.
 * Between described lines, a price that equals the rest may be a sum or chance.
 */
function findStatedSum(scan: Scan, groups: Group[]): { stated?: Group; maySum: boolean } {
  if (groups.length < 2) return { maySum: false };
  const isBare = (group: Group) =>
    !describe(scan, group, [
      group.price.asPrice,
      ...(group.quantity ? [group.quantity.asQuantity] : []),
    ]);
  const said = groups.find(group => group.price.isTotal && !lineOf(scan, group).line.text);
  if (said) return { stated: said, maySum: false };

  const total = totalOf(groups.map(group => lineOf(scan, group).line));
  const isReckoned = groups.length > 2 || groups.some(group => group.quantity);
  const sum = [groups.at(-1), groups[0]].find(
    group => isReckoned && group && !group.quantity && group.price.amount.minor * 2 === total,
  );
  if (!sum) return { maySum: false };
  const isSure = isBare(sum) || (groups.length === 2 && groups.some(isBare));
  return isSure ? { stated: sum, maySum: !isBare(sum) } : { maySum: true };
}

/** Takes "10% discount" and "sleva 10 %". */
export function takePercentOff(scan: Scan) {
  const [found] = scan.each(start => {
    const lead = scan.at(WORDS.discount, start) ?? scan.at(WORDS.minus, start);
    const numeral = numeralAt(scan, scan.skip(lead?.end ?? start, WORDS.about));
    const sign = numeral && scan.at(WORDS.percent, numeral.end);
    const trail = sign && scan.at(WORDS.discount, sign.end);
    return numeral && sign && (lead ?? trail) && numeral.value < 100
      ? { start, end: (trail ?? sign).end, percent: numeral.exact }
      : null;
  });
  return scan.take(found ?? null);
}

/** Reads the lines from whatever the other rules have left. */
export function readLines(scan: Scan, today: Day, vat: readonly VatPhrase[] = []): LinesReading {
  const discount = takePercentOff(scan);
  const retracted = takeRetracted(scan);
  const figures = findFigures(scan, today);
  const [best, ...others] = findLayouts(scan, figures.slice(0, MOST_FIGURES));
  let groups = best?.groups ?? [];
  const linesOf = (layout: Pick<Layout, 'groups'>) =>
    layout.groups.map(group => lineOf(scan, group).line);

  const { stated, maySum } = findStatedSum(scan, groups);
  groups = groups.filter(group => group !== stated);
  const lines = linesOf({ groups });
  if (stated && lines[0]) lines[0].text = lineOf(scan, stated).line.text || lines[0].text;
  const total = totalOf(lines);

  if (new Set(vat.flatMap(phrase => phrase.rate ?? [])).size > 1) {
    lines.forEach((line, i) => {
      line.vatRate =
        vat.find(phrase => phrase.rate !== null && phrase.start >= (groups[i]?.start ?? 0))?.rate ??
        null;
    });
  }
  const rival =
    best &&
    others.some(
      other =>
        other.score > best.score - CLOSE && totalOf(linesOf(other)) !== totalOf(linesOf(best)),
    );
  const doubtful =
    Boolean(rival) ||
    retracted ||
    maySum ||
    hasLooseEnds(
      scan,
      figures.filter(figure => figure !== stated?.price),
      groups,
    ) ||
    figures.length > MOST_FIGURES ||
    (stated !== undefined && stated.price.amount.minor !== total) ||
    (lines.length > 1 && lines.some(line => line.text === '')) ||
    groups.some(group => !lineOf(scan, group).sure);

  if (discount && lines.length > 0) {
    const unitPrice = negate(percentOf(total, discount.percent));
    lines.push({
      text: scan.slice(discount),
      qty: '1',
      unit: null,
      unitPrice,
      vatRate: null,
      percentOff: discount.percent,
    });
  }
  const [only] = groups;
  return {
    lines,
    unpriced: lines.length === 0 ? describe(scan, { start: 0, end: scan.tokens.length }) : '',
    currencies: [...new Set(groups.flatMap(group => group.price.amount.currency ?? []))],
    currencyMayDescribe: groups.some(
      ({ price: { amount } }) =>
        amount.currency !== null && yearAt(scan, amount.numeral.start, today) !== null,
    ),
    per: groups.length === 1 && only && !only.quantity ? only.price.per : null,
    doubtful: lines.length > 0 && (doubtful || lines.some(line => line.unitPrice < 0)),
  };
}
