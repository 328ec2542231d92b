import type { TaxRegime } from '../companies';
import type { Day } from '../dates';
import { toFraction, divideRounded, type Decimal } from '../decimal';
import { percentOf, scale, toMinor, type Minor } from '../money';
import { travelRates, type Fuel, type TravelRates, type VehicleKind } from './rates';

/** `soleTrader` deducts actual expenses; `recordOnly` is on percentage expenses or flat-rate tax. */
export const CLAIMANTS = ['employee', 'soleTrader', 'recordOnly'] as const;
export type Claimant = (typeof CLAIMANTS)[number];
/** `business` is a vehicle in the business's assets, or leased by it. */
export const OWNERSHIPS = ['private', 'business'] as const;
export type Ownership = (typeof OWNERSHIPS)[number];

export interface TripFacts {
  date: Day;
  who: Claimant;
  vehicle: VehicleKind;
  ownership: Ownership;
  km: Decimal;
  fuel: Fuel;
  /** Litres or kWh for 100 km, from the registration papers. */
  consumption: Decimal;
  /** Time away within the calendar day. */
  minutes: number;
  freeMeals: number;
  /** From a receipt; otherwise the reference price. */
  fuelPrice?: Minor | null;
  /** The user's own figures, which stand in only while the year's decree is missing. */
  provisionalRates?: { perKm?: Minor | null; meal?: Minor | null };
}

export interface Allowance {
  base: Minor;
  fuel: Minor;
  meal: Minor;
  total: Minor;
  provisional: boolean;
}

export const NO_ALLOWANCE: Allowance = { base: 0, fuel: 0, meal: 0, total: 0, provisional: false };

const CUT_PER_FREE_MEAL = [70, 35, 25] as const;

// Labour Code § 163 for employees; Income Tax Act § 24(2)(k) gives a trader meals only past 12 hours.
function mealAllowance(trip: TripFacts, rates: TravelRates, ownRate?: Minor | null): Minor {
  const hours = trip.minutes / 60;
  if (trip.who === 'employee' ? hours < 5 : hours <= 12) return 0;
  const band = hours > 18 ? 2 : hours > 12 ? 1 : 0;
  const rate = ownRate ?? (trip.who === 'employee' ? rates.mealMinimum : rates.mealUpper)[band];
  return percentOf(rate, Math.max(0, 100 - trip.freeMeals * CUT_PER_FREE_MEAL[band]));
}

function fuelCost(trip: TripFacts, price: Minor): Minor {
  const km = toFraction(trip.km);
  const use = toFraction(trip.consumption);
  return toMinor(
    divideRounded(
      BigInt(price) * km.numerator * use.numerator,
      km.denominator * use.denominator * 100n,
    ),
  );
}

/** What this person may claim for one day's trip in Czechia. Null for a date with no rates. */
export function tripAllowance(trip: TripFacts): Allowance | null {
  const rates = travelRates(trip.date);
  if (!rates) return null;
  if (trip.who === 'recordOnly') return NO_ALLOWANCE;
  const own = rates.provisional ? trip.provisionalRates : undefined;
  const isPrivate = trip.ownership === 'private';
  const base = isPrivate ? scale(own?.perKm ?? rates.perKm[trip.vehicle], trip.km) : 0;
  // The employer pays for its own car's fuel directly, so there is nothing to refund (§ 157).
  const claimsFuel = isPrivate || trip.who === 'soleTrader';
  const fuel = claimsFuel ? fuelCost(trip, trip.fuelPrice ?? rates.fuel[trip.fuel]) : 0;
  const meal = mealAllowance(trip, rates, own?.meal);
  const exact = base + fuel + meal;
  // An employee's payout is rounded up to a crown (§ 183(5)).
  const total = trip.who === 'employee' ? Math.ceil(exact / 100) * 100 : exact;
  return { base, fuel, meal, total, provisional: rates.provisional };
}

/** Who can claim for a company's trips. The first is the one that claims least. */
export const claimantsFor = (regime: TaxRegime): readonly Claimant[] =>
  regime === 'company'
    ? ['employee']
    : regime === 'flat'
      ? ['recordOnly']
      : ['recordOnly', 'soleTrader', 'employee'];

/** Minutes between two times of one day, written `HH:mm`. */
export function minutesBetween(start: string | null, end: string | null): number {
  const minutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return start && end ? minutes(end) - minutes(start) : 0;
}
