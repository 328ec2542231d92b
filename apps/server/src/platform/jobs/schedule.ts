import { addDays } from '@haler/core';
import { sql } from 'drizzle-orm';
import { pragueInstant, type Clock } from '../clock';
import type { Platform } from '../platform';
import { scheduledRuns } from '../tables';
import type { Job, Schedule } from './job';

/** The start of the newest slot that has begun. */
function currentSlot(schedule: Schedule, clock: Clock): Date {
  if ('everyMinutes' in schedule) {
    const length = schedule.everyMinutes * 60_000;
    return new Date(Math.floor(clock.now().getTime() / length) * length);
  }
  const time = `${String(schedule.dailyAtHour).padStart(2, '0')}:00`;
  const today = pragueInstant(clock.today(), time);
  return today <= clock.now() ? today : pragueInstant(addDays(clock.today(), -1), time);
}

/** Every process calls this; the one that moves a job's slot forward queues it. */
export async function queueScheduled(
  { db, clock, jobs }: Platform,
  all: Job<never>[],
): Promise<void> {
  const slots = all.flatMap(({ name, schedule }) =>
    schedule ? [{ name, slot: currentSlot(schedule, clock).toISOString() }] : [],
  );
  await db.unrestricted(async tx => {
    const moved = await tx
      .insert(scheduledRuns)
      .values(slots)
      .onConflictDoUpdate({
        target: scheduledRuns.name,
        set: { slot: sql`excluded.slot` },
        setWhere: sql`${scheduledRuns.slot} < excluded.slot`,
      })
      .returning();
    for (const job of all.filter(({ name }) => moved.some(row => row.name === name)))
      await jobs.enqueue(job as Job, undefined);
  });
}
