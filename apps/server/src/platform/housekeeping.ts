import type { Area } from './area';
import { defineJob } from './jobs/job';
import type { Platform } from './platform';

const forgetRateWindows = defineJob({
  name: 'forget-rate-windows',
  schedule: { everyMinutes: 10 },
  run: platform => platform.limits.forgetEnded(),
});

// The embedded database has no background processes, so it grows without bound unless we do these.
const checkpoint = defineJob({
  name: 'checkpoint',
  schedule: { everyMinutes: 5 },
  async run({ db }) {
    if (db.embedded) await db.query('checkpoint');
  },
});

/** Plans are chosen by statistics, and those of a table that has since doubled mislead. Gives those tables. */
export async function analyzeGrownTables({ db }: Platform): Promise<string[]> {
  if (!db.embedded) return [];
  const grown = await db.query(`
    select quote_ident(relname) as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and pg_relation_size(oid) / current_setting('block_size')::int > 2 * greatest(relpages, 5)`);
  const names = grown.map(table => String(table.name));
  for (const name of names) await db.query(`analyze ${name}`);
  return names;
}

const analyze = defineJob({
  name: 'analyze',
  schedule: { everyMinutes: 5 },
  run: analyzeGrownTables,
});

const vacuum = defineJob({
  name: 'vacuum',
  schedule: { dailyAtHour: 3 },
  async run({ db }) {
    if (db.embedded) await db.query('vacuum analyze');
  },
});

export const housekeeping: Area = { jobs: [forgetRateWindows, checkpoint, analyze, vacuum] };
