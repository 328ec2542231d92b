import { eq } from 'drizzle-orm';
import { HOUR_MS } from '../clock';
import { builtOnce } from '../database/built-once';
import { AppError } from '../errors';
import type { Platform } from '../platform';
import { randomToken, sha256 } from '../secrets';
import { auditUser } from './audit';
import { sessions, users } from './tables';
import type { User } from './users';

export const SESSION_IDLE_MS = 90 * 24 * HOUR_MS;

export async function createSession(
  platform: Platform,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = randomToken(32);
  const now = platform.clock.now();
  await platform.db.unrestricted(async tx => {
    await tx
      .insert(sessions)
      .values({ userId, deviceName, tokenHash: sha256(token), createdAt: now, lastUsedAt: now });
    await auditUser(platform, userId, 'session.created');
  });
  return token;
}

const selectSession = builtOnce(['hash'], (tx, { hash }) =>
  tx
    .select({ sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, hash)),
);

export async function authenticate(
  platform: Platform,
  authorization = '',
): Promise<{ user: User; sessionId: string }> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new AppError('signed_out');
  const [session] = await platform.db.statement(tx => selectSession(tx, { hash: sha256(token) }));
  const now = platform.clock.now();
  const idle = session ? now.getTime() - session.lastUsedAt.getTime() : Infinity;
  if (!session || idle > SESSION_IDLE_MS) throw new AppError('signed_out');
  if (idle > HOUR_MS) {
    await platform.db.statement(tx =>
      tx.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.sessionId)),
    );
  }
  return session;
}
