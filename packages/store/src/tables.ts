// A record is stored whole, as JSON in `data`; the other columns are copies of
// the fields that queries filter, sort or add by. Money is in cents and
// quantities in thousandths, so that both databases add them exactly.
import {
  attentionOf,
  codeKey,
  costOf,
  openAmountOf,
  PLACES,
  toCents,
  toScaled,
  type Collection,
  type Lookup,
  type Order,
  type RecordOf,
} from '@erp/domain';
import type {Cell} from './statement';

export const TABLE_OF = {
  workspaces: 'workspaces',
  memberships: 'memberships',
  contacts: 'contacts',
  products: 'products',
  variants: 'variants',
  movements: 'movements',
  orders: 'orders',
  invoices: 'invoices',
  integrations: 'integrations',
  listings: 'listings',
  skippedOrders: 'skipped_orders',
  eInvoiceProfiles: 'e_invoice_profiles',
} as const satisfies Record<Collection, string>;

type Columns<Name extends Collection> = Record<
  string,
  (record: RecordOf<Name>) => Cell
>;

/** By an order's lines, which most of its steps leave as they are. */
const costs = new WeakMap<Order['lines'], {cost: number; uncosted: number}>();

function costCentsOf({lines}: Order): {cost: number; uncosted: number} {
  let cents = costs.get(lines);
  if (!cents) {
    const {cost, netWithoutCost} = costOf({lines});
    cents = {cost: toCents(cost), uncosted: toCents(netWithoutCost)};
    costs.set(lines, cents);
  }
  return cents;
}

const COLUMNS = {
  workspaces: {},
  memberships: {
    user_id: member => member.userId,
    status: member => member.status,
    role: member => member.role,
  },
  contacts: {
    type: contact => contact.type,
    tax_number: contact => contact.taxNumber,
    external_id: contact => contact.externalId ?? null,
    archived: contact => Number(contact.archived),
  },
  products: {
    sku_key: product => codeKey(product.sku),
    archived: product => Number(product.archived),
    purchase_price_scaled: ({purchasePrice}) =>
      purchasePrice === null ? null : toScaled(purchasePrice, PLACES.price),
  },
  variants: {
    product_id: variant => variant.productId,
    sku_key: variant => codeKey(variant.sku),
    barcode: variant => variant.barcode,
    archived: variant => Number(variant.archived),
    stock_milli: variant => toScaled(variant.stockQty, PLACES.quantity),
    reserved_milli: variant => toScaled(variant.reservedQty, PLACES.quantity),
  },
  movements: {
    product_id: movement => movement.productId,
    variant_id: movement => movement.variantId,
  },
  orders: {
    kind: order => order.kind,
    status: order => order.status,
    channel: order => order.channel,
    number: order => order.number,
    contact_id: order => order.contactId,
    external_id: order => order.externalId,
    date: order => order.date,
    needs_mapping: order => Number(order.needsMapping),
    attention: attentionOf,
    net_cents: order => toCents(order.subtotal),
    total_cents: order => toCents(order.grandTotal),
    cost_cents: order => costCentsOf(order).cost,
    uncosted_cents: order => costCentsOf(order).uncosted,
    created_at: order => order.createdAt,
  },
  invoices: {
    kind: invoice => invoice.kind,
    status: invoice => invoice.status,
    number: invoice => invoice.number,
    contact_id: invoice => invoice.contactId,
    issue_date: invoice => invoice.issueDate,
    due_date: invoice => invoice.dueDate,
    open_cents: invoice => toCents(openAmountOf(invoice)),
    created_at: invoice => invoice.createdAt,
  },
  integrations: {
    marketplace: integration => integration.marketplace,
    enabled: integration => Number(integration.enabled),
  },
  listings: {
    marketplace: listing => listing.marketplace,
    variant_id: listing => listing.variantId,
    pushed_qty: listing => listing.pushedQty,
  },
  skippedOrders: {},
  eInvoiceProfiles: {},
} satisfies {[Name in Collection]: Columns<Name>};

export function columnsOf<Name extends Collection>(
  collection: Name,
): Columns<Name> {
  return COLUMNS[collection] as Columns<Name>;
}

/** Where each of the domain's lookups is kept. Orders by variant have their own table. */
export const LOOKUP_COLUMN = {
  status: 'status',
  kind: 'kind',
  marketplace: 'marketplace',
  barcode: 'barcode',
  taxNumber: 'tax_number',
  skuKey: 'sku_key',
  productId: 'product_id',
  variantId: 'variant_id',
  contactId: 'contact_id',
  externalId: 'external_id',
  attention: 'attention',
} satisfies Record<{[Name in Collection]: Lookup<Name>}[Collection], string>;

/** A deleted record leaves its row, with `data` and every copied column null. */
export interface RecordRow {
  workspace_id: string;
  id: string;
  /** Its place in the workspace's change sequence; 0 on a device. */
  seq: number;
  data: string | null;
}

type RowOf<Readers> = RecordRow & {
  [Column in keyof Readers]: Readers[Column] extends (
    record: never,
  ) => infer Value
    ? Value | null
    : never;
};

export type RecordTables = {
  [Name in Collection as (typeof TABLE_OF)[Name]]: RowOf<
    (typeof COLUMNS)[Name]
  >;
} & {
  order_variants: {workspace_id: string; variant_id: string; order_id: string};
};

/** The records in rows that selected `data`, without the deleted ones. */
export function parseRows<Name extends Collection>(
  _collection: Name,
  rows: ReadonlyArray<{data: string | null}>,
): Array<RecordOf<Name>> {
  return rows.flatMap(({data}) =>
    data === null ? [] : [JSON.parse(data) as RecordOf<Name>],
  );
}
