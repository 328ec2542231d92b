import type { ChatOverview, LinkedChat } from '@haler/contract/channels';
import { and, eq } from 'drizzle-orm';
import {
  AppError,
  found,
  listMemberships,
  systemScope,
  type Platform,
  type Scope,
} from '../../platform';
import { hasMailbox, revokeMailAddress } from '../mailbox';
import { addLink, between, findLinks, removeLinks, type Link } from './links';
import { chatMail, personalAddress } from './mail/address';
import { readMatrixSettings } from './matrix/settings';
import { chatLinks } from './tables';

const hasMail = (platform: Platform) => hasMailbox(platform) && platform.mailer.canSend;

const describe = async (platform: Platform, link: Link): Promise<LinkedChat> => ({
  ...link,
  address: link.channel === 'mail' ? found(await personalAddress(platform, link)) : link.sender,
  linkedAt: link.linkedAt.toISOString(),
});

export async function listChats(platform: Platform, userId: string): Promise<ChatOverview> {
  const bot = readMatrixSettings(platform.env)?.userId;
  const mail = hasMail(platform);
  const companies = await listMemberships(platform, userId);
  const items = [];
  for (const link of await findLinks(platform, eq(chatLinks.userId, userId))) {
    if (link.channel === 'matrix' || (mail && companies.some(({ id }) => id === link.companyId)))
      items.push(await describe(platform, link));
  }
  const uri = (id: string) =>
    `matrix:u/${encodeURIComponent(id.slice(1)).replaceAll('%3A', ':')}?action=chat`;
  return { matrix: bot ? { address: bot, link: uri(bot) } : null, mail, items };
}

export async function linkMail(
  { platform, companyId }: Scope,
  userId: string,
): Promise<LinkedChat> {
  if (!hasMail(platform)) throw new AppError('channel_not_set_up');
  await addLink(platform, { userId, companyId, channel: 'mail', place: companyId, sender: userId });
  return describe(platform, found((await findLinks(platform, between(companyId, userId)))[0]));
}

export function unlink(platform: Platform, userId: string, chatId: string): Promise<void> {
  return platform.db.unrestricted(async () => {
    const own = and(eq(chatLinks.id, chatId), eq(chatLinks.userId, userId));
    const { channel, companyId } = found((await removeLinks(platform, own))[0]);
    if (channel === 'mail' && companyId)
      await revokeMailAddress(await systemScope(platform, companyId), chatMail, { userId });
  });
}
