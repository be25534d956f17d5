import fs from 'node:fs';
import {Kysely, SqliteAdapter, SqliteDialect} from 'kysely';
import {pack, unpacking, unpackRows} from './packing';
import {connectEvenIfFull, type Prepare} from './sqlite-connections';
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

function kyselyOver(prepare: Prepare): Db {
  // Kysely would close only a connection that it has used.
  const database = {prepare, close: () => {}};
  return new Kysely({dialect: new Dialect({database}), plugins: [unpacking]});
}

export const SQLITE_FILE_NAME = 'erp.sqlite';

export function openSqlite(file: string): Database {
  // SQLite gives its WAL files the same permissions as this one.
  if (!fs.existsSync(file)) {
    fs.writeFileSync(file, '', {flag: 'a', mode: 0o600});
  }
  const connections = connectEvenIfFull(file);
  const db = kyselyOver(sql => connections().prepareWrite(sql));
  const reader = kyselyOver(sql => connections().prepareRead(sql));
  return {
    kind: 'sqlite',
    db,
    reader,
    pack,
    runInOrder: async (_connection, queries, sync) => {
      return queries.map(({sql, parameters}) => {
        const prepared = connections().prepareWrite(sql, sync);
        if (prepared.reader) {
          return unpackRows(prepared.all(parameters));
        }
        prepared.run(parameters);
        if (sql === 'commit') {
          connections().logSync?.afterCommit();
        }
        return [];
      });
    },
    pendingSync: () => connections().logSync?.pending,
    async close() {
      await reader.destroy();
      await db.destroy();
      await connections().close();
    },
  };
}
