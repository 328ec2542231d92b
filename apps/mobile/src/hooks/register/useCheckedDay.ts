import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { useFormat } from '..';

/** Words the day, in Prague, on which a register gave an answer. */
export function useCheckedDay() {
  const format = useFormat();
  return (instant: string) => format.day(formatInTimeZone(instant, 'Europe/Prague', 'yyyy-MM-dd'));
}
