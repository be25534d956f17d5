import {chunk} from 'es-toolkit';
import {sql} from 'kysely';
import {MIGRATIONS_TABLE} from '../platform/database/migrate';
import type {Database, Db} from '../platform/database/tables';
import {inSnapshot, type Snapshot} from './snapshot';

/** Below what either database allows in one statement. */
const MOST_PARAMETERS = 30_000;

/** Every table that holds data, whichever migration made it. */
async function tableNames({kind, db}: Snapshot): Promise<string[]> {
  const {rows} = await (
    kind === 'sqlite'
      ? sql<{
          name: string;
        }>`select name from sqlite_master where type = 'table' and name not like 'sqlite%'`
      : sql<{
          name: string;
        }>`select tablename as name from pg_tables where schemaname = current_schema()`
  ).execute(db);
  return rows
    .map(({name}) => name)
    .filter(name => !name.startsWith(MIGRATIONS_TABLE));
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
export function copyTables(source: Database, target: Db): Promise<number> {
  return inSnapshot(source, async snapshot => {
    let copied = 0;
    for (const table of await tableNames(snapshot)) {
      await sql`delete from ${sql.table(table)}`.execute(target);
      for await (const rows of snapshot.batches(
        sql<object>`select * from ${sql.table(table)}`,
      )) {
        await insert(target, table, rows);
        copied += rows.length;
      }
    }
    return copied;
  });
}
