import { GRACE_DAYS, closingRoutes } from '@haler/contract/closing';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useMe } from '../../hooks';
import { Button, Card, Text, TextField } from '../common';

const schema = object({ email: rules.text(closingRoutes.start.body.shape.email) });

export function CloseForm() {
  const { t } = useTranslation('closing');
  const form = useAppForm(schema, { email: '' });
  const start = useApiAction(closingRoutes.start, { form });
  return (
    <Card>
      <Text>{t('grace', { days: GRACE_DAYS })}</Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('confirm')}
        hint={useMe().email}
      />
      <Button
        variant="danger"
        label={t('action')}
        busy={start.isPending}
        onPress={form.handleSubmit(body => start.mutate({ body }))}
      />
    </Card>
  );
}
