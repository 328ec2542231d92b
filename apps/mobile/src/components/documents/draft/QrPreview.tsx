import { useTranslation } from 'react-i18next';
import type { Preview } from '../../../hooks/documents/usePreview';
import { Card, Column, QrCode, Row, TermLabel, Text } from '../../common';

export function QrPreview({ frozen, review }: Preview) {
  const { t } = useTranslation('documents');
  const vatNote = frozen.seller.vatStatus === 'nonPayer' ? review.treatmentReason : '';
  if (!frozen.qrPayload)
    return vatNote ? (
      <Text variant="small" color="muted" align="center">
        {vatNote}
      </Text>
    ) : null;
  return (
    <Card>
      <Row gap="sm">
        <QrCode value={frozen.qrPayload} label={t('qr.label')} size={72} />
        <Column gap="none" grow>
          <TermLabel term="qrPayment">
            <Text variant="strong">{t('qr.title')}</Text>
          </TermLabel>
          <Text variant="small" color="muted">
            {`${frozen.variableSymbol ? '' : t('qr.symbolOnIssue')} ${vatNote}`.trim()}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
