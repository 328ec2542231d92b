import FileKey from 'lucide-react-native/icons/file-key';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickFiles, toast, useAction } from '../../hooks';
import { readKeyFile } from '../../hooks/bank/readKeyFile';
import { PickerBox, type Bound } from '../common';

type Props<Values extends FieldValues> = Bound<Values> & { label: string; as: 'text' | 'base64' };

/** Holds a key file's contents in a form, and shows only the file's name. */
export function KeyFileField<Values extends FieldValues>({
  control,
  name,
  label,
  as,
}: Props<Values>) {
  const { t } = useTranslation('bank');
  const { field, fieldState } = useController({ control, name });
  const [fileName, setFileName] = useState('');
  const choose = useAction(
    async () => {
      const [file] = await pickFiles();
      if (!file) return;
      const contents = await readKeyFile(file, as);
      if (contents === null) return void toast.error(t('field.tooLarge'));
      setFileName(file.name);
      field.onChange(contents);
    },
    { refresh: false },
  );
  return (
    <PickerBox
      label={label}
      icon={FileKey}
      text={field.value ? fileName : undefined}
      placeholder={t('field.chooseFile')}
      error={fieldState.error?.message}
      onPress={() => choose.mutate()}
    />
  );
}
