import type { PlanUsage } from '@haler/contract/plans';
import { useTranslation } from 'react-i18next';
import { Card, Meter, ValueRow } from '../common';

export function UsageCard({ usage }: Pick<PlanUsage, 'usage'>) {
  const { t } = useTranslation('plans');
  return (
    <Card>
      {usage.map(({ limit, used, max }) =>
        max === null ? (
          <ValueRow
            key={limit}
            label={t(`usage.${limit}`)}
            value={t('usedOfUnlimited', { used })}
          />
        ) : (
          <Meter
            key={limit}
            label={t(`usage.${limit}`)}
            value={used}
            max={max}
            // One company of one is no cause for alarm.
            tone={max === 1 && used === 1 ? 'brand' : undefined}
          />
        ),
      )}
    </Card>
  );
}
