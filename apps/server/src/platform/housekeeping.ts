import type { Area } from './area';
import { defineJob } from './jobs/job';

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

const vacuum = defineJob({
  name: 'vacuum',
  schedule: { dailyAtHour: 3 },
  async run({ db }) {
    if (db.embedded) await db.query('vacuum analyze');
  },
});

export const housekeeping: Area = { jobs: [forgetRateWindows, checkpoint, vacuum] };
