import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMagnified, usePullToRefresh } from '../../hooks/common/useLayout';
import { ScreenKind } from '../../navigation/screen-kind';
import { colors, sizes, space } from '../../theme';
import { StatusStrip } from '../frame/StatusStrip';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { Scroller } from './Scroller';

interface Props extends HeaderProps {
  children?: ReactNode;
  /** A row that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as `PagedList` does. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
}

/** Header, content and footer, clear of the notch and the keyboard. Children stand 12 apart. */
export function Screen({ children, footer, scroll = true, scrollRef, testID, ...header }: Props) {
  const insets = useSafeAreaInsets();
  const kind = useContext(ScreenKind);
  const pull = usePullToRefresh();
  const magnified = useIsMagnified();
  const bottom = kind === 'tab' ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <StatusStrip />
      <ScreenHeader {...header} />
      <View role="main" style={styles.body}>
        {scroll ? (
          <Scroller
            ref={scrollRef}
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={[
              styles.column,
              styles.content,
              { paddingBottom: space.xxl + (footer ? 0 : bottom) },
            ]}
            refreshControl={
              kind === 'form' || Platform.OS === 'web' ? undefined : <RefreshControl {...pull} />
            }
          >
            {children}
          </Scroller>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[styles.column, styles.footerRow, magnified && styles.wrapping]}>
            {footer}
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  body: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  content: { gap: space.md, padding: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
  wrapping: { flexWrap: 'wrap' },
  footerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
