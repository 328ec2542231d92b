import { channelRoutes, type ChatOverview, type LinkedChat } from '@haler/contract/channels';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, useApiAction, useCompany } from '../../hooks';
import { Button, Card, Text } from '../common';
import { CodeSteps } from './CodeSteps';

interface Props {
  bot: NonNullable<ChatOverview['matrix']>;
  chats: LinkedChat[];
  onWaiting: (waiting: boolean) => void;
}

export function MatrixCard({ bot, chats, onWaiting }: Props) {
  const { t } = useTranslation('channels');
  const { id: companyId } = useCompany();
  const create = useApiAction(channelRoutes.createCode);
  const [offer, setOffer] = useState<{ code: string; endsAt: number; known: string[] }>();
  const rooms = chats.filter(chat => chat.channel === 'matrix').map(chat => chat.id);
  const used = !!offer && rooms.some(id => !offer.known.includes(id));

  useEffect(() => onWaiting(!!offer), [offer, onWaiting]);
  useEffect(() => {
    if (!used) return;
    toast.success(t('matrix.linked'));
    setOffer(undefined);
  }, [used, t]);

  const getCode = () =>
    create.mutate(
      { body: { companyId } },
      {
        onSuccess: ({ code, validSeconds }) =>
          setOffer({ code, endsAt: Date.now() + validSeconds * 1000, known: rooms }),
      },
    );

  return (
    <Card title="Matrix">
      {offer ? (
        <CodeSteps bot={bot} code={offer.code} endsAt={offer.endsAt} />
      ) : (
        <Text color="muted">{t('matrix.about')}</Text>
      )}
      <Button
        variant={offer || rooms.length > 0 ? 'tinted' : 'primary'}
        label={t(offer ? 'matrix.newCode' : rooms.length > 0 ? 'matrix.another' : 'matrix.getCode')}
        busy={create.isPending}
        onPress={getCode}
      />
    </Card>
  );
}
