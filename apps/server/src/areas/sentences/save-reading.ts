import type { DocumentRow, DraftContent, DraftOrigin } from '@haler/contract/documents';
import { scale, sumBy } from '@haler/core';
import { canBeCredited, isEuBusiness } from '@haler/core/documents';
import type { SentenceReading } from '@haler/reading/sentence';
import { requirePermission, type Scope } from '../../platform';
import { getCustomer } from '../customers';
import { createDraft, draftCreditNote, findByNumber, listDocuments } from '../documents';
import { toContent } from './to-content';

/** The invoice that was named, or the customer's only one that is large enough. */
async function findOriginal(scope: Scope, number: string | null, content: DraftContent) {
  const { customerId, currency, lines } = content;
  const amount = sumBy(lines, line => scale(line.unitPrice, line.qty));
  const { items } = number
    ? { items: await findByNumber(scope, number) }
    : await (customerId
        ? listDocuments(scope, { customerId, type: 'invoice', limit: 20 })
        : { items: [] });
  const fitting = items.filter(
    one =>
      canBeCredited(one.type) &&
      !['draft', 'cancelled'].includes(one.state) &&
      (!customerId || one.customerId === customerId) &&
      (currency ?? one.currency) === one.currency &&
      (number !== null ||
        (one.totalGross >= amount && (currency !== null || one.currency === 'CZK'))),
  );
  return fitting.length === 1 ? fitting[0] : undefined;
}

/** "Reverse charge" is the EU rule for a business abroad, and §92a at home. */
export async function reverseChargeFor(
  scope: Scope,
  customerId: string | null,
): Promise<DraftContent['treatment']> {
  const customer = customerId ? await getCustomer(scope, customerId) : null;
  if (customer?.address.country === 'CZ') return 'domesticReverse';
  return customer && isEuBusiness({ ...customer, consumer: customer.kind === 'consumer' })
    ? 'euService'
    : null;
}

interface Said {
  id?: string;
  sentence: string;
  reading: SentenceReading;
}

/** Saves what a sentence said as a draft, with what the user should check. */
export async function saveReading(
  scope: Scope,
  { id, sentence, reading }: Said,
): Promise<DocumentRow> {
  requirePermission(scope, 'write');
  if (!reading.understood)
    return createDraft(scope, { id, origin: { sentence, understood: false } });
  const content = toContent(reading, scope.today());
  const { customer } = reading;
  const doubtful = new Set<string>(reading.doubtful);
  if (reading.lines.length === 0) doubtful.add('lines');
  if (reading.reverseCharge) content.treatment = await reverseChargeFor(scope, customer.id);
  if (reading.reverseCharge) doubtful.add('vat');

  const original =
    reading.type === 'credit'
      ? await findOriginal(scope, reading.originalNumber, content)
      : undefined;
  if (original && reading.lines.length === 0 && reading.originalNumber) {
    return draftCreditNote(scope, original.id, { id, reason: content.reason });
  }
  if (original)
    Object.assign(content, {
      relatedDocId: original.id,
      customerId: original.customerId,
      currency: original.currency,
    });
  else if (reading.type === 'credit') content.originalNumber = reading.originalNumber?.slice(0, 60);

  const origin: DraftOrigin = {
    sentence,
    understood: true,
    doubtful: [...doubtful],
    customerName: customer.name?.slice(0, 200) ?? null,
    customerIco: customer.ico,
    customerCandidates: customer.candidates,
    recurring: reading.recurring,
  };
  return createDraft(scope, { ...content, id, origin });
}
