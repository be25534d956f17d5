import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {ConfirmSheet} from '@erp/ui';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {useT} from '../i18n/language';

export interface LeaveGuard {
  /** The question. Render it anywhere in the screen. */
  sheet: ReactElement;
  /** Call it after saving, just before navigating away. */
  release: () => void;
}

/** Asks before a form with unsaved changes is left: by Back, a gesture, the rail, or the browser's Back and reload. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const t = useT();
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
      <ConfirmSheet
        visible={wanted !== undefined}
        tone="error"
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        cancelLabel={t('unsaved.keep')}
        confirmLabel={t('unsaved.discard')}
        onClose={() => setWanted(undefined)}
        onConfirm={() => {
          setWanted(undefined);
          if (wanted) navigation.dispatch(wanted);
        }}
      />
    ),
  };
}
