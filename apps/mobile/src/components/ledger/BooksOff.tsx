import { ledgerRoutes } from '@haler/contract/ledger';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useApiAction } from '../../hooks';
import { useLedger } from '../../hooks/ledger/useLedger';
import { EmptyState } from '../common';

export function BooksOff() {
  const { t } = useTranslation('ledger');
  const start = useApiAction(ledgerRoutes.start);
  return (
    <EmptyState
      icon={BookOpen}
      title={t('off')}
      hint={t('offHint')}
      action={
        useLedger().mayManage && {
          label: t('start'),
          busy: start.isPending,
          onPress: () => start.mutate({}),
        }
      }
    />
  );
}
