import { yearOf, type Day } from '../dates';
import type { Minor } from '../money';

export const VEHICLE_KINDS = ['car', 'motorcycle'] as const;
export type VehicleKind = (typeof VEHICLE_KINDS)[number];
export const FUELS = ['petrol95', 'petrol98', 'diesel', 'electric'] as const;
export type Fuel = (typeof FUELS)[number];

/** For 5 to 12 hours, over 12 up to 18, and over 18. */
type MealBands = readonly [Minor, Minor, Minor];

export interface TravelRates {
  from: Day;
  perKm: Record<VehicleKind, Minor>;
  /** The reference price of a litre or a kWh. */
  fuel: Record<Fuel, Minor>;
  mealMinimum: MealBands;
  mealUpper: MealBands;
}

const RATES_2026: TravelRates = {
  from: '2026-01-01',
  perKm: { car: 590, motorcycle: 160 },
  fuel: { petrol95: 3470, petrol98: 3900, diesel: 3410, electric: 720 },
  mealMinimum: [15500, 23600, 37000],
  mealUpper: [18500, 28400, 44200],
};

// The Labour Ministry's yearly decrees under § 189 of the Labour Code, newest first.
const RATES: readonly TravelRates[] = [
  { ...RATES_2026, from: '2026-06-01', fuel: { ...RATES_2026.fuel, diesel: 4450 } },
  RATES_2026,
  {
    from: '2025-01-01',
    perKm: { car: 580, motorcycle: 160 },
    fuel: { petrol95: 3580, petrol98: 4050, diesel: 3470, electric: 770 },
    mealMinimum: [14800, 22500, 35300],
    mealUpper: [17700, 27100, 42200],
  },
  {
    from: '2024-01-01',
    perKm: { car: 560, motorcycle: 150 },
    fuel: { petrol95: 3820, petrol98: 4260, diesel: 3870, electric: 770 },
    mealMinimum: [14000, 21200, 33300],
    mealUpper: [16600, 25600, 39800],
  },
];

/** Null before 2024. A year whose decree we lack gets the last known rates, as provisional. */
export function travelRates(date: Day): (TravelRates & { provisional: boolean }) | null {
  const rates = RATES.find(one => one.from <= date);
  return rates ? { ...rates, provisional: yearOf(rates.from) < yearOf(date) } : null;
}
