import { randomUUID } from 'node:crypto';
import type { StockItemFields } from '@haler/contract/stock';
import { fold, foldedWords } from '@haler/core';
import { and, eq, inArray, like, sql } from 'drizzle-orm';
import * as z from 'zod';
import {
  found,
  invalidField,
  lockKey,
  readCursor,
  requireVersion,
  toPage,
  type Scope,
  type Tx,
} from '../../platform';
import { stockItems } from './tables';

export const changeStock = <T>(scope: Scope, work: (tx: Tx) => Promise<T>) =>
  scope.transact(async tx => {
    await lockKey(tx, `stock:${scope.companyId}`);
    return work(tx);
  });

export const findItem = async (scope: Scope, id: string) =>
  (await scope.transact(tx => tx.select().from(stockItems).where(eq(stockItems.id, id))))[0];

export const getItem = async (scope: Scope, id: string) => found(await findItem(scope, id));

export const findItemsByCode = (scope: Scope, codes: string[]) =>
  scope.transact(tx =>
    tx
      .select()
      .from(stockItems)
      .where(
        and(
          eq(stockItems.companyId, scope.companyId),
          inArray(stockItems.code, codes.filter(Boolean)),
        ),
      ),
  );

export async function listItems(
  scope: Scope,
  query: { limit: number; cursor?: string; search?: string },
) {
  const after = readCursor(query.cursor, z.tuple([z.string(), z.uuid()]));
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(stockItems)
      .where(
        and(
          eq(stockItems.companyId, scope.companyId),
          after &&
            sql`(${stockItems.searchText}, ${stockItems.id}) > (${after[0]}, ${after[1]}::uuid)`,
          ...foldedWords(query.search ?? '').map(word => like(stockItems.searchText, `%${word}%`)),
        ),
      )
      .orderBy(stockItems.searchText, stockItems.id)
      .limit(query.limit + 1),
  );
  return toPage(rows, query.limit, row => [row.searchText, row.id]);
}

export const saveItem = (
  scope: Scope,
  { id = randomUUID(), version, ...fields }: StockItemFields & { id?: string; version?: number },
) =>
  changeStock(scope, async tx => {
    const [twin] = await findItemsByCode(scope, [fields.code]);
    if (twin && twin.id !== id) throw invalidField('code', 'stock_code_taken');
    const before = await findItem(scope, id);
    if (before) requireVersion(before, version ?? 1);
    const row = { ...fields, searchText: fold(`${fields.name.slice(0, 100)} ${fields.code}`) };
    const [saved] = before
      ? await tx
          .update(stockItems)
          .set({ ...row, version: before.version + 1 })
          .where(eq(stockItems.id, id))
          .returning()
      : await tx
          .insert(stockItems)
          .values({ ...row, id, companyId: scope.companyId })
          .onConflictDoNothing()
          .returning();
    return found(saved);
  });
