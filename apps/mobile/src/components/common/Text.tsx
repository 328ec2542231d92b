import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useIsMagnified } from '../../hooks/common/useLayout';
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

const LARGE = ['greeting', 'figure', 'title', 'amount'];
const MODEST: TextStyle = { fontSize: 15, lineHeight: 20 };
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

function Plain({ variant = 'body', color = 'text', align, figures, grow, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typography[variant],
        { color: INKS[color], textAlign: align },
        grow ? { flex: 1, minWidth: 0 } : { flexShrink: 1 },
        figures && TABULAR,
        style,
      ]}
    />
  );
}

/** Doubled, the large sizes would break an amount or a word, so they grow less than the small ones. */
function Large({ style, ...rest }: Props) {
  return <Plain {...rest} style={[useIsMagnified() && MODEST, style]} />;
}

export const Text = (props: Props) =>
  props.variant && LARGE.includes(props.variant) ? <Large {...props} /> : <Plain {...props} />;
