import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, space, tones, type Tone } from '../../theme';
import type { Icon } from '../../types/icon';
import { Text } from './Text';

interface Look {
  tone?: Tone;
  /** A solid ground in place of the tint. */
  filled?: boolean;
}

const paint = (tone: Tone, filled?: boolean) =>
  filled
    ? { ground: tones[tone].ink, ink: colors.onBrand }
    : { ground: tones[tone].tint, ink: tones[tone].ink };

export function Pill({
  label,
  icon: Glyph,
  tone = 'neutral',
  filled,
}: Look & { label: string; icon?: Icon }) {
  const { ground, ink } = paint(tone, filled);
  // The outer row keeps the pill from stretching in a column.
  return (
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: ground }]}>
        {Glyph && <Glyph size={13} color={ink} />}
        <Text variant="badge" style={{ color: ink }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function IconTile({
  icon: Glyph,
  tone = 'brand',
  filled,
  size = 40,
}: Look & { icon: Icon; size?: number }) {
  const { ground, ink } = paint(tone, filled);
  return (
    <View
      aria-hidden
      style={[
        styles.centred,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: ground },
      ]}
    >
      <Glyph size={Math.round(size / 2)} color={ink} />
    </View>
  );
}

export function Avatar({ name, size = 42 }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[styles.centred, styles.avatar, { width: size, height: size }]}>
      <Text
        color="brand"
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {/[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

/** The coloured dot of a summary or a chart's legend. */
export const Dot = ({ tone = 'brand', color }: { tone?: Tone; color?: string }) => (
  <View style={[styles.dot, { backgroundColor: color ?? tones[tone].bright }]} />
);

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.lg,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  avatar: { borderRadius: radius.full, backgroundColor: colors.avatar },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
