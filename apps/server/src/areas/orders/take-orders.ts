import { isDeepStrictEqual } from 'node:util';
import type { ShopOrder } from '@haler/core/orders';
import { and, eq, inArray } from 'drizzle-orm';
import { AppError, inChunks, type FileContent, type Scope } from '../../platform';
import { changeOrders, invoiceByRule, payFromShop } from './invoice';
import { getSettings } from './settings';
import { shopOrders } from './tables';

const keyOf = ({ shop, key }: ShopOrder) => `${shop}:${key.slice(0, 100)}`;

/** Each order is stored once; a later word on it replaces the earlier. The rule acts when one becomes ready. */
export const takeOrders = (scope: Scope, orders: ShopOrder[]) =>
  changeOrders(scope, async tx => {
    const { companyId } = scope;
    const orderIds: string[] = [];
    let added = 0;
    for (const part of inChunks(orders)) {
      const stored = await tx
        .select()
        .from(shopOrders)
        .where(and(eq(shopOrders.companyId, companyId), inArray(shopOrders.key, part.map(keyOf))));
      const known = new Map(stored.map(row => [row.key, row]));
      const fresh = part
        .filter(data => !known.has(keyOf(data)))
        .map(data => ({ companyId, data, key: keyOf(data), date: data.date }));
      const rows = fresh.length > 0 ? await tx.insert(shopOrders).values(fresh).returning() : [];
      added += rows.length;
      orderIds.push(...rows.filter(row => row.data.status === 'ready').map(row => row.id));
      for (const data of part) {
        const before = known.get(keyOf(data));
        if (
          !before ||
          data.changedAt < before.data.changedAt ||
          isDeepStrictEqual(data, before.data)
        )
          continue;
        await tx.update(shopOrders).set({ data }).where(eq(shopOrders.id, before.id));
        await payFromShop(scope, { ...before, data });
        if (data.status === 'ready' && before.data.status !== 'ready') orderIds.push(before.id);
      }
    }
    if (orderIds.length > 0 && (await getSettings(scope)).automatic)
      await scope.platform.jobs.enqueue(invoiceByRule, { companyId, orderIds });
    return { added, known: orders.length - added };
  });

export async function takeShoptetFile(scope: Scope, { bytes }: FileContent) {
  const [{ readShoptetOrders }, { TableError }] = await Promise.all([
    import('@haler/formats/orders'),
    import('@haler/formats/table'),
  ]);
  const { orders, missing } = await readShoptetOrders(bytes).catch(error => {
    throw error instanceof TableError ? new AppError(error.code, error.values) : error;
  });
  if (missing.length > 0)
    throw new AppError('order_columns_missing', { columns: missing.join(', ') });
  return takeOrders(scope, orders);
}
