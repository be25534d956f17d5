import {chunk, clamp} from 'es-toolkit';
import {sql, type TableMetadata} from 'kysely';
import type {Database, Db} from '../platform/database/tables';
import {inSnapshot, ROWS_AT_ONCE, type Snapshot} from './snapshot';

/** Below what either database allows in one statement. */
const MOST_PARAMETERS = 30_000;
const BYTES_AT_ONCE = 8 * 1024 * 1024;

/** Every table that holds data, whichever migration or kind made it. */
async function tablesOf({kind, db}: Snapshot): Promise<TableMetadata[]> {
  const ours = sql<{name: string}>`select current_schema() as name`;
  const schema =
    kind === 'postgres' ? (await ours.execute(db)).rows[0]?.name : undefined;
  // Kysely leaves out its own tables of migrations.
  return (await db.introspection.getTables()).filter(
    table => table.schema === schema && !table.isView,
  );
}

/** Fewer where rows are large, as pictures and long orders are. */
async function rowsAtOnce(
  db: Db,
  {name, columns}: TableMetadata,
): Promise<number> {
  const lengths = columns
    .filter(({dataType}) => /^(text|bytea|blob)$/i.test(dataType))
    .map(column => sql`coalesce(octet_length(${sql.ref(column.name)}), 0)`);
  const {rows} = await sql<{bytes: number | null}>`
    select max(${sql.join([sql`1`, ...lengths], sql` + `)}) as bytes
    from ${sql.table(name)}`.execute(db);
  const largest = rows[0]?.bytes ?? 1;
  return clamp(Math.floor(BYTES_AT_ONCE / largest), 1, ROWS_AT_ONCE);
}

async function insert(
  target: Db,
  table: string,
  rows: object[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).length || 1;
  for (const some of chunk(rows, Math.floor(MOST_PARAMETERS / columns))) {
    await target
      .insertInto(table as never)
      .values(some as never)
      .execute();
  }
}

/**
 * Replaces the target's rows with the source's, and returns how many. Both must have
 * had the same migrations, and `target` must be a transaction, so it is all or nothing.
 */
export function copyTables(
  source: Database,
  target: Db,
  stopping?: AbortSignal,
): Promise<number> {
  return inSnapshot(source, async snapshot => {
    let copied = 0;
    for (const table of await tablesOf(snapshot)) {
      await sql`delete from ${sql.table(table.name)}`.execute(target);
      for await (const rows of snapshot.batches(
        sql<object>`select * from ${sql.table(table.name)}`,
        await rowsAtOnce(snapshot.db, table),
      )) {
        stopping?.throwIfAborted();
        await insert(target, table.name, rows);
        copied += rows.length;
      }
    }
    return copied;
  });
}
