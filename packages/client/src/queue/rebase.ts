import {
  NO_RECORDS,
  WorkingSet,
  type Change,
  type Collection,
  type RecordState,
} from '@erp/domain';
import {groupBy, isEqual} from 'es-toolkit';
import {plain} from '../database/statements';
import type {LocalDatabase} from '../database/local-database';
import type {Statement} from '../platform';
import type {PendingChange} from './pending-change';
import {queueStatements, readQueue} from './queue-table';
import {replay, type ReplayOptions} from './replay';
import {keepShadows, readShadows} from './shadows';

export interface Rebase extends ReplayOptions {
  /** Records from the server. With `wipe` they replace all that the device has. */
  arrived?: RecordState[];
  wipe?: boolean;
  editQueue?(queue: PendingChange[]): PendingChange[];
  statements?: Statement[];
  canWait?: boolean;
}

/** Puts records on a working set that has first read what they replace. */
async function replaceRecords(
  records: WorkingSet,
  states: RecordState[],
): Promise<void> {
  const groups = groupBy(states, state => state.collection);
  for (const [collection, group] of Object.entries(groups)) {
    await records.get(
      collection as Collection,
      group.map(state => state.id),
    );
  }
  records.apply(states);
}

/**
 * Makes the view the server's records with the queue on top, in one batch:
 * shadows back, arrived records in, remaining commands replayed.
 * The caller holds the write lock.
 */
export async function rebase(
  local: LocalDatabase,
  {
    arrived = [],
    wipe = false,
    editQueue,
    statements = [],
    canWait,
    ...options
  }: Rebase,
): Promise<void> {
  const server = new WorkingSet(wipe ? NO_RECORDS : local.records);
  const shadows = await readShadows(local);
  await replaceRecords(server, [...(wipe ? [] : shadows), ...arrived]);

  const before = await readQueue(local);
  const edited = editQueue?.(before) ?? before;
  const {overlay, queue} = await replay(server, edited, options);
  await replaceRecords(server, overlay);
  const changes: Change[] = server
    .changes()
    .filter(change => !isEqual(change.record, change.before));

  const queueEdits = queueStatements(before, queue);
  await local.write({
    wipe,
    canWait,
    changes,
    changesQueue: queueEdits.length > 0 || shadows.length !== overlay.length,
    statements: [
      plain('delete from shadows'),
      ...keepShadows(overlay),
      ...queueEdits,
      ...statements,
    ],
  });
}
