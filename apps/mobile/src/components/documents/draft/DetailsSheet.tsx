import type { CompanyAccount } from '@haler/contract/companies';
import { draftContent, type DraftContent } from '@haler/contract/documents';
import { formatIban, ibanToCzechAccount } from '@haler/core';
import {
  asksForPayment,
  DOCUMENT_TYPES,
  hasTaxableDate,
  PAYMENT_METHODS,
} from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useAppForm } from '../../../hooks';
import { useDocumentWords } from '../../../hooks/documents/useDocumentWords';
import { Button, DecimalField, SegmentedField, SelectField, Sheet, TextField } from '../../common';
import {
  canChangeType,
  currencyOptions,
  followsOriginal,
  FREE_TYPES,
  type Editing,
} from './choices';

const { shape } = draftContent;
const schema = object({
  type: rules.oneOf(DOCUMENT_TYPES),
  currency: rules.text(),
  fxRate: rules.optionalText(shape.fxRate),
  paymentMethod: rules.oneOf(PAYMENT_METHODS),
  accountId: rules.optionalText(),
  variableSymbol: rules.optionalText(shape.variableSymbol),
  orderNumber: rules.optionalText(shape.orderNumber),
  intro: rules.optionalText(shape.intro),
  note: rules.optionalText(shape.note),
});

interface Props extends Editing {
  accounts: readonly CompanyAccount[];
  /** A recurring rule has no one rate or symbol, and keeps its type. */
  isTemplate?: boolean;
  onClose: () => void;
}

/** All that most documents leave as it is. */
export function DetailsSheet({ content, frozen, change, accounts, isTemplate, onClose }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const words = useDocumentWords();
  const form = useAppForm(schema, {
    type: content.type,
    currency: frozen.currency,
    paymentMethod: frozen.paymentMethod,
    fxRate: content.fxRate ?? '',
    accountId: content.accountId ?? '',
    variableSymbol: content.variableSymbol ?? '',
    orderNumber: content.orderNumber ?? '',
    intro: content.intro ?? '',
    note: content.note ?? '',
  });
  const {
    control,
    formState: { dirtyFields, isDirty },
  } = form;
  const [type, currency] = form.watch(['type', 'currency']);
  const isFree = !followsOriginal(content);
  const hasOwnRate =
    currency !== 'CZK' && hasTaxableDate(type) && (isFree || type === 'paymentTax');

  // Only what was changed is written, so that the rest goes on following the company and customer.
  const save = form.handleSubmit(values => {
    const changed = Object.entries(values).filter(
      ([name]) => dirtyFields[name as keyof typeof values],
    );
    if (changed.length > 0)
      change(
        Object.fromEntries(
          changed.map(([name, value]) => [name, value || null]),
        ) as Partial<DraftContent>,
      );
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('draft.more')}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button grow label={t('common:done')} onPress={save} />}
    >
      {canChangeType(content) && !isTemplate && (
        <SelectField
          control={control}
          name="type"
          label={t('fields.type')}
          options={[...new Set([...FREE_TYPES, content.type])].map(value => ({
            value,
            label: words.typeName(value),
          }))}
          onChange={chosen =>
            form.setValue('paymentMethod', chosen === 'cashReceipt' ? 'cash' : 'transfer', {
              shouldDirty: true,
            })
          }
        />
      )}
      {isFree && (
        <SelectField
          control={control}
          name="currency"
          label={t('fields.currency')}
          options={currencyOptions(frozen.currency)}
          onChange={() =>
            (['fxRate', 'accountId'] as const).forEach(name =>
              form.setValue(name, '', { shouldDirty: true }),
            )
          }
        />
      )}
      {hasOwnRate && !isTemplate && (
        <DecimalField
          control={control}
          name="fxRate"
          label={t('fields.fxRate', { currency })}
          hint={t('draft.rateHint')}
        />
      )}
      {type !== 'quote' && type !== 'paymentTax' && (
        <SegmentedField
          control={control}
          name="paymentMethod"
          label={t('fields.paymentMethod')}
          options={words.methods}
        />
      )}
      {asksForPayment(type) && accounts.length > 1 && (
        <SelectField
          control={control}
          name="accountId"
          label={t('fields.account')}
          options={[
            { value: '', label: t('draft.usualAccount') },
            ...accounts.map(({ id, iban, label, currency: held }) => ({
              value: id,
              label: ibanToCzechAccount(iban) ?? formatIban(iban),
              hint: [label, held].filter(Boolean).join(' · '),
            })),
          ]}
        />
      )}
      {asksForPayment(type) && !isTemplate && (
        <TextField
          control={control}
          name="variableSymbol"
          kind="digits"
          term="variableSymbol"
          label={t('fields.variableSymbol')}
          hint={t('draft.symbolHint')}
        />
      )}
      <TextField control={control} name="orderNumber" label={t('fields.orderNumber')} />
      <TextField
        control={control}
        name="intro"
        label={t('fields.intro')}
        multiline
        numberOfLines={2}
      />
      <TextField
        control={control}
        name="note"
        label={t('fields.note')}
        multiline
        numberOfLines={2}
      />
    </Sheet>
  );
}
