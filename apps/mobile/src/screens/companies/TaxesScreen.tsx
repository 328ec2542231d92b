import { taxRoutes, type YearProfile } from '@haler/contract/taxes';
import { yearOf } from '@haler/core';
import { TAX_OFFICES } from '@haler/core/companies';
import { useTranslation } from 'react-i18next';
import { Button, Card, Pending, Screen, SelectField } from '../../components/common';
import { CompanyLoader, type CompanyPageProps } from '../../components/companies/CompanyLoader';
import { PriceModeCard, RegimeFields } from '../../components/companies/HabitFields';
import { VatHistory } from '../../components/companies/VatHistory';
import { rules, useApiQuery, useToday } from '../../hooks';
import { regimeRules, saveRegime } from '../../hooks/companies/regime';
import { useCompanyForm } from '../../hooks/companies/useCompanyForm';
import { orNull } from '../../hooks/register/party-rules';

const schema = regimeRules.shape({
  pricesIncludeVat: rules.flag(),
  taxOffice: rules.optionalText(),
});
const OFFICES = TAX_OFFICES.map(({ code, name }) => ({ value: code, label: name }));

function TaxesForm({
  title,
  company,
  year,
  saved,
}: CompanyPageProps & { year: number; saved: YearProfile }) {
  const { t } = useTranslation(['companies', 'register']);
  const { pricesIncludeVat, taxRegime, taxOffice, legalForm, vatPayer } = company;
  const band =
    saved.version !== null && saved.profile.regime === 'flat' ? saved.profile.band : null;
  const { form, saving } = useCompanyForm(
    company,
    schema,
    { pricesIncludeVat, taxRegime, band, taxOffice: taxOffice ?? '' },
    ({ band: _, ...values }) => ({ ...values, taxOffice: orNull(values.taxOffice) }),
    async values =>
      (values.taxRegime !== taxRegime || values.band !== band) &&
      saveRegime(company.id, year, values),
  );
  const { control } = form;
  return (
    <Screen title={title} footer={form.formState.isDirty && <Button grow {...saving} />}>
      <VatHistory company={company} />
      {company.vatHistory.some(change => change.status === 'payer') && (
        <PriceModeCard control={control} name="pricesIncludeVat" />
      )}
      <Card>
        <RegimeFields
          control={control}
          legalForm={legalForm}
          vatPayer={vatPayer}
          saved={taxRegime}
        />
        <SelectField
          control={control}
          name="taxOffice"
          label={t('register:card.taxOffice')}
          hint={t('regime.officeHint')}
          options={OFFICES}
        />
      </Card>
    </Screen>
  );
}

function Taxes(page: CompanyPageProps) {
  const year = yearOf(useToday());
  const profile = useApiQuery(taxRoutes.profile, { query: { year } });
  if (profile.data) return <TaxesForm {...page} year={year} saved={profile.data} />;
  return (
    <Screen title={page.title}>
      <Pending query={profile} />
    </Screen>
  );
}

export default function TaxesScreen() {
  const { t } = useTranslation('companies');
  return <CompanyLoader title={t('vat.title')} page={Taxes} />;
}
