import { companyRoutes, type Company } from '@haler/contract/companies';
import type { BodyInput } from '@haler/contract';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ObjectSchema } from 'yup';
import { call, go, useAction, useAppForm, useDiscardGuard } from '..';
import { useEditedVersion } from '../register/useEditedVersion';

type Changes = Omit<BodyInput<typeof companyRoutes.update>, 'version'>;

/** A settings form over some of the company's fields. It closes its screen once saved. */
export function useCompanyForm<Values extends FieldValues>(
  company: Company,
  schema: ObjectSchema<Values>,
  values: NoInfer<Values>,
  toChanges: (values: NoInfer<Values>) => Changes,
  saveTheRest?: (values: NoInfer<Values>) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const form = useAppForm(schema, values);
  const leave = useDiscardGuard(form.formState.isDirty);
  const version = useEditedVersion(form, { version: company.version, values });
  const update = useAction(
    async (typed: Values) => {
      await saveTheRest?.(typed);
      await call(companyRoutes.update, { body: { ...toChanges(typed), version } });
    },
    { form, success: t('saved') },
  );
  const save = form.handleSubmit(typed =>
    update.mutate(typed, { onSuccess: () => leave(go.back) }),
  );
  return { form, saving: { label: t('save'), busy: update.isPending, onPress: save } };
}
