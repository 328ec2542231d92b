import type { Day, Decimal, Minor } from '@haler/core';
import type {
  DocumentType,
  Party,
  PaymentMethod,
  RateTotal,
  VatTreatment,
} from '@haler/core/documents';
import type { ExpenseCategory, PurchaseTreatment } from '@haler/core/expenses';

/** `base` and `vat` are those of the whole line. */
export interface ExchangeLine extends RateTotal {
  text: string;
  qty: Decimal;
  unit: string | null;
}

export interface ExchangeSums {
  /** The whole supply. What carries no VAT is under rate 0. */
  rates: RateTotal[];
  rounding: Minor;
  /** Advances that were deducted, positive. One that was not taxed is under rate 0. */
  advances: RateTotal[];
}

/** A sale or a purchase as it travels between programs. A credit note's amounts are negative. */
export interface ExchangeDocument extends ExchangeSums {
  side: 'issued' | 'received';
  type: DocumentType;
  /** The issuer's own number. A receipt may have none. */
  number: string | null;
  issueDate: Day;
  taxableDate?: Day | null;
  dueDate?: Day | null;
  currency: string;
  fxRate?: Decimal | null;
  /** The customer of a sale, or the supplier of a purchase. */
  party: Party | null;
  subject: string;
  lines: ExchangeLine[];
  treatment?: VatTreatment | PurchaseTreatment | null;
  variableSymbol?: string | null;
  orderNumber?: string | null;
  originalNumber?: string | null;
  paymentMethod?: PaymentMethod | null;
  /** Null is unpaid. Left out, the file does not say. */
  paid?: { date: Day | null; amount: Minor } | null;
  /** The file calls it paid, though `paid` may leave out an advance. */
  isSettled?: boolean;
  /** The numbers that the file names beside it, among which an advance finds its invoice. */
  related?: string[];
  /** The file does not say whether it deducts an advance. */
  mayHideAdvance?: boolean;
  /** Voided with no credit note. */
  cancelled?: boolean;
  category?: ExpenseCategory | null;
  claimVat?: boolean;
  privatePercent?: number;
}

export interface ExportedDocument extends ExchangeDocument {
  id: string;
  czk: ExchangeSums;
  /** No money is awaited, whether or not any came: a quote, or a credited invoice and its credit note. */
  isClosed?: boolean;
  /** In full. */
  isCredited?: boolean;
}

export interface ExchangeCustomer extends Party {
  phone?: string | null;
  note?: string | null;
}
