import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useIsCramped, useIsMagnified } from '../../hooks/common/useLayout';
import { colors, radius, space, tones, type Tone } from '../../theme';
import type { Icon } from '../../types/icon';
import { IconTile } from './Badges';
import { Button, type Action } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const TONE_ICONS = {
  brand: Info,
  neutral: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  bad: TriangleAlert,
};

interface Props {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action | false;
}

export function Banner({ title, message, tone = 'brand', icon = TONE_ICONS[tone], action }: Props) {
  const below = useIsCramped() || !!message || (action && action.label.length > 14);
  const magnified = useIsMagnified();
  const button = action && (
    <Button small variant={tone === 'bad' ? 'danger' : 'primary'} {...action} />
  );
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Row align={message ? 'flex-start' : 'center'}>
        {!magnified && <IconTile icon={icon} tone={tone} filled size={34} />}
        <Column gap="none" justify="center" grow style={styles.words}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? (
            <Text variant="small" color="label">
              {message}
            </Text>
          ) : null}
          {below && button}
        </Column>
        {!below && button}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: space.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  words: { minHeight: 34 },
});
