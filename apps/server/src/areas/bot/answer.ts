import type { Answer } from '@haler/reading/chat';
import { discardFile } from '../../platform';
import type { Chat } from './chat';
import { applyEdit, pickCustomer } from './documents/correct';
import { discardTask, issueTask } from './documents/finish';
import { actOnDocument } from './errands/on-document';
import { switchCompany } from './errands/companies';
import { performErrand } from './errands/confirm';
import { saveTask } from './expenses/save';
import { moveOn, present, resume } from './present';
import type { Prompt, Task } from './state';

/** The words that confirm each kind of task. "Save" does not issue, and "issue" saves no expense. */
function confirms(task: Task, word: Answer): boolean {
  if (word === 'yes' || word === 'go') return true;
  if (task.kind === 'errand') return word === (task.action === 'pay' ? 'save' : 'send');
  return task.kind === 'expense' ? word === 'save' : word === 'issue' || word === 'send';
}

async function cancel(chat: Chat, task: Task) {
  if (task.kind === 'document') await discardTask(chat, task);
  else if (task.kind === 'expense' && task.fields.fileId)
    await discardFile(chat.scope, task.fields.fileId);
  if (task.kind !== 'document')
    chat.say(task.kind === 'expense' ? 'expenseDiscarded' : 'errandDropped');
  chat.drop(task);
  await moveOn(chat, task);
}

async function agree(chat: Chat, task: Task, prompt: Prompt | null, word: Answer) {
  if (task.kind === 'document' && word === 'save') {
    if (prompt) prompt.consent = 'verb';
    return chat.say('keptAsDraft');
  }
  if (!confirms(task, word)) {
    const meant = chat.state.tasks.find(other => confirms(other, word));
    if (meant) chat.state.tasks = [meant, ...chat.state.tasks.filter(other => other !== meant)];
    return present(chat);
  }
  if (prompt?.asks !== 'confirm') return present(chat);
  if (prompt.day !== chat.scope.today()) {
    chat.say('summaryOld');
    return present(chat);
  }
  if (prompt.consent === 'none' || (prompt.consent === 'verb' && word === 'yes'))
    return present(chat);

  if (task.kind === 'document')
    await issueTask(chat, task, word === 'send' || (word !== 'issue' && task.send === true));
  else if (task.kind === 'expense') await saveTask(chat, task);
  else await performErrand(chat, task);
  if (chat.task !== task) await moveOn(chat, task);
}

/** Acts on a message that holds only a yes, a no or a courtesy. */
export async function answer(chat: Chat, word: Answer): Promise<void> {
  const { task } = chat;
  const { prompt, lastDocumentId } = chat.state;
  if (word === 'greeting' || word === 'thanks') {
    chat.say(word === 'greeting' ? 'hello' : 'welcome');
    return resume(chat);
  }
  const refuses = word === 'no' || word === 'cancel' || word === 'wait';
  if (prompt?.asks === 'choice' && refuses) {
    chat.say('errandDropped');
    return present(chat, 'verb');
  }
  // "Is it this one?" has one sensible reading of yes.
  const offered = prompt?.choices.filter(({ choice }) => choice.kind !== 'newCustomer') ?? [];
  const single =
    prompt?.choices.length === 1 ||
    (offered.length === 1 && offered[0]?.choice.kind === 'register');
  if (word === 'yes' && single) return choose(chat, 0);

  if (!task) {
    if (word === 'send' && lastDocumentId)
      return actOnDocument(chat, { kind: 'send' }, lastDocumentId);
    return chat.say(word === 'cancel' && lastDocumentId ? 'issuedIsFinal' : 'nothingOpen');
  }
  if (word === 'cancel' || (refuses && task.kind === 'errand')) return cancel(chat, task);
  if (!refuses) return agree(chat, task, prompt, word);
  if (prompt?.asks === 'customer') return chat.say('askCustomerAgain');
  if (word === 'wait' && prompt) prompt.paused = true;
  if (word === 'no' && prompt?.consent === 'any') prompt.consent = 'verb';
  chat.say(
    word === 'wait' ? 'waiting' : task.kind === 'expense' ? 'askExpenseChange' : 'askDraftChange',
  );
}

export async function choose(chat: Chat, index: number): Promise<void> {
  const { task } = chat;
  const choice = chat.state.prompt?.choices[index]?.choice;
  if (choice?.kind === 'company') return switchCompany(chat, choice.id);
  if (choice?.kind === 'document') return actOnDocument(chat, choice.errand, choice.id);
  if (!choice || task?.kind !== 'document') return chat.say('nothingOpen');
  return choice.kind === 'line'
    ? applyEdit(chat, task, choice.edit)
    : pickCustomer(chat, task, choice);
}

/** A button works only under the question that is waiting. Gives its label. */
export async function press(chat: Chat, button: string): Promise<string> {
  const { prompt } = chat.state;
  const [promptId, key = ''] = button.split(':');
  const action = prompt?.actions.find(one => one === key);
  const label = action ? chat.text(`${action}Button`) : prompt?.choices[Number(key)]?.label;
  if (!prompt || prompt.id !== promptId || !label) {
    chat.say('buttonOld');
    await present(chat);
    return '';
  }
  if (!action) await choose(chat, Number(key));
  else await answer(chat, action === 'change' ? 'no' : action === 'yes' ? 'go' : action);
  chat.keepButtons();
  return label;
}
