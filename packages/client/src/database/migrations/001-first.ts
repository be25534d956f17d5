import {createRecordTables} from '@erp/store';
import {kyselyOver} from '../kysely';
import {searchIndexOn} from './search-index';

const SYNC_TABLES = [
  `create table pending_changes (position integer primary key,
    id text not null unique, state text not null, subject_id text not null, data text not null)`,
  'create index pending_changes_by_state on pending_changes (state)',
  'create index pending_changes_by_subject on pending_changes (subject_id, state)',
  `create table shadows (collection text not null, id text not null, data text,
    primary key (id, collection))`,
  `create table answers (position integer primary key,
    key text not null unique, data text not null)`,
  'create table sync_position (cursor text, is_complete integer not null)',
  'insert into sync_position values (null, 0)',
];

const tally = (row: 'new' | 'old', step: 1 | -1): string =>
  `insert into order_tallies
    select ${row}.kind, ${row}.status, ${row}.needs_mapping, ${step} where ${row}.kind is not null
    on conflict (kind, status, needs_mapping) do update set count = count + excluded.count;`;

/** The list's chips show counts, which must not take longer as orders gather. */
const TALLIES = [
  `create table order_tallies (kind text, status text, needs_mapping integer, count integer,
    primary key (kind, status, needs_mapping)) without rowid`,
  `create trigger order_tallies_insert after insert on orders begin ${tally('new', 1)} end`,
  `create trigger order_tallies_delete after delete on orders begin ${tally('old', -1)} end`,
  `create trigger order_tallies_update after update of kind, status, needs_mapping on orders
    begin ${tally('old', -1)} ${tally('new', 1)} end`,
];

const CONTACTS = [
  'create index contacts_by_id on contacts (id)',
  `create table contact_list (key integer primary key, id text not null unique,
      type text, archived integer, sort_key text, search text, last_ordered text)`,
  'create index contact_list_by_name on contact_list (archived, sort_key, id, type, search)',
  `create index contact_list_by_recency
      on contact_list (archived, last_ordered desc, sort_key, id, type, search)`,
  ...searchIndexOn('contact_list'),
];

const CATALOG = [
  'create index products_by_id on products (id)',
  'create index variants_by_id on variants (id)',
  `create table product_list (key integer primary key, id text not null unique,
      archived integer, sort_key text, search text, price integer, reorder_milli integer,
      variant_count integer, lowest_price integer, highest_price integer,
      available_milli integer, is_low integer)`,
  'create index product_list_by_name on product_list (archived, sort_key, id)',
  'create index product_list_low on product_list (is_low, archived, sort_key, id)',
  ...searchIndexOn('product_list'),
  `create table variant_list (key integer primary key, id text not null unique,
      product_id text, archived integer, position integer, search text, price integer,
      available_milli integer)`,
  `create index variant_list_by_product
      on variant_list (product_id, archived, position, price, available_milli)`,
  ...searchIndexOn('variant_list'),
];

const ORDERS = [
  'create index orders_by_id on orders (id)',
  'create index orders_by_date on orders (kind, date, created_at)',
  'create index orders_by_status on orders (kind, status, date, created_at, total_cents)',
  'create index orders_unmapped on orders (kind, status, date, created_at) where needs_mapping = 1',
  'create index orders_by_contact on orders (contact_id, date, created_at)',
  'create table order_list (key integer primary key, id text not null unique, search text)',
  ...searchIndexOn('order_list'),
  ...TALLIES,
];

const INVOICES = [
  'create index invoices_by_id on invoices (id)',
  'create index invoices_by_age on invoices (kind, created_at, id)',
  'create index invoices_by_status on invoices (kind, status, created_at)',
  'create index invoices_by_contact on invoices (contact_id, created_at)',
  // Few invoices are open, however many there have been.
  `create index invoices_open on invoices (kind, created_at, due_date, open_cents)
      where open_cents > 0`,
  `create index invoices_open_by_contact on invoices (contact_id, kind, open_cents)
      where open_cents > 0`,
  'create table invoice_list (key integer primary key, id text not null unique, search text)',
  ...searchIndexOn('invoice_list'),
];

export async function statements(): Promise<string[]> {
  const recordTables: string[] = [];
  await createRecordTables(
    kyselyOver(async ({sql}) => {
      recordTables.push(sql);
      return [];
    }),
  );
  return [
    recordTables,
    SYNC_TABLES,
    CONTACTS,
    CATALOG,
    ORDERS,
    INVOICES,
  ].flat();
}
