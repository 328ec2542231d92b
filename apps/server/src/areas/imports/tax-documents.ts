// A payer's tax document for a received payment (§28) is neither a sale nor more money.
import { groupBy, sumBy, type Minor } from '@haler/core';
import type { Known } from './known-sales';
import { isShortBy } from './pair-advances';

const TAX_SERIES = /^(DD|DP|DZ|ZD)/i;

const areLinked = (a: Known, b: Known) =>
  a.related.includes(b.number) || b.related.includes(a.number);

/** An invoice for exactly a paid advance is its tax document if a later invoice settles that advance. */
function isTaxDocument(one: Known, advance: Known, invoices: Known[]): boolean {
  if (TAX_SERIES.test(one.number)) return invoices.some(other => !TAX_SERIES.test(other.number));
  const isTied = areLinked(one, advance) || (one.paidOn !== null && one.paidOn === advance.paidOn);
  return (
    isTied &&
    invoices.some(
      final =>
        final.date >= one.date &&
        final.total !== one.total &&
        (areLinked(final, advance) ||
          areLinked(final, one) ||
          final.deducted === one.total ||
          (final.isSettled && isShortBy(final, one.total))),
    )
  );
}

/** Finds those that a sheet lists as invoices among one customer's sales, and ties all to their advances. */
export function findTaxDocuments(sales: Known[]): Known[] {
  const ofType = (type: string) => sales.filter(one => one.type === type);
  const [advances, invoices] = [ofType('advance'), ofType('invoice')];
  const byPaid = groupBy(advances, one => one.paid);
  const advancesOf = (one: Known) =>
    (byPaid.get(one.total) ?? []).filter(advance => advance.paid > 0 && advance.date <= one.date);

  for (const one of invoices) {
    const mayBe = one.mayHideAdvance && one.rates.some(({ vat }) => vat > 0);
    if (
      one.document &&
      mayBe &&
      advancesOf(one).some(advance => isTaxDocument(one, advance, invoices))
    )
      one.type = one.document.type = 'paymentTax';
  }
  const taxDocuments = ofType('paymentTax');
  for (const one of taxDocuments) {
    const own = advancesOf(one);
    const advance = own.find(other => areLinked(one, other)) ?? own.at(-1);
    for (const final of invoices)
      if (advance && areLinked(one, final)) final.related = [...final.related, advance.number];
    if (one.record && one.paid > 0 && !advances.some(other => other.total >= one.total))
      one.record.remark = { code: 'import_advance_missing' };
  }
  return taxDocuments.sort((a, b) => a.date.localeCompare(b.date));
}

/** Takes out of `open` the tax documents, one or all since the advance, that add up to `amount`. */
export function takeTaxDocuments(open: Set<Known>, amount: Minor, from: string, to: string) {
  const since = [...open].filter(one => one.date >= from);
  const between = since.filter(one => one.date <= to);
  const exact = since.find(one => one.total === amount);
  const taken = exact ? [exact] : sumBy(between, one => one.total) === amount ? between : [];
  for (const one of taken) open.delete(one);
  return taken;
}
