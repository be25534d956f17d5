// Part of the first migration of both the server and the device, so it never changes.
import {sql, type Kysely} from 'kysely';
import type {Layout} from './layout';

const TABLES: Record<string, {text?: string[]; bigint?: string[]}> = {
  workspaces: {},
  memberships: {text: ['user_id', 'status', 'role']},
  contacts: {text: ['type', 'tax_number', 'external_id'], bigint: ['archived']},
  products: {text: ['sku_key'], bigint: ['archived', 'purchase_price_scaled']},
  variants: {
    text: ['product_id', 'sku_key', 'barcode'],
    bigint: ['archived', 'stock_milli', 'reserved_milli'],
  },
  movements: {text: ['product_id', 'variant_id']},
  orders: {
    text: [
      'kind',
      'status',
      'channel',
      'number',
      'contact_id',
      'external_id',
      'attention',
      'date',
      'created_at',
    ],
    bigint: [
      'needs_mapping',
      'net_cents',
      'total_cents',
      'cost_cents',
      'uncosted_cents',
    ],
  },
  invoices: {
    text: [
      'kind',
      'status',
      'number',
      'contact_id',
      'issue_date',
      'due_date',
      'created_at',
    ],
    bigint: ['open_cents'],
  },
  integrations: {text: ['marketplace'], bigint: ['enabled']},
  listings: {text: ['marketplace', 'variant_id'], bigint: ['pushed_qty']},
  skipped_orders: {},
  e_invoice_profiles: {},
};

const LOOKUP_INDEXES = [
  ['contacts', 'tax_number'],
  ['contacts', 'external_id'],
  ['products', 'sku_key'],
  ['variants', 'product_id'],
  ['variants', 'sku_key'],
  ['variants', 'barcode'],
  ['orders', 'contact_id'],
  ['orders', 'external_id'],
  ['orders', 'attention'],
] as const;

/** Creates the record tables, with the indexes that the rules' lookups need. */
export async function createRecordTables({
  schema,
}: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  for (const [name, {text = [], bigint = []}] of Object.entries(TABLES)) {
    let table = schema
      .createTable(name)
      .addColumn('workspace_id', 'text', column => column.notNull())
      .addColumn('id', 'text', column => column.notNull())
      .addColumn('seq', 'bigint', column => column.notNull())
      .addPrimaryKeyConstraint(`${name}_key`, ['workspace_id', 'id']);
    text.forEach(column => (table = table.addColumn(column, 'text')));
    bigint.forEach(column => (table = table.addColumn(column, 'bigint')));
    // Last, so that reading the small columns never has to step over it.
    await table.addColumn('data', 'text').execute();
  }
  for (const [table, column] of LOOKUP_INDEXES) {
    await schema
      .createIndex(`${table}_by_${column}`)
      .on(table)
      .columns(['workspace_id', column])
      .where(sql.ref(column), 'is not', null)
      .execute();
  }
  await schema
    .createTable('order_variants')
    .addColumn('workspace_id', 'text', column => column.notNull())
    .addColumn('variant_id', 'text', column => column.notNull())
    .addColumn('order_id', 'text', column => column.notNull())
    .addPrimaryKeyConstraint('order_variants_key', [
      'workspace_id',
      'variant_id',
      'order_id',
    ])
    .execute();
}

/** What such a table is taken to be. Its links are left out, since a server kept only some of them. */
export function firstLayoutOf(table: string): Layout | undefined {
  const types = TABLES[table];
  const lookups = LOOKUP_INDEXES.filter(([name]) => name === table);
  return (
    types && {
      columns: Object.fromEntries(
        Object.entries(types).flatMap(([type, names]) =>
          names.map(name => [name, type]),
        ),
      ),
      links: {},
      indexes: Object.fromEntries(
        lookups.map(([, column]) => [`${table}_by_${column}`, '']),
      ),
      onDevices: !['movements', 'listings', 'skipped_orders'].includes(table),
      upgrades: 0,
      isFilled: true,
    }
  );
}
