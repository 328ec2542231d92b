import type { SalesRecord } from '@haler/contract/sales-records';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { Card, CopyRow, Pill, Text, ValueRow } from '../common';

const TONES = { waiting: 'neutral', late: 'bad', refused: 'bad', confirmed: 'good' } as const;

export function RecordCard({ record }: { record: SalesRecord }) {
  const { t } = useTranslation('salesRecords');
  const format = useFormat();
  return (
    <Card gap="sm">
      <ValueRow
        label={`${record.documentNumber} · ${format.dateTime(record.soldAt)}`}
        value={format.money(record.amount, record.currency)}
      />
      <Pill tone={TONES[record.state]} label={t(`states.${record.state}`)} />
      {record.code && <CopyRow label={t('code')} value={record.code} />}
      {record.remark && <Text color="muted">{record.remark}</Text>}
      {record.state === 'refused' && <Text color="muted">{t('refusedHint')}</Text>}
    </Card>
  );
}
