import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { startFromText } from '../../hooks/customers/start-from-text';
import { useCustomerForm } from '../../hooks/customers/useCustomerForm';
import { Button, Column, SearchField, Sheet } from '../common';
import { CustomerChoices, type Choose } from './CustomerChoices';
import { EmailField, IdentityFields } from './CustomerFields';

const MOST_LISTED = 30;

interface Props {
  startText: string;
  startByHand: boolean;
  onChoose: Choose;
  onClose: () => void;
}

/** Finds a customer, or takes a new one by hand, without leaving the draft. */
export function CustomerSheet({ startText, startByHand, onChoose, onClose }: Props) {
  const { t } = useTranslation(['customers', 'register', 'common']);
  const [text, setText] = useState(startText);
  const [byHand, setByHand] = useState(startByHand);
  const { form, save, busy, startOver } = useCustomerForm(startFromText(startText), onChoose);
  const { isDirty } = form.formState;

  function enterByHand() {
    startOver(startFromText(text));
    setByHand(true);
  }

  return (
    <Sheet
      visible
      title={t(byHand ? 'new' : 'picker.choose')}
      dirty={isDirty}
      onClose={onClose}
      footer={
        byHand ? (
          <Button grow label={t('common:save')} busy={busy} onPress={save} />
        ) : (
          <Button
            grow
            variant="secondary"
            icon={PencilLine}
            label={t('register:search.byHand')}
            onPress={enterByHand}
          />
        )
      }
    >
      {byHand ? (
        <>
          <IdentityFields form={form} />
          <EmailField form={form} />
        </>
      ) : (
        <Column style={styles.steady}>
          <SearchField
            value={text}
            onChange={setText}
            placeholder={t('register:search.placeholder')}
            autoFocus
          />
          <CustomerChoices
            text={text}
            most={MOST_LISTED}
            onChoose={onChoose}
            onByHand={enterByHand}
          />
        </Column>
      )}
    </Sheet>
  );
}

// Keeps the search field from jumping as hits come and go.
const styles = StyleSheet.create({ steady: { minHeight: 460 } });
