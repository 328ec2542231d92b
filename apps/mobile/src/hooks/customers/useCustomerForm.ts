import {
  CUSTOMER_DEFAULTS,
  CUSTOMER_KINDS,
  NO_ADDRESS,
  customerFields,
  customerRoutes,
  readCustomerNumbers,
  type Customer,
  type CustomerFields,
} from '@haler/contract/customers';
import { DOCUMENT_LANGUAGES, LOCALES } from '@haler/core';
import { VAT_STATUSES } from '@haler/core/companies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string, type InferType, type TestContext } from 'yup';
import { hasCode, newId, rules, useAppForm, useOfflineSave } from '..';
import { addressRules, addressValues, dueDaysRule, orNull } from '../register/party-rules';
import { useEditedVersion } from '../register/useEditedVersion';
import { addressPrefill, usePrefill } from '../register/usePrefill';

const { shape } = customerFields;

const numberRule = (field: 'ico' | 'dic') =>
  rules.optionalText(shape[field]).test('country', (typed, context: TestContext) => {
    const { address, kind } = context.parent as Pick<CustomerFields, 'address' | 'kind'>;
    const error = readCustomerNumbers({ ico: typed, dic: typed }, address.country).errors[field];
    return error && kind === 'business' ? context.createError({ message: error }) : true;
  });

const oneOrNone = <Value extends string>(values: readonly Value[]) =>
  string<Value | ''>()
    .defined()
    .oneOf(['', ...values]);

const schema = object({
  kind: rules.oneOf(CUSTOMER_KINDS),
  name: rules.text(shape.name),
  ico: numberRule('ico'),
  dic: numberRule('dic'),
  ownDic: rules.optionalText(shape.ownDic),
  vatStatus: oneOrNone(VAT_STATUSES),
  address: addressRules,
  email: rules.optionalText(shape.email),
  phone: rules.optionalText(shape.phone),
  language: oneOrNone(DOCUMENT_LANGUAGES),
  mailLanguage: oneOrNone(LOCALES),
  dueDays: dueDaysRule(),
  automaticReminders: rules.flag(),
  note: rules.optionalText(shape.note),
});
type Values = InferType<typeof schema>;

const toValues = (saved: CustomerFields): Values => ({
  kind: saved.kind,
  name: saved.name,
  ico: saved.ico ?? '',
  dic: saved.dic ?? '',
  ownDic: saved.ownDic ?? '',
  vatStatus: saved.vatStatus ?? '',
  address: addressValues(saved.address),
  email: saved.email ?? '',
  phone: saved.phone ?? '',
  language: saved.language ?? '',
  mailLanguage: saved.mailLanguage ?? '',
  dueDays: String(saved.dueDays ?? ''),
  automaticReminders: saved.automaticReminders,
  note: saved.note ?? '',
});

function toFields(values: Values): CustomerFields {
  const ofBusiness = <Text extends string>(text: Text) =>
    values.kind === 'business' ? orNull(text) : null;
  return {
    ...values,
    ico: ofBusiness(values.ico),
    dic: ofBusiness(values.dic),
    ownDic: ofBusiness(values.ownDic),
    vatStatus: ofBusiness(values.vatStatus),
    address: { ...values.address, district: orNull(values.address.district) },
    email: orNull(values.email),
    phone: orNull(values.phone),
    language: orNull(values.language),
    mailLanguage: orNull(values.mailLanguage),
    dueDays: values.dueDays === '' ? null : Number(values.dueDays),
    note: orNull(values.note),
  };
}

/** A saved customer, one that waits on this device, or what is known of a new one. */
export type CustomerStart = Partial<Customer>;

const BLANK = { ...CUSTOMER_DEFAULTS, name: '', address: { ...NO_ADDRESS, country: '' } };
const valuesAt = (start: CustomerStart) => toValues({ ...BLANK, ...start });

/** `onSaved` gets no customer when they wait on the device. */
export function useCustomerForm(
  start: CustomerStart,
  onSaved: (id: string, customer: Customer | null) => void,
) {
  const { t } = useTranslation('customers');
  const [id] = useState(() => start.id ?? newId());
  const form = useAppForm(schema, valuesAt(start));
  const version = useEditedVersion(form, { version: start.version, values: valuesAt(start) });
  const prefill = usePrefill(form, subject => ({
    kind: 'business',
    ...(subject.name !== '' && { name: subject.name }),
    ...(subject.ico && { ico: subject.ico, ownDic: subject.ownDic ?? '' }),
    dic: subject.dic ?? '',
    vatStatus: subject.vatStatus ?? '',
    ...addressPrefill(subject),
  }));
  const saving = useOfflineSave(
    { kind: 'customer', create: customerRoutes.create, update: customerRoutes.update },
    {
      form,
      success: t('saved'),
      onError(error) {
        if (hasCode(error, 'customer_exists'))
          form.setError('ico', { message: error.message }, { shouldFocus: true });
      },
    },
  );
  const save = form.handleSubmit(values =>
    saving.mutate(
      { id, version, label: values.name, body: toFields(values) },
      { onSuccess: customer => onSaved(id, customer) },
    ),
  );
  const startOver = (from: CustomerStart) => form.reset(valuesAt(from));
  return { form, prefill, save, startOver, busy: saving.isPending };
}

export type CustomerForm = ReturnType<typeof useCustomerForm>;
