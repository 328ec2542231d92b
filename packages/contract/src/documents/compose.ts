import type { Company } from '../companies';
import type { Customer } from '../customers';
import type { DraftContent } from './draft';
import { addDays, type Day } from '@haler/core';
import { accountFor, vatStatusOn } from '@haler/core/companies';
import {
  asksForPayment,
  chargesVat,
  chooseTreatment,
  vatOf,
  hasDueDate,
  hasTaxableDate,
  type Deduction,
  type DocumentParts,
  type FrozenDocument,
  type OriginalDocument,
  type Party,
  type TreatmentChoice,
} from '@haler/core/documents';

/** The code of construction work, by far the commonest supply under the domestic reverse charge. */
const CONSTRUCTION = '4';
const QUOTE_VALID_DAYS = 30;

export interface Sources {
  id: string;
  content: DraftContent;
  today: Day;
  company: Company;
  customer: Customer | null;
  /** The invoice that a credit note corrects, or the advance that a payment was for. */
  original?: FrozenDocument | null;
  deductions?: Deduction[];
}

export const partyOf = ({ name, address, ico, dic, email, kind }: Customer): Party => ({
  name,
  address,
  ico,
  dic,
  email,
  consumer: kind === 'consumer',
});

export function originalOf({
  id,
  type,
  number,
  issueDate,
  taxableDate,
  variableSymbol,
}: FrozenDocument): OriginalDocument {
  return { id, type, number: number ?? '', issueDate, taxableDate, variableSymbol };
}

export function datesOf(content: DraftContent, today: Day) {
  const issueDate = content.issueDate ?? today;
  return {
    issueDate,
    taxableDate: hasTaxableDate(content.type) ? (content.taxableDate ?? issueDate) : null,
  };
}

export const accountOf = ({ accounts }: Company, content: DraftContent, currency: string) =>
  accounts.find(account => account.id === content.accountId) ?? accountFor(accounts, currency);

/** A credit note is taxed as its original was, whatever has changed since (§42). */
function termsOfOriginal(original: FrozenDocument) {
  const { treatment, exemptSection, reverseChargeCode, priceMode, currency, exchangeRate } =
    original;
  return { treatment, exemptSection, reverseChargeCode, priceMode, currency, exchangeRate };
}

/** "Credit 1,210 including VAT" must not become 1,210 plus VAT on an invoice with net prices. */
function inPriceModeOf(original: FrozenDocument, { lines, priceMode }: DraftContent) {
  if (!priceMode || priceMode === original.priceMode || !chargesVat(original.treatment))
    return lines;
  return lines.map(line => {
    const vat = vatOf(line.unitPrice, line.vatRate, priceMode);
    return { ...line, unitPrice: line.unitPrice + (priceMode === 'net' ? vat : -vat) };
  });
}

function ownTerms({ content, company }: Sources, { treatment }: TreatmentChoice) {
  const currency = content.currency ?? 'CZK';
  return {
    treatment,
    currency,
    exemptSection: treatment === 'exempt' ? content.exemptSection : null,
    reverseChargeCode:
      treatment === 'domesticReverse' ? (content.reverseChargeCode ?? CONSTRUCTION) : null,
    priceMode: content.priceMode ?? (company.pricesIncludeVat ? 'gross' : 'net'),
    exchangeRate:
      currency !== 'CZK' && content.fxRate ? { rate: content.fxRate, date: null } : null,
  };
}

/** Fills in whatever the draft leaves to the company, the customer and the day. */
export function composeDocument(sources: Sources): {
  parts: DocumentParts;
  choice: TreatmentChoice;
} {
  const { id, content, company, customer, original = null } = sources;
  const { type, originalNumber } = content;
  const corrected = type === 'credit' ? original : null;
  const dates = datesOf(content, sources.today);
  const vatStatus =
    corrected?.seller.vatStatus ??
    vatStatusOn(company.vatHistory, dates.taxableDate ?? dates.issueDate);
  const buyer = corrected ? corrected.customer : customer && partyOf(customer);
  const choice: TreatmentChoice = corrected
    ? { treatment: corrected.treatment, reason: 'asOriginal' }
    : chooseTreatment(vatStatus, buyer, content.treatment);
  const terms = corrected ? termsOfOriginal(corrected) : ownTerms(sources, choice);
  const account = accountOf(company, content, terms.currency);
  const dueDays =
    content.dueDays ??
    (type === 'quote' ? QUOTE_VALID_DAYS : (customer?.dueDays ?? company.dueDays));
  const { name, address, ico, dic, email, phone, website, registerNote, logoFileId, accentColor } =
    company;

  const parts: DocumentParts = {
    id,
    type,
    ...dates,
    ...terms,
    number: null,
    language:
      content.language ?? corrected?.language ?? customer?.language ?? company.invoiceLanguage,
    seller: { name, address, ico, dic, email, phone, web: website, registerNote, vatStatus },
    customer: buyer,
    dueDate: hasDueDate(type) ? (content.dueDate ?? addDays(dates.issueDate, dueDays)) : null,
    lines: corrected ? inPriceModeOf(corrected, content) : content.lines,
    deductions: sources.deductions ?? [],
    paymentMethod: content.paymentMethod ?? (type === 'cashReceipt' ? 'cash' : 'transfer'),
    account: account && asksForPayment(type) ? { iban: account.iban, bic: account.bic } : null,
    variableSymbol: content.variableSymbol,
    original: original && originalOf(original),
    ...(type === 'credit' && !original && originalNumber && { originalNumber }),
    reason: (type === 'credit' && content.reason) || null,
    orderNumber: content.orderNumber || null,
    intro: content.intro || null,
    note: content.note || null,
    looks: { logoFileId, accentColor },
  };
  return { parts, choice };
}
