import { addDays, type Day } from '../dates';
import type { Minor } from '../money';
import { sameAccount } from './entry';

/** One source's word on a payment. */
export interface Sighting {
  /** A file format, a bank's API or a kind of notice. Two ids differ only within one route. */
  route: string;
  bankId: string | null;
  date: Day;
  /** False where the source has no place for a symbol, so that a missing one proves nothing. */
  tellsSymbol: boolean;
  /** A notice leaves when the money moves, which can be days before it is booked. */
  early: boolean;
}

export interface Sighted {
  amount: Minor;
  currency: string;
  variableSymbol: string | null;
  counterAccount: string | null;
  sightings: readonly Sighting[];
}

/** From a notice to its booking: Maundy Thursday's evening to Tuesday is the longest wait. */
export const BOOKING_DELAY_DAYS = 5;
const DELAYS = [1, 2, 3, 4, BOOKING_DELAY_DAYS, -1];

/** Whether one route has already shown that these are two payments. */
const toldApart = (known: Sighted, fresh: Sighting) =>
  known.sightings.some(
    old =>
      old.route === fresh.route &&
      (old.date !== fresh.date || (!!old.bankId && !!fresh.bankId && old.bankId !== fresh.bankId)),
  );

const mayHideSymbol = (one: Sighted) =>
  one.variableSymbol === null && one.sightings.every(sighting => !sighting.tellsSymbol);

const key = (one: Sighted, date: Day, detail: string) =>
  `${one.amount} ${one.currency} ${date} ${detail}`;

function indexOf<Known extends Sighted>(known: readonly Known[]) {
  const index = new Map<string, Set<Known>>();
  const keysOf = (one: Known) =>
    one.sightings.flatMap(({ date, bankId }) => [
      key(one, date, `symbol ${one.variableSymbol}`),
      key(one, date, 'any'),
      ...(mayHideSymbol(one) ? [key(one, date, 'hidden')] : []),
      ...(bankId ? [key(one, '', `id ${bankId}`)] : []),
    ]);
  for (const one of known) {
    for (const at of keysOf(one)) index.set(at, (index.get(at) ?? new Set<Known>()).add(one));
  }
  return function take(at: string, fits: (one: Known) => boolean): Known | undefined {
    for (const one of index.get(at) ?? []) {
      if (!fits(one)) continue;
      for (const its of keysOf(one)) index.get(its)?.delete(one);
      return one;
    }
    return undefined;
  };
}

/**
 * For each arriving payment (with its one sighting), the known one that it repeats, if any.
 * Pairs are one to one, so two equal payments in one file stay two, and the surest pairs go first.
 */
export function findRepeats<Known extends Sighted>(
  arriving: readonly Sighted[],
  known: readonly Known[],
): (Known | undefined)[] {
  const take = indexOf(known);
  const repeats = arriving.map((): Known | undefined => undefined);
  const pass = (find: (one: Sighted, seen: Sighting) => Known | undefined) =>
    arriving.forEach((one, i) => {
      const [seen] = one.sightings;
      if (seen && known.length > 0) repeats[i] ??= find(one, seen);
    });
  const fits = (one: Sighted, seen: Sighting) => (old: Sighted) =>
    !toldApart(old, seen) && sameAccount(one.counterAccount, old.counterAccount) !== false;
  const sameSymbol = (one: Sighted) => `symbol ${one.variableSymbol}`;
  const unknownSymbol = (one: Sighted) => (mayHideSymbol(one) ? 'any' : 'hidden');

  // Some banks number each statement from one, so an id counts only near its own date.
  pass((one, seen) =>
    take(key(one, '', `id ${seen.bankId}`), old => {
      const from = addDays(seen.date, -BOOKING_DELAY_DAYS);
      const to = addDays(seen.date, BOOKING_DELAY_DAYS);
      const near = old.sightings.some(({ date }) => date >= from && date <= to);
      const agrees =
        !one.variableSymbol || !old.variableSymbol || one.variableSymbol === old.variableSymbol;
      return near && agrees && !toldApart(old, seen);
    }),
  );
  for (const detail of [sameSymbol, unknownSymbol]) {
    pass((one, seen) => take(key(one, seen.date, detail(one)), fits(one, seen)));
  }
  const onlyEarly = (old: Sighted) => old.sightings.every(sighting => sighting.early);
  const anyEarly = known.some(onlyEarly);
  for (const detail of [sameSymbol, unknownSymbol]) {
    for (const delay of DELAYS) {
      pass((one, seen) => {
        if (!seen.early && !anyEarly) return undefined;
        const date = addDays(seen.date, seen.early ? delay : -delay);
        const fit = fits(one, seen);
        return take(key(one, date, detail(one)), old => onlyEarly(old) !== seen.early && fit(old));
      });
    }
  }
  return repeats;
}
