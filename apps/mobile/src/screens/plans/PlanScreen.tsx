import { PLAN_NAMES, planRoutes } from '@haler/contract/plans';
import { useTranslation } from 'react-i18next';
import { Banner, Column, QueryView, Screen, Text } from '../../components/common';
import { Offers } from '../../components/plans/Offers';
import { UsageCard } from '../../components/plans/UsageCard';
import { useApiQuery, useCompany, useFormat } from '../../hooks';

function OwnPlan() {
  const { t } = useTranslation('plans');
  const format = useFormat();
  return (
    <QueryView query={useApiQuery(planRoutes.own)}>
      {own => (
        <>
          {own.subscription?.endsAt && (
            <Text color="muted">
              {t(own.subscription.renews ? 'renews' : 'ends', {
                plan: PLAN_NAMES[own.plan],
                when: format.dateTime(own.subscription.endsAt),
              })}
            </Text>
          )}
          <Offers own={own} />
        </>
      )}
    </QueryView>
  );
}

export default function PlanScreen() {
  const { t } = useTranslation('plans');
  const { role, plan } = useCompany();
  const isAccountant = role === 'accountant';
  const usage = useApiQuery(planRoutes.usage, {}, { enabled: !isAccountant });
  const ownersChoice = <Banner message={t('ownersChoice')} />;
  return (
    <Screen title={t('title')} subtitle={PLAN_NAMES[plan]}>
      {isAccountant ? (
        ownersChoice
      ) : (
        <QueryView query={usage}>
          {data => (
            <Column>
              <UsageCard usage={data.usage} />
              {data.isPayer ? <OwnPlan /> : ownersChoice}
            </Column>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
