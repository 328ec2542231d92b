import { createHmac, randomInt } from 'node:crypto';
import { fill, type UiLanguage } from '@haler/core';
import { eq } from 'drizzle-orm';
import type { Platform } from '../../../platform';
import { signInCodes } from '../tables';
import { TEXTS } from './texts';

const VALID_MS = 10 * 60_000;
const MOST_TRIES = 5;

// Keyed, since a million codes are quickly tried against a plain hash.
const hashCode = (platform: Platform, attempt: string, code: string) =>
  createHmac('sha256', platform.secrets.key('sign-in codes'))
    .update(`${attempt} ${code}`)
    .digest('hex');

interface CodeRequest {
  attempt: string;
  email: string;
  ip: string;
  language: UiLanguage;
}

export async function sendCode(
  platform: Platform,
  { attempt, email, ip, language }: CodeRequest,
): Promise<'sent' | 'tooMany' | 'notSent'> {
  const limits = [
    { key: `code-from:${ip}`, max: 60, seconds: 900 },
    { key: `code-for:${email}`, max: 5, seconds: 900 },
    { key: `codes-a-day:${email}`, max: 20, seconds: 86_400 },
  ];
  for (const limit of limits) if (await platform.limits.take(limit)) return 'tooMany';

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    email,
    codeHash: hashCode(platform, attempt, code),
    tries: 0,
    expiresAt: new Date(platform.clock.now().getTime() + VALID_MS),
  };
  await platform.db.statement(tx =>
    tx
      .insert(signInCodes)
      .values({ attempt, ...row })
      .onConflictDoUpdate({ target: signInCodes.attempt, set: row }),
  );
  const { mailSubject, mailText } = TEXTS[language];
  try {
    await platform.mailer.send({
      to: [email],
      subject: fill(mailSubject, { code }),
      text: fill(mailText, { code }),
    });
  } catch (err) {
    platform.log.warn({ err }, 'a sign-in code was not sent');
    return 'notSent';
  }
  if (!platform.settings.SMTP_URL) process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  return 'sent';
}

export function checkCode(
  platform: Platform,
  attempt: string,
  typed: string,
): Promise<{ outcome: 'right' | 'wrong' | 'expired'; email: string }> {
  const own = eq(signInCodes.attempt, attempt);
  return platform.db.unrestricted(async tx => {
    const [row] = await tx.select().from(signInCodes).where(own).for('update');
    if (!row || row.tries >= MOST_TRIES || row.expiresAt < platform.clock.now())
      return { outcome: 'expired', email: row?.email ?? '' };
    const right = row.codeHash === hashCode(platform, attempt, typed.replace(/\D/g, ''));
    await (right
      ? tx.delete(signInCodes).where(own)
      : tx
          .update(signInCodes)
          .set({ tries: row.tries + 1 })
          .where(own));
    return { outcome: right ? 'right' : 'wrong', email: row.email };
  });
}
