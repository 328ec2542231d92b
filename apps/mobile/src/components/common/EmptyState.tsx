import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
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
    <Column align="center" style={!compact && styles.box}>
      <IconTile icon={icon} tone={tone} size={compact ? 48 : 64} />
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
  words: { width: '100%', maxWidth: 340 },
});
