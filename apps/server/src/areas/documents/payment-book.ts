// Writes payments without judging them. Callers hold the lock, and have checked what they book.
import { randomUUID } from 'node:crypto';
import type { Day, Minor } from '@haler/core';
import {
  movesMoney,
  type PaymentKind,
  type PaymentMethod,
  type PaymentSource,
} from '@haler/core/documents';
import { and, eq, isNull } from 'drizzle-orm';
import {
  AppError,
  audit,
  builtOnce,
  emit,
  emitAll,
  insertRows,
  type Scope,
  type Tx,
} from '../../platform';
import { auditLog } from '../../platform/access/tables';
import { documentPaid, paymentRecorded, paymentUndone, type PaymentChange } from './events';
import { addHistory } from './history';
import { settle } from './rows';
import { saveBalances, type Change } from './store';
import { payments, type IssuedDocument, type StoredPayment } from './tables';
import { tallyPayments } from './tally';

export interface Booking {
  id?: string;
  document: IssuedDocument;
  kind: PaymentKind;
  date: Day;
  /** Signed, in the document's currency. */
  amount: Minor;
  /** Positive; only where the money moved in another currency. */
  received?: { amount: Minor; currency: string } | null;
  method: PaymentMethod;
  source: PaymentSource;
  inPerson?: boolean;
  /** For the history. */
  detail?: string;
}

const selectPayments = builtOnce(['documentId'], (tx, { documentId }) =>
  tx
    .select()
    .from(payments)
    .where(and(eq(payments.documentId, documentId), isNull(payments.undoneAt)))
    .orderBy(payments.date, payments.createdAt),
);

export const loadPayments = (tx: Tx, documentId: string) => selectPayments(tx, { documentId });

export function toPayment(scope: Scope, booking: Booking): StoredPayment {
  const { document, kind, date, amount, received, method, source } = booking;
  const moved = received ? Math.sign(amount) * received.amount : amount;
  return {
    kind,
    date,
    amount,
    method,
    source,
    id: booking.id ?? randomUUID(),
    companyId: scope.companyId,
    documentId: document.id,
    receivedAmount: movesMoney(kind) ? moved : 0,
    receivedCurrency: received?.currency ?? document.currency,
    inPerson: movesMoney(kind) && (method === 'cash' || booking.inPerson === true),
    createdAt: scope.platform.clock.now(),
    undoneAt: null,
  };
}

export async function insertPayments(tx: Tx, rows: readonly StoredPayment[]): Promise<void> {
  const stored = await insertRows(tx, payments, rows, 'on conflict do nothing returning id');
  // The id belongs to another company, whose row we cannot see.
  if (stored.length < rows.length) throw new AppError('not_found');
  await tallyPayments(tx, rows, 1);
}

async function auditPayments(
  { companyId, actor }: Scope,
  tx: Tx,
  rows: readonly StoredPayment[],
): Promise<void> {
  const common = { companyId, userId: actor.userId, via: actor.via, action: 'payment.recorded' };
  await insertRows(
    tx,
    auditLog,
    rows.map(({ id, documentId, kind, amount, source, createdAt }) => ({
      ...common,
      subjectId: documentId,
      at: createdAt,
      details: { paymentId: id, kind, amount, source },
    })),
  );
}

/** A statement's thousands of payments take a few statements, not a few each. */
export async function bookPayments(
  scope: Scope,
  tx: Tx,
  bookings: readonly Booking[],
): Promise<PaymentChange[]> {
  const changes = new Map<string, Change>();
  const steps = bookings.map(booking => {
    const { before, after: previous } = changes.get(booking.document.id) ?? {
      before: booking.document,
      after: booking.document,
    };
    const document = settle({ ...previous, paid: previous.paid + booking.amount });
    changes.set(document.id, { before, after: document });
    const becamePaid = previous.standing === 'open' && document.standing === 'paid';
    return { document, payment: toPayment(scope, booking), becamePaid, detail: booking.detail };
  });
  const rows = steps.map(step => step.payment);
  await insertPayments(tx, rows);
  await saveBalances(tx, [...changes.values()]);
  await addHistory(
    scope,
    steps.map(({ payment: { documentId, kind, amount }, detail }) => ({
      documentId,
      kind,
      amount,
      detail,
    })),
  );
  await auditPayments(scope, tx, rows);
  const booked = steps.map(({ document, payment }) => ({ document, payment }));
  await emitAll(scope, paymentRecorded, booked);
  await emitAll(
    scope,
    documentPaid,
    steps
      .filter(step => step.becamePaid)
      .map(({ document, payment }) => ({ document, payment, cause: payment.kind })),
  );
  return booked;
}

export async function unbookPayment(
  scope: Scope,
  tx: Tx,
  before: IssuedDocument,
  payment: StoredPayment,
): Promise<IssuedDocument> {
  const undoneAt = scope.platform.clock.now();
  const document = settle({ ...before, paid: before.paid - payment.amount });
  await tx.update(payments).set({ undoneAt }).where(eq(payments.id, payment.id));
  await tallyPayments(tx, [payment], -1);
  await saveBalances(tx, [{ before, after: document }]);
  await addHistory(scope, {
    documentId: document.id,
    kind: 'paymentUndone',
    amount: payment.amount,
  });
  await audit(scope, 'payment.undone', document.id, {
    paymentId: payment.id,
    amount: payment.amount,
  });
  await emit(scope, paymentUndone, { document, payment: { ...payment, undoneAt } });
  return document;
}
