import type { NewPayment } from '@haler/contract/documents';
import type { Day, Minor } from '@haler/core';
import { asksForPayment, mayWriteOff, type PaymentSource } from '@haler/core/documents';
import { inArray } from 'drizzle-orm';
import { AppError, found, inChunks, invalidField, type Scope, type Tx } from '../../platform';
import type { PaymentChange } from './events';
import { bookPayments, type Booking } from './payment-book';
import { preparePaymentTax } from './payment-tax';
import { changeDocuments, loadMany, requireIssued } from './store';
import { payments, type IssuedDocument, type StoredPayment } from './tables';

export interface PaymentInput extends NewPayment {
  documentId: string;
  /** `manual` unless given. */
  source?: PaymentSource;
}

/** The signed amount to book, given what the document's balance is by now. */
function checkedAmount(input: PaymentInput, document: IssuedDocument, balance: Minor): Minor {
  const { kind = 'payment', source = 'manual' } = input;
  if (kind === 'refund') {
    if (balance >= 0 || (input.amount ?? 0) > 0 - balance) throw new AppError('refund_too_large');
    return input.amount ? 0 - input.amount : balance;
  }
  if (!asksForPayment(document.type) || document.deductedById)
    throw new AppError('document_action_unavailable');
  // Money that a bank or gateway reports did arrive, even twice; a second tap on "paid" did not.
  if (balance <= 0 && (source === 'manual' || kind === 'writeOff' || !input.amount))
    throw new AppError('nothing_owed');
  if (kind === 'payment') return input.amount ?? balance;
  if (document.type !== 'invoice') throw new AppError('document_action_unavailable');
  if (!mayWriteOff(balance, document.payable)) throw new AppError('write_off_too_large');
  return balance;
}

function toBooking(
  input: PaymentInput,
  document: IssuedDocument,
  balance: Minor,
  today: Day,
): Booking {
  const {
    id,
    kind = 'payment',
    date = today,
    method = 'transfer',
    source = 'manual',
    inPerson,
  } = input;
  if (date > today && source === 'manual') throw invalidField('date', 'payment_in_future');
  const foreign = input.received && input.received.currency !== document.currency;
  const stated = foreign ? input : { ...input, amount: input.amount ?? input.received?.amount };
  const received = foreign ? input.received : null;
  return {
    id,
    document,
    kind,
    date,
    method,
    source,
    inPerson,
    received,
    amount: checkedAmount(stated, document, balance),
  };
}

async function loadKnown(tx: Tx, ids: string[]): Promise<Map<string, StoredPayment>> {
  const known = new Map<string, StoredPayment>();
  for (const part of inChunks(ids)) {
    for (const payment of await tx.select().from(payments).where(inArray(payments.id, part)))
      known.set(payment.id, payment);
  }
  return known;
}

/**
 * The one way to pay, for every route; it calls nothing outside. An `id` that is already known
 * changes nothing, even if that payment was undone. The answers are in the order of the inputs.
 */
export function recordPayments(
  scope: Scope,
  inputs: readonly PaymentInput[],
): Promise<PaymentChange[]> {
  return changeDocuments(scope, async tx => {
    const byId = new Map(
      (
        await loadMany(
          tx,
          inputs.map(input => input.documentId),
        )
      ).map(one => [one.id, one]),
    );
    const documentOf = (input: PaymentInput) => requireIssued(found(byId.get(input.documentId)));
    const known = await loadKnown(
      tx,
      inputs.flatMap(input => input.id ?? []),
    );
    const balances = new Map<string, Minor>();
    const bookings = inputs
      .filter(input => !known.has(input.id ?? ''))
      .map(input => {
        const document = documentOf(input);
        const balance = balances.get(document.id) ?? document.balance;
        const booking = toBooking(input, document, balance, scope.today());
        balances.set(document.id, balance - booking.amount);
        return booking;
      });
    const booked = await bookPayments(scope, tx, bookings);
    for (const change of booked) await preparePaymentTax(scope, tx, change);
    let next = 0;
    return inputs.map(input => {
      const payment = known.get(input.id ?? '');
      if (payment && payment.documentId !== input.documentId) throw new AppError('conflict');
      return payment ? { document: documentOf(input), payment } : found(booked[next++]);
    });
  });
}

export const recordPayment = async (scope: Scope, input: PaymentInput): Promise<PaymentChange> =>
  found((await recordPayments(scope, [input]))[0]);
