import { isTaxDocument, type FrozenDocument } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks';
import { Card, Column, Divider, Text, ValueRow } from '../../common';
import { LineRow } from '../LineRow';
import { Totals } from '../Totals';

export function ContentCard({ frozen }: { frozen: FrozenDocument }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { type, treatment, taxableDate, dueDate, reason, orderNumber } = frozen;
  return (
    <Card gap="sm">
      <Column gap="xs">
        <ValueRow label={t('fields.issueDate')} value={format.day(frozen.issueDate)} />
        {isTaxDocument(frozen) && taxableDate && (
          <ValueRow
            label={t(type === 'credit' ? 'fields.reasonDate' : 'fields.taxableDate')}
            value={format.day(taxableDate)}
          />
        )}
        {dueDate && (
          <ValueRow
            label={t(type === 'quote' ? 'fields.validUntil' : 'fields.dueDate')}
            value={format.day(dueDate)}
          />
        )}
        {treatment !== 'domestic' && treatment !== 'nonPayer' && (
          <ValueRow label={t('vat.title')} value={t(`vat.treatments.${treatment}.name`)} />
        )}
        {orderNumber && <ValueRow label={t('fields.orderNumber')} value={orderNumber} />}
        {frozen.originalNumber && (
          <ValueRow label={t('fields.original')} value={frozen.originalNumber} />
        )}
        {reason && <ValueRow label={t('fields.reason')} value={reason} />}
      </Column>
      <Divider />
      {frozen.intro && (
        <Text variant="small" color="muted">
          {frozen.intro}
        </Text>
      )}
      {frozen.lines.map((line, at) => (
        <LineRow key={at} line={line} treatment={treatment} />
      ))}
      <Divider />
      <Totals frozen={frozen} />
      {frozen.note && (
        <Text variant="small" color="muted">
          {frozen.note}
        </Text>
      )}
    </Card>
  );
}
