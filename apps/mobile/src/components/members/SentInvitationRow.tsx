import { memberRoutes, type SentInvitation } from '@haler/contract/members';
import { useTranslation } from 'react-i18next';
import { useApiAction, useFormat } from '../../hooks';
import { ListRow, MenuButton, Pill } from '../common';

export function SentInvitationRow({ invitation }: { invitation: SentInvitation }) {
  const { t } = useTranslation(['members', 'common']);
  const { id, email, role, expired, expiresAt } = invitation;
  const when = useFormat().dateTime(expiresAt);
  const renew = useApiAction(memberRoutes.invite, { success: t('invite.renewed') });
  const withdraw = useApiAction(memberRoutes.withdraw);
  const actions = [
    { label: t('invite.again'), onPress: () => renew.mutate({ body: { email, role } }) },
    {
      label: t('invite.withdraw'),
      destructive: true,
      onPress: () => withdraw.mutate({ params: { invitationId: id } }),
    },
  ];
  return (
    <ListRow
      title={email}
      below={expired && <Pill tone="warning" label={t('expired')} />}
      subtitle={[t(`common:roles.${role}`), !expired && t('validUntil', { when })]
        .filter(Boolean)
        .join(' · ')}
      right={
        <MenuButton title={email} label={t('common:moreFor', { name: email })} actions={actions} />
      }
    />
  );
}
