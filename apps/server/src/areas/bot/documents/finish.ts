import { errorText } from '@haler/contract';
import type { DocumentDetail } from '@haler/contract/documents';
import { nextOccurrence } from '@haler/core/recurring';
import { v5 as uuidFrom } from 'uuid';
import { AppError } from '../../../platform';
import { sendDocument } from '../../delivery';
import { discardDraft, issueDocument } from '../../documents';
import { createRule } from '../../recurring';
import type { Chat } from '../chat';
import type { DocumentTask } from '../state';
import { documentReply } from './deliver';
import { loadDraft, presentDraft } from './present';
import { fingerprint } from './summary';

/** The document is issued by now, so a refusal of what follows is told beside it. */
async function afterwards(chat: Chat, step: () => Promise<void>) {
  try {
    await step();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    chat.replies.push({ text: errorText(error.code, chat.language, error.values) });
  }
}

async function repeat(chat: Chat, { id, issueDate, origin }: DocumentDetail) {
  const interval = origin?.recurring;
  if (!interval) return;
  const nextDate = nextOccurrence(issueDate, interval);
  await createRule(chat.scope, {
    id: uuidFrom('rule', id),
    templateDocId: id,
    interval,
    nextDate,
    mode: 'draft',
  });
  chat.say('ruleSaved', { date: chat.day(nextDate) });
}

/** Issues the draft, if it is still exactly what the summary showed. */
export async function issueTask(chat: Chat, task: DocumentTask, send: boolean): Promise<void> {
  const { scope } = chat;
  const detail = await loadDraft(chat, task);
  // Issuing keeps the version, so a turn that is repeated after a crash goes on from here.
  if (!detail || fingerprint(detail) !== task.shown) {
    if (detail?.state === 'draft') chat.say('changedInApp');
    return presentDraft(chat, task, { detail: detail ?? undefined });
  }
  const to = task.to ?? detail.frozen.customer?.email;
  if (send && !to && scope.platform.mailer.canSend) {
    return chat.ask({ text: chat.text('askEmail') }, { asks: 'email', actions: ['cancel'] });
  }

  await issueDocument(scope, task.id, { version: task.version });
  chat.drop(task);
  chat.replies.push(await documentReply(chat, task.id, 'issued'));
  await afterwards(chat, () => repeat(chat, detail));
  if (!send) return;
  await afterwards(chat, async () => {
    const mail = await sendDocument(scope, task.id, {
      id: uuidFrom('mail', task.id),
      to: to ? [to] : undefined,
    });
    chat.say('sending', { to: mail.to.join(', ') });
  });
}

/** A draft that has been worked on in the app is no longer the chat's to delete. */
export async function discardIfUntouched(
  chat: Chat,
  task: DocumentTask,
): Promise<DocumentDetail | null> {
  const detail = await loadDraft(chat, task);
  if (detail?.state !== 'draft' || detail.version !== task.version) return detail;
  await discardDraft(chat.scope, task.id);
  return null;
}

export async function discardTask(chat: Chat, task: DocumentTask): Promise<void> {
  const kept = await discardIfUntouched(chat, task);
  if (kept?.number) chat.say('issuedElsewhere', { number: kept.number });
  else chat.say(kept ? 'changedAndKept' : 'draftDiscarded');
}
