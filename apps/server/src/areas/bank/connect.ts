import type { BankCredentials, ImportResult } from '@haler/contract/bank';
import type { Company } from '@haler/contract/companies';
import { addDays } from '@haler/core';
import { directBankOf } from '@haler/core/matching';
import { eq, notInArray } from 'drizzle-orm';
import { openCertificate } from '../../outside/certificates';
import { audit, found, invalidField, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { explain, fetchEntries, type Credentials } from './fetch-entries';
import { consentAtRevolut } from './revolut';
import { HISTORY_DAYS, inTurn, takeFetched } from './sync';
import { bankConnections } from './tables';

async function toCredentials(scope: Scope, entered: BankCredentials): Promise<Credentials> {
  if (entered.bank === 'revolut') return consentAtRevolut(scope, entered).catch(explain);
  if (entered.bank !== 'raiffeisenbank') return entered;
  const file = Buffer.from(entered.certificate, 'base64');
  const opened = await openCertificate(file, entered.password);
  if (!opened) throw invalidField('certificate', 'bank_certificate_unreadable');
  const { cert: certificate, key: privateKey } = opened.certificate;
  return { bank: entered.bank, clientId: entered.clientId, certificate, privateKey };
}

/** Keeps the credentials only once the bank has answered them for this very account. */
export async function connectAccount(
  scope: Scope,
  accountId: string,
  entered: BankCredentials,
): Promise<ImportResult> {
  const { platform, companyId } = scope;
  const account = found((await getCompany(scope)).accounts.find(one => one.id === accountId));
  if (directBankOf(account.iban) !== entered.bank) throw invalidField('bank', 'bank_wrong_account');
  await platform.limits.enforce({ key: `bank-connect:${companyId}`, max: 10, seconds: 60 });

  return inTurn(scope, async () => {
    const credentials = await toCredentials(scope, entered);
    const period = { from: addDays(scope.today(), -HISTORY_DAYS), to: scope.today() };
    const entries = await fetchEntries(platform, credentials, account, period).catch(explain);
    const now = platform.clock.now();
    const values = {
      sealedCredentials: platform.secrets.seal(JSON.stringify(credentials)),
      problem: null,
      syncedAt: now,
      triedAt: now,
    };
    return scope.transact(async tx => {
      await tx
        .insert(bankConnections)
        .values({ accountId, companyId, ...values })
        .onConflictDoUpdate({ target: bankConnections.accountId, set: values });
      await audit(scope, 'bank.connected', accountId, { bank: credentials.bank });
      return takeFetched(scope, account, credentials.bank, entries);
    });
  });
}

export function disconnectAccount(scope: Scope, accountId: string): Promise<void> {
  return scope.transact(async tx => {
    found((await getCompany(scope)).accounts.find(one => one.id === accountId));
    const [gone] = await tx
      .delete(bankConnections)
      .where(eq(bankConnections.accountId, accountId))
      .returning();
    if (gone) await audit(scope, 'bank.disconnected', accountId);
  });
}

/** A removed account takes its credentials with it. */
export async function disconnectRemoved(scope: Scope, { accounts }: Company): Promise<void> {
  await scope.transact(tx =>
    tx.delete(bankConnections).where(
      notInArray(
        bankConnections.accountId,
        accounts.map(one => one.id),
      ),
    ),
  );
}
