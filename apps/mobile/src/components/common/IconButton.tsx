import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, tones, type Tone } from '../../theme';
import type { Icon } from '../../types/icon';
import { Tap, type TapProps } from './Tap';

interface Props extends TapProps {
  icon: Icon;
  label: string;
  /** Gives it a tinted ground, or with `filled` a solid one. */
  tone?: Tone;
  filled?: boolean;
  color?: string;
  busy?: boolean;
}

export function IconButton({
  icon: Glyph,
  tone,
  filled,
  color,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const ink = color ?? (filled ? colors.onBrand : tone ? tones[tone].ink : colors.text);
  const ground = tone && { backgroundColor: tones[tone][filled ? 'ink' : 'tint'] };
  return (
    <Tap
      {...rest}
      disabled={disabled || busy}
      style={[styles.button, ground, disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <Glyph size={tone ? 20 : 22} color={ink} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.45 },
});
