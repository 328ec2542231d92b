import { stockItemFields, stockRoutes, type StockItem } from '@haler/contract/stock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { newId, rules, useApiAction, useAppForm } from '../../hooks';
import { DecimalField, FormSheet, TextField } from '../common';

const { shape } = stockItemFields;
const schema = object({
  name: rules.text(shape.name),
  code: rules.optionalText(shape.code),
  unit: rules.optionalText(shape.unit),
  minimum: rules.optionalText(shape.minimum),
});

interface Props {
  item?: StockItem;
  onClose: () => void;
  onAdded?: (id: string) => void;
}

export function ItemSheet({ item, onClose, onAdded }: Props) {
  const { t } = useTranslation('stock');
  const [{ itemId, version }] = useState({ itemId: item?.id ?? newId(), version: item?.version });
  const form = useAppForm(schema, {
    name: '',
    code: '',
    unit: 'ks',
    ...item,
    minimum: item?.minimum ?? '',
  });
  const { control } = form;
  const save = useApiAction(stockRoutes.save, { form });
  function onSuccess() {
    onClose();
    onAdded?.(itemId);
  }
  const submit = form.handleSubmit(values =>
    save.mutate(
      { body: { ...values, id: itemId, version, minimum: values.minimum || null } },
      { onSuccess },
    ),
  );
  return (
    <FormSheet
      title={t('item')}
      form={form}
      busy={save.isPending}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('name')} />
      <TextField control={control} name="code" kind="code" label={t('code')} hint={t('codeHint')} />
      <TextField
        control={control}
        name="unit"
        label={t('unit')}
        hint={t('unitHint')}
        autoCapitalize="none"
      />
      <DecimalField control={control} name="minimum" label={t('minimum')} />
    </FormSheet>
  );
}
