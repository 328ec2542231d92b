import Lock from 'lucide-react-native/icons/lock';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { lazy, Suspense, useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { CrashGuard } from '../components/frame/CrashGuard';
import { useMay, useMe, useOptionalCompany } from '../hooks/common/useSession';
import { companyChosen } from '../store/slices/session';
import { outOfReach } from '../theme';
import { go } from './go';
import type { Loader, ScreenEntry } from './screen-area';
import { ScreenKind } from './screen-kind';

const components = new Map<Loader, ComponentType>();

export function componentOf(load: Loader): ComponentType {
  const component = components.get(load) ?? lazy(load);
  components.set(load, component);
  return component;
}

/** Any link may name its company, as in `/taxes?company=<id>`. True while switching to it. */
function useLinkedCompany(focused: boolean) {
  const dispatch = useDispatch();
  const { company: named } = (useRoute().params ?? {}) as { company?: string };
  const activeId = useOptionalCompany()?.id;
  const other = useMe().companies.find(({ id }) => id === named && id !== activeId)?.id;
  useEffect(() => {
    if (other && focused) dispatch(companyChosen(other));
  }, [other, focused, dispatch]);
  return other !== undefined && focused;
}

function Gate({
  entry: { needs, withoutCompany },
  children,
}: {
  entry: ScreenEntry;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const company = useOptionalCompany();
  const allowed = useMay(needs ?? 'read');
  const lost = !company && !withoutCompany;
  const focused = useIsFocused();
  const switching = useLinkedCompany(focused);
  useEffect(() => {
    // A child's effect runs before the navigator around it is ready.
    const timer = lost && focused ? setTimeout(() => go.link('/setup')) : undefined;
    return () => clearTimeout(timer);
  }, [lost, focused]);

  if (lost || switching) return null;
  if (allowed || !company) return children;
  return (
    <Screen title="">
      <EmptyState
        icon={Lock}
        title={t('noAccess.title')}
        hint={t(
          company.pausedBy
            ? 'noAccess.paused'
            : needs === 'manage'
              ? 'noAccess.owner'
              : 'noAccess.readOnly',
        )}
      />
    </Screen>
  );
}

/** Wraps an area's screen in what every screen needs: loading, access and a way on after a crash. */
export function sceneFor(entry: ScreenEntry): ComponentType {
  const Content = componentOf(entry.load);
  return function Scene() {
    const covered = !useIsFocused();
    const companyId = useOptionalCompany()?.id;
    return (
      <ScreenKind value={entry.tab ? 'tab' : entry.form ? 'form' : 'detail'}>
        <View
          style={[styles.fill, covered && outOfReach]}
          key={entry.withoutCompany ? null : companyId}
        >
          <CrashGuard>
            <Gate entry={entry}>
              <Suspense
                fallback={
                  <Screen title="">
                    <Skeleton />
                  </Screen>
                }
              >
                <Content />
              </Suspense>
            </Gate>
          </CrashGuard>
        </View>
      </ScreenKind>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
