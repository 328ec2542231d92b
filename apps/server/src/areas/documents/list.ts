import { day } from '@haler/contract';
import type { DocumentFilter, DocumentRow } from '@haler/contract/documents';
import type { Day } from '@haler/core';
import {
  and,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage, type Scope, type Tx } from '../../platform';
import { loadOutcomes } from './outcomes';
import { ROW_COLUMNS, toRow, type LightDocument } from './rows';
import { searchCondition, type Position } from './search';
import { documents } from './tables';

/** The same rules as core's `documentState`, for the database. */
function stateCondition(state: NonNullable<DocumentFilter['state']>, today: Day): SQL | undefined {
  const { standing, dueDate, paid, sentAt } = documents;
  const open = eq(standing, 'open');
  const waiting = or(eq(standing, 'closed'), and(open, gte(dueDate, today), lte(paid, 0)));
  switch (state) {
    case 'unpaid':
      return open;
    case 'overdue':
      return and(open, lt(dueDate, today));
    case 'partPaid':
      return and(open, gte(dueDate, today), gt(paid, 0));
    case 'sent':
      return and(waiting, isNotNull(sentAt));
    case 'issued':
      return and(waiting, isNull(sentAt));
    default:
      return eq(standing, state);
  }
}

/** Newest first. */
export async function findDocuments(
  scope: Scope,
  tx: Tx,
  filter: DocumentFilter,
  limit: number,
  after?: Position,
): Promise<LightDocument[]> {
  const { type, state, customerId, from, to, q } = filter;
  const narrowed = and(
    eq(documents.companyId, scope.companyId),
    type && eq(documents.type, type),
    state && stateCondition(state, scope.today()),
    customerId ? eq(documents.customerId, customerId) : undefined,
  );
  const span = (table: Record<'issueDate' | 'seq', Parameters<typeof desc>[0]>) =>
    and(
      from ? sql`${table.issueDate} >= ${from}::date` : undefined,
      to ? sql`${table.issueDate} <= ${to}::date` : undefined,
      after && sql`(${table.issueDate}, ${table.seq}) < (${after[0]}::date, ${after[1]}::bigint)`,
    );
  const search = await searchCondition(tx, {
    companyId: scope.companyId,
    text: q ?? '',
    customerId,
    narrowed,
    span,
    limit,
  });
  return tx
    .select(ROW_COLUMNS)
    .from(documents)
    .where(
      Array.isArray(search)
        ? inArray(documents.id, search)
        : and(narrowed, span(documents), search),
    )
    .orderBy(desc(documents.issueDate), desc(documents.seq))
    .limit(limit);
}

export async function listDocuments(
  scope: Scope,
  { limit = 30, cursor, ...filter }: DocumentFilter & { limit?: number; cursor?: string } = {},
): Promise<{ items: DocumentRow[]; nextCursor: string | null }> {
  const after = readCursor(cursor, z.tuple([day, z.int()]));
  const today = scope.today();
  return scope.transact(async tx => {
    const rows = await findDocuments(scope, tx, filter, limit + 1, after);
    const { items, nextCursor } = toPage(rows, limit, row => [row.issueDate, row.seq]);
    const outcomes = await loadOutcomes(tx, items);
    return {
      items: items.map(row => ({ ...toRow(row, today), ...outcomes.get(row.id) })),
      nextCursor,
    };
  });
}
