import type {InitialState} from '@react-navigation/native';
import {useState} from 'react';
import {Platform} from 'react-native';
import {useSession} from '../data';
import {homeOf, linkingOf, TABS} from './linking';
import type {Stage} from './module';
import type {Registry} from './registry';

/** Who is in which workspace. The screens start afresh whenever that changes, so nothing of the last one stays. */
interface NavigationStart {
  key: string;
  stage: Stage;
  /** Undefined at first, when the URL decides. */
  initialState?: InitialState;
  /** The page that was asked for before a workspace was open. */
  waiting?: InitialState;
}

function workspacePageInUrl(registry: Registry): InitialState | undefined {
  if (Platform.OS !== 'web') return undefined;
  const {getStateFromPath, config} = linkingOf(registry, TABS);
  const state = getStateFromPath?.(
    window.location.pathname + window.location.search,
    config,
  );
  return state?.routes.every(route => !registry.find(route.name)?.stages)
    ? state
    : undefined;
}

export function useNavigationStart(registry: Registry): NavigationStart {
  const session = useSession();
  const store = session.store ?? session.held;
  const stage = store ? 'member' : session.stage;
  const key = store?.name ?? session.user?.id ?? 'guest';
  const [start, setStart] = useState<Omit<NavigationStart, 'stage'>>(() => ({
    key,
    waiting: stage === 'member' ? undefined : workspacePageInUrl(registry),
  }));
  if (start.key === key) return {...start, stage};

  const home = {routes: [{name: homeOf(registry, stage)}]};
  const next =
    stage === 'member'
      ? {key, initialState: start.waiting ?? home}
      : {key, initialState: home, waiting: start.waiting};
  setStart(next);
  return {...next, stage};
}
