import { NUMBER_FORMATS, formatNumber } from '@haler/core/documents';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks';
import type { Setup } from '../../hooks/companies/useSetup';
import { Card, SelectField, SwitchField, TextField } from '../common';
import { InvoiceLanguageField } from './HabitFields';
import { PublishedAccounts, UnpublishedWarning } from './PublishedAccounts';

export function InvoicesStep({
  form,
  registered: subject,
  canSendMail,
}: Pick<Setup, 'form' | 'registered' | 'canSendMail'>) {
  const { t } = useTranslation('companies');
  const today = useToday();
  const { control } = form;
  const [iban, format, counter, vatStatus] = useWatch({
    control,
    name: ['iban', 'format', 'nextCounter', 'vatStatus'],
  });
  const sample = (pattern: string) =>
    formatNumber(pattern, today, /^[1-9]\d{0,8}$/.test(counter) ? Number(counter) : 1);
  return (
    <>
      <Card>
        <PublishedAccounts
          published={subject?.publishedAccounts}
          typed={iban}
          onChoose={account => form.setValue('iban', account, { shouldValidate: true })}
        />
        <TextField
          control={control}
          name="iban"
          label={t('accounts.number')}
          hint={t('accounts.numberHint')}
          kind="code"
        />
        {vatStatus === 'payer' && subject?.vatStatus === 'payer' && (
          <UnpublishedWarning published={subject.publishedAccounts} typed={iban} />
        )}
      </Card>
      <Card>
        <InvoiceLanguageField control={control} name="invoiceLanguage" />
        <SelectField
          control={control}
          name="format"
          label={t('series.format')}
          options={NUMBER_FORMATS.map(value => ({ value, label: sample(value) }))}
        />
        <TextField
          control={control}
          name="nextCounter"
          label={t('series.next')}
          hint={t('series.first', { number: sample(format) })}
          kind="digits"
        />
      </Card>
      {canSendMail && (
        <Card title={t('mails.title')}>
          <SwitchField
            control={control}
            name="automaticReminders"
            label={t('mails.reminders')}
            hint={t('mails.remindersHint')}
          />
          <SwitchField
            control={control}
            name="thankYou"
            label={t('mails.thankYou')}
            hint={t('mails.thankYouHint')}
          />
        </Card>
      )}
    </>
  );
}
