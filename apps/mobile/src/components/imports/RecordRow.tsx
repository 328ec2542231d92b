import type { ImportRecord } from '@haler/contract/imports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { Card, Text, ValueRow } from '../common';

export function RecordRow({
  record: { file, line, state, kind, number, name, date, total, currency, remark },
}: {
  record: ImportRecord;
}) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const place = line === null ? file : t('place', { file, line });
  const title = [number, name].filter(Boolean).join(' · ');
  const amount = total === null ? '' : `${format.amount(total)} ${currency ?? ''}`;
  return (
    <Card gap="xs">
      {(title || amount) !== '' && <ValueRow label={title} value={amount} />}
      <Text variant="caption" color="muted">
        {[kind && t(`kinds.${kind}`), date && format.day(date), place].filter(Boolean).join(' · ')}
      </Text>
      {remark && <Text color={state === 'bad' ? 'bad' : 'warning'}>{remark}</Text>}
    </Card>
  );
}
