import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCramped, useIsMagnified } from '../../hooks/common/useLayout';
import { sizes, space } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { MenuButton, type MenuAction } from './overlays/ActionMenu';
import { Text, type TextColor } from './Text';

interface Props {
  title: string;
  subtitle?: string | null;
  amount?: string;
  amountColor?: TextColor;
  left?: ReactNode;
  /** A `Pill`, at the top right. */
  badge?: ReactNode;
  /** The three-dot menu. */
  actions?: readonly MenuAction[];
  onPress?: () => void;
  testID?: string;
}

/** One card of a list: a name in bold, details in grey, an amount, a state and a menu. */
export function ItemCard({
  title,
  subtitle,
  amount,
  amountColor,
  left,
  badge,
  actions,
  onPress,
  testID,
}: Props) {
  const { t } = useTranslation();
  const magnified = useIsMagnified();
  const cramped = useIsCramped();
  const badgeBelow = magnified || (cramped && !!left);
  const hasMenu = !!actions?.some(Boolean);
  return (
    <View testID={testID}>
      <Card onPress={onPress}>
        <Row>
          {!magnified && left}
          <Column gap="xs" grow>
            <Row gap="sm" align="flex-start">
              <Text
                variant="heading"
                numberOfLines={cramped ? undefined : 2}
                grow
                style={hasMenu && !subtitle && !amount && styles.besideMenu}
              >
                {title}
              </Text>
              {badge && !badgeBelow ? <View style={styles.badge}>{badge}</View> : null}
            </Row>
            {badgeBelow && badge}
            {subtitle ? (
              <Text variant="small" color="muted" style={hasMenu && styles.besideMenu}>
                {subtitle}
              </Text>
            ) : null}
            {amount ? (
              <Text variant="amount" color={amountColor} style={hasMenu && styles.besideMenu}>
                {amount}
              </Text>
            ) : null}
          </Column>
        </Row>
      </Card>
      {actions && hasMenu && (
        <View style={styles.menu}>
          <MenuButton title={title} label={t('moreFor', { name: title })} actions={actions} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '50%' },
  besideMenu: { marginRight: sizes.target - space.md },
  menu: { position: 'absolute', right: space.xs, bottom: space.xs },
});
