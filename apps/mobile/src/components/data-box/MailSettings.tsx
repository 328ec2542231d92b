import { email } from '@haler/contract';
import { dataBoxRoutes, type DataBoxSettings } from '@haler/contract/data-box';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useDiscardGuard } from '../../hooks';
import { Banner, Button, Card, SwitchField, TextField } from '../common';

const schema = object({ emailNotices: rules.flag(), accountantEmail: rules.optionalText(email) });

export function MailSettings({ settings }: { settings: DataBoxSettings }) {
  const { t } = useTranslation(['dataBox', 'common']);
  const form = useAppForm(schema, {
    emailNotices: settings.emailNotices,
    accountantEmail: settings.accountantEmail ?? '',
  });
  useDiscardGuard(form.formState.isDirty);
  const update = useApiAction(dataBoxRoutes.updateSettings, { form, success: t('common:saved') });
  const save = form.handleSubmit(values =>
    update.mutate(
      { body: { ...values, accountantEmail: values.accountantEmail || null } },
      { onSuccess: () => form.reset(values) },
    ),
  );
  return (
    <Card title={t('settings.mail')}>
      {!settings.canMail && <Banner tone="warning" message={t('settings.noMail')} />}
      <SwitchField
        control={form.control}
        name="emailNotices"
        label={t('settings.notices')}
        hint={t('settings.noticesHint')}
      />
      <TextField
        control={form.control}
        name="accountantEmail"
        kind="email"
        label={t('settings.accountant')}
        hint={t('settings.accountantHint')}
      />
      <Button variant="tinted" label={t('common:save')} busy={update.isPending} onPress={save} />
    </Card>
  );
}
