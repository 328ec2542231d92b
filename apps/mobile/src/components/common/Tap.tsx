import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { tick } from '../../services/device/haptics';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** For screen readers, when what it shows does not say it. */
  label?: string;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: it gives way a little, with a light haptic. */
export function Tap({ label, onPress, style, role = 'button', ...rest }: TapProps) {
  const still = useReducedMotion();
  // In a browser, react-native-web lets Space press buttons only.
  const onKeyDown = (event: { key: string; preventDefault(): void }) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  const toggles = Platform.OS === 'web' && ['radio', 'switch', 'checkbox'].includes(role);
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(toggles && { onKeyDown })}
      {...rest}
      onPress={() => {
        tick();
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !still && styles.pushed]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  pushed: { transform: [{ scale: 0.98 }] },
});
