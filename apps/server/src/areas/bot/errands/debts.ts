import type { Errand } from '@haler/reading/chat';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { byCurrency } from '../../documents';
import { documents } from '../../documents/tables';
import type { Chat } from '../chat';
import { customerIds, namesStranger, sayOfCustomers, sumsText } from './wording';

const LISTED = 10;

/** Who owes what: one line a customer and currency, the largest first. */
export async function tellDebts(
  chat: Chat,
  { kind, customer }: Extract<Errand, { kind: 'owed' | 'overdue' }>,
) {
  if (namesStranger(chat, customer)) return;
  const { scope } = chat;
  const ids = customerIds(customer);
  const today = scope.today();
  const owed = sql`sum(${documents.balance})`.mapWith(Number);
  const debts = await scope.transact(tx =>
    tx
      .select({
        name: sql<string | null>`max(${documents.customerName})`,
        currency: documents.currency,
        owed,
        count: sql`count(*)`.mapWith(Number),
        numbers: sql<string>`array_to_string((array_agg(${documents.number} order by ${documents.dueDate}))[1:3], ', ')`,
        due: sql<string | null>`min(${documents.dueDate})::text`,
        dueDays: sql`count(distinct ${documents.dueDate})`.mapWith(Number),
      })
      .from(documents)
      .where(
        and(
          eq(documents.companyId, scope.companyId),
          eq(documents.standing, 'open'),
          kind === 'overdue' ? lt(documents.dueDate, today) : undefined,
          ids.length > 0 ? inArray(documents.customerId, ids) : undefined,
        ),
      )
      .groupBy(documents.customerId, documents.currency)
      .orderBy(desc(owed)),
  );
  if (debts.length === 0)
    return sayOfCustomers(chat, ids, kind === 'overdue' ? 'nothingOverdue' : 'nothingOwed');
  const lines = debts
    .slice(0, LISTED)
    .map(({ name, owed, currency, count, numbers, due, dueDays }) => {
      const first = due && chat.text(due < today ? 'overdueSince' : 'due', { date: chat.day(due) });
      const when = first && dueDays > 1 ? chat.text('earliest', { when: first }) : first;
      return `• ${name ?? ''}: ${chat.money(owed, currency)} (${[numbers + (count > 3 ? '…' : ''), when].filter(Boolean).join('; ')})`;
    });
  const heading = chat.text(kind === 'overdue' ? 'overdueTotal' : 'owedTotal', {
    amount: sumsText(
      chat,
      byCurrency(debts, debt => debt.owed),
    ),
  });
  const rest =
    debts.length > LISTED ? [chat.text('andMore', { count: debts.length - LISTED })] : [];
  chat.replies.push({ text: [heading, ...lines, ...rest].join('\n') });
}
