import { isEuCountry, type Address } from '../address';
import { addDays, daysBetween, endOfMonth, type Day } from '../dates';
import { MAX_AMOUNT } from '../money';
import { amountsByRate } from './freeze';
import {
  SIMPLIFIED_LIMIT,
  asksForPayment,
  isTaxDocument,
  keepsVatRate,
  originalNumberOf,
} from './kinds';
import { czkSums } from './totals';
import { hasForeignEuVatNumber, isEuBusiness, vatRatesOn } from './treatment';
import type { FrozenDocument } from './types';

/** Where a problem is put right: a field of the draft, or another screen. */
export const PROBLEM_FIXES = [
  'customerId',
  'lines',
  'dates',
  'treatment',
  'fxRate',
  'reason',
  'paymentMethod',
  'variableSymbol',
  'editCustomer',
  'editCompany',
  'editAccounts',
  'openRelated',
] as const;
export type ProblemFix = (typeof PROBLEM_FIXES)[number];

/** What only the books know about a draft. */
export interface Circumstances {
  today: Day;
  /** The currency of the account that the document prints. */
  accountCurrency?: string | null;
  /** A credit note's original, with the credit notes that it already has. */
  corrected?: readonly FrozenDocument[];
  /** The number typed for its original is that of the customer's document in the books. */
  originalInBooks?: boolean;
  /** An advance was paid too early for the invoice to cover, and its tax document is still a draft. */
  paymentTaxPending?: boolean;
  /** A chosen advance is deducted elsewhere, or is in another currency or of another customer. */
  advanceUnusable?: boolean;
  /** Another open document has the typed variable symbol. */
  symbolInUse?: boolean;
  /** It follows a document from before the seller charged VAT. */
  agreedWithoutVat?: boolean;
  /** ČNB has not published the taxable date's list yet. */
  rateProvisional?: boolean;
  /** The day from which turnover makes the seller a payer, registered or not. */
  payerByLawFrom?: Day | null;
}

interface Rule {
  fix: ProblemFix;
  blocks: (document: FrozenDocument) => boolean;
  applies: (document: FrozenDocument, circumstances: Circumstances) => unknown;
}

const blocks = (fix: ProblemFix, applies: Rule['applies']): Rule => ({
  fix,
  blocks: () => true,
  applies,
});
const warns = (fix: ProblemFix, applies: Rule['applies']): Rule => ({
  fix,
  blocks: () => false,
  applies,
});

/** Act 254/2004. */
const CASH_LIMIT = 27_000_000;

const isIncomplete = (address: Address) => !address.street || !address.city;

const asksForTransfer = (d: FrozenDocument) =>
  asksForPayment(d.type) && d.paymentMethod === 'transfer' && d.totals.payable > 0;

function mayOmitCustomer(d: FrozenDocument): boolean {
  if (d.type === 'credit') return d.original?.type === 'cashReceipt';
  if (d.type !== 'cashReceipt') return false;
  if (d.treatment === 'nonPayer' || d.treatment === 'exempt') return true;
  return d.treatment === 'domestic' && czkSums(d.totals).gross <= SIMPLIFIED_LIMIT;
}

function lacksCustomerVatNumber({ type, treatment, customer }: FrozenDocument): boolean {
  if (!customer || type === 'quote' || type === 'credit') return false;
  if (treatment === 'domesticReverse') return !customer.dic?.startsWith('CZ');
  return (treatment === 'euService' || treatment === 'euGoods') && !hasForeignEuVatNumber(customer);
}

function creditsTooMuch(d: FrozenDocument, corrected: readonly FrozenDocument[]): boolean {
  const original = amountsByRate(corrected.slice(0, 1));
  // A rate that held only a discount is negative from the start, and may not turn positive.
  return [...amountsByRate([...corrected, d])].some(([rate, left]) => {
    const was = original.get(rate) ?? 0;
    return left < Math.min(was, 0) || left > Math.max(was, 0);
  });
}

/** §28(8) and (9). */
function lastDayToIssue(taxableDate: Day, { treatment }: FrozenDocument): Day {
  const abroad = ['euService', 'euGoods', 'nonEuService'].includes(treatment);
  return addDays(abroad ? endOfMonth(taxableDate) : taxableDate, 15);
}

