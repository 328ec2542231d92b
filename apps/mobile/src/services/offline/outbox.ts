import i18next from 'i18next';
import * as z from 'zod';
import { DeviceError } from '../../api/errors';
import { queryClient } from '../../api/query-client';
import { readStored, storage, storedKeys, writeStored } from '../device/storage';

const target = z.object({ method: z.enum(['POST', 'PUT', 'PATCH']), path: z.string() });

const waitingItem = z.object({
  /** The id of the customer or draft itself. */
  id: z.string(),
  kind: z.enum(['customer', 'draft']),
  label: z.string(),
  userId: z.string(),
  companyId: z.string(),
  order: z.number(),
  create: target.optional(),
  update: target.optional(),
  body: z.record(z.string(), z.unknown()),
  /** The version that an edit started from; none for a new record. */
  version: z.number().optional(),
  /** Rises with each change made while it waits. */
  revision: z.number(),
  /** Why the server refused it. It then waits for the user. */
  problem: z.object({ code: z.string(), message: z.string() }).optional(),
});
export type WaitingItem = z.infer<typeof waitingItem>;

export const OUTBOX_KEY = ['outbox'];

// One key for each item, so that two browser tabs cannot overwrite each other's work.
const keyOf = ({ userId, id }: Pick<WaitingItem, 'userId' | 'id'>) => `outbox:${userId}:${id}`;
const announce = () => queryClient.invalidateQueries({ queryKey: OUTBOX_KEY });

export const findWaiting = (item: Pick<WaitingItem, 'userId' | 'id'>) =>
  readStored(keyOf(item), waitingItem);

export async function listWaiting(userId: string): Promise<WaitingItem[]> {
  const keys = await storedKeys(`outbox:${userId}:`);
  const items = await Promise.all(keys.map(key => readStored(key, waitingItem)));
  return items.filter(item => item !== null).sort((a, b) => a.order - b.order);
}

export async function putWaiting(item: WaitingItem) {
  await writeStored(keyOf(item), item).catch(() => {
    throw new DeviceError(i18next.t('errors.storage'));
  });
  await announce();
}

export async function dropWaiting(item: Pick<WaitingItem, 'userId' | 'id'>) {
  await storage.removeItem(keyOf(item));
  await announce();
}
