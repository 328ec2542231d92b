import { expenseRoutes } from '@haler/contract/expenses';
import FileText from 'lucide-react-native/icons/file-text';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import { shareFile, useApiQuery, type LocalFile } from '../../hooks';
import { radius } from '../../theme';
import { Button, EmptyState, Row, Skeleton } from '../common';

/** A photo as wide as the screen, or twice that for small print. */
export function WholePicture({ fileId, original }: { fileId: string; original: LocalFile }) {
  const { t } = useTranslation(['expenses', 'common']);
  const picture = useApiQuery(expenseRoutes.preview, { params: { fileId } });
  const uri = picture.data?.uri;
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [width, setWidth] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => {
    if (uri) Image.getSize(uri, (across, down) => setAspectRatio(across / down));
  }, [uri]);

  if (picture.isError) {
    const download = { label: t('common:download'), onPress: () => shareFile(original) };
    return (
      <EmptyState icon={FileText} title={original.name} hint={t('noPicture')} action={download} />
    );
  }
  if (!uri) return <Skeleton cards={1} />;
  const shown = zoomed ? 2 * width : width;
  return (
    <>
      <Row justify="flex-end">
        <Button
          small
          variant="secondary"
          icon={zoomed ? ZoomOut : ZoomIn}
          label={t(zoomed ? 'zoomOut' : 'zoomIn')}
          onPress={() => setZoomed(!zoomed)}
        />
      </Row>
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Image
          source={{ uri }}
          aria-label={t('original')}
          style={{ width: shown, height: shown / aspectRatio, borderRadius: radius.md }}
        />
      </ScrollView>
    </>
  );
}
