import { isEuCountry } from '../address';
import type { Day } from '../dates';
import type { Minor } from '../money';
import { asksForPayment, isSale } from './kinds';
import { czkSums } from './totals';
import { isEuBusiness } from './treatment';
import type { DocumentState, DocumentType, FrozenDocument } from './types';

/**
 * `refund` gives money back. `writeOff` forgives a small difference, and `transfer` moves what was
 * paid from a credited invoice to its corrected copy; no money moves in these two.
 */
export const PAYMENT_KINDS = ['payment', 'refund', 'writeOff', 'transfer'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

/** The route by which a payment became known. `receipt` is a cash receipt's own money. */
export const PAYMENT_SOURCES = ['manual', 'bank', 'card', 'receipt', 'import', 'order'] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

export const movesMoney = (kind: PaymentKind) => kind === 'payment' || kind === 'refund';

/** The part of a state that does not depend on the date. `closed` waits for no money. */
export const STANDINGS = ['draft', 'open', 'paid', 'closed', 'cancelled'] as const;
export type Standing = (typeof STANDINGS)[number];

export interface Account {
  type: DocumentType;
  payable: Minor;
  /** Payments and write-offs, less refunds. */
  paid: Minor;
  /** By credit notes, positive. */
  credited: Minor;
  cancelled: boolean;
  /** An advance deducted by its final invoice, or a credit note set against its original. */
  absorbed: boolean;
}

/** Positive is owed by the customer; negative is owed to them. */
export function balanceOf({ type, payable, paid, credited, cancelled, absorbed }: Account): Minor {
  if (type === 'quote' || type === 'paymentTax' || absorbed) return 0;
  if (type === 'advance' && cancelled) return 0 - paid;
  return payable - paid - credited;
}

export function standingOf(account: Account): Standing {
  const { type, cancelled, absorbed } = account;
  const balance = balanceOf(account);
  if (cancelled) return 'cancelled';
  if (type === 'credit') return !absorbed && balance === 0 ? 'paid' : 'closed';
  if (type === 'quote') return 'closed';
  // The final invoice asks for whatever an advance left unpaid.
  if (absorbed && account.paid < account.payable) return account.paid > 0 ? 'closed' : 'cancelled';
  return asksForPayment(type) && balance > 0 ? 'open' : 'paid';
}

interface Progress {
  standing: Standing;
  paid: Minor;
  dueDate: Day | null;
  sent: boolean;
}

/** Overdue from the day after the due date, also when a part has been paid. */
export function documentState(
  { standing, paid, dueDate, sent }: Progress,
  today: Day,
): DocumentState {
  if (standing === 'draft' || standing === 'paid' || standing === 'cancelled') return standing;
  if (standing === 'open' && dueDate !== null && dueDate < today) return 'overdue';
  if (standing === 'open' && paid > 0) return 'partPaid';
  return sent ? 'sent' : 'issued';
}

/** A bank's fee or a rounding: up to a tenth of the document, or ten units of its currency. */
export const mayWriteOff = (owed: Minor, payable: Minor) =>
  owed > 0 && (owed <= 1000 || owed * 10 <= payable);

/** The sale without VAT, in CZK. */
export const salesOf = (document: FrozenDocument): Minor =>
  isSale(document) ? czkSums(document.totals).net : 0;

/**
 * §4a counts supplies whose place is in Czechia: not services to foreign businesses, and of the
 * exempt ones only finance, insurance and rent. A non-payer's document does not say whether it
 * sells goods or a service, so one to a foreign business is taken as a service.
 */
export function turnoverOf(document: FrozenDocument): Minor {
  const { treatment, exemptSection, customer } = document;
  if (treatment === 'euService' || treatment === 'nonEuService') return 0;
  if (treatment === 'exempt' && (exemptSection === '57' || exemptSection === '58')) return 0;
  const foreignBusiness =
    isEuBusiness(customer) ||
    (customer && !customer.consumer && !isEuCountry(customer.address.country));
  return treatment === 'nonPayer' && foreignBusiness ? 0 : salesOf(document);
}
