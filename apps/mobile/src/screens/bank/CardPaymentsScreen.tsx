import { cardRoutes, gatewayKeys } from '@haler/contract/cards';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { KeyFileField } from '../../components/bank/KeyFileField';
import { Banner, Button, Card, Pending, Screen, Text, TextField } from '../../components/common';
import {
  confirm,
  rules,
  useApiAction,
  useApiQuery,
  useAppForm,
  useDiscardGuard,
} from '../../hooks';

const schema = object({
  merchantId: rules.text(gatewayKeys.shape.merchantId),
  privateKey: rules.text(),
  gatewayKey: rules.text(),
});

export default function CardPaymentsScreen() {
  const { t } = useTranslation(['bank', 'common']);
  const gateway = useApiQuery(cardRoutes.get);
  const merchantId = gateway.data?.merchantId;
  const form = useAppForm(schema, { merchantId: '', privateKey: '', gatewayKey: '' });
  useDiscardGuard(form.formState.isDirty);
  const save = useApiAction(cardRoutes.save, { form, success: t('common:saved') });
  const remove = useApiAction(cardRoutes.remove);
  const submit = form.handleSubmit(body =>
    save.mutate({ body }, { onSuccess: () => form.reset() }),
  );

  async function askToTurnOff() {
    const action = t('cards.off');
    if (
      await confirm({
        title: t('cards.title'),
        message: t('cards.offHint'),
        action,
        destructive: true,
      })
    )
      remove.mutate({});
  }

  if (!gateway.data)
    return (
      <Screen title={t('cards.title')}>
        <Pending query={gateway} />
      </Screen>
    );
  return (
    <Screen
      title={t('cards.title')}
      footer={<Button grow label={t('cards.save')} busy={save.isPending} onPress={submit} />}
    >
      {merchantId && (
        <Banner
          tone="good"
          title={t('cards.on')}
          message={t('cards.merchant', { id: merchantId })}
          action={{ label: t('cards.off'), onPress: askToTurnOff }}
        />
      )}
      <Card>
        <Text color="muted">{t('cards.how')}</Text>
        <TextField
          control={form.control}
          name="merchantId"
          label={t('cards.merchantId')}
          kind="code"
        />
        <KeyFileField
          control={form.control}
          name="privateKey"
          label={t('cards.privateKey')}
          as="text"
        />
        <KeyFileField
          control={form.control}
          name="gatewayKey"
          label={t('cards.gatewayKey')}
          as="text"
        />
      </Card>
    </Screen>
  );
}
