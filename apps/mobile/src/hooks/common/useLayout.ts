import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { refreshAll } from '../../api/query-client';
import { sizes } from '../../theme';

export const useIsWide = () => useWindowDimensions().width >= sizes.wide;

/** A small phone or large text: things that stand side by side should stack. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}

/** Text near twice its size, or a page zoomed as much: even bars and headers must break into rows. */
export function useIsMagnified() {
  const { width, fontScale } = useWindowDimensions();
  return width < 300 || width / fontScale < 260;
}

export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refreshAll().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
