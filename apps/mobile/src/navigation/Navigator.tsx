import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator, useDrawerStatus } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SideMenu } from '../components/frame/SideMenu';
import { TabBar } from '../components/frame/TabBar';
import { useIsWide } from '../hooks/common/useLayout';
import { useMe, useOptionalCompany } from '../hooks/common/useSession';
import { noteScreen } from '../services/device/crash-reports';
import { inertIf } from '../services/device/page';
import { colors, sizes } from '../theme';
import { SCREEN_AREAS } from './areas';
import { currentLink, go, linkScreens, navigationRef } from './go';
import { incomingLinks } from './incoming-links';
import { sceneFor } from './scene';

const entries = SCREEN_AREAS.flatMap(area => Object.entries(area.screens));
const screens = entries.map(([name, entry]) => ({ ...entry, name, Scene: sceneFor(entry) }));
const tabs = screens
  .flatMap(({ tab, ...screen }) => (tab ? [{ ...screen, ...tab }] : []))
  .sort((a, b) => a.order - b.order);

const linking = { ...incomingLinks, config: linkScreens(entries) };
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.canvas },
};

const Drawer = createDrawerNavigator();
const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

function TabScreens() {
  const wide = useIsWide();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        !wide && <TabBar tabs={tabs} current={state.routes[state.index]?.name} />
      }
    >
      {tabs.map(({ name, Scene }) => (
        <Tabs.Screen key={name} name={name} component={Scene} />
      ))}
    </Tabs.Navigator>
  );
}

function StackScreens() {
  const still = useReducedMotion() || Platform.OS === 'web';
  const wide = useIsWide();
  const underDrawer = useDrawerStatus() === 'open' && !wide;
  return (
    <View style={{ flex: 1 }} {...inertIf(underDrawer)}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={TabScreens} />
        {screens
          .filter(screen => !screen.tab)
          .map(({ name, form, Scene }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={Scene}
              options={{
                animation: still ? 'none' : form ? 'slide_from_bottom' : 'default',
                ...(form && { gestureEnabled: false }),
              }}
            />
          ))}
      </Stack.Navigator>
    </View>
  );
}

function fetchOfflineScreens() {
  for (const { tab, offline, load } of screens) if (tab || offline) load().catch(() => {});
}

/** An accountant starts among their clients, unless a link asked for something else. */
function openClients() {
  const { company } = (navigationRef.getCurrentRoute()?.params ?? {}) as { company?: string };
  if (currentLink() === '/' && !company) go.link('/clients');
}

export function Navigator() {
  const hasCompany = useOptionalCompany() !== undefined;
  const { companies } = useMe();
  const isOnlyAccountant = hasCompany && companies.every(({ role }) => role === 'accountant');
  const pinned = useIsWide() && hasCompany;
  useEffect(() => {
    const timer = Platform.OS === 'web' ? setTimeout(fetchOfflineScreens, 500) : undefined;
    return () => clearTimeout(timer);
  }, []);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => isOnlyAccountant && openClients()}
      onStateChange={() => noteScreen(navigationRef.getCurrentRoute()?.name ?? '')}
    >
      <Drawer.Navigator
        drawerContent={({ navigation }) => (
          <SideMenu tabs={pinned ? tabs : []} onClose={navigation.closeDrawer} />
        )}
        screenOptions={{
          headerShown: false,
          drawerType: pinned ? 'permanent' : 'front',
          drawerStyle: { width: sizes.drawer, maxWidth: '90%', borderRightColor: colors.hairline },
          overlayColor: colors.scrim,
          // The screen's edge belongs to the Back gesture.
          swipeEnabled: false,
        }}
      >
        <Drawer.Screen name="Stack" component={StackScreens} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
