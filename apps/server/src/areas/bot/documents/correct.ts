import { isDeepStrictEqual } from 'node:util';
import { draftContent, draftOrigin } from '@haler/contract/documents';
import type { Correction, Intent, LineEdit } from '@haler/reading/chat';
import { AppError, validate } from '../../../platform';
import { createCustomer } from '../../customers';
import { updateDraft } from '../../documents';
import { saveCustomerFromRegister } from '../../register';
import { reverseChargeFor, withoutPercentOff, withRegistered } from '../../sentences';
import type { Chat } from '../chat';
import type { Choice, DocumentTask } from '../state';
import { corrected } from './apply';
import { loadDraft, presentDraft } from './present';

/**
 * Saves a change to the draft that was shown. If the app has changed it meanwhile, the words may
 * point at other lines, so nothing is applied and the draft is shown as it is.
 */
async function change(
  chat: Chat,
  task: DocumentTask,
  correction: Partial<Correction>,
): Promise<boolean> {
  const { scope } = chat;
  const before = {
    content: task.content,
    origin: task.origin ?? draftOrigin.parse({ sentence: '' }),
  };
  const { content, origin } = corrected(before, correction, scope.today(), chat.language);
  if (correction.reverseCharge)
    content.treatment = await reverseChargeFor(scope, content.customerId);
  try {
    const { version } = await updateDraft(scope, task.id, {
      ...content,
      origin,
      version: task.version,
    });
    Object.assign(task, { version, content, origin });
    return true;
  } catch (error) {
    if (!(
      error instanceof AppError &&
      ['stale_version', 'document_issued', 'not_found'].includes(error.code)
    ))
      throw error;
    const detail = await loadDraft(chat, task);
    // After a crash, the turn that is repeated finds its own change already saved.
    const isOurs =
      detail &&
      isDeepStrictEqual(
        detail.content,
        JSON.parse(JSON.stringify(validate(draftContent, content))),
      );
    if (!isOurs && detail?.state === 'draft') chat.say('changedInAppRepeat');
    return false;
  }
}

export async function correctDraft(
  chat: Chat,
  task: DocumentTask,
  correction: Partial<Correction>,
): Promise<void> {
  const edits = correction.edits ?? [];
  const unclear = edits.find(
    edit => edit.op !== 'add' && edit.index === null && task.content.lines.length > 0,
  );
  const customer = correction.customer && (await withRegistered(chat.scope, correction.customer));
  // An address that was given for one customer must not follow the draft to another.
  if (customer && task.content.customerId) Object.assign(task, { to: undefined, send: false });
  const before = JSON.stringify(task.content);
  const saved = await change(chat, task, {
    ...correction,
    customer,
    edits: edits.filter(edit => edit !== unclear),
  });
  if (
    saved &&
    !unclear &&
    correction.protests &&
    JSON.stringify(task.content) === before &&
    task.content.customerId
  ) {
    return chat.ask(
      { text: chat.text('askDraftChange') },
      { asks: 'confirm', consent: 'none', actions: ['cancel'] },
    );
  }
  if (correction.partial) chat.say('partlyUnderstood');
  if (!saved || !unclear)
    return presentDraft(chat, task, { consent: correction.partial ? 'none' : 'any' });
  const choices = task.content.lines.map((line, index) => ({
    label: line.text,
    choice: { kind: 'line' as const, edit: { ...unclear, index } },
  }));
  chat.ask({ text: chat.text('whichLine') }, { asks: 'choice', choices });
}

export const applyEdit = (chat: Chat, task: DocumentTask, edit: LineEdit) =>
  correctDraft(chat, task, { edits: [edit] });

export async function pickCustomer(
  chat: Chat,
  task: DocumentTask,
  choice: Extract<Choice, { kind: 'customer' | 'register' | 'newCustomer' }>,
) {
  const { scope } = chat;
  const { id } =
    choice.kind === 'customer'
      ? choice
      : await (choice.kind === 'register'
          ? saveCustomerFromRegister(scope, choice.number)
          : createCustomer(scope, { id: chat.newId('customer'), name: choice.name }));
  await correctDraft(chat, task, {
    customer: { id, candidates: [], ico: null, name: null, doubtful: false },
  });
}

type Reply = Extract<Intent, { kind: 'customer' | 'priced' | 'text' | 'email' }>;

/** Puts the answer to the bot's own question where it was missing. */
export async function fillDraft(chat: Chat, task: DocumentTask, reply: Reply): Promise<void> {
  const { lines } = task.content;
  if (reply.kind === 'customer') return correctDraft(chat, task, { customer: reply.customer });
  if (reply.kind === 'text' && lines.length === 0) {
    const line = { text: reply.text, qty: '1', unit: null, unitPrice: 0, vatRate: null };
    return applyEdit(chat, task, { op: 'add', line });
  }
  if (reply.kind !== 'priced') {
    if (reply.kind === 'text')
      return applyEdit(chat, task, {
        op: 'set',
        index: lines.findIndex(line => !line.text),
        values: { text: reply.text },
      });
    Object.assign(task, { to: reply.text, send: true });
    return presentDraft(chat, task);
  }
  const { currency, dueDate, priceMode, vatRate, language, recurring } = reply.reading;
  const index = lines.findIndex(line => line.unitPrice === 0);
  const waiting = lines[index];
  const { lines: said, discountPercent } = withoutPercentOff(reply.reading.lines);
  const edits = said.map((line, i): LineEdit => {
    if (i > 0 || !waiting) return { op: 'add', line };
    // "10 hours at 900" leaves the description as it was.
    const describes =
      line.text !== '' && (!waiting.text || (line.unit === null && said.length > 1));
    const count = line.qty === '1' ? {} : { qty: line.qty, unit: line.unit ?? undefined };
    return {
      op: 'set',
      index,
      values: { ...count, unitPrice: line.unitPrice, ...(describes && { text: line.text }) },
    };
  });
  await correctDraft(chat, task, {
    edits: edits.map(edit => ({ ...edit, guessed: reply.reading.doubtful.includes('lines') })),
    discountPercent,
    currency,
    dueDate,
    priceMode,
    vatRate,
    language,
    recurring,
  });
}
