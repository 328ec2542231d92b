import type { AdvanceQuestion, ImportChoices } from '@haler/contract/imports';
import type { Day, Minor } from '@haler/core';

const MOST_OFFERED = 8;

/** An advance or an invoice, in the import or already in the books. */
export interface Sale {
  number: string;
  name: string | null;
  date: Day;
  currency: string;
  total: Minor;
  /** The advances that it is known to deduct. */
  deducted: Minor;
  paid: Minor;
  paidOn: Day | null;
  /** The source calls it paid, whatever amount it gives. */
  isSettled: boolean;
  /** The source does not say whether it deducts any. */
  mayHideAdvance: boolean;
  /** The numbers of documents that the source ties it to. */
  related: string[];
  orderNumber: string | null;
  isSaved: boolean;
}

export interface Pair<T> {
  advance: T;
  invoice: T;
  amount: Minor;
  /** The invoice's total is what was left after the advance. */
  isRest: boolean;
  /** The source had deducted it itself. */
  isStated: boolean;
}

/** What it shows as paid, or as still to pay, differs from its total by exactly the advance. */
export const isShortBy = (invoice: Sale, amount: Minor) =>
  invoice.paid < invoice.total &&
  (invoice.isSettled ? invoice.total - invoice.paid : invoice.paid) === amount;

/** Whether an invoice's own figures show that its total leaves the advance out. Null if they cannot. */
export function showsRest(advance: Sale, invoice: Sale): boolean | null {
  if (invoice.total === 0) return true;
  const isSamePayment =
    invoice.paid === advance.paid && invoice.paidOn !== null && invoice.paidOn === advance.paidOn;
  return isSamePayment || isShortBy(invoice, advance.paid) ? false : null;
}

/** What an advance and its invoice have in common, the surest first. */
const EVIDENCE: [ofAdvance: (one: Sale) => unknown[], ofInvoice: (one: Sale) => unknown[]][] = [
  [one => [one.number], one => one.related],
  [one => one.related, one => [one.number]],
  [one => (one.paidOn ? [`${one.paidOn} ${one.paid}`] : []), one => [`${one.paidOn} ${one.paid}`]],
  [one => [one.paid], one => (one.isSettled ? [one.total - one.deducted - one.paid] : [])],
  [one => (one.orderNumber ? [one.orderNumber] : []), one => [one.orderNumber]],
];

function indexBy<T>(items: T[], keysOf: (item: T) => unknown[]): Map<unknown, T[]> {
  const index = new Map<unknown, T[]>();
  for (const item of items)
    for (const key of keysOf(item)) if (!index.get(key)?.push(item)) index.set(key, [item]);
  return index;
}

const byDate = (a: Sale, b: Sale) => a.date.localeCompare(b.date);

/** Finds the invoices that deduct one customer's paid advances in one currency, and asks about the rest. */
export function pairAdvances<T extends Sale>(
  paidAdvances: T[],
  allInvoices: T[],
  { advances: answers, finalTotals }: ImportChoices,
) {
  const [advances, invoices] = [[...paidAdvances].sort(byDate), [...allInvoices].sort(byDate)];
  const left = new Map(advances.map(one => [one, one.paid]));
  const leftOf = (advance: T) => left.get(advance) ?? 0;
  const pairs: Pair<T>[] = [];
  const questions: AdvanceQuestion[] = [];

  /** Hands the advances out to the invoices that still have `room`, by evidence. */
  function matcher(room: Map<T, Minor>, record: boolean) {
    const roomOf = (invoice: T) => room.get(invoice) ?? 0;
    // A saved invoice is frozen, so it can stand only for the whole of a new advance.
    const fits = (advance: T, invoice: T) =>
      leftOf(advance) > 0 &&
      roomOf(invoice) > 0 &&
      (!record ||
        !invoice.isSaved ||
        (!advance.isSaved && leftOf(advance) === advance.paid && roomOf(invoice) >= advance.paid));
    function take(advance: T, invoice: T) {
      const isRest = record && (showsRest(advance, invoice) ?? finalTotals === 'rest');
      const amount = isRest ? leftOf(advance) : Math.min(leftOf(advance), roomOf(invoice));
      left.set(advance, leftOf(advance) - amount);
      if (!isRest) room.set(invoice, roomOf(invoice) - amount);
      pairs.push({ advance, invoice, amount, isRest, isStated: !record });
    }
    function match(evidence: typeof EVIDENCE, mayPrecede = false) {
      const open = invoices.filter(one => roomOf(one) > 0);
      for (const [ofAdvance, ofInvoice] of evidence) {
        const index = indexBy(open, ofInvoice);
        for (const advance of advances)
          for (const key of ofAdvance(advance))
            for (const invoice of index.get(key) ?? []) {
              if (leftOf(advance) === 0) break;
              if (fits(advance, invoice) && (mayPrecede || invoice.date >= advance.date))
                take(advance, invoice);
            }
      }
    }
    return { fits, take, match };
  }

  // Deductions that are stated already use their advances up, and change nothing.
  const stated = matcher(new Map(invoices.map(one => [one, one.deducted])), false);
  stated.match([...EVIDENCE.slice(0, 2), [one => [one.paid], one => [one.deducted]]]);
  stated.match([[() => ['any'], () => ['any']]]);

  const roomIn = (one: T) =>
    one.deducted > 0 || !one.mayHideAdvance ? 0 : one.isSaved ? one.paid : one.total || Infinity;
  const { fits, take, match } = matcher(new Map(invoices.map(one => [one, roomIn(one)])), true);
  match(EVIDENCE.slice(0, 1), true);
  match(EVIDENCE.slice(1));

  const byTotal = indexBy(invoices, one => [one.total]);
  function offersFor(advance: T): T[] {
    const offers = new Set<T>();
    for (const [list, most] of [
      [byTotal.get(advance.paid) ?? [], 2],
      [invoices, MOST_OFFERED],
    ] as const)
      for (const invoice of list) {
        if (offers.size >= most) break;
        if (invoice.date >= advance.date && fits(advance, invoice)) offers.add(invoice);
      }
    return [...offers];
  }
  for (const advance of advances) {
    // An advance larger than the chosen invoice is asked about again, for its rest.
    for (let turn = 1; leftOf(advance) > 0; turn++) {
      const offers = offersFor(advance);
      if (offers.length === 0) break;
      const { number, name, date, currency } = advance;
      const key = `${turn} ${number}`;
      const chosen = offers.find(one => one.number === answers[key]);
      questions.push({
        key,
        number,
        name,
        date,
        currency,
        amount: leftOf(advance),
        invoices: offers.map(one => ({ number: one.number, date: one.date, total: one.total })),
        isAnswered: chosen !== undefined || answers[key] === null,
      });
      if (!chosen) break;
      take(advance, chosen);
    }
  }
  return { pairs, questions };
}
