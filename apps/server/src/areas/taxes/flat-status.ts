import type { Company } from '@haler/contract/companies';
import type { TaxNote } from '@haler/contract/taxes';
import { yearPeriod, type Minor } from '@haler/core';
import {
  EET_OFF_INCOME_LIMIT,
  FLAT_INCOME_LIMIT,
  bandLimit,
  crowns,
  flatPayment,
  incomeMix,
  lowestBand,
  monthKey,
  paidBeforeCut,
  statusesIn,
  type TaxParameters,
  type TaxProfile,
} from '@haler/core/taxes';
import type { Words } from './texts';

const WARN_AT_PERCENT = 80;

/** Null while the income is comfortably within the band. */
export function bandWarning(words: Words, profile: TaxProfile, income: Minor): TaxNote | null {
  const limit = bandLimit(profile.band, incomeMix(profile, 1));
  if (income * 100 < limit * WARN_AT_PERCENT) return null;
  const values = {
    income: words.money(income),
    limit: words.money(limit),
    band: lowestBand(incomeMix(profile, income)) ?? '',
  };
  return words.note(
    'warning',
    income <= limit ? 'bandNear' : values.band ? 'bandOutgrown' : 'flatOutgrown',
    values,
  );
}

interface Incomes {
  income: Minor;
  lastYear: Minor;
  occasional: Minor;
}

export function flatStatus(
  words: Words,
  law: TaxParameters,
  company: Company,
  profile: TaxProfile,
  { income, lastYear, occasional }: Incomes,
) {
  const { band, eetOff } = profile;
  const payer = statusesIn(company.vatHistory, yearPeriod(law.year)).has('payer');
  const barred =
    payer ||
    profile.activity === 'employed' ||
    lastYear > FLAT_INCOME_LIMIT ||
    occasional > law.occasionalLimit;
  const neededBand = lowestBand(incomeMix(profile, lastYear));
  const provisional = band === 1 && law.band1Provisional;
  const monthly = flatPayment(law, profile, monthKey(law.year, 12));
  const notes = [
    barred && words.note('warning', 'flatBarred'),
    neededBand !== null &&
      neededBand > band &&
      words.note('warning', 'bandTooLow', { band: neededBand }),
    bandWarning(words, profile, income),
    eetOff &&
      (band > 1 || lastYear > EET_OFF_INCOME_LIMIT) &&
      words.note('warning', 'eetOffBarred'),
    provisional &&
      words.note('info', 'provisionalBand', { amount: words.money(monthly + crowns(1)) }),
    band === 1 &&
      paidBeforeCut(monthKey(law.year, profile.firstMonth)) !== null &&
      words.note('info', 'flatCut', { amount: words.money(law.flatMonthly[1]) }),
  ];
  return {
    flat: {
      band,
      monthly,
      provisional,
      income,
      limit: bandLimit(band, incomeMix(profile, 1)),
      eligible: !barred && income <= FLAT_INCOME_LIMIT,
    },
    notes: notes.filter(note => note !== false && note !== null),
  };
}
