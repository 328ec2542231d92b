import { negateDecimal, scale, sumBy, type Decimal } from '@haler/core';
import { isSale } from '@haler/core/documents';
import { addQty, moveAtAverage, receive, type Holding } from '@haler/core/stock';
import { and, eq } from 'drizzle-orm';
import { on, type Scope, type Tx } from '../../platform';
import { getStoredDocument } from '../documents';
import { documentIssued } from '../documents/events';
import { changeStock, findItem } from './items';
import { storeMove } from './moves';
import { stockMoves, stockShortfalls, type StoredItem } from './tables';

export async function allowShortfall(scope: Scope, documentId: string) {
  const { version: draftVersion } = await getStoredDocument(scope, documentId);
  await scope.transact(tx =>
    tx
      .insert(stockShortfalls)
      .values({ documentId, draftVersion, companyId: scope.companyId })
      .onConflictDoUpdate({ target: stockShortfalls.documentId, set: { draftVersion } }),
  );
}

/** Goods come back at the cost at which they left, and never more of them than left. */
async function afterReturn(
  tx: Tx,
  item: StoredItem,
  saleId: string,
  wanted: Decimal,
): Promise<Holding | null> {
  const moves = await tx
    .select()
    .from(stockMoves)
    .where(
      and(
        eq(stockMoves.companyId, item.companyId),
        eq(stockMoves.saleId, saleId),
        eq(stockMoves.itemId, item.id),
      ),
    );
  const out = negateDecimal(moves.map(move => move.qty).reduce(addQty, '0'));
  if (Number(out) <= 0) return null;
  const qty = Number(wanted) < Number(out) ? wanted : out;
  return receive(
    item,
    qty,
    scale(
      sumBy(moves, move => 0 - move.value),
      qty,
      out,
    ),
  );
}

export const moveSoldGoods = on(documentIssued, async (scope, { document }) => {
  const { id, frozen, number, relatedDocId } = document;
  const sold = new Map<string, Decimal>();
  for (const { stockItemId, qty } of frozen.lines)
    if (stockItemId) sold.set(stockItemId, addQty(sold.get(stockItemId) ?? '0', qty));
  if (sold.size === 0 || !isSale(frozen)) return;

  await changeStock(scope, async tx => {
    const [allowed] = await tx
      .delete(stockShortfalls)
      .where(eq(stockShortfalls.documentId, id))
      .returning();
    const saleId = (frozen.type === 'credit' && relatedDocId) || id;
    for (const [itemId, qty] of sold) {
      const item = await findItem(scope, itemId);
      if (!item || Number(qty) === 0) continue;
      const kind = Number(qty) > 0 ? 'sale' : 'return';
      const after =
        kind === 'return' && saleId !== id
          ? await afterReturn(tx, item, saleId, negateDecimal(qty))
          : moveAtAverage(item, negateDecimal(qty));
      const facts = {
        kind,
        saleId,
        documentId: id,
        note: number,
        date: frozen.taxableDate ?? frozen.issueDate,
      } as const;
      if (after)
        await storeMove(scope, tx, item, after, facts, allowed?.draftVersion === document.version);
    }
  });
});
