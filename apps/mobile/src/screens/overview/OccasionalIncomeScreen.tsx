import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { overviewRoutes, type OccasionalEntry } from '@haler/contract/overview';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ItemCard,
  PagedList,
  Screen,
  Text,
} from '../../components/common';
import { OccasionalMeter } from '../../components/overview/LimitMeters';
import { OccasionalSheet } from '../../components/overview/OccasionalSheet';
import { confirm, useApiAction, useFormat, useMay, usePagedQuery } from '../../hooks';
import { useOverview } from '../../hooks/overview/useOverview';

export default function OccasionalIncomeScreen() {
  const { t } = useTranslation(['overview', 'common']);
  const format = useFormat();
  const mayWrite = useMay('write');
  const limit = useOverview().data?.occasionalIncome;
  const entries = usePagedQuery(overviewRoutes.listOccasional);
  const remove = useApiAction(overviewRoutes.deleteOccasional);
  const [adding, setAdding] = useState(false);

  async function askToDelete({ id, description }: OccasionalEntry) {
    const question = {
      title: t('occasional.askDelete'),
      message: description,
      action: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) remove.mutate({ params: { entryId: id } });
  }

  return (
    <Screen
      title={t('occasional.title')}
      scroll={false}
      footer={
        mayWrite &&
        limit && (
          <Button grow icon={Plus} label={t('occasional.add')} onPress={() => setAdding(true)} />
        )
      }
    >
      <PagedList
        query={entries}
        header={
          <Card>
            {limit && <OccasionalMeter limit={limit} />}
            <Text variant="small" color="muted">
              {t('occasional.explained')} {t('common:notAdvice')}
            </Text>
          </Card>
        }
        renderItem={entry => (
          <ItemCard
            title={entry.description}
            subtitle={format.day(entry.date)}
            amount={format.money(entry.amount, 'CZK')}
            actions={[
              mayWrite && {
                label: t('common:delete'),
                icon: Trash,
                destructive: true,
                onPress: () => askToDelete(entry),
              },
            ]}
          />
        )}
        empty={
          <EmptyState
            icon={HandCoins}
            title={t('occasional.none')}
            hint={t('occasional.noneHint')}
          />
        }
      />
      {adding && <OccasionalSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
