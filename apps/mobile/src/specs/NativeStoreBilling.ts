import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** As the store writes it, in the buyer's currency. */
  price: string;
};

export type StorePurchase = {
  transactionId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
};

export interface Spec extends TurboModule {
  listPlans(productIds: string[]): Promise<StoreProduct[]>;
  /** Null when the user backs out, or the payment is still pending. */
  buy(productId: string, accountToken: string): Promise<StorePurchase | null>;
  /** May ask for the store's password. */
  restore(): Promise<StorePurchase[]>;
  /** Paid purchases that the server has not taken yet. */
  unfinished(): Promise<StorePurchase[]>;
  finish(transactionId: string): Promise<void>;
  readonly onPurchase: CodegenTypes.EventEmitter<StorePurchase>;
}

export default TurboModuleRegistry.get<Spec>('NativeStoreBilling');
