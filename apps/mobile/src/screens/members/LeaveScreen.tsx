import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Text } from '../../components/common';
import { useCompany } from '../../hooks';
import { useLeaveCompany } from '../../hooks/members/useLeaveCompany';

export default function LeaveScreen() {
  const { t } = useTranslation('members');
  const { id, name } = useCompany();
  const leave = useLeaveCompany(id);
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