const RULES = {
  customer_missing: blocks('customerId', d => !d.customer && !mayOmitCustomer(d)),
  lines_missing: blocks('lines', d => d.lines.length === 0),
  line_text_missing: blocks('lines', d => d.lines.some(line => !line.text)),
  seller_dic_missing: blocks('editCompany', d => isTaxDocument(d) && !d.seller.dic),
  customer_vat_number_missing: blocks('editCustomer', lacksCustomerVatNumber),
  exchange_rate_missing: blocks(
    'fxRate',
    d => d.currency !== 'CZK' && !d.exchangeRate && d.taxableDate,
  ),
  total_negative: blocks('lines', d => d.type !== 'credit' && d.totals.gross < 0),
  total_too_large: blocks('lines', d =>
    [d.totals, czkSums(d.totals)].some(sums => Math.abs(sums.gross) > MAX_AMOUNT),
  ),
  cash_over_limit: blocks(
    'paymentMethod',
    d =>
      d.paymentMethod === 'cash' &&
      d.type !== 'paymentTax' &&
      czkSums(d.totals).payable > CASH_LIMIT,
  ),
  credit_too_large: blocks(
    'lines',
    (d, { corrected = [] }) => corrected.length > 0 && creditsTooMuch(d, corrected),
  ),
  payment_tax_pending: blocks('openRelated', (_, books) => books.paymentTaxPending),
  advance_unusable: blocks('openRelated', (_, books) => books.advanceUnusable),
  original_not_tied: blocks('reason', (_, books) => books.originalInBooks),
  // §45(1): a corrective tax document states the number of its original.
  original_missing: {
    fix: 'reason',
    blocks: isTaxDocument,
    applies: d => d.type === 'credit' && !originalNumberOf(d),
  },

  payer_by_law: warns(
    'editCompany',
    (d, { payerByLawFrom }) =>
      payerByLawFrom &&
      d.treatment === 'nonPayer' &&
      d.type !== 'credit' &&
      (d.taxableDate ?? d.issueDate) >= payerByLawFrom,
  ),
  agreed_without_vat: warns(
    'lines',
    (d, books) => books.agreedWithoutVat && d.totals.vat > 0 && d.type !== 'paymentTax',
  ),
  exchange_rate_provisional: warns(
    'fxRate',
    (d, books) => books.rateProvisional && isTaxDocument(d),
  ),
  total_zero: warns('lines', d => d.lines.length > 0 && d.totals.gross === 0),
  seller_address_missing: warns('editCompany', d => isIncomplete(d.seller.address)),
  register_note_missing: warns('editCompany', d => !d.seller.registerNote),
  customer_address_missing: warns(
    'editCustomer',
    d => d.customer && isIncomplete(d.customer.address),
  ),
  account_missing: warns('editAccounts', d => asksForTransfer(d) && !d.account),
  bic_missing: warns(
    'editAccounts',
    d =>
      asksForTransfer(d) &&
      d.account &&
      !d.account.bic &&
      !isEuCountry(d.customer?.address.country ?? 'CZ'),
  ),
  account_in_other_currency: warns(
    'editAccounts',
    (d, { accountCurrency }) =>
      asksForTransfer(d) && accountCurrency && accountCurrency !== d.currency,
  ),
  reason_missing: warns('reason', d => d.type === 'credit' && !d.reason),
  // §42: a correction takes the exchange rate of the supply that it corrects.
  original_rate_unknown: warns(
    'fxRate',
    d => d.type === 'credit' && !d.original && isTaxDocument(d) && d.exchangeRate?.date,
  ),
  exempt_section_missing: warns('treatment', d => d.treatment === 'exempt' && !d.exemptSection),
  vat_rate_not_in_force: warns('lines', d => {
    const inForce = vatRatesOn(d.taxableDate ?? d.issueDate);
    const applies = keepsVatRate(d.treatment) && d.type !== 'credit';
    return applies && d.lines.some(line => line.vatRate !== 0 && !inForce.includes(line.vatRate));
  }),
  zero_rate_unexplained: warns(
    'treatment',
    d =>
      keepsVatRate(d.treatment) &&
      d.type !== 'credit' &&
      d.lines.some(line => line.vatRate === 0 && line.amount !== 0),
  ),
  must_become_identified: warns(
    'editCompany',
    d => d.seller.vatStatus === 'nonPayer' && d.type !== 'credit' && isEuBusiness(d.customer),
  ),
  foreign_consumer: warns('treatment', ({ treatment, customer, type }) => {
    if (!customer || customer.address.country === 'CZ' || type === 'credit') return false;
    return treatment === 'domestic';
  }),
  issue_date_in_future: warns('dates', (d, { today }) => d.issueDate > today),
  taxable_after_issue: warns(
    'dates',
    d => isTaxDocument(d) && d.taxableDate && d.taxableDate > d.issueDate,
  ),
  issued_late: warns(
    'dates',
    d => isTaxDocument(d) && d.taxableDate && d.issueDate > lastDayToIssue(d.taxableDate, d),
  ),
  due_before_issue: warns('dates', d => d.dueDate && d.dueDate < d.issueDate),
  due_after_60_days: warns(
    'dates',
    d => d.type === 'invoice' && d.dueDate && daysBetween(d.issueDate, d.dueDate) > 60,
  ),
  symbol_in_use: warns('variableSymbol', (_, books) => books.symbolInUse),
} satisfies Record<string, Rule>;

export type ProblemCode = keyof typeof RULES;

export interface Problem {
  code: ProblemCode;
  /** It stops the document from being issued; the others are warnings. */
  blocks: boolean;
  fix: ProblemFix;
}

/** What the law or the customer would miss in a draft; those that block come first. */
export const findProblems = (document: FrozenDocument, circumstances: Circumstances): Problem[] =>
  (Object.entries(RULES) as [ProblemCode, Rule][])
    .filter(([, rule]) => rule.applies(document, circumstances))
    .map(([code, rule]) => ({ code, blocks: rule.blocks(document), fix: rule.fix }));
