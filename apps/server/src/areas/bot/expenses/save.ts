import { saveExpense } from '../../expenses';
import type { Chat } from '../chat';
import type { ExpenseTask } from '../state';
import { hasLostFile, presentExpense } from './present';

export async function saveTask(chat: Chat, task: ExpenseTask): Promise<void> {
  const { date, totalGross } = task.fields;
  if (date == null || totalGross == null || hasLostFile(chat, task))
    return presentExpense(chat, task);
  const expense = await saveExpense(chat.scope, {
    ...task.fields,
    id: task.id,
    date,
    totalGross,
    source: 'bot',
  });
  chat.drop(task);
  const facts = [
    expense.supplierName || expense.description,
    chat.money(totalGross, expense.currency),
  ];
  chat.replies.push({
    text: chat.text('expenseSaved', { facts: facts.filter(Boolean).join(', ') }),
    open: { kind: 'expense', id: expense.id },
  });
}
