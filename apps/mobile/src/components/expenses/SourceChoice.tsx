import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { pickFiles, useCamera, useIsWide, useOnline, type LocalFile } from '../../hooks';
import { Banner, Button, HeroCard, ListRow, RowGroup, Text } from '../common';
import { DropBanner } from './DropBanner';

interface Props {
  /** Null when the plan has no limit. */
  readingsLeft: number | null;
  onFile: (file: LocalFile) => void;
  onByHand: () => void;
}

export function SourceChoice({ readingsLeft, onFile, onByHand }: Props) {
  const { t } = useTranslation(['expenses', 'common']);
  const camera = useCamera();
  const online = useOnline();
  const canDrop = useIsWide() && Platform.OS === 'web';
  const take = (file?: LocalFile | null) => file && onFile(file);
  return (
    <>
      <DropBanner onDrop={onFile} />
      {!online && <Banner tone="warning" message={t('common:errors.offline')} />}
      <HeroCard>
        <Text variant="title" color="onBrand">
          {t('heroTitle')}
        </Text>
        <Text color="onBrand">{t('heroText')}</Text>
        {camera.available && (
          <Button
            variant="onBrand"
            icon={Camera}
            label={t('takePhoto')}
            onPress={async () => take(await camera.takePhoto())}
          />
        )}
      </HeroCard>
      <RowGroup>
        <ListRow
          icon={FileUp}
          title={t('chooseFile')}
          subtitle={t(canDrop ? 'chooseOrDrop' : 'chooseFileHint')}
          onPress={async () => take((await pickFiles())[0])}
        />
        <ListRow
          icon={Keyboard}
          tone="neutral"
          title={t('byHand')}
          subtitle={t('byHandHint')}
          onPress={onByHand}
        />
      </RowGroup>
      {readingsLeft !== null && (
        <Text variant="small" color="muted" align="center">
          {t('readingsLeft', { number: readingsLeft })}
        </Text>
      )}
      {camera.viewfinder}
    </>
  );
}
