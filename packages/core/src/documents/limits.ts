import { addDays, addMonths, makeDay, yearOf, yearPeriod, type Day, type Period } from '../dates';
import { addWorkingDays } from '../holidays';
import { sumBy, type Minor } from '../money';

/** VAT Act §6: above the first a business is a payer from next year, above the second at once. */
const VAT_TURNOVER_LIMIT = 200_000_000;
const VAT_TURNOVER_UPPER_LIMIT = 253_650_000;
/** Income Tax Act §10(3)(a): exactly this much is still exempt; above it, all is taxed. */
const OCCASIONAL_INCOME_LIMIT = 5_000_000;

export interface DayAmount {
  day: Day;
  amount: Minor;
}

export interface LimitMeter extends Period {
  amount: Minor;
  limit: Minor;
  level: 'ok' | 'warning' | 'alert';
}

const within = (days: readonly DayAmount[], { from, to }: Period) =>
  days.filter(({ day }) => day >= from && day <= to);

function turnoverMeter(days: readonly DayAmount[], period: Period, alertFrom: Minor): LimitMeter {
  const amount = sumBy(within(days, period), one => one.amount);
  const level =
    amount >= alertFrom ? 'alert' : amount * 5 >= VAT_TURNOVER_LIMIT * 4 ? 'warning' : 'ok';
  return { ...period, amount, limit: VAT_TURNOVER_LIMIT, level };
}

/** The first day on which the running total is above the limit. */
function exceededOn(days: readonly DayAmount[], limit: Minor): Day | null {
  let running = 0;
  const inOrder = [...days].sort((a, b) => a.day.localeCompare(b.day));
  return inOrder.find(({ amount }) => (running += amount) > limit)?.day ?? null;
}

/** §6 and §94, in force since 2025. Who has applied already has ten more days from the upper limit. */
function dutyToRegister(days: readonly DayAmount[], year: number, hasApplied: boolean) {
  const ofYear = within(days, yearPeriod(year));
  const first = exceededOn(ofYear, VAT_TURNOVER_LIMIT);
  if (!first) return null;
  const upper = exceededOn(ofYear, VAT_TURNOVER_UPPER_LIMIT);
  const payerFrom = upper ? addDays(upper, 1) : makeDay(year + 1, 1, 1);
  return {
    exceededOn: first,
    applyBy: addWorkingDays((hasApplied && upper) || first, 10),
    payerFrom,
  };
}

/** `days` is the turnover of each day since the start of last year. */
export function vatTurnoverWatch(days: readonly DayAmount[], today: Day, hasApplied = false) {
  const year = yearOf(today);
  const twelveMonths = { from: addDays(addMonths(today, -12), 1), to: today };
  return {
    rolling: turnoverMeter(days, twelveMonths, VAT_TURNOVER_LIMIT),
    calendarYear: turnoverMeter(days, yearPeriod(year), VAT_TURNOVER_LIMIT + 1),
    // Last year's turnover still binds someone who has not registered.
    mustRegister:
      dutyToRegister(days, year - 1, hasApplied) ?? dutyToRegister(days, year, hasApplied),
  };
}

export function occasionalIncomeMeter(amount: Minor, year: number): LimitMeter {
  const limit = OCCASIONAL_INCOME_LIMIT;
  const level = amount > limit ? 'alert' : amount === limit ? 'warning' : 'ok';
  return { ...yearPeriod(year), amount, limit, level };
}
