import type { PaidPlan, StoreName } from '@haler/contract/plans';

export interface Offer {
  plan: PaidPlan;
  /** For one month. Null when it costs nothing, as with the fake. */
  price: string | null;
}

export interface Purchase {
  receipt: string;
  /** Tells the store that the server has dealt with it. */
  finish(): Promise<void>;
}

export interface PurchaseService {
  store: StoreName;
  listPlans(): Promise<Offer[]>;
  /** Null when the user backs out, or the payment is still pending. */
  buy(plan: PaidPlan, userId: string): Promise<Purchase | null>;
  restore(): Promise<Purchase[]>;
  /** Reports purchases that were interrupted or approved later. Gives the way to stop. */
  watch?(report: (purchase: Purchase) => void): () => void;
  /** The store's own page for cancelling. */
  manageUrl?: string;
}
