import { salesRecordRoutes } from '@haler/contract/sales-records';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, PagedList, Pending, Screen } from '../../components/common';
import { RecordCard } from '../../components/sales-records/RecordCard';
import { TillCard } from '../../components/sales-records/TillCard';
import { NotAdviser } from '../../components/taxes/NotAdviser';
import { useApiQuery, usePagedQuery } from '../../hooks';

export default function SalesRecordsScreen() {
  const { t } = useTranslation('salesRecords');
  const status = useApiQuery(salesRecordRoutes.status);
  const records = usePagedQuery(salesRecordRoutes.list);
  if (!status.data)
    return (
      <Screen title={t('title')}>
        <Pending query={status} />
      </Screen>
    );
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={records}
        header={
          <Column>
            <TillCard status={status.data} />
            <NotAdviser />
          </Column>
        }
        renderItem={record => <RecordCard record={record} />}
        empty={
          <EmptyState
            compact
            icon={Receipt}
            title={t('empty')}
            hint={t(status.data.till ? 'emptyHint' : 'emptyHintOff')}
          />
        }
      />
    </Screen>
  );
}
