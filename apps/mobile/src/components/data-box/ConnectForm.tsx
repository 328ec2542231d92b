import { dataBoxRoutes } from '@haler/contract/data-box';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { go, useApiAction, type LocalFile } from '../../hooks';
import { Banner, Button, Card, Input, SwitchRow, Text } from '../common';
import { FileChoice } from './FileChoice';

export function ConnectForm({ title }: { title: string }) {
  const { t } = useTranslation('dataBox');
  const [file, setFile] = useState<LocalFile>();
  const [passphrase, setPassphrase] = useState('');
  const [understands, setUnderstands] = useState(false);
  const connect = useApiAction(dataBoxRoutes.connect, { success: t('connect.done') });
  const submit = () =>
    file &&
    connect.mutate(
      { files: [file], body: { passphrase, understandsDelivery: 'true' } },
      { onSuccess: () => go.to('DataBox') },
    );

  return (
    <Card title={title}>
      <Banner tone="warning" title={t('connect.warningTitle')} message={t('connect.warning')} />
      <Text color="muted">{t('connect.how')}</Text>
      <FileChoice label={t('connect.file')} file={file} onChange={setFile} />
      <Input
        kind="secret"
        label={t('connect.passphrase')}
        hint={t('connect.passphraseHint')}
        value={passphrase}
        onChangeText={setPassphrase}
      />
      <SwitchRow label={t('connect.consent')} value={understands} onChange={setUnderstands} />
      <Button
        label={t('connect.action')}
        disabled={!file || !understands}
        busy={connect.isPending}
        onPress={submit}
      />
    </Card>
  );
}
