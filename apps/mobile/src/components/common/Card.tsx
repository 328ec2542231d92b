import { StyleSheet, View, type ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { colors, radius, shadows, space, tones, type Tone } from '../../theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** A tinted ground in place of white. */
  tone?: Tone;
  gap?: keyof typeof space;
  /** A card that can be pressed must hold no other button: use `ItemCard` for one with a menu. */
  onPress?: () => void;
}

export function Card({ title, tone, gap = 'md', onPress, style, children, ...rest }: Props) {
  const Box = onPress ? Tap : View;
  return (
    <Box
      {...rest}
      {...(onPress && { onPress })}
      style={[
        styles.card,
        { gap: space[gap] },
        tone && { backgroundColor: tones[tone].tint },
        style,
      ]}
    >
      {title ? (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </Box>
  );
}

/** The blue gradient card. Its text takes `color="onBrand"`. */
export function HeroCard({ style, children, ...rest }: ViewProps) {
  return (
    <View {...rest} style={[styles.card, styles.hero, style]}>
      <LinearGradient
        colors={[colors.brand, colors.brandBright]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  hero: { gap: space.md, backgroundColor: colors.brand, ...shadows.brand },
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: radius.xl },
});
