import { day } from '@haler/contract';
import { CLAIMANTS, FUELS, OWNERSHIPS, VEHICLE_KINDS, tripAllowance } from '@haler/core/mileage';
import * as z from 'zod';

const quantity = z.number().nonnegative().transform(String);

const facts = z.object({
  date: day,
  who: z.enum(CLAIMANTS),
  vehicle: z.enum(VEHICLE_KINDS),
  ownership: z.enum(OWNERSHIPS),
  km: quantity,
  fuel: z.enum(FUELS),
  consumption: quantity,
  minutes: z.int().nonnegative(),
  freeMeals: z.int().nonnegative(),
  fuelPrice: z.int().nullish(),
});

export default function trip(input: unknown) {
  const allowance = tripAllowance(facts.parse(input));
  if (!allowance) throw new Error('There are no travel rates for this date');
  return allowance;
}
