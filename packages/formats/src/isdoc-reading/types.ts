import type { Address, Day, Decimal, Minor } from '@haler/core';

/** In the order of the standard's `DocumentType` codes, 1 to 7. */
export const ISDOC_TYPES = [
  'invoice',
  'creditNote',
  'debitNote',
  'advanceRequest',
  'paymentTaxDocument',
  'paymentCreditNote',
  'simplified',
] as const;
export type IsdocType = (typeof ISDOC_TYPES)[number];

export interface IsdocParty {
  name: string;
  /** Eight digits for a Czech party; anything else is kept as written. */
  ico: string | null;
  dic: string | null;
  address: Address;
  email: string | null;
}

export interface IsdocLine {
  text: string;
  /** Null on a line of text alone. */
  quantity: Decimal | null;
  unit: string | null;
  /** Without VAT. The line's sums win over quantity × price. */
  unitPrice: Minor;
  net: Minor;
  gross: Minor;
  vatRate: number;
}

export interface IsdocVatRow {
  rate: number;
  base: Minor;
  vat: Minor;
  /** The part that was already taxed with advances. */
  claimedBase: Minor;
  claimedVat: Minor;
}

/** Amounts are the sender's own, in the document's currency, and negative on credit notes. */
export interface IsdocInvoice {
  type: IsdocType;
  number: string;
  /** Lower case. It is the same on every export of a document. */
  uuid: string | null;
  issueDate: Day;
  taxableDate: Day | null;
  dueDate: Day | null;
  currency: string;
  /** Local currency for one unit of a foreign one; null without a foreign currency. */
  fxRate: Decimal | null;
  localCurrency: string;
  vatApplicable: boolean;
  domesticReverseCharge: boolean;
  supplier: IsdocParty;
  customer: IsdocParty | null;
  lines: IsdocLine[];
  vatRows: IsdocVatRow[];
  totalNet: Minor;
  /** With VAT and rounding, before any advance is deducted. */
  totalGross: Minor;
  rounding: Minor;
  /** Taxed and untaxed advances. */
  advances: Minor;
  payable: Minor;
  paymentMethod: 'transfer' | 'cash' | 'card' | null;
  /** It names a till's receipt as its payment, and asks for no transfer. */
  isReceipt: boolean;
  variableSymbol: string | null;
  iban: string | null;
  /** The document that a credit or debit note corrects. */
  originalNumber: string | null;
  note: string | null;
}
