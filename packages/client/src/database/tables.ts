import type {Collection} from '@erp/domain';
import type {RecordTables} from '@erp/store';
import type {Generated} from 'kysely';

/** Every table of the device. An area adds its own by declaration merging. */
export interface DeviceTables extends RecordTables {
  /** The queue. `data` is the rest of a `PendingChange`, as JSON. */
  pending_changes: {
    position: Generated<number>;
    id: string;
    state: string;
    subject_id: string;
    data: string;
  };
  /** The server's copy of each record that a pending change has altered. */
  shadows: {collection: Collection; id: string; data: string | null};
  /** The server's last answers to reads that have no table here. */
  answers: {position: Generated<number>; key: string; data: string};
  /** What a user has begun that is no change yet, such as an order's packed counts. */
  unfinished_work: {key: string; data: string};
  /** Collections that the areas must follow afresh, after a migration. */
  due_refills: {collection: Collection};
  /** One row: how far this device has followed the server. */
  sync_position: {cursor: string | null; is_ready: number; is_complete: number};
}
