import { channelRoutes, type LinkedChat } from '@haler/contract/channels';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { confirm, useApiAction, useFormat, useMe } from '../../hooks';
import { Button, ListRow, RowGroup } from '../common';

export function ChatList({ chats }: { chats: LinkedChat[] }) {
  const { t } = useTranslation('channels');
  const { dateTime } = useFormat();
  const { companies } = useMe();
  const unlink = useApiAction(channelRoutes.unlink, { success: t('list.unlinked') });
  const nameOf = ({ channel, address, companyId }: LinkedChat) =>
    channel === 'matrix'
      ? address
      : t('list.mailOf', { company: companies.find(({ id }) => id === companyId)?.name ?? '' });

  async function askToUnlink(chat: LinkedChat) {
    const question = {
      title: t('list.ask', { name: nameOf(chat) }),
      message: t(`list.after.${chat.channel}`),
      action: t('list.unlink'),
      destructive: true,
    };
    if (await confirm(question)) unlink.mutate({ params: { chatId: chat.id } });
  }

  return (
    <RowGroup label={t('list.title')}>
      {chats.map(chat => (
        <ListRow
          key={chat.id}
          icon={chat.channel === 'mail' ? Mail : MessageCircle}
          title={nameOf(chat)}
          subtitle={t('list.since', { when: dateTime(chat.linkedAt) })}
          below={
            <Button
              small
              variant="dangerTinted"
              label={t('list.unlink')}
              onPress={() => askToUnlink(chat)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
