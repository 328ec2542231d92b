import type { Minor } from '@haler/core';
import { amountDue, asksForPayment, documentQr, type FrozenDocument } from '@haler/core/documents';
import type { IssuedDocument } from './tables';

/** What was paid on a cancelled document and goes to its corrected copy. */
export function carriedOver(
  wrong: IssuedDocument,
  copy: FrozenDocument,
  customerId: string | null,
): Minor {
  const sameDeal =
    wrong.type === copy.type && wrong.currency === copy.currency && wrong.customerId === customerId;
  return wrong.standing === 'cancelled' && sameDeal
    ? Math.max(0, Math.min(0 - wrong.balance, copy.totals.payable))
    : 0;
}

/** The copy says what is paid already, and asks only for the rest. */
export function withCarriedOver(
  copy: FrozenDocument,
  wrong: IssuedDocument | null,
  customerId: string | null,
): FrozenDocument {
  const paid = wrong && asksForPayment(copy.type) ? carriedOver(wrong, copy, customerId) : 0;
  if (!wrong || paid === 0) return copy;
  const { number, variableSymbol } = wrong.frozen;
  const reduced = { ...copy, carriedOver: { number: number ?? '', variableSymbol, amount: paid } };
  return { ...reduced, qrPayload: documentQr(copy, amountDue(reduced)) };
}
