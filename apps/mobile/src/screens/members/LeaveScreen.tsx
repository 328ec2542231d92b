import { memberRoutes } from '@haler/contract/members';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Text } from '../../components/common';
import { call, go, useAction, useCompany } from '../../hooks';
import { reloadUser } from '../../services/session';

export default function LeaveScreen() {
  const { t } = useTranslation('members');
  const { id, name } = useCompany();
  const leave = useAction(async () => {
    await call(memberRoutes.leave, { params: { id } });
    await reloadUser();
    go.restart('/');
  });
  return (
    <Screen
      title={t('leave.title')}
      footer={
        <Button
          grow
          variant="danger"
          label={t('leave.action')}
          busy={leave.isPending}
          onPress={() => leave.mutate()}
        />
      }
    >
      <Card>
        <Text>{t('leave.hint', { company: name })}</Text>
      </Card>
    </Screen>
  );
}
