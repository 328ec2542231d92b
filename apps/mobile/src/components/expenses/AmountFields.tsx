import type { Day } from '@haler/core';
import { EXPENSE_CATEGORIES, EXPENSE_CATEGORY_NAMES } from '@haler/core/expenses';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import {
  Card,
  DateField,
  DecimalField,
  MoneyField,
  SelectField,
  SideBySide,
  TextField,
} from '../common';
import { EDITED, type FieldProps } from './field-props';

const CURRENCIES = 'CZK EUR USD GBP PLN CHF HUF UAH SEK NOK DKK RON CAD AUD JPY CNY TRY'.split(' ');

export function AmountFields({
  form,
  values,
  doubts,
  bankRate,
}: FieldProps & { bankRate?: string }) {
  const { t } = useTranslation(['expenses', 'terms']);
  const format = useFormat();
  const { control, setValue } = form;
  const currencies = [...new Set([...CURRENCIES, values.currency])];

  function followDate(day: Day) {
    if (values.paidDate !== '' && values.paidDate === values.date && day)
      setValue('paidDate', day, EDITED);
    // A Czech supplier's own rate stays, since the VAT was worked out with it.
    if (values.vatTreatment !== 'domestic' || values.vatRows.length === 0)
      setValue('fxRate', '', EDITED);
  }

  return (
    <Card>
      <SideBySide>
        <MoneyField
          control={control}
          name="totalGross"
          label={t('total')}
          signed
          doubtful={doubts('totalGross')}
          hint={values.totalGross < 0 && !doubts('totalGross') ? t('refundHint') : undefined}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('currency')}
          doubtful={doubts('currency')}
          options={currencies.map(value => ({ value, label: value }))}
          onChange={() => setValue('fxRate', '', EDITED)}
        />
      </SideBySide>
      {values.currency !== 'CZK' && (
        <DecimalField
          control={control}
          name="fxRate"
          label={t('rate', { currency: values.currency })}
          placeholder={bankRate && format.decimal(bankRate)}
          hint={t('rateHint')}
        />
      )}
      <DateField
        control={control}
        name="date"
        label={t('date')}
        hint={doubts('date') ? undefined : t('dateHint')}
        doubtful={doubts('date')}
        onChange={followDate}
      />
      <SelectField
        control={control}
        name="category"
        label={t('category')}
        options={EXPENSE_CATEGORIES.map(value => ({
          value,
          label: EXPENSE_CATEGORY_NAMES[value][format.language],
        }))}
      />
      <TextField control={control} name="description" label={t('description')} />
    </Card>
  );
}
