import { companyFields } from '@haler/contract/companies';
import { registerRoutes } from '@haler/contract/register';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Screen, TextField } from '../../components/common';
import { CompanyLoader, type CompanyPageProps } from '../../components/companies/CompanyLoader';
import { IdentityFields } from '../../components/companies/IdentityFields';
import { RegisterCardView } from '../../components/register/RegisterCardView';
import { rules, useApiQuery } from '../../hooks';
import {
  identityBody,
  identityPrefill,
  identityRules,
  identityValues,
} from '../../hooks/companies/identity';
import { useCompanyForm } from '../../hooks/companies/useCompanyForm';
import { orNull } from '../../hooks/register/party-rules';
import { usePrefill } from '../../hooks/register/usePrefill';

const { email, phone, website } = companyFields.shape;
const schema = identityRules.shape({
  email: rules.optionalText(email),
  phone: rules.optionalText(phone),
  website: rules.optionalText(website),
});

function Details({ title, company }: CompanyPageProps) {
  const { t } = useTranslation(['companies', 'register']);
  const card = useApiQuery(registerRoutes.companyCard);
  const contact = {
    email: company.email ?? '',
    phone: company.phone ?? '',
    website: company.website ?? '',
  };
  const { form, saving } = useCompanyForm(
    company,
    schema,
    { ...identityValues(company), ...contact },
    values => ({
      ...identityBody(values),
      email: orNull(values.email),
      phone: orNull(values.phone),
      website: orNull(values.website),
    }),
  );
  const prefill = usePrefill(form, subject =>
    // What the register lacks, such as a lawyer's own register note, stays as it was typed.
    Object.fromEntries(
      Object.entries(identityPrefill(subject)).filter(
        ([name, value]) => value || name.startsWith('address'),
      ),
    ),
  );
  const { control } = form;
  return (
    <Screen title={title} footer={<Button grow {...saving} />}>
      <RegisterCardView query={card} />
      <Card>
        <Button
          variant="tinted"
          icon={RefreshCw}
          label={t('details.refill')}
          busy={prefill.filling !== null}
          onPress={() => prefill.fill({ number: form.getValues('ico').trim() || company.ico })}
        />
        {prefill.card && <Banner tone="good" message={t('register:filled')} />}
        <IdentityFields control={control} />
      </Card>
      <Card title={t('details.contact')}>
        <TextField
          control={control}
          name="email"
          label={t('register:fields.email')}
          hint={t('details.emailHint')}
          kind="email"
        />
        <TextField control={control} name="phone" label={t('register:fields.phone')} kind="phone" />
        <TextField control={control} name="website" label={t('details.website')} kind="url" />
      </Card>
    </Screen>
  );
}

export default function DetailsScreen() {
  const { t } = useTranslation('companies');
  return <CompanyLoader title={t('details.title')} page={Details} />;
}
