import type { DocumentDetail } from '@haler/contract/documents';
import type { SentenceReading } from '@haler/reading/sentence';
import { draftFromReading } from '../../sentences';
import type { Chat } from '../chat';
import type { DocumentTask } from '../state';
import { discardIfUntouched } from './finish';
import { presentDraft, taskFor } from './present';

/** One draft is discussed at a time. An earlier one stays among the documents, unless it is replaced. */
export async function adopt(
  chat: Chat,
  draft: DocumentDetail,
  replaces = false,
): Promise<DocumentTask> {
  const earlier = chat.state.tasks.find(task => task.kind === 'document');
  if (earlier) {
    chat.drop(earlier);
    if (replaces) await discardIfUntouched(chat, earlier);
    else chat.say('earlierKept');
  }
  const task = taskFor(draft);
  chat.start(task);
  return task;
}

export async function startDraft(
  chat: Chat,
  sentence: string,
  reading: SentenceReading,
  replaces: boolean,
) {
  const detail = await draftFromReading(chat.scope, {
    id: chat.newId('draft'),
    sentence,
    reading,
    context: chat.context,
  });
  const task = await adopt(chat, detail, replaces);
  task.to = reading.email ?? undefined;
  await presentDraft(chat, task, { detail });
}
