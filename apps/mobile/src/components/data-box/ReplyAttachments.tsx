import { fileRoutes, type StoredFile } from '@haler/contract/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { call, pickFiles, useAction, type LocalFile } from '../../hooks';
import { Button, Card, IconButton, Row, Text } from '../common';

export function ReplyAttachments({
  files,
  onChange,
}: {
  files: StoredFile[];
  onChange: (files: StoredFile[]) => void;
}) {
  const { t } = useTranslation('dataBox');
  const upload = useAction(
    (picked: LocalFile[]) =>
      Promise.all(picked.map(file => call(fileRoutes.upload, { files: [file] }))),
    { refresh: false },
  );
  const attach = async () =>
    upload.mutate(await pickFiles({ multiple: true }), {
      onSuccess: added => onChange([...files, ...added]),
    });
  return (
    <Card gap="sm">
      {files.map(file => (
        <Row key={file.id}>
          <Text grow>{file.name}</Text>
          <IconButton
            icon={X}
            label={t('reply.remove', { name: file.name })}
            onPress={() => onChange(files.filter(other => other !== file))}
          />
        </Row>
      ))}
      <Button
        variant="tinted"
        icon={Paperclip}
        label={t('reply.attach')}
        busy={upload.isPending}
        onPress={attach}
      />
    </Card>
  );
}
