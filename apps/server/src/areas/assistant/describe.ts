// What an assistant is shown. Amounts are decimal strings, since a model would take haléře for crowns.
import type { Customer } from '@haler/contract/customers';
import type { CurrencySums, DocumentDetail, DocumentRow } from '@haler/contract/documents';
import { minorToDecimal } from '@haler/core';

export const describeCustomer = ({ id, name, ico, dic, address, email }: Customer) => ({
  id,
  name,
  ico,
  dic,
  address,
  email,
});

export const describeSums = (sums: CurrencySums) =>
  sums.map(one => ({ ...one, amount: minorToDecimal(one.amount) }));

export function describeRow(row: DocumentRow) {
  const {
    id,
    type,
    state,
    number,
    customerId,
    customerName,
    subject,
    issueDate,
    dueDate,
    currency,
    variableSymbol,
    version,
  } = row;
  return {
    id,
    type,
    state,
    number,
    customerId,
    customerName,
    subject,
    issueDate,
    dueDate,
    currency,
    variableSymbol,
    version,
    total: minorToDecimal(row.totalGross),
    owed: minorToDecimal(row.owed),
  };
}

export function describeDocument(document: DocumentDetail) {
  const { frozen, review, origin } = document;
  return {
    ...describeRow(document),
    customer: frozen.customer,
    taxableDate: document.taxableDate,
    language: frozen.language,
    pricesIncludeVat: frozen.priceMode === 'gross',
    lines: frozen.lines.map(({ text, qty, unit, unitPrice, vatRate, gross }) => ({
      text,
      qty,
      unit,
      vatRate,
      unitPrice: minorToDecimal(unitPrice),
      total: minorToDecimal(gross),
    })),
    net: minorToDecimal(document.totalNet),
    vat: minorToDecimal(document.totalVat),
    payments: document.payments.map(({ kind, date, amount }) => ({
      kind,
      date,
      amount: minorToDecimal(amount),
    })),
    ...(review && {
      vatReason: review.treatmentReason,
      canIssue: review.canIssue,
      problems: review.problems.map(({ text, blocks }) => ({ text, blocks })),
      fieldsToCheck: origin?.doubtful,
    }),
  };
}
