import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../theme';
import type { Icon } from '../../types/icon';
import { Tap } from './Tap';
import { Text } from './Text';

const LOOKS = {
  primary: { ground: colors.brand, ink: colors.onBrand },
  secondary: { ground: colors.card, ink: colors.text },
  tinted: { ground: colors.brandTint, ink: colors.brand },
  plain: { ground: colors.transparent, ink: colors.brand },
  danger: { ground: tones.bad.bright, ink: colors.onBrand },
  dangerTinted: { ground: tones.bad.tint, ink: tones.bad.ink },
  onBrand: { ground: colors.card, ink: colors.brand },
};

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
}

interface Props extends Action {
  variant?: keyof typeof LOOKS;
  /** A pill as wide as its words. */
  small?: boolean;
  /** Takes the free room of a row. */
  grow?: boolean;
  iconAfter?: Icon;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  icon: Before,
  iconAfter: After,
  variant = 'primary',
  small,
  grow,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const { ground, ink } = LOOKS[variant];
  return (
    <Tap
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.target, grow && styles.grow, disabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.face,
          small ? styles.small : styles.large,
          { backgroundColor: ground },
          variant === 'secondary' && styles.outlined,
          variant === 'tinted' && styles.edged,
          variant === 'plain' && small && styles.bare,
        ]}
      >
        {busy ? (
          <ActivityIndicator size={18} color={ink} aria-hidden />
        ) : (
          Before && <Before size={small ? 16 : 18} color={ink} />
        )}
        <Text variant={small ? 'label' : 'strong'} align="center" style={{ color: ink }}>
          {label}
        </Text>
        {After && <After size={small ? 16 : 18} color={ink} />}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  large: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  small: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 34,
    marginVertical: 3,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.full,
  },
  outlined: { borderWidth: 1, borderColor: colors.hairline },
  // The tint alone would not show on the canvas.
  edged: { borderWidth: 1, borderColor: colors.avatar },
  bare: { paddingHorizontal: 0 },
});
