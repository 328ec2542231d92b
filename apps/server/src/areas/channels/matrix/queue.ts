import { and, eq, isNotNull, lt } from 'drizzle-orm';
import type { RoomEvent } from '../../../outside/matrix';
import { DAY_MS, defineJob, sha256, type Platform } from '../../../platform';
import { matrixQueue } from '../tables';

/** Older events are history. Handled ones are remembered for longer, so none is taken twice. */
export const OLDEST_EVENT_MS = 14 * DAY_MS;

export interface MessageWork {
  kind: 'message';
  event: RoomEvent;
  seenPrompt: string | null;
}

export type Work =
  | MessageWork
  | { kind: 'invited'; inviter: string }
  | { kind: 'left'; sender: string }
  | { kind: 'notice'; linkId: string; companyId: string; text: string };

export type Queued<W extends Work = Work> = W & { key: string; roomId: string; queuedAt: Date };

const isWaiting = isNotNull(matrixQueue.sealedWork);

const KEY_LENGTH = 32;

/** Whether a transaction id begins with the key of work that this database knows. */
export const isKnown = async ({ db }: Platform, transactionId: string) =>
  (await db.statement(tx =>
    tx.$count(matrixQueue, eq(matrixQueue.key, transactionId.slice(0, KEY_LENGTH))),
  )) > 0;

/** The same `id` in a room is queued once. */
export async function enqueue({ db, secrets }: Platform, roomId: string, id: string, work: Work) {
  const key = sha256(`${roomId} ${id}`).slice(0, KEY_LENGTH);
  const sealedWork = secrets.seal(JSON.stringify(work));
  await db.statement(tx =>
    tx.insert(matrixQueue).values({ key, roomId, sealedWork }).onConflictDoNothing(),
  );
}

export const countWaiting = ({ db }: Platform, roomId: string) =>
  db.statement(tx => tx.$count(matrixQueue, and(isWaiting, eq(matrixQueue.roomId, roomId))));

export async function waitingRooms({ db }: Platform): Promise<string[]> {
  const rows = await db.statement(tx =>
    tx.selectDistinct({ roomId: matrixQueue.roomId }).from(matrixQueue).where(isWaiting),
  );
  return rows.map(row => row.roomId);
}

export async function nextIn({ db, secrets }: Platform, roomId: string): Promise<Queued | null> {
  const [row] = await db.statement(tx =>
    tx
      .select()
      .from(matrixQueue)
      .where(and(isWaiting, eq(matrixQueue.roomId, roomId)))
      .orderBy(matrixQueue.seq)
      .limit(1),
  );
  if (!row?.sealedWork) return null;
  const work = JSON.parse(secrets.open(row.sealedWork)) as Work;
  return { ...work, key: row.key, roomId, queuedAt: row.createdAt };
}

export async function finish({ db }: Platform, { key }: Queued): Promise<void> {
  await db.statement(tx =>
    tx.update(matrixQueue).set({ sealedWork: null }).where(eq(matrixQueue.key, key)),
  );
}

export const forgetHandled = defineJob({
  name: 'channels.forget-handled',
  schedule: { dailyAtHour: 3 },
  run({ db }) {
    // Real time, as the homeserver's and the database's stamps are.
    const before = new Date(Date.now() - 2 * OLDEST_EVENT_MS);
    return db.statement(tx => tx.delete(matrixQueue).where(lt(matrixQueue.createdAt, before)));
  },
});
