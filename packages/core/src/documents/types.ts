import type { Address } from '../address';
import type { VatStatus } from '../companies';
import type { Day } from '../dates';
import type { Decimal } from '../decimal';
import type { DocumentLanguage } from '../languages';
import type { Minor } from '../money';

/** `paymentTax` is a payer's tax document for a received payment (§28). */
export const DOCUMENT_TYPES = [
  'invoice',
  'advance',
  'credit',
  'quote',
  'cashReceipt',
  'paymentTax',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_STATES = [
  'draft',
  'issued',
  'sent',
  'partPaid',
  'paid',
  'overdue',
  'cancelled',
] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

/** Why VAT is or is not charged. Only `domestic` charges it. */
export const VAT_TREATMENTS = [
  'nonPayer',
  'domestic',
  'domesticReverse',
  'euService',
  'euGoods',
  'nonEuService',
  'export',
  'exempt',
] as const;
export type VatTreatment = (typeof VAT_TREATMENTS)[number];

/** Sections of the VAT Act: finance, insurance, rent, education, health, books. */
export const EXEMPT_SECTIONS = ['54', '55', '56a', '57', '58', '71i'] as const;
export type ExemptSection = (typeof EXEMPT_SECTIONS)[number];

/** Whether the prices on the lines are without VAT (`net`) or include it (`gross`). */
export const PRICE_MODES = ['net', 'gross'] as const;
export type PriceMode = (typeof PRICE_MODES)[number];

export const PAYMENT_METHODS = ['transfer', 'cash', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface Line {
  text: string;
  qty: Decimal;
  unit?: string | null;
  /** In the document's price mode, before the discount. */
  unitPrice: Minor;
  /** Whole percent; any historic rate can be stored. */
  vatRate: number;
  discountPercent?: Decimal | null;
  stockItemId?: string | null;
}

/** A line with its figures. Those of one rate add up to that rate's totals exactly. */
export interface PricedLine extends Line {
  /** Quantity × price, less the discount, in the document's price mode. */
  amount: Minor;
  /** §29 asks for it in gross mode too. */
  unitPriceNet: Minor;
  net: Minor;
  vat: Minor;
  gross: Minor;
}

export interface RateTotal {
  rate: number;
  base: Minor;
  vat: Minor;
}

/** Money received on an advance invoice, which the final invoice deducts (§37a). */
export interface Deduction {
  /** The tax document for the payment if there is one, or else the advance invoice. */
  documentId: string;
  number: string;
  variableSymbol: string | null;
  /** Positive, with VAT. */
  amount: Minor;
  /** What was already taxed; empty when no tax document was issued. */
  rates: RateTotal[];
  /** The same in CZK, at the rate of the day when the money arrived. */
  ratesCzk: RateTotal[];
}

export interface Sums {
  /** The whole supply, highest rate first. Empty under the `nonPayer` treatment. */
  rates: RateTotal[];
  /** `rates` less the taxed advances: only this goes into the VAT return (§37a). */
  dueRates: RateTotal[];
  net: Minor;
  vat: Minor;
  /** `net + vat`. */
  gross: Minor;
  /** Advances already paid, positive. */
  deducted: Minor;
  /** To whole crowns for cash; outside the VAT base (§36(5)). */
  rounding: Minor;
  /** `gross − deducted + rounding`. */
  payable: Minor;
}

export interface Totals extends Sums {
  /** The recap of a document in another currency; null for CZK or while the rate is missing. */
  czk: Sums | null;
}

export interface Party {
  name: string;
  address: Address;
  ico: string | null;
  /** The Czech DIČ, or a foreign customer's VAT number. */
  dic: string | null;
  email: string | null;
  /** A private person, not a business. */
  consumer?: boolean;
}

export interface Seller extends Party {
  /** On the taxable date. */
  vatStatus: VatStatus;
  /** Civil Code §435. */
  registerNote: string | null;
  phone: string | null;
  web: string | null;
}

export interface PayeeAccount {
  iban: string;
  bic: string | null;
}

export interface ExchangeRate {
  /** CZK for one unit of the currency. */
  rate: Decimal;
  /** The day of ČNB's list; null for a rate that the user typed. */
  date: Day | null;
}

/** The invoice that a credit note corrects, or the advance invoice that a payment was for. */
export interface OriginalDocument {
  id: string;
  type: DocumentType;
  number: string;
  issueDate: Day;
  taxableDate: Day | null;
  variableSymbol: string | null;
}

/**
 * Everything that a document prints, copied when it is issued and never changed. The PDF, the
 * public page, exports and tax returns read only this. A credit note's amounts are negative.
 */
export interface FrozenDocument {
  id: string;
  type: DocumentType;
  /** Null only in the preview of a draft. */
  number: string | null;
  language: DocumentLanguage;
  seller: Seller;
  /** Null on a cash receipt for an unnamed buyer, and in the preview of an unfinished draft. */
  customer: Party | null;
  issueDate: Day;
  /**
   * DUZP; the day the money arrived on a `paymentTax`; the day the reason arose on a credit note.
   * Null on quotes and advance invoices. Printed only where `isTaxDocument` says so.
   */
  taxableDate: Day | null;
  /** On a quote, the last day that it is valid. Null on a cash receipt and a `paymentTax`. */
  dueDate: Day | null;
  treatment: VatTreatment;
  exemptSection: ExemptSection | null;
  /** What is supplied under `domesticReverse`, for the control statement: 4 is construction. */
  reverseChargeCode: string | null;
  priceMode: PriceMode;
  currency: string;
  /** Null for CZK. */
  exchangeRate: ExchangeRate | null;
  /** Their rate is 0 unless the treatment is `domestic` or `domesticReverse`. */
  lines: PricedLine[];
  deductions: Deduction[];
  totals: Totals;
  /** On a corrected copy, what was paid on the document that it replaces. It is booked as a payment. */
  carriedOver?: { number: string; variableSymbol: string | null; amount: Minor };
  paymentMethod: PaymentMethod;
  account: PayeeAccount | null;
  variableSymbol: string | null;
  /** QR Platba or EPC for `amountDue`; null when the document asks for no transfer. */
  qrPayload: string | null;
  original: OriginalDocument | null;
  /** On a credit note with no `original`: the number of the document that it corrects, issued elsewhere. */
  originalNumber?: string;
  /** Why a credit note was issued (§45). */
  reason: string | null;
  orderNumber: string | null;
  /** Printed above the lines. */
  intro: string | null;
  /** Printed below the totals. */
  note: string | null;
  looks: { logoFileId: string | null; accentColor: string | null };
}
