import type { Me } from '@haler/contract/account';
import type { UiLanguage } from '@haler/core';
import { eq } from 'drizzle-orm';
import {
  AppError,
  createSession,
  ensureUser,
  listMemberships,
  planOf,
  type Platform,
  type User,
} from '../../platform';
import { users } from '../../platform/access/tables';
import { redeemCode, type Authorization } from './issuer';

export async function describeUser(platform: Platform, user: User): Promise<Me> {
  return {
    ...user,
    plan: planOf(platform, user),
    companies: await listMemberships(platform, user.id),
  };
}

export async function startSession(platform: Platform, user: User, deviceName: string) {
  return {
    token: await createSession(platform, user.id, deviceName),
    me: await describeUser(platform, user),
  };
}

export async function signIn(
  platform: Platform,
  input: Authorization & { deviceName: string; uiLanguage?: UiLanguage },
) {
  const { iss, sub, email, email_verified, name } = await redeemCode(platform, input);
  const authSubject = `${iss} ${sub}`;
  const user = await platform.db.unrestricted(async tx => {
    const [known] = await tx.select().from(users).where(eq(users.authSubject, authSubject));
    if (known) return known;
    // An address opens the account that has it, so the provider must vouch for it.
    if (!email || !email_verified) throw new AppError('email_not_verified');
    const owner = await ensureUser(platform, { email, name, uiLanguage: input.uiLanguage });
    await tx.update(users).set({ authSubject }).where(eq(users.id, owner.id));
    return owner;
  });
  return startSession(platform, user, input.deviceName);
}
