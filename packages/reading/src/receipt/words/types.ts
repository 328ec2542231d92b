/**
 * A language's words, each list separated by commas. Write them with their diacritics: the
 * matcher knows which letters OCR loses. A final `*` stands for any ending.
 */
export interface ReceiptWords {
  /** The sum with VAT, said in so many words. */
  gross: string;
  total: string;
  /** What is asked for, which advances and earlier debts can change. */
  toPay: string;
  /** Sums that come before the total or beside it. */
  subtotal: string;
  net: string;
  vat: string;
  /** Supplies that stand outside the taxed bases. */
  untaxed: string;
  discount: string;
  rounding: string;
  card: string;
  cash: string;
  transfer: string;
  paid: string;
  /** Cash handed over and change. */
  tendered: string;
  /** Paid with the bill, but no part of this purchase: tips, earlier debts, cash back. */
  extra: string;
  /** Taken off the bill because it was paid before. */
  advance: string;
  exchangeRate: string;
  invoice: string;
  creditNote: string;
  /** May raise the price as well as lower it. */
  correction: string;
  proforma: string;
  reverseCharge: string;
  supplier: string;
  buyer: string;
  documentName: string;
  numberSign: string;
  taxableDate: string;
  issueDate: string;
  dueDate: string;
  paidDate: string;
  plainDate: string;
  otherDate: string;
  /** Twelve entries; spellings of one month are separated by spaces. */
  months: string;
}
