import {isEqual, pick} from 'es-toolkit';
import {withVariants, type ProductWithVariants} from '../catalog';
import type {Contact} from '../contacts';
import type {RecordReader} from '../core';
import type {Invoice} from '../invoices';
import {toLineInput, type Order} from '../orders';

/** The records whose version a queued command can carry. */
export interface SubjectTypes {
  contacts: Contact;
  products: ProductWithVariants;
  orders: Order;
  invoices: Invoice;
}
export type SubjectCollection = keyof SubjectTypes;
export type Subject = SubjectTypes[SubjectCollection];

/** What people decide about a record, under the names that its edit takes. */
export type Content = Record<string, unknown>;

const CONTENT: {
  [Name in SubjectCollection]: (record: SubjectTypes[Name]) => Content;
} = {
  contacts: ({id, workspaceId, version, createdAt, updatedAt, ...fields}) =>
    fields,
  products: ({id, workspaceId, version, createdAt, updatedAt, ...fields}) => ({
    ...fields,
    variants: fields.variants
      .filter(variant => !variant.archived)
      .map(variant =>
        pick(variant, ['id', 'options', 'sku', 'barcode', 'salePrice']),
      ),
  }),
  orders: order => ({
    ...pick(order, ['status', 'contactId', 'date', 'note']),
    lines: order.lines.map(toLineInput),
  }),
  invoices: invoice => pick(invoice, ['status', 'paidAmount']),
};

export function isSubjectCollection(name: string): name is SubjectCollection {
  return name in CONTENT;
}

export function contentOf(
  collection: SubjectCollection,
  record: Subject,
): Content {
  return CONTENT[collection](record as never);
}

/** True when two versions differ at most in numbers, stamps and stock. */
export function sameContent(
  collection: SubjectCollection,
  one: Subject,
  other: Subject,
): boolean {
  return isEqual(contentOf(collection, one), contentOf(collection, other));
}

export async function loadSubject(
  records: RecordReader,
  collection: SubjectCollection,
  id: string,
): Promise<Subject | null> {
  const [subject] =
    collection === 'products'
      ? await withVariants(records, await records.get(collection, [id]))
      : await records.get(collection, [id]);
  return subject ?? null;
}
