import type { DraftContent } from '@haler/contract/documents';
import type { FrozenDocument } from '@haler/core/documents';

/** The types that a user can start from nothing; the others come from a document. */
export const FREE_TYPES = ['invoice', 'quote', 'advance', 'cashReceipt'] as const;

/** The commonest first. Where ČNB lists no daily rate, the user types one. */
// prettier-ignore
const CURRENCIES = [
  'CZK', 'EUR', 'USD', 'GBP', 'CHF', 'PLN', 'AUD', 'BRL', 'CAD', 'CNY', 'DKK', 'HKD', 'HUF', 'IDR', 'ILS', 'INR',
  'ISK', 'JPY', 'KRW', 'MXN', 'MYR', 'NOK', 'NZD', 'PHP', 'RON', 'SEK', 'SGD', 'THB', 'TRY', 'UAH', 'ZAR',
];

export const currencyOptions = (current: string) =>
  [...new Set([...CURRENCIES, current])].map(value => ({ value, label: value }));

/** What each part of the form works on. */
export interface Editing {
  content: DraftContent;
  frozen: FrozenDocument;
  change: (changes: Partial<DraftContent>) => void;
  /** What a sentence left unsure: `customer`, `lines`, `dueDate`… */
  doubts: readonly string[];
}

/** A credit note keeps its original's customer, currency and VAT; a payment's tax document its amounts too. */
export const followsOriginal = ({ type, relatedDocId }: DraftContent) =>
  type === 'paymentTax' || (type === 'credit' && relatedDocId !== null);

export const canChangeType = ({ relatedDocId, type }: DraftContent) =>
  relatedDocId === null && type !== 'paymentTax';
