import {useIsWide} from '@erp/ui';
import {
  CommonActions,
  NavigationContainerRefContext,
  NavigationContext,
  StackActions,
  type NavigationAction,
  type NavigationProp,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import {useContext, useMemo} from 'react';
import {TABS} from './linking';
import type {RouteName, Routes} from './module';
import {useRegistry, type Registry} from './registry';
import {InPaneContext, selecting, selectionOf, type Params} from './selection';

type Target<N extends RouteName> = object extends Routes[N]
  ? [name: N, params?: Routes[N]]
  : [name: N, params: Routes[N]];

interface AppNavigation {
  /** Opens a screen: on top of this one, as its tab, or beside the list that it belongs to. */
  navigate<N extends RouteName>(...target: Target<N>): void;
  /** Opens a screen in place of this one, as after saving a form. If it lies just underneath, goes back to it. */
  replace<N extends RouteName>(...target: Target<N>): void;
  /** Leaves this screen, or closes the detail beside a list. */
  goBack(): void;
  /** Changes this screen's parameters, and with them its URL. */
  setParams<N extends RouteName>(params: Partial<Routes[N]>): void;
}

type Navigator = Pick<
  NavigationProp<ParamListBase>,
  'dispatch' | 'getState' | 'canGoBack'
>;
type AnyRoute = Route<string> & {
  state?: {index?: number; routes: readonly object[]};
};

const paramsOf = (route: AnyRoute | undefined): Params =>
  (route?.params ?? {}) as Params;

function innermost(route: AnyRoute | undefined): AnyRoute | undefined {
  return route?.state
    ? innermost(route.state.routes[route.state.index ?? 0] as AnyRoute)
    : route;
}

function openAction(
  registry: Registry,
  name: string,
  params?: object,
): NavigationAction {
  return registry.find(name)?.tab
    ? CommonActions.navigate(
        TABS,
        {screen: name, params: params ?? {}},
        {pop: true},
      )
    : CommonActions.navigate(name, params);
}

function createNavigation(
  navigator: Navigator,
  registry: Registry,
  wide: boolean,
  inPane: boolean,
): AppNavigation {
  const routeAt = (depth: number): AnyRoute | undefined => {
    const state = navigator.getState();
    return innermost(state?.routes[state.index - depth]);
  };
  const showsBeside = (list: AnyRoute | undefined, name: string): boolean =>
    wide && list !== undefined && registry.find(list.name)?.detail === name;
  const select = (detail: Params | undefined): void =>
    navigator.dispatch(
      CommonActions.setParams(selecting(detail, paramsOf(routeAt(0)))),
    );

  function navigate(name: string, params?: Params): void {
    const here = routeAt(0);
    if (showsBeside(here, name)) return select(params);
    // Another record on the same screen, such as a backorder, goes on top, so that Back returns.
    const another = here?.name === name && paramsOf(here).id !== params?.id;
    navigator.dispatch(
      another
        ? StackActions.push(name, params)
        : openAction(registry, name, params),
    );
  }

  function replace(name: string, params?: Params): void {
    if (
      inPane ||
      registry.find(name)?.tab ||
      navigator.getState()?.type !== 'stack'
    )
      return navigate(name, params);
    const below = routeAt(1);
    if (below && showsBeside(below, name)) {
      const listParams = {
        ...paramsOf(below),
        ...selecting(params, paramsOf(below)),
      };
      return navigator.dispatch(
        registry.find(below.name)?.tab
          ? openAction(registry, below.name, listParams)
          : StackActions.popTo(below.name, listParams),
      );
    }
    const isBelow = below?.name === name && paramsOf(below).id === params?.id;
    navigator.dispatch(
      isBelow
        ? StackActions.popTo(name, params)
        : StackActions.replace(name, params),
    );
  }

  return {
    navigate,
    replace,
    goBack() {
      if (inPane) select(undefined);
      else if (navigator.canGoBack())
        navigator.dispatch(CommonActions.goBack());
    },
    setParams(params: Params) {
      if (inPane) select({...selectionOf(paramsOf(routeAt(0))), ...params});
      else navigator.dispatch(CommonActions.setParams(params));
    },
  } as AppNavigation;
}

/** Works in screens, their sheets, and app-wide overlays. The result is stable between renders. */
export function useAppNavigation(): AppNavigation {
  const screen = useContext(NavigationContext);
  const root = useContext(NavigationContainerRefContext);
  const registry = useRegistry();
  const wide = useIsWide();
  const inPane = useContext(InPaneContext);
  return useMemo(
    () =>
      createNavigation((screen ?? root) as Navigator, registry, wide, inPane),
    [screen, root, registry, wide, inPane],
  );
}
