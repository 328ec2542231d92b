import FileX from 'lucide-react-native/icons/file-x';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shareFile } from '../../hooks/device/useFiles';
import { radius, shadows, space } from '../../theme';
import type { LocalFile } from '../../types/files';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const MAX_PAGES = 20;
const PAGE_PIXELS = 1500;

// Phones' browsers show no PDF inside a page, so pdf.js draws it.
async function drawPages(blob = new Blob()) {
  const [pdfjs, worker] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.min.mjs?url'),
  ]);
  pdfjs.GlobalWorkerOptions.workerSrc = worker.default;
  const task = pdfjs.getDocument({
    data: await blob.arrayBuffer(),
    isEvalSupported: false,
    disableFontFace: true,
  });
  try {
    const pdf = await task.promise;
    const pages: string[] = [];
    for (let number = 1; number <= Math.min(pdf.numPages, MAX_PAGES); number++) {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({
        scale: PAGE_PIXELS / page.getViewport({ scale: 1 }).width,
      });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      await page.render({ canvas, viewport }).promise;
      pages.push(canvas.toDataURL());
    }
    return { pages, total: pdf.numPages };
  } finally {
    await task.destroy();
  }
}

export function PdfView({ file }: { file: LocalFile }) {
  const { t } = useTranslation();
  const { data, isError } = useQuery({
    queryKey: ['pdf', file.uri],
    queryFn: () => drawPages(file.blob),
    staleTime: 'static',
    gcTime: 0,
  });
  if (isError)
    return (
      <EmptyState
        icon={FileX}
        title={t('pdf.failed')}
        action={{ label: t('download'), onPress: () => shareFile(file) }}
      />
    );
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.pages}>
      {!data && <Skeleton cards={1} />}
      {data?.pages.map((page, index) => (
        <img
          key={index}
          src={page}
          alt={t('pdf.page', { page: index + 1, total: data.total })}
          style={{ width: '100%', borderRadius: radius.sm, ...shadows.card }}
        />
      ))}
      {data && data.total > MAX_PAGES && (
        <Text color="muted" align="center">
          {t('pdf.more')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pages: { gap: space.md, padding: space.lg } });
