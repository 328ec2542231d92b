import { day, errorText } from '@haler/contract';
import type { Order } from '@haler/contract/orders';
import type { Todo } from '@haler/contract/todos';
import { planHas, type Translated } from '@haler/core';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { found, readCursor, toPage, type Scope } from '../../platform';
import { documents } from '../documents/tables';
import { shopOrders as orders, type OrderProblem } from './tables';

const select = (scope: Scope, filter: SQL | undefined, limit: number) =>
  scope.transact(tx =>
    tx
      .select({
        order: orders,
        number: documents.number,
        standing: documents.standing,
        invoiced: documents.totalGross,
        credited: documents.credited,
      })
      .from(orders)
      .leftJoin(documents, eq(documents.id, orders.documentId))
      .where(and(eq(orders.companyId, scope.companyId), filter))
      .orderBy(desc(orders.date), desc(orders.key))
      .limit(limit),
  );
type Row = Awaited<ReturnType<typeof select>>[number];

function problemOf({
  order: { data, problem },
  number,
  standing,
  invoiced,
  credited,
}: Row): OrderProblem | null {
  if (standing === 'cancelled') return null;
  if (data.status === 'cancelled') return standing ? { code: 'order_cancelled' } : null;
  if (!number) return problem;
  return invoiced === data.total || credited ? null : { code: 'order_changed' };
}

function toOrder(scope: Scope, row: Row): Order {
  const { id, data, documentId } = row.order;
  const problem = problemOf(row);
  return {
    ...data,
    id,
    documentId,
    customerName: data.buyer.name,
    state: row.number ? 'invoiced' : documentId ? 'draft' : data.status,
    problem: problem && errorText(problem.code, scope.actor.language, problem.values),
  };
}

export const getOrder = async (scope: Scope, id: string) =>
  toOrder(scope, found((await select(scope, eq(orders.id, id), 1))[0]));

export async function listOrders(
  scope: Scope,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  const before = readCursor(cursor, z.tuple([day, z.string()]));
  const rows = await select(
    scope,
    before && sql`(${orders.date}, ${orders.key}) < (${before[0]}::date, ${before[1]})`,
    limit + 1,
  );
  const { items, nextCursor } = toPage(rows, limit, ({ order }) => [order.date, order.key]);
  return { items: items.map(row => toOrder(scope, row)), nextCursor };
}

const NAMED = 3;
const TITLE: Translated = {
  en: 'Orders wait for an invoice',
  cs: 'Objednávky čekají na fakturu',
  uk: 'Замовлення чекають на рахунок',
  ru: 'Заказы ждут счёта',
};

export async function orderTodos(scope: Scope): Promise<Todo[]> {
  if (!planHas(scope.plan, 'orders')) return [];
  const isReady = sql`${orders.data}->>'status' = 'ready'`;
  const isDraft = and(eq(documents.companyId, scope.companyId), eq(documents.standing, 'draft'));
  // Asked apart, each kind has an index.
  const waiting = [
    ...(await select(scope, and(isReady, isNull(orders.documentId)), NAMED)),
    ...(await select(scope, and(isReady, isDraft), NAMED)),
  ]
    .sort(
      (a, b) => b.order.date.localeCompare(a.order.date) || b.order.key.localeCompare(a.order.key),
    )
    .slice(0, NAMED);
  if (waiting.length === 0) return [];
  const reason = waiting.map(({ order }) => order.data.number).join(', ');
  return [
    {
      id: 'orders:waiting',
      icon: 'document',
      urgency: 'normal',
      title: TITLE[scope.actor.language],
      reason,
      dueDate: null,
      link: '/orders',
    },
  ];
}
