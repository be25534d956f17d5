// What the user can do about a refused change.
import {
  contentOf,
  findCodeClashes,
  type Order,
  type ProductCodes,
  type ProductWithVariants,
  type RecordReader,
  type CommandName,
} from '@erp/domain';
import {isUndefined, omitBy, union} from 'es-toolkit';
import {
  subjectCollectionOf,
  type Payload,
  type PendingChange,
} from './pending-change';

/** The paths in the payload that the refusal blames. */
export async function faultyFields(
  records: RecordReader,
  {refusal, payload, command, base}: PendingChange,
): Promise<string[]> {
  const named = Object.keys(refusal?.fields ?? {});
  if (refusal?.code === 'SKU_TAKEN' || refusal?.code === 'BARCODE_TAKEN') {
    // The server names the first clash, and the user should meet them all at once.
    const product = {...base, variants: [], archivedVariants: [], ...payload};
    const clashes = await findCodeClashes(
      records,
      product as unknown as ProductCodes,
    );
    return union(
      named,
      clashes.map(clash => clash.path),
    );
  }
  if (refusal?.shortages && command === 'adjustStock') {
    return ['qty'];
  }
  if (refusal?.shortages && command === 'updateOrder') {
    const short = new Set(refusal.shortages.map(each => each.variantId));
    return ((payload.lines ?? []) as Order['lines']).flatMap((line, index) =>
      short.has(line.variantId ?? '') ? `lines[${index}].qty` : [],
    );
  }
  return named;
}

const CREATES: Partial<Record<CommandName, CommandName>> = {
  updateContact: 'createContact',
  updateProduct: 'createProduct',
  updateOrder: 'createOrder',
};

/** For an edit of a record that a colleague has deleted: the change that makes it anew. */
export function recreation(change: PendingChange): PendingChange | null {
  const {base, refusal, entityId} = change;
  const command = CREATES[change.command];
  const collection = subjectCollectionOf(change);
  if (!command || !collection || !base || refusal?.code !== 'NOT_FOUND') {
    return null;
  }
  const payload: Payload = {
    ...contentOf(collection, base),
    kind: (base as Order).kind,
    variants: (base as ProductWithVariants).variants?.filter(v => !v.archived),
    ...omitBy(change.payload, isUndefined),
  };
  const creates = [entityId, ...change.creates];
  return {...change, command, payload, op: 'create', base: null, creates};
}
