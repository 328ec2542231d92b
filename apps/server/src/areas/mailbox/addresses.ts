import { randomBytes } from 'node:crypto';
import type { ParsedMail } from '@haler/formats/mail';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { audit, found, sha256, type Platform, type Scope } from '../../platform';
import type { MailPurpose } from './events';
import { readMailboxSettings } from './settings';
import { mailAddresses } from './tables';

// Where a mail server or a sender writes the recipient; a forwarding rule keeps the old `To`.
const RECIPIENT_HEADERS = /^(delivered-to|x-original-to|envelope-to|received|resent-to|to|cc)$/;
const MAX_RECIPIENTS = 5;

interface Holder {
  /** Makes it one user's own address in this company. */
  userId?: string;
}

const held = (purpose: MailPurpose, { userId }: Holder) =>
  and(
    eq(mailAddresses.purpose, purpose.tag),
    userId ? eq(mailAddresses.userId, userId) : isNull(mailAddresses.userId),
  );

const spell = (mailbox: string, tag: string, token: string) =>
  mailbox.replace('@', `+${tag}-${token}@`);

/** The unguessable address for a purpose, made at the first call. Null without a mailbox. */
export async function mailAddress(
  scope: Scope,
  purpose: MailPurpose,
  holder: Holder = {},
): Promise<string | null> {
  const { env, secrets } = scope.platform;
  const settings = readMailboxSettings(env);
  if (!settings) return null;
  // Lower-case hex, because mail servers may change the case of an address.
  const token = randomBytes(12).toString('hex');
  const values = {
    ...holder,
    companyId: scope.companyId,
    purpose: purpose.tag,
    tokenHash: sha256(token),
    sealedToken: secrets.seal(token),
  };
  const [row] = await scope.transact(async tx => {
    await tx.insert(mailAddresses).values(values).onConflictDoNothing();
    return tx.select().from(mailAddresses).where(held(purpose, holder));
  });
  return spell(settings.address, purpose.tag, secrets.open(found(row).sealedToken));
}

/** Mail to the old address is ignored from now on, and `mailAddress` makes a new one. */
export function revokeMailAddress(
  scope: Scope,
  purpose: MailPurpose,
  holder: Holder = {},
): Promise<void> {
  return scope.transact(async tx => {
    const [row] = await tx.delete(mailAddresses).where(held(purpose, holder)).returning();
    if (row) await audit(scope, 'mail_address.revoked', row.id, { purpose: purpose.tag });
  });
}

/** The living addresses that a message was sent to. */
export async function findRecipients({ db, secrets }: Platform, mailbox: string, mail: ParsedMail) {
  const recipients = mail.headers
    .filter(one => RECIPIENT_HEADERS.test(one.name))
    .map(one => one.value)
    .join(' ');
  const tokens = new Set(recipients.toLowerCase().match(/(?<=\+[a-z]{1,12}-)[0-9a-f]{24}(?=@)/g));
  const hashes = [...tokens].slice(0, MAX_RECIPIENTS).map(sha256);
  const rows = await db.statement(tx =>
    tx.select().from(mailAddresses).where(inArray(mailAddresses.tokenHash, hashes)),
  );
  return rows.map(row => ({
    ...row,
    to: spell(mailbox, row.purpose, secrets.open(row.sealedToken)),
  }));
}
