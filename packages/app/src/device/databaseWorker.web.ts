import type {Statement} from '@erp/client';
import initSqlite, {
  type Database,
  type SqlValue,
} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import {debounce} from 'es-toolkit';
import {hasLastingStorage, SharedFiles} from './databaseFiles.web';

/** A database, its journal and SQLite's temporary files each take a slot of the pool. */
const SPARE_SLOTS = 4;

const HIDDEN_HOLD_MS = 200;

let isHidden = false;
/** The page sends them, which keeps the client out of this worker's bundle. */
let pragmas = '';

const connections = new Map<string, Database>();

const ready = Promise.all([initSqlite(), hasLastingStorage()]).then(
  ([sqlite, isDurable]) => ({
    sqlite,
    files: isDurable ? new SharedFiles(sqlite, handOver) : null,
  }),
);

let lastTurn: Promise<unknown> = ready;

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(work, work);
  lastTurn = turn;
  return turn;
}

function disconnect(name: string): void {
  connections.get(name)?.close();
  connections.delete(name);
}

function handOver(): void {
  void inTurn(async () => {
    [...connections.keys()].forEach(disconnect);
    (await ready).files?.letGo();
  });
}

/** A phone's browser may suspend a hidden tab, which could then never hand the files over. */
const handOverIfHidden = debounce(() => {
  if (isHidden) void ready.then(({files}) => files && handOver());
}, HIDDEN_HOLD_MS);

async function connect(name: string): Promise<Database> {
  if (isHidden) handOverIfHidden();
  const known = connections.get(name);
  if (known) return known;
  const {sqlite, files} = await ready;
  const pool = await files?.take();
  await pool?.reserveMinimumCapacity(pool.getFileCount() + SPARE_SLOTS);
  const database = pool
    ? new pool.OpfsSAHPoolDb(`/${name}`)
    : new sqlite.oo1.DB(':memory:');
  // This file system has no shared memory, so its write-ahead log needs the exclusive mode.
  database.exec(`pragma locking_mode = exclusive; ${pragmas}`);
  connections.set(name, database);
  return database;
}

function execute(database: Database, {sql, parameters}: Statement): unknown[] {
  const bind = parameters.length > 0 ? (parameters as SqlValue[]) : undefined;
  return database.selectObjects(sql, bind);
}

const worker = {
  setHidden(hidden: boolean): void {
    isHidden = hidden;
    handOverIfHidden();
    handOverIfHidden.flush();
  },
  /** Tells whether it will outlast the page. */
  open: (name: string, withPragmas: string): Promise<boolean> =>
    inTurn(async () => {
      pragmas = withPragmas;
      await connect(name);
      return (await ready).files !== null;
    }),
  query: (name: string, statement: Statement): Promise<unknown[]> =>
    inTurn(async () => execute(await connect(name), statement)),
  batch: (name: string, statements: Statement[]): Promise<void> =>
    inTurn(async () => {
      (await connect(name)).transaction(database =>
        statements.forEach(statement => execute(database, statement)),
      );
    }),
  close: (name: string): Promise<void> => inTurn(async () => disconnect(name)),
  remove: (name: string): Promise<void> =>
    inTurn(async () => {
      disconnect(name);
      const pool = await (await ready).files?.take();
      handOverIfHidden();
      pool?.unlink(`/${name}`);
      pool?.unlink(`/${name}-wal`);
    }),
};

export type DatabaseWorker = typeof worker;

expose(worker);
