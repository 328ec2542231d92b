import { memberRoutes, type SentInvitation } from '@haler/contract/members';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useApiAction, useFormat } from '../../hooks';
import { ListRow, MenuButton } from '../common';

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
      icon={Mail}
      tone={expired ? 'warning' : 'brand'}
      title={email}
      subtitle={`${t(`common:roles.${role}`)} · ${expired ? t('expired') : t('validUntil', { when })}`}
      right={
        <MenuButton title={email} label={t('common:moreFor', { name: email })} actions={actions} />
      }
    />
  );
}
