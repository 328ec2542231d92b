import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * In CSS, because a browser's `Animated` renders at each frame. On a slow device that keeps
 * interrupting React's work on the very screen that the skeleton is waiting for.
 */
export function Pulse({ style, ...rest }: ViewProps) {
  const still = useReducedMotion();
  return <View {...rest} style={[style, !still && styles.pulse]} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ '50%': { opacity: 0.5 } }],
    animationDuration: '1400ms',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
