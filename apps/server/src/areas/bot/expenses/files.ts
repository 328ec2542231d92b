import { errorText } from '@haler/contract';
import { MAX_FILE_BYTES } from '@haler/contract/files';
import { readTurn } from '@haler/reading/chat';
import { inArray } from 'drizzle-orm';
import {
  AppError,
  discardFile,
  found,
  requirePermission,
  storeFile,
  type FileContent,
  type Scope,
} from '../../../platform';
import { files as storedFiles } from '../../../platform/files/tables';
import { proposeExpense } from '../../expenses';
import type { Chat } from '../chat';
import { present } from '../present';
import type { ExpenseTask } from '../state';
import { changeExpense } from './change';
import { newExpenseTask } from './start';

export interface ChatFile {
  /** Null for one that is too large to keep, or is sound or video. */
  id: string | null;
  name: string;
  contentType: string;
}

const isRecording = ({ contentType }: { contentType: string }) =>
  /^(audio|video)\//i.test(contentType);

/** Stores a channel's files for a day, and looks up those that the app has uploaded. */
export async function gatherFiles(
  scope: Scope,
  { files = [], fileIds = [] }: { files?: FileContent[]; fileIds?: string[] },
): Promise<ChatFile[]> {
  if (files.length + fileIds.length === 0) return [];
  requirePermission(scope, 'write');
  const uploaded = await scope.transact(tx =>
    tx.select().from(storedFiles).where(inArray(storedFiles.id, fileIds)),
  );
  const gathered: ChatFile[] = [...new Set(fileIds)].map(id =>
    found(uploaded.find(file => file.id === id)),
  );
  for (const file of files) {
    const name = file.name.replace(/[\p{Cc}\p{Cs}]/gu, '').slice(0, 200);
    const keeps = file.bytes.length <= MAX_FILE_BYTES && !isRecording(file);
    gathered.push(
      keeps
        ? await storeFile(scope, { ...file, name }, { temporary: true })
        : { id: null, name, contentType: file.contentType },
    );
  }
  return gathered;
}

async function readFile(chat: Chat, file: ChatFile, index: number): Promise<ExpenseTask | string> {
  if (isRecording(file)) return chat.text('noVoice');
  if (!file.id)
    return chat.text('fileTooLarge', { name: file.name, size: MAX_FILE_BYTES / 1024 / 1024 });
  try {
    const { fields, doubtful, supplierWarnings } = await proposeExpense(chat.scope, file.id);
    return { ...newExpenseTask(chat, index, fields), doubtful, warnings: supplierWarnings };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    await discardFile(chat.scope, file.id);
    return `${file.name}: ${errorText(error.code, chat.language, error.values)} ${chat.text('typeExpense')}`;
  }
}

/** Files only ever become proposals: neither their text nor their caption can confirm anything. */
export async function readFiles(chat: Chat, files: ChatFile[], caption: string): Promise<void> {
  const { intent, language } = readTurn(caption, {
    ...chat.context,
    language: chat.language,
    open: { kind: 'expense' },
  });
  chat.speak(language);
  if (chat.task?.kind === 'errand') chat.drop(chat.task);
  const tasks: ExpenseTask[] = [];
  for (const [index, file] of files.entries()) {
    const read = await readFile(chat, file, index);
    if (typeof read === 'string') chat.replies.push({ text: read });
    else tasks.push(read);
  }
  // A caption such as "lunch with a client" adds a description; the paper's figures stay.
  const [note] =
    intent.kind === 'expenses'
      ? intent.expenses
      : intent.kind === 'expenseChange'
        ? [intent.change]
        : [];
  if (note && caption.length <= 100) {
    for (const task of tasks)
      changeExpense(task, { category: note.category, description: note.description });
  }
  chat.start(...tasks);
  await present(chat, tasks.length > 0 ? 'any' : 'verb');
}
