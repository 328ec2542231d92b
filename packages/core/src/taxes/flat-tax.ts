import type { Minor } from '../money';
import { FLAT_BANDS, type FlatBand, type TaxParameters } from './parameters';
import { crowns } from './rounding';

export const FLAT_INCOME_LIMIT = crowns(2_000_000);
export const EET_OFF_INCOME_LIMIT = crowns(1_000_000);

/** `income80` and `income60` are the parts from activities with those lump-sum expenses. */
export interface IncomeMix {
  income: Minor;
  income80: Minor;
  income60: Minor;
}

/** The most that may be earned in a band (Income Tax Act §2a(5)). */
export function bandLimit(band: FlatBand, { income, income80, income60 }: IncomeMix): Minor {
  const isMostly = (part: Minor) => part * 4 >= income * 3;
  const steps = isMostly(income80) ? 2 : isMostly(income80 + income60) ? 1 : 0;
  return Math.min(FLAT_INCOME_LIMIT, crowns(500_000 * (1 + band + steps)));
}

export const lowestBand = (mix: IncomeMix) =>
  FLAT_BANDS.find(band => mix.income <= bandLimit(band, mix)) ?? null;

export function flatTax(
  law: TaxParameters,
  facts: IncomeMix & { vatPayer: boolean; employed: boolean },
) {
  const band = facts.vatPayer || facts.employed ? null : lowestBand(facts);
  const monthly = band && law.flatMonthly[band];
  return { eligible: band !== null, band, monthly, yearly: monthly && monthly * 12 };
}
