import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen } from '../../components/common';
import { InvitationCard, useInvitations } from '../../components/members/ReceivedInvitations';
import { go, useMe } from '../../hooks';

export default function InvitationsScreen() {
  const { t } = useTranslation(['members', 'settings']);
  const { email } = useMe();
  return (
    <Screen title={t('invitations')}>
      <QueryView query={useInvitations()}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(one => <InvitationCard key={one.id} invitation={one} />)
          ) : (
            <EmptyState
              icon={Mail}
              title={t('received.none')}
              hint={t('received.noneHint', { email })}
              action={{ label: t('settings:title'), onPress: () => go.link('/settings') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
