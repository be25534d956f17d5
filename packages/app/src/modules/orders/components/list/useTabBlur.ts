import {useNavigationState, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Calls back when another tab is chosen, but not when a screen opens on top of this one. */
export function useTabBlur(onBlur: () => void): void {
  const {key} = useRoute();
  const chosen = useNavigationState(
    state => state.routes[state.index]?.key === key,
  );
  const leave = useEffectEvent(onBlur);
  useEffect(() => {
    if (!chosen) leave();
  }, [chosen]);
}
