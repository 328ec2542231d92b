import { dataBoxRoutes, type Reply } from '@haler/contract/data-box';
import { fileRoutes } from '@haler/contract/files';
import { useTranslation } from 'react-i18next';
import { useFormat, useShareDownload } from '../../hooks';
import { Button, Card, Row, Text } from '../common';

const TONES = {
  sending: 'warning',
  sent: 'good',
  delivered: 'good',
  undeliverable: 'bad',
} as const;

export function SentReplies({ replies }: { replies: readonly Reply[] }) {
  const { t } = useTranslation('dataBox');
  const format = useFormat();
  const pdf = useShareDownload(dataBoxRoutes.replyPdf);
  const file = useShareDownload(fileRoutes.download);
  return replies.map(({ id, notesEn, dispatch }) => {
    if (!dispatch) return null;
    const when = dispatch.deliveredAt ?? dispatch.sentAt;
    const proofs = [
      ['signed', dispatch.originalFileId],
      ['receipt', dispatch.receiptFileId],
    ] as const;
    return (
      <Card key={id} gap="sm">
        <Text variant="label" color={TONES[dispatch.state]}>
          {t(`dispatch.${dispatch.state}`, { when: when && format.dateTime(when) })}
        </Text>
        <Text color="muted">{notesEn}</Text>
        <Row gap="sm" wrap>
          <Button
            small
            variant="tinted"
            label="PDF"
            onPress={() => pdf.mutate({ params: { replyId: id } })}
          />
          {proofs.map(
            ([name, fileId]) =>
              fileId && (
                <Button
                  key={name}
                  small
                  variant="tinted"
                  label={t(`dispatch.${name}`)}
                  onPress={() => file.mutate({ params: { fileId } })}
                />
              ),
          )}
        </Row>
      </Card>
    );
  });
}
