import { scale } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import { eet, sendSale } from '../../outside/eet';
import type { Certificate } from '../../outside/isds';
import { defineJob, forEachCompany, pragueDay, type Scope } from '../../platform';
import { getRate } from '../rates';
import { salesRecords, tills, type RecordRow } from './tables';

export const TILL_ID = 'haler';

export const findTill = async (scope: Scope) =>
  (
    await scope.transact(tx => tx.select().from(tills).where(eq(tills.companyId, scope.companyId)))
  )[0] ?? null;

const change = (scope: Scope, { id }: RecordRow, values: Partial<RecordRow>) =>
  scope.transact(tx => tx.update(salesRecords).set(values).where(eq(salesRecords.id, id)));

async function inCrowns({ platform }: Scope, { amountCzk, amount, currency, soldAt }: RecordRow) {
  if (amountCzk !== null) return amountCzk;
  const bank = await getRate(platform, currency, pragueDay(soldAt));
  return bank && scale(amount, bank.rate);
}

async function sendWaiting(scope: Scope) {
  const { platform, companyId } = scope;
  const till = await findTill(scope);
  if (!till) return;
  const certificate = JSON.parse(platform.secrets.open(till.certificate)) as Certificate;
  const waiting = await scope.transact(tx =>
    tx
      .select()
      .from(salesRecords)
      .where(and(eq(salesRecords.companyId, companyId), eq(salesRecords.state, 'waiting')))
      .orderBy(salesRecords.serial),
  );
  for (const row of waiting) {
    const amount = await inCrowns(scope, row);
    if (amount === null) continue;
    // Counted first, so that a message whose answer was lost is never called the first again.
    await change(scope, row, { attempts: row.attempts + 1, amountCzk: amount });
    const message = {
      sale: { ...row, amount, tillId: TILL_ID },
      sentAt: platform.clock.now(),
      isFirst: row.attempts === 0,
    };
    const answer = await sendSale(await platform.outside.endpoint(eet), message, certificate);
    if (answer.outcome === 'unanswered') return;
    const { remark } = answer;
    await change(
      scope,
      row,
      answer.outcome === 'confirmed'
        ? { state: 'confirmed', code: answer.code, remark }
        : { state: 'refused', remark },
    );
  }
}

const sendAlone = (scope: Scope) =>
  scope.platform.db.exclusively(`sales-records:${scope.companyId}`, () => sendWaiting(scope));

export const sendSales = defineJob<{ companyId: string }>({
  name: 'sales-records-send',
  run: (platform, { companyId }) => forEachCompany(platform, [companyId], sendAlone),
});

/** The law allows 48 hours after an outage. We go on after that too: late is better than never. */
export const retrySales = defineJob({
  name: 'sales-records-retry',
  schedule: { everyMinutes: 10 },
  slow: true,
  async run(platform) {
    const rows = await platform.db.statement(tx =>
      tx
        .selectDistinct({ id: salesRecords.companyId })
        .from(salesRecords)
        .where(eq(salesRecords.state, 'waiting')),
    );
    await forEachCompany(
      platform,
      rows.map(row => row.id),
      sendAlone,
    );
  },
});
