import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, shadows, space, type Tone } from '../../theme';
import { IconTile } from '../common/Badges';
import { TONE_ICONS } from '../common/Banner';
import { Text } from '../common/Text';

const inTone = (tone: Tone) =>
  function Notice({ text1, isVisible }: ToastConfigParams<unknown>) {
    if (!isVisible) return null;
    return (
      <View role="alert" aria-live="polite" style={styles.toast}>
        <IconTile icon={TONE_ICONS[tone]} tone={tone} filled size={28} />
        <Text grow>{text1}</Text>
      </View>
    );
  };

const config: ToastConfig = {
  success: inTone('good'),
  info: inTone('brand'),
  error: inTone('bad'),
};

/** Toasts let touches through, so that they never stand in the way of the header's buttons. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast config={config} topOffset={top + space.sm} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: 440,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.floating,
  },
});
