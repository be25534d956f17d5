// What the user can do about a refused change, judged by its record as it now stands.
import {
  commandNamed,
  contentOf,
  editorsOf,
  fieldsOf,
  loadWhole,
  withEdit,
  type CommandName,
  type RecordReader,
  type Remedy,
  type Subject,
} from '@erp/domain';
import {pick} from 'es-toolkit';
import {fixesFor, type Fix} from './fixes';
import {
  isEdit,
  queueingOf,
  type Payload,
  type PendingChange,
} from './pending-change';
import {align} from './rules';

export type Remedies =
  | {situation: 'deleted'; canRecreate: boolean}
  | {situation: 'conflict'}
  | {
      situation: 'refused';
      isStored: boolean;
      fixes: Fix[];
      declared: Array<Remedy<Payload>>;
    };

export async function remediesFor(
  records: RecordReader,
  change: PendingChange,
): Promise<Remedies> {
  const {command, payload, entity, entityId, refusal} = change;
  const current = await loadWhole(records, entity, entityId);
  if (!current && !change.creates.includes(entityId)) {
    return {situation: 'deleted', canRecreate: recreation(change) !== null};
  }
  const isOutdated =
    refusal?.code === 'VERSION_CONFLICT' || asEdit(change) !== change;
  if (current && (isOutdated || !align(change, current as Subject))) {
    return {situation: 'conflict'};
  }
  return {
    situation: 'refused',
    isStored: current !== null,
    fixes: await fixesFor(records, change),
    declared:
      (refusal && queueingOf(command).remedies?.(refusal, payload)) ?? [],
  };
}

function inputOf(command: CommandName, fields: Payload): Payload {
  return pick(fields, fieldsOf(commandNamed(command)));
}

/** The change that makes a deleted record anew, as its user last saw it. */
export function recreation(change: PendingChange): PendingChange | null {
  const {base, entity, entityId} = change;
  const command = editorsOf(entity)?.create;
  if (!command || !base) {
    return null;
  }
  const edit = isEdit(change.command) ? change.payload : {};
  const payload = inputOf(
    command,
    withEdit({...base, ...contentOf(entity, base)}, edit),
  );
  const creates = [entityId, ...change.creates];
  return {
    ...change,
    command,
    payload,
    op: 'create',
    base: null,
    creates,
    revises: [],
  };
}

/** Where a colleague has made the same deleted record anew first, mine is an edit of theirs. */
export function asEdit(change: PendingChange): PendingChange {
  const {entity, entityId, refusal} = change;
  const editors = editorsOf(entity);
  if (change.command !== editors?.create || refusal?.code !== 'ID_TAKEN') {
    return change;
  }
  return {
    ...change,
    command: editors.edit,
    payload: inputOf(editors.edit, change.payload),
    op: 'update',
    creates: change.creates.filter(id => id !== entityId),
    revises: [entityId],
  };
}
