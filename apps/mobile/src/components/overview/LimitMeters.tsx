import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Meter as Limit, Overview } from '@haler/contract/overview';
import { yearOf } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { go, useFormat, useMay } from '../../hooks';
import { Banner, Button, Card, Column, Divider, Meter } from '../common';

const TONES = { ok: 'good', warning: 'warning', alert: 'bad' } as const;

function useReading() {
  const format = useFormat();
  return ({ amount, limit, level }: Limit) => ({
    value: amount,
    max: limit,
    tone: TONES[level],
    format: (value: number) => format.amount(value, { short: true }),
  });
}

export function OccasionalMeter({ limit }: { limit: Limit }) {
  const { t } = useTranslation('overview');
  const hint =
    limit.amount > limit.limit
      ? t('occasional.over')
      : limit.level === 'ok'
        ? undefined
        : t('occasional.near');
  return (
    <Meter
      {...useReading()(limit)}
      label={t('occasional.meter', { year: yearOf(limit.to) })}
      hint={hint}
      term={{ title: t('occasional.title'), text: t('occasional.explained') }}
    />
  );
}

export function LimitMeters({
  figures: { vatTurnover, occasionalIncome, invoiceUsage },
}: {
  figures: Overview;
}) {
  const { t } = useTranslation(['overview', 'common']);
  const format = useFormat();
  const reading = useReading();
  const mayWrite = useMay('write');
  const duty = vatTurnover?.mustRegister;
  if (!vatTurnover && !occasionalIncome && invoiceUsage.limit === null) return null;
  return (
    <>
      {duty && (
        <Banner
          tone="bad"
          title={t('vat.mustRegister', { day: format.day(duty.applyBy) })}
          message={`${t('vat.mustRegisterHint', { exceeded: format.day(duty.exceededOn), from: format.day(duty.payerFrom) })} ${t('common:notAdvice')}`}
        />
      )}
      <Card gap="lg">
        {vatTurnover && (
          <>
            <Meter
              {...reading(vatTurnover.rolling)}
              label={t('vat.rolling')}
              marks={[0.8]}
              hint={
                vatTurnover.rolling.level === 'ok'
                  ? undefined
                  : t(`vat.${vatTurnover.rolling.level}`)
              }
              term={{ title: t('vat.title'), text: t('vat.explained') }}
            />
            <Meter
              {...reading(vatTurnover.calendarYear)}
              label={t('vat.year', { year: yearOf(vatTurnover.calendarYear.to) })}
            />
          </>
        )}
        {invoiceUsage.limit !== null && (
          <Meter label={t('usage')} value={invoiceUsage.used} max={invoiceUsage.limit} />
        )}
        {occasionalIncome && (vatTurnover || invoiceUsage.limit !== null) && <Divider />}
        {occasionalIncome && (
          <Column gap="none" style={{ marginBottom: -10 }}>
            <OccasionalMeter limit={occasionalIncome} />
            <Button
              small
              variant="plain"
              iconAfter={ChevronRight}
              label={t(mayWrite ? 'occasional.record' : 'occasional.see')}
              onPress={() => go.to('OccasionalIncome')}
            />
          </Column>
        )}
      </Card>
    </>
  );
}
