import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share';
import type { DocumentRow } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { useDocumentCommands } from '../../hooks/documents/useDocumentCommands';
import { EmptyState } from '../common';

/** For a server that has no mail server to send through. */
export function ShareInstead({ document }: { document: DocumentRow }) {
  const { t } = useTranslation('delivery');
  const { share, busy } = useDocumentCommands(document);
  return (
    <EmptyState
      icon={MailX}
      tone="warning"
      title={t('noMail.title')}
      hint={t('noMail.hint')}
      action={{ label: t('noMail.share'), icon: Share, busy, onPress: share }}
    />
  );
}
