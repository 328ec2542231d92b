import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useLedger } from '../../hooks/ledger/useLedger';
import { EmptyState, type usePeriod } from '../common';
import { BooksOff } from './BooksOff';

export function NoEntries({ period }: { period: ReturnType<typeof usePeriod> }) {
  const { t } = useTranslation('ledger');
  if (useLedger().books.data?.started === false) return <BooksOff />;
  return (
    <EmptyState
      icon={BookOpen}
      title={t('noEntries')}
      hint={t('noEntriesHint')}
      action={period.name !== 'all' && { label: t('allTime'), onPress: () => period.choose('all') }}
    />
  );
}
