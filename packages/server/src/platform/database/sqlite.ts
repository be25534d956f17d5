import fs from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import {Kysely, SqliteAdapter, SqliteDialect} from 'kysely';
import {LRUCache} from 'lru-cache';
import {LogSync} from './log-sync';
import type {Database, Db} from './tables';
import {DatabaseUnavailable} from './unavailable';

const BUSY_MS = 10_000;

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalDdlAdapter();
  }
}

type Prepare = (sql: string) => BetterSqlite.Statement;

function configure(connection: BetterSqlite.Database): Prepare {
  const {readonly} = connection;
  // A commit writes whole pages for the few bytes that it changes in each index.
  connection.pragma('page_size = 2048');
  connection.pragma('journal_mode = WAL');
  // In WAL mode anything less would answer before the commit is on disk.
  connection.pragma('synchronous = FULL');
  // Orders rewrite the same pages, and a longer log copies each back less often.
  connection.pragma('wal_autocheckpoint = 30000');
  connection.pragma('journal_size_limit = 67108864');
  // The system's file cache holds the rest.
  connection.pragma('cache_size = -4000');
  const statements = new LRUCache<string, BetterSqlite.Statement>({
    max: 300,
    // A plain begin takes the write lock late, and fails if another process got in first.
    memoMethod: sql =>
      connection.prepare(
        sql === 'begin' && !readonly ? 'begin immediate' : sql,
      ),
  });
  return sql => statements.get(sql) ?? statements.memo(sql);
}

/**
 * On a full disk SQLite may roll a transaction back by itself. The
 * statements that were to follow must not then commit one by one.
 */
function guarded(connection: BetterSqlite.Database, prepare: Prepare): Prepare {
  let wasInTransaction = false;
  return sql => {
    const {inTransaction} = connection;
    if (sql === 'rollback' && !inTransaction) {
      wasInTransaction = false;
      return prepare('select 1');
    }
    if (wasInTransaction && !inTransaction) {
      throw new DatabaseUnavailable('disk');
    }
    wasInTransaction = inTransaction && sql !== 'commit' && sql !== 'rollback';
    return prepare(sql);
  };
}

function kyselyOver(connection: BetterSqlite.Database, prepare: Prepare): Db {
  const database = {prepare, close: () => connection.close()};
  return new Kysely({dialect: new Dialect({database})});
}

export const SQLITE_FILE_NAME = 'erp.sqlite';

export function openSqlite(file: string): Database {
  // SQLite gives its WAL files the same permissions as this one.
  if (!fs.existsSync(file)) {
    fs.writeFileSync(file, '', {flag: 'a', mode: 0o600});
  }
  const writing = new BetterSqlite(file, {timeout: BUSY_MS});
  const onWriting = configure(writing);
  const reading = new BetterSqlite(file, {timeout: BUSY_MS, readonly: true});
  const onReading = guarded(reading, configure(reading));
  const prepareWrite = guarded(writing, onWriting);
  const logSync = new LogSync(writing);
  const db = kyselyOver(writing, sql => {
    logSync.defer(false);
    return prepareWrite(sql);
  });
  // Every commit empties the page cache of the other connection, so a lone
  // read borrows the writing one while that is idle.
  const reader = kyselyOver(reading, sql => {
    if (writing.inTransaction || reading.inTransaction) {
      return onReading(sql);
    }
    const borrowed = onWriting(sql);
    return borrowed.reader && borrowed.readonly ? borrowed : onReading(sql);
  });
  return {
    kind: 'sqlite',
    db,
    reader,
    runInOrder: async (_connection, queries, syncLater = false) => {
      logSync.defer(syncLater);
      return queries.map(({sql, parameters}) => {
        const prepared = prepareWrite(sql);
        if (prepared.reader) {
          return prepared.all(parameters);
        }
        prepared.run(parameters);
        if (sql === 'commit') {
          logSync.afterCommit();
        }
        return [];
      });
    },
    pendingSync: () => logSync.pending,
    async close() {
      // Kysely closes only a connection that it has used. The writing one
      // goes last, because it then folds the log into the file.
      await reader.destroy();
      reading.close();
      await db.destroy();
      writing.close();
      await logSync.close();
    },
  };
}
