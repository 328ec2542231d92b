import { fill } from '@haler/core';
import { v5 as uuidFrom } from 'uuid';
import { getUser, type Platform } from '../../../platform';
import { findCode, mayTry, spendCode } from '../codes';
import { addLink } from '../links';
import { TEXTS, inEveryLanguage, type TextKey } from '../texts';
import type { MessageWork, Queued } from './queue';

/** Keeps two bots from answering each other for ever. */
const HINTS = { max: 10, seconds: 600 };

/** A link is named after the message that made it, which tells that message if it is repeated. */
export const linkIdFrom = ({ key }: Queued) => uuidFrom(key, uuidFrom.URL);

export async function welcome(platform: Platform, userId: string): Promise<string> {
  const { email, uiLanguage } = await getUser(platform, userId);
  return fill(TEXTS.linked[uiLanguage], { email });
}

/** The answer to someone who is not linked, or whom others can overhear. Null is silence. */
export async function answerStranger(
  platform: Platform,
  work: Queued<MessageWork>,
  text: string,
  inPrivate: boolean,
): Promise<string | null> {
  const { sender } = work.event;
  const hint = async (key: TextKey) =>
    (await platform.limits.take({ key: `matrix-hint:${sender}`, ...HINTS })) === 0
      ? inEveryLanguage(key)
      : null;

  const code = findCode(text);
  if (!inPrivate) {
    // Whoever else has read the code must not be able to use it.
    if (code) await spendCode(platform, code);
    return hint('notPrivate');
  }
  if (!code) return hint('howToLink');
  if (!(await mayTry(platform, sender))) return hint('tooManyTries');
  const owner = await platform.db.unrestricted(async () => {
    const spent = await spendCode(platform, code);
    const link = { id: linkIdFrom(work), channel: 'matrix', place: work.roomId, sender } as const;
    if (spent) await addLink(platform, { ...link, ...spent });
    return spent;
  });
  return owner ? welcome(platform, owner.userId) : hint('wrongCode');
}
