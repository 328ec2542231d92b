import { StyleSheet, View } from 'react-native';
import { colors, shadows, space, type Tone } from '../../theme';
import type { Icon } from '../../types/icon';
import { IconTile } from './Badges';
import { Button, type Action } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: Icon;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: Action | false;
  /** For use inside a card. */
  compact?: boolean;
}

export function EmptyState({ icon, title, hint, tone, action, compact }: Props) {
  return (
    <Column align="center" gap={compact ? 'md' : 'lg'} style={!compact && styles.box}>
      <View style={!compact && styles.halo}>
        <IconTile icon={icon} tone={tone} size={compact ? 48 : 60} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {hint ? (
          <Text color="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant={compact ? 'tinted' : 'primary'} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  // A tint alone would not show on the canvas.
  halo: { padding: 6, borderRadius: 24, backgroundColor: colors.card, ...shadows.card },
  words: { width: '100%', maxWidth: 340 },
});
