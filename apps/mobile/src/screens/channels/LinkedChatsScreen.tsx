import { channelRoutes } from '@haler/contract/channels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatList } from '../../components/channels/ChatList';
import { LinkHero } from '../../components/channels/LinkHero';
import { MailCard } from '../../components/channels/MailCard';
import { MatrixCard } from '../../components/channels/MatrixCard';
import { NoticesSwitch } from '../../components/channels/NoticesSwitch';
import { Banner, QueryView, Screen } from '../../components/common';
import { useApiQuery, useMay } from '../../hooks';

const WATCH_MS = 3000;

export default function LinkedChatsScreen() {
  const { t } = useTranslation('channels');
  const mayWrite = useMay('write');
  // The link is made in another app, while a code is on show here.
  const [watching, setWatching] = useState(false);
  const chats = useApiQuery(channelRoutes.list, undefined, {
    offline: false,
    every: watching ? WATCH_MS : undefined,
  });

  return (
    <Screen title={t('title')}>
      <QueryView query={chats}>
        {({ matrix, mail, items }) => (
          <>
            <LinkHero linked={items.length} />
            {!matrix && !mail && <Banner message={t('nothingSetUp')} />}
            {matrix && <MatrixCard bot={matrix} chats={items} onWaiting={setWatching} />}
            {mail && <MailCard chats={items} />}
            <ChatList chats={items} />
            {mayWrite && <NoticesSwitch />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
