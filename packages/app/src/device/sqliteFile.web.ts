import type {SqliteFile} from '@erp/client';
import type {
  Database,
  PreparedStatement,
  Sqlite3Static,
  SqlValue,
} from '@sqlite.org/sqlite-wasm';
import {LRUCache} from 'lru-cache';

const MOST_PREPARED = 100;

const MOST_BYTES_PER_UNIT = 3;
const encoder = new TextEncoder();

/** The library's own `bind` makes an array for each text, and a first sync has millions. */
function bind(
  {capi, wasm}: Sqlite3Static,
  statement: PreparedStatement,
  place: number,
  value: unknown,
): void {
  if (typeof value !== 'string') {
    statement.bind(place, value as SqlValue);
    return;
  }
  const room = value.length * MOST_BYTES_PER_UNIT + 1;
  const start = wasm.alloc(room);
  const bytes = wasm.heap8u().subarray(start, start + room);
  const {written} = encoder.encodeInto(value, bytes);
  const code = wasm.exports.sqlite3_bind_text(
    statement.pointer,
    place,
    start,
    written,
    capi.SQLITE_WASM_DEALLOC,
  );
  if (code !== capi.SQLITE_OK) throw new Error(capi.sqlite3_errstr(code));
}

/** A file of SQLite's WebAssembly build, where preparing a statement often takes longer than running it. */
export function sqliteFile(
  sqlite: Sqlite3Static,
  database: Database,
): SqliteFile {
  const prepared = new LRUCache<string, PreparedStatement>({
    max: MOST_PREPARED,
    memoMethod: sql => database.prepare(sql),
    dispose: statement => statement.finalize(),
  });
  return {
    exec: sql => database.exec(sql),
    run({sql, parameters}) {
      const statement = prepared.memo(sql);
      const rows: unknown[] = [];
      try {
        parameters.forEach((value, at) =>
          bind(sqlite, statement, at + 1, value),
        );
        while (statement.step()) rows.push(statement.get({}));
        statement.reset(true);
      } catch (error) {
        prepared.delete(sql);
        throw error;
      }
      return rows;
    },
    close() {
      prepared.clear();
      database.close();
    },
  };
}
