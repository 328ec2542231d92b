import { formatMonth } from '@haler/core';
import { TAX_REGIMES } from '@haler/core/companies';
import {
  ACTIVITIES,
  EXPENSE_PERCENTS,
  RETURN_TERMS,
  monthKey,
  taxParameters,
} from '@haler/core/taxes';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks';
import type { ProfileForm } from '../../hooks/taxes/useProfileForm';
import { Card, RadioField, SegmentedField, SelectField, SwitchField } from '../common';
import { Amounts, MONTHS, Texts } from './ProfileFields';

export function BusinessCard({ form, year }: { form: ProfileForm; year: number }) {
  const { t } = useTranslation('taxes');
  const language = useLanguage();
  const { control } = form;
  const [regime, band, realExpenses] = form.watch([
    'profile.regime',
    'profile.band',
    'profile.realExpenses',
  ]);
  const months = MONTHS.map(value => ({
    value,
    label: formatMonth(monthKey(year, value), language),
  }));
  return (
    <Card title={t('profile.business')}>
      <RadioField
        control={control}
        name="profile.regime"
        label={t('fields.regime')}
        options={TAX_REGIMES.map(value => ({ value, label: t(`regimes.${value}`) }))}
      />
      {regime === 'flat' && (
        <SegmentedField
          control={control}
          name="profile.band"
          label={t('fields.band')}
          options={[1, 2, 3].map(value => ({ value, label: String(value) }))}
        />
      )}
      {regime === 'flat' && band === 1 && Boolean(taxParameters(year)?.eetOffMonthly) && (
        <SwitchField
          control={control}
          name="profile.eetOff"
          label={t('fields.eetOff')}
          hint={t('hints.eetOff')}
        />
      )}
      {regime !== 'company' && (
        <>
          <SelectField
            control={control}
            name="profile.expensePercent"
            label={t('fields.expensePercent')}
            options={EXPENSE_PERCENTS.map(value => ({ value, label: t(`percents.${value}`) }))}
          />
          <SwitchField
            control={control}
            name="profile.realExpenses"
            label={t('fields.realExpenses')}
            hint={t('hints.realExpenses')}
          />
          <SelectField
            control={control}
            name="profile.activity"
            label={t('fields.activity')}
            options={ACTIVITIES.map(value => ({ value, label: t(`activities.${value}`) }))}
          />
          <SelectField
            control={control}
            name="profile.firstMonth"
            label={t('fields.firstMonth')}
            options={months}
          />
          <SelectField
            control={control}
            name="profile.lastMonth"
            label={t('fields.lastMonth')}
            options={months}
          />
        </>
      )}
      {(regime === 'company' || realExpenses) && <Amounts form={form} names={['otherExpenses']} />}
      {regime !== 'flat' && (
        <>
          <SelectField
            control={control}
            name="profile.returnTerm"
            label={t('fields.returnTerm')}
            options={RETURN_TERMS.map(value => ({ value, label: t(`terms.${value}`) }))}
          />
          <SegmentedField
            control={control}
            name="profile.vatPeriod"
            label={t('fields.vatPeriod')}
            hint={t('hints.vatPeriod')}
            options={(['month', 'quarter'] as const).map(value => ({
              value,
              label: t(`vatPeriods.${value}`),
            }))}
          />
        </>
      )}
      <Texts form={form} names={['activityCode', 'taxBranch']} />
    </Card>
  );
}
