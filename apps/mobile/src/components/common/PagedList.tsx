import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError, isUnanswered } from '../../api/errors';
import type { PagedQuery } from '../../hooks/common/useApiQuery';
import { useIsWide, usePullToRefresh } from '../../hooks/common/useLayout';
import { sizes, space } from '../../theme';
import { Banner } from './Banner';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list: search, filters, a summary. Its parts stand 12 apart. */
  header?: ReactNode;
  empty: ReactNode;
}

/** A long list that loads as it scrolls. Put it in `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
}: Props<Item>) {
  const { t } = useTranslation();
  const pull = usePullToRefresh();
  // In a wide window the list reaches past the centred column, so that the wheel works beside it.
  const { width } = useWindowDimensions();
  const beside = Math.max(0, (width - (useIsWide() ? sizes.drawer : 0) - sizes.content) / 2);
  const { bottom } = useSafeAreaInsets();
  const failed = query.data !== undefined && query.error && !isUnanswered(query.error);
  return (
    <FlashList
      style={{ marginHorizontal: -beside }}
      contentContainerStyle={{ paddingHorizontal: beside }}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      data={query.items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      // A record that was just saved must come into view at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS !== 'web' && pull)}
      ListHeaderComponent={
        <View style={[styles.header, (!!header || failed) && styles.item]}>
          {header}
          {failed && (
            <Banner
              tone="warning"
              message={describeError(query.error)}
              action={{ label: t('retry'), onPress: query.refetch }}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.item, { paddingBottom: space.xxl + bottom }]}>
          {query.loadingMore && <Skeleton cards={1} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.lg },
  item: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
