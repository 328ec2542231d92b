import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes, newPayment, type DocumentRow } from '@haler/contract/documents';
import { PAYMENT_METHODS } from '@haler/core/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  asInContract,
  newId,
  rules,
  useApiAction,
  useApiQuery,
  useServerInfo,
  useAppForm,
  useFormat,
  useToday,
} from '../../hooks';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';
import { DateField, FormSheet, MoneyField, SegmentedField, SwitchField, Text } from '../common';
import { DutyNotice } from '../sales-records/DutyNotice';

const schema = object({
  amount: rules.money().test(asInContract(newPayment.shape.amount)),
  inCrowns: rules.optionalMoney().test(asInContract(newPayment.shape.amount)),
  date: rules.text(),
  method: rules.oneOf(PAYMENT_METHODS),
  inPerson: rules.flag(),
});

interface Props {
  document: DocumentRow;
  kind: 'payment' | 'refund';
  onClose: () => void;
}

export function PaymentSheet({ document, kind, onClose }: Props) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const words = useDocumentWords();
  const today = useToday();
  const [id] = useState(() => newId());
  const canSendMail = useServerInfo().data?.canSendMail;
  const thanks = useApiQuery(deliveryRoutes.getSettings).data?.thankYou && canSendMail;
  const { currency } = document;
  const expected = kind === 'payment' ? document.owed : document.overpaid;
  const form = useAppForm(schema, {
    amount: expected,
    inCrowns: null,
    date: today,
    method: 'transfer',
    inPerson: false,
  });
  const record = useApiAction(documentRoutes.recordPayment, {
    form,
    success: t(`payment.recorded.${kind}`),
  });
  const left = expected - (form.watch('amount') || expected);
  const difference = format.money(Math.abs(left), currency);

  const save = form.handleSubmit(({ inCrowns, ...values }) => {
    const received = inCrowns ? { amount: inCrowns, currency: 'CZK' } : null;
    record.mutate(
      { params: { documentId: document.id }, body: { ...values, id, kind, received } },
      { onSuccess: onClose },
    );
  });

  return (
    <FormSheet
      title={words.name(document)}
      form={form}
      action={t(`payment.record.${kind}`)}
      busy={record.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="amount"
        label={t('payment.amount')}
        currency={currency}
        doubtful={left < 0}
        hint={
          left === 0
            ? undefined
            : t(left > 0 ? 'payment.part' : 'payment.over', { amount: difference })
        }
      />
      {currency !== 'CZK' && (
        <MoneyField
          control={form.control}
          name="inCrowns"
          label={t('payment.inCrowns')}
          hint={t('payment.inCrownsHint')}
          currency="CZK"
        />
      )}
      <DateField control={form.control} name="date" label={t('payment.date')} max={today} />
      <SegmentedField
        control={form.control}
        name="method"
        label={t('fields.paymentMethod')}
        options={words.methods}
      />
      {form.watch('method') !== 'cash' && (
        <SwitchField
          control={form.control}
          name="inPerson"
          label={t('payment.inPerson')}
          hint={t('payment.inPersonHint')}
        />
      )}
      {thanks && kind === 'payment' && left <= 0 && (
        <Text variant="caption" color="muted">
          {t('payment.thanks')}
        </Text>
      )}
      {(form.watch('method') === 'cash' || form.watch('inPerson')) && <DutyNotice linked={false} />}
    </FormSheet>
  );
}
