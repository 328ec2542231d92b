// Moving weighted average cost (Decree 500/2002, §49), in the order in which movements are recorded.
import { fromFraction, negateDecimal, toFraction, type Decimal } from '../decimal';
import { scale, type Minor } from '../money';

export const MANUAL_MOVES = ['receipt', 'issue', 'count', 'opening'] as const;
export const MOVE_KINDS = [...MANUAL_MOVES, 'sale', 'return'] as const;
export type MoveKind = (typeof MOVE_KINDS)[number];

export interface Holding {
  qty: Decimal;
  value: Minor;
  /** The last average, which prices what leaves an empty shelf. */
  unitCost: Minor;
}

export function addQty(a: Decimal, b: Decimal): Decimal {
  const [x, y] = [toFraction(a), toFraction(b)];
  const numerator = x.numerator * y.denominator + y.numerator * x.denominator;
  return fromFraction({ numerator, denominator: x.denominator * y.denominator }, 6);
}

export const subtractQty = (a: Decimal, b: Decimal) => addQty(a, negateDecimal(b));

/** Adds a positive quantity that cost `cost` in all. What was sold ahead is repriced at this cost. */
export function receive(held: Holding, qty: Decimal, cost: Minor): Holding {
  const after = addQty(held.qty, qty);
  if (Number(held.qty) <= 0)
    return { qty: after, value: scale(cost, after, qty), unitCost: scale(cost, 1, qty) };
  const value = held.value + cost;
  return { qty: after, value, unitCost: scale(value, 1, after) };
}

/** Changes the quantity at the average cost. The last piece takes the last haléř. */
export function moveAtAverage(held: Holding, change: Decimal): Holding {
  const qty = addQty(held.qty, change);
  const value =
    Number(held.qty) === 0 ? scale(held.unitCost, qty) : scale(held.value, qty, held.qty);
  return { qty, value, unitCost: held.unitCost };
}

export const isLow = ({ qty, minimum }: { qty: Decimal; minimum: Decimal | null }) =>
  Number(qty) < Number(minimum ?? 0);
