import type { Day } from '../dates';
import type { Minor } from '../money';

/** Money that came in, or the part of it that no document has taken. */
export interface Incoming {
  date: Day;
  amount: Minor;
  currency: string;
}

/** An issued document that asks for money. */
export interface Payable {
  id: string;
  customerId: string | null;
  issueDate: Day;
  currency: string;
  /** Zero once it is paid. */
  remaining: Minor;
}

/**
 * The document that a payment settles without asking, among all that carry its symbol, paid ones
 * too. Null leaves the choice to the user.
 */
export function chooseDocument<Document extends Payable>(
  payment: Incoming,
  withSymbol: readonly Document[],
): Document | null {
  if (payment.amount <= 0) return null;
  // A symbol in repeated use names the customer, and an old payment was for an older invoice.
  const open = withSymbol.filter(
    one => one.remaining > 0 && (withSymbol.length === 1 || one.issueDate <= payment.date),
  );
  const [first] = open;
  if (!first) return null;
  if (open.length === 1) return first.currency === payment.currency ? first : null;
  if (open.some(one => one.customerId !== first.customerId)) return null;
  const exact = open.filter(
    one => one.currency === payment.currency && one.remaining === payment.amount,
  );
  return exact.sort((a, b) => a.issueDate.localeCompare(b.issueDate))[0] ?? null;
}
