import { accountRoutes } from '@haler/contract/account';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useMe } from '../../hooks';
import { FormSheet, TextField } from '../common';

const schema = object({ name: rules.optionalText(accountRoutes.updateMe.body.shape.name) });

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const form = useAppForm(schema, { name: useMe().name ?? '' });
  const update = useApiAction(accountRoutes.updateMe, { form, success: t('common:saved') });
  const save = form.handleSubmit(({ name }) =>
    update.mutate({ body: { name: name || null } }, { onSuccess: onClose }),
  );
  return (
    <FormSheet
      title={t('name.title')}
      form={form}
      busy={update.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="name"
        onSubmitEditing={() => save()}
      />
    </FormSheet>
  );
}
