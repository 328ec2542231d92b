import { salesRecordRoutes, type SalesRecordsStatus } from '@haler/contract/sales-records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, useApiAction, useFormat, useMay } from '../../hooks';
import { Banner, Button, Card, ValueRow } from '../common';
import { DutyNotice } from './DutyNotice';
import { TillForm } from './TillForm';

export function TillCard({ status: { till, duty } }: { status: SalesRecordsStatus }) {
  const { t } = useTranslation('salesRecords');
  const format = useFormat();
  const mayManage = useMay('manage');
  const [replacing, setReplacing] = useState(false);
  const disconnect = useApiAction(salesRecordRoutes.disconnect);
  const stop = async () =>
    (await confirm({
      title: t('stop'),
      message: t('stopMessage'),
      action: t('stop'),
      destructive: true,
    })) && disconnect.mutate({});
  return (
    <>
      {duty === 'optedOut' ? <Banner message={t('optedOut')} /> : <DutyNotice linked={false} />}
      {till && (
        <Card title={t('certificate')} gap="sm">
          <ValueRow label={t('taxpayerId')} value={till.taxpayerId} />
          <ValueRow label={t('unitId')} value={till.unitId} />
          <ValueRow label={t('validUntil')} value={format.day(till.expiresOn)} />
          {mayManage && !replacing && (
            <Button variant="tinted" label={t('replace')} onPress={() => setReplacing(true)} />
          )}
          {mayManage && <Button variant="dangerTinted" label={t('stop')} onPress={stop} />}
        </Card>
      )}
      {mayManage && (!till || replacing) && (
        <TillForm till={till} onDone={() => setReplacing(false)} />
      )}
    </>
  );
}
