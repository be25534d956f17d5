import {
  commandNamed,
  itemName,
  loadItems,
  type Change,
  type Collection,
  type CommandName,
  type RecordReader,
  type Subject,
} from '@erp/domain';
import type {Payload, PendingChange} from './pending-change';

type Target = {entity: Collection; entityId: string | undefined};

/** The record that a command is about, and whose version it carries. */
export function targetOf(name: CommandName, payload: Payload): Target {
  const [entity, id] =
    name === 'createInvoice'
      ? (['orders', payload.orderId] as const)
      : name === 'adjustStock'
        ? (['variants', payload.variantId] as const)
        : [commandNamed(name).collection, payload.id];
  return {entity, entityId: id as string | undefined};
}

export async function labelOf(
  records: RecordReader,
  {entity, entityId = ''}: Target,
  changes: Change[],
): Promise<string> {
  if (entity === 'variants') {
    const item = (await loadItems(records, [entityId])).get(entityId);
    return item ? itemName(item) : '';
  }
  const change = changes.find(({id}) => id === entityId);
  const record = (change?.record ?? change?.before) as Subject | undefined;
  if (record && 'contactId' in record) {
    const [contact] = await records.get('contacts', [record.contactId]);
    return [record.number, contact?.name].filter(Boolean).join(' · ');
  }
  return record && 'name' in record ? record.name : '';
}

export function footprintOf(
  name: CommandName,
  changes: Change[],
): Pick<PendingChange, 'op' | 'creates' | 'revises'> {
  const {method, path} = commandNamed(name);
  const onRecord = method === 'DELETE' ? 'delete' : 'update';
  return {
    op: path.includes(':id') ? onRecord : 'create',
    creates: changes.flatMap(({id, before}) => (before ? [] : id)),
    // Stock changes add up in any order, so they tie no commands together.
    revises: changes.flatMap(({id, before}) =>
      before && 'version' in before ? id : [],
    ),
  };
}
