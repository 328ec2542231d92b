import type { ChatOverview } from '@haler/contract/channels';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { copyText, toast } from '../../hooks';
import { Banner, Button, Card, CopyRow, QrCode, Text } from '../common';

interface Props {
  bot: NonNullable<ChatOverview['matrix']>;
  code: string;
  endsAt: number;
}

export function CodeSteps({ bot, code, endsAt }: Props) {
  const { t } = useTranslation('channels');
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [endsAt]);
  const seconds = Math.floor((endsAt - now) / 1000);
  if (seconds <= 0) return <Banner tone="warning" message={t('matrix.expired')} />;
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

  async function open() {
    copyText(code);
    await Linking.openURL(bot.link).catch(() => toast.info(t('matrix.noApp')));
  }

  return (
    <>
      <Text>{t('matrix.steps')}</Text>
      <Card tone="brand" gap="xs">
        <Text variant="title" align="center" figures selectable testID="link-code">
          {code}
        </Text>
        <Text variant="small" color="label" align="center" figures>
          {t('matrix.validFor', { time })}
        </Text>
      </Card>
      <Button iconAfter={ExternalLink} label={t('matrix.open')} onPress={open} />
      <CopyRow label={t('matrix.address')} value={bot.address} />
      <QrCode value={bot.link} label={t('matrix.scan')} size={132} />
      <Text variant="small" color="muted" align="center">
        {t('matrix.scan')}
      </Text>
    </>
  );
}
