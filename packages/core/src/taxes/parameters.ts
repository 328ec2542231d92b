import type { Month } from '../dates';
import type { Minor } from '../money';
import { crowns } from './rounding';

export const FLAT_BANDS = [1, 2, 3] as const;
export type FlatBand = (typeof FLAT_BANDS)[number];
export type SocialActivity = 'main' | 'starter' | 'secondary';

/** In crowns, as published. Social bases are monthly minimums. */
const YEARS: Record<
  number,
  Record<'wage' | 'minimumWage' | 'band1' | SocialActivity | 'insuredFrom' | 'giftPercent', number>
> = {
  2024: {
    wage: 43_967,
    minimumWage: 18_900,
    band1: 7_498,
    main: 13_191,
    starter: 10_992,
    secondary: 4_837,
    insuredFrom: 105_520,
    giftPercent: 30,
  },
  2025: {
    wage: 46_557,
    minimumWage: 20_800,
    band1: 8_716,
    main: 16_295,
    starter: 11_640,
    secondary: 5_122,
    insuredFrom: 111_736,
    giftPercent: 30,
  },
  2026: {
    wage: 48_967,
    minimumWage: 22_400,
    band1: 9_162,
    main: 17_139,
    starter: 12_242,
    secondary: 5_387,
    insuredFrom: 117_521,
    giftPercent: 30,
  },
  2027: {
    wage: 51_663,
    minimumWage: 24_900,
    band1: 9_661,
    main: 18_083,
    starter: 12_916,
    secondary: 5_683,
    insuredFrom: 123_991,
    giftPercent: 15,
  },
};

/** Worked out from the statute; the official table was not seen. */
const PROVISIONAL_BAND_1 = [2027];

/** Paid before the cut of 1 July 2026, which then applied to the whole year's liability. */
const BEFORE_THE_CUT = {
  from: '2026-01',
  to: '2026-06',
  band1: crowns(9_984),
  socialAdvance: crowns(5_720),
};
export const paidBeforeCut = (month: Month) =>
  month >= BEFORE_THE_CUT.from && month <= BEFORE_THE_CUT.to ? BEFORE_THE_CUT : null;

/** Null for a year without data: another year's figures are never used in its place. */
export function taxParameters(year: number) {
  const data = YEARS[year];
  if (!data) return null;
  const averageWage = crowns(data.wage);
  const minimumWage = crowns(data.minimumWage);
  return {
    year,
    averageWage,
    minimumWage,
    flatMonthly: { 1: crowns(data.band1), 2: crowns(16_745), 3: crowns(27_139) } satisfies Record<
      FlatBand,
      Minor
    >,
    band1Provisional: PROVISIONAL_BAND_1.includes(year),
    /** A month's price of staying out of sales records; null before they began. */
    eetOffMonthly: year >= 2027 ? crowns(1_400) : null,
    taxPercent: 15,
    higherTaxPercent: 23,
    higherTaxFrom: 36 * averageWage,
    companyTaxPercent: 21,
    bonusNeedsIncome: 6 * minimumWage,
    credits: {
      taxpayer: crowns(30_840),
      spouse: crowns(24_840),
      partial: crowns(2_520),
      full: crowns(5_040),
      ztpCard: crowns(16_140),
    },
    /** A year's amount for the first, second and each further child. */
    children: [crowns(15_204), crowns(22_320), crowns(27_840)] as const,
    deductionCaps: {
      pension: crowns(48_000),
      mortgage: crowns(150_000),
      giftPercent: data.giftPercent,
    },
    occasionalLimit: crowns(50_000),
    social: {
      percent: 29.2,
      sharePercent: 55,
      minimumBase: {
        main: crowns(data.main),
        starter: crowns(data.starter),
        secondary: crowns(data.secondary),
      },
      maximumBase: 48 * averageWage,
      secondaryInsuredFrom: crowns(data.insuredFrom),
    },
    health: { percent: 13.5, sharePercent: 50, minimumBase: averageWage / 2 },
  };
}

export type TaxParameters = NonNullable<ReturnType<typeof taxParameters>>;
