import type { PurchaseService } from '../../types/purchases';

/** A browser has no store. */
export const deviceStore: PurchaseService | null = null;
