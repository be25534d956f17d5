import {Kysely, PostgresDialect, type PostgresPoolClient} from 'kysely';
import pg from 'pg';
import {connectionConfig, PostgresWatch} from './postgres-watch';
import type {Database, Db} from './tables';
import {DatabaseUnavailable} from './unavailable';

const MOST_PREPARED = 400;

// Columns of this type are within the safe range; sums are read as text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** PostgreSQL's codes for a broken connection, a shutdown and having no room for another client. */
const OUTAGE = /^(08|57P|53300|25P03)/;
const DISK_FULL = '53100';
const LOCK_TIMEOUT = '55P03';

/** An error that PostgreSQL did not send comes from the connection to it. */
function rethrow(error: Error): never {
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  if (code === DISK_FULL) {
    throw new DatabaseUnavailable('disk', error);
  }
  if (code === LOCK_TIMEOUT) {
    throw new DatabaseUnavailable('busy', error);
  }
  throw !code || OUTAGE.test(code)
    ? new DatabaseUnavailable('connection', error)
    : error;
}

/** After a failed statement PostgreSQL answers a commit by rolling back, with no error. */
function demandCommitted(result: pg.QueryResult): pg.QueryResult {
  if (result.command !== 'COMMIT') {
    throw new Error('PostgreSQL rolled back, since a statement had failed');
  }
  return result;
}

/** Prepares each statement that has parameters once on a connection. */
async function preparing(
  client: pg.PoolClient,
  watch: PostgresWatch,
): Promise<PostgresPoolClient> {
  // A broken connection fails its queries; unheard, the event would end the process.
  client.on('error', () => {});
  const run = await watch
    .adopt(client as pg.PoolClient & pg.Client)
    .catch(error => {
      client.release(true);
      return rethrow(error);
    });
  const names = new Map<string, string>();
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    if (values.length > 0 && !names.has(text) && names.size < MOST_PREPARED) {
      names.set(text, `s${names.size}`);
    }
    const result = run({name: names.get(text), text, values}).catch(rethrow);
    return text === 'commit' ? result.then(demandCommitted) : result;
  };
  return {
    query,
    release: (discard?: boolean) => client.release(discard),
  } as unknown as PostgresPoolClient;
}

function connect(url: string, size: number, watch: PostgresWatch): Db {
  const pool = new pg.Pool({
    ...connectionConfig(url),
    max: size,
    types,
    idleTimeoutMillis: 300_000,
  });
  // The pool drops an idle connection that breaks, and opens another when needed.
  pool.on('error', () => {});
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return new Kysely({
    dialect: new PostgresDialect({
      pool: {
        async connect() {
          const client = await pool.connect().catch(rethrow);
          const prepared =
            clients.get(client) ?? (await preparing(client, watch));
          clients.set(client, prepared);
          return prepared;
        },
        end: () => pool.end(),
      },
    }),
  });
}

export function openPostgres(url: string): Database {
  const watch = new PostgresWatch(url);
  // Apart, so that writers waiting for a lock never starve the readers.
  const db = connect(url, 10, watch);
  const reader = connect(url, 6, watch);
  return {
    kind: 'postgres',
    db,
    reader,
    pack: json => json,
    // After a failure PostgreSQL refuses the rest, and turns a commit into a rollback.
    runInOrder: (connection, queries) =>
      connection.getExecutor().provideConnection(async client => {
        const results = await Promise.all(
          queries.map(query => client.executeQuery(query)),
        );
        return results.map(result => result.rows);
      }),
    pendingSync: () => undefined,
    async close() {
      await Promise.all([reader.destroy(), db.destroy()]);
    },
  };
}
