import type { Endpoint, OutsideResponse } from '../../platform';
import { AppError } from '../../platform';

/** What a store says about one subscription, as of now. */
export interface StoreSubscription {
  productId: string;
  /** Until when it is paid for or in grace; null when it gives no access. */
  endsAt: Date | null;
  renews: boolean;
  isTest: boolean;
  /** The user whom the app named when buying. */
  accountId?: string;
  /** The reference of the subscription that this one took the place of. */
  replaces?: string;
  /** Set while the store waits to hear that we have granted the plan. */
  acknowledge?: () => Promise<unknown>;
}

/** A store's outage must never read as a bad receipt, so only the `unknown` statuses do. */
export async function askStore(
  endpoint: Endpoint,
  path: string,
  init: Parameters<Endpoint['fetch']>[1],
  unknown: number[] = [],
): Promise<OutsideResponse> {
  const response = await endpoint.fetch(path, init).catch(() => null);
  if (response?.ok) return response;
  await response?.body?.cancel();
  if (response && unknown.includes(response.status)) throw new AppError('purchase_invalid');
  throw new AppError('store_unavailable', { status: response?.status ?? 0 });
}
