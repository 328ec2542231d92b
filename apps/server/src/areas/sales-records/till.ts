import type { SalesRecordsStatus } from '@haler/contract/sales-records';
import { yearOf } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import { openCertificate } from '../../outside/certificates';
import { eet, sendSale } from '../../outside/eet';
import { AppError, audit, pragueDay, requirePermission, type Scope } from '../../platform';
import { getTaxProfile } from '../taxes';
import { TILL_ID, findTill, sendSales } from './send';
import { salesRecords, tills } from './tables';

/** Act 180/2026. */
export const DUTY_FROM = '2027-01-01';

export async function hasOptedOut(scope: Scope, year: number) {
  const { regime, band, eetOff } = (await getTaxProfile(scope, year)).profile;
  return regime === 'flat' && band === 1 && eetOff;
}

export async function getStatus(scope: Scope): Promise<SalesRecordsStatus> {
  const today = scope.today();
  const till = await findTill(scope);
  if (today < DUTY_FROM) return { till, duty: 'none' };
  if (await hasOptedOut(scope, yearOf(today))) return { till, duty: 'optedOut' };
  return { till, duty: till && till.expiresOn >= today ? 'met' : 'missing' };
}

/** Tries the certificate with a message that records nothing. An outage does not stop the upload. */
export async function connectTill(
  scope: Scope,
  file: Uint8Array,
  { passphrase, taxpayerId, unitId }: { passphrase: string; taxpayerId: string; unitId: string },
) {
  requirePermission(scope, 'manage');
  const { platform, companyId } = scope;
  const now = platform.clock.now();
  const opened = await openCertificate(file, passphrase);
  if (!opened) throw new AppError('sales_certificate_unreadable');
  if (opened.expiresAt < now) throw new AppError('sales_certificate_refused');
  const sale = { taxpayerId, unitId, tillId: TILL_ID, serial: 0, soldAt: now, amount: 0 };
  const trial = await sendSale(
    await platform.outside.endpoint(eet),
    { sale, sentAt: now, isFirst: true, isTrial: true },
    opened.certificate,
  );
  if (trial.outcome === 'refused') throw new AppError('sales_certificate_refused');

  const till = {
    taxpayerId,
    unitId,
    certificate: platform.secrets.seal(JSON.stringify(opened.certificate)),
    expiresOn: pragueDay(opened.expiresAt),
  };
  await scope.transact(async tx => {
    await tx
      .insert(tills)
      .values({ companyId, ...till })
      .onConflictDoUpdate({ target: tills.companyId, set: till });
    // A refused sale was never recorded, so it may go again under the corrected numbers.
    await tx
      .update(salesRecords)
      .set({ state: 'waiting', taxpayerId, unitId })
      .where(and(eq(salesRecords.companyId, companyId), eq(salesRecords.state, 'refused')));
    await audit(scope, 'till.connected', companyId);
    await platform.jobs.enqueue(sendSales, { companyId });
  });
  return getStatus(scope);
}

export async function disconnectTill(scope: Scope) {
  requirePermission(scope, 'manage');
  await scope.transact(async tx => {
    await tx.delete(tills).where(eq(tills.companyId, scope.companyId));
    await audit(scope, 'till.disconnected', scope.companyId);
  });
  return getStatus(scope);
}
