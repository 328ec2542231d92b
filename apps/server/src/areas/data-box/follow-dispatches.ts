import { readZfo } from '@haler/formats/zfo';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { IsdsError, type IsdsClient } from '../../outside/isds';
import { defineJob, forEachCompany, type Scope } from '../../platform';
import { recordProgress, settle } from './send-once';
import { inBox } from './session';
import { keepZfo } from './store-letter';
import { dataBoxes, dispatches, type DispatchRow } from './tables';

const isOpen = inArray(dispatches.state, ['sending', 'sent']);
// A virus was found; the box was closed.
const UNDELIVERABLE = [3, 8];

async function collectProof(scope: Scope, client: IsdsClient, row: DispatchRow): Promise<void> {
  const { messageId } = row;
  if (!messageId) return;
  const receipt = await client.download('receipt', messageId);
  const { deliveredAt, status } = readZfo(receipt).envelope;
  const failed = UNDELIVERABLE.includes(status);
  if (!row.originalFileId && !failed) {
    const original = await client.download('sent', messageId);
    await scope.transact(async () =>
      recordProgress(scope, row, {
        originalFileId: (await keepZfo(scope, `zprava-${messageId}`, original)).id,
      }),
    );
  }
  // The first record already proves the arrival, which is what meets a deadline.
  if (row.receiptFileId && !deliveredAt && !failed) return;
  await scope.transact(async () =>
    recordProgress(scope, row, {
      receiptFileId: (await keepZfo(scope, `dorucenka-${messageId}`, receipt)).id,
      state: failed ? 'undeliverable' : deliveredAt ? 'delivered' : 'sent',
      deliveredAt: deliveredAt ? new Date(deliveredAt) : null,
    }),
  );
}

const followCompany = (scope: Scope) =>
  inBox(scope, async (client, boxId) => {
    const rows = await scope.transact(tx =>
      tx
        .select()
        .from(dispatches)
        .where(and(eq(dispatches.companyId, scope.companyId), eq(dispatches.boxId, boxId), isOpen)),
    );
    for (const open of rows) {
      const row = open.state === 'sending' ? await settle(scope, client, open) : open;
      // A message that is not sealed yet is refused; the next run gets it.
      if (row)
        await collectProof(scope, client, row).catch(
          error =>
            (error instanceof IsdsError && error.reason === 'refused') || Promise.reject(error),
        );
    }
  });

/** None of these calls delivers anything to the company. */
export const followDispatches = defineJob({
  name: 'follow-dispatches',
  schedule: { everyMinutes: 30 },
  slow: true,
  retries: 0,
  async run(platform) {
    const open = await platform.db.statement(tx =>
      tx
        .selectDistinct({ companyId: dispatches.companyId, problem: dataBoxes.problem })
        .from(dispatches)
        .innerJoin(dataBoxes, eq(dataBoxes.companyId, dispatches.companyId))
        .where(and(isOpen, isNotNull(dataBoxes.connection))),
    );
    const usable = open.filter(row => row.problem !== 'data_box_certificate_refused');
    await forEachCompany(
      platform,
      usable.map(row => row.companyId),
      followCompany,
    );
  },
});
