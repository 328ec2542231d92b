import { ibanToCzechAccount } from '@haler/core';
import {
  amountDue,
  isTaxDocument,
  originalNumberOf,
  type FrozenDocument,
} from '@haler/core/documents';
import { legalNotes } from '../invoice-wording';
import { tag, writeXml } from '../xml';
import { amountsOf } from './amounts';
import { invoiceLines } from './lines';
import { parties } from './parties';
import { deposits, totals } from './totals';

const PAYMENT_CODES = { transfer: 42, cash: 10, card: 48 };

/** ISDOC has no type for a quote, and needs a number, a line and every amount in CZK. */
export const hasIsdoc = ({ type, number, lines, currency, exchangeRate }: FrozenDocument) =>
  type !== 'quote' &&
  number !== null &&
  lines.length > 0 &&
  (currency === 'CZK' || exchangeRate !== null);

function typeCode({ type, customer, original }: FrozenDocument): number {
  if (type === 'credit') return original?.type === 'paymentTax' ? 6 : 2;
  if (type === 'advance') return 4;
  if (type === 'paymentTax') return 5;
  return customer ? 1 : 7;
}

function paymentMeans(document: FrozenDocument) {
  const { account, paymentMethod, dueDate } = document;
  const [number = '', bank = ''] = (account && ibanToCzechAccount(account.iban))?.split('/') ?? [];
  const transfer = dueDate !== null &&
    paymentMethod !== 'cash' && [
      tag('PaymentDueDate', dueDate),
      tag('ID', number),
      tag('BankCode', bank),
      tag('Name', ''),
      tag('IBAN', account?.iban ?? ''),
      tag('BIC', account?.bic ?? ''),
      tag('VariableSymbol', document.variableSymbol),
    ];
  const receipt = document.type === 'cashReceipt' && [
    tag('DocumentID', document.number),
    tag('IssueDate', document.issueDate),
  ];
  return tag('PaymentMeans', [
    tag('Payment', [
      amountsOf(document).plain('PaidAmount', amountDue(document)),
      tag('PaymentMeansCode', PAYMENT_CODES[paymentMethod]),
      tag('Details', transfer || receipt || null),
    ]),
  ]);
}

function references(document: FrozenDocument) {
  const { orderNumber, original, type } = document;
  const order = [tag('SalesOrderID', ''), tag('ExternalOrderID', orderNumber)];
  // Every credit note needs the reference, so one that names no original has an empty number.
  const corrected = type === 'credit' && [
    tag('ID', originalNumberOf(document) ?? ''),
    original && tag('IssueDate', original.issueDate),
    original && tag('UUID', original.id.toUpperCase()),
  ];
  return [
    orderNumber ? tag('OrderReferences', [tag('OrderReference', order, { id: 'order' })]) : null,
    corrected &&
      tag('OriginalDocumentReferences', [
        tag('OriginalDocumentReference', corrected, { id: 'original' }),
      ]),
  ];
}

/** ISDOC 6.0.2, the Czech e-invoice. Ask `hasIsdoc` first. */
export function writeIsdoc(document: FrozenDocument): string {
  if (!hasIsdoc(document)) throw new RangeError('This document has no ISDOC form');
  const { currency, exchangeRate } = document;
  const notes = [document.reason, document.intro, ...legalNotes(document), document.note];
  const content = [
    tag('DocumentType', typeCode(document)),
    tag('ID', document.number),
    tag('UUID', document.id.toUpperCase()),
    tag('IssuingSystem', 'Haler'),
    tag('IssueDate', document.issueDate),
    tag('TaxPointDate', isTaxDocument(document) ? document.taxableDate : null),
    tag('VATApplicable', isTaxDocument(document)),
    tag('ElectronicPossibilityAgreementReference', ''),
    tag('Note', notes.filter(Boolean).join('\n') || null),
    tag('LocalCurrencyCode', 'CZK'),
    tag('ForeignCurrencyCode', currency === 'CZK' ? null : currency),
    tag('CurrRate', exchangeRate?.rate ?? 1),
    tag('RefCurrRate', 1),
    parties(document),
    references(document),
    invoiceLines(document),
    deposits(document),
    totals(document),
    document.type !== 'paymentTax' && paymentMeans(document),
  ];
  return writeXml(
    tag('Invoice', content, { xmlns: 'http://isdoc.cz/namespace/2013', version: '6.0.2' }),
  );
}
