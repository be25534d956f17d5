import type {OrderEditing} from '@erp/client';
import {useEffect} from 'react';
import {AppState, Platform} from 'react-native';

/** Saves a draft at once when the app goes to the background, or the page is hidden or left. */
export function useSaveOnLeaving(editing: OrderEditing): void {
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => editing.flush());
    return () => listener.remove();
  }, [editing]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const save = (event: Event): void => {
      if (!editing.state.dirty || !editing.savesItself) return;
      void editing.flush();
      // A closing page does not wait for the database, so the browser asks first.
      event.preventDefault();
    };
    window.addEventListener('beforeunload', save);
    return () => window.removeEventListener('beforeunload', save);
  }, [editing]);
}
