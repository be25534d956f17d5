import fs from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import {Kysely, SqliteAdapter, SqliteDialect} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Database, Db} from './tables';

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

function connect(file: string, readonly: boolean): Db {
  const connection = new BetterSqlite(file, {readonly, timeout: 10_000});
  connection.pragma('journal_mode = WAL');
  // In WAL mode anything less would answer before the commit is on disk.
  connection.pragma('synchronous = FULL');
  // Orders rewrite the same pages, and a longer log copies each back less often.
  connection.pragma('wal_autocheckpoint = 4000');
  connection.pragma('journal_size_limit = 33554432');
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
  return new Kysely({
    dialect: new Dialect({
      database: {
        prepare: sql => statements.memo(sql),
        close: () => connection.close(),
      },
    }),
  });
}

export const SQLITE_FILE_NAME = 'erp.sqlite';

export function openSqlite(file: string): Database {
  // SQLite gives its WAL files the same permissions as this one.
  if (!fs.existsSync(file)) {
    fs.writeFileSync(file, '', {flag: 'a', mode: 0o600});
  }
  const db = connect(file, false);
  const reader = connect(file, true);
  return {
    kind: 'sqlite',
    db,
    reader,
    async close() {
      await reader.destroy();
      await db.destroy();
    },
  };
}
