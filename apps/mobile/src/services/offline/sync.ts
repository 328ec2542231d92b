import { errorText, isErrorCode, paramNames } from '@haler/contract';
import { ApiError, isUnanswered, send } from '../../api';
import { refreshAll } from '../../api/query-client';
import { currentLanguage } from '../../i18n';
import { store } from '../../store';
import { dropWaiting, findWaiting, listWaiting, putWaiting, type WaitingItem } from './outbox';

type Change = Omit<WaitingItem, 'order' | 'revision' | 'problem'>;

const signedInUser = () => store.getState().session.me?.id;

const paramsOf = (path: string, { id, companyId }: Change) =>
  Object.fromEntries(paramNames(path).map(name => [name, name === 'companyId' ? companyId : id]));

/** A draft for a customer who is still on this device must go after that customer. */
const refersTo = (item: Change, others: readonly WaitingItem[]) =>
  others.some(
    other =>
      other.id !== item.id &&
      other.version === undefined &&
      JSON.stringify(item.body).includes(other.id),
  );

/** A form that stayed open while its record synced still saves as if the record were new. */
const created = new Set<string>();

async function deliver(item: Change & { revision?: number }): Promise<unknown> {
  const { id, create, update, body, version } = item;
  const edit = (from: number) =>
    update &&
    send(update, { params: paramsOf(update.path, item), body: { ...body, version: from } });
  if (version !== undefined || !create) return edit(version ?? 1);
  const repeated = item.revision || created.has(id);
  const answer = await send(create, {
    params: paramsOf(create.path, item),
    body: { ...body, id },
  });
  created.add(id);
  // An earlier try may have arrived without its answer. The server then kept that try's values.
  return repeated && update ? edit(1) : answer;
}

/** Saves on the server, or on this device when the server cannot be reached. Null means it waits. */
export async function saveOrQueue(change: Change): Promise<unknown> {
  const waiting = await listWaiting(change.userId);
  const earlier = waiting.find(item => item.id === change.id);
  const item: WaitingItem = {
    ...change,
    order: earlier?.order ?? Math.max(0, ...waiting.map(one => one.order)) + 1,
    revision: earlier ? earlier.revision + 1 : 0,
  };
  if (!refersTo(item, waiting)) {
    try {
      const saved = await deliver(item);
      if (earlier) await dropWaiting(item);
      return saved;
    } catch (error) {
      if (!(error instanceof ApiError) || (!isUnanswered(error) && error.status !== 401))
        throw error;
    }
  }
  await putWaiting(item);
  return null;
}

function problemOf({ code, message, fields = {} }: ApiError) {
  const details = Object.values(fields)
    .filter(isErrorCode)
    .map(one => errorText(one, currentLanguage()));
  return { code, message: [message, ...new Set(details)].join(' ') };
}

async function sendAll(userId: string) {
  let left = await listWaiting(userId);
  const before = left.length;
  const tried = new Set<string>();
  const next = () =>
    left.find(item => !item.problem && !tried.has(item.id) && !refersTo(item, left));
  for (let item = next(); item && signedInUser() === userId; item = next()) {
    tried.add(item.id);
    const failure = await deliver(item).then(
      () => null,
      (error: unknown) => error,
    );
    // The user may have changed or discarded it while it was on its way.
    const unchanged = (await findWaiting(item))?.revision === item.revision;
    if (failure === null) {
      if (unchanged) await dropWaiting(item);
    } else if (!(failure instanceof ApiError) || [0, 401, 429].includes(failure.status)) break;
    else if (failure.status < 500 && unchanged)
      await putWaiting({ ...item, problem: problemOf(failure) });
    left = await listWaiting(userId);
  }
  if (left.length < before) await refreshAll();
}

let running: Promise<void> | null = null;

/** Sends the signed-in user's waiting work, oldest first. Creates carry their id, so a repeat is safe. */
export function syncWaiting(): Promise<void> {
  const userId = signedInUser();
  if (!userId) return Promise.resolve();
  running ??= sendAll(userId).finally(() => (running = null));
  return running;
}

export async function retryWaiting(item: WaitingItem) {
  await putWaiting({ ...item, problem: undefined });
  await syncWaiting();
}

/** Settles a conflict for this device's values, once the user has asked for that. */
export async function overwriteWith(item: WaitingItem) {
  if (!item.update) return;
  const { path } = item.update;
  const current = (await send({ method: 'GET', path }, { params: paramsOf(path, item) })) as {
    version: number;
  };
  await retryWaiting({ ...item, version: current.version });
}
