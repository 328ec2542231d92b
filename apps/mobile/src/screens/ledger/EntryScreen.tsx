import { ledgerRoutes, newEntry } from '@haler/contract/ledger';
import { yearOf, yearPeriod } from '@haler/core';
import { OPENING_ACCOUNT } from '@haler/core/ledger';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import {
  Banner,
  Button,
  Card,
  DateField,
  MoneyField,
  QueryView,
  Screen,
  SelectField,
  TextField,
} from '../../components/common';
import { BooksOff } from '../../components/ledger/BooksOff';
import {
  go,
  newId,
  rules,
  useApiAction,
  useAppForm,
  useDiscardGuard,
  useParams,
  useToday,
} from '../../hooks';
import { useLedger } from '../../hooks/ledger/useLedger';

const schema = object({
  date: rules.text(),
  text: rules.text(newEntry.shape.text),
  lines: array(
    object({ debit: rules.text(), credit: rules.text(), amount: rules.money().positive() }),
  ).required(),
});

export default function EntryScreen() {
  const { t } = useTranslation(['ledger', 'common']);
  const { books, say, accounts, nameOf } = useLedger();
  const opening = useParams<'LedgerEntry'>().opening === 'yes';
  const today = useToday();
  const [id] = useState(() => newId());
  const side = opening ? OPENING_ACCOUNT : '';
  // An amount starts empty, which the schema's type does not allow for.
  const blank = { debit: side, credit: side, amount: null as unknown as number };
  const form = useAppForm(schema, {
    date: opening ? yearPeriod(yearOf(today)).from : today,
    text: opening ? say('opening') : '',
    lines: [blank],
  });
  const { control } = form;
  const lines = useFieldArray({ control, name: 'lines' });
  const leave = useDiscardGuard(form.formState.isDirty);
  const post = useApiAction(ledgerRoutes.post, { form, success: t('posted') });
  const submit = form.handleSubmit(values =>
    post.mutate(
      { body: { ...values, id, kind: opening ? 'opening' : 'manual' } },
      { onSuccess: () => leave(go.back) },
    ),
  );
  const options = accounts.map(({ code, name, czechName }) => ({
    value: code,
    label: nameOf(code),
    hint: name === czechName ? undefined : czechName,
  }));
  const title = opening ? say('opening') : t('newEntry');
  if (!books.data?.started)
    return (
      <Screen title={title}>
        <QueryView query={books}>{() => <BooksOff />}</QueryView>
      </Screen>
    );
  return (
    <Screen
      title={title}
      footer={<Button grow label={t('post')} busy={post.isPending} onPress={submit} />}
    >
      {opening && <Banner message={t('openingHint')} />}
      <Card>
        <DateField control={control} name="date" label={say('date')} />
        <TextField control={control} name="text" label={say('text')} />
      </Card>
      {lines.fields.map((line, at) => (
        <Card key={line.id}>
          <SelectField
            control={control}
            name={`lines.${at}.debit`}
            label={say('debit')}
            options={options}
          />
          <SelectField
            control={control}
            name={`lines.${at}.credit`}
            label={say('credit')}
            options={options}
          />
          <MoneyField
            control={control}
            name={`lines.${at}.amount`}
            currency="CZK"
            label={t('amount')}
          />
          {lines.fields.length > 1 && (
            <Button
              small
              variant="plain"
              label={t('removeLine')}
              onPress={() => lines.remove(at)}
            />
          )}
        </Card>
      ))}
      <Button variant="secondary" label={t('addLine')} onPress={() => lines.append(blank)} />
    </Screen>
  );
}
