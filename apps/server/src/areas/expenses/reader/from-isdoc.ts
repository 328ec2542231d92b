import { fold, normalizeIco } from '@haler/core';
import { suggestTreatment, type ExpenseWarning } from '@haler/core/expenses';
import type { IsdocInvoice } from '@haler/formats/isdoc-reading';
import { guessCategory, type Buyer, type Receipt } from '@haler/reading/receipt';

/** An ISDOC file states every field exactly, so nothing in it is doubtful. */
export function receiptFromIsdoc(invoice: IsdocInvoice, buyer: Buyer): Receipt {
  const { supplier, paymentMethod } = invoice;
  const chargesVat = invoice.vatRows.some(row => row.vat !== 0);
  const warnings: [ExpenseWarning, boolean][] = [
    ['advanceDeducted', invoice.advances !== 0],
    ['notATaxDocument', invoice.type === 'advanceRequest'],
    ['ownDocument', supplier.ico !== null && supplier.ico === buyer.ico],
  ];
  return {
    supplierName: supplier.name,
    supplierIco: normalizeIco(supplier.ico ?? ''),
    supplierDic: supplier.dic,
    supplierCountry: supplier.address.country,
    number: invoice.number,
    date: invoice.taxableDate ?? invoice.issueDate,
    issueDate: invoice.issueDate,
    dueDate: invoice.dueDate,
    paidDate: paymentMethod === 'cash' || paymentMethod === 'card' ? invoice.issueDate : null,
    paymentMethod,
    currency: invoice.currency,
    fxRate: invoice.localCurrency === 'CZK' ? invoice.fxRate : null,
    totalGross: invoice.totalGross,
    vatRows: chargesVat
      ? invoice.vatRows
          .filter(row => row.base !== 0)
          .map(({ rate, base, vat }) => ({ rate, base, vat }))
      : [],
    vatTreatment: suggestTreatment({
      supplierCountry: supplier.address.country,
      chargesVat,
      saysReverseCharge: invoice.domesticReverseCharge,
    }),
    category: guessCategory(invoice.lines.slice(0, 50).map(line => fold(line.text.slice(0, 200)))),
    doubtful: [],
    warnings: warnings.filter(([, applies]) => applies).map(([warning]) => warning),
  };
}
