import type { ReceiptWords } from './types';

export const en: ReceiptWords = {
  gross:
    'grand total, invoice total, gross, incl. VAT, inc. VAT, including VAT, incl. tax, including tax, with VAT',
  total: 'total, invoice amount, current charges, new charges',
  toPay:
    'amount due, total due, balance due, to pay, payable, to be paid, amount paid, total paid, amount charged, amount refunded',
  subtotal: 'subtotal, items, points, weight, qty, balance',
  net: 'net, excl*, ex VAT, before tax, before VAT, without VAT, taxable amount, tax base',
  vat: 'VAT, tax, taxes, GST',
  untaxed: 'exempt*, outside the scope, zero rated, no VAT, city tax, tourist tax',
  discount: 'discount*, saved, savings, off, coupon, interest, markup, mark-up',
  rounding: 'rounding',
  card: 'card, visa, mastercard, maestro, amex, contactless, paypal',
  cash: 'cash',
  transfer: 'bank transfer, wire transfer, direct debit',
  paid: 'paid, payment, payments, amount, charged, sale',
  tendered: 'tendered, change, received',
  extra:
    'tip, tips, gratuity, previous*, brought forward, past due, outstanding, arrears, cashback',
  advance:
    'deposit*, advance*, prepaid, prepayment*, applied balance, credit applied, credits applied',
  exchangeRate: 'exchange rate, conversion, converted, DCC',
  invoice: 'invoice',
  creditNote: 'credit note, credit memo, refund, refund receipt',
  correction: 'corrective invoice, corrective tax document',
  proforma: 'pro forma, advance invoice, quotation',
  reverseCharge: 'reverse charg*',
  supplier: 'supplier, seller, sold by, vendor, issued by, provider, contractor',
  buyer:
    'bill to, billed to, invoice to, sold to, ship to, customer, buyer, client, billing address, purchaser',
  documentName: 'invoice, receipt, credit note, document, bill',
  numberSign: 'number, no, nr, ID',
  taxableDate:
    'taxable supply, date of supply, supply date, tax point, taxable date, tax date, payment received, reason arose, date of correction',
  issueDate:
    'date of issue, issue date, invoice date, issued, receipt date, document date, billing date, credit note date',
  dueDate: 'due, pay by, payable by',
  paidDate: 'paid, payment date',
  plainDate: 'date',
  otherDate:
    'order*, period, arrival, departure, check in, check out, warranty, valid*, original*, next, renew*, expir*, printed, until, from, to',
  months:
    'january jan, february feb, march mar, april apr, may, june jun, july jul, august aug, september sept sep, october oct, november nov, december dec',
};
