import type { Period } from '@haler/core';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { go } from '../../hooks';
import { IconButton } from '../common';

/** For a list's header: opens the exports on the period that the list shows. */
export function ExportButton({ range }: { range: Partial<Period> }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Upload}
      tone="neutral"
      label={t('export')}
      onPress={() => go.to('Export', range.from ? range : undefined)}
    />
  );
}
