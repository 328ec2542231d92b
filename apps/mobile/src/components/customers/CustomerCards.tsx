import { useTranslation } from 'react-i18next';
import type { CustomerForm } from '../../hooks/customers/useCustomerForm';
import { Card, TextField } from '../common';
import { EmailField, IdentityFields, InvoicingFields } from './CustomerFields';

/** The whole customer form. */
export function CustomerCards({ form }: Pick<CustomerForm, 'form'>) {
  const { t } = useTranslation(['customers', 'register']);
  return (
    <>
      <Card>
        <IdentityFields form={form} />
      </Card>
      <Card title={t('form.contact')}>
        <EmailField form={form} />
        <TextField
          control={form.control}
          name="phone"
          label={t('register:fields.phone')}
          kind="phone"
        />
      </Card>
      <Card title={t('form.invoicing')}>
        <InvoicingFields form={form} />
      </Card>
    </>
  );
}
