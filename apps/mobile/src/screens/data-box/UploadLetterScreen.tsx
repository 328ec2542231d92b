import { dataBoxRoutes } from '@haler/contract/data-box';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Card, DateField, Screen } from '../../components/common';
import { FileChoice } from '../../components/data-box/FileChoice';
import {
  go,
  rules,
  useApiAction,
  useAppForm,
  useDiscardGuard,
  useToday,
  type LocalFile,
} from '../../hooks';

const schema = object({ arrivedOn: rules.optionalText(), deliveredOn: rules.optionalText() });

export default function UploadLetterScreen() {
  const { t } = useTranslation(['dataBox', 'common']);
  const today = useToday();
  const [file, setFile] = useState<LocalFile>();
  const form = useAppForm(schema, { arrivedOn: '', deliveredOn: '' });
  const leave = useDiscardGuard(form.formState.isDirty);
  const upload = useApiAction(dataBoxRoutes.upload, { form });
  const needsDates = file !== undefined && !/\.zfo$/i.test(file.name);

  const submit = form.handleSubmit(({ arrivedOn, deliveredOn }) => {
    if (needsDates && !arrivedOn) return form.setError('arrivedOn', { message: 'required' });
    const body = { ...(arrivedOn && { arrivedOn }), ...(deliveredOn && { deliveredOn }) };
    if (file)
      upload.mutate(
        { files: [file], body },
        { onSuccess: ({ id }) => leave(() => go.replace('Letter', { id })) },
      );
  });

  return (
    <Screen
      title={t('upload.title')}
      footer={
        <Button
          grow
          label={t('upload.action')}
          disabled={!file}
          busy={upload.isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <FileChoice
          label={t('upload.file')}
          hint={t('upload.fileHint')}
          file={file}
          onChange={setFile}
        />
        {needsDates && (
          <>
            <DateField
              control={form.control}
              name="arrivedOn"
              label={t('arrived')}
              hint={t('upload.arrivedHint')}
              max={today}
            />
            <DateField
              control={form.control}
              name="deliveredOn"
              label={t('delivered')}
              hint={t('upload.deliveredHint')}
              max={today}
              optional
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
