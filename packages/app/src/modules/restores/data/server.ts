import type {BackupState, SeriesList} from '@erp/domain';
import {
  useServerQuery,
  useStore,
  useWorkspace,
  type Loaded,
} from '../../../data';

export function useBackupState(): Loaded<BackupState> {
  const enabled = useWorkspace().may('administer');
  return useServerQuery<BackupState>('/backups', undefined, {enabled});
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
