import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Camera, usePhotoOutput, type CameraDevice } from 'react-native-vision-camera';
import { useAction } from '../../hooks/common/useAction';
import { colors, radius, space } from '../../theme';
import type { LocalFile } from '../../types/files';
import { IconButton } from '../common/IconButton';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

export function Viewfinder({
  device,
  onDone,
}: {
  device: CameraDevice;
  onDone: (photo: LocalFile | null) => void;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const close = () => onDone(null);
  const shoot = useAction(
    async () => {
      const { filePath } = await output.capturePhotoToFile({}, {});
      onDone({ name: 'photo.jpg', type: 'image/jpeg', uri: `file://${filePath}` });
    },
    { refresh: false, onError: close },
  );
  return (
    <Modal animationType="slide" onRequestClose={close}>
      <View
        style={[styles.ground, { paddingTop: insets.top, paddingBottom: insets.bottom + space.xl }]}
      >
        <IconButton
          icon={X}
          label={t('close')}
          color={colors.onBrand}
          onPress={close}
          style={styles.close}
        />
        <Camera style={styles.picture} device={device} isActive outputs={[output]} />
        <Text color="onBrand" align="center">
          {t('camera.hint')}
        </Text>
        <Tap
          label={t('camera.shoot')}
          disabled={shoot.isPending}
          onPress={() => shoot.mutate()}
          style={styles.shutter}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, gap: space.md, backgroundColor: colors.camera },
  close: { marginLeft: space.sm },
  picture: { flex: 1 },
  shutter: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    borderRadius: radius.full,
    borderWidth: 6,
    borderColor: colors.muted,
    backgroundColor: colors.card,
  },
});
