import { memberRoutes, type Person } from '@haler/contract/members';
import { useTranslation } from 'react-i18next';
import { confirm, useApiAction } from '../../hooks';
import { useRoleOptions } from '../../hooks/members/useRoleOptions';
import { Avatar, ListRow, MenuButton, Pill } from '../common';

export function PersonRow({ person }: { person: Person }) {
  const { t } = useTranslation(['members', 'common']);
  const name = person.name ?? person.email;
  const params = { userId: person.userId };
  const changeRole = useApiAction(memberRoutes.changeRole, { success: t('common:saved') });
  const remove = useApiAction(memberRoutes.remove, { success: t('remove.done') });

  async function askToRemove() {
    const question = {
      title: t('remove.ask', { name }),
      message: t('remove.hint'),
      action: t('remove.action'),
    };
    if (await confirm({ ...question, destructive: true })) remove.mutate({ params });
  }

  const otherRoles = useRoleOptions()
    .filter(option => option.value !== person.role)
    .map(({ value: role, label, hint }) => ({
      label: t('changeTo', { role: label }),
      hint,
      onPress: () => changeRole.mutate({ params, body: { role } }),
    }));
  const actions = [
    ...otherRoles,
    { label: t('remove.action'), destructive: true, onPress: askToRemove },
  ];
  return (
    <ListRow
      left={<Avatar name={name} />}
      title={name}
      subtitle={person.name && person.email}
      below={
        <Pill
          tone={person.role === 'owner' ? 'brand' : 'neutral'}
          label={t(`common:roles.${person.role}`)}
        />
      }
      right={
        !person.isPayer && (
          <MenuButton title={name} label={t('common:moreFor', { name })} actions={actions} />
        )
      }
    />
  );
}
