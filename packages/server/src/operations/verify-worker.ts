// Runs in a worker thread, and is an entry point of the bundle: a check reads the whole file in one call.
import {parentPort} from 'node:worker_threads';
import BetterSqlite from 'better-sqlite3';
import {addUnpackingFunctions} from '../platform/database/packing';

const RECORD_TABLES = `select tables.name from sqlite_master tables
  where type = 'table' and 2 = (
    select count(*) from pragma_table_info(tables.name) columns
    where columns.name = 'seq' or (columns.name = 'data' and columns.type like 'text'))`;

function faultIn(database: BetterSqlite.Database): string | null {
  const column = (query: string): string[] =>
    database.prepare(query).pluck().all() as string[];
  const [verdict] = column('pragma integrity_check(1)');
  if (verdict !== 'ok') {
    return String(verdict);
  }
  if (column('select name from kysely_migration').length === 0) {
    return 'it has no tables';
  }
  // SQLite checks how pages are linked, and not what a row holds.
  const garbled = column(RECORD_TABLES).find(
    table =>
      column(
        `select 1 from "${table}" where not json_valid(unpacked(data)) limit 1`,
      ).length > 0,
  );
  return garbled ? `one of the ${garbled} cannot be read` : null;
}

parentPort?.on('message', (file: string) => {
  const database = new BetterSqlite(file, {fileMustExist: true});
  addUnpackingFunctions(database);
  let fault: string | null;
  try {
    fault = faultIn(database);
  } catch (error) {
    fault = (error as Error).message;
  }
  database.close();
  parentPort?.postMessage(fault);
});
