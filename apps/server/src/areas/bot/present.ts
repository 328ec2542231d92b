import type { Chat } from './chat';
import { presentDraft } from './documents/present';
import { presentErrand } from './errands/confirm';
import { presentExpense } from './expenses/present';
import type { Consent, Task } from './state';

/** Shows the task under discussion, and asks what it needs next. */
export async function present(chat: Chat, consent: Consent = 'any'): Promise<void> {
  const { task } = chat;
  if (task?.kind === 'document') await presentDraft(chat, task, { consent });
  else if (task?.kind === 'expense') await presentExpense(chat, task, consent);
  else if (task) await presentErrand(chat, task);
}

/** After an aside, the open summary is shown again, so that a yes always follows what it confirms. */
export async function resume(chat: Chat): Promise<void> {
  await present(chat, chat.state.prompt?.consent === 'any' ? 'any' : 'verb');
  if (chat.state.prompt) chat.state.prompt.afterAside = true;
}

/** Goes on to whatever waits behind a finished task. A doubled yes must not confirm that too. */
export function moveOn(chat: Chat, finished: Task): Promise<void> {
  const next = chat.task;
  const sameBatch =
    next?.kind === 'expense' && finished.kind === 'expense' && next.batch === finished.batch;
  return present(chat, sameBatch ? 'any' : 'verb');
}
