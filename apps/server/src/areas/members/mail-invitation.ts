import { INVITATION_DAYS } from '@haler/contract/members';
import { fill, type Role, type Translated } from '@haler/core';
import { eq } from 'drizzle-orm';
import { defineJob, isMailRefusal } from '../../platform';
import { users } from '../../platform/access/tables';
import { findOpen } from './received';
import { invitations } from './tables';

const SUBJECT: Translated = {
  en: 'An invitation to {company} in Haler',
  cs: 'Pozvánka do firmy {company} v aplikaci Haler',
  uk: 'Запрошення до компанії {company} у Haler',
  ru: 'Приглашение в компанию {company} в Haler',
};

const BODY: Translated = {
  en: '{inviter} invites you to {company} as {role}.\n\nTo accept, open this link and sign in as {email} within {days} days:\n{link}\n\nIf you do not know the sender, ignore this message.',
  cs: '{inviter} vás zve do firmy {company} v roli {role}.\n\nPozvánku přijmete, když do {days} dnů otevřete tento odkaz a přihlásíte se jako {email}:\n{link}\n\nPokud odesílatele neznáte, zprávu ignorujte.',
  uk: '{inviter} запрошує вас до компанії {company} у ролі {role}.\n\nЩоб прийняти, протягом {days} днів відкрийте це посилання й увійдіть як {email}:\n{link}\n\nЯкщо ви не знаєте відправника, не зважайте на цей лист.',
  ru: '{inviter} приглашает вас в компанию {company} в роли {role}.\n\nЧтобы принять, в течение {days} дней откройте эту ссылку и войдите как {email}:\n{link}\n\nЕсли вы не знаете отправителя, не обращайте внимания на это письмо.',
};

const ROLE_NAMES: Record<Role, Translated> = {
  owner: { en: 'an owner', cs: 'vlastníka', uk: 'власника', ru: 'владельца' },
  member: {
    en: 'a team member',
    cs: 'člena týmu',
    uk: 'учасника команди',
    ru: 'участника команды',
  },
  accountant: { en: 'its accountant', cs: 'účetního', uk: 'бухгалтера', ru: 'бухгалтера' },
};

export const mailInvitation = defineJob<{ id: string }>({
  name: 'mail-invitation',
  async run(platform, { id }) {
    const [open] = await findOpen(platform, eq(invitations.id, id));
    if (!open) return;
    const { email, role } = open.invitation;
    const [known] = await platform.db.statement(tx =>
      tx.select().from(users).where(eq(users.email, email)),
    );
    const language = known?.uiLanguage ?? open.invitation.language;
    const values = {
      email,
      company: open.companyName,
      inviter: open.invitedBy,
      role: ROLE_NAMES[role][language],
      days: INVITATION_DAYS,
      link: `${platform.urls.public}/invitations`,
    };
    const mail = { subject: fill(SUBJECT[language], values), text: fill(BODY[language], values) };
    await platform.mailer
      .send({ ...mail, to: [email], replyTo: open.invitedBy })
      .catch((error: unknown) => {
        if (!isMailRefusal(error)) throw error;
      });
  },
});
