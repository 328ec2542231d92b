import { negate, yearOf } from '@haler/core';
import { and, eq, max } from 'drizzle-orm';
import { lockKey, on, pragueInstant, type Scope } from '../../platform';
import { paymentRecorded, paymentUndone } from '../documents/events';
import { findTill, sendSales } from './send';
import { salesRecords, type RecordRow } from './tables';
import { DUTY_FROM, hasOptedOut } from './till';

type NewSale = Pick<
  RecordRow,
  | 'documentId'
  | 'documentNumber'
  | 'paymentId'
  | 'taxpayerId'
  | 'unitId'
  | 'soldAt'
  | 'amount'
  | 'currency'
  | 'amountCzk'
>;

function queue(scope: Scope, sale: NewSale) {
  const { companyId } = scope;
  return scope.transact(async tx => {
    await lockKey(tx, `sales-serial:${companyId}`);
    const [last] = await tx
      .select({ serial: max(salesRecords.serial) })
      .from(salesRecords)
      .where(eq(salesRecords.companyId, companyId));
    await tx.insert(salesRecords).values({ ...sale, companyId, serial: (last?.serial ?? 0) + 1 });
    await scope.platform.jobs.enqueue(sendSales, { companyId });
  });
}

export const recordSale = on(paymentRecorded, async (scope, { document, payment }) => {
  const { date, inPerson, receivedAmount: amount, receivedCurrency: currency } = payment;
  if (!inPerson || amount === 0 || date < DUTY_FROM || payment.source === 'import') return;
  const till = await findTill(scope);
  if (!till || (await hasOptedOut(scope, yearOf(date)))) return;
  await queue(scope, {
    documentId: document.id,
    documentNumber: document.number,
    paymentId: payment.id,
    taxpayerId: till.taxpayerId,
    unitId: till.unitId,
    // We know only the day of a payment that is entered later.
    soldAt: date < scope.today() ? pragueInstant(date, '12:00') : scope.platform.clock.now(),
    amount,
    currency,
    amountCzk: currency === 'CZK' ? amount : null,
  });
});

/** A reported sale cannot be withdrawn, so an undone payment is followed by its opposite. */
export const reverseSale = on(paymentUndone, async (scope, { document, payment }) => {
  const [sale] = await scope.transact(tx =>
    tx
      .select()
      .from(salesRecords)
      .where(and(eq(salesRecords.documentId, document.id), eq(salesRecords.paymentId, payment.id))),
  );
  if (!sale) return;
  const {
    documentId,
    documentNumber,
    paymentId,
    taxpayerId,
    unitId,
    currency,
    amount,
    amountCzk,
    soldAt,
  } = sale;
  await queue(scope, {
    documentId,
    documentNumber,
    paymentId,
    taxpayerId,
    unitId,
    currency,
    amount: negate(amount),
    amountCzk: amountCzk && negate(amountCzk),
    // Both must get the same day's rate.
    soldAt: amountCzk === null ? soldAt : scope.platform.clock.now(),
  });
});
