import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { colors, tones, typography, type Tone } from '../../theme';

const INKS = {
  text: colors.text,
  label: colors.label,
  muted: colors.muted,
  onBrand: colors.onBrand,
  ...(Object.fromEntries(Object.entries(tones).map(([name, { ink }]) => [name, ink])) as Record<
    Tone,
    string
  >),
};
export type TextColor = keyof typeof INKS;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for columns of money. */
  figures?: boolean;
  /** Takes the free room of a `Row`, and wraps there. */
  grow?: boolean;
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  figures,
  grow,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typography[variant],
        { color: INKS[color], textAlign: align },
        grow ? { flex: 1 } : { flexShrink: 1 },
        figures && TABULAR,
        style,
      ]}
    />
  );
}
