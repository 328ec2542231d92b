import type { ExpenseReading } from '@haler/reading/chat';
import { requirePermission } from '../../../platform';
import type { Chat } from '../chat';
import { present } from '../present';
import type { ExpenseTask } from '../state';
import { changeExpense } from './change';

export const newExpenseTask = (
  chat: Chat,
  index: number,
  fields: ExpenseTask['fields'],
): ExpenseTask => ({
  kind: 'expense',
  id: chat.newId(`expense ${index}`),
  fields,
  doubtful: [],
  warnings: [],
  batch: chat.turnId,
  readAt: chat.scope.platform.clock.now().toISOString(),
});

export async function startExpenses(
  chat: Chat,
  readings: ExpenseReading[],
  joins: boolean,
): Promise<void> {
  requirePermission(chat.scope, 'write');
  const today = chat.scope.today();
  const tasks = readings.map((reading, i) => {
    const task = newExpenseTask(chat, i, { date: today, paidDate: today, currency: 'CZK' });
    changeExpense(task, reading);
    if (reading.doubtful) task.doubtful.push('totalGross');
    return task;
  });
  // "And 120 for coffee" joins the expense that is waiting, so that a yes to each saves both.
  if (joins && chat.task?.kind === 'expense') chat.task.batch = chat.turnId;
  chat.start(...tasks);
  await present(chat);
}
