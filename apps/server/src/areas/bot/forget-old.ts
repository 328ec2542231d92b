import { lt } from 'drizzle-orm';
import { defineJob } from '../../platform';
import { botTurns } from './tables';

const KEPT_MS = 366 * 24 * 3_600_000;

/** Messages hold names and sums, and the books do not depend on them. */
export const forgetOldTurns = defineJob({
  name: 'bot-forget-old',
  schedule: { dailyAtHour: 3 },
  run: ({ db, clock }) =>
    db.statement(tx =>
      tx.delete(botTurns).where(lt(botTurns.at, new Date(clock.now().getTime() - KEPT_MS))),
    ),
});
