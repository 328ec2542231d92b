import { dataBoxRoutes } from '@haler/contract/data-box';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { go, useApiAction, useApiQuery, useFormat, useMay } from '../../hooks';
import { Banner, Button, Card, Text } from '../common';

/** Fetching delivers messages in law, so it has a button of its own and never rides on a refresh. */
export function ConnectionCard() {
  const { t } = useTranslation('dataBox');
  const format = useFormat();
  const mayManage = useMay('manage');
  const settings = useApiQuery(dataBoxRoutes.settings).data;
  const fetch = useApiAction(dataBoxRoutes.fetch, {
    success: ({ added }) => (added ? t('fetch.added', { number: added }) : t('fetch.nothing')),
  });
  if (!settings) return null;
  const { connection } = settings;
  if (!connection) {
    return (
      mayManage && (
        <Banner
          title={t('connect.title')}
          message={t('connect.pitch')}
          action={{ label: t('connect.action'), onPress: () => go.to('DataBoxSettings') }}
        />
      )
    );
  }
  return (
    <Card gap="sm">
      <Text variant="label">
        {connection.lastFetchedAt
          ? t('fetch.last', { when: format.dateTime(connection.lastFetchedAt) })
          : t('fetch.never')}
      </Text>
      {connection.problem && <Text color="bad">{connection.problem}</Text>}
      <Text variant="small" color="muted">
        {t(mayManage ? 'fetch.delivers' : 'fetch.ownerOnly')}
      </Text>
      {mayManage && (
        <Button
          variant="tinted"
          icon={RefreshCw}
          label={t('fetch.action')}
          busy={fetch.isPending}
          onPress={() => fetch.mutate({})}
        />
      )}
    </Card>
  );
}
