import { negate } from '@haler/core';
import { amountDue, asksForPayment, chargesVat, type FrozenDocument } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { Column, Text, ValueRow } from '../common';

export function Totals({ frozen }: { frozen: FrozenDocument }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { totals, exchangeRate, currency, type, carriedOver } = frozen;
  const money = (amount: number) => format.money(amount, currency);
  const withVat = chargesVat(frozen.treatment) && frozen.lines.length > 0;
  const rate = exchangeRate && {
    currency,
    rate: format.decimal(exchangeRate.rate),
    day: exchangeRate.date && format.day(exchangeRate.date),
  };
  return (
    <Column gap="xs" testID="totals">
      {withVat && <ValueRow label={t('totals.net')} value={money(totals.net)} />}
      {withVat &&
        totals.rates.map(one => (
          <ValueRow
            key={one.rate}
            label={t('vat.atRate', { rate: one.rate })}
            value={money(one.vat)}
          />
        ))}
      {frozen.deductions.map(one => (
        <ValueRow
          key={one.documentId}
          label={t('totals.advance', { number: one.number })}
          value={money(negate(one.amount))}
        />
      ))}
      {totals.rounding !== 0 && (
        <ValueRow label={t('totals.rounding')} value={money(totals.rounding)} />
      )}
      {carriedOver && (
        <ValueRow
          label={t('totals.carriedOver', { number: carriedOver.number })}
          value={money(negate(carriedOver.amount))}
        />
      )}
      <ValueRow
        total
        label={t(
          asksForPayment(type) && (frozen.number === null || totals.deducted > 0 || carriedOver)
            ? 'totals.toPay'
            : 'totals.total',
        )}
        value={money(amountDue(frozen))}
      />
      {rate && (
        <Text variant="caption" color="muted" align="right">
          {t(rate.day ? 'totals.bankRate' : 'totals.ownRate', rate)}
          {withVat &&
            totals.czk &&
            `\n${t('totals.vatInCrowns', { amount: format.money(totals.czk.vat, 'CZK') })}`}
        </Text>
      )}
    </Column>
  );
}
