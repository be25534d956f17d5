import {
  Connection,
  oneAtATime,
  type SqliteFile,
  type Statement,
} from '@erp/client';
import initSqlite from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import {debounce} from 'es-toolkit';
import {hasLastingStorage, SharedFiles} from './databaseFiles.web';
import {sqliteFile} from './sqliteFile.web';

/** A database, its journal and SQLite's temporary files each take a slot of the pool. */
const SPARE_SLOTS = 4;

const HIDDEN_HOLD_MS = 200;

let isHidden = false;

const connections = new Map<string, Connection>();

const ready = Promise.all([initSqlite(), hasLastingStorage()]).then(
  ([sqlite, isDurable]) => ({
    sqlite,
    files: isDurable ? new SharedFiles(sqlite, handOver) : null,
  }),
);

const inTurn = oneAtATime();

async function disconnect(name: string): Promise<void> {
  await connections.get(name)?.close();
  connections.delete(name);
}

function handOver(): void {
  void inTurn(async () => {
    for (const connection of connections.values()) await connection.suspend();
    (await ready).files?.letGo();
  });
}

/** A phone's browser may suspend a hidden tab, which could then never hand the files over. */
const handOverIfHidden = debounce(() => {
  if (isHidden) void ready.then(({files}) => files && handOver());
}, HIDDEN_HOLD_MS);

async function openFile(name: string): Promise<SqliteFile> {
  const {sqlite, files} = await ready;
  const pool = await files?.take();
  await pool?.reserveMinimumCapacity(pool.getFileCount() + SPARE_SLOTS);
  const database = pool
    ? new pool.OpfsSAHPoolDb(`/${name}`)
    : new sqlite.oo1.DB(':memory:');
  // This file system has no shared memory, so its write-ahead log needs the exclusive mode.
  database.exec('pragma locking_mode = exclusive');
  return sqliteFile(sqlite, database);
}

function using<Result>(
  name: string,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  return inTurn(async () => {
    const {files} = await ready;
    const connection =
      connections.get(name) ??
      new Connection(() => openFile(name), files !== null);
    connections.set(name, connection);
    return work(connection).finally(() => isHidden && handOverIfHidden());
  });
}

const worker = {
  setHidden(hidden: boolean): void {
    isHidden = hidden;
    handOverIfHidden();
    handOverIfHidden.flush();
  },
  /** Tells whether it will outlast the page. */
  open: (name: string): Promise<boolean> =>
    using(name, async connection => connection.isDurable),
  query: (name: string, statement: Statement): Promise<unknown[]> =>
    using(name, connection => connection.query(statement)),
  batch: (
    name: string,
    statements: Statement[],
    canWait?: boolean,
  ): Promise<void> =>
    using(name, connection => connection.batch(statements, canWait)),
  close: (name: string): Promise<void> => inTurn(() => disconnect(name)),
  remove: (name: string): Promise<void> =>
    inTurn(async () => {
      await disconnect(name);
      const pool = await (await ready).files?.take();
      handOverIfHidden();
      pool?.unlink(`/${name}`);
      pool?.unlink(`/${name}-wal`);
    }),
};

export type DatabaseWorker = typeof worker;

expose(worker);
