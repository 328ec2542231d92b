// Another program's records in the shape of our own use cases, checked by their schemas.
import { email, text } from '@haler/contract';
import { customerFields, readCustomerNumbers } from '@haler/contract/customers';
import { MAX_LINES, draftContent } from '@haler/contract/documents';
import { newExpense, normalizeSupplierTaxNumber, type NewExpense } from '@haler/contract/expenses';
import { normalizeIco, sumBy, type Day } from '@haler/core';
import {
  STANDARD_VAT_RATE,
  VAT_TREATMENTS,
  grossOfRates,
  negateRates,
} from '@haler/core/documents';
import { PURCHASE_TREATMENTS, suggestTreatment } from '@haler/core/expenses';
import {
  filledRates,
  linesOfRates,
  payableOf,
  totalOf,
  vatOfRates,
  withExactPrice,
  type ExchangeCustomer,
  type ExchangeDocument,
} from '@haler/formats/exchange';
import { oneLine } from '@haler/formats/text';
import * as z from 'zod';
import { AppError, validate } from '../../platform';
import type { ImportedDocument } from '../documents';
import type { CustomerToSave } from './tables';

const numbered = z.object({ number: text(40) });
const someCustomerFields = customerFields.partial();
const cut = (value: string | null | undefined, most: number) =>
  oneLine((value ?? '').slice(0, most)) || null;

/** A number or an e-mail that we could not use is left off the customer; documents still print it. */
export function toCustomer(party: ExchangeCustomer): CustomerToSave {
  const { name, address } = party;
  const { ico, dic } = readCustomerNumbers(party, address.country);
  const fields = {
    name,
    address,
    ico,
    dic,
    email: email.safeParse(party.email).data ?? null,
    phone: cut(party.phone, 40),
    note: cut(party.note, 2000),
  };
  validate(someCustomerFields, fields);
  return fields;
}

/** A payment that the source does not date is put on the due date, and never in the future. */
function paidDay({ paid, dueDate, issueDate }: ExchangeDocument, today: Day): Day {
  const due = dueDate ?? issueDate;
  return paid?.date ?? (due > today ? issueDate : due);
}

/** The source's lines if they add up to its sums, give or take their rounding; else one line a rate. */
function linesOf(source: ExchangeDocument) {
  const { lines, rates } = source;
  const difference = filledRates([...lines, ...negateRates(rates)]);
  const fits =
    lines.length > 0 &&
    lines.length <= MAX_LINES &&
    difference.every(one => Math.abs(one.base) < 100);
  return (fits ? lines : linesOfRates(source)).map(withExactPrice).map(line => ({
    text: cut(line.text, 4000) ?? '',
    qty: line.qty,
    unit: cut(line.unit, 20),
    unitPrice: line.unitPrice,
    vatRate: line.rate,
  }));
}

export function toDocument(given: ExchangeDocument, today: Day): ImportedDocument {
  if (!given.number) throw new AppError('import_no_number');
  const vat = vatOfRates(given.rates);
  const treatment = VAT_TREATMENTS.find(one => one === given.treatment) ?? null;
  // Under the reverse charge the customer's rate is kept; on any other sale without VAT there is none.
  const untaxed = <T extends { rate: number }>(one: T) => ({
    ...one,
    rate: treatment === 'domesticReverse' ? one.rate || STANDARD_VAT_RATE : 0,
  });
  const source =
    vat === 0
      ? { ...given, rates: filledRates(given.rates.map(untaxed)), lines: given.lines.map(untaxed) }
      : given;
  const {
    type,
    issueDate,
    taxableDate,
    dueDate,
    currency,
    fxRate,
    paymentMethod,
    rates,
    rounding,
    advances,
    paid,
    cancelled,
  } = source;
  const content = {
    type,
    issueDate,
    taxableDate,
    dueDate,
    currency,
    fxRate,
    paymentMethod,
    treatment,
    lines: linesOf(source),
    variableSymbol: /^\d{1,10}$/.test(source.variableSymbol ?? '') ? source.variableSymbol : null,
    orderNumber: cut(source.orderNumber, 60),
    originalNumber: cut(source.originalNumber, 60),
  };
  validate(draftContent, content);
  return {
    ...content,
    ...validate(numbered, source),
    cancelled,
    customer: source.party,
    totals: {
      rates,
      vat,
      rounding,
      net: sumBy(rates, one => one.base),
      deducted: grossOfRates(advances),
      deductedRates: advances.filter(one => one.rate > 0),
    },
    paid: paid && { date: paidDay(source, today), amount: paid.amount },
  };
}

export function toExpense(source: ExchangeDocument, today: Day): NewExpense {
  const {
    type,
    party,
    issueDate,
    dueDate,
    currency,
    fxRate,
    paymentMethod,
    claimVat,
    privatePercent,
    paid,
  } = source;
  if (type === 'advance' || type === 'quote' || source.cancelled)
    throw new AppError('import_not_a_sale_or_cost');
  // An advance that was taxed is an expense of its own, by its tax document.
  const rates = filledRates([
    ...source.rates,
    ...negateRates(source.advances.filter(one => one.rate > 0)),
  ]);
  const supplierCountry = party?.address.country ?? null;
  const chargesVat = vatOfRates(rates) !== 0;
  const isPaid = paid && Math.abs(paid.amount) >= Math.abs(payableOf(source));
  return validate(newExpense, {
    issueDate,
    dueDate,
    currency,
    fxRate,
    paymentMethod,
    claimVat,
    privatePercent,
    supplierCountry,
    source: 'import',
    supplierName: party?.name ?? '',
    supplierIco: supplierCountry === 'CZ' ? normalizeIco(party?.ico ?? '') : null,
    supplierDic: normalizeSupplierTaxNumber(party?.dic ?? ''),
    number: source.number,
    description: cut(source.subject, 500) ?? '',
    category: source.category ?? undefined,
    date: source.taxableDate ?? issueDate,
    paidDate: isPaid ? paidDay(source, today) : null,
    totalGross: totalOf({ rates, rounding: source.rounding }),
    vatRows: chargesVat ? rates : [],
    vatTreatment:
      PURCHASE_TREATMENTS.find(one => one === source.treatment) ??
      suggestTreatment({ supplierCountry, chargesVat, saysReverseCharge: false }),
  });
}
