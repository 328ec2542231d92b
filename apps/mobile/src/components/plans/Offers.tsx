import { PAID_PLANS, PLAN_NAMES, type OwnPlan, type PaidPlan } from '@haler/contract/plans';
import { PLANS } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePurchases } from '../../hooks/plans/usePurchases';
import { Banner, Button, Text } from '../common';
import { PlanCard } from './PlanCard';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** The plans, with a way to buy them where this device and this server have one. */
export function Offers({ own }: { own: OwnPlan }) {
  const { plan: current, stores, subscription } = own;
  const { t } = useTranslation(['plans', 'common']);
  const { service, offers, buy, restore } = usePurchases(stores);
  const source = subscription?.source;
  // Buying in a second store would bill them twice.
  const billedElsewhere = subscription?.renews === true && source !== service?.store;
  const manageUrl = source === service?.store ? service?.manageUrl : undefined;

  function offerFor(plan: PaidPlan) {
    const offer = offers.data?.find(one => one.plan === plan);
    const isOpen = PLANS.indexOf(plan) > PLANS.indexOf(current) || (plan !== current && manageUrl);
    if (!offer || !isOpen || billedElsewhere) return null;
    return (
      <>
        <Text variant="strong">
          {offer.price ? t('perMonth', { price: offer.price }) : t('fakePrice')}
        </Text>
        <Button
          label={t('buy', { plan: PLAN_NAMES[plan] })}
          busy={buy.isPending && buy.variables === plan}
          disabled={buy.isPending}
          onPress={() => buy.mutate(plan)}
        />
      </>
    );
  }

  const isSilent = service && (offers.isError || offers.data?.length === 0);
  return (
    <>
      {billedElsewhere && (
        <Banner message={t(source === 'apple' ? 'billedByApple' : 'billedByGoogle')} />
      )}
      {!service && !billedElsewhere && (
        <Banner message={t(stores.length > 0 ? 'buyOnPhone' : 'askOperator')} />
      )}
      {isSilent && (
        <Banner
          tone="warning"
          message={t('noPrices')}
          action={{ label: t('common:retry'), onPress: () => offers.refetch() }}
        />
      )}
      {PAID_PLANS.map(plan => (
        <PlanCard key={plan} plan={plan} current={plan === current}>
          {offerFor(plan)}
        </PlanCard>
      ))}
      <PlanCard plan="basic" current={current === 'basic'} />
      {manageUrl && (
        <Button
          variant="secondary"
          label={t('manage')}
          onPress={() => Linking.openURL(manageUrl)}
        />
      )}
      {service && (
        <Button
          variant="secondary"
          label={t('restore')}
          busy={restore.isPending}
          onPress={() => restore.mutate()}
        />
      )}
      {service?.manageUrl && (
        <Text variant="caption" color="muted">
          {t('terms')}
        </Text>
      )}
      {LEGAL_PAGES.map(page => {
        const url = own.legalPages[page];
        return (
          url && (
            <Button
              key={page}
              variant="plain"
              label={t(`legalPages.${page}`)}
              onPress={() => Linking.openURL(url)}
            />
          )
        );
      })}
    </>
  );
}
