import type { DocumentDetail } from '@haler/contract/documents';
import { formatIban, ibanToCzechAccount } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks';
import { Card, Column, CopyRow, QrCode, Text } from '../../common';

/** What to show or dictate to a customer who wants to pay now. */
export function PayToCard({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const {
    qrPayload,
    variableSymbol,
    currency,
    owed,
    frozen: { account },
  } = document;
  if (owed <= 0 || !account || document.state === 'draft') return null;
  const czech = currency === 'CZK' && ibanToCzechAccount(account.iban);
  return (
    <Card title={t('detail.payTo')}>
      {qrPayload && (
        <Column align="center" gap="xs">
          <QrCode value={qrPayload} label={t('qr.label')} />
          <Text variant="small" color="muted" align="center">
            {t('qr.scan', { amount: format.money(owed, currency) })}
          </Text>
        </Column>
      )}
      <CopyRow
        label={czech ? t('fields.account') : 'IBAN'}
        value={czech || formatIban(account.iban)}
        copy={czech || account.iban}
      />
      {variableSymbol && (
        <CopyRow label={t('fields.variableSymbol')} term="variableSymbol" value={variableSymbol} />
      )}
    </Card>
  );
}
