// What the user can do about a refused change.
import {
  commandNamed,
  contentOf,
  fieldsOf,
  nameOfCommand,
  withEdit,
  type RecordReader,
} from '@erp/domain';
import {pick, union} from 'es-toolkit';
import {queueingOf, type PendingChange} from './pending-change';

/** The paths in the payload that the refusal blames. */
export async function faultyFields(
  records: RecordReader,
  {refusal, payload, command}: PendingChange,
): Promise<string[]> {
  const blamed =
    refusal && (await queueingOf(command).blames?.(refusal, payload, records));
  return union(Object.keys(refusal?.fields ?? {}), blamed ?? []);
}

/** For an edit of a record that a colleague has deleted: the change that makes it anew. */
export function recreation(change: PendingChange): PendingChange | null {
  const {base, refusal, entity, entityId} = change;
  const command = nameOfCommand(queueingOf(change.command).createdBy);
  if (!command || !base || refusal?.code !== 'NOT_FOUND') {
    return null;
  }
  const mine = withEdit({...base, ...contentOf(entity, base)}, change.payload);
  const payload = pick(mine, fieldsOf(commandNamed(command)));
  const creates = [entityId, ...change.creates];
  return {...change, command, payload, op: 'create', base: null, creates};
}
