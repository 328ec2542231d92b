import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../hooks';
import { useFileDrop } from '../../hooks/expenses/useFileDrop';
import { Banner } from '../common';

/** Takes a file that is dropped anywhere on the screen, and shows while one is dragged over it. */
export function DropBanner({ onDrop }: { onDrop: (file: LocalFile) => void }) {
  const { t } = useTranslation('expenses');
  return useFileDrop(onDrop) ? <Banner icon={FileUp} title={t('dropHere')} /> : null;
}
