import type { BankRate } from '@haler/contract/rates';
import { addDays, addMonths, addWorkingDays, monthOf, type Day } from '@haler/core';
import { eq } from 'drizzle-orm';
import { cnb, fetchDailyRates, fetchMonthlyRates, type RateList } from '../../outside/cnb';
import type { Endpoint, Platform } from '../../platform';
import { rateLists } from './tables';

const ASK_AGAIN_MS = 5 * 60_000;

/** A list's `validFor` starts with its key once it is the one asked for; only then is it kept for good. */
async function getList(
  platform: Platform,
  key: string,
  fetchList: (from: Endpoint, key: string) => Promise<RateList>,
) {
  const { db, clock } = platform;
  const usable = async () => {
    const [kept] = await db.statement(tx =>
      tx.select().from(rateLists).where(eq(rateLists.key, key)),
    );
    const good =
      kept &&
      (kept.validFor.startsWith(key) ||
        Math.abs(clock.now().getTime() - kept.fetchedAt.getTime()) < ASK_AGAIN_MS);
    return good ? kept : null;
  };
  const fetchAndKeep = async () => {
    try {
      const list = {
        ...(await fetchList(await platform.outside.endpoint(cnb), key)),
        fetchedAt: clock.now(),
      };
      await db.statement(tx =>
        tx
          .insert(rateLists)
          .values({ key, ...list })
          .onConflictDoUpdate({ target: rateLists.key, set: list }),
      );
      return list;
    } catch (err) {
      platform.log.warn({ err }, 'ČNB gave no rates');
      return null;
    }
  };
  return (
    (await usable()) ??
    db.exclusively(`rates:${key}`, async () => (await usable()) ?? fetchAndKeep())
  );
}

/**
 * ČNB's rate for one unit on a day (VAT Act §4(8)); weekends and holidays take the last working
 * day's. Null when there is none or ČNB is not answering, never 1. Call it outside a transaction.
 */
export async function getRate(
  platform: Platform,
  currency: string,
  day: Day,
): Promise<BankRate | null> {
  const due = addWorkingDays(addDays(day, 1), -1);
  const latest = addWorkingDays(addDays(platform.clock.today(), 1), -1);
  const daily = await getList(platform, due < latest ? due : latest, fetchDailyRates);
  if (!daily || daily.validFor > day) return null;
  const rate = daily.rates[currency];
  if (rate) return { rate, validFor: daily.validFor, provisional: daily.validFor < due };

  const month = monthOf(addMonths(day, -1));
  const monthly = await getList(platform, month, fetchMonthlyRates);
  const other = monthly?.rates[currency];
  if (!other || monthOf(monthly.validFor) !== month) return null;
  return { rate: other, validFor: monthly.validFor, provisional: false };
}
