import type { Todo } from '@haler/contract/todos';
import { addDays, fill, formatDay, type Day, type Translated, type UiLanguage } from '@haler/core';
import { eq } from 'drizzle-orm';
import { defineJob, getUser, type Platform, type Scope } from '../../platform';
import { closings } from './tables';

const LINK = '/settings/close-account';
const REMINDER_DAYS = 3;

const TEXTS = {
  account: {
    en: 'Your Haler account will be deleted on {date}',
    cs: 'Váš účet Haler bude smazán {date}',
    uk: 'Ваш обліковий запис Haler буде видалено {date}',
    ru: 'Ваша учётная запись Haler будет удалена {date}',
  },
  choice: {
    en: 'Your companies and all their documents go with it. Until then you can export them, or keep the account.',
    cs: 'Spolu s ním zmizí vaše firmy i všechny jejich doklady. Do té doby je můžete exportovat, nebo si účet ponechat.',
    uk: 'Разом із ним зникнуть ваші компанії та всі їхні документи. До того часу їх можна експортувати або залишити обліковий запис.',
    ru: 'Вместе с ней исчезнут ваши компании и все их документы. До этого их можно экспортировать или оставить учётную запись.',
  },
  company: {
    en: 'This company will be deleted on {date}',
    cs: 'Tato firma bude smazána {date}',
    uk: 'Цю компанію буде видалено {date}',
    ru: 'Эта компания будет удалена {date}',
  },
  others: {
    en: 'Its owner is closing their account. Export what you need before then.',
    cs: 'Její vlastník ruší svůj účet. Co potřebujete, si do té doby exportujte.',
    uk: 'Її власник закриває свій обліковий запис. Експортуйте потрібне до того часу.',
    ru: 'Её владелец закрывает свою учётную запись. Экспортируйте нужное до этого дня.',
  },
} satisfies Record<string, Translated>;

const dated = (text: Translated, day: Day, language: UiLanguage) =>
  fill(text[language], { date: formatDay(day, language) });

export const deletionDay = async ({ db }: Platform, userId: string) =>
  (await db.statement(tx => tx.select().from(closings).where(eq(closings.userId, userId))))[0]
    ?.deleteOn ?? null;

export const mailClosing = defineJob<{ userId: string }>({
  name: 'mail-closing',
  async run(platform, { userId }) {
    const day = await deletionDay(platform, userId);
    if (!day) return;
    const { email, uiLanguage } = await getUser(platform, userId);
    const subject = dated(TEXTS.account, day, uiLanguage);
    const text = `${subject}\n\n${TEXTS.choice[uiLanguage]}\n\n${platform.urls.public}${LINK}`;
    await platform.mailer.send({ to: [email], subject, text });
  },
});

export const remindOfClosing = defineJob({
  name: 'remind-of-closing',
  schedule: { dailyAtHour: 8 },
  run: ({ db, clock, jobs }) =>
    db.unrestricted(async tx => {
      const soon = eq(closings.deleteOn, addDays(clock.today(), REMINDER_DAYS));
      for (const closing of await tx.select().from(closings).where(soon))
        await jobs.enqueue(mailClosing, closing);
    }),
});

export async function closingTodos({ platform, ownerId, actor }: Scope): Promise<Todo[]> {
  const dueDate = await deletionDay(platform, ownerId);
  if (!dueDate) return [];
  const isOwn = actor.userId === ownerId;
  return [
    {
      id: 'closing',
      icon: 'company',
      urgency: 'high',
      title: dated(isOwn ? TEXTS.account : TEXTS.company, dueDate, actor.language),
      reason: (isOwn ? TEXTS.choice : TEXTS.others)[actor.language],
      dueDate,
      link: isOwn ? LINK : '/settings/export',
    },
  ];
}
