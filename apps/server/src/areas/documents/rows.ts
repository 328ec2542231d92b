import type { DocumentRow, DraftContent } from '@haler/contract/documents';
import { foldedWords, type Day } from '@haler/core';
import {
  balanceOf,
  documentState,
  grandTotal,
  isSale,
  standingOf,
  symbolKey,
  type FrozenDocument,
} from '@haler/core/documents';
import { getTableColumns } from 'drizzle-orm';
import { documents, type IssuedDocument, type StoredDocument } from './tables';

const MOST_WORDS = 80;
export const LONGEST_WORD = 30;

const {
  content: _content,
  origin: _origin,
  frozen: _frozen,
  searchText: _text,
  ...light
} = getTableColumns(documents);
/** The columns that a list needs. */
export const ROW_COLUMNS = light;
export type LightDocument = Pick<StoredDocument, keyof typeof ROW_COLUMNS>;

export const isIssued = (document: StoredDocument): document is IssuedDocument =>
  document.frozen !== null;

/** The column has the last word: deleting a customer clears it. */
export const contentOf = (document: StoredDocument): DraftContent => ({
  ...document.content,
  customerId: document.customerId,
});

function searchTextOf(document: FrozenDocument, customerName: string | null): string {
  const { number, variableSymbol, orderNumber, customer, lines, totals } = document;
  const wholeTotal = Math.trunc(Math.abs(grandTotal(totals)) / 100);
  const texts = [
    number,
    variableSymbol,
    customerName,
    customer?.ico,
    orderNumber,
    wholeTotal,
    ...lines.map(line => line.text),
  ];
  const words = new Set(
    foldedWords(texts.join(' ')).map(word => [...word].slice(0, LONGEST_WORD).join('')),
  );
  return [...words]
    .slice(0, MOST_WORDS)
    .map(word => ` ${word}`)
    .join('');
}

export const wordsOf = (document: Pick<StoredDocument, 'searchText'>) =>
  document.searchText.split(' ').slice(1);

/** The columns that repeat a part of the document. */
export function copiedColumns(document: FrozenDocument, saidName: string | null = null) {
  const { type, number, issueDate, taxableDate, dueDate, currency, variableSymbol, totals } =
    document;
  const customerName = document.customer?.name ?? saidName;
  return {
    type,
    number,
    issueDate,
    taxableDate,
    dueDate,
    currency,
    variableSymbol,
    customerName,
    subject: [...(document.lines[0]?.text.split('\n')[0] ?? '')].slice(0, 120).join(''),
    searchText: searchTextOf(document, customerName),
    totalNet: totals.net,
    totalVat: totals.vat,
    totalGross: grandTotal(totals),
    payable: totals.payable,
    isSale: isSale(document),
    symbolKey: variableSymbol && symbolKey(variableSymbol),
  };
}

type Account = Pick<
  StoredDocument,
  'type' | 'payable' | 'paid' | 'credited' | 'deductedById' | 'relatedDocId'
>;

/** The document with the balance and standing that follow from its payments and credit notes. */
export function settle<D extends Account & Partial<Pick<StoredDocument, 'standing'>>>(
  document: D,
  cancelled = document.standing === 'cancelled',
) {
  const absorbed =
    document.deductedById !== null ||
    (document.type === 'credit' && document.relatedDocId !== null);
  const account = { ...document, cancelled, absorbed };
  return { ...document, balance: balanceOf(account), standing: standingOf(account) };
}

export function toRow(document: LightDocument, today: Day): DocumentRow {
  const { id, type, number, customerId, customerName, subject, issueDate, dueDate, currency } =
    document;
  const { totalNet, totalVat, totalGross, variableSymbol, relatedDocId, imported, version } =
    document;
  return {
    id,
    type,
    number,
    customerId,
    customerName,
    subject,
    issueDate,
    dueDate,
    currency,
    totalNet,
    totalVat,
    totalGross,
    variableSymbol,
    relatedDocId,
    imported,
    version,
    state: documentState({ ...document, sent: document.sentAt !== null }, today),
    owed: Math.max(document.balance, 0),
    overpaid: Math.max(0 - document.balance, 0),
    sentAt: document.sentAt?.toISOString() ?? null,
  };
}
