import { companyRoutes } from '@haler/contract/companies';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { queryClient } from '../../api/query-client';
import { syncWaiting } from '../../services/offline/sync';
import { reloadUser } from '../../services/session';
import { store } from '../../store';
import { connectionSeen } from '../../store/slices/connection';
import { useApiQuery } from '../common/useApiQuery';
import { useAllWaiting } from '../common/useOffline';
import { useOnline } from '../common/useSession';

// Our own calls show whether the server answers; the library's test would ask Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Follows the connection and the user's account, and sends waiting work when it can. */
export function useStayCurrent() {
  const online = useOnline();
  // A new draft needs the company's details, also with no connection.
  useApiQuery(companyRoutes.get);
  const hasWaiting = useAllWaiting()?.some(item => !item.problem) ?? false;
  // While the server is out of reach, this is also the call that finds it again.
  const { refetch } = useQuery({
    queryKey: ['me'],
    queryFn: reloadUser,
    refetchInterval: online ? false : 4000,
  });

  useEffect(() => {
    const focus = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) store.dispatch(connectionSeen(false));
      else if (!store.getState().connection.online) void refetch();
    });
    return () => {
      focus.remove();
      stopWatching();
    };
  }, [refetch]);

  useEffect(() => {
    if (online) return;
    // Only what is stale: reloading everything would never end while a single call keeps failing.
    return () =>
      void (
        store.getState().connection.online &&
        queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })
      );
  }, [online]);

  useEffect(() => {
    if (!online || !hasWaiting) return;
    void syncWaiting();
    const timer = setInterval(() => void syncWaiting(), 15_000);
    return () => clearInterval(timer);
  }, [online, hasWaiting]);
}
