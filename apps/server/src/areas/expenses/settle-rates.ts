import { and, eq, isNull, lte } from 'drizzle-orm';
import { defineJob, forEachCompany } from '../../platform';
import { getRate } from '../rates';
import { settleRate } from './change-expense';
import { expenses } from './tables';

/** ČNB publishes a day's list at about 14:30, and that is the rate that VAT takes (VAT Act §4(8)). */
export const settleExpenseRates = defineJob({
  name: 'settle-expense-rates',
  schedule: { everyMinutes: 30 },
  slow: true,
  async run(platform) {
    const { id, companyId, version, currency, date } = expenses;
    const waiting = await platform.db.unrestricted(tx =>
      tx
        .select({ id, companyId, version, currency, date })
        .from(expenses)
        .where(
          and(
            eq(expenses.awaitsRate, true),
            isNull(expenses.voidedAt),
            lte(date, platform.clock.today()),
          ),
        ),
    );
    await forEachCompany(
      platform,
      waiting.map(one => one.companyId),
      async scope => {
        for (const expense of waiting.filter(one => one.companyId === scope.companyId)) {
          const published = await getRate(platform, expense.currency, expense.date);
          if (published && !published.provisional) await settleRate(scope, expense, published.rate);
        }
      },
    );
  },
});
