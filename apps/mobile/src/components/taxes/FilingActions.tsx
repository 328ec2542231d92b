import { taxRoutes, type TaxFormView } from '@haler/contract/taxes';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, useApiAction, useMay, usePlanHas, useShareDownload } from '../../hooks';
import { Button, Card, Row, Segmented, UpgradeBanner } from '../common';

const FORMATS = ['xml', 'pdf'] as const;

export function FilingActions({ view }: { view: TaxFormView }) {
  const { t } = useTranslation(['taxes', 'common']);
  const [mayWrite, mayFile, planFiles] = [useMay('write'), useMay('manage'), usePlanHas('filing')];
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('xml');
  const download = useShareDownload(taxRoutes.download);
  const file = useApiAction(taxRoutes.file, { success: t('filing.states.sent') });
  const markFiled = useApiAction(taxRoutes.markFiled);
  const { form, period, fingerprint, recipient, title, kind } = view;
  const canFile = mayFile && view.canFile;

  const send = async () =>
    (await confirm({
      title: t('filing.confirmTitle'),
      message: t('filing.confirm', {
        title,
        kind: t(`filing.kinds.${kind}`),
        name: recipient?.name,
        box: recipient?.box,
      }),
      action: t('common:send'),
    })) && file.mutate({ body: { form, period, fingerprint, format } });

  return (
    <Card>
      <Row gap="sm" wrap>
        {FORMATS.filter(one => one === 'pdf' || view.hasXml).map(one => (
          <Button
            key={one}
            grow
            variant="tinted"
            icon={Download}
            label={t(`form.${one}`)}
            onPress={() => download.mutate({ query: { form, period, format: one } })}
          />
        ))}
      </Row>
      {canFile && !planFiles && <UpgradeBanner feature="filing" />}
      {canFile && planFiles && form === 'health' && (
        <Segmented
          label={t('filing.format')}
          value={format}
          onChange={setFormat}
          options={FORMATS.map(value => ({ value, label: value.toUpperCase() }))}
        />
      )}
      {canFile && planFiles && (
        <Button
          label={t(kind === 'regular' ? 'filing.send' : 'filing.sendCorrection')}
          busy={file.isPending}
          onPress={send}
        />
      )}
      {mayWrite && view.canMarkFiled && (
        <Button
          variant="tinted"
          label={t('filing.markFiled')}
          busy={markFiled.isPending}
          onPress={() => markFiled.mutate({ body: { form, period, fingerprint } })}
        />
      )}
    </Card>
  );
}
