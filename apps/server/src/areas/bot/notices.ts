import {
  addDays,
  fill,
  formatDay,
  formatMoney,
  type Translated,
  type UiLanguage,
} from '@haler/core';
import { and, eq, ne } from 'drizzle-orm';
import { v5 as uuidFrom } from 'uuid';
import {
  defineJob,
  emit,
  forEachCompany,
  onAll,
  openScope,
  type Platform,
  type Scope,
} from '../../platform';
import { members, users } from '../../platform/access/tables';
import { documentPaid } from '../documents/events';
import { listTodos } from '../todos';
import { botNotice } from './events';
import { emptyState } from './state';
import { appPlace, conversationIdOf } from './store';
import { botConversations, botPreferences, botTurns } from './tables';
import { TEXTS } from './texts';

/** A deadline is announced this many days ahead, and on its day. */
const DAYS_AHEAD = 3;

export async function wantsNotices(platform: Platform, userId: string): Promise<boolean> {
  const [row] = await platform.db.statement(tx =>
    tx.select().from(botPreferences).where(eq(botPreferences.userId, userId)),
  );
  return row?.notices ?? false;
}

export async function setNotices(
  platform: Platform,
  userId: string,
  notices: boolean,
): Promise<void> {
  await platform.db.statement(tx =>
    tx
      .insert(botPreferences)
      .values({ userId, notices })
      .onConflictDoUpdate({ target: botPreferences.userId, set: { notices } }),
  );
}

const listeners = (platform: Platform, companyId?: string) =>
  platform.db.statement(tx =>
    tx
      .select({ userId: members.userId, companyId: members.companyId, language: users.uiLanguage })
      .from(botPreferences)
      .innerJoin(members, eq(members.userId, botPreferences.userId))
      .innerJoin(users, eq(users.id, members.userId))
      .where(
        and(
          eq(botPreferences.notices, true),
          ne(members.role, 'accountant'),
          companyId ? eq(members.companyId, companyId) : undefined,
        ),
      ),
  );

async function deliver(
  scope: Scope,
  userId: string,
  language: UiLanguage,
  key: string,
  text: string,
) {
  const { platform, companyId } = scope;
  const conversationId = conversationIdOf(appPlace(userId, companyId));
  const id = uuidFrom(`notice:${key}`, conversationId);
  await platform.db.unrestricted(async tx => {
    await tx
      .insert(botConversations)
      .values({ id: conversationId, userId, companyId, language, state: emptyState() })
      .onConflictDoNothing();
    const added = await tx
      .insert(botTurns)
      .values({ id, conversationId, companyId, at: platform.clock.now(), replies: [{ text }] })
      .onConflictDoNothing()
      .returning({ id: botTurns.id });
    if (added.length > 0) await emit(scope, botNotice, { id, userId, text });
  });
}

export interface Notice {
  /** Names the occasion; a notice with the same key is not sent again. */
  key: string;
  text: Translated | ((language: UiLanguage) => string);
}

/** Tells the company's owner and members who have turned notices on. Safe inside a transaction. */
export async function sendNotice(scope: Scope, ...notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  for (const { userId, language } of await listeners(scope.platform, scope.companyId)) {
    for (const { key, text } of notices) {
      await deliver(
        scope,
        userId,
        language,
        key,
        typeof text === 'function' ? text(language) : text[language],
      );
    }
  }
}

/** A statement that settles more invoices than this is announced in one message. */
const MOST_ANNOUNCED = 5;

/** A payment that the user has just marked by hand is no news. */
export const announcePayments = onAll(documentPaid, async (scope, events) => {
  const notices = events
    .filter(({ cause, payment }) => cause === 'payment' && payment?.source !== 'manual')
    .map(({ document: { id, number, customerName, totalGross, currency } }) => ({
      key: `paid:${id}`,
      text: (language: UiLanguage) =>
        fill(TEXTS.noticePaid[language], {
          number,
          name: customerName ?? '',
          amount: formatMoney(totalGross, currency, language, { short: true }),
        }),
    }));
  if (notices.length <= MOST_ANNOUNCED) return sendNotice(scope, ...notices);
  await sendNotice(scope, {
    key: notices.map(notice => notice.key).join(),
    text: language => fill(TEXTS.noticeManyPaid[language], { count: notices.length }),
  });
});

export const announceDeadlines = defineJob({
  name: 'bot-deadlines',
  schedule: { dailyAtHour: 8 },
  slow: true,
  async run(platform) {
    const all = await listeners(platform);
    await forEachCompany(
      platform,
      all.map(one => one.companyId),
      async company => {
        const today = company.today();
        for (const { userId, language } of all.filter(one => one.companyId === company.companyId)) {
          const scope = await openScope(platform, {
            userId,
            companyId: company.companyId,
            via: 'bot',
          });
          for (const { id, title, reason, dueDate } of await listTodos(scope)) {
            if (dueDate !== today && dueDate !== addDays(today, DAYS_AHEAD)) continue;
            const text = fill(TEXTS.noticeDeadline[language], {
              title,
              reason,
              date: formatDay(dueDate, language),
            });
            await deliver(scope, userId, language, `${id}:${today}`, text);
          }
        }
      },
    );
  },
});
