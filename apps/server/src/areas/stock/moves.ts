import type { NewMove } from '@haler/contract/stock';
import { formatDecimal, negateDecimal } from '@haler/core';
import { moveAtAverage, receive, subtractQty, type Holding } from '@haler/core/stock';
import { and, desc, eq, lt } from 'drizzle-orm';
import * as z from 'zod';
import {
  AppError,
  audit,
  found,
  invalidField,
  readCursor,
  toPage,
  type Scope,
  type Tx,
} from '../../platform';
import { changeStock, getItem } from './items';
import { stockItems, stockMoves, type StoredItem } from './tables';

type Facts = Omit<typeof stockMoves.$inferInsert, 'companyId' | 'itemId' | 'qty' | 'value'>;

/** The caller holds the stock's lock. */
export async function storeMove(
  scope: Scope,
  tx: Tx,
  item: StoredItem,
  after: Holding,
  facts: Facts,
  allowNegative: boolean,
) {
  const qty = subtractQty(after.qty, item.qty);
  if (Number(qty) < 0 && Number(after.qty) < 0 && !allowNegative)
    throw new AppError('stock_shortfall', {
      name: item.name,
      qty: formatDecimal(item.qty, scope.actor.language),
    });
  const [stored] = await tx
    .insert(stockMoves)
    .values({
      ...facts,
      qty,
      value: after.value - item.value,
      itemId: item.id,
      companyId: scope.companyId,
    })
    .onConflictDoNothing()
    .returning();
  await audit(scope, 'stock.moved', item.id, { moveId: found(stored).id, kind: facts.kind, qty });
  await tx.update(stockItems).set(after).where(eq(stockItems.id, item.id));
  return { ...item, ...after };
}

function holdingAfter(item: Holding, { kind, qty, cost }: NewMove): Holding {
  if (kind === 'count') {
    if (item.unitCost === 0 && Number(qty) > Math.max(0, Number(item.qty)))
      throw invalidField('qty', 'stock_cost_unknown');
    return moveAtAverage(item, subtractQty(qty, item.qty));
  }
  if (Number(qty) === 0) throw invalidField('qty', 'too_small');
  if (kind === 'issue') return moveAtAverage(item, negateDecimal(qty));
  if (cost == null) throw invalidField('cost', 'required');
  return receive(item, qty, cost);
}

/** Repeated with the same id, it changes nothing. */
export const recordMove = (scope: Scope, itemId: string, move: NewMove) =>
  changeStock(scope, async tx => {
    const { id, kind, note, date = scope.today() } = move;
    const item = await getItem(scope, itemId);
    if (id && (await tx.$count(stockMoves, eq(stockMoves.id, id)))) return item;
    if (date > scope.today()) throw invalidField('date', 'invalid_date');
    return storeMove(
      scope,
      tx,
      item,
      holdingAfter(item, move),
      { id, kind, date, note },
      move.allowNegative,
    );
  });

export async function listMoves(
  scope: Scope,
  itemId: string,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  await getItem(scope, itemId);
  const before = readCursor(cursor, z.int());
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(stockMoves)
      .where(and(eq(stockMoves.itemId, itemId), before ? lt(stockMoves.seq, before) : undefined))
      .orderBy(desc(stockMoves.seq))
      .limit(limit + 1),
  );
  return toPage(rows, limit, row => row.seq);
}
