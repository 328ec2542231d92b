import type { Platform } from '../platform';

export type Schedule = { everyMinutes: number } | { dailyAtHour: number };

/** Work done in the background at least once, so running it twice must do no harm. */
export interface Job<Payload = void> {
  name: string;
  /** Prague time. After downtime it runs once, not once for each missed slot. */
  schedule?: Schedule;
  /** Work of minutes, which must not hold up mail. */
  slow?: boolean;
  /** Further tries after a throw, from half a minute apart and doubling. 8 unless set. */
  retries?: number;
  run(platform: Platform, payload: Payload, attempt: { isLast: boolean }): Promise<unknown>;
}

export const defineJob = <Payload = void>(job: Job<Payload>): Job<Payload> => job;
