import type {InitialState} from '@react-navigation/native';
import {useState} from 'react';
import {Platform} from 'react-native';
import {useSession} from '../data';
import {homeOf, linkingOf, TABS} from './linking';
import type {Stage} from './module';
import type {Registry} from './registry';

/** Who is in which workspace. The screens start afresh whenever that changes, so nothing of the last one stays. */
interface Seat {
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

export function useSeat(registry: Registry): Seat {
  const session = useSession();
  const store = session.store ?? session.held;
  const stage = store ? 'member' : session.stage;
  const key = store?.name ?? session.user?.id ?? 'guest';
  const [seat, setSeat] = useState<Omit<Seat, 'stage'>>(() => ({
    key,
    waiting: stage === 'member' ? undefined : workspacePageInUrl(registry),
  }));
  if (seat.key === key) return {...seat, stage};

  const home = {routes: [{name: homeOf(registry, stage)}]};
  const next =
    stage === 'member'
      ? {key, initialState: seat.waiting ?? home}
      : {key, initialState: home, waiting: seat.waiting};
  setSeat(next);
  return {...next, stage};
}
