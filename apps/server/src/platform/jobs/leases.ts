// A running job shows a sign of life every few seconds, so one that has gone quiet was cut off:
// its process died, or the database went away before it could be marked as done.
import type { Database } from '../database/database';

export const BEAT_MS = 10_000;
const QUIET_SECONDS = 30;

interface Taken {
  name: string;
  id: string;
  retryCount: number;
}

/** Each taking raises the count, so it tells this run from a later one. */
const THIS_RUN = "name = $1 and id = $2 and retry_count = $3 and state = 'active'";

/**
 * Runs `work` unless the job has been settled or handed on. The lock keeps a second run waiting
 * while the first is in a process that has only stalled; the beat outlives a lost lock.
 */
export async function whileLeased(db: Database, job: Taken, work: () => Promise<void>) {
  const values = [job.name, job.id, job.retryCount];
  const renew = () =>
    db.query(`update pgboss.job set started_on = now() where ${THIS_RUN}`, values);
  const beat = setInterval(() => void renew().catch(() => undefined), BEAT_MS);
  try {
    await db.exclusively(`job ${job.id}`, async () => {
      if ((await db.query(`select 1 from pgboss.job where ${THIS_RUN}`, values)).length > 0)
        await work();
    });
  } finally {
    clearInterval(beat);
  }
}

/** A cut-off last try gets one more. Past that the queue fails it, since it may be what kills. */
export async function resumeQuietJobs(db: Database): Promise<void> {
  await db.query(`
    update pgboss.job set state = 'retry' where state = 'active' and retry_count <= retry_limit
      and started_on < now() - interval '${QUIET_SECONDS} seconds'`);
}
