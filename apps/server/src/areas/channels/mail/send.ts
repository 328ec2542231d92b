import { defineJob, getUser, isMailRefusal, type Mail, type Platform } from '../../../platform';
import { getLink, stillMember, type Link } from '../links';
import { TEXTS } from '../texts';
import { personalAddress } from './address';

export const messageId = ({ urls }: Platform, name: string) =>
  `<${name}@${new URL(urls.public).hostname}>`;

/** Always to the account's own address, whatever the incoming mail's Reply-To says. */
export async function mailUser(platform: Platform, link: Link, mail: Omit<Mail, 'to'>) {
  const replyTo = await personalAddress(platform, link);
  if (!replyTo) return;
  const { email } = await getUser(platform, link.userId);
  const headers = {
    'Auto-Submitted': mail.inReplyTo ? 'auto-replied' : 'auto-generated',
    'X-Auto-Response-Suppress': 'All',
  };
  await platform.mailer.send({ ...mail, to: [email], replyTo, headers }).catch((error: unknown) => {
    if (!isMailRefusal(error)) throw error;
    platform.log.warn('the mail server refused a message of the bot');
  });
}

export const mailNotice = defineJob<{ id: string; linkId: string; text: string }>({
  name: 'channels.mail-notice',
  async run(platform, { id, linkId, text }) {
    const link = await getLink(platform, linkId);
    if (!link || !(await stillMember(platform, link.userId, link.place))) return;
    const subject = TEXTS.noticeSubject[(await getUser(platform, link.userId)).uiLanguage];
    await mailUser(platform, link, { subject, text, messageId: messageId(platform, id) });
  },
});
