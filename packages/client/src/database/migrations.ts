import {createRecordTables} from '@erp/store';
import {AREAS} from '../areas';
import type {DeviceDatabase, Statement} from '../platform';
import {kyselyOver} from './kysely';
import {plain} from './statements';

export type Migration = () => Promise<Statement[]>;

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

async function createTables(): Promise<Statement[]> {
  const statements: Statement[] = [];
  await createRecordTables(
    kyselyOver(async statement => {
      statements.push(statement);
      return [];
    }),
  );
  const ours = [...SYNC_TABLES, ...AREAS.flatMap(area => area.schema)];
  return [...statements, ...ours.map(plain)];
}

/** The less room the indexes take, the less of a first sync goes into rewriting them. */
async function shrinkIndexes(): Promise<Statement[]> {
  const tables =
    'workspaces memberships contacts products variants orders invoices integrations listings skipped_orders e_invoice_profiles';
  return [
    'drop index variants_by_id',
    'drop index orders_by_contact',
    'drop index orders_by_contact_id',
    ...tables.split(' ').map(table => `update ${table} set workspace_id = ''`),
    'create index orders_by_contact on orders (workspace_id, contact_id, date, created_at)',
    'alter table order_variants rename to old_order_variants',
    `create table order_variants (workspace_id text, variant_id text, order_id text,
      primary key (workspace_id, variant_id, order_id)) without rowid`,
    "insert into order_variants select '', variant_id, order_id from old_order_variants",
    'drop table old_order_variants',
  ].map(plain);
}

/** Searches and counts read these indexes alone, and never the wide rows behind them. */
async function coverSearches(): Promise<Statement[]> {
  return [
    'drop index orders_by_status',
    `create index orders_by_status
      on orders (kind, status, date, created_at, total_cents, needs_mapping)`,
    'drop index invoices_by_status',
    'create index invoices_by_status on invoices (kind, status, created_at, id)',
    'drop index invoices_open',
    `create index invoices_open on invoices (kind, created_at, due_date, open_cents, id)
      where open_cents > 0`,
  ].map(plain);
}

/** A released migration never changes, and none may drop `pending_changes`. */
export const MIGRATIONS: Migration[] = [
  createTables,
  shrinkIndexes,
  coverSearches,
];

/** Each migration is one batch with its number, so it is never half applied. */
export async function migrate(
  database: DeviceDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.query(plain('pragma user_version'));
  const applied = (row as {user_version: number}).user_version;
  for (const [index, migration] of migrations.entries()) {
    if (index >= applied) {
      const numbering = plain(`pragma user_version = ${index + 1}`);
      await database.batch([...(await migration()), numbering]);
    }
  }
}
