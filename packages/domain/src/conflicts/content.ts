import {isEqual, omit, pick} from 'es-toolkit';
import {
  itemName,
  loadItems,
  withVariants,
  type ProductWithVariants,
} from '../catalog';
import type {Collection, RecordOf, RecordReader} from '../core';
import {toLineInput, updateOrder} from '../orders';
import {fieldsOf} from './inputs';

/** A record as users see it, which for a product includes its variants. */
export type Whole<Name extends Collection> = Name extends 'products'
  ? ProductWithVariants
  : RecordOf<Name>;

/** A record whose version a command can carry. */
export type Subject = Extract<Whole<Collection>, {version: number}>;

/** What people decide about a record, under the names that its edit takes. */
export type Content = Record<string, unknown>;

const STAMPS = [
  'id',
  'workspaceId',
  'number',
  'version',
  'createdAt',
  'updatedAt',
];

const unstamped = (record: object): Content => omit(record as Content, STAMPS);

/** Only for kinds that also store what follows from other records. */
const CONTENT: {[Name in Collection]?: (record: Whole<Name>) => Content} = {
  workspaces: ({eInvoiceAlias, logoId, ...workspace}) => unstamped(workspace),
  products: ({photos, ...product}) => ({
    ...unstamped(product),
    variants: product.variants
      .filter(variant => !variant.archived)
      .map(variant =>
        pick(variant, ['id', 'options', 'sku', 'barcode', 'salePrice']),
      ),
  }),
  orders: order => ({
    ...pick(unstamped(order), ['status', ...fieldsOf(updateOrder)]),
    lines: order.lines.map(toLineInput),
  }),
  invoices: invoice => pick(invoice, ['status', 'paidAmount']),
};

export function contentOf(collection: Collection, record: Subject): Content {
  return (CONTENT[collection] ?? unstamped)(record as never);
}

/** True when two versions differ at most in numbers, stamps and stock. */
export function sameContent(
  collection: Collection,
  one: Subject,
  other: Subject,
): boolean {
  return isEqual(contentOf(collection, one), contentOf(collection, other));
}

export async function loadWhole<Name extends Collection>(
  records: RecordReader,
  collection: Name,
  id: string,
): Promise<Whole<Name> | null> {
  const [record] =
    collection === 'products'
      ? await withVariants(records, await records.get('products', [id]))
      : await records.get(collection, [id]);
  return (record ?? null) as Whole<Name> | null;
}

/** Null if the record is gone, or is of a kind without versions. */
export async function loadSubject(
  records: RecordReader,
  collection: Collection,
  id: string,
): Promise<Subject | null> {
  const record = await loadWhole(records, collection, id);
  return record && 'version' in record ? record : null;
}

/** What users call a record: its name, or its number and its contact. Null if it is gone. */
export async function recordName(
  records: RecordReader,
  collection: Collection,
  id: string,
): Promise<string | null> {
  if (collection === 'variants') {
    const item = (await loadItems(records, [id])).get(id);
    return item ? itemName(item) : null;
  }
  const [record] = await records.get(collection, [id]);
  if (!record) {
    return null;
  }
  const {name, number, contactId, orderNumber} = record as Partial<
    Record<'name' | 'number' | 'contactId' | 'orderNumber', string>
  >;
  const contact =
    contactId && (await recordName(records, 'contacts', contactId));
  return [number, name ?? contact ?? orderNumber].filter(Boolean).join(' · ');
}
