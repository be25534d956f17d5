import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import {partition} from 'es-toolkit';
import type {Stage} from './module';
import type {RegisteredScreen, Registry} from './registry';

export const TABS = 'Tabs';
export const NOT_FOUND = 'NotFound';

export const existsAt = (screen: RegisteredScreen, stage: Stage): boolean =>
  (screen.stages ?? ['member']).includes(stage);

/** Where the app starts: on the tabs, or outside a workspace on the first screen that exists. */
export function homeOf(registry: Registry, stage: Stage): string {
  return stage === 'member'
    ? TABS
    : (registry.screens.find(screen => existsAt(screen, stage))?.name ?? TABS);
}

/** Whether a screen's URL lies under a section's, as `orders/:id` does under `orders`. */
export const isUnder = (
  screen: RegisteredScreen | undefined,
  section: RegisteredScreen,
): boolean => screen?.path.startsWith(`${section.path}/`) ?? false;

const pathsOf = (screens: RegisteredScreen[]): Record<string, string> =>
  Object.fromEntries(screens.map(screen => [screen.name, screen.path]));

export function linkingOf(
  registry: Registry,
  home: string,
): LinkingOptions<Record<string, NavigatorScreenParams<ParamListBase>>> {
  const [tabs, others] = partition(registry.screens, screen =>
    Boolean(screen.tab),
  );
  return {
    prefixes: [],
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const opened = state?.routes[1];
      const list =
        opened && tabs.find(tab => isUnder(registry.find(opened.name), tab));
      // Back from a record or a form that was opened by its URL leads to its list.
      return list
        ? {
            ...state,
            routes: [
              {name: TABS, state: {routes: [{name: list.name}]}},
              opened,
            ],
          }
        : state;
    },
    config: {
      // A screen opened by its URL has the start underneath, so Back leads somewhere.
      initialRouteName: home,
      screens: {
        [TABS]: {screens: pathsOf(tabs)},
        ...pathsOf(others),
        [NOT_FOUND]: '*',
      },
    },
  };
}
