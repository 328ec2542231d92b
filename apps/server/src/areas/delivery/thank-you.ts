import { defineJob, onAll, systemScope, type Scope } from '../../platform';
import { getIssuedDocument } from '../documents';
import { documentPaid } from '../documents/events';
import { getChoices } from './choices';
import { proposeFor } from './propose';
import { queueMail } from './queue';

// Time to undo a slip of the thumb before the customer hears of it.
const BY_HAND_DELAY_SECONDS = 120;
// The rest are left to a job, so that a long statement is answered in time.
const QUEUED_AT_ONCE = 50;

function queueThanks(scope: Scope, documentId: string, delaySeconds = 0): Promise<void> {
  return scope.transact(async () => {
    const mail = await proposeFor(scope, await getIssuedDocument(scope, documentId), 'thanks');
    if (mail.to.length > 0)
      await queueMail(scope, {
        ...mail,
        documentId,
        kind: 'thanks',
        occasion: 'thanks',
        delaySeconds,
      });
  });
}

export const thankTheRest = defineJob<{ companyId: string; documentIds: string[] }>({
  name: 'queue-thanks',
  slow: true,
  async run(platform, { companyId, documentIds }) {
    const scope = await systemScope(platform, companyId);
    for (const id of documentIds) await queueThanks(scope, id);
  },
});

/** One thank-you a document, by whichever route the money came. */
export const thankForPayment = onAll(documentPaid, async (scope, events) => {
  const earned = events.filter(
    ({ document, cause, payment }) =>
      cause === 'payment' &&
      !document.imported &&
      document.type !== 'cashReceipt' &&
      payment?.source !== 'order',
  );
  if (earned.length === 0 || !(await getChoices(scope)).thankYou) return;
  for (const { document, payment } of earned.slice(0, QUEUED_AT_ONCE)) {
    await queueThanks(scope, document.id, payment?.source === 'manual' ? BY_HAND_DELAY_SECONDS : 0);
  }
  const documentIds = earned.slice(QUEUED_AT_ONCE).map(({ document }) => document.id);
  if (documentIds.length > 0)
    await scope.platform.jobs.enqueue(thankTheRest, { companyId: scope.companyId, documentIds });
});
