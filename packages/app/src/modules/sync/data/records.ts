import {recordName, type Collection, type Content} from '@erp/domain';
import {useQueueQuery, useStore} from '../../../data';
import {useT} from '../../../shared';
import {useRegistry, type RecordDisplay} from '../../../shell';

/** What the module that owns a kind of record declares about it. */
export function useRecordDisplay(): (entity: Collection) => RecordDisplay {
  const {modules} = useRegistry();
  return entity =>
    modules.map(({records}) => records?.[entity]).find(Boolean) ?? {};
}

/** Empty while it loads, and null if nothing is referred to. */
export function useRecordName(
  collection: Collection | undefined,
  id: unknown,
): string | null {
  const t = useT('sync');
  const {records} = useStore().local;
  const refers = collection !== undefined && typeof id === 'string';
  const {data = ''} = useQueueQuery(
    refers ? ['name', collection, id] : ['name'],
    async () => (refers ? recordName(records, collection, id) : null),
  );
  return refers ? (data ?? t('conflict.unknown')) : null;
}

/** The name of a part that refers to no variant. */
export function ownNameOf({options, description, name, sku}: Content): string {
  return (
    Object.values(options ?? {}).join(' / ') ||
    String(description ?? name ?? sku ?? '')
  );
}

/** The name of a part of a record, such as a line or a variant. */
export function usePartName(part: Content = {}): string {
  return useRecordName('variants', part.variantId) ?? ownNameOf(part);
}
