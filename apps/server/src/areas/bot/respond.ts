import { isFarFrom, readTurn, type Intent, type TurnContext } from '@haler/reading/chat';
import { MAX_SENTENCE_LENGTH } from '@haler/reading/sentence';
import { countsDays } from '../sentences';
import { answer, choose, press } from './answer';
import type { Chat } from './chat';
import { correctDraft, fillDraft } from './documents/correct';
import { startDraft } from './documents/start';
import { runErrand } from './errands';
import { addressErrand } from './errands/confirm';
import { changeExpense } from './expenses/change';
import { readFiles, type ChatFile } from './expenses/files';
import { startExpenses } from './expenses/start';
import { present, resume } from './present';

interface Message {
  text: string;
  files: ChatFile[];
  button?: string;
}

function turnContext(chat: Chat): TurnContext {
  const { prompt, tasks } = chat.state;
  const task = tasks.find(one => one.kind !== 'errand');
  const lines =
    task?.kind === 'document'
      ? task.content.lines.map(line => ({ ...line, countsDays: countsDays(line) }))
      : null;
  return {
    ...chat.context,
    language: chat.language,
    open: lines
      ? { kind: 'document', lines, dueDate: task?.kind === 'document' ? task.dueDate : null }
      : task && { kind: 'expense' },
    asked:
      prompt && prompt.asks !== 'confirm' && prompt.asks !== 'choice' ? prompt.asks : undefined,
    choices: prompt?.choices.map(choice => choice.label),
  };
}

async function notUnderstood(chat: Chat, mayCorrect: boolean) {
  const { task, state } = chat;
  if (!task) return chat.say('notUnderstood');
  chat.say(task.kind === 'expense' ? 'expenseUnchanged' : 'draftUnchanged');
  // A change that was missed must not be followed by a yes to the old figures.
  await (mayCorrect && state.prompt?.asks === 'confirm' ? present(chat, 'none') : resume(chat));
}

async function act(chat: Chat, intent: Intent, text: string): Promise<void> {
  if (intent.kind === 'answer') {
    // After an aside, "great, thanks" is for the answer and not for the summary below it.
    const onlyThanks = intent.answer === 'yes' && intent.thanks && chat.state.prompt?.afterAside;
    // After "take your time", "ok" agrees to waiting.
    if (intent.answer === 'yes' && intent.acknowledges && chat.state.prompt?.paused)
      return present(chat);
    return answer(chat, onlyThanks ? 'thanks' : intent.answer);
  }
  if (intent.kind === 'choice') return choose(chat, intent.index);
  if (chat.task?.kind === 'errand') {
    if (intent.kind === 'email') return addressErrand(chat, chat.task, intent.text);
    // A mail or a payment is confirmed at once or not at all.
    chat.drop(chat.task);
  }
  const { task } = chat;
  if (intent.kind === 'errand') return runErrand(chat, intent.errand);
  if (intent.kind === 'document') return startDraft(chat, text, intent.reading, intent.replaces);
  if (intent.kind === 'expenses') return startExpenses(chat, intent.expenses, intent.joins);
  if (intent.kind === 'unknown') return notUnderstood(chat, intent.mayCorrect);
  if (task?.kind === 'expense' && intent.kind === 'expenseChange') {
    const { doubtful, total = 0 } = intent.change;
    if (doubtful && isFarFrom(task.fields.totalGross ?? 0, total)) return notUnderstood(chat, true);
    changeExpense(task, intent.change);
    return present(chat);
  }
  if (task?.kind !== 'document' || intent.kind === 'expenseChange')
    return notUnderstood(chat, true);
  return intent.kind === 'correction'
    ? correctDraft(chat, task, intent.correction)
    : fillDraft(chat, task, intent);
}

/** Answers a message. For a button it gives the label, which stands in the history as what was said. */
export async function respond(
  chat: Chat,
  { text, files, button }: Message,
): Promise<string | void> {
  const { prompt } = chat.state;
  if (files.length > 0) return readFiles(chat, files, text);
  // A button belongs to one summary, so pressing it agrees to nothing unseen.
  if (button?.startsWith(`${prompt?.id}:`) && prompt?.consent === 'none') prompt.consent = 'verb';
  if (button) return press(chat, button);
  const typed =
    chat.numbered &&
    prompt?.asks === 'confirm' &&
    /^\d\.?$/.test(text) &&
    prompt.actions[parseInt(text) - 1];
  if (typed) return press(chat, `${prompt.id}:${typed}`);
  if (text.length > MAX_SENTENCE_LENGTH) {
    chat.say('tooLong', { max: MAX_SENTENCE_LENGTH });
    return present(chat, 'none');
  }
  const { intent, language } = readTurn(text, turnContext(chat));
  chat.speak(language);
  await act(chat, intent, text);
  chat.keepButtons();
}
