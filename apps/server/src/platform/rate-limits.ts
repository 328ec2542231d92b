import { lt, sql } from 'drizzle-orm';
import type { Clock } from './clock';
import { builtOnce } from './database/built-once';
import type { Database } from './database/database';
import { AppError } from './errors';
import { sha256 } from './secrets';
import { rateWindows } from './tables';

export interface RateLimit {
  /** What is limited and for whom, such as `bot:<user id>`. */
  key: string;
  max: number;
  seconds: number;
}

interface Window {
  count: number;
  endsAt: Date;
}

const countInWindow = builtOnce(['key', 'now', 'endsAt'], (tx, { key, now, endsAt }) => {
  const ended = sql`${rateWindows.endsAt} <= ${now}`;
  return tx
    .insert(rateWindows)
    .values({ key, count: 1, endsAt })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        count: sql`case when ${ended} then 1 else ${rateWindows.count} + 1 end`,
        endsAt: sql`case when ${ended} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning();
});

/** Fixed windows, shared by all processes. Count outside a transaction: a rollback would uncount. */
export class RateLimits {
  // The embedded database has one process, and its one connection is better spent on real work.
  readonly #local = new Map<string, Window>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Counts one use. Gives 0 if it is allowed, else the milliseconds until the window ends. */
  async take({ key, max, seconds }: RateLimit): Promise<number> {
    const now = this.clock.now();
    const fresh = { count: 1, endsAt: new Date(now.getTime() + seconds * 1000) };
    const window = this.db.embedded
      ? this.#countHere(key, now, fresh)
      : await this.#countShared(key, now, fresh);
    return window.count <= max ? 0 : Math.max(1, window.endsAt.getTime() - now.getTime());
  }

  async enforce(limit: RateLimit): Promise<void> {
    const wait = await this.take(limit);
    if (wait > 0) throw new AppError('rate_limited', { seconds: Math.ceil(wait / 1000) });
  }

  async forgetEnded(): Promise<void> {
    const now = this.clock.now();
    for (const [key, window] of this.#local) if (window.endsAt < now) this.#local.delete(key);
    await this.db.unrestricted(tx => tx.delete(rateWindows).where(lt(rateWindows.endsAt, now)));
  }

  #countHere(key: string, now: Date, fresh: Window): Window {
    const open = this.#local.get(key);
    const window = open && open.endsAt > now ? { ...open, count: open.count + 1 } : fresh;
    this.#local.set(key, window);
    return window;
  }

  async #countShared(key: string, now: Date, fresh: Window): Promise<Window> {
    const [window = fresh] = await this.db.statement(tx =>
      countInWindow(tx, { key: sha256(key), now: now.toISOString(), endsAt: fresh.endsAt }),
    );
    return window;
  }
}
