import { fromFraction, toFraction, type Day, type Decimal, type Month } from '@haler/core';
import * as z from 'zod';
import type { Endpoint } from '../../platform';

export interface RateList {
  validFor: Day;
  /** CZK for one unit, by currency. */
  rates: Record<string, Decimal>;
}

const row = z.object({
  validFor: z.iso.date(),
  currencyCode: z.string(),
  amount: z.int().positive(),
  rate: z.number().positive(),
});
const answer = z.object({ rates: z.tuple([row], row) });

/** Some currencies are quoted for 100 or 1,000 units. */
function perUnit({ rate, amount }: z.infer<typeof row>): Decimal {
  const { numerator, denominator } = toFraction(rate);
  return fromFraction({ numerator, denominator: denominator * BigInt(amount) }, 8);
}

/** Throws on anything but a list: ČNB sends some errors as text with status 200. */
export function readRateList(body: string): RateList {
  const { rates } = answer.parse(JSON.parse(body));
  return {
    validFor: rates[0].validFor,
    rates: Object.fromEntries(rates.map(one => [one.currencyCode, perUnit(one)])),
  };
}

const fetchList = async (cnb: Endpoint, path: string) =>
  readRateList(await (await cnb.fetch(path)).text());

/** For a day with no list of its own, ČNB gives an earlier one without saying so. */
export const fetchDailyRates = (cnb: Endpoint, day: Day) =>
  fetchList(cnb, `/exrates/daily?date=${day}`);

/** The other currencies, such as UAH: declared at the end of `month`, and valid for the next. */
export const fetchMonthlyRates = (cnb: Endpoint, month: Month) =>
  fetchList(cnb, `/fxrates/daily-month?yearMonth=${month}`);
