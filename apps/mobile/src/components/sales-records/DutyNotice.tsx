import { salesRecordRoutes } from '@haler/contract/sales-records';
import { useTranslation } from 'react-i18next';
import { go, useApiQuery } from '../../hooks';
import { Banner } from '../common';

/** For screens that take a payment in person. `linked` is off inside a sheet, which would stay on top. */
export function DutyNotice({ linked = true }: { linked?: boolean }) {
  const { t } = useTranslation('salesRecords');
  const duty = useApiQuery(salesRecordRoutes.status).data?.duty;
  if (duty === 'met') return <Banner message={t('willReport')} />;
  if (duty !== 'missing') return null;
  return (
    <Banner
      tone="warning"
      title={t('dutyTitle')}
      message={t('duty')}
      action={linked && { label: t('setUp'), onPress: () => go.to('SalesRecords') }}
    />
  );
}
