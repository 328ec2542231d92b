import { accountRoutes } from '@haler/contract/account';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useMe } from '../../hooks';
import { Button, Sheet, TextField } from '../common';

const schema = object({ name: rules.optionalText(accountRoutes.updateMe.body.shape.name) });

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const form = useAppForm(schema, { name: useMe().name ?? '' });
  const update = useApiAction(accountRoutes.updateMe, { form, success: t('common:saved') });
  const save = form.handleSubmit(({ name }) =>
    update.mutate({ body: { name: name || null } }, { onSuccess: onClose }),
  );
  return (
    <Sheet
      visible
      title={t('name.title')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button grow label={t('common:save')} busy={update.isPending} onPress={save} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="name"
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
