import { companyFields } from '@haler/contract/companies';
import { DOCUMENT_LANGUAGES } from '@haler/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Card, Screen, TextField } from '../../components/common';
import { ColorChoice } from '../../components/companies/ColorChoice';
import { CompanyLoader, type CompanyPageProps } from '../../components/companies/CompanyLoader';
import { InvoiceLanguageField } from '../../components/companies/HabitFields';
import { Letterhead } from '../../components/companies/Letterhead';
import { rules } from '../../hooks';
import { useCompanyForm } from '../../hooks/companies/useCompanyForm';
import { dueDaysRule } from '../../hooks/register/party-rules';

const colorRule = companyFields.shape.accentColor;
const schema = object({
  accentColor: rules.text(colorRule),
  invoiceLanguage: rules.oneOf(DOCUMENT_LANGUAGES),
  dueDays: dueDaysRule().required(),
});

function Looks({ title, company }: CompanyPageProps) {
  const { t } = useTranslation(['companies', 'register']);
  const { accentColor, invoiceLanguage, dueDays } = company;
  const { form, saving } = useCompanyForm(
    company,
    schema,
    { accentColor, invoiceLanguage, dueDays: String(dueDays) },
    values => ({
      ...values,
      dueDays: Number(values.dueDays),
    }),
  );
  const { control } = form;
  const color = colorRule.safeParse(useWatch({ control, name: 'accentColor' })).data ?? accentColor;
  return (
    <Screen title={title} footer={<Button grow {...saving} />}>
      <Card>
        <Letterhead company={company} color={color} />
        <ColorChoice
          value={color}
          onChange={chosen =>
            form.setValue('accentColor', chosen, { shouldDirty: true, shouldValidate: true })
          }
        />
        <TextField control={control} name="accentColor" label={t('looks.ownColor')} kind="code" />
      </Card>
      <Card title={t('looks.defaults')}>
        <InvoiceLanguageField control={control} name="invoiceLanguage" />
        <TextField
          control={control}
          name="dueDays"
          label={t('register:fields.dueDays')}
          kind="digits"
        />
      </Card>
    </Screen>
  );
}

export default function LooksScreen() {
  const { t } = useTranslation('companies');
  return <CompanyLoader title={t('looks.title')} page={Looks} />;
}
