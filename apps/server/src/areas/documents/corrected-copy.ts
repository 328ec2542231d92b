import { formatMoney, type Minor } from '@haler/core';
import { asksForPayment, documentQr, type FrozenDocument } from '@haler/core/documents';
import { lineText } from './line-texts';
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

/** The copy says what is paid already, and its QR code asks only for the rest. */
export function withCarriedOver(
  copy: FrozenDocument,
  wrong: IssuedDocument | null,
  customerId: string | null,
): FrozenDocument {
  const paid = wrong && asksForPayment(copy.type) ? carriedOver(wrong, copy, customerId) : 0;
  if (!wrong || paid === 0) return copy;
  const { language, currency, totals } = copy;
  const money = (amount: Minor) =>
    formatMoney(amount, currency, language === 'bilingual' ? 'cs' : language);
  const left = totals.payable - paid;
  const note = [
    lineText('alreadyPaid', language, `${wrong.number}: ${money(paid)}`),
    lineText('leftToPay', language, money(left)),
    copy.note,
  ];
  return { ...copy, note: note.filter(Boolean).join('\n'), qrPayload: documentQr(copy, left) };
}
