import { recurringRoutes } from '@haler/contract/recurring';
import { useTranslation } from 'react-i18next';
import { Pending, Screen } from '../../components/common';
import { RuleEditor } from '../../components/recurring/RuleEditor';
import { useApiQuery, useParams } from '../../hooks';

export default function RuleScreen() {
  const { t } = useTranslation('recurring');
  const rule = useApiQuery(recurringRoutes.get, { params: { ruleId: useParams<'Rule'>().id } });
  if (rule.data && (!rule.isStale || rule.isFetchedAfterMount))
    return <RuleEditor rule={rule.data} />;
  return (
    <Screen title={t('edit')}>
      <Pending query={rule} />
    </Screen>
  );
}
