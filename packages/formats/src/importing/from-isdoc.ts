import { negateDecimal } from '@haler/core';
import { grossOfRates, type DocumentType } from '@haler/core/documents';
import { filledRates, partyFrom, payableOf, type Content } from '../exchange';
import type { IsdocInvoice, IsdocParty, IsdocType } from '../isdoc-reading';

const TYPES: Record<IsdocType, DocumentType> = {
  invoice: 'invoice',
  creditNote: 'credit',
  debitNote: 'invoice',
  advanceRequest: 'advance',
  paymentTaxDocument: 'paymentTax',
  paymentCreditNote: 'credit',
  simplified: 'cashReceipt',
};

const partyOf = (party: IsdocParty | null) => party && partyFrom({ ...party, ...party.address });

/** It is a purchase if the company is its customer and not its supplier. */
export function fromIsdoc(invoice: IsdocInvoice, ownIco: string | null): Content {
  const {
    number,
    issueDate,
    taxableDate,
    dueDate,
    currency,
    rounding,
    variableSymbol,
    originalNumber,
    paymentMethod,
    supplier,
    customer,
  } = invoice;
  const isPurchase =
    ownIco !== null &&
    supplier.ico !== ownIco &&
    (customer?.ico === ownIco || invoice.type === 'simplified');
  const stated = filledRates(invoice.vatRows);
  const rates = filledRates([
    ...stated,
    { rate: 0, base: invoice.totalGross - rounding - grossOfRates(stated), vat: 0 },
  ]);
  const taxed = filledRates(
    invoice.vatRows.map(row => ({ rate: row.rate, base: row.claimedBase, vat: row.claimedVat })),
  );
  const sums = {
    rates,
    rounding,
    advances: filledRates([
      ...taxed,
      { rate: 0, base: invoice.advances - grossOfRates(taxed), vat: 0 },
    ]),
  };
  const isCashSale =
    invoice.type === 'simplified' || (invoice.type === 'invoice' && invoice.isReceipt);
  const lines = invoice.lines.map(({ text, quantity, unit, vatRate, net, gross }) => {
    const qty = quantity ?? '1';
    return {
      text,
      unit,
      qty: TYPES[invoice.type] === 'credit' && net * Number(qty) < 0 ? negateDecimal(qty) : qty,
      rate: Math.round(vatRate),
      base: net,
      vat: gross - net,
    };
  });
  return {
    ownerIco: isPurchase ? ownIco : supplier.ico,
    document: {
      ...sums,
      number,
      issueDate,
      taxableDate,
      dueDate,
      currency,
      variableSymbol,
      originalNumber,
      paymentMethod,
      lines,
      side: isPurchase ? 'received' : 'issued',
      type: isCashSale ? 'cashReceipt' : TYPES[invoice.type],
      fxRate: invoice.localCurrency === 'CZK' ? invoice.fxRate : null,
      party: partyOf(isPurchase ? supplier : customer),
      subject: lines[0]?.text ?? '',
      treatment: invoice.domesticReverseCharge ? 'domesticReverse' : null,
      paid: isCashSale ? { date: issueDate, amount: payableOf(sums) } : undefined,
    },
  };
}
