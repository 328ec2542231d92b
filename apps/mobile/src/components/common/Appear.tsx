import { useEffect, useState } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../theme';

/** Fades in and rises. `order` staggers the sections of a screen. */
export function Appear({
  order = 0,
  rise = 8,
  style,
  ...rest
}: ViewProps & { order?: number; rise?: number }) {
  const still = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    if (still) return;
    const motion = Animated.timing(shown, {
      toValue: 1,
      duration: durations.normal,
      delay: order * 40,
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [shown, order, still]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View {...rest} style={[style, { opacity: shown, transform: [{ translateY }] }]} />
  );
}
