import { accountantRoutes } from '@haler/contract/accountant';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ClientCard,
  ClientDocumentCard,
  ClientLetterCard,
} from '../../components/accountant/ClientCards';
import { EmptyState, FilterPills, IconButton, PagedList, Screen } from '../../components/common';
import ReceivedInvitations from '../../components/members/ReceivedInvitations';
import { go, useMe, usePagedQuery } from '../../hooks';

const VIEWS = ['clients', 'documents', 'letters', 'deadlines'] as const;
type View = (typeof VIEWS)[number];

export default function ClientsScreen() {
  const { t } = useTranslation(['accountant', 'settings']);
  const { email } = useMe();
  const [view, setView] = useState<View>('clients');
  const clients = usePagedQuery(accountantRoutes.clients, {}, { enabled: view === 'clients' });
  const documents = usePagedQuery(
    accountantRoutes.documents,
    {},
    { enabled: view === 'documents' },
  );
  const isOnLetters = view === 'letters' || view === 'deadlines';
  const letters = usePagedQuery(
    view === 'deadlines' ? accountantRoutes.deadlines : accountantRoutes.letters,
    {},
    { enabled: isOnLetters, keepPrevious: false },
  );

  const options = VIEWS.map(value => ({ value, label: t(`views.${value}`) }));
  const hint = view === 'clients' ? t('askForInvitation', { email }) : t('emptyHint');
  const frame = {
    header: (
      <>
        <ReceivedInvitations />
        <FilterPills label={t('title')} options={options} value={view} onChange={setView} />
      </>
    ),
    empty: <EmptyState icon={Briefcase} title={t(`empty.${view}`)} hint={hint} />,
  };
  return (
    <Screen
      title={t('title')}
      scroll={false}
      headerRight={
        <IconButton
          icon={Settings}
          label={t('settings:title')}
          onPress={() => go.link('/settings')}
        />
      }
    >
      {view === 'clients' && (
        <PagedList {...frame} query={clients} renderItem={one => <ClientCard client={one} />} />
      )}
      {view === 'documents' && (
        <PagedList
          {...frame}
          query={documents}
          renderItem={row => <ClientDocumentCard row={row} />}
        />
      )}
      {isOnLetters && (
        <PagedList
          {...frame}
          query={letters}
          renderItem={one => <ClientLetterCard letter={one} />}
        />
      )}
    </Screen>
  );
}
