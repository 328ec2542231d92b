import type { Todo } from '@haler/contract/todos';
import { formatDecimal, planHas, type Translated } from '@haler/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { stockItems } from './tables';

const TITLE: Translated = {
  en: 'Stock is low',
  cs: 'Dochází zboží',
  uk: 'Товар закінчується',
  ru: 'Товар заканчивается',
};

export async function stockTodos(scope: Scope): Promise<Todo[]> {
  if (!planHas(scope.plan, 'stock')) return [];
  const { language } = scope.actor;
  const low = await scope.transact(tx =>
    tx
      .select()
      .from(stockItems)
      .where(
        and(
          eq(stockItems.companyId, scope.companyId),
          sql`${stockItems.qty}::numeric < coalesce(${stockItems.minimum}, '0')::numeric`,
        ),
      )
      .orderBy(stockItems.searchText)
      .limit(10),
  );
  return low.map(({ id, name, qty, unit }) => ({
    id: `stock:${id}`,
    icon: 'stock',
    urgency: 'normal',
    dueDate: null,
    title: TITLE[language],
    reason: `${name}: ${formatDecimal(qty, language)} ${unit}`.trim(),
    link: `/stock/items/${id}`,
  }));
}
