import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Pending, Screen, Text } from '../../components/common';
import { CustomerCards } from '../../components/customers/CustomerCards';
import { PrefillSearch } from '../../components/register/PrefillSearch';
import { go, useAllWaiting, useDiscardGuard, useParams } from '../../hooks';
import { useCustomerForm, type CustomerStart } from '../../hooks/customers/useCustomerForm';
import { useCustomer } from '../../hooks/customers/useCustomers';

function Editor({ start }: { start: CustomerStart }) {
  const { t } = useTranslation(['customers', 'common']);
  const [text, setText] = useState('');
  const { form, prefill, save, busy } = useCustomerForm(start, () => leave(go.back));
  const leave = useDiscardGuard(form.formState.isDirty);
  return (
    <Screen
      title={t('edit')}
      footer={<Button grow label={t('common:save')} busy={busy} onPress={save} />}
    >
      <Card>
        <Text variant="label" color="label">
          {t('form.refill')}
        </Text>
        <PrefillSearch text={text} onText={setText} prefill={prefill} editing />
      </Card>
      <CustomerCards form={form} />
    </Screen>
  );
}

export default function EditCustomerScreen() {
  const { t } = useTranslation('customers');
  const { id } = useParams<'EditCustomer'>();
  const queue = useAllWaiting();
  const waiting = queue?.find(item => item.id === id);
  const saved = useCustomer(queue && (!waiting || waiting.version !== undefined) ? id : null);
  // Work that waits on the device is newer than what the server has.
  const start = waiting ? { ...waiting.body, id, version: waiting.version } : queue && saved.data;
  const [opened, setOpened] = useState(start);
  if (start && !opened) setOpened(start);

  // The form stays while a waiting customer is being synced under it.
  const current = start ?? opened;
  if (current) return <Editor start={current} />;
  return (
    <Screen title={t('edit')}>
      <Pending query={saved} />
    </Screen>
  );
}
