import { and, eq, type SQL } from 'drizzle-orm';
import { AppError, auditUser, openScope, type Platform } from '../../platform';
import { chatLinks } from './tables';

export type Link = typeof chatLinks.$inferSelect;

export const findLinks = ({ db }: Platform, where: SQL | undefined) =>
  db.statement(tx => tx.select().from(chatLinks).where(where).orderBy(chatLinks.linkedAt));

export const getLink = async (platform: Platform, id: string): Promise<Link | undefined> =>
  (await findLinks(platform, eq(chatLinks.id, id)))[0];

export const between = (place: string, sender: string) =>
  and(eq(chatLinks.place, place), eq(chatLinks.sender, sender));

export function addLink(platform: Platform, link: Omit<typeof chatLinks.$inferInsert, 'linkedAt'>) {
  return platform.db.unrestricted(async tx => {
    const [added] = await tx
      .insert(chatLinks)
      .values({ ...link, linkedAt: platform.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (added)
      await auditUser(platform, link.userId, 'chat.linked', {
        id: added.id,
        channel: link.channel,
      });
  });
}

export function removeLinks(platform: Platform, where: SQL | undefined): Promise<Link[]> {
  return platform.db.unrestricted(async tx => {
    const removed = await tx.delete(chatLinks).where(where).returning();
    for (const { id, userId, channel } of removed)
      await auditUser(platform, userId, 'chat.unlinked', { id, channel });
    return removed;
  });
}

/** For what is sent later than it was caused: the user may have left the company since. */
export const stillMember = (platform: Platform, userId: string, companyId: string) =>
  openScope(platform, { userId, companyId, via: 'bot' }).then(
    () => true,
    (error: unknown) => {
      if (error instanceof AppError) return false;
      throw error;
    },
  );
