// The system has no key against duplicates. Each message carries its row's id as our file mark,
// and after a lost answer we look for that among the sent messages before anything is sent again.
import type { Dispatch } from '@haler/contract/data-box';
import { sumBy } from '@haler/core';
import { and, eq, inArray } from 'drizzle-orm';
import { IsdsError, type IsdsClient, type OutgoingMessage } from '../../outside/isds';
import {
  AppError,
  HOUR_MS,
  audit,
  emit,
  found,
  requirePermission,
  type Scope,
} from '../../platform';
import { dispatchChanged } from './events';
import { inBox } from './session';
import { dispatches, type DispatchRow } from './tables';

const MOST_BYTES = 20_000_000;
/** Longer than the system can take to list a message that it accepted. */
const SETTLING_MS = 10 * 60_000;
const CLOCK_SLACK_MS = HOUR_MS;

const toDispatch = (row: DispatchRow): Dispatch => ({
  state: row.state,
  messageId: row.messageId,
  sentAt: row.sentAt?.toISOString() ?? null,
  deliveredAt: row.deliveredAt?.toISOString() ?? null,
  originalFileId: row.originalFileId,
  receiptFileId: row.receiptFileId,
});

const rowsOf = (scope: Scope, keys: string[]) =>
  scope.transact(tx =>
    tx
      .select()
      .from(dispatches)
      .where(and(eq(dispatches.companyId, scope.companyId), inArray(dispatches.key, keys))),
  );

/** By key. A key with no entry has certainly not been sent. */
export const findDispatches = async (
  scope: Scope,
  keys: string[],
): Promise<Map<string, Dispatch>> =>
  new Map((await rowsOf(scope, keys)).map(row => [row.key, toDispatch(row)]));

export const recordProgress = (
  scope: Scope,
  { id, key, state }: DispatchRow,
  changes: Partial<DispatchRow>,
) =>
  scope.transact(async tx => {
    const row = found(
      (await tx.update(dispatches).set(changes).where(eq(dispatches.id, id)).returning())[0],
    );
    if (row.state === state) return row;
    await audit(scope, `dispatch.${row.state}`, id, { key, messageId: row.messageId });
    await emit(scope, dispatchChanged, { key, dispatch: toDispatch(row) });
    return row;
  });

const forget = (scope: Scope, row: DispatchRow) =>
  scope.transact(tx => tx.delete(dispatches).where(eq(dispatches.id, row.id)));

/** Finds out what became of an unanswered attempt. Null once it is certain that nothing left. */
export async function settle(
  scope: Scope,
  client: IsdsClient,
  row: DispatchRow,
): Promise<DispatchRow | null> {
  const sent = await client.listSent(new Date(row.attemptedAt.getTime() - CLOCK_SLACK_MS));
  const match = sent.find(message => message.senderFileMark === row.id);
  if (match)
    return recordProgress(scope, row, {
      state: 'sent',
      messageId: match.id,
      sentAt: match.arrivedAt ? new Date(match.arrivedAt) : row.attemptedAt,
    });
  if (scope.platform.clock.now().getTime() - row.attemptedAt.getTime() < SETTLING_MS) return row;
  await forget(scope, row);
  return null;
}

async function attempt(
  scope: Scope,
  client: IsdsClient,
  values: { key: string; boxId: string },
  message: OutgoingMessage,
) {
  const { companyId, platform } = scope;
  if (!(await client.canReceive(message.recipientBox)))
    throw new AppError('data_box_recipient_closed', { box: message.recipientBox });
  const row = found(
    (
      await scope.transact(tx =>
        tx
          .insert(dispatches)
          .values({ ...values, companyId, attemptedAt: platform.clock.now() })
          .returning(),
      )
    )[0],
  );
  try {
    const messageId = await client.send(message, row.id);
    return await recordProgress(scope, row, {
      state: 'sent',
      messageId,
      sentAt: platform.clock.now(),
    });
  } catch (error) {
    if (!(error instanceof IsdsError)) throw error;
    // A 503 can also come from a gateway that had passed the message on.
    if (error.reason === 'unanswered' || (error.reason === 'busy' && !error.code))
      return settle(scope, client, row).catch(() => row);
    await forget(scope, row);
    throw error;
  }
}

/**
 * Sends a message from the company's box at most once for `key`, however often it is called.
 * Call it outside a transaction. The proof of delivery follows in `findDispatches`.
 */
export async function sendOnce(
  scope: Scope,
  key: string,
  message: OutgoingMessage,
): Promise<Dispatch> {
  requirePermission(scope, 'manage');
  if (sumBy(message.files, file => file.bytes.length) > MOST_BYTES)
    throw new AppError('data_box_too_large');
  const row = await inBox(scope, async (client, boxId) => {
    const [earlier] = await rowsOf(scope, [key]);
    const known =
      earlier?.state === 'sending' && earlier.boxId === boxId
        ? await settle(scope, client, earlier)
        : earlier;
    return known ?? attempt(scope, client, { key, boxId }, message);
  });
  if (!row || row.state === 'sending') throw new AppError('data_box_send_unsure');
  return toDispatch(row);
}
