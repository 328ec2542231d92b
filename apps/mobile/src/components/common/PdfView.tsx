import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { shareFile } from '../../hooks/device/useFiles';
import { colors } from '../../theme';
import type { LocalFile } from '../../types/files';
import { EmptyState } from './EmptyState';

/** Fills its parent and scrolls by itself. */
export function PdfView({ file }: { file: LocalFile }) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState<string>();
  if (failed === file.uri)
    return (
      <EmptyState
        icon={FileX}
        title={t('pdf.failed')}
        action={{ label: t('share'), onPress: () => shareFile(file) }}
      />
    );
  return (
    <Pdf
      source={{ uri: file.uri }}
      trustAllCerts={false}
      fitPolicy={0}
      onError={() => setFailed(file.uri)}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: colors.canvas } });
