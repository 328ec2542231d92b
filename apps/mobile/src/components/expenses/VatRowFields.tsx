import { vatRowFromGross } from '@haler/core/expenses';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isAmount, toRowValues } from '../../hooks/expenses/expense-form';
import {
  Button,
  Column,
  DecimalField,
  Divider,
  FieldError,
  IconButton,
  MoneyField,
  Row,
  SideBySide,
  Text,
} from '../common';
import type { FieldProps } from './field-props';

const CZECH_RATES = [21, 12];
const MOST_ROWS = 8;

/** The VAT summary as it is printed, or worked out from the total for a single rate. */
export function VatRowFields({ form, values, doubts }: FieldProps) {
  const { t } = useTranslation('expenses');
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'vatRows' });
  // The row follows the total until the user touches it.
  const [followedRate, follow] = useState<number>();
  const { totalGross } = values;
  useEffect(() => {
    if (followedRate === undefined) return;
    replace(toRowValues(vatRowFromGross(isAmount(totalGross) ? totalGross : 0, followedRate)));
  }, [followedRate, totalGross, replace]);

  const look = { doubtful: doubts('vatRows'), hint: '', onFocus: () => follow(undefined) };
  function change(edit: () => void) {
    follow(undefined);
    edit();
  }

  return (
    <>
      {doubts('vatRows') && (
        <Text variant="small" color="warning">
          {t(fields.length > 0 ? 'vatDoubtful' : 'vatNotRead')}
        </Text>
      )}
      {fields.map((row, i) => (
        <Column key={row.id}>
          <Divider />
          <Row align="flex-end" justify="space-between">
            <Column style={styles.rate}>
              <DecimalField
                control={control}
                name={`vatRows.${i}.rate`}
                label={t('vatRate')}
                {...look}
              />
            </Column>
            <IconButton icon={X} label={t('removeRate')} onPress={() => change(() => remove(i))} />
          </Row>
          <SideBySide>
            <MoneyField
              control={control}
              name={`vatRows.${i}.base`}
              label={t('vatBase')}
              signed
              {...look}
            />
            <MoneyField
              control={control}
              name={`vatRows.${i}.vat`}
              label={t('vatAmount')}
              signed
              {...look}
            />
          </SideBySide>
        </Column>
      ))}
      <FieldError error={form.formState.errors.vatRows?.message} />
      <Row wrap gap="sm">
        {fields.length === 0 &&
          values.vatTreatment === 'domestic' &&
          CZECH_RATES.map(rate => (
            <Button
              key={rate}
              small
              variant="tinted"
              label={t('includesVat', { rate })}
              onPress={() => follow(rate)}
            />
          ))}
        {fields.length < MOST_ROWS && (
          <Button
            small
            variant="plain"
            icon={Plus}
            label={t('addRate')}
            onPress={() => change(() => append({ rate: '', base: 0, vat: 0 }))}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ rate: { width: '48%' } });
