import type { DocumentAction } from '@haler/contract/documents';
import { canBeCredited, conversionsOf, mayWriteOff } from '@haler/core/documents';
import type { LightDocument } from './rows';

/** What the document's state allows. `related` includes the documents made from it. */
export function actionsOf(
  document: LightDocument,
  related: readonly LightDocument[],
): DocumentAction[] {
  const { type, standing, balance, deductedById } = document;
  const copyable = type !== 'credit' && type !== 'paymentTax';
  if (standing === 'draft')
    return ['edit', 'issue', 'discard', ...(copyable ? (['duplicate'] as const) : [])];
  const inForce = standing !== 'cancelled' && !deductedById;
  const taxed = related.some(
    one =>
      one.type === 'paymentTax' &&
      one.relatedDocId === document.id &&
      one.number !== null &&
      one.standing !== 'cancelled',
  );
  const allowed: Partial<Record<DocumentAction, boolean>> = {
    send: true,
    remind: standing === 'open',
    pay: standing === 'open',
    writeOff:
      standing === 'open' &&
      type === 'invoice' &&
      document.paid > 0 &&
      mayWriteOff(balance, document.payable),
    refund: balance < 0,
    credit: inForce && canBeCredited(type),
    correct: inForce && (type === 'invoice' || type === 'cashReceipt'),
    cancel: inForce && (type === 'quote' || type === 'advance') && !taxed,
    toAdvance: inForce && conversionsOf(type).includes('advance'),
    toInvoice: inForce && conversionsOf(type).includes('invoice'),
    duplicate: copyable,
  };
  return (Object.keys(allowed) as DocumentAction[]).filter(action => allowed[action]);
}
