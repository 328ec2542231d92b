import { yearOf, yearPeriod, type Period } from '@haler/core';
import { EXPENSE_CATEGORY_NAMES } from '@haler/core/expenses';
import type { Errand } from '@haler/reading/chat';
import { moneyReceived, summarizeDocuments } from '../../documents';
import { summarizeExpenses } from '../../expenses';
import type { Chat } from '../chat';
import { customerIds, namesStranger, periodText, sumsText } from './wording';

type Income = Extract<Errand, { kind: 'invoiced' | 'received' }>;

/** With no period said, it is this year; the answer always names it. */
const orThisYear = (chat: Chat, period: Period | null) =>
  period ?? yearPeriod(yearOf(chat.scope.today()));

/** Each customer that may be meant gets a line of their own. */
async function forEachAsked(
  chat: Chat,
  { customer }: Income,
  tell: (customerId?: string) => Promise<string>,
) {
  if (namesStranger(chat, customer)) return;
  const ids = customerIds(customer);
  const lines = ids.length === 0 ? [await tell()] : [];
  for (const id of ids) lines.push(`${chat.context.directory.nameOf(id)} · ${await tell(id)}`);
  chat.replies.push({ text: lines.join('\n') });
}

export function tellInvoiced(chat: Chat, errand: Income) {
  const period = orThisYear(chat, errand.period);
  return forEachAsked(chat, errand, async customerId => {
    const { invoiced, unpaid } = await summarizeDocuments(chat.scope, { ...period, customerId });
    const sum = chat.text('invoicedSum', {
      period: periodText(chat, period),
      amount: sumsText(chat, invoiced),
    });
    return unpaid.length > 0 && invoiced.length > 0
      ? `${sum} ${chat.text('stillUnpaid', { amount: sumsText(chat, unpaid) })}`
      : sum;
  });
}

export function tellReceived(chat: Chat, errand: Income) {
  const period = orThisYear(chat, errand.period);
  return forEachAsked(chat, errand, async customerId => {
    return chat.text('receivedSum', {
      period: periodText(chat, period),
      amount: sumsText(chat, await moneyReceived(chat.scope, period, customerId)),
    });
  });
}

export async function tellSpent(chat: Chat, errand: Extract<Errand, { kind: 'spent' }>) {
  const period = orThisYear(chat, errand.period);
  const { totalCzk, categories } = await summarizeExpenses(chat.scope, {
    ...period,
    category: errand.category ?? undefined,
  });
  const name = (category: keyof typeof EXPENSE_CATEGORY_NAMES) =>
    EXPENSE_CATEGORY_NAMES[category][chat.language];
  const asked = [periodText(chat, period), errand.category && name(errand.category)]
    .filter(Boolean)
    .join(', ');
  const parts =
    categories.length > 1
      ? categories
          .slice(0, 5)
          .map(one => `• ${name(one.category)}: ${chat.money(one.totalCzk, 'CZK')}`)
      : [];
  chat.replies.push({
    text: [
      chat.text('spentSum', { period: asked, amount: chat.money(totalCzk, 'CZK') }),
      ...parts,
    ].join('\n'),
  });
}
