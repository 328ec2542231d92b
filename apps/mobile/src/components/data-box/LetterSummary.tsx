import type { LetterDetail } from '@haler/contract/data-box';
import { useTranslation } from 'react-i18next';
import { canOpen, go, useFormat } from '../../hooks';
import { Button, Card, Column, CopyRow, Divider, Text, ValueRow } from '../common';
import { StatePill } from './LetterCard';

const TAXES = '/taxes';

export function LetterSummary({ letter }: { letter: LetterDetail }) {
  const { t } = useTranslation('dataBox');
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{letter.sender || t('unknownSender')}</Text>
        <Text variant="small" color="muted">
          {letter.subject}
        </Text>
      </Column>
      <StatePill state={letter.state} />

      <Text>{letter.summary}</Text>
      {letter.amount !== null && letter.amountUnsure && (
        <Text variant="small" color="warning">
          {t('checkAmount')}
        </Text>
      )}
      <Divider />
      <Column gap="xs">
        <Text variant="label">{t('whatToDo')}</Text>
        <Text>{letter.action}</Text>
      </Column>
      {letter.needsForm && canOpen(TAXES) && (
        <Button variant="tinted" label={t('openTaxes')} onPress={() => go.link(TAXES)} />
      )}
    </Card>
  );
}

export function LetterFacts({ letter }: { letter: LetterDetail }) {
  const { t } = useTranslation('dataBox');
  const format = useFormat();
  const dayOf = (instant: string) => format.dateTime(instant).split(',')[0] ?? '';
  return (
    <Card>
      {letter.reference && <CopyRow label={t('reference')} value={letter.reference} />}
      <ValueRow label={t('arrived')} value={dayOf(letter.receivedAt)} />
      <ValueRow
        label={t('delivered')}
        value={letter.deliveredAt ? dayOf(letter.deliveredAt) : t('notKnown')}
      />
    </Card>
  );
}
