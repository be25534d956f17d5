import type {Change, RecordReader} from '@erp/domain';
import type {Thrift} from '@erp/store';

/**
 * The server looks for a variant's sales only to learn whether it may be deleted,
 * and one whose stock has moved may not. So the everyday sale needs no links.
 */
export async function sparedLinks(
  records: RecordReader,
  changes: Change[],
): Promise<Thrift['sparesLink']> {
  const sales = new Set<unknown>();
  const variantIds: string[] = [];
  for (const {collection, record, before} of changes) {
    if (
      collection === 'orders' &&
      record?.kind === 'sales' &&
      record.lines !== before?.lines
    ) {
      sales.add(record);
      record.lines.forEach(
        ({variantId}) => variantId && variantIds.push(variantId),
      );
    }
  }
  const variants = await records.get('variants', variantIds);
  const moved = new Set(
    variants.filter(each => each.hasHistory).map(each => each.id),
  );
  return (record, key) => sales.has(record) && moved.has(key);
}
