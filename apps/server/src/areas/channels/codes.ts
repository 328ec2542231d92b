import { createHmac, randomInt } from 'node:crypto';
import type { LinkCode } from '@haler/contract/channels';
import { and, eq, gt } from 'drizzle-orm';
import { AppError, type Platform, type Scope } from '../../platform';
import { readMatrixSettings } from './matrix/settings';
import { chatLinkCodes } from './tables';

/** Without 0, 1, I, L, O and U, which are misread. Ten of them make 49 bits. */
const LETTERS = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const HALF = `([${LETTERS}]{5})`;
/** Among other words a code needs its dash, or two of those words could pass for one. */
const CODES = [`\\b${HALF}[-–—]${HALF}\\b`, `^\\W*${HALF} ?${HALF}\\W*$`].map(
  pattern => new RegExp(pattern, 'i'),
);
const VALID_SECONDS = 600;
const TRIES = 5;

const hashOf = ({ secrets }: Platform, code: string) =>
  createHmac('sha256', secrets.key('link codes')).update(code).digest('hex');

export async function createCode(
  { platform, companyId }: Scope,
  userId: string,
): Promise<LinkCode> {
  if (!readMatrixSettings(platform.env)) throw new AppError('channel_not_set_up');
  const half = () => Array.from({ length: 5 }, () => LETTERS[randomInt(LETTERS.length)]).join('');
  const code = `${half()}-${half()}`;
  const values = {
    companyId,
    codeHash: hashOf(platform, code),
    expiresAt: new Date(platform.clock.now().getTime() + VALID_SECONDS * 1000),
  };
  await platform.db.statement(tx =>
    tx
      .insert(chatLinkCodes)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: chatLinkCodes.userId, set: values }),
  );
  return { code, validSeconds: VALID_SECONDS };
}

/** A code as people type or paste it, spelled as it was given out. */
export function findCode(text: string): string | null {
  const match = CODES.map(pattern => pattern.exec(text.slice(0, 500))).find(Boolean);
  return match?.slice(1).join('-').toUpperCase() ?? null;
}

/** Counts one try. Call it outside a transaction. */
export const mayTry = async ({ limits }: Platform, sender: string) =>
  (await limits.take({ key: `link-code:${sender}`, max: TRIES, seconds: VALID_SECONDS })) === 0;

/** Uses a code up, and gives whose it was. */
export async function spendCode(platform: Platform, code: string) {
  const [row] = await platform.db.statement(tx =>
    tx
      .delete(chatLinkCodes)
      .where(
        and(
          eq(chatLinkCodes.codeHash, hashOf(platform, code)),
          gt(chatLinkCodes.expiresAt, platform.clock.now()),
        ),
      )
      .returning({ userId: chatLinkCodes.userId, companyId: chatLinkCodes.companyId }),
  );
  return row;
}
