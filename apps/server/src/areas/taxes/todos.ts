import type { Todo } from '@haler/contract/todos';
import { addDays, scale, yearOf, yearPeriod } from '@haler/core';
import { TAX_FORMS } from '@haler/core/taxes';
import { and, between, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { getCompany } from '../companies';
import { dailySums, documents } from '../documents/tables';
import { readCalendar, type CalendarEntry } from './dates';
import { readOutdated } from './filings';
import { bandWarning } from './flat-status';
import { formLink } from './forms/draft';
import { getProfile } from './profile';
import { wordsIn, type Words } from './texts';

/** Older overdue entries are on the Taxes screen. */
const DAYS_BACK = 90;
const DAYS_AHEAD = 21;
const URGENT_DAYS = 5;

function dateTodo(
  words: Words,
  today: string,
  { kind, period, dueDate, amount, provisional, profileSaved }: CalendarEntry,
): Todo {
  const form = TAX_FORMS.find(one => one === kind);
  const pay =
    amount === null
      ? words.say('openToSee')
      : words.say(provisional || !profileSaved ? 'payAbout' : 'payExactly', {
          amount: words.money(amount),
        });
  return {
    id: `tax:${kind}:${period}`,
    icon: 'tax',
    dueDate,
    urgency: dueDate <= addDays(today, URGENT_DAYS) ? 'high' : 'normal',
    title: words.eventTitle(kind, period),
    reason: kind === 'flatNotice' ? words.say('flatNoticeReason') : pay,
    link: form ? formLink({ form, period }) : '/taxes',
  };
}

/** From the kept daily sums, so other currencies count at the rate of their latest document. */
async function roughIncome(scope: Scope, year: number) {
  const { from, to } = yearPeriod(year);
  const rows = await scope.transact(tx =>
    tx
      .select({
        currency: dailySums.currency,
        amount: sql`sum(${dailySums.amount})`.mapWith(Number),
      })
      .from(dailySums)
      .where(
        and(
          eq(dailySums.companyId, scope.companyId),
          eq(dailySums.measure, 'received'),
          between(dailySums.day, from, to),
        ),
      )
      .groupBy(dailySums.currency),
  );
  let income = 0;
  for (const { currency, amount } of rows)
    income += currency === 'CZK' ? amount : scale(amount, await latestRate(scope, currency));
  return income;
}

async function latestRate(scope: Scope, currency: string) {
  const [row] = await scope.transact(tx =>
    tx
      .select({ frozen: documents.frozen })
      .from(documents)
      .where(
        and(
          eq(documents.companyId, scope.companyId),
          eq(documents.currency, currency),
          isNotNull(documents.number),
        ),
      )
      .orderBy(desc(documents.issueDate), desc(documents.seq))
      .limit(1),
  );
  return row?.frozen?.exchangeRate?.rate ?? 0;
}

export async function taxTodos(scope: Scope): Promise<Todo[]> {
  const words = wordsIn(scope.actor.language);
  const today = scope.today();
  const year = yearOf(today);
  const company = await getCompany(scope);
  const [from, to] = [addDays(today, -DAYS_BACK), addDays(today, DAYS_AHEAD)];
  const entries = await readCalendar(
    scope,
    company,
    yearOf(to) > year ? [year - 1, year, year + 1] : [year - 1, year],
  );
  const todos = entries
    .filter(
      ({ state, dueDate, kind }) =>
        dueDate >= from &&
        dueDate <= to &&
        (state === 'upcoming' || (state === 'overdue' && kind !== 'flatNotice')),
    )
    .map(entry => dateTodo(words, today, entry));

  for (const key of await readOutdated(scope)) {
    const title = words.title(key.form, key.period);
    todos.push({
      id: `tax:changed:${key.form}:${key.period}`,
      icon: 'tax',
      urgency: 'high',
      title,
      reason: words.say('changedSince'),
      dueDate: null,
      link: formLink(key),
    });
  }
  const { profile } = await getProfile(scope, year, company);
  if (profile.regime === 'flat' && bandWarning(words, profile, await roughIncome(scope, year)))
    todos.push({
      id: `tax:band:${year}`,
      icon: 'tax',
      urgency: 'normal',
      title: words.say('bandTitle'),
      reason: words.say('bandReason'),
      dueDate: null,
      link: '/taxes',
    });
  return todos;
}
