import { memberRoutes } from '@haler/contract/members';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryView,
  RowGroup,
  Screen,
  Text,
  UpgradeBanner,
} from '../../components/common';
import { InviteSheet } from '../../components/members/InviteSheet';
import { PersonRow } from '../../components/members/PersonRow';
import { SentInvitationRow } from '../../components/members/SentInvitationRow';
import { useApiQuery, useCompany, usePlanHas } from '../../hooks';

export default function PeopleScreen() {
  const { t } = useTranslation('members');
  const list = useApiQuery(memberRoutes.list);
  const mayInvite = usePlanHas('accountantAccess');
  const [inviting, setInviting] = useState(false);
  return (
    <Screen
      title={t('title')}
      action={mayInvite && { label: t('invite.action'), onPress: () => setInviting(true) }}
    >
      {!mayInvite && <UpgradeBanner feature="accountantAccess" title={t('invite.accountant')} />}
      <Text color="muted">{t('scope', { company: useCompany().name })}</Text>
      <QueryView query={list}>
        {({ people, invitations }) => (
          <>
            <RowGroup>
              {people.map(person => (
                <PersonRow key={person.userId} person={person} />
              ))}
            </RowGroup>
            {mayInvite && people.length === 1 && invitations.length === 0 && (
              <EmptyState
                icon={UsersRound}
                title={t('alone')}
                hint={t('aloneHint')}
                action={{ label: t('invite.title'), onPress: () => setInviting(true) }}
              />
            )}
            <RowGroup label={t('invitations')}>
              {invitations.map(invitation => (
                <SentInvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
