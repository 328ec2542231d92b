import { PLAN_NAMES } from '@haler/contract/plans';
import type { Todo } from '@haler/contract/todos';
import { daysBetween, fill, type Translated } from '@haler/core';
import { eq } from 'drizzle-orm';
import { defineJob, getUser, type Platform, type Scope } from '../../platform';
import { planLapses } from './tables';

const LINK = '/settings/plan';
const SHOWN_DAYS = 30;

const TEXTS = {
  ended: {
    en: 'Your {plan} plan has ended',
    cs: 'Váš tarif {plan} skončil',
    uk: 'Ваш тариф {plan} закінчився',
    ru: 'Ваш тариф {plan} закончился',
  },
  kept: {
    en: 'Its paid features have stopped. Nothing was deleted, and you can still read and export everything.',
    cs: 'Jeho placené funkce se zastavily. Nic se nesmazalo a vše můžete dál číst i exportovat.',
    uk: 'Його платні функції зупинено. Нічого не видалено, усе можна й далі читати та експортувати.',
    ru: 'Его платные функции остановлены. Ничего не удалено, всё можно по-прежнему читать и экспортировать.',
  },
  paused: {
    en: 'This company is read-only for now',
    cs: 'Tato firma je nyní jen ke čtení',
    uk: 'Ця компанія зараз доступна лише для читання',
    ru: 'Эта компания сейчас доступна только для чтения',
  },
  companies: {
    en: 'Your plan covers only your oldest company. Team covers three.',
    cs: 'Váš tarif pokrývá jen vaši nejstarší firmu. Tarif Team pokrývá tři.',
    uk: 'Ваш тариф охоплює лише вашу найпершу компанію. Team охоплює три.',
    ru: 'Ваш тариф покрывает только вашу самую первую компанию. Team покрывает три.',
  },
  members: {
    en: 'You can make changes again once its owner renews the Team plan.',
    cs: 'Změny budete moci provádět, jakmile vlastník obnoví tarif Team.',
    uk: 'Ви зможете вносити зміни, щойно власник поновить тариф Team.',
    ru: 'Вы сможете вносить изменения, как только владелец возобновит тариф Team.',
  },
} satisfies Record<string, Translated>;

const findLapse = async ({ db }: Platform, userId: string) =>
  (await db.statement(tx => tx.select().from(planLapses).where(eq(planLapses.userId, userId))))[0];

export const mailLapse = defineJob<{ userId: string }>({
  name: 'mail-plan-lapse',
  async run(platform, { userId }) {
    const lapse = await findLapse(platform, userId);
    if (!lapse) return;
    const { email, uiLanguage } = await getUser(platform, userId);
    const subject = fill(TEXTS.ended[uiLanguage], { plan: PLAN_NAMES[lapse.plan] });
    const text = `${subject}. ${TEXTS.kept[uiLanguage]}\n\n${platform.urls.public}${LINK}`;
    await platform.mailer.send({ to: [email], subject, text });
  },
});

export async function planTodos(scope: Scope): Promise<Todo[]> {
  const { platform, actor, ownerId, pausedBy } = scope;
  const todo = (title: string, reason: Translated): Todo[] => [
    {
      id: 'plan',
      icon: 'plan',
      urgency: 'high',
      title,
      reason: reason[actor.language],
      dueDate: null,
      link: LINK,
    },
  ];
  if (pausedBy) return todo(TEXTS.paused[actor.language], TEXTS[pausedBy]);
  if (actor.userId !== ownerId || scope.plan === 'team') return [];
  const lapse = await findLapse(platform, ownerId);
  if (!lapse || daysBetween(lapse.endedOn, scope.today()) > SHOWN_DAYS) return [];
  return todo(fill(TEXTS.ended[actor.language], { plan: PLAN_NAMES[lapse.plan] }), TEXTS.kept);
}
