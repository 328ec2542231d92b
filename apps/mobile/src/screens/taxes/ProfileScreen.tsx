import { taxRoutes, type YearProfile } from '@haler/contract/taxes';
import { yearOf } from '@haler/core';
import { DISABILITIES, HEALTH_INSURERS } from '@haler/core/taxes';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateField,
  Pending,
  Screen,
  SelectField,
  SwitchField,
  Text,
} from '../../components/common';
import { BusinessCard } from '../../components/taxes/BusinessCard';
import { NotAdviser } from '../../components/taxes/NotAdviser';
import { Amounts, Texts } from '../../components/taxes/ProfileFields';
import { RelativesCard } from '../../components/taxes/RelativesCard';
import { useApiQuery, useParams, useToday } from '../../hooks';
import { useProfileForm } from '../../hooks/taxes/useProfileForm';

function Profile({ year, saved }: { year: number; saved: YearProfile }) {
  const { t } = useTranslation(['taxes', 'common']);
  const { form, submit, saving } = useProfileForm(year, saved);
  const { control } = form;
  const regime = form.watch('profile.regime');
  return (
    <Screen
      title={t('profile.title')}
      subtitle={String(year)}
      footer={<Button grow label={t('common:save')} busy={saving} onPress={submit} />}
    >
      <BusinessCard form={form} year={year} />
      {regime !== 'company' && (
        <Card title={t('profile.you')}>
          <Texts form={form} names={['firstName', 'lastName', 'birthNumber']} />
          <DateField
            control={control}
            name="profile.birthDate"
            optional
            label={t('fields.birthDate')}
          />
        </Card>
      )}
      {regime !== 'flat' && (
        <Card title={t('profile.advances')}>
          <Amounts
            form={form}
            names={
              regime === 'company' ? ['lastTax', 'paidTax'] : ['lastTax', 'paidTax', 'paidFlatTax']
            }
          />
        </Card>
      )}
      {regime === 'standard' && (
        <>
          <Card title={t('profile.social')}>
            <Text color="muted">{t('hints.insurance')}</Text>
            <Texts form={form} names={['socialAccount', 'socialSymbol', 'socialOffice']} />
            <Amounts form={form} names={['socialAdvance', 'paidSocial']} />
          </Card>
          <Card title={t('profile.health')}>
            <SelectField
              control={control}
              name="profile.healthInsurer"
              label={t('fields.healthInsurer')}
              options={HEALTH_INSURERS.map(({ code, name }) => ({
                value: code,
                label: `${name} (${code})`,
              }))}
            />
            <Texts form={form} names={['healthAccount']} />
            <Amounts form={form} names={['healthAdvance', 'paidHealth']} />
          </Card>
        </>
      )}
      {regime !== 'company' && (
        <>
          <RelativesCard form={form} who="children" />
          <RelativesCard form={form} who="spouse" />
          <Card title={t('profile.other')}>
            <Amounts
              form={form}
              names={[
                'employmentIncome',
                'employmentTax',
                'pensionSavings',
                'mortgageInterest',
                'gifts',
              ]}
            />
            <SelectField
              control={control}
              name="profile.disability"
              label={t('fields.disability')}
              options={DISABILITIES.map(value => ({ value, label: t(`disabilities.${value}`) }))}
            />
            <SwitchField control={control} name="profile.ztpCard" label={t('fields.ztpCard')} />
          </Card>
        </>
      )}
      <NotAdviser />
    </Screen>
  );
}

export default function ProfileScreen() {
  const { t } = useTranslation('taxes');
  const today = useToday();
  const year = Number(useParams<'TaxProfile'>().year ?? yearOf(today));
  const query = useApiQuery(taxRoutes.profile, { query: { year } });
  // The form starts from the server's answer, never from one kept since an earlier visit.
  if (query.data && query.isFetchedAfterMount)
    return <Profile key={year} year={year} saved={query.data} />;
  return (
    <Screen title={t('profile.title')}>
      <Pending query={query} />
    </Screen>
  );
}
