import {Observable} from '@erp/client';
import {useSyncExternalStore} from 'react';
import {watchAppUpdate} from '../device';

const update = new Observable<{apply: (() => void) | null}>({apply: null});

watchAppUpdate(apply => update.update({apply}));

/** What switches to a newer version of the web app, once one is ready. */
export function useAppUpdate(): (() => void) | null {
  return useSyncExternalStore(update.subscribe, update.get).apply;
}
