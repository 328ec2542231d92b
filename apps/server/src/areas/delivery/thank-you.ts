import { on } from '../../platform';
import { documentPaid } from '../documents/events';
import { getChoices } from './choices';
import { proposeFor } from './propose';
import { queueMail } from './queue';

// Time to undo a slip of the thumb before the customer hears of it.
const BY_HAND_DELAY_SECONDS = 120;

/** One thank-you a document, by whichever route the money came. */
export const thankForPayment = on(documentPaid, async (scope, { document, cause, payment }) => {
  if (
    cause !== 'payment' ||
    document.imported ||
    document.type === 'cashReceipt' ||
    payment?.source === 'order'
  )
    return;
  if (!(await getChoices(scope)).thankYou) return;
  const mail = await proposeFor(scope, document, 'thanks');
  if (mail.to.length === 0) return;
  const delaySeconds = payment?.source === 'manual' ? BY_HAND_DELAY_SECONDS : 0;
  await queueMail(scope, {
    ...mail,
    documentId: document.id,
    kind: 'thanks',
    occasion: 'thanks',
    delaySeconds,
  });
});
