import {useRun} from '../../../data';
import {useT} from '../../../shared';
import type {BulkAction} from './definition';

/** Archive for live rows, and Restore for archived ones. */
export function useArchiveActions<Row>(
  command: 'updateContact' | 'updateProduct',
  recordOf: (row: Row) => {id: string; version: number; archived: boolean},
): Array<BulkAction<Row>> {
  const t = useT();
  const run = useRun();
  return [true, false].map(archived => ({
    label: t(archived ? 'archive' : 'restore'),
    icon: archived ? 'archive-outline' : 'archive-arrow-up-outline',
    appliesTo: row => recordOf(row).archived !== archived,
    each(row: Row) {
      const {id, version} = recordOf(row);
      return run(command, {id, baseVersion: version, archived});
    },
  }));
}
