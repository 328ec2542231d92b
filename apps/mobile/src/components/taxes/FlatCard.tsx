import type { TaxYear } from '@haler/contract/taxes';
import { useTranslation } from 'react-i18next';
import { useCrowns } from '../../hooks/taxes/useCrowns';
import { Card, Meter, Pill, ValueRow } from '../common';

export function FlatCard({ flat }: { flat: NonNullable<TaxYear['flat']> }) {
  const { t } = useTranslation('taxes');
  const crowns = useCrowns();
  const { band, monthly, provisional, income, limit, eligible } = flat;
  return (
    <Card title={t('flat.title', { band })}>
      <Pill
        tone={eligible ? 'good' : 'bad'}
        label={t(eligible ? 'flat.eligible' : 'flat.barred')}
      />
      <ValueRow
        term="flatTax"
        label={t(provisional ? 'flat.monthlyProvisional' : 'flat.monthly')}
        value={crowns(monthly)}
      />
      <Meter
        label={t('flat.income')}
        value={income}
        max={limit}
        format={crowns}
        tone={income > limit ? 'bad' : 'brand'}
      />
    </Card>
  );
}
