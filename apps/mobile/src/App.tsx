import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { queryClient } from './api/query-client';
import { Column } from './components/common/Layout';
import { Dialogs } from './components/common/overlays/Dialogs';
import { CrashGuard } from './components/frame/CrashGuard';
import { Logo } from './components/frame/Logo';
import { Toasts } from './components/frame/Toasts';
import { useStayCurrent } from './hooks/auth/useStayCurrent';
import { useLanguage } from './hooks/common/useFormat';
import { useScheduledNotices } from './hooks/device/useNotices';
import { Navigator } from './navigation/Navigator';
import { SignInScreen } from './screens/auth/SignInScreen';
import { startCrashReports } from './services/device/crash-reports';
import { followNotices } from './services/device/notices';
import { setPageLanguage } from './services/device/page';
import { watchPurchases } from './services/purchases';
import { restoreSession } from './services/session';
import { store, useAppState } from './store';
import { colors } from './theme';

startCrashReports();
followNotices();

function SignedIn() {
  useStayCurrent();
  useScheduledNotices();
  useEffect(watchPurchases, []);
  return <Navigator />;
}

function Root() {
  const userId = useAppState(state => state.session.me?.id);
  const language = useLanguage();
  const [start, setStart] = useState<{ error?: unknown }>();
  useEffect(() => setPageLanguage(language), [language]);
  useEffect(() => {
    restoreSession().then(
      () => setStart({}),
      (error: unknown) => setStart({ error }),
    );
  }, []);

  if (!start)
    return (
      <Column grow align="center" justify="center">
        <Logo />
      </Column>
    );
  return userId ? <SignedIn key={userId} /> : <SignInScreen failure={start.error} />;
}

export function App() {
  return (
    <GestureHandlerRootView style={styles.app}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <CrashGuard>
              <Root />
            </CrashGuard>
            <Dialogs />
            <Toasts />
          </SafeAreaProvider>
        </QueryClientProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, minWidth: 0, overflow: 'hidden', backgroundColor: colors.canvas },
});
