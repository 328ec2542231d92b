import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { go } from '../../hooks';
import { ListRow, RowGroup } from '../common';

export default function BotCard() {
  const { t } = useTranslation('bot');
  return (
    <RowGroup>
      <ListRow
        icon={MessageCircle}
        title={t('title')}
        subtitle={t('cardHint')}
        onPress={() => go.to('Bot')}
      />
    </RowGroup>
  );
}
