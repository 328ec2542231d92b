import type { DocumentDetail } from '@haler/contract/documents';
import { AppError } from '../../../platform';
import { getDocument } from '../../documents';
import { findRegisterMatches } from '../../sentences';
import { cardReply, type Chat } from '../chat';
import type { Action, Consent, DocumentTask, Prompt } from '../state';
import { draftCard, fingerprint } from './summary';

export const taskFor = ({
  id,
  version,
  content,
  origin,
  dueDate,
}: DocumentDetail): DocumentTask => ({
  kind: 'document',
  id,
  version,
  content,
  origin,
  dueDate,
});

/** The draft as it is now; null if it has been deleted in the app. */
export async function loadDraft(chat: Chat, task: DocumentTask): Promise<DocumentDetail | null> {
  try {
    return await getDocument(chat.scope, task.id);
  } catch (error) {
    if (error instanceof AppError && error.code === 'not_found') return null;
    throw error;
  }
}

async function askCustomer(chat: Chat, { id, origin }: DocumentDetail) {
  const name = origin?.customerName;
  const saved = (origin?.customerCandidates ?? []).flatMap(id => {
    const label = chat.context.directory.nameOf(id);
    return label ? [{ label, choice: { kind: 'customer' as const, id } }] : [];
  });
  const matches = await findRegisterMatches(chat.scope, origin);
  const choices: Prompt['choices'] = [
    ...saved,
    ...matches.map(({ name, town, number }) => ({
      label: `${name}, ${town} (${number})`,
      choice: { kind: 'register' as const, number },
    })),
  ];
  const isNew = name && (saved.length === 0 || name.includes(' '));
  if (isNew)
    choices.push({
      label: chat.text('addCustomer', { name }),
      choice: { kind: 'newCustomer', name },
    });
  const text =
    choices.length === 0
      ? chat.text(origin?.customerIco ? 'icoUnknown' : 'askCustomer', {
          ico: origin?.customerIco ?? '',
        })
      : chat.text(
          !isNew ? 'whichCustomer' : matches.length > 0 ? 'customerInRegister' : 'customerUnknown',
          { name: name ?? '' },
        );
  const reply: Parameters<Chat['ask']>[0] = isNew
    ? { text: `${text} ${chat.text('customerAbroad')}`, open: { kind: 'draft', id } }
    : { text };
  chat.ask(reply, { asks: 'customer', choices, actions: ['cancel'] });
}

interface Options {
  consent?: Consent;
  detail?: DocumentDetail;
}

/** Asks for the first thing that is missing, or else shows the summary to confirm. */
export async function presentDraft(
  chat: Chat,
  task: DocumentTask,
  { consent, detail }: Options = {},
): Promise<void> {
  const draft = detail ?? (await loadDraft(chat, task));
  if (draft?.state !== 'draft') {
    chat.drop(task);
    return draft?.number
      ? chat.say('issuedElsewhere', { number: draft.number })
      : chat.say('draftGone');
  }
  Object.assign(task, taskFor(draft), { shown: fingerprint(draft) });
  const { lines, customerId } = draft.content;
  const named = draft.origin?.customerName ?? draft.origin?.customerIco;
  if (
    !customerId &&
    (named || draft.review?.problems.some(problem => problem.code === 'customer_missing'))
  )
    return askCustomer(chat, draft);

  const unpriced = lines.find(line => line.unitPrice === 0);
  if (lines.length === 0 || (unpriced && draft.origin?.doubtful.includes('lines'))) {
    const text = unpriced?.text
      ? chat.text('askPriceOf', { text: unpriced.text })
      : chat.text('askLines');
    return chat.ask({ text }, { asks: 'price', actions: ['cancel'] });
  }
  const blank = lines.find(line => !line.text);
  if (blank) {
    const text = chat.text('askText', { amount: chat.money(blank.unitPrice, draft.currency) });
    return chat.ask({ text }, { asks: 'text', actions: ['cancel'] });
  }

  const to = task.to ?? draft.frozen.customer?.email;
  const mails = chat.scope.platform.mailer.canSend && customerId !== null;
  const ready = draft.review?.canIssue === true;
  const question = !ready
    ? 'fixFirst'
    : !mails || !to
      ? 'askIssue'
      : task.send
        ? 'askIssueAndSend'
        : 'askIssueOrSend';
  const actions: Action[] = !ready
    ? ['cancel']
    : mails
      ? ['issue', 'send', 'cancel']
      : ['issue', 'cancel'];
  const footer =
    (consent === 'verb' ? `${chat.text('stillOpen')} ` : '') +
    chat.text(question, { to: to ?? '' });
  const reply = cardReply({ ...draftCard(chat, task, draft), footer });
  chat.ask(
    { ...reply, open: { kind: 'draft', id: draft.id } },
    { asks: 'confirm', consent: ready ? consent : 'none', actions },
  );
}
