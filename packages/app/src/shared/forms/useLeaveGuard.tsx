import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {DiscardSheet} from './DiscardSheet';

interface LeaveGuard {
  /** The question. Render it anywhere in the screen. */
  sheet: ReactElement;
  /** Call it after saving, just before navigating away. */
  release: () => void;
}

/** Asks before a form with unsaved changes is left: by Back, a gesture, the rail, or the browser's Back and reload. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [wanted, setWanted] = useState<NavigationAction>();

  usePreventRemove(dirty, ({data}) =>
    released.current
      ? navigation.dispatch(data.action)
      : setWanted(data.action),
  );

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    released.current = false;
    const warn = (event: Event): void => {
      if (!released.current) event.preventDefault();
    };
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [dirty]);

  return {
    release: () => {
      released.current = true;
    },
    sheet: (
      <DiscardSheet
        visible={wanted !== undefined}
        onClose={() => setWanted(undefined)}
        onConfirm={() => {
          setWanted(undefined);
          if (wanted) navigation.dispatch(wanted);
        }}
      />
    ),
  };
}
