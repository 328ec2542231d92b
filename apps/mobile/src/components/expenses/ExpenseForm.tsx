import type { DoubtableField, ExpenseFields, ExpenseProposal } from '@haler/contract/expenses';
import { expenseWarnings } from '@haler/core/expenses';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirm, go, toast, useAction, useAppForm, useDiscardGuard, useIsWide } from '../../hooks';
import {
  amountsSoFar,
  expenseSchema,
  toFields,
  toValues,
  type ExpenseValues,
  type InitialExpense,
} from '../../hooks/expenses/expense-form';
import { useBankRate, useExpenseHints, useVatStatusOn } from '../../hooks/expenses/useExpenseFacts';
import { staysInView } from '../../theme';
import { Button, Column, Row, Screen } from '../common';
import { AmountFields } from './AmountFields';
import { ExpenseNotices } from './ExpenseNotices';
import { OriginalField } from './OriginalField';
import { PaymentFields } from './PaymentFields';
import { SupplierFields } from './SupplierFields';
import { TaxFigures } from './TaxFigures';
import { VatFields } from './VatFields';

interface Props {
  title: string;
  initial: InitialExpense;
  proposal?: ExpenseProposal;
  /** The expense that is being corrected. */
  saved?: { id: string; version: number };
  notice?: ReactNode;
  save: (fields: ExpenseFields) => Promise<unknown>;
  onSaved: () => void;
}

/** One form confirms a reading, takes an expense by hand and corrects a saved one. */
export function ExpenseForm({ title, initial, proposal, saved, notice, save, onSaved }: Props) {
  const { t } = useTranslation(['expenses', 'common']);
  const wide = useIsWide();
  const form = useAppForm(expenseSchema, toValues(initial));
  const values = useWatch({ control: form.control }) as ExpenseValues;
  const { dirtyFields, isDirty } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const status = useVatStatusOn(values.date);
  const bankRate = useBankRate(values);
  const hints = useExpenseHints(values, saved?.id);
  const saving = useAction(save, { form, success: t('wasSaved') });

  // A newer version from another device fills in whatever the user has not changed here.
  const shownVersion = useRef(saved?.version);
  useEffect(() => {
    if (shownVersion.current === saved?.version) return;
    shownVersion.current = saved?.version;
    form.reset(toValues(initial) as ExpenseValues, { keepDirtyValues: true });
  }, [form, initial, saved?.version]);

  const suggested = saved || dirtyFields.category ? null : hints?.category;
  useEffect(() => {
    if (suggested) form.resetField('category', { defaultValue: suggested });
  }, [form, suggested]);

  const doubtful = proposal?.doubtful.filter(field => !dirtyFields[field]) ?? [];
  const doubts = (field: DoubtableField) => doubtful.includes(field);
  const duplicates = hints?.duplicates ?? proposal?.duplicates ?? [];
  const amounts = amountsSoFar(values, bankRate);
  const papers = { number: values.number, supplierDic: values.supplierDic };
  const warnings = amounts && status ? expenseWarnings({ ...amounts, ...papers }, status) : [];

  const submit = form.handleSubmit(
    async checked => {
      const question = {
        title: t('duplicateTitle'),
        message: t('duplicateQuestion'),
        action: t('saveAnyway'),
      };
      if (!saved && duplicates.length > 0 && !(await confirm(question))) return;
      saving.mutate(toFields(checked, initial), { onSuccess: () => leave(onSaved) });
    },
    () => toast.error(t('correctFields')),
  );

  const beside = wide && values.fileId !== '';
  const Frame = beside ? Row : Column;
  return (
    <Screen
      title={title}
      footer={
        <>
          {proposal && <Button variant="secondary" label={t('common:discard')} onPress={go.back} />}
          <Button grow label={t('save')} busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      {notice}
      <Frame align={beside ? 'flex-start' : 'stretch'}>
        <Column style={beside && styles.picture}>
          <OriginalField form={form} tall={beside} toCheck={proposal && doubtful.length} />
        </Column>
        <Column grow={beside}>
          <ExpenseNotices
            duplicates={duplicates}
            warnings={proposal?.warnings}
            supplierWarnings={dirtyFields.supplierIco ? [] : proposal?.supplierWarnings}
          />
          <AmountFields form={form} values={values} doubts={doubts} bankRate={bankRate} />
          <SupplierFields form={form} doubts={doubts} />
          <VatFields form={form} values={values} doubts={doubts} isPayer={status === 'payer'} />
          <ExpenseNotices warnings={warnings} />
          <PaymentFields form={form} values={values} />
          {amounts && status && <TaxFigures expense={amounts} status={status} />}
        </Column>
      </Frame>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { width: '42%', ...staysInView } });
