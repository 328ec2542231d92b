import { occasionalEntry, overviewRoutes } from '@haler/contract/overview';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { asInContract, newId, rules, useApiAction, useAppForm, useToday } from '../../hooks';
import { DateField, FormSheet, MoneyField, TextField } from '../common';

const { shape } = occasionalEntry;
const schema = object({
  description: rules.text(shape.description),
  amount: rules.money().test(asInContract(shape.amount)),
  date: rules.text(shape.date),
});

export function OccasionalSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['overview', 'common']);
  const [id] = useState(() => newId());
  const today = useToday();
  const form = useAppForm(schema, { description: '', amount: null, date: today });
  const add = useApiAction(overviewRoutes.addOccasional, { form, success: t('common:saved') });
  const save = form.handleSubmit(entry =>
    add.mutate({ body: { ...entry, id } }, { onSuccess: onClose }),
  );
  return (
    <FormSheet
      title={t('occasional.add')}
      form={form}
      busy={add.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={form.control} name="description" label={t('occasional.what')} />
      <MoneyField
        control={form.control}
        name="amount"
        label={t('occasional.amount')}
        currency="CZK"
      />
      <DateField control={form.control} name="date" label={t('occasional.date')} max={today} />
    </FormSheet>
  );
}
