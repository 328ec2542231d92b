import { TAX_OFFICES, TAX_REGIMES } from '@haler/core/companies';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Card, RadioField, Screen, SelectField } from '../../components/common';
import { CompanyLoader, type CompanyPageProps } from '../../components/companies/CompanyLoader';
import { VatHistory } from '../../components/companies/VatHistory';
import { rules } from '../../hooks';
import { useCompanyForm } from '../../hooks/companies/useCompanyForm';
import { useCompanyOptions } from '../../hooks/companies/useCompanyOptions';
import { orNull } from '../../hooks/register/party-rules';

const schema = object({
  pricesIncludeVat: rules.flag(),
  taxRegime: rules.oneOf(TAX_REGIMES),
  taxOffice: rules.optionalText(),
});
const OFFICES = TAX_OFFICES.map(({ code, name }) => ({ value: code, label: name }));

function Taxes({ title, company }: CompanyPageProps) {
  const { t } = useTranslation(['companies', 'register']);
  const options = useCompanyOptions();
  const { pricesIncludeVat, taxRegime, taxOffice, legalForm, vatPayer } = company;
  const { form, saving } = useCompanyForm(
    company,
    schema,
    { pricesIncludeVat, taxRegime, taxOffice: taxOffice ?? '' },
    values => ({
      ...values,
      taxOffice: orNull(values.taxOffice),
    }),
  );
  const { control } = form;
  return (
    <Screen title={title} footer={form.formState.isDirty && <Button grow {...saving} />}>
      <VatHistory company={company} />
      {company.vatHistory.some(change => change.status === 'payer') && (
        <Card>
          <RadioField
            control={control}
            name="pricesIncludeVat"
            label={t('vat.prices')}
            options={options.priceModes}
          />
        </Card>
      )}
      <Card>
        <RadioField
          control={control}
          name="taxRegime"
          label={t('regime.question')}
          options={options.regimes(legalForm, vatPayer, taxRegime)}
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

export default function TaxesScreen() {
  const { t } = useTranslation('companies');
  return <CompanyLoader title={t('vat.title')} page={Taxes} />;
}
