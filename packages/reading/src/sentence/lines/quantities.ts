// Quantities that are more than a number and a unit.
import { normalizeDecimal } from '@haler/core';
import { numeralAt } from '../numbers';
import type { Match } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';
import type { Figure, Unit } from './figures';

interface Count {
  end: number;
  value: number;
  unit: Match<Unit> | null;
}
type CountRule = (scan: Scan, start: number) => Count | null;

const FRACTIONS: Record<string, number> = {
  '½': 0.5,
  '¼': 0.25,
  '¾': 0.75,
  '1/2': 0.5,
  '1/4': 0.25,
  '3/4': 0.75,
};

/** "2½ hours", "1 1/2 days". */
const fraction: CountRule = (scan, start) => {
  const apart = /^\d{1,2}$/.test(scan.free(start)?.text ?? '');
  const place = apart ? start + 1 : start;
  const [, glued = '', part = ''] =
    /^(\d*)([½¼¾]|^\d\/\d)$/.exec(scan.free(place)?.text ?? '') ?? [];
  const unit = scan.at(WORDS.unit, place + 1);
  const share = FRACTIONS[part];
  if (!unit || !share) return null;
  return { end: unit.end, unit, value: Number(apart ? scan.tokens[start]?.text : glued) + share };
};

/** "1:30 h", "2h30". */
const clock: CountRule = (scan, start) => {
  const [, hours, mark, minutes] = /^(\d+)([:h])(\d\d)$/.exec(scan.free(start)?.text ?? '') ?? [];
  const end = start + 1;
  const unit =
    mark === 'h' ? { start: end, end, value: 'hour' as const } : scan.at(WORDS.unit, end);
  return mark && unit ? { end: unit.end, unit, value: Number(hours) + Number(minutes) / 60 } : null;
};

/** "An hour and a half", "2 hours 30 minutes". */
const withRemainder: CountRule = (scan, start) => {
  const whole = numeralAt(scan, start);
  const unit = scan.at(WORDS.unit, whole?.end ?? scan.skip(start, WORDS.one));
  if (!unit) return null;
  const value = whole?.value ?? 1;
  const half = scan.at(WORDS.andHalf, unit.end);
  if (half) return { end: half.end, unit, value: value + 0.5 };
  const count = unit.value === 'hour' ? numeralAt(scan, scan.skip(unit.end, WORDS.and)) : null;
  const minutes = count && scan.at(WORDS.unit, count.end);
  const isShort =
    minutes && scan.tokens[minutes.start]?.key === 'm' && scan.tokens[minutes.start]?.glued;
  return count && minutes && (minutes.value === 'minute' || isShort)
    ? { end: minutes.end, unit, value: value + count.value / 60 }
    : null;
};

/** "Полчаса", "půlden". In "2 half days" they are what is counted. */
const halfUnit: CountRule = (scan, start) => {
  const half = scan.at(WORDS.halfUnit, start);
  return half && numeralAt(scan, start - 1)?.end !== start
    ? { end: half.end, unit: { ...half, start: half.end }, value: 0.5 }
    : null;
};

/** "Twice", "dvakrát". */
const timesOver: CountRule = (scan, start) => {
  const times = scan.at(WORDS.timesOver, start);
  return times && { end: times.end, unit: null, value: Number(times.value) };
};

const RULES = [fraction, clock, withRemainder, halfUnit, timesOver];

/** A time in hours. `hours` is null where no decimal gives it exactly, as with 20 minutes. */
export function timeOf({ amount, unit }: Figure) {
  if (unit?.value !== 'hour' && unit?.value !== 'minute') return null;
  const minutes = Number((amount.numeral.value * (unit.value === 'hour' ? 60 : 1)).toFixed(3));
  const hours = normalizeDecimal((minutes / 60).toFixed(3));
  return {
    minutes: normalizeDecimal(minutes.toFixed(3)),
    hours: Math.abs(Number(hours) * 60 - minutes) < 1e-6 ? hours : null,
  };
}

export function spelledQuantityAt(scan: Scan, start: number): Figure | null {
  const count = RULES.reduce<Count | null>((found, rule) => found ?? rule(scan, start), null);
  if (!count) return null;
  const { end, value, unit } = count;
  const span = { start, end };
  const exact = normalizeDecimal(value.toFixed(3));
  const numeral = { ...span, value, exact, form: 'shaped' as const };
  return {
    amount: { ...span, numeral, minor: 0, currency: null, isMoney: false },
    unit,
    asPrice: span,
    asQuantity: span,
    isRate: false,
    per: null,
    isTotal: false,
    unsure: false,
    fits: { quantity: 3, text: 0 },
  };
}
