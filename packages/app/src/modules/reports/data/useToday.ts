import {MINUTE_MS, type CalendarDate} from '@erp/domain';
import {useSyncExternalStore} from 'react';
import {useWorkspace} from '../../../data';

function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, MINUTE_MS);
  return () => clearInterval(timer);
}

/** The workspace's today, for a screen that stays open overnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(everyMinute, useWorkspace().today);
}
