import { botRoutes } from '@haler/contract/bot';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { canOpen, go, useApiAction, useApiQuery, useMay } from '../../hooks';
import { MenuButton } from '../common';

const LINKED_CHATS = '/settings/chats';

export function ChatMenu({ onHelp }: { onHelp: (text: string) => void }) {
  const { t } = useTranslation('bot');
  const mayWrite = useMay('write');
  const { data: settings } = useApiQuery(botRoutes.settings);
  const save = useApiAction(botRoutes.saveSettings, {
    success: ({ notices }) => t(notices ? 'noticesAreOn' : 'noticesAreOff'),
  });
  return (
    <MenuButton
      title={t('title')}
      actions={[
        { icon: CircleQuestionMark, label: t('help'), onPress: () => onHelp(t('help')) },
        mayWrite &&
          settings && {
            icon: settings.notices ? BellOff : Bell,
            label: t(settings.notices ? 'turnNoticesOff' : 'turnNoticesOn'),
            hint: t('noticesHint'),
            onPress: () => save.mutate({ body: { notices: !settings.notices } }),
          },
        canOpen(LINKED_CHATS) && {
          icon: Link,
          label: t('linkedChats'),
          onPress: () => go.link(LINKED_CHATS),
        },
      ]}
    />
  );
}
