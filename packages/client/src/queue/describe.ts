import {commandNamed, type Change, type CommandName} from '@erp/domain';
import {queueingOf, type Payload, type PendingChange} from './pending-change';

/** The record that a command is about, and whose version it carries. Its id is empty until it has one. */
export function targetOf(
  name: CommandName,
  payload: Payload,
  workspaceId: string,
): Pick<PendingChange, 'entity' | 'entityId'> {
  const [entity, entityId] = queueingOf(name).about?.(payload, workspaceId) ?? [
    commandNamed(name).collection,
    String(payload.id ?? ''),
  ];
  return {entity, entityId};
}

function versionOf(record: Change['record']): number | null {
  return record && 'version' in record ? record.version : null;
}

export function footprintOf(
  name: CommandName,
  changes: Change[],
): Pick<PendingChange, 'op' | 'creates' | 'revises'> {
  const {method, path} = commandNamed(name);
  const addsUp = queueingOf(name).effect === 'addition';
  const onRecord = method === 'DELETE' ? 'delete' : 'update';
  // A payment on the account settles whatever is open when it arrives.
  const findsItsOwnWay = queueingOf(name).booksMoney && !path.includes(':id');
  return {
    op: path.includes(':id') ? onRecord : 'create',
    creates: changes.flatMap(({id, before}) => (before ? [] : id)),
    // Stock changes and photos add up in any order, so they tie no commands together.
    revises: changes.flatMap(({id, before, record}) => {
      const version = versionOf(before);
      const isKept = addsUp && version === versionOf(record);
      return version === null || isKept || findsItsOwnWay ? [] : id;
    }),
  };
}
