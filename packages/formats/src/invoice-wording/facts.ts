import {
  addressLines,
  formatDay,
  formatDecimal,
  formatIban,
  currencySign,
  ibanToCzechAccount,
  negate,
  type Day,
  type Decimal,
  type DocumentLanguage,
  type Minor,
} from '@haler/core';
import {
  amountDue,
  asksForPayment,
  chargesVat,
  hasTaxableDate,
  isTaxDocument,
  originalNumberOf,
  type FrozenDocument,
  type Party,
} from '@haler/core/documents';
import { documentLocale, label, type LabelKey, type PrintedLanguage } from './labels';

export interface Fact {
  key: LabelKey;
  value: string;
}

const facts = (...entries: [LabelKey, string | null | undefined | false][]): Fact[] =>
  entries.flatMap(([key, value]) => (value ? [{ key, value }] : []));

const regionNames: Partial<Record<PrintedLanguage, Intl.DisplayNames>> = {};

export const countryName = (country: string, locale: PrintedLanguage) =>
  (regionNames[locale] ??= new Intl.DisplayNames(locale, { type: 'region' })).of(country) ??
  country;

export const formatPercent = (percent: Decimal | number, language: DocumentLanguage) =>
  formatDecimal(String(percent), documentLocale(language)) + (language === 'en' ? '%' : '\u00a0%');

/** The address and numbers of the seller or the customer. */
export function partyDetails(document: FrozenDocument, party: Party) {
  const { seller, customer, language, treatment } = document;
  const crossesBorder = customer !== null && customer.address.country !== seller.address.country;
  const country = crossesBorder
    ? [countryName(party.address.country, documentLocale(language))]
    : [];
  // A DIČ beside "not a VAT payer" makes the customer's accountant look for VAT.
  const hidesDic = party === seller && treatment === 'nonPayer';
  return {
    address: [...addressLines(party.address), ...country],
    numbers: facts(['ico', party.ico], ['dic', !hidesDic && party.dic]),
  };
}

/** Dates and references, in the order of printing. */
export function documentFacts(document: FrozenDocument): Fact[] {
  const { type, language, original } = document;
  const day = (value: Day | null) => value && formatDay(value, documentLocale(language));
  const taxableKey =
    type === 'paymentTax' ? 'paymentDate' : type === 'credit' ? 'correctionDate' : 'taxableDate';
  return facts(
    ['issueDate', day(document.issueDate)],
    [taxableKey, isTaxDocument(document) && day(document.taxableDate)],
    [type === 'quote' ? 'validUntil' : 'dueDate', day(document.dueDate)],
    ['paymentMethod', type !== 'quote' && label(document.paymentMethod, language)],
    [original?.type === 'advance' ? 'advance' : 'original', originalNumberOf(document)],
    ['orderNumber', document.orderNumber],
  );
}

/** Whether it records money that has already arrived, so that nobody should pay it. */
export function isPaidOnIssue(document: FrozenDocument) {
  const { type, totals, carriedOver } = document;
  const isPrepaid = totals.deducted > 0 || carriedOver !== undefined;
  return (
    type === 'cashReceipt' || type === 'paymentTax' || (isPrepaid && amountDue(document) === 0)
  );
}

/** What a bank transfer needs; empty when the document asks for none. */
export function paymentFacts(document: FrozenDocument): Fact[] {
  const { type, account, currency } = document;
  if (!asksForPayment(type) || document.paymentMethod === 'cash' || amountDue(document) <= 0)
    return [];
  return facts(
    ['accountNumber', account && currency === 'CZK' && ibanToCzechAccount(account.iban)],
    ['variableSymbol', document.variableSymbol],
    ['iban', account && formatIban(account.iban)],
    ['bic', account?.bic],
  );
}

export interface Step {
  label: string;
  amount: Minor;
}

/** The way from the sum of the lines to the last figure. */
export function totalSteps(document: FrozenDocument) {
  const { type, treatment, language, totals, deductions, carriedOver } = document;
  const changes: Step[] = [
    ...deductions.map(one => ({
      label: `${label('lessAdvance', language)} ${one.number}`,
      amount: negate(one.amount),
    })),
    ...(totals.rounding ? [{ label: label('rounding', language), amount: totals.rounding }] : []),
    ...(carriedOver
      ? [
          {
            label: `${label('paidOnReplaced', language)} ${carriedOver.number}`,
            amount: negate(carriedOver.amount),
          },
        ]
      : []),
  ];
  // §29 asks for the tax base also where no VAT table is printed.
  const namesBase = isTaxDocument(document) && !chargesVat(treatment);
  const start = label(
    namesBase ? 'base' : chargesVat(treatment) ? 'totalGross' : 'total',
    language,
  );
  const key: LabelKey = asksForPayment(type) ? 'totalDue' : 'total';
  return {
    steps:
      namesBase || changes.length > 0 ? [{ label: start, amount: totals.gross }, ...changes] : [],
    last: { key, amount: amountDue(document) },
  };
}

/** "1 EUR = 24,5 Kč (ČNB, 6. 1. 2027)"; null in crowns, and on documents that no books take. */
export function exchangeRateText({ type, exchangeRate, currency, language }: FrozenDocument) {
  if (!exchangeRate || !hasTaxableDate(type)) return null;
  const locale = documentLocale(language);
  const source = exchangeRate.date ? ` (ČNB, ${formatDay(exchangeRate.date, locale)})` : '';
  return `1 ${currency} = ${formatDecimal(exchangeRate.rate, locale)}\u00a0${currencySign('CZK', locale)}${source}`;
}
