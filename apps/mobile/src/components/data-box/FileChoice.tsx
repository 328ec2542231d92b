import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { pickFiles, type LocalFile } from '../../hooks';
import { PickerBox } from '../common';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  file: LocalFile | undefined;
  onChange: (file: LocalFile) => void;
}

export function FileChoice({ file, onChange, ...look }: Props) {
  const { t } = useTranslation('dataBox');
  async function choose() {
    const [picked] = await pickFiles();
    if (picked) onChange(picked);
  }
  return (
    <PickerBox
      {...look}
      icon={FileUp}
      text={file?.name}
      placeholder={t('chooseFile')}
      onPress={choose}
    />
  );
}
