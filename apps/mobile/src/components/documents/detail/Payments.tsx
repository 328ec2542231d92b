import { documentRoutes, type DocumentDetail, type Payment } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { confirm, useApiAction, useFormat } from '../../../hooks';
import { Button, ListRow, RowGroup } from '../../common';

export function Payments({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation(['documents', 'common']);
  const format = useFormat();
  const undo = useApiAction(documentRoutes.undoPayment, { success: t('payment.undone') });

  async function askToUndo({ id }: Payment) {
    const question = {
      title: t('ask.undo.title'),
      message: t('ask.undo.message'),
      action: t('payment.undo'),
      cancel: t('common:goBack'),
    };
    if (await confirm(question))
      undo.mutate({ params: { documentId: document.id, paymentId: id } });
  }

  const describe = ({ kind, method, date, receivedAmount, receivedCurrency }: Payment) =>
    [
      format.shortDay(date),
      kind === 'payment' ? t(`methods.${method}`) : t(`history.${kind}`),
      receivedCurrency !== document.currency && format.money(receivedAmount, receivedCurrency),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <RowGroup label={t('detail.payments')}>
      {document.payments.map(payment => (
        <ListRow
          key={payment.id}
          title={format.money(payment.amount, document.currency)}
          subtitle={describe(payment)}
          right={
            payment.canUndo && (
              <Button
                small
                variant="secondary"
                label={t('payment.undo')}
                disabled={undo.isPending}
                onPress={() => askToUndo(payment)}
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
