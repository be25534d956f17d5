import {randomUUID} from 'node:crypto';
import {createRecordTables} from '@erp/store';
import {sql, type Kysely} from 'kysely';

/** Each table's columns, with its key's columns first, and how many those are. */
const TABLES: Array<[name: string, keyLength: number, columns: string]> = [
  ['meta', 1, 'name text, value text'],
  ['workspace_heads', 1, 'workspace_id text, seq bigint, counts text'],
  [
    'idempotency_keys',
    3,
    'workspace_id text, sender_id text, key text, fingerprint text, seq bigint, created_at bigint, answer text',
  ],
  [
    'jobs',
    1,
    'id text, kind text, run_at bigint, claimed_until bigint, failures bigint, requests bigint, payload text',
  ],
  ['credentials', 2, 'workspace_id text, ref text, sealed text'],
  ['rate_windows', 1, 'key text, ends_at bigint, hits bigint'],
  [
    'users',
    1,
    'id text, email text unique, display_name text, locale text, password_hash text, created_at bigint',
  ],
  [
    'tokens',
    1,
    'hash text, kind text, user_id text, session_id text, expires_at bigint, used_at bigint',
  ],
  [
    'invitations',
    2,
    'workspace_id text, membership_id text, hash text unique, expires_at bigint',
  ],
  [
    'api_keys',
    2,
    'workspace_id text, id text, hash text unique, name text, role text, created_at bigint',
  ],
];

const FEEDS = [
  'memberships',
  'contacts',
  'products',
  'variants',
  'movements',
  'orders',
  'invoices',
];

const INDEXES: Array<[table: string, name: string, columns: string[]]> = [
  ...FEEDS.map((table): (typeof INDEXES)[number] => [
    table,
    'seq',
    ['workspace_id', 'seq'],
  ]),
  ['memberships', 'user', ['user_id', 'workspace_id']],
  ['movements', 'variant', ['workspace_id', 'variant_id', 'seq']],
  ['movements', 'product', ['workspace_id', 'product_id', 'seq']],
  ['orders', 'date', ['workspace_id', 'date']],
  ['invoices', 'open', ['workspace_id', 'open_cents']],
  ['idempotency_keys', 'age', ['created_at']],
  ['jobs', 'run_at', ['run_at']],
  ['tokens', 'user', ['user_id']],
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await createRecordTables(db);
  for (const [name, keyLength, columns] of TABLES) {
    const key = columns
      .split(', ')
      .slice(0, keyLength)
      .map(column => sql.ref(column.split(' ')[0] as string));
    await sql`create table ${sql.table(name)}
      (${sql.raw(columns)}, primary key (${sql.join(key)}))`.execute(db);
  }
  for (const [table, name, columns] of INDEXES) {
    await db.schema
      .createIndex(`${table}_by_${name}`)
      .on(table)
      .columns(columns)
      .execute();
  }
  await sql`insert into meta values ('epoch', ${randomUUID()})`.execute(db);
}
