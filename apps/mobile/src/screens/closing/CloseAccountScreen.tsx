import { closingRoutes } from '@haler/contract/closing';
import { exportRoutes } from '@haler/contract/exports';
import { planRoutes } from '@haler/contract/plans';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { CloseForm } from '../../components/closing/CloseForm';
import { Banner, ListRow, QueryView, RowGroup, Screen } from '../../components/common';
import { useApiAction, useApiQuery, useFormat, useShareDownload } from '../../hooks';

export default function CloseAccountScreen() {
  const { t } = useTranslation('closing');
  const format = useFormat();
  const closing = useApiQuery(closingRoutes.get, {}, { offline: false });
  const isBilled = useApiQuery(planRoutes.own).data?.subscription?.renews === true;
  const download = useShareDownload(exportRoutes.everything);
  const keep = useApiAction(closingRoutes.cancel, { success: t('kept') });
  return (
    <Screen title={t('title')}>
      <QueryView query={closing}>
        {({ deleteOn, companies }) => (
          <>
            {deleteOn && (
              <Banner
                tone="warning"
                title={t('deleteOn', { day: format.day(deleteOn) })}
                action={{ label: t('keep'), onPress: () => keep.mutate({}) }}
              />
            )}
            {companies.length > 0 && <Banner title={t('exportFirst')} message={t('duty')} />}
            <RowGroup label={t('companies')}>
              {companies.map(({ id, name }) => (
                <ListRow
                  key={id}
                  icon={Download}
                  title={name}
                  subtitle={t('export')}
                  right={download.isPending ? <ActivityIndicator /> : undefined}
                  onPress={() =>
                    download.isPending || download.mutate({ params: { companyId: id } })
                  }
                />
              ))}
            </RowGroup>
            {isBilled && <Banner tone="warning" message={t('stillBilled')} />}
            {!deleteOn && <CloseForm />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
