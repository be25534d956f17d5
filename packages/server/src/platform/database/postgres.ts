import {Kysely, PostgresDialect, type PostgresPoolClient} from 'kysely';
import pg from 'pg';
import type {Database, Db} from './tables';

const MOST_PREPARED = 400;

// Columns of this type are within the safe range; sums are read as text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Prepares each statement that has parameters once on a connection. */
function preparing(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    if (values.length > 0 && !names.has(text) && names.size < MOST_PREPARED) {
      names.set(text, `s${names.size}`);
    }
    return client.query({name: names.get(text), text, values});
  };
  // A broken connection fails its queries; unheard, the event would end the process.
  client.on('error', () => {});
  return {
    query,
    release: (discard?: boolean) => client.release(discard),
  } as unknown as PostgresPoolClient;
}

function connect(url: string, size: number): Db {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    types,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
  });
  // The pool drops an idle connection that breaks, and opens another when needed.
  pool.on('error', () => {});
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return new Kysely({
    dialect: new PostgresDialect({
      pool: {
        async connect() {
          const client = await pool.connect();
          const prepared = clients.get(client) ?? preparing(client);
          clients.set(client, prepared);
          return prepared;
        },
        end: () => pool.end(),
      },
    }),
  });
}

export function openPostgres(url: string): Database {
  // Apart, so that writers waiting for a lock never starve the readers.
  const db = connect(url, 10);
  const reader = connect(url, 6);
  return {
    kind: 'postgres',
    db,
    reader,
    async close() {
      await Promise.all([reader.destroy(), db.destroy()]);
    },
  };
}
