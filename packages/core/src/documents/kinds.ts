import type { DocumentType, FrozenDocument, VatTreatment } from './types';

/** §30: the most that a simplified tax document may total, with VAT. */
export const SIMPLIFIED_LIMIT = 1_000_000;

export const chargesVat = (treatment: VatTreatment) => treatment === 'domestic';

/** Under the domestic reverse charge the rate is kept: the customer taxes the supply at it. */
export const keepsVatRate = (treatment: VatTreatment) =>
  treatment === 'domestic' || treatment === 'domesticReverse';

/** Quotes and advance invoices never reach VAT or turnover. */
export const hasTaxableDate = (type: DocumentType) => type !== 'quote' && type !== 'advance';

export const hasDueDate = (type: DocumentType) => type !== 'cashReceipt' && type !== 'paymentTax';

/** Whether the customer is asked to pay it. */
export const asksForPayment = (type: DocumentType) => type === 'invoice' || type === 'advance';

/** Whether it counts as a sale. An advance and its final invoice are one sale, not two. */
export const isSale = ({ type, original }: Pick<FrozenDocument, 'type' | 'original'>) =>
  type === 'invoice' ||
  type === 'cashReceipt' ||
  (type === 'credit' && original?.type !== 'paymentTax');

/** The number of the document that this one follows, whether or not that is in the books. */
export const originalNumberOf = ({ original, originalNumber }: FrozenDocument) =>
  original?.number ?? originalNumber ?? null;

export const canBeCredited = (type: DocumentType) =>
  type === 'invoice' || type === 'cashReceipt' || type === 'paymentTax';

/** What one tap can turn a document into. */
export const conversionsOf = (type: DocumentType): ('advance' | 'invoice')[] =>
  type === 'quote' ? ['advance', 'invoice'] : type === 'advance' ? ['invoice'] : [];

/** Whether it prints DUZP and the words "daňový doklad". A non-payer's must not (§108). */
export const isTaxDocument = ({ type, treatment }: Pick<FrozenDocument, 'type' | 'treatment'>) =>
  hasTaxableDate(type) && treatment !== 'nonPayer';

/** A payer's cash receipt that names no buyer (§30a). */
export const isSimplified = (document: Pick<FrozenDocument, 'type' | 'treatment' | 'customer'>) =>
  document.type === 'cashReceipt' && document.customer === null && isTaxDocument(document);
