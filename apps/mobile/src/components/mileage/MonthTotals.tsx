import type { TripMonth } from '@haler/contract/mileage';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { Banner, Card, Text, ValueRow } from '../common';

export function MonthTotals({ log: { items, km, totals } }: { log: TripMonth }) {
  const { t } = useTranslation(['mileage', 'common']);
  const format = useFormat();
  const claims = items.some(trip => trip.claimant !== 'recordOnly');
  return (
    <Card gap="sm">
      <ValueRow label={t('totals.distance')} value={t('km', { km: format.decimal(km) })} />
      {claims ? (
        (['base', 'fuel', 'meal', 'total'] as const).map(part => (
          <ValueRow
            key={part}
            total={part === 'total'}
            label={t(`totals.${part}`)}
            value={format.money(totals[part], 'CZK')}
          />
        ))
      ) : (
        <Text variant="small" color="muted">
          {t('totals.recordOnly')}
        </Text>
      )}
      {totals.total > totals.base + totals.fuel + totals.meal && (
        <Text variant="small" color="muted">
          {t('totals.rounded')}
        </Text>
      )}
      {totals.provisional && <Banner tone="warning" message={t('totals.provisional')} />}
      <Text variant="caption" color="muted">
        {t('common:notAdviser')}
      </Text>
    </Card>
  );
}
