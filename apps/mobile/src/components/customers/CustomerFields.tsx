import { CUSTOMER_KINDS } from '@haler/contract/customers';
import { DOCUMENT_LANGUAGES, LOCALES, vatNumberCountry } from '@haler/core';
import { VAT_STATUSES, VAT_STATUS_NAMES } from '@haler/core/companies';
import { readRegisterQuery } from '@haler/core/register';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks';
import type { CustomerForm } from '../../hooks/customers/useCustomerForm';
import { SegmentedField, SelectField, SwitchField, TextField } from '../common';
import { AddressFields } from '../register/AddressFields';

type Props = Pick<CustomerForm, 'form'>;

/** What an invoice prints about its customer. */
export function IdentityFields({ form }: Props) {
  const { control } = form;
  const { t } = useTranslation(['register', 'customers']);
  const language = useLanguage();
  const [kind, country, ownDic] = useWatch({
    control,
    name: ['kind', 'address.country', 'ownDic'],
  });
  const isCzech = country === 'CZ' || country === '';
  const statuses = VAT_STATUSES.map(value => ({ value, label: VAT_STATUS_NAMES[value][language] }));

  // A VAT number tells the country. Beside a Czech IČO, a foreign one is only a registration abroad.
  function followVatNumber(typed: string) {
    const query = readRegisterQuery(typed);
    const isOpen = country === '' || (isCzech && form.getValues('ico') === '');
    const told =
      query.kind === 'euVat' ? vatNumberCountry(query.number) : /^CZ/i.test(typed) && 'CZ';
    if (told && isOpen)
      form.setValue('address.country', told, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <AddressFields control={control} />
      <SegmentedField
        control={control}
        name="kind"
        label={t('customers:form.kind')}
        hint={isCzech ? undefined : t('customers:form.kindHint')}
        options={CUSTOMER_KINDS.map(value => ({ value, label: t(`customers:form.${value}`) }))}
      />
      {kind === 'business' && (
        <>
          <TextField
            control={control}
            name="ico"
            label={t(isCzech ? 'fields.ico' : 'fields.foreignId')}
            term={isCzech ? 'ico' : undefined}
            kind={country === 'CZ' ? 'digits' : 'code'}
          />
          <TextField
            control={control}
            name="dic"
            label={t(isCzech ? 'fields.dic' : 'fields.vatNumber')}
            term={isCzech ? 'dic' : undefined}
            onChangeText={followVatNumber}
            kind="code"
          />
          {(ownDic !== '' || country === 'SK') && (
            <TextField
              control={control}
              name="ownDic"
              label={t('fields.ownDic')}
              hint={t('fields.ownDicHint')}
              kind="code"
            />
          )}
          {country === 'CZ' && (
            <SelectField
              control={control}
              name="vatStatus"
              label={t('fields.vatStatus')}
              options={[{ value: '', label: t('customers:form.notKnown') }, ...statuses]}
            />
          )}
        </>
      )}
    </>
  );
}

export function EmailField({ form: { control } }: Props) {
  const { t } = useTranslation(['register', 'customers']);
  return (
    <TextField
      control={control}
      name="email"
      label={t('fields.email')}
      hint={t('customers:form.emailHint')}
      kind="email"
    />
  );
}

export function InvoicingFields({ form: { control } }: Props) {
  const { t } = useTranslation(['register', 'customers']);
  const named = <Value extends (typeof LOCALES)[number] | 'bilingual'>(
    values: readonly Value[],
    none: string,
  ) => [
    { value: '' as const, label: none },
    ...values.map(value => ({ value, label: t(`languages.${value as (typeof LOCALES)[number]}`) })),
  ];
  return (
    <>
      <SelectField
        control={control}
        name="language"
        label={t('fields.language')}
        options={named(DOCUMENT_LANGUAGES, t('customers:form.usual'))}
      />
      <SelectField
        control={control}
        name="mailLanguage"
        label={t('customers:form.mailLanguage')}
        options={named(LOCALES, t('customers:form.asInvoice'))}
      />
      <TextField
        control={control}
        name="dueDays"
        label={t('fields.dueDays')}
        placeholder={t('customers:form.usual')}
        kind="digits"
      />
      <SwitchField
        control={control}
        name="automaticReminders"
        label={t('customers:form.reminders')}
        hint={t('customers:form.remindersHint')}
      />
      <TextField control={control} name="note" label={t('customers:form.note')} multiline />
    </>
  );
}
