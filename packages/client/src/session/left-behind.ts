import {recordName, type Workspace} from '@erp/domain';
import {difference, union, uniq} from 'es-toolkit';
import {LocalDatabase} from '../database/local-database';
import type {Platform} from '../platform';
import {idsIn, type PendingChange} from '../queue/pending-change';
import {readQueue, UNSENT} from '../queue/queue-table';
import {databaseName} from './device-files';

/** The unsent changes of a workspace that their user has been removed from. */
export interface LeftBehind {
  file: string;
  /** Missing if the first sync had not brought it. */
  workspace: Workspace | undefined;
  changes: PendingChange[];
  /** The names of the contacts and variants that they mention, by id. */
  names: Map<string, string>;
}

async function readLeftBehind(
  platform: Platform,
  file: string,
  workspaceId: string,
): Promise<LeftBehind> {
  const local = await LocalDatabase.open(platform, file);
  try {
    const {records} = local;
    const [workspace] = await records.get('workspaces', [workspaceId]);
    const changes = await readQueue(local, {states: UNSENT});
    const names = new Map<string, string>();
    for (const id of uniq(changes.flatMap(change => idsIn(change.payload)))) {
      const name =
        (await recordName(records, 'variants', id)) ??
        (await recordName(records, 'contacts', id));
      if (name) {
        names.set(id, name);
      }
    }
    return {file, workspace, changes, names};
  } finally {
    await local.close();
  }
}

/**
 * Erases the files of workspaces that the user no longer belongs to, unless they
 * hold unsent changes. The ids outlast a sign-out, since a removal may come after it.
 */
export async function findLeftBehind(
  platform: Platform,
  {server, userId}: {server: string; userId: string},
  workspaces: Workspace[],
  earlier: Workspace[] = [],
): Promise<LeftBehind[]> {
  const key = `workspaces ${databaseName(server, userId, '')}`;
  const stored = await platform.keystore.get(key);
  const known = union(
    JSON.parse(stored ?? '[]') as string[],
    earlier.map(({id}) => id),
  );
  const kept = workspaces.map(({id}) => id);
  const found: LeftBehind[] = [];
  for (const id of difference(known, kept)) {
    const left = await readLeftBehind(
      platform,
      databaseName(server, userId, id),
      id,
    );
    if (left.changes.length > 0) {
      found.push(left);
      kept.push(id);
    } else {
      await platform.databases.remove(left.file);
    }
  }
  if (JSON.stringify(kept) !== stored) {
    await platform.keystore.set(key, JSON.stringify(kept));
  }
  return found;
}
