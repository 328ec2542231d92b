import { companyFields, companyRoutes, type Company } from '@haler/contract/companies';
import { VAT_STATUSES, withVatChange } from '@haler/core/companies';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useToday } from '../../hooks';
import { useVatStatuses } from '../../hooks/companies/useVatStatuses';
import { orNull } from '../../hooks/register/party-rules';
import { DateField, FormSheet, RadioField, TextField } from '../common';

const schema = object({
  status: rules.oneOf(VAT_STATUSES),
  from: rules.text(),
  dic: rules.optionalText(companyFields.shape.dic),
});

export function VatChangeSheet({ company, onClose }: { company: Company; onClose: () => void }) {
  const { t } = useTranslation(['companies', 'register', 'common']);
  const form = useAppForm(schema, { from: useToday(), dic: company.dic ?? '' });
  const { control } = form;
  const status = useWatch({ control, name: 'status' });
  const update = useApiAction(companyRoutes.update, { form, success: t('common:saved') });
  const save = form.handleSubmit(({ dic, ...change }) => {
    const vatHistory = withVatChange(company.vatHistory, change);
    update.mutate(
      { body: { version: company.version, dic: orNull(dic), vatHistory } },
      { onSuccess: onClose },
    );
  });
  return (
    <FormSheet
      title={t('vat.change')}
      form={form}
      busy={update.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <RadioField
        control={control}
        name="status"
        label={t('vat.newStatus')}
        options={useVatStatuses()}
      />
      <DateField
        control={control}
        name="from"
        label={t('vat.holdsFrom')}
        hint={t('vat.holdsFromHint')}
      />
      {status !== 'nonPayer' && (
        <TextField control={control} name="dic" label={t('register:fields.dic')} kind="code" />
      )}
    </FormSheet>
  );
}
