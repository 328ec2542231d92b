import { eq } from 'drizzle-orm';
import { on } from '../../platform';
import { memberRemoved } from '../members/events';
import { dataBoxes } from './tables';

/** Someone who loses access gets no more copies of letters either. */
export const stopCopies = on(memberRemoved, async (scope, { email }) => {
  await scope.transact(tx =>
    tx.update(dataBoxes).set({ accountantEmail: null }).where(eq(dataBoxes.accountantEmail, email)),
  );
});
