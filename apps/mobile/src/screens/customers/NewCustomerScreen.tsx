import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Screen, Text } from '../../components/common';
import { CustomerCards } from '../../components/customers/CustomerCards';
import { SavedMatches, isAmong } from '../../components/customers/SavedMatches';
import { PrefillSearch } from '../../components/register/PrefillSearch';
import { go, isUnanswered, useDiscardGuard, useParams } from '../../hooks';
import { startFromText } from '../../hooks/customers/start-from-text';
import { useCustomerForm } from '../../hooks/customers/useCustomerForm';
import { useSavedCustomers } from '../../hooks/customers/useCustomers';

const MOST_SAVED = 5;

export default function NewCustomerScreen() {
  const { t } = useTranslation(['customers', 'common']);
  const [text, setText] = useState(useParams<'NewCustomer'>().search ?? '');
  const [byHand, setByHand] = useState(false);
  const { form, prefill, save, startOver, busy } = useCustomerForm({}, (id, customer) =>
    leave(() => (customer ? go.replace('Customer', { id }) : go.backTo('Customers'))),
  );
  const leave = useDiscardGuard(form.formState.isDirty);
  const matching = useSavedCustomers(text);
  const saved = text.trim() ? matching.items.slice(0, MOST_SAVED) : [];
  const showsFields = byHand || prefill.card !== null;

  function enterByHand() {
    startOver(startFromText(text));
    setText('');
    setByHand(true);
  }

  return (
    <Screen
      title={t('new')}
      footer={showsFields && <Button grow label={t('common:save')} busy={busy} onPress={save} />}
    >
      {matching.error && !matching.data && !isUnanswered(matching.error) && (
        <Banner
          tone="warning"
          message={t('form.savedUnknown')}
          action={{ label: t('common:retry'), onPress: matching.refetch }}
        />
      )}
      <Card>
        {!showsFields && <Text color="muted">{t('form.findHint')}</Text>}
        <PrefillSearch
          text={text}
          onText={setText}
          prefill={prefill}
          saved={
            <SavedMatches customers={saved} onPick={({ id }) => go.replace('Customer', { id })} />
          }
          isListed={isAmong(saved)}
          onByHand={showsFields ? undefined : enterByHand}
        />
      </Card>
      {showsFields && <CustomerCards form={form} />}
    </Screen>
  );
}
