// The books catch up when they are read, so issuing and paying never wait for them, and records
// from before they were started need no path of their own. What takes long goes on in a job.
import { eq } from 'drizzle-orm';
import { AppError, defineJob, forEachCompany, found, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { findBooks } from './books';
import { forgetChanges, nextChanges, queueAllChanged } from './changes';
import { postChanged } from './post-changed';
import { sourcesOf, vatStamp } from './sources';
import { ledgerBooks, type Books } from './tables';

/** A reader waits this long, well within the app's time-out. */
const READER_MS = 5000;
/** A server that is stopping waits for the turn under way. */
const TURN_MS = 3000;
/** After this long with no turn, the job is taken to be lost and a reader starts another. */
const SILENCE_MS = 5 * 60_000;

const update = (scope: Scope, values: Partial<Books>) =>
  scope.transact(tx =>
    tx.update(ledgerBooks).set(values).where(eq(ledgerBooks.companyId, scope.companyId)),
  );

const handOver = (scope: Scope, after: number) =>
  scope.transact(async () => {
    const { platform, companyId } = scope;
    await update(scope, { busyUntil: new Date(platform.clock.now().getTime() + SILENCE_MS) });
    await platform.jobs.enqueue(catchUpInTurns, { companyId, after });
  });

/** Gives how many records wait for a rate, or null if time ran out and the job goes on. */
async function postQueue(scope: Scope, forMs: number, after = 0): Promise<number | null> {
  const deadline = performance.now() + forMs;
  const books = found(await findBooks(scope));
  const { vatHistory } = await getCompany(scope);
  const sources = sourcesOf(vatHistory);
  if (books.queuedFor !== vatStamp(vatHistory)) {
    for (const source of sources) await queueAllChanged(scope, source);
    await update(scope, { queuedFor: vatStamp(vatHistory) });
  }

  const waiting = new Set<string>();
  let changes = await nextChanges(scope, after);
  while (changes.length > 0) {
    const unsettled = new Set<string>();
    for (const source of sources) {
      const ids = changes.filter(one => one.kind === source.kind).map(one => one.sourceId);
      if (ids.length === 0) continue;
      const { withoutRate, provisional } = await postChanged(scope, source, ids);
      for (const id of withoutRate) waiting.add(id);
      for (const id of [...withoutRate, ...provisional]) unsettled.add(id);
    }
    await forgetChanges(
      scope,
      changes.filter(one => !unsettled.has(one.sourceId)),
    );
    const { seq } = found(changes.at(-1));
    changes = await nextChanges(scope, seq);
    if (changes.length > 0 && performance.now() > deadline) {
      await handOver(scope, seq);
      return null;
    }
  }
  if (books.busyUntil) await update(scope, { busyUntil: null });
  return waiting.size;
}

const alone = <T>({ platform, companyId }: Scope, work: () => Promise<T>) =>
  platform.db.exclusively(`ledger-catch-up:${companyId}`, work);

export const catchUpInTurns = defineJob<{ companyId: string; after: number }>({
  name: 'ledger-catch-up',
  slow: true,
  run: (platform, { companyId, after }): Promise<void> =>
    forEachCompany(platform, [companyId], scope =>
      alone(scope, () => postQueue(scope, TURN_MS, after)),
    ),
});

/**
 * Gives how many records wait for an exchange rate, and refuses while the books are half posted.
 * It may ask ČNB, so never inside a transaction.
 */
export async function catchUp(scope: Scope, forMs = READER_MS): Promise<number> {
  const waiting = await alone(scope, async () => {
    const books = await findBooks(scope);
    if (!books) return 0;
    const isBusy = books.busyUntil && books.busyUntil > scope.platform.clock.now();
    return isBusy ? null : postQueue(scope, forMs);
  });
  if (waiting === null) throw new AppError('ledger_catching_up');
  return waiting;
}

export async function requireComplete(scope: Scope) {
  if ((await catchUp(scope)) > 0) throw new AppError('ledger_rates_missing');
}
