import { sumBy } from '@haler/core';
import { AppError, found } from '../../../platform';
import { proposeMail, remindAll, remindCustomer, sendDocument } from '../../delivery';
import { getIssuedDocument, owedTotals, recordPayment } from '../../documents';
import type { Chat } from '../chat';
import type { ErrandTask } from '../state';
import { sumsText } from './wording';

const confirm = (chat: Chat, text: string) =>
  chat.ask({ text }, { asks: 'confirm', actions: ['yes', 'cancel'] });

/** Says exactly what a yes would send or book. */
export async function presentErrand(chat: Chat, task: ErrandTask): Promise<void> {
  const { scope } = chat;
  if (task.action !== 'pay' && !scope.platform.mailer.canSend) {
    chat.drop(task);
    throw new AppError('mail_not_set_up');
  }
  if (!task.documentId) {
    const { overdue } = await owedTotals(scope);
    if (overdue.length > 0)
      return confirm(
        chat,
        chat.text('askRemindAll', {
          count: sumBy(overdue, sum => sum.count),
          amount: sumsText(chat, overdue),
        }),
      );
    chat.drop(task);
    return chat.say('nothingOverdue');
  }
  const { number, customerName, balance, currency } = await getIssuedDocument(
    scope,
    task.documentId,
  );
  task.owed = balance;
  const values = { number, name: customerName ?? '', owed: chat.money(balance, currency) };
  if (task.payment) {
    const { amount, date } = task.payment;
    return confirm(
      chat,
      chat.text('askPay', {
        ...values,
        amount: chat.money(amount ?? balance, currency),
        date: chat.day(date),
      }),
    );
  }
  task.to ??= (
    await proposeMail(scope, task.documentId, {
      kind: task.action === 'send' ? 'document' : 'reminder',
    })
  ).to;
  if (task.to.length === 0)
    return chat.ask({ text: chat.text('askEmail') }, { asks: 'email', actions: ['cancel'] });
  confirm(
    chat,
    chat.text(task.action === 'send' ? 'askSend' : 'askRemind', {
      ...values,
      to: task.to.join(', '),
    }),
  );
}

export function addressErrand(chat: Chat, task: ErrandTask, email: string): Promise<void> {
  task.to = [email];
  return presentErrand(chat, task);
}

export async function performErrand(chat: Chat, task: ErrandTask): Promise<void> {
  const { scope } = chat;
  const { id, to, payment } = task;
  chat.drop(task);
  if (task.action === 'remindAll') return chat.say('remindedAll', await remindAll(scope));
  const documentId = found(task.documentId);
  if (!payment) {
    const mail = await (task.action === 'send' ? sendDocument : remindCustomer)(scope, documentId, {
      id,
      to,
    });
    return chat.say('sending', { to: mail.to.join(', ') });
  }
  // The bank may have matched this very payment while the question waited.
  if ((await getIssuedDocument(scope, documentId)).balance !== task.owed)
    return chat.say('balanceChanged');
  await recordPayment(scope, {
    id,
    documentId,
    amount: payment.amount ?? undefined,
    date: payment.date,
    method: payment.cash ? 'cash' : 'transfer',
  });
  const { number, balance, currency } = await getIssuedDocument(scope, documentId);
  chat.say(balance > 0 ? 'partPaid' : 'markedPaid', {
    number,
    owed: chat.money(balance, currency),
  });
}
