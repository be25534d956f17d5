import BetterSqlite from 'better-sqlite3';
import {LRUCache} from 'lru-cache';
import {LogSync} from './log-sync';
import {addUnpackingFunctions} from './packing';
import type {SyncTiming} from './tables';
import {DatabaseUnavailable, outageOf} from './unavailable';

const BUSY_MS = 10_000;

export type Prepare = (sql: string) => BetterSqlite.Statement;

const onlyReads = ({reader, readonly}: BetterSqlite.Statement): boolean =>
  reader && readonly;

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
  addUnpackingFunctions(connection);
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

/** The open file. */
interface Connections {
  prepareWrite(sql: string, sync?: SyncTiming): BetterSqlite.Statement;
  prepareRead: Prepare;
  logSync?: LogSync;
  close(): Promise<void> | void;
}

function connect(file: string): Connections {
  const writing = new BetterSqlite(file, {timeout: BUSY_MS});
  let onWriting: Prepare;
  try {
    onWriting = configure(writing);
  } catch (error) {
    writing.close();
    throw error;
  }
  const reading = new BetterSqlite(file, {timeout: BUSY_MS, readonly: true});
  const onReading = guarded(reading, configure(reading));
  const prepareWrite = guarded(writing, onWriting);
  const logSync = new LogSync(writing);
  return {
    logSync,
    prepareWrite(sql, sync) {
      logSync.takeOver(sync);
      return prepareWrite(sql);
    },
    // Every commit empties the page cache of the other connection, so a lone
    // read borrows the writing one while that is idle.
    prepareRead(sql) {
      if (writing.inTransaction || reading.inTransaction) {
        return onReading(sql);
      }
      const borrowed = onWriting(sql);
      return onlyReads(borrowed) ? borrowed : onReading(sql);
    },
    close() {
      // The writing one goes last, because it then folds the log into the file.
      reading.close();
      writing.close();
      return logSync.close();
    },
  };
}

/**
 * Connections share an index of the log, in a file for which a full disk has no room.
 * One that has the database to itself needs none, and serves reads until a write finds room.
 */
export function connectEvenIfFull(file: string): () => Connections {
  let current: Connections;
  const open = (): DatabaseUnavailable | undefined => {
    try {
      current = connect(file);
      return undefined;
    } catch (error) {
      const outage = outageOf(error as Error);
      if (outage?.reason !== 'disk') {
        throw error;
      }
      current = connectAlone();
      return outage;
    }
  };
  const connectAlone = (): Connections => {
    const alone = new BetterSqlite(file, {timeout: BUSY_MS});
    alone.pragma('locking_mode = EXCLUSIVE');
    const prepareRead = configure(alone);
    return {
      prepareRead,
      prepareWrite(sql, sync) {
        if (onlyReads(prepareRead(sql))) {
          return prepareRead(sql);
        }
        if (alone.inTransaction) {
          throw new DatabaseUnavailable('disk');
        }
        alone.close();
        const outage = open();
        if (outage) {
          throw outage;
        }
        return current.prepareWrite(sql, sync);
      },
      close: () => void alone.close(),
    };
  };
  open();
  return () => current;
}
