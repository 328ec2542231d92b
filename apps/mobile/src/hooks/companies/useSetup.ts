import { bankAccount } from '@haler/contract';
import { accountRoutes } from '@haler/contract/account';
import { companyRoutes } from '@haler/contract/companies';
import { NO_ADDRESS } from '@haler/contract/customers';
import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes, seriesUpdate } from '@haler/contract/documents';
import { DOCUMENT_LANGUAGES, yearOf } from '@haler/core';
import { VAT_STATUSES } from '@haler/core/companies';
import { NUMBER_FORMATS } from '@haler/core/documents';
import { useEffect, useState } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import {
  call,
  enterCompany,
  newId,
  rules,
  toast,
  useAction,
  useAppForm,
  useLanguage,
  useMe,
  useServerInfo,
  useToday,
} from '..';
import { orNull } from '../register/party-rules';
import { usePrefill } from '../register/usePrefill';
import { identityBody, identityPrefill, identityRules, identityValues } from './identity';
import { regimeRules, saveRegime } from './regime';

const taxRules = regimeRules.shape({
  vatStatus: rules.oneOf(VAT_STATUSES),
  vatFrom: rules.optionalText(),
  pricesIncludeVat: rules.flag(),
});

const invoiceRules = object({
  iban: rules.optionalText(bankAccount),
  invoiceLanguage: rules.oneOf(DOCUMENT_LANGUAGES),
  format: rules.oneOf(NUMBER_FORMATS),
  nextCounter: rules
    .text()
    .test(
      'counter',
      'invalid_number',
      typed => seriesUpdate.shape.nextCounter.safeParse(Number(typed)).success,
    ),
  automaticReminders: rules.flag(),
  thankYou: rules.flag(),
});

const schema = identityRules.concat(taxRules).concat(invoiceRules);
export type SetupValues = InferType<typeof schema>;

export const SETUP_STEPS = ['identity', 'taxes', 'invoices'] as const;
const STEP_FIELDS = [identityRules, taxRules, invoiceRules].map(
  step => Object.keys(step.fields) as (keyof SetupValues)[],
);

async function saveCompany(id: string, values: SetupValues) {
  const { vatStatus, taxRegime, pricesIncludeVat, invoiceLanguage } = values;
  const choices = { vatStatus, taxRegime, pricesIncludeVat, invoiceLanguage };
  await call(companyRoutes.create, {
    body: {
      id,
      ...identityBody(values),
      ...choices,
      vatFrom: orNull(values.vatFrom),
      iban: orNull(values.iban),
    },
  });
}

const saveHabits = (
  companyId: string,
  { format, nextCounter, automaticReminders, thankYou }: SetupValues,
) =>
  Promise.all([
    call(documentRoutes.saveSeries, {
      params: { companyId, type: 'invoice' },
      body: { format, nextCounter: Number(nextCounter) },
    }),
    call(deliveryRoutes.updateSettings, {
      params: { companyId },
      body: { automaticReminders, thankYou },
    }),
  ]);

/** A sole trader's business bears their own name, there with titles such as "Ing." and ", Ph.D.". */
const saveOwnName = (registered: string) =>
  call(accountRoutes.updateMe, { body: { name: registered.replace(/^(\S+\.\s+)+|,.*/g, '') } });

/** One form over three steps. VAT status, tax regime and band have no default: a guess would be wrong in silence. */
export function useSetup() {
  const { t } = useTranslation('companies');
  const me = useMe();
  const year = yearOf(useToday());
  const canSendMail = useServerInfo().data?.canSendMail ?? false;
  const [id] = useState(() => newId());
  const [step, setStep] = useState(0);
  const form = useAppForm(schema, {
    ...identityValues({ address: NO_ADDRESS }),
    vatFrom: '',
    band: null,
    pricesIncludeVat: true,
    iban: '',
    invoiceLanguage: useLanguage() === 'cs' ? 'cs' : 'bilingual',
    format: NUMBER_FORMATS[0],
    nextCounter: '1',
    automaticReminders: true,
    thankYou: true,
  });
  const prefill = usePrefill(form, subject => ({
    ...identityPrefill(subject),
    vatStatus: subject.vatStatus ?? undefined,
    taxRegime: subject.legalForm && !subject.naturalPerson ? 'company' : undefined,
  }));

  const subject = prefill.card?.subject;
  // What the register said counts only while the form still names that business.
  const registered =
    subject?.ico === useWatch({ control: form.control, name: 'ico' }) ? subject : undefined;

  // A form rechecks corrections by itself only after it has been submitted, which a step is not.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          const field = name as FieldPath<SetupValues> | undefined;
          if (field && form.getFieldState(field).invalid) void form.trigger(field);
        },
      }),
    [form],
  );

  const finish = useAction(
    async (values: SetupValues) => {
      await saveCompany(id, values);
      // A rule that the user has not seen stays off, also once the server can send.
      const mails = canSendMail ? {} : { automaticReminders: false, thankYou: false };
      await Promise.all([
        saveHabits(id, { ...values, ...mails }),
        saveRegime(id, year, values),
      ]).catch(() => toast.error(t('setup.partly')));
      // Only the greeting depends on it, so a failure is not worth a message.
      if (!me.name && registered?.naturalPerson)
        await saveOwnName(registered.name).catch(() => null);
      await enterCompany(id);
    },
    { form },
  );

  async function checkStep() {
    const isValid = await form.trigger(STEP_FIELDS[step], { shouldFocus: true });
    if (step !== 1) return isValid;
    const { vatStatus, dic } = form.getValues();
    const lacksDic = (vatStatus === 'payer' || vatStatus === 'identified') && dic.trim() === '';
    if (!lacksDic) return (await form.trigger('dic', { shouldFocus: true })) && isValid;
    form.setError('dic', { message: 'dic_needed' }, { shouldFocus: true });
    return false;
  }

  async function next() {
    if (!(await checkStep())) return;
    if (step < SETUP_STEPS.length - 1) setStep(step + 1);
    else await form.handleSubmit(values => finish.mutate(values))();
  }

  return {
    form,
    prefill,
    registered,
    canSendMail,
    step,
    next,
    back: () => setStep(step - 1),
    finishing: finish.isPending || finish.isSuccess,
  };
}

export type Setup = ReturnType<typeof useSetup>;
