import { channelRoutes, type LinkedChat } from '@haler/contract/channels';
import { useTranslation } from 'react-i18next';
import { useApiAction, useCompany, useMe } from '../../hooks';
import { Button, Card, CopyRow, Text } from '../common';

export function MailCard({ chats }: { chats: LinkedChat[] }) {
  const { t } = useTranslation('channels');
  const { id: companyId } = useCompany();
  const { email } = useMe();
  const link = useApiAction(channelRoutes.linkMail);
  const own = chats.find(chat => chat.channel === 'mail' && chat.companyId === companyId);

  return (
    <Card title={t('mail.title')}>
      <Text color="muted">{t('mail.about')}</Text>
      {own ? (
        <>
          <CopyRow label={t('mail.address')} value={own.address} />
          <Text variant="small" color="muted">
            {t('mail.onlyFrom', { email })}
          </Text>
        </>
      ) : (
        <Button
          variant="tinted"
          label={t('mail.turnOn')}
          busy={link.isPending}
          onPress={() => link.mutate({ body: { companyId } })}
        />
      )}
    </Card>
  );
}
