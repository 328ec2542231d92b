import { memberRoutes, type ReceivedInvitation } from '@haler/contract/members';
import { useTranslation } from 'react-i18next';
import { call, enterCompany, useAction, useApiAction, useApiQuery } from '../../hooks';
import { Button, Card, Row, Text } from '../common';

export const useInvitations = () => useApiQuery(memberRoutes.received, {}, { offline: false });

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { t } = useTranslation(['members', 'common']);
  const { id, role, companyName, invitedBy } = invitation;
  const params = { invitationId: id };
  const decline = useApiAction(memberRoutes.decline);
  const accept = useAction(async () => {
    const { companyId } = await call(memberRoutes.accept, { params });
    await enterCompany(companyId, role === 'accountant' ? '/clients' : '/');
  });
  return (
    <Card>
      <Text variant="heading">{companyName}</Text>
      <Text color="muted">
        {t('received.from', { email: invitedBy, role: t(`common:roles.${role}`) })}
      </Text>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('received.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate({ params })}
        />
        <Button
          grow
          label={t('received.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate()}
        />
      </Row>
    </Card>
  );
}

/** A card for each open invitation, and nothing when there is none. */
export default function ReceivedInvitations() {
  return useInvitations().data?.items.map(one => <InvitationCard key={one.id} invitation={one} />);
}
