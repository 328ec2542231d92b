import { newMove, stockRoutes, type StockItem } from '@haler/contract/stock';
import { MANUAL_MOVES } from '@haler/core/stock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import { call, newId, rules, useAction, useAppForm, useToday } from '../../hooks';
import { askingBelowZero } from '../../hooks/stock/below-zero';
import { DateField, DecimalField, FormSheet, MoneyField, SelectField, TextField } from '../common';

const { shape } = newMove;
const schema = object({
  kind: rules.oneOf(MANUAL_MOVES),
  qty: rules.text(shape.qty),
  cost: rules.optionalMoney(),
  date: rules.text(),
  note: rules.optionalText(shape.note),
});

export function MoveSheet({ item, onClose }: { item: StockItem; onClose: () => void }) {
  const { t } = useTranslation('stock');
  const today = useToday();
  const [id] = useState(() => newId());
  const form = useAppForm(schema, { kind: 'receipt', qty: '', cost: null, date: today, note: '' });
  const { control } = form;
  const kind = form.watch('kind');
  const save = useAction(
    async (values: InferType<typeof schema>) => {
      const move = (allowNegative: boolean) =>
        call(stockRoutes.move, {
          params: { itemId: item.id },
          body: { ...values, id, allowNegative },
        });
      if (await askingBelowZero(move)) onClose();
    },
    { form },
  );
  return (
    <FormSheet
      title={t('record')}
      form={form}
      busy={save.isPending}
      onSubmit={form.handleSubmit(values => save.mutate(values))}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="kind"
        label={t('kind')}
        hint={t(`hints.${kind}`)}
        options={MANUAL_MOVES.map(value => ({ value, label: t(`kinds.${value}`) }))}
      />
      <DecimalField
        control={control}
        name="qty"
        label={t(kind === 'count' ? 'counted' : 'qty')}
        suffix={item.unit}
      />
      {(kind === 'receipt' || kind === 'opening') && (
        <MoneyField
          control={control}
          name="cost"
          currency="CZK"
          label={t('cost')}
          hint={t('costHint')}
        />
      )}
      <DateField control={control} name="date" label={t('date')} max={today} />
      <TextField control={control} name="note" label={t('note')} />
    </FormSheet>
  );
}
