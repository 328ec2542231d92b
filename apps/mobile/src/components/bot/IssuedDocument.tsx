import type { BotReply } from '@haler/contract/bot';
import { documentRoutes } from '@haler/contract/documents';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { copyText, go, useShareDownload } from '../../hooks';
import { Button, QrCode, Row } from '../common';

interface Props {
  document: NonNullable<BotReply['document']>;
  /** An older code may ask for money that has been paid since. */
  showsCode: boolean;
}

export function IssuedDocument({ document: { id, number, link, qrPayload }, showsCode }: Props) {
  const { t } = useTranslation('bot');
  const share = useShareDownload(documentRoutes.pdf);
  return (
    <>
      {showsCode && qrPayload && (
        <QrCode value={qrPayload} label={t('qrCode', { number })} size={132} />
      )}
      <Row gap="sm" wrap>
        <Button
          small
          variant="tinted"
          icon={FileText}
          label={t('open')}
          onPress={() => go.link(`/documents/${id}`)}
        />
        <Button
          small
          variant="tinted"
          icon={Share2}
          label={t('pdf')}
          busy={share.isPending}
          onPress={() => share.mutate({ params: { documentId: id } })}
        />
        {link && (
          <Button
            small
            variant="tinted"
            icon={Link}
            label={t('copyLink')}
            onPress={() => copyText(link)}
          />
        )}
      </Row>
    </>
  );
}
