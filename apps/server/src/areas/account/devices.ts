import type { Device } from '@haler/contract/account';
import { and, desc, eq } from 'drizzle-orm';
import { auditUser, found, type Platform } from '../../platform';
import { sessions } from '../../platform/access/tables';

export async function listDevices(
  platform: Platform,
  userId: string,
  currentId: string,
): Promise<Device[]> {
  const rows = await platform.db.statement(tx =>
    tx
      .select()
      .from(sessions)
      .where(eq(sessions.userId, userId))
      .orderBy(desc(sessions.lastUsedAt)),
  );
  return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    name: deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    current: id === currentId,
  }));
}

export function signOut(platform: Platform, userId: string, sessionId: string): Promise<void> {
  return platform.db.unrestricted(async tx => {
    found(
      (
        await tx
          .delete(sessions)
          .where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)))
          .returning()
      )[0],
    );
    await auditUser(platform, userId, 'session.revoked');
  });
}
