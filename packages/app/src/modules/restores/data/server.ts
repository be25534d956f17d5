import type {BackupState, SeriesList} from '@erp/domain';
import {
  useServerQuery,
  useStore,
  useWorkspace,
  type Loaded,
} from '../../../data';

/** Every screen's band shows it, and no step of a sale changes it. */
const BACKUPS_FRESH_MS = 60_000;

export function useBackupState(): Loaded<BackupState> {
  const enabled = useWorkspace().may('administer');
  return useServerQuery<BackupState>('/backups', undefined, {
    enabled,
    freshForMs: BACKUPS_FRESH_MS,
  });
}

/** Whatever raises a series during a review also changes the workspace. */
export function useSeries(enabled = true): Loaded<SeriesList> {
  return useServerQuery<SeriesList>('/number-series', undefined, {
    enabled,
    reads: ['workspaces', 'memberships', 'orders', 'invoices'],
  });
}

export function useServerWrite(): (
  method: 'POST' | 'PUT',
  path: string,
  body?: object,
) => Promise<unknown> {
  const store = useStore();
  return (method, path, body) =>
    store.online(remote => remote.call(method, path, {body}));
}
