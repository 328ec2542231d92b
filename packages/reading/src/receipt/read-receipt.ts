import { isEuCountry, type Day } from '@haler/core';
import { signedLikeTotal, suggestTreatment, type ExpenseWarning } from '@haler/core/expenses';
import type { PrintedPage } from '@haler/core/printed';
import { findAmounts } from './amounts';
import {
  findCurrency,
  findPayment,
  findSign,
  guessCategory,
  isTitled,
  mentions,
  namesSeveralCurrencies,
} from './circumstances';
import { printedRates } from './conversions';
import { findDates } from './dates';
import { findDocumentNumber } from './document-number';
import { findFigures } from './figures';
import { readQrFacts } from './qr-codes';
import { toSheet, type Finding } from './sheet';
import { findSupplier } from './supplier';

import type { Buyer, Receipt, ReceiptField } from './types';

export interface Paper {
  pages: readonly PrintedPage[];
  /** The pages are a text layer, and not OCR's guess. */
  exact: boolean;
  qrCodes: readonly string[];
}

export interface ReceiptContext {
  buyer: Buyer;
  today: Day;
}

const MISSING = { sure: false };

const flagged = <Name extends string>(flags: Partial<Record<Name, boolean>>) =>
  (Object.keys(flags) as Name[]).filter(name => flags[name]);

/** Picks an expense's fields out of a receipt or invoice, and says which of them to check. */
export function readReceipt(paper: Paper, { buyer, today }: ReceiptContext): Receipt {
  const sheet = toSheet(paper.pages, paper.exact);
  const qr = readQrFacts(paper.qrCodes, buyer);
  const supplier = findSupplier(sheet, buyer);
  const { country } = supplier;
  const dates = findDates(sheet, {
    today,
    american: country === 'US',
    european: country === 'GB' || isEuCountry(country ?? ''),
  });
  const { total, vatRows, advanceDeducted } = findAmounts(sheet, findFigures(sheet), qr.asked);
  const sign = findSign(sheet, total?.figures ?? []);
  const amount = total?.value ?? qr.asked;
  const totalGross = amount === null ? null : sign.value * amount;
  const currency: Finding<string> | null =
    qr.currency && qr.asked === amount
      ? { value: qr.currency, sure: true }
      : findCurrency(sheet, total?.figures ?? [], country);
  const number = findDocumentNumber(sheet);
  const chargesVat = vatRows.value.length > 0;
  const saysReverseCharge = mentions(sheet, 'reverseCharge');
  const abroad = country !== null && country !== 'CZ';
  const supplierRate = printedRates(sheet).find(rate => Number(rate) > 2);

  const doubtful = flagged<ReceiptField>({
    supplierName: !(supplier.name ?? MISSING).sure,
    supplierIco: supplier.ico?.sure === false,
    supplierDic: supplier.dic?.sure === false,
    number: number?.sure === false,
    date: !(dates.date ?? MISSING).sure,
    currency: !(currency ?? MISSING).sure || (!total?.sure && namesSeveralCurrencies(sheet)),
    totalGross: !(total ?? MISSING).sure || !sign.sure,
    vatRows: !vatRows.sure || (chargesVat && !sign.sure),
    // Only the user knows whether it was goods or a service, and whose VAT a foreign seller took.
    vatTreatment: abroad
      ? (!chargesVat && !saysReverseCharge) || (chargesVat && paper.exact)
      : country === null && currency !== null && currency.value !== 'CZK',
  });
  return {
    supplierName: supplier.name?.value ?? null,
    supplierIco: supplier.ico?.value ?? null,
    supplierDic: supplier.dic?.value ?? null,
    supplierCountry: country,
    number: number?.value ?? null,
    date: dates.date?.value ?? qr.invoice.issueDate ?? null,
    issueDate: dates.issueDate,
    dueDate: dates.dueDate,
    ...findPayment(sheet, dates, qr.asked !== null),
    currency: currency?.value ?? null,
    fxRate:
      country === 'CZ' && chargesVat && currency?.value !== 'CZK' ? (supplierRate ?? null) : null,
    totalGross,
    vatRows: signedLikeTotal(vatRows.value, totalGross ?? 0),
    vatTreatment: suggestTreatment({ supplierCountry: country, chargesVat, saysReverseCharge }),
    category: guessCategory(sheet.rows.map(row => row.plain)),
    warnings: flagged<ExpenseWarning>({
      advanceDeducted,
      notATaxDocument: isTitled(sheet, 'proforma'),
      ownDocument: supplier.isBuyer,
    }),
    ...qr.invoice,
    doubtful: doubtful.filter(field => !(field in qr.invoice)),
  };
}
