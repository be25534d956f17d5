import {Observable} from '@erp/client';
import {useSyncExternalStore} from 'react';
import {watchAppUpdate} from '../device';

const update = new Observable({isReady: false});

watchAppUpdate(() => update.update({isReady: true}));

/** Whether a newer version of the web app has been downloaded. */
export function useIsUpdateReady(): boolean {
  return useSyncExternalStore(update.subscribe, update.get).isReady;
}
