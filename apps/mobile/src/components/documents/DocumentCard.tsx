import type { DocumentRow } from '@haler/contract/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { go, useFormat, useMay } from '../../hooks';
import { useDocumentCommands } from '../../hooks/documents/useDocumentCommands';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';
import { ItemCard } from '../common';
import { ACTION_ICONS, type ActionName } from './action-icons';
import { PaymentSheet } from './PaymentSheet';
import { StatePill } from './StatePill';

/** Any type of document in a list, with its commonest actions. */
export function DocumentCard({
  row,
  ofOneCustomer,
}: {
  row: DocumentRow;
  ofOneCustomer?: boolean;
}) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const words = useDocumentWords();
  const commands = useDocumentCommands(row);
  const mayWrite = useMay('write');
  // The list reuses its cards for other rows, so the sheet keeps the row that it was opened for.
  const [paying, setPaying] = useState<DocumentRow | null>(null);
  const isDraft = row.state === 'draft';
  const isOwed = !isDraft && row.owed > 0;
  const isPartlyOwed = isOwed && row.owed !== row.totalGross;
  const entry = (name: ActionName, onPress: () => unknown) => ({
    label: t(`actions.${name}`),
    icon: ACTION_ICONS[name],
    destructive: name === 'discard',
    onPress,
  });
  const details = [
    words.name(row),
    words.timing(row),
    isPartlyOwed && t('left', { amount: format.money(row.owed, row.currency) }),
  ];
  const changes = [
    isOwed && entry('pay', () => setPaying(row)),
    !isDraft && entry('send', commands.send),
    row.state === 'overdue' && entry('remind', commands.remind),
    row.type !== 'credit' && row.type !== 'paymentTax' && entry('duplicate', commands.duplicate),
    isDraft && entry('discard', commands.discard),
  ];

  return (
    <>
      <ItemCard
        testID="document-card"
        title={(ofOneCustomer && row.subject) || row.customerName || row.subject || t('noCustomer')}
        subtitle={details.filter(Boolean).join(' · ')}
        amount={format.money(row.totalGross, row.currency)}
        amountColor={row.state === 'cancelled' ? 'muted' : 'text'}
        badge={<StatePill state={row.state} invoiced={row.invoiced} />}
        onPress={() => go.to('Document', { id: row.id })}
        actions={[...(mayWrite ? changes : []), !isDraft && entry('share', commands.share)]}
      />
      {paying && <PaymentSheet document={paying} kind="payment" onClose={() => setPaying(null)} />}
    </>
  );
}
