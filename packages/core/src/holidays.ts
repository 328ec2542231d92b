import { addDays, makeDay, weekday, yearOf, type Day } from './dates';

// Act 245/2000. A holiday on a weekend gives no day off in its place.
// prettier-ignore
const FIXED = ['01-01', '05-01', '05-08', '07-05', '07-06', '09-28', '10-28', '11-17', '12-24', '12-25', '12-26'];
const FIRST_GOOD_FRIDAY_YEAR = 2016;

/** Gauss's rule for the Gregorian calendar, in Lichtenberg's form. */
export function easterSunday(year: number): Day {
  const century = Math.floor(year / 100);
  const leapShift = Math.floor((3 * century + 3) / 4);
  const golden = year % 19;
  const moon = (19 * golden + 15 + leapShift - Math.floor((8 * century + 13) / 25)) % 30;
  const fullMoon = 21 + moon - Math.floor((moon + Math.floor(golden / 11)) / 29);
  const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - leapShift) % 7);
  return addDays(makeDay(year, 3, 1), fullMoon + 6 - ((fullMoon - firstSunday) % 7));
}

function isHoliday(day: Day): boolean {
  if (FIXED.includes(day.slice(5))) return true;
  const year = yearOf(day);
  const easter = easterSunday(year);
  return (
    day === addDays(easter, 1) || (year >= FIRST_GOOD_FRIDAY_YEAR && day === addDays(easter, -2))
  );
}

export const isWorkingDay = (day: Day) => weekday(day) <= 5 && !isHoliday(day);

/** The day itself if it is a working day, else the next one that is. */
export const shiftToWorkingDay = (day: Day): Day =>
  isWorkingDay(day) ? day : shiftToWorkingDay(addDays(day, 1));

/** The `count`-th working day after `day`, or before it for a negative count. */
export function addWorkingDays(day: Day, count: number): Day {
  let result = day;
  for (let left = Math.abs(count); left > 0;) {
    result = addDays(result, Math.sign(count));
    if (isWorkingDay(result)) left--;
  }
  return result;
}
