import { fileRoutes } from '@haler/contract/files';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call, pickFiles, useAction, useCamera, type LocalFile } from '../../hooks';
import type { ExpenseFormState } from '../../hooks/expenses/expense-form';
import Camera from 'lucide-react-native/icons/camera';
import { Button, Pill, Row } from '../common';
import { OriginalCard } from './OriginalCard';

interface Props {
  form: ExpenseFormState;
  tall: boolean;
  /** How many fields of a reading are still doubtful. */
  toCheck: number | undefined;
}

/** The paper beside the form, or a way to attach one without having it read. */
export function OriginalField({ form: { control }, tall, toCheck }: Props) {
  const { t } = useTranslation('expenses');
  const { field } = useController({ control, name: 'fileId' });
  const camera = useCamera();
  const attaching = useAction(
    async (file: LocalFile) =>
      field.onChange((await call(fileRoutes.upload, { files: [file] })).id),
    { refresh: false },
  );
  const attach = (file?: LocalFile | null) => file && attaching.mutate(file);

  if (field.value === '') {
    const look = { small: true, variant: 'secondary', busy: attaching.isPending } as const;
    return (
      <Row wrap gap="sm">
        {camera.available && (
          <Button
            {...look}
            icon={Camera}
            label={t('attachPhoto')}
            onPress={async () => attach(await camera.takePhoto())}
          />
        )}
        <Button
          {...look}
          icon={Paperclip}
          label={t('attachFile')}
          onPress={async () => attach((await pickFiles())[0])}
        />
        {camera.viewfinder}
      </Row>
    );
  }
  const pill = toCheck ? (
    <Pill tone="warning" icon={TriangleAlert} label={t('toCheck', { count: toCheck })} />
  ) : (
    <Pill tone="good" icon={CircleCheck} label={t('nothingDoubtful')} />
  );
  return <OriginalCard fileId={field.value} tall={tall} badge={toCheck !== undefined && pill} />;
}
