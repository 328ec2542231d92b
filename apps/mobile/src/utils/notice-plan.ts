import type { DocumentRow } from '@haler/contract/documents';
import type { Todo } from '@haler/contract/todos';
import { addDays, formatDay, type Day } from '@haler/core';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import i18next from 'i18next';
import { currentLanguage } from '../i18n';

export interface Notice {
  id: string;
  day: Day;
  /** Nine in the morning of that day in Prague, in milliseconds. */
  at: number;
  title: string;
  body: string;
  link: string;
}

const DAYS_AHEAD = [3, 0];
/** iOS keeps 64 scheduled notices, and Android's library 50. */
const MAX_NOTICES = 48;

interface Sources {
  companyId: string;
  today: Day;
  todos: readonly Todo[];
  unpaid: readonly Pick<DocumentRow, 'id' | 'number' | 'dueDate'>[];
}

/** A notice before each deadline and on its day, and one when an invoice turns overdue. Soonest first. */
export function planNotices({ companyId, today, todos, unpaid }: Sources): Notice[] {
  const deadlines = todos.flatMap(({ id, title, dueDate, link }) =>
    dueDate === null
      ? []
      : DAYS_AHEAD.map(ahead => ({
          id: `${id}:${dueDate}:${ahead}`,
          day: addDays(dueDate, -ahead),
          title,
          body:
            ahead === 0
              ? i18next.t('overview:notices.dueToday')
              : i18next.t('overview:notices.dueOn', { day: formatDay(dueDate, currentLanguage()) }),
          link,
        })),
  );
  const overdue = unpaid.flatMap(({ id, number, dueDate }) =>
    dueDate
      ? {
          id: `overdue:${id}`,
          day: addDays(dueDate, 1),
          title: i18next.t('overview:notices.overdue', { number }),
          body: i18next.t('overview:notices.overdueHint'),
          link: `/documents/${id}`,
        }
      : [],
  );
  return [...deadlines, ...overdue]
    .filter(notice => notice.day >= today)
    .sort((a, b) => (a.day < b.day ? -1 : Number(a.day > b.day)))
    .slice(0, MAX_NOTICES)
    .map(notice => ({
      ...notice,
      at: fromZonedTime(`${notice.day}T09:00:00`, 'Europe/Prague').getTime(),
      link: `${notice.link}${notice.link.includes('?') ? '&' : '?'}company=${companyId}`,
    }));
}
