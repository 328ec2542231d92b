import Repeat from 'lucide-react-native/icons/repeat';
import { recurringRoutes } from '@haler/contract/recurring';
import { PLAN_TERMS } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen, Text } from '../../components/common';
import { RuleCard } from '../../components/recurring/RuleCard';
import { go, useApiQuery, useCompany, useMay } from '../../hooks';

export default function RulesScreen() {
  const { t } = useTranslation(['recurring', 'common']);
  const rules = useApiQuery(recurringRoutes.list);
  const most = PLAN_TERMS[useCompany().plan].limits.recurringRules;
  const add = useMay('write') && { label: t('common:add'), onPress: () => go.to('NewRule') };
  return (
    <Screen title={t('title')} action={add}>
      <QueryView query={rules}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Repeat}
              title={t('empty')}
              hint={t('emptyHint')}
              action={add && { ...add, label: t('new') }}
            />
          ) : (
            <>
              {most !== null && (
                <Text variant="small" color="muted">
                  {t('usage', { used: items.filter(rule => rule.active).length, most })}
                </Text>
              )}
              {items.map(rule => (
                <RuleCard key={rule.id} rule={rule} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
