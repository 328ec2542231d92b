import { dehydrate, hydrate, type DehydratedState } from '@tanstack/react-query';
import { queryClient } from '../../api/query-client';
import { storage, storedKeys } from '../device/storage';

/** Raise it when an answer changes shape, so that no screen reads an old one. */
const SHAPE = 2;
/** Android cannot read back a stored value of more than 2 MB, and a letter takes up to 3 bytes. */
const MAX_LETTERS = 600_000;
const WRITE_DELAY_MS = 300;

let stop = () => {};

/** The most recently loaded answers that fit. */
function snapshot(): string {
  let room = MAX_LETTERS;
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: query => query.meta?.keep === true && query.state.data !== undefined,
  });
  const kept = queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A failed refresh leaves good data behind, and a restored answer is always asked for again.
    .map(query =>
      JSON.stringify({
        ...query,
        state: {
          ...query.state,
          status: 'success',
          error: null,
          fetchFailureReason: null,
          isInvalidated: true,
        },
      }),
    )
    .filter(text => text.length <= room && (room -= text.length) >= 0);
  return `[${kept.join()}]`;
}

/** Brings back this user's stored answers, and keeps storing them. */
export async function openCache(userId: string) {
  stop();
  const key = `cache:${userId}:${SHAPE}`;
  // The cache is only a copy: when it cannot be read or written, answers are loaded again.
  const queries: DehydratedState['queries'] = await storage
    .getItem(key)
    .then(text => JSON.parse(text ?? '[]'))
    .catch(() => []);
  hydrate(queryClient, { mutations: [], queries });
  storedKeys(`cache:${userId}:`)
    .then(keys => storage.removeMany(keys.filter(old => old !== key)))
    .catch(() => {});

  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      storage.setItem(key, snapshot()).catch(() => {});
    }, WRITE_DELAY_MS);
  });
  stop = () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export async function eraseCache() {
  stop();
  queryClient.clear();
  await storage.removeMany(await storedKeys('cache:'));
}
