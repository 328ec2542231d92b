import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { errorText } from '@haler/contract';
import { lowestPlanWith, type PlanFeature } from '@haler/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, describeError, hasCode, isUnanswered } from '../../api/errors';
import { refreshAll } from '../../api/query-client';
import { useLanguage } from '../../hooks/common/useFormat';
import { canOpen, go } from '../../navigation/go';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

function usePlansAction() {
  const { t } = useTranslation();
  return (
    canOpen('/settings/plan') && {
      label: t('upgrade.seePlans'),
      onPress: () => go.link('/settings/plan'),
    }
  );
}

/** Says which plan has a feature that the company lacks. */
export function UpgradeBanner({ feature, title }: { feature: PlanFeature; title?: string }) {
  const message = errorText('plan_limit', useLanguage(), {
    feature,
    plan: lowestPlanWith(feature),
  });
  return <Banner icon={Sparkles} title={title} message={message} action={usePlansAction()} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const plans = usePlansAction();
  const hint = describeError(error);
  // What failed with it on the same screen comes back too.
  const retry = { label: t('retry'), onPress: () => Promise.all([onRetry(), refreshAll()]) };
  if (isUnanswered(error))
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('offline.title')}
        hint={t('offline.notStored')}
        action={retry}
      />
    );
  if (hasCode(error, 'plan_limit'))
    return <EmptyState icon={Sparkles} title={t('upgrade.title')} hint={hint} action={plans} />;
  if (isGone(error))
    return (
      <EmptyState
        icon={SearchX}
        title={t('errors.gone')}
        hint={hint}
        action={{ label: t('goBack'), onPress: go.back }}
      />
    );
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="bad"
      title={t('errors.notLoaded')}
      hint={hint === t('errors.unknown') ? t('errors.notLoadedHint') : hint}
      action={retry}
    />
  );
}

const isGone = (error: unknown) => error instanceof ApiError && error.status === 404;

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
}

/** A skeleton, an error with a way on, or the data. Stored data stays readable when a refresh fails. */
export function QueryView<Data>({
  query: { data, error, refetch },
  children,
  skeleton = <Skeleton />,
}: Props<Data>) {
  if (data !== undefined && !isGone(error)) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}

/** The skeleton or the error, for a screen that becomes another once its data is there. */
export const Pending = ({
  query: { error, refetch },
}: {
  query: Omit<Props<unknown>['query'], 'data'>;
}) => (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />);
