// The questions that set-up asks and Settings changes later.
import { DOCUMENT_LANGUAGES, yearOf } from '@haler/core';
import type { TaxRegime } from '@haler/core/companies';
import { isNaturalPerson } from '@haler/core/register';
import { FLAT_BANDS, taxParameters } from '@haler/core/taxes';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../hooks';
import { Card, RadioField, SelectField, type Bound } from '../common';

export function PriceModeCard<Values extends FieldValues>(field: Bound<Values>) {
  const { t } = useTranslation('companies');
  const options = [
    { value: true, label: t('vat.included'), hint: t('vat.includedHint') },
    { value: false, label: t('vat.added'), hint: t('vat.addedHint') },
  ];
  return (
    <Card>
      <RadioField {...(field as Bound<FieldValues>)} label={t('vat.prices')} options={options} />
    </Card>
  );
}

export function InvoiceLanguageField<Values extends FieldValues>(field: Bound<Values>) {
  const { t } = useTranslation(['companies', 'register']);
  return (
    <SelectField
      {...(field as Bound<FieldValues>)}
      label={t('register:fields.language')}
      hint={t('looks.languageHint')}
      options={DOCUMENT_LANGUAGES.map(value => ({
        value,
        label: t(`register:languages.${value}`),
      }))}
    />
  );
}

function regimesOf(legalForm: string | null, vatPayer: boolean): TaxRegime[] {
  // Income Tax Act §2a: the flat-rate tax is closed to VAT payers.
  const personal: TaxRegime[] = vatPayer ? ['standard'] : ['standard', 'flat'];
  if (!legalForm) return [...personal, 'company'];
  return isNaturalPerson(legalForm) ? personal : ['company'];
}

interface RegimeProps<Values extends FieldValues> extends Pick<Bound<Values>, 'control'> {
  legalForm: string | null;
  vatPayer: boolean;
  /** Offered even if it is closed to this business. */
  saved?: TaxRegime;
}

/** The form's `taxRegime`, and with the flat-rate tax its `band`. */
export function RegimeFields<Values extends { taxRegime: TaxRegime; band: number | null }>({
  legalForm,
  vatPayer,
  saved,
  ...form
}: RegimeProps<Values>) {
  const { t } = useTranslation('companies');
  const format = useFormat();
  const year = yearOf(useToday());
  const law = taxParameters(year);
  const { control } = form as unknown as Bound<FieldValues>;
  const regimes = new Set([...regimesOf(legalForm, vatPayer), ...(saved ? [saved] : [])]);
  const isFlat = useWatch({ control, name: 'taxRegime' }) === 'flat';
  const bands = FLAT_BANDS.map(band => ({
    value: band,
    label: t('regime.band', { band }),
    hint: law
      ? t(band === 1 && law.band1Provisional ? 'regime.aboutMonthly' : 'regime.monthly', {
          amount: format.money(law.flatMonthly[band], 'CZK', { short: true }),
        })
      : undefined,
  }));
  return (
    <>
      <RadioField
        control={control}
        name="taxRegime"
        label={t('regime.question')}
        options={[...regimes].map(value => ({
          value,
          label: t(`regime.${value}`),
          hint: t(`regime.${value}Hint`),
        }))}
      />
      {isFlat && (
        <RadioField
          control={control}
          name="band"
          label={t('regime.bandQuestion', { year })}
          hint={t('regime.bandHint')}
          options={bands}
        />
      )}
    </>
  );
}
