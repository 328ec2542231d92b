import { inArray, sql } from 'drizzle-orm';
import { HOUR_MS, inChunks, type Platform } from '../../platform';
import type { Asker } from './manners';
import { registerAnswers } from './tables';

/** One kind of question that a register answers. */
export interface Source<T> {
  name: string;
  batchSize: number;
  /** Null is "not found". A key that is left out is unknown. */
  ask(asker: Asker, keys: string[]): Promise<Map<string, T | null>>;
}

export interface Known<T> {
  value: T | null;
  checkedAt: Date;
  /** Too old to rely on, and kept because there is nothing newer. */
  stale: boolean;
}

/** A key that is left out is unknown. */
export type Knowledge<T> = Map<string, Known<T>>;
export type Recall = <T>(
  asker: Asker,
  source: Source<T>,
  keys: readonly string[],
) => Promise<Knowledge<T>>;

const FOUND_MS = 24 * HOUR_MS;
// A business that was founded or registered today should not be missing until tomorrow.
const NOT_FOUND_MS = HOUR_MS;

const rowKey = (source: { name: string }, key: string) => `${source.name}:${key}`;

/** Only what is stored, however old. It calls nobody, so it may run inside a transaction. */
export const recallStored: Recall = async <T>(
  { platform }: Asker,
  source: Source<T>,
  keys: readonly string[],
) => {
  const known: Knowledge<T> = new Map();
  for (const part of inChunks([...new Set(keys)])) {
    const rows = await platform.db.statement(tx =>
      tx
        .select()
        .from(registerAnswers)
        .where(
          inArray(
            registerAnswers.key,
            part.map(key => rowKey(source, key)),
          ),
        ),
    );
    for (const { key, value, checkedAt } of rows) {
      const age = platform.clock.now().getTime() - checkedAt.getTime();
      const stale = age > (value === null ? NOT_FOUND_MS : FOUND_MS);
      known.set(key.slice(source.name.length + 1), { value: value as T | null, checkedAt, stale });
    }
  }
  return known;
};

export async function remember<T>(
  platform: Platform,
  source: Source<T>,
  answers: Map<string, T | null>,
): Promise<Date> {
  const checkedAt = platform.clock.now();
  // Sorted, so that two batches which overlap lock their rows in the same order.
  const rows = [...answers.keys()]
    .sort()
    .map(key => ({ key: rowKey(source, key), value: answers.get(key), checkedAt }));
  if (rows.length > 0) {
    await platform.db.statement(tx =>
      tx
        .insert(registerAnswers)
        .values(rows)
        .onConflictDoUpdate({
          target: registerAnswers.key,
          set: { value: sql`excluded.value`, checkedAt },
        }),
    );
  }
  return checkedAt;
}

const needsAsking = <T>(known: Knowledge<T>, keys: string[]) =>
  keys.filter(key => known.get(key)?.stale ?? true);

async function askOnce<T>(asker: Asker, source: Source<T>, keys: string[]): Promise<Knowledge<T>> {
  // Read again: a call that has only just ended may have brought the answer.
  const known = await recallStored(asker, source, keys);
  const missing = needsAsking(known, keys);
  if (missing.length === 0) return known;
  const answers = await source.ask(asker, missing);
  const checkedAt = await remember(asker.platform, source, answers);
  for (const [key, value] of answers) known.set(key, { value, checkedAt, stale: false });
  return known;
}

const inFlight = new WeakMap<Platform, Map<string, Promise<Knowledge<unknown>>>>();

/** Identical questions in flight share one call. */
async function askShared<T>(
  asker: Asker,
  source: Source<T>,
  keys: string[],
): Promise<Knowledge<T>> {
  const flights = inFlight.get(asker.platform) ?? new Map<string, Promise<Knowledge<unknown>>>();
  inFlight.set(asker.platform, flights);
  const own = keys.filter(key => !flights.has(rowKey(source, key)));
  if (own.length > 0) {
    const flight = askOnce(asker, source, own).finally(() =>
      own.forEach(key => flights.delete(rowKey(source, key))),
    );
    for (const key of own) flights.set(rowKey(source, key), flight);
  }
  const landed = await Promise.all(
    new Set(keys.flatMap(key => flights.get(rowKey(source, key)) ?? [])),
  );
  return new Map(landed.flatMap(known => [...known])) as Knowledge<T>;
}

// Not one: in VIES a single state is often down while the others answer.
const MOST_SILENCES = 3;

/** Asks the register, in batches, for whatever is missing or old. One that stays silent is left in peace. */
export const recall: Recall = async (asker, source, keys) => {
  const known = await recallStored(asker, source, keys);
  let silences = 0;
  for (const batch of inChunks(needsAsking(known, [...new Set(keys)]), source.batchSize)) {
    for (const [key, answer] of await askShared(asker, source, batch)) known.set(key, answer);
    silences = needsAsking(known, batch).length === batch.length ? silences + 1 : 0;
    if (silences === MOST_SILENCES) break;
  }
  return known;
};

export const recallOne = async <T>(asker: Asker, source: Source<T>, key: string) =>
  (await recall(asker, source, [key])).get(key);
