import { ledgerRoutes } from '@haler/contract/ledger';
import { addDays, startOfMonth, type Day } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useToday } from '../../hooks';
import { Button, DateField, Sheet } from '../common';

const schema = object({ through: rules.optionalText() });

export function CloseSheet({
  closedThrough,
  onClose,
}: {
  closedThrough: Day | null;
  onClose: () => void;
}) {
  const { t } = useTranslation(['ledger', 'common']);
  const today = useToday();
  const form = useAppForm(schema, { through: closedThrough ?? addDays(startOfMonth(today), -1) });
  const close = useApiAction(ledgerRoutes.close, { form });
  const submit = form.handleSubmit(({ through }) =>
    close.mutate({ body: { through: through || null } }, { onSuccess: onClose }),
  );
  return (
    <Sheet
      visible
      title={t('close')}
      onClose={onClose}
      footer={<Button grow label={t('common:save')} busy={close.isPending} onPress={submit} />}
    >
      <DateField
        control={form.control}
        name="through"
        label={t('through')}
        hint={t('closeHint')}
        max={addDays(today, -1)}
        optional
      />
    </Sheet>
  );
}
