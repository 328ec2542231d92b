import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../theme';
import { Row, Text } from '../common';

export function UserBubble({ text, files }: { text: string; files: string[] }) {
  if (!text && files.length === 0) return null;
  return (
    <View style={[styles.bubble, styles.user]}>
      {files.map((name, i) => (
        <Row key={i} gap="sm">
          <Paperclip size={16} color={colors.onBrand} />
          <Text color="onBrand">{name}</Text>
        </Row>
      ))}
      {text ? (
        <Text color="onBrand" selectable>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

export function BotBubble({ wide, children }: { wide?: boolean; children: ReactNode }) {
  return <View style={[styles.bubble, styles.bot, wide && styles.wide]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: colors.brand },
  bot: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  wide: { width: 440 },
});
