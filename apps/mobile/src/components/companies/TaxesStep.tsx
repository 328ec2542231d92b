import { VAT_STATUS_NAMES, type VatStatus } from '@haler/core/companies';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks';
import { useVatStatuses } from '../../hooks/companies/useVatStatuses';
import type { Setup } from '../../hooks/companies/useSetup';
import { Banner, Card, DateField, RadioField, TextField } from '../common';
import { PriceModeCard, RegimeFields } from './HabitFields';

export function TaxesStep({ form, registered: subject }: Pick<Setup, 'form' | 'registered'>) {
  const { t } = useTranslation(['companies', 'register']);
  const language = useLanguage();
  const statuses = useVatStatuses();
  const { control } = form;
  const [status, legalForm] = useWatch({ control, name: ['vatStatus', 'legalForm'] });
  const registered = subject?.vatStatus;

  function statusChosen(chosen: VatStatus) {
    form.clearErrors(['vatStatus', 'dic']);
    if (chosen === 'payer' && form.getValues('taxRegime') === 'flat')
      form.setValue('taxRegime', 'standard');
  }

  return (
    <>
      <Card>
        <RadioField
          control={control}
          name="vatStatus"
          label={t('vat.question')}
          term="vatPayer"
          options={statuses}
          onChange={statusChosen}
        />
        {registered && (
          <Banner
            tone={registered === status ? 'good' : 'warning'}
            message={t(registered === status ? 'vat.registerSays' : 'vat.registerDiffers', {
              status: VAT_STATUS_NAMES[registered][language],
            })}
          />
        )}
        {(status === 'payer' || status === 'identified') && (
          <>
            <TextField
              control={control}
              name="dic"
              label={t('register:fields.dic')}
              term="dic"
              kind="code"
            />
            <DateField
              control={control}
              name="vatFrom"
              label={t('vat.since')}
              hint={t('vat.sinceHint')}
              optional
            />
          </>
        )}
      </Card>
      {status === 'payer' && <PriceModeCard control={control} name="pricesIncludeVat" />}
      <Card>
        <RegimeFields control={control} legalForm={legalForm} vatPayer={status === 'payer'} />
      </Card>
    </>
  );
}
