import type { PaidPlan, StoreName } from '@haler/contract/plans';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast, useAction, useMe } from '..';
import { purchaseServiceFor, redeem, restorePurchases } from '../../services/purchases';

export function usePurchases(stores: readonly StoreName[]) {
  const { t } = useTranslation('plans');
  const { id } = useMe();
  const service = purchaseServiceFor(stores);
  const offers = useQuery({
    queryKey: ['offers', service?.store],
    queryFn: async () => (await service?.listPlans()) ?? [],
  });
  const buy = useAction(async (plan: PaidPlan) => {
    const purchase = await service?.buy(plan, id);
    if (!service || !purchase) return;
    await redeem(service, purchase);
    toast.success(t('bought'));
  });
  const restore = useAction(async () => {
    if (service && (await restorePurchases(service))) toast.success(t('restored'));
    else toast.info(t('nothingToRestore'));
  });
  return { service, offers, buy, restore };
}
