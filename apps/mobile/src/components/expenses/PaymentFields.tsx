import { EXPENSE_PAYMENT_METHODS } from '@haler/core/expenses';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks';
import { Card, DateField, DecimalField, SegmentedField, SwitchRow } from '../common';
import { EDITED, type FieldProps } from './field-props';

export function PaymentFields({ form: { control, setValue }, values }: Omit<FieldProps, 'doubts'>) {
  const { t } = useTranslation('expenses');
  const today = useToday();
  const paid = values.paidDate !== '';
  const likelyDay = values.dueDate ? today : values.date || today;
  return (
    <Card title={t('payment')}>
      <SwitchRow
        label={t('paid')}
        value={paid}
        onChange={on => setValue('paidDate', on ? likelyDay : '', EDITED)}
      />
      {paid ? (
        <DateField key="paid" control={control} name="paidDate" label={t('paidDate')} />
      ) : (
        <DateField key="due" control={control} name="dueDate" label={t('dueDate')} optional />
      )}
      <SegmentedField
        control={control}
        name="paymentMethod"
        label={t('method')}
        options={EXPENSE_PAYMENT_METHODS.map(value => ({ value, label: t(`methods.${value}`) }))}
      />
      <DecimalField
        control={control}
        name="privatePercent"
        label={t('privateShare')}
        hint={t('privateShareHint')}
      />
    </Card>
  );
}
