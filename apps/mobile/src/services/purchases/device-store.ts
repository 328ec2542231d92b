import { PRODUCT_IDS, planOfProduct } from '@haler/contract/plans';
import { Platform } from 'react-native';
import NativeStoreBilling, { type Spec, type StorePurchase } from '../../specs/NativeStoreBilling';
import type { Purchase, PurchaseService } from '../../types/purchases';

const APPLE = {
  store: 'apple',
  manageUrl: 'https://apps.apple.com/account/subscriptions',
} as const;
const GOOGLE = {
  store: 'google',
  manageUrl: 'https://play.google.com/store/account/subscriptions',
} as const;

function over(billing: Spec): PurchaseService {
  const toPurchase = ({ receipt, transactionId }: StorePurchase): Purchase => ({
    receipt,
    finish: () => billing.finish(transactionId),
  });
  return {
    ...(Platform.OS === 'ios' ? APPLE : GOOGLE),
    listPlans: async () =>
      (await billing.listPlans(Object.values(PRODUCT_IDS))).flatMap(({ productId, price }) => {
        const plan = planOfProduct(productId);
        return plan ? [{ plan, price }] : [];
      }),
    async buy(plan, userId) {
      const bought = await billing.buy(PRODUCT_IDS[plan], userId);
      return bought ? toPurchase(bought) : null;
    },
    restore: async () => (await billing.restore()).map(toPurchase),
    watch(report) {
      const listening = billing.onPurchase(bought => report(toPurchase(bought)));
      billing.unfinished().then(
        all => all.map(toPurchase).forEach(report),
        () => {},
      );
      return () => listening.remove();
    },
  };
}

export const deviceStore: PurchaseService | null = NativeStoreBilling
  ? over(NativeStoreBilling)
  : null;
