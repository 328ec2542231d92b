import { fileRoutes } from '@haler/contract/files';
import { taxRoutes, type TaxFormView } from '@haler/contract/taxes';
import { useTranslation } from 'react-i18next';
import { useApiAction, useFormat, useMay, useShareDownload } from '../../hooks';
import { Button, Card, Row, Text } from '../common';

const COLORS = {
  sending: 'warning',
  sent: 'good',
  delivered: 'good',
  undeliverable: 'bad',
  own: 'good',
} as const;

export function Filings({ filings }: Pick<TaxFormView, 'filings'>) {
  const { t } = useTranslation(['taxes', 'dataBox']);
  const format = useFormat();
  const mayWrite = useMay('write');
  const download = useShareDownload(fileRoutes.download);
  const forget = useApiAction(taxRoutes.forgetFiling);
  return filings.map(({ id, kind, date, fileId, dispatch }, at) => {
    const state = dispatch?.state ?? 'own';
    const files = [
      [t('filing.file'), fileId],
      [t('dataBox:dispatch.signed'), dispatch?.originalFileId],
      [t('dataBox:dispatch.receipt'), dispatch?.receiptFileId],
    ] as const;
    return (
      <Card key={id} gap="sm">
        <Text variant="label" color={COLORS[state]}>
          {t(`filing.states.${state}`)}
        </Text>
        <Text color="muted">
          {[t(`filing.kinds.${kind}`), format.day(date), dispatch?.messageId]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Row gap="sm" wrap>
          {files.map(
            ([label, file]) =>
              file && (
                <Button
                  key={label}
                  small
                  variant="tinted"
                  label={label}
                  onPress={() => download.mutate({ params: { fileId: file } })}
                />
              ),
          )}
          {mayWrite && !dispatch && at === filings.length - 1 && (
            <Button
              small
              variant="dangerTinted"
              label={t('filing.forget')}
              busy={forget.isPending}
              onPress={() => forget.mutate({ params: { filingId: id } })}
            />
          )}
        </Row>
      </Card>
    );
  });
}
