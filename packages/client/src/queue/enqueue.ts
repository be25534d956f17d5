import {
  commandNamed,
  fieldsOf,
  loadSubject,
  nameOfCommand,
  recordName,
  versionConflict,
  WorkingSet,
  type Change,
  type CommandName,
  type RecordReader,
  type Subject,
} from '@erp/domain';
import {isUndefined, omitBy, pick} from 'es-toolkit';
import {v7 as newId} from 'uuid';
import type {LocalDatabase} from '../database/local-database';
import type {Reader} from '../database/query';
import {nextStamp} from '../sync/clock';
import {footprintOf, targetOf} from './describe';
import {
  isEdit,
  queueingOf,
  type Payload,
  type PendingChange,
} from './pending-change';
import {release} from './queue-edits';
import {append, readQueue, rewrite} from './queue-table';
import {rebase} from './rebase';
import type {ReplayOptions} from './replay';
import {align, runRule, type Based} from './rules';
import {keepShadows} from './shadows';

/** The command, with the version of its record that the user saw and the one that stands. */
export async function basedOn(
  records: RecordReader,
  workspaceId: string,
  command: CommandName,
  payload: Payload,
  seen?: Subject,
): Promise<Based & {current: Subject | null}> {
  const {entity, entityId} = targetOf(command, payload, workspaceId);
  const current = entityId
    ? await loadSubject(records, entity, entityId)
    : null;
  const {baseVersion = current?.version} = payload;
  const unversioned =
    queueingOf(command).effect === 'addition' &&
    payload.baseVersion === undefined;
  if (!current || baseVersion === undefined || unversioned) {
    return {command, entity, payload, base: null, current};
  }
  const base = seen ?? (baseVersion === current.version ? current : null);
  return {command, entity, payload: {...payload, baseVersion}, base, current};
}

/** A draft saves itself as it is typed, so its run of unsent edits is one change. */
async function draftBeingTyped(
  reader: Reader,
  {command, entityId, base}: PendingChange,
): Promise<PendingChange | null> {
  const {savesAsTyped, createdBy} = queueingOf(command);
  if (!base || !savesAsTyped?.(base)) {
    return null;
  }
  const [last] = await readQueue(reader, {last: true});
  return last?.state === 'queued' &&
    last.entityId === entityId &&
    [command, nameOfCommand(createdBy)].includes(last.command)
    ? last
    : null;
}

async function joinEdits(
  local: LocalDatabase,
  earlier: PendingChange,
  later: PendingChange,
  edited: Subject,
): Promise<Subject> {
  const {baseVersion, ...edits} = later.payload;
  const taken = pick(edits, fieldsOf(commandNamed(earlier.command)));
  const payload = {...earlier.payload, ...omitBy(taken, isUndefined)};
  const before = later.base as Subject & Payload;
  // The server will see one command, and so count one version.
  const record = {
    ...edited,
    ...pick(before, ['version', 'updatedAt', 'timeline']),
  } as Subject;
  const changes = [
    {collection: later.entity, id: record.id, record, before} as Change,
  ];
  await local.write({
    changes,
    changesQueue: true,
    statements: [
      ...keepShadows(changes),
      rewrite({...earlier, payload, label: later.label}),
    ],
  });
  return record;
}

/** The user is working on a record that has refused changes. */
function queueAfterRefused(
  queue: PendingChange[],
  change: PendingChange,
): PendingChange[] {
  const isAside = (each: PendingChange): boolean =>
    each.entityId === change.entityId &&
    (each.state === 'refused' || each.state === 'waiting');
  // A step on a record is taken only once, so doing it anew settles a refused one.
  const redone = queue.find(
    each =>
      isAside(each) &&
      each.state === 'refused' &&
      each.command === change.command &&
      queueingOf(each.command).effect === 'step',
  );
  const seen = queue.map(each =>
    isAside(each) && !isEdit(each.command) ? {...each, keepsMine: true} : each,
  );
  return redone ? release(seen, redone.id, change) : [...seen, change];
}

/**
 * Runs an admitted command on the view and queues it, in one batch whose size
 * does not depend on the queue's. The caller holds the write lock.
 */
export async function enqueue(
  local: LocalDatabase,
  options: ReplayOptions,
  command: CommandName,
  input: Payload,
  seen?: Subject,
): Promise<unknown> {
  const records = new WorkingSet(local.records);
  const workspaceId = options.acting.workspace.id;
  const createdAt = await nextStamp(local);
  const takesMoment = fieldsOf(commandNamed(command)).includes('at');
  const {current, ...asked} = await basedOn(
    records,
    workspaceId,
    command,
    takesMoment ? {...input, at: input.at ?? createdAt} : input,
    seen,
  );
  const based = current ? align(asked, current) : asked;
  if (!based) {
    throw versionConflict(current);
  }
  const {result, changes} = await runRule(
    records,
    options.acting,
    command,
    based.payload,
    createdAt,
  );
  const {pin} = commandNamed(command);
  const payload: Payload =
    pin?.(based.payload as never, result as never) ?? based.payload;
  const {entity, entityId} = targetOf(command, payload, workspaceId);
  const after = new WorkingSet(records);
  after.apply(changes.filter(each => each.record));
  const change: PendingChange = {
    ...based,
    ...footprintOf(command, changes),
    id: newId(),
    state: 'queued',
    payload,
    createdAt,
    entityId,
    label: (await recordName(after, entity, entityId)) ?? '',
  };

  const draft = await draftBeingTyped(local, change);
  if (draft) {
    return joinEdits(local, draft, change, result as Subject);
  }
  const aside = await readQueue(local, {
    entityId,
    states: ['refused', 'waiting'],
  });
  if (aside.length > 0) {
    const editQueue = (queue: PendingChange[]): PendingChange[] =>
      queueAfterRefused(queue, change);
    await rebase(local, {...options, editQueue});
  } else {
    await local.write({
      changes,
      changesQueue: true,
      statements: [...keepShadows(changes), append(change)],
    });
  }
  return result;
}
