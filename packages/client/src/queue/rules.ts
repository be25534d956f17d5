import {
  commandNamed,
  contentOf,
  fieldsOf,
  keepMine,
  sameContent,
  WorkingSet,
  type Actor,
  type Change,
  type CommandName,
  type Content,
  type Instant,
  type RecordReader,
  type Subject,
  type Workspace,
} from '@erp/domain';
import {pick} from 'es-toolkit';
import {v7 as newId} from 'uuid';
import {
  isEdit,
  queueingOf,
  type Payload,
  type PendingChange,
} from './pending-change';

export interface ActorInWorkspace {
  workspace: Workspace;
  actor: Actor;
}

/** Runs a command's rule in memory. Movements are left out: devices keep none. */
export async function runRule(
  base: RecordReader,
  acting: ActorInWorkspace,
  name: CommandName,
  payload: Payload,
  now: Instant,
): Promise<{result: unknown; changes: Change[]}> {
  const records = new WorkingSet(base);
  const context = {...acting, records, now, newId, nextCount: () => null};
  const rule = queueingOf(name).foresee ?? commandNamed(name).run;
  const result = await rule(context, payload as never);
  const changes = records.changes();
  return {
    result,
    changes: changes.filter(change => change.collection !== 'movements'),
  };
}

export type Based = Pick<
  PendingChange,
  'command' | 'payload' | 'entity' | 'base' | 'keepsMine'
>;

/** Only what the edit changed, put onto their content, as far as the record still takes it. */
export function editOnto(
  {command, entity, payload, base}: Based,
  current: Subject,
  theirs: Content = contentOf(entity, current),
): Payload | null {
  const seen = base ?? current;
  const declared = commandNamed(command);
  // A PUT replaces the record, so it also carries what stays as they left it.
  const edit = {
    ...(declared.method === 'PUT' && pick(theirs, fieldsOf(declared))),
    ...keepMine(contentOf(entity, seen), payload, theirs),
  };
  const standing = {...current, ...theirs};
  const salvage = queueingOf(command).salvage?.(edit, standing, seen);
  return salvage ? salvage.savable : edit;
}

/**
 * The change as it applies to the record's current version; null if someone
 * else has changed the record. Contents decide, not version numbers: a
 * colleague's edit can take the very number that this device predicted.
 */
export function align<Each extends Based>(
  change: Each,
  current: Subject,
): Each | null {
  const {base, payload, entity: collection} = change;
  if (!base) {
    return change;
  }
  const unaltered = sameContent(collection, base, current);
  if (
    unaltered &&
    payload.baseVersion === current.version &&
    !change.keepsMine
  ) {
    return change;
  }
  if (!unaltered && !change.keepsMine) {
    return null;
  }
  const edit =
    !unaltered && isEdit(change.command)
      ? (editOnto(change, current) ?? payload)
      : payload;
  return {
    ...change,
    payload: {...edit, baseVersion: current.version},
    base: current,
    keepsMine: false,
  };
}
