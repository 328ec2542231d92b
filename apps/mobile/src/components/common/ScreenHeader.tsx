import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { DrawerActions, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCramped, useIsMagnified, useIsWide } from '../../hooks/common/useLayout';
import { useMe, useOptionalCompany } from '../../hooks/common/useSession';
import { go, navigationRef } from '../../navigation/go';
import { ScreenKind } from '../../navigation/screen-kind';
import { moveFocusTo, setPageTitle } from '../../services/device/page';
import { colors, sizes, space } from '../../theme';
import { Avatar } from './Badges';
import { Button, type Action } from './Button';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** In place of the back arrow; null leaves the place empty. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** The main action, as a word at the right. */
  action?: Action | false;
  onBack?: () => void;
}

function MenuAvatar() {
  const { t } = useTranslation();
  const me = useMe();
  const company = useOptionalCompany();
  if (useIsWide()) return null;
  return (
    <Tap label={t('openMenu')} onPress={() => navigationRef.dispatch(DrawerActions.openDrawer())}>
      <Avatar name={me.name ?? company?.name ?? me.email} size={sizes.target} />
    </Tap>
  );
}

export function ScreenHeader({
  title,
  subtitle,
  headerLeft,
  headerRight,
  action,
  onBack = go.back,
}: HeaderProps) {
  const { t } = useTranslation();
  const kind = useContext(ScreenKind);
  const cramped = useIsCramped();
  const magnified = useIsMagnified();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) setPageTitle(title);
  }, [focused, title]);
  const header = useRef<View>(null);
  useEffect(() => {
    if (focused) moveFocusTo(header.current);
  }, [focused]);

  // A short title stays in the screen's middle, although its two sides differ in width.
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  const lean = cramped || title.length > 16 || subtitle ? 0 : rightWidth - leftWidth;
  const centring = { paddingLeft: Math.max(lean, 0), paddingRight: Math.max(-lean, 0) };

  const isTab = kind === 'tab';
  const align = isTab || magnified ? 'left' : 'center';
  const large = subtitle && !cramped && title.length < 18 ? 'greeting' : 'title';
  const words = (
    <Column
      gap="none"
      style={magnified ? styles.ownRow : isTab ? styles.tabWords : [styles.words, centring]}
    >
      {title ? (
        <Text
          variant={isTab && !magnified ? large : 'heading'}
          role="heading"
          aria-level={1}
          align={align}
        >
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="small" color="muted" align={align}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
  const right = (
    <View
      style={[styles.right, !isTab && styles.side]}
      onLayout={event => setRightWidth(event.nativeEvent.layout.width)}
    >
      {headerRight}
      {action && <Button small {...action} />}
    </View>
  );
  const back =
    kind === 'form' ? (
      <Button small variant="plain" label={t('cancel')} onPress={onBack} />
    ) : (
      <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack} style={styles.arrow} />
    );
  return (
    <View ref={header} style={styles.ground}>
      <View style={[styles.bar, isTab && styles.tabBar, magnified && styles.wrapping]}>
        {isTab ? (
          <MenuAvatar />
        ) : (
          <View
            style={styles.side}
            onLayout={event => setLeftWidth(event.nativeEvent.layout.width)}
          >
            {headerLeft === undefined ? back : headerLeft}
          </View>
        )}
        {!magnified && words}
        {right}
        {magnified && words}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.card },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.content,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  tabBar: { flexWrap: 'wrap', alignContent: 'center', minHeight: 76, rowGap: 0, columnGap: 10 },
  tabWords: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  wrapping: { flexWrap: 'wrap', minHeight: 0, rowGap: 0 },
  ownRow: { width: '100%' },
  words: { flexShrink: 1, flexGrow: 1 },
  side: { flexDirection: 'row', minWidth: sizes.target },
  right: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginLeft: 'auto',
  },
  arrow: { marginLeft: -10 },
});
