import {
  createNavigationContainerRef,
  getStateFromPath,
  StackActions,
  useRoute,
  type NavigationState,
  type ParamListBase,
  type PartialState,
  type PathConfigMap,
} from '@react-navigation/native';
import type { ScreenEntry, ScreenName, Screens } from './screen-area';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

// The navigator is drawer → stack → tabs. It hands its screens over when it loads, because the
// areas' own files import this one.
let entries: [string, ScreenEntry][] = [];

export function linkScreens(all: [string, ScreenEntry][]) {
  entries = all;
  return linkConfig();
}

function linkConfig() {
  const paths = (tabs: boolean) =>
    Object.fromEntries(
      entries
        .filter(([, { tab }]) => !!tab === tabs)
        .map(([name, { path }]) => [name, path.slice(1)]),
    );
  const screens = {
    Stack: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: paths(true) }, ...paths(false) },
    },
  };
  return { screens: screens as PathConfigMap<ParamListBase> };
}

const stateOf = (link: string) => getStateFromPath(link, linkConfig());

function screenAt(
  state?: PartialState<NavigationState>,
): { name: string; params?: object } | undefined {
  const route = state?.routes.at(-1);
  return route?.state ? screenAt(route.state) : route;
}

export const canOpen = (link: string) => stateOf(link) !== undefined;

function open(name: string, params: object | undefined, how: 'push' | 'replace' | 'popTo') {
  const current = navigationRef.getCurrentRoute();
  if (entries.some(([one, { tab }]) => one === name && tab)) {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
  } else if (
    how !== 'push' ||
    current?.name !== name ||
    JSON.stringify(current.params) !== JSON.stringify(params)
  ) {
    navigationRef.dispatch(StackActions[how](name, params));
  }
}

type To = {
  [Name in ScreenName]: undefined extends Screens[Name]
    ? [name: Name, params?: Screens[Name]]
    : [name: Name, params: Screens[Name]];
}[ScreenName];

export const go = {
  to: (...[name, params]: To) => open(name, params, 'push'),
  /** Takes the present screen's place, so that Back skips it. */
  replace: (...[name, params]: To) => open(name, params, 'replace'),
  /** Goes back to that screen if it is underneath, and replaces the present one if not. */
  backTo: (...[name, params]: To) => open(name, params, 'popTo'),
  back: () => (navigationRef.canGoBack() ? navigationRef.goBack() : go.restart('/')),
  /** Opens a link such as `/documents/<id>`: the way into another area. */
  link(link: string, { replace = false } = {}) {
    const screen = screenAt(stateOf(link));
    if (screen) open(screen.name, screen.params, replace ? 'replace' : 'push');
  },
  /** Closes every screen and opens the link. */
  restart(link: string) {
    const state = stateOf(link) ?? stateOf('/');
    if (state) navigationRef.resetRoot(state);
  },
};

export const useParams = <Name extends ScreenName>() =>
  (useRoute().params ?? {}) as NonNullable<Screens[Name]>;

/** The link pattern of the screen in front. */
export function currentLink() {
  const name = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
  return entries.find(([one]) => one === name)?.[1].path ?? '';
}
