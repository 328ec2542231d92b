import { planRoutes, type StoreName } from '@haler/contract/plans';
import { call, hasCode } from '../../api';
import { refreshAll } from '../../api/query-client';
import type { Purchase, PurchaseService } from '../../types/purchases';
import { deviceStore } from './device-store';
import { fakeStore } from './fake-store';

/** Nobody is offered a purchase that their server could not check. */
export const purchaseServiceFor = (stores: readonly StoreName[]) =>
  [fakeStore, deviceStore].find(service => service && stores.includes(service.store)) ?? null;

/** A purchase stays unfinished, and so comes back at the next start, until the server has answered. */
export async function redeem({ store }: PurchaseService, { receipt, finish }: Purchase) {
  try {
    await call(planRoutes.redeem, { body: { store, receipt } });
  } catch (error) {
    if (hasCode(error, 'purchase_not_active')) await finish();
    throw error;
  }
  await finish();
}

/** Gives whether anything was restored. If all that the store holds is refused, says why. */
export async function restorePurchases(service: PurchaseService): Promise<boolean> {
  const results = await Promise.allSettled(
    (await service.restore()).map(one => redeem(service, one)),
  );
  if (results.some(result => result.status === 'fulfilled')) return true;
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  return false;
}

export function watchPurchases() {
  const service = deviceStore;
  return service?.watch?.(purchase => void redeem(service, purchase).then(refreshAll, () => {}));
}
