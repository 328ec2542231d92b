import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useMay } from '../../hooks';
import { Button, Column, EmptyState } from '../common';

const ACTIONS = ['examples.invoice', 'examples.expense'] as const;
const QUESTIONS = ['examples.owed', 'examples.invoiced'] as const;

/** An example goes into the message box, for the user to make their own. */
export function Welcome({ onExample }: { onExample: (text: string) => void }) {
  const { t } = useTranslation('bot');
  const mayWrite = useMay('write');
  return (
    <Column gap="xs" align="center">
      <EmptyState
        icon={MessageCircle}
        title={t('emptyTitle')}
        hint={t(mayWrite ? 'emptyHint' : 'emptyHintReadOnly')}
      />
      {[...(mayWrite ? ACTIONS : []), ...QUESTIONS].map(key => (
        <Button
          key={key}
          small
          variant="secondary"
          label={t(key)}
          onPress={() => onExample(t(key))}
        />
      ))}
    </Column>
  );
}
