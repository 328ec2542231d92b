import type { Day } from '@haler/core';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const PRAGUE = 'Europe/Prague';

export const pragueDay = (instant: Date): Day => formatInTimeZone(instant, PRAGUE, 'yyyy-MM-dd');

/** The instant when Prague's clocks show `time` on `day`. */
export const pragueInstant = (day: Day, time = '00:00') => fromZonedTime(`${day}T${time}`, PRAGUE);

export class Clock {
  #offset = 0;
  #known = { minute: NaN, day: '' };

  now(): Date {
    return new Date(Date.now() + this.#offset);
  }

  /** Prague's day, wherever the server or the user is. */
  today(): Day {
    const now = this.now();
    const minute = Math.floor(now.getTime() / 60_000);
    if (minute !== this.#known.minute) this.#known = { minute, day: pragueDay(now) };
    return this.#known.day;
  }

  /** For tests and the demo's past: runs on from an instant, or from noon of a day. */
  set(moment: Date | Day): void {
    const instant = typeof moment === 'string' ? pragueInstant(moment, '12:00') : moment;
    this.#offset = instant.getTime() - Date.now();
  }

  reset(): void {
    this.#offset = 0;
  }
}
