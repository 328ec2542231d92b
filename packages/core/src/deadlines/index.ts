// When an official letter counts as delivered, and the day on which a period in it ends.
import { addDays, addMonths, type Day } from '../dates';
import { addWorkingDays, shiftToWorkingDay } from '../holidays';

export const PERIOD_UNITS = ['days', 'workingDays', 'weeks', 'months'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** The Tax Code counts weeks and months a day longer than every other law does. */
export type Procedure = 'tax' | 'general';

export interface Span {
  count: number;
  unit: PeriodUnit;
}

/** A time limit as a letter states it. */
export type Term =
  | { date: Day }
  | (Span & {
      procedure: Procedure;
      /** What starts the period: one of the letter's two days, or the end of another term. */
      from: 'delivery' | 'arrival' | Term;
      /** A limit in hours, rounded down to days. It does not move off a weekend. */
      unshifted?: boolean;
    });

export interface LetterDays {
  /** Dodání: the message landed in the box. */
  arrived: Day;
  /** Doručení: it was legally served. */
  delivered: Day;
}

const DAYS_TO_FICTION = 10;

/** The first sign-in after arrival, or the tenth day if that is earlier (Act 300/2008, § 17). */
export function deliveryDay(arrived: Day, signedIn: Day | null): Day {
  const fiction = shiftToWorkingDay(addDays(arrived, DAYS_TO_FICTION));
  return signedIn !== null && signedIn < fiction ? signedIn : fiction;
}

/** Tax Code § 33 and Administrative Code § 40. The day of the event is never counted. */
export function periodEnd(event: Day, { count, unit }: Span, procedure: Procedure): Day {
  if (unit === 'workingDays') return addWorkingDays(event, count);
  if (unit === 'days') return shiftToWorkingDay(addDays(event, count));
  const start = procedure === 'tax' ? addDays(event, 1) : event;
  return shiftToWorkingDay(unit === 'weeks' ? addDays(start, 7 * count) : addMonths(start, count));
}

/** A date that the letter names is kept as written, even on a weekend. */
export function termEnd(term: Term, days: LetterDays): Day {
  if ('date' in term) return term.date;
  const { from } = term;
  const event =
    from === 'delivery' ? days.delivered : from === 'arrival' ? days.arrived : termEnd(from, days);
  return term.unshifted ? addDays(event, term.count) : periodEnd(event, term, term.procedure);
}

/** A payment must be credited by the deadline, so it should leave two working days before. */
export const payByDay = (deadline: Day): Day => addWorkingDays(deadline, -2);
