import {
  salesRecordRoutes,
  tillFields,
  type SalesRecordsStatus,
} from '@haler/contract/sales-records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { rules, useApiAction, useAppForm, type LocalFile } from '../../hooks';
import { Button, Card, Text, TextField } from '../common';
import { FileChoice } from '../data-box/FileChoice';

const { shape } = tillFields;
const schema = object({
  passphrase: string().defined(),
  taxpayerId: rules.text(shape.taxpayerId),
  unitId: rules.text(shape.unitId),
});

export function TillForm({
  till,
  onDone,
}: Pick<SalesRecordsStatus, 'till'> & { onDone: () => void }) {
  const { t } = useTranslation(['salesRecords', 'common']);
  const [file, setFile] = useState<LocalFile>();
  const form = useAppForm(schema, {
    passphrase: '',
    taxpayerId: till?.taxpayerId ?? '',
    unitId: till?.unitId ?? '',
  });
  const connect = useApiAction(salesRecordRoutes.connect, { form, success: t('common:saved') });
  const submit = form.handleSubmit(
    body => file && connect.mutate({ files: [file], body }, { onSuccess: onDone }),
  );
  return (
    <Card title={t('certificate')}>
      <Text color="muted">{t('how')}</Text>
      <FileChoice label={t('file')} file={file} onChange={setFile} />
      <TextField control={form.control} name="passphrase" kind="secret" label={t('passphrase')} />
      <TextField control={form.control} name="taxpayerId" kind="code" label={t('taxpayerId')} />
      <TextField control={form.control} name="unitId" kind="digits" label={t('unitId')} />
      <Button label={t('start')} disabled={!file} busy={connect.isPending} onPress={submit} />
    </Card>
  );
}
