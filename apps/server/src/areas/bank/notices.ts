import type { Forwarding } from '@haler/contract/bank';
import { isBankAddress, readNotice } from '@haler/formats/notices';
import { oneLine } from '@haler/formats/text';
import { desc, eq, notInArray } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { getCompany } from '../companies';
import { defineMailPurpose, mailAddress, revokeMailAddress, type IncomingMail } from '../mailbox';
import { possibleAccounts } from './accounts';
import { otherBankMail } from './tables';
import { takeEntries } from './take-entries';

const KEPT_MAILS = 5;

export const bankMail = defineMailPurpose('bank');

/** Banks and mail services confirm a new address with a code, which the user must be able to read. */
function keepOtherMail(scope: Scope, mail: IncomingMail): Promise<void> {
  const { companyId, platform } = scope;
  const short = (text: string, length: number) => oneLine(text.slice(0, length));
  const values = {
    companyId,
    mailId: mail.id,
    from: short(mail.from ?? '', 200),
    subject: short(mail.subject, 200),
    text: short(mail.text, 1500),
    at: platform.clock.now(),
  };
  return scope.transact(async tx => {
    await tx.insert(otherBankMail).values(values).onConflictDoNothing();
    const newest = tx
      .select({ id: otherBankMail.id })
      .from(otherBankMail)
      .orderBy(desc(otherBankMail.at))
      .limit(KEPT_MAILS);
    await tx.delete(otherBankMail).where(notInArray(otherBankMail.id, newest));
  });
}

export async function receiveNotice(scope: Scope, mail: IncomingMail): Promise<void> {
  const { accounts } = await getCompany(scope);
  const entries = await readNotice(mail, scope.platform.clock.now());
  const [fallback] = accounts;
  if (entries.length === 0 || !fallback) return keepOtherMail(scope, mail);

  // A real notice about somebody else's account proves nothing about this company's money.
  const aboutUs = entries.every(entry => possibleAccounts(accounts, entry).length > 0);
  const verified = mail.authenticated && isBankAddress(mail.from ?? '') && aboutUs;
  const arrivals = entries.map(({ balance, ...entry }, index) => {
    const possible = possibleAccounts(accounts, entry);
    // The bank sends one mail for one payment; the user may forward the same one twice.
    const copyMark = (!verified && balance) || `${mail.id.slice(0, 24)} ${index}`;
    return {
      entry: { ...entry, bankId: entry.bankId ?? copyMark },
      account: possible.find(account => account.isDefault) ?? possible[0] ?? fallback,
    };
  });
  await takeEntries(scope, arrivals, {
    source: 'email',
    route: verified ? 'notice' : 'forwarded',
    tellsSymbols: false,
    verified,
  });
}

export async function getForwarding(scope: Scope): Promise<Forwarding> {
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(otherBankMail)
      .where(eq(otherBankMail.companyId, scope.companyId))
      .orderBy(desc(otherBankMail.at)),
  );
  return {
    address: await mailAddress(scope, bankMail),
    otherMail: rows.map(row => ({ ...row, at: row.at.toISOString() })),
  };
}

export async function renewAddress(scope: Scope): Promise<Forwarding> {
  await revokeMailAddress(scope, bankMail);
  return getForwarding(scope);
}
