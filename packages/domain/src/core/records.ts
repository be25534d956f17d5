import type {Membership, Workspace} from '../accounts';
import type {Product, StockMovement, Variant} from '../catalog';
import type {Contact} from '../contacts';
import type {
  EInvoiceProfile,
  Integration,
  Listing,
  SkippedOrder,
} from '../integrations';
import type {Invoice} from '../invoices';
import type {Order} from '../orders';
import {attentionOf} from '../orders/marketplace-details';
import {codeKey} from './text';

/** Everything that a workspace holds, by collection. */
export interface RecordTypes {
  workspaces: Workspace;
  memberships: Membership;
  contacts: Contact;
  products: Product;
  variants: Variant;
  movements: StockMovement;
  orders: Order;
  invoices: Invoice;
  integrations: Integration;
  listings: Listing;
  skippedOrders: SkippedOrder;
  eInvoiceProfiles: EInvoiceProfile;
}
export type Collection = keyof RecordTypes;
export type RecordOf<Name extends Collection> = RecordTypes[Name];
export type AnyRecord = RecordOf<Collection>;

type KeysOf<Item> = (record: Item) => Array<string | null>;

/** The keys, besides its id, by which a rule may find a record. */
const LOOKUPS = {
  workspaces: {},
  memberships: {status: member => [member.status]},
  contacts: {
    taxNumber: contact => [contact.taxNumber],
    externalId: contact => [contact.externalId ?? null],
  },
  products: {skuKey: product => [codeKey(product.sku)]},
  variants: {
    productId: variant => [variant.productId],
    skuKey: variant => [codeKey(variant.sku)],
    barcode: variant => [variant.barcode],
  },
  movements: {variantId: movement => [movement.variantId]},
  orders: {
    kind: order => [order.kind],
    contactId: order => [order.contactId],
    externalId: order => [order.externalId],
    attention: order => [attentionOf(order)],
    // Ask only about variants with no stock history: the server links no others.
    variantId: order => order.lines.map(line => line.variantId),
  },
  invoices: {},
  integrations: {marketplace: integration => [integration.marketplace]},
  listings: {marketplace: listing => [listing.marketplace]},
  skippedOrders: {},
  eInvoiceProfiles: {},
} satisfies {[Name in Collection]: Record<string, KeysOf<RecordOf<Name>>>};

export type Lookup<Name extends Collection> = keyof (typeof LOOKUPS)[Name] &
  string;

const COLLECTIONS = Object.keys(LOOKUPS) as Collection[];

/** These stay on the server: they grow long, and devices seldom or never read them. */
const SERVER_ONLY: Collection[] = ['movements', 'listings', 'skippedOrders'];
export const DEVICE_COLLECTIONS = COLLECTIONS.filter(
  collection => !SERVER_ONLY.includes(collection),
);

export function lookupKeys<Name extends Collection>(
  collection: Name,
  lookup: Lookup<Name>,
  record: RecordOf<Name>,
): string[] {
  const keysOf = LOOKUPS[collection][lookup] as KeysOf<RecordOf<Name>>;
  return keysOf(record).filter(key => key !== null);
}

/** One workspace's records. Ids and keys that match nothing are left out. */
export interface RecordReader {
  get<Name extends Collection>(
    collection: Name,
    ids: readonly string[],
  ): Promise<Array<RecordOf<Name>>>;
  find<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
  ): Promise<Array<RecordOf<Name>>>;
  /** Which of the keys any record has, without reading those records. */
  keysInUse<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
    exceptIds?: readonly string[],
  ): Promise<Set<string>>;
}

/** A record as it now stands; null once it is deleted. */
export type RecordState<Name extends Collection = Collection> = {
  [Each in Name]: {collection: Each; id: string; record: RecordOf<Each> | null};
}[Name];

/** `before` is null for a new record. */
export type Change<Name extends Collection = Collection> = {
  [Each in Name]: RecordState<Each> & {before: RecordOf<Each> | null};
}[Name];

/** A page of the feed that devices follow, oldest change first. */
export interface SyncPage {
  changes: RecordState[];
  cursor: string;
  hasMore: boolean;
  /** The cursor was from before a restore, so this page starts afresh. */
  reset: boolean;
  /** How far the cursor has come, from 0 to 1. */
  progress: number;
  /** Those of the asked idempotency keys whose writes the server has applied. */
  appliedKeys: string[];
}
