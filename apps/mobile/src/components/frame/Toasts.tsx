import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, durations, radius, shadows, sizes, space, type Tone } from '../../theme';
import { IconTile } from '../common/Badges';
import { TONE_ICONS } from '../common/Banner';
import { Text } from '../common/Text';

const inTone = (tone: Tone) =>
  function Notice({ text1, isVisible }: ToastConfigParams<unknown>) {
    if (!isVisible) return null;
    return (
      <View role="alert" aria-live="polite" style={styles.toast}>
        <IconTile icon={TONE_ICONS[tone]} tone={tone} filled size={28} />
        <Text grow color="onBrand">
          {text1}
        </Text>
      </View>
    );
  };

const config: ToastConfig = {
  success: inTone('good'),
  info: inTone('brand'),
  error: inTone('bad'),
};

const SLIDING = { type: 'timing', duration: durations.quick } as const;
const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** Above the tab bar's (+) or a footer, so that no control is hidden. Touches pass through. */
export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={bottom + sizes.tabBar + space.xxl}
        swipeable={false}
        animationConfig={useReducedMotion() ? AT_ONCE : SLIDING}
      />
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
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...shadows.floating,
  },
});
