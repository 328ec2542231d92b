import type { Errand } from '@haler/reading/chat';
import { requirePermission } from '../../../platform';
import { duplicateDocument, getDocument } from '../../documents';
import type { Chat } from '../chat';
import { correctDraft } from '../documents/correct';
import { presentDraft } from '../documents/present';
import { adopt } from '../documents/start';
import { findMeant } from './find';
import { namesStranger } from './wording';

const NOBODY = { id: null, candidates: [], ico: null, name: null, doubtful: false };

/** "The same as last month for Nord Corp", and "the same for Nordic Trade" after an invoice. */
export async function repeatDocument(
  chat: Chat,
  errand: Extract<Errand, { kind: 'repeat' }>,
): Promise<void> {
  const { scope } = chat;
  const { number, customer, period, forAnother } = errand;
  requirePermission(scope, 'write');
  if (!forAnother && namesStranger(chat, customer)) return;
  if (!forAnother && !customer.id && customer.candidates.length > 0) {
    return chat.say('sayWhichCustomer', {
      names: customer.candidates.map(chat.context.directory.nameOf).join(', '),
    });
  }
  const search = async (reference: typeof customer, filter = {}) =>
    (await findMeant(chat, { number, customer: reference }, { type: 'invoice', ...filter })).find(
      one => one.state !== 'cancelled',
    );
  const source =
    (forAnother && chat.state.lastDocumentId
      ? await search(NOBODY, { type: undefined })
      : undefined) ??
    (period ? await search(customer, period) : undefined) ??
    (await search(customer));
  if (!source) return chat.say('nothingToRepeat');

  const draft = await duplicateDocument(scope, source.id, { id: chat.newId('draft') });
  const detail = await getDocument(scope, draft.id);
  const task = await adopt(chat, detail);
  chat.say('copiedFrom', { number: source.number ?? '', date: chat.day(source.issueDate) });
  const named = customer.id ?? customer.ico ?? customer.name;
  const another =
    named && customer.id !== source.customerId && (forAnother || number) ? customer : null;
  // A turn that is repeated after a crash finds the copy already corrected.
  const correction = detail.version === 1 ? errand.correction(detail.content) : null;
  if (correction ?? another)
    await correctDraft(chat, task, { ...correction, customer: another ?? correction?.customer });
  else await presentDraft(chat, task, { detail });
}
