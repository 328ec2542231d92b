import { DOCUMENT_TYPE_NAMES, type DocumentRow } from '@haler/contract/documents';
import { AppError, requirePermission } from '../../../platform';
import { convertDocument, getDocument, getIssuedDocument, toRow } from '../../documents';
import type { Chat } from '../chat';
import { documentReply } from '../documents/deliver';
import { presentDraft } from '../documents/present';
import { adopt } from '../documents/start';
import type { DocumentErrand, ErrandTask } from '../state';
import { presentErrand } from './confirm';
import { findMeant } from './find';
import { customerIds, namesStranger, sayOfCustomers } from './wording';

const MOST_CHOICES = 8;

function propose(chat: Chat, task: Omit<ErrandTask, 'kind' | 'id'>) {
  requirePermission(chat.scope, 'write');
  const errand: ErrandTask = { kind: 'errand', id: chat.newId('errand'), ...task };
  chat.start(errand);
  return presentErrand(chat, errand);
}

function tellStatus(
  chat: Chat,
  { type, number, customerName, owed, currency, dueDate, state }: DocumentRow,
) {
  const title = `${DOCUMENT_TYPE_NAMES[type][chat.language]} ${number}, ${customerName ?? ''}`;
  if (owed <= 0) return chat.say(state === 'paid' ? 'statusPaid' : 'statusNothingOwed', { title });
  const when = dueDate
    ? chat.text(state === 'overdue' ? 'overdueSince' : 'due', { date: chat.day(dueDate) })
    : '';
  chat.say('statusOwed', { title, amount: chat.money(owed, currency), when });
}

export async function actOnDocument(
  chat: Chat,
  errand: DocumentErrand | { kind: 'send' },
  documentId: string,
): Promise<void> {
  const { scope } = chat;
  if (chat.state.prompt?.asks === 'choice') chat.state.prompt = null;
  const document = toRow(await getIssuedDocument(scope, documentId), scope.today());
  chat.state.lastDocumentId = documentId;
  switch (errand.kind) {
    case 'fetch':
      return void chat.replies.push(await documentReply(chat, documentId, 'document'));
    case 'status':
      return tellStatus(chat, document);
    case 'convert': {
      const draft = await convertDocument(scope, documentId, {
        id: chat.newId('draft'),
        to: 'invoice',
      });
      const detail = await getDocument(scope, draft.id);
      return presentDraft(chat, await adopt(chat, detail), { detail });
    }
    case 'send':
      return propose(chat, { action: 'send', documentId });
  }
  if (document.owed <= 0) throw new AppError('nothing_owed');
  if (errand.kind !== 'paid') return propose(chat, { action: 'remind', documentId });
  if ((errand.currency ?? document.currency) !== document.currency)
    return chat.say('paidInOtherCurrency', { currency: document.currency });
  return propose(chat, {
    action: 'pay',
    documentId,
    payment: { amount: errand.amount, date: errand.date ?? scope.today(), cash: errand.cash },
  });
}

/** Finds the document that an errand is about, and asks where several fit. */
export async function findAndAct(chat: Chat, errand: DocumentErrand): Promise<void> {
  if (!errand.number && namesStranger(chat, errand.customer)) return;
  const ids = customerIds(errand.customer);
  if (errand.kind === 'remind' && errand.everyone && ids.length === 0)
    return propose(chat, { action: 'remindAll', documentId: null });

  const needsOpen = errand.kind === 'remind' || errand.kind === 'paid';
  const found = await findMeant(chat, errand, needsOpen ? { state: 'unpaid' } : {});
  const all =
    errand.kind === 'convert'
      ? found.filter(one => one.type === 'quote' || one.type === 'advance')
      : found;
  const exact = errand.kind === 'paid' ? all.filter(one => one.owed === errand.amount) : [];
  const takesLatest = !needsOpen && !errand.number && ids.length <= 1;
  const meant = exact.length > 0 ? exact : takesLatest ? all.slice(0, 1) : all;
  const [first, second] = meant;
  if (!first && errand.number) return chat.say('noSuchNumber', { number: errand.number });
  if (!first) return sayOfCustomers(chat, ids, needsOpen ? 'nothingOwed' : 'noSuchDocument');
  if (!second) return actOnDocument(chat, errand, first.id);
  const choices = meant
    .slice(0, MOST_CHOICES)
    .map(({ id, number, customerName, owed, totalGross, currency }) => ({
      label: `${number} · ${customerName ?? ''} · ${chat.money(needsOpen ? owed : totalGross, currency)}`,
      choice: { kind: 'document' as const, id, errand },
    }));
  chat.ask({ text: chat.text('whichDocument') }, { asks: 'choice', choices });
}
