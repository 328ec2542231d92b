import { orderRoutes, type Order } from '@haler/contract/orders';
import { useTranslation } from 'react-i18next';
import { confirm, go, toast, useApiAction, useFormat } from '../../hooks';
import { Banner, Button, Card, Pill, Row, Text } from '../common';

const TONES = {
  ready: 'brand',
  waiting: 'neutral',
  cancelled: 'neutral',
  draft: 'warning',
  invoiced: 'good',
} as const;

export function OrderCard({ order, mayWrite }: { order: Order; mayWrite: boolean }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const { id, number, customerName, state, documentId, problem, currency } = order;
  const total = format.money(order.total, currency);
  const invoice = useApiAction(orderRoutes.invoice);
  async function issue() {
    if (
      await confirm({
        title: t('issue'),
        message: t('issueFor', { name: customerName, total }),
        action: t('issue'),
      })
    )
      invoice.mutate(
        { params: { orderId: id } },
        { onSuccess: after => after.state === 'invoiced' && toast.success(t('states.invoiced')) },
      );
  }
  return (
    <Card gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="strong">{customerName}</Text>
        <Text variant="strong">{total}</Text>
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="small" color="muted">{`${number} · ${format.shortDay(order.date)}`}</Text>
        <Pill tone={TONES[state]} label={t(`states.${state}`)} />
      </Row>
      {!documentId &&
        order.lines.map((line, at) => (
          <Row key={at}>
            <Text variant="small" grow>{`${format.decimal(line.qty)} × ${line.text}`}</Text>
            <Text variant="small">{format.amount(line.gross)}</Text>
          </Row>
        ))}
      {problem && <Banner tone="warning" message={problem} />}
      {documentId ? (
        <Button
          small
          variant="tinted"
          label={t(state === 'draft' ? 'openDraft' : 'openInvoice')}
          onPress={() => go.link(`/documents/${documentId}`)}
        />
      ) : (
        mayWrite &&
        state !== 'cancelled' && (
          <Button small label={t('issue')} busy={invoice.isPending} onPress={issue} />
        )
      )}
    </Card>
  );
}
