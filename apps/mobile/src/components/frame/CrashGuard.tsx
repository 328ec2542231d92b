import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import i18next from 'i18next';
import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { go, navigationRef } from '../../navigation/go';
import { reportCrash } from '../../services/device/crash-reports';
import { reloadPage } from '../../services/device/page';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';

/** Catches a fault in what it holds, reports it, and offers a way on. */
export class CrashGuard extends Component<
  { children: ReactNode; quiet?: boolean },
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: Error) {
    reportCrash(error);
  }

  // A browser never asks twice for code that failed to load, so it needs a fresh page.
  retry = () => (Platform.OS === 'web' ? reloadPage() : this.setState({ crashed: false }));

  render() {
    if (!this.state.crashed) return this.props.children;
    if (this.props.quiet) return null;
    return (
      <Column grow align="center" justify="center" gap="none" testID="crashed">
        <EmptyState
          icon={LifeBuoy}
          title={i18next.t('crash.title')}
          hint={i18next.t('crash.hint')}
          action={{ label: i18next.t('retry'), onPress: this.retry }}
        />
        {navigationRef.isReady() && navigationRef.canGoBack() && (
          <Button variant="plain" label={i18next.t('goBack')} onPress={go.back} />
        )}
      </Column>
    );
  }
}
