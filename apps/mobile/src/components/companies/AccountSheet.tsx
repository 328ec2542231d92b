import { companyRoutes, newAccount, type CompanyAccount } from '@haler/contract/companies';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import { call, newId, rules, useAction, useAppForm } from '../../hooks';
import { orNull } from '../../hooks/register/party-rules';
import { FormSheet, TextField } from '../common';
import { accountNumber } from '../register/RegisterCardView';
import { PublishedAccounts, UnpublishedWarning } from './PublishedAccounts';

const { shape } = newAccount;
const schema = object({
  iban: rules.text(shape.iban),
  currency: rules.text(shape.currency).uppercase(),
  label: rules.optionalText(shape.label),
  bic: rules.optionalText(shape.bic),
});

interface Props {
  /** Left out for a new one. Its number and currency cannot change: transactions belong to them. */
  account?: CompanyAccount;
  /** Null for a business that need not publish its accounts. */
  published: readonly string[] | null;
  onClose: () => void;
}

export function AccountSheet({ account, published, onClose }: Props) {
  const { t } = useTranslation(['companies', 'common']);
  const [id] = useState(() => newId());
  const form = useAppForm(schema, {
    iban: account ? accountNumber(account.iban) : '',
    currency: account?.currency ?? 'CZK',
    label: account?.label ?? '',
    bic: account?.bic ?? '',
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'iban' });
  const saving = useAction(
    ({ iban, currency, label, bic }: InferType<typeof schema>) => {
      const details = { label: orNull(label), bic: orNull(bic) };
      return account
        ? call(companyRoutes.updateAccount, { params: { accountId: account.id }, body: details })
        : call(companyRoutes.addAccount, { body: { id, iban, currency, ...details } });
    },
    { form, success: t('common:saved') },
  );
  const save = form.handleSubmit(values => saving.mutate(values, { onSuccess: onClose }));
  return (
    <FormSheet
      title={t(account ? 'accounts.edit' : 'accounts.add')}
      form={form}
      busy={saving.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      {!account && (
        <PublishedAccounts
          published={published}
          typed={typed}
          onChoose={chosen =>
            form.setValue('iban', chosen, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <TextField
        control={control}
        name="iban"
        label={t('accounts.number')}
        hint={account ? undefined : t('accounts.numberHint')}
        kind="code"
        disabled={!!account}
      />
      <UnpublishedWarning published={published} typed={typed} />
      <TextField
        control={control}
        name="currency"
        label={t('accounts.currency')}
        kind="code"
        maxLength={3}
        disabled={!!account}
      />
      <TextField control={control} name="label" label={t('accounts.label')} />
      <TextField
        control={control}
        name="bic"
        label={t('accounts.bic')}
        hint={t('accounts.bicHint')}
        kind="code"
      />
    </FormSheet>
  );
}
