import fs from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import {sql} from 'kysely';
import {appliedMigrations} from '../platform/database/migrate';
import {openDatabase} from '../platform/database/open';
import {SQLITE_FILE_NAME} from '../platform/database/sqlite';
import {
  SERVING_LOCK,
  type Database,
  type Db,
} from '../platform/database/tables';
import type {Settings} from '../platform/settings';

export function sqliteFile({dataDir}: Settings): string {
  return path.join(dataDir, SQLITE_FILE_NAME);
}

export function movedSqliteFile(settings: Settings): string {
  return `${sqliteFile(settings)}.moved`;
}

export async function using<Result>(
  database: Database,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Never creates one: a mistyped DATA_DIR must not pass as an empty, healthy database. */
export async function usingExisting<Result>(
  settings: Settings,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const missing = new Error(
    settings.databaseUrl
      ? 'No server has used the database at DATABASE_URL yet.'
      : `There is no database in ${settings.dataDir}. Is DATA_DIR set as it is for the server?`,
  );
  if (!settings.databaseUrl && !fs.existsSync(sqliteFile(settings))) {
    throw missing;
  }
  return using(await openDatabase(settings), async database => {
    if ((await appliedMigrations(database)).length === 0) {
      throw missing;
    }
    return work(database);
  });
}

export async function hasAccounts(db: Db): Promise<boolean> {
  return Boolean(
    await db.selectFrom('users').select('id').limit(1).executeTakeFirst(),
  );
}

const stillServing = (): Error =>
  new Error(
    'A server is using this database. Stop it first. Nothing was changed.',
  );

export function demandSqliteUnused(file: string): void {
  const probe = new BetterSqlite(file, {timeout: 0, fileMustExist: true});
  try {
    // Every open connection to a database in WAL mode holds a shared lock on it.
    probe.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    // Any other failure means a damaged file, which is a reason to restore.
    if ((error as {code?: string}).code?.startsWith('SQLITE_BUSY')) {
      throw stillServing();
    }
  } finally {
    probe.close();
  }
}

/** Inside a transaction, this also keeps servers from starting until it ends. */
export async function demandPostgresUnused(db: Db): Promise<void> {
  const {rows} = await sql<{
    unused: boolean;
  }>`select pg_try_advisory_xact_lock(${SERVING_LOCK}) as unused`.execute(db);
  if (!rows[0]?.unused) {
    throw stillServing();
  }
}
