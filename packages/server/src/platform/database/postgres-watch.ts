// A statement may rightly take minutes, as in a migration, so none has a time limit.
// When one stays silent, PostgreSQL is asked on another connection whether it is at work on it.
import type {Socket} from 'node:net';
import pg from 'pg';
import {LONGEST_LOCK_WAIT_MS} from './tables';

const SILENCE_MS = 5000;

export type Query = (config: pg.QueryConfig) => Promise<pg.QueryResult>;

export function connectionConfig(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    pipeline: true,
    connectionTimeoutMillis: 2 * SILENCE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  } as pg.ClientConfig;
}

// Not in the startup packet, where PgBouncer refuses them. The first is for a
// machine that vanishes mid-write, which must not hold its workspace's lock for ever.
const SET_UP = `select pg_backend_pid() as pid,
  set_config('idle_in_transaction_session_timeout', '120s', false),
  set_config('lock_timeout', '${LONGEST_LOCK_WAIT_MS}', false)`;

const AT_WORK = `select pid from pg_stat_activity
  where state not like 'idle%' or state_change > now() - interval '30 seconds'`;

const socketOf = (client: pg.Client): Socket =>
  client.connection.stream as Socket;

/** Breaks off connections on which no answer will come, which fails their statements. */
export class PostgresWatch {
  private asking?: Promise<(pid?: number) => boolean>;

  constructor(private readonly url: string) {}

  /** Sets a new connection up, and gives the way to query it under watch. */
  async adopt(client: pg.Client): Promise<Query> {
    const socket = socketOf(client);
    const session: {unanswered: number; pid?: number} = {unanswered: 0};
    socket.setTimeout(SILENCE_MS).on('timeout', async () => {
      if (socket.writableEnded) {
        socket.destroy();
      } else if (session.unanswered > 0) {
        const {bytesRead} = socket;
        const isAtWork = await (this.asking ??= this.ask());
        if (isAtWork(session.pid) || socket.bytesRead > bytesRead) {
          socket.setTimeout(SILENCE_MS);
        } else {
          socket.destroy(new Error('PostgreSQL has stopped answering'));
        }
      }
    });
    const query: Query = config => {
      session.unanswered += 1;
      return client.query(config).finally(() => (session.unanswered -= 1));
    };
    session.pid = (await query({text: SET_UP})).rows[0].pid;
    return query;
  }

  private async ask(): Promise<(pid?: number) => boolean> {
    const client = new pg.Client({
      connectionString: this.url,
      connectionTimeoutMillis: SILENCE_MS,
      query_timeout: SILENCE_MS,
    }).on('error', () => {});
    try {
      await client.connect();
      const {rows} = await client.query<{pid: number}>(AT_WORK);
      return pid => rows.some(row => row.pid === pid);
    } catch (error) {
      // A refusal, such as for too many clients, is a sign of life.
      return () => error instanceof pg.DatabaseError;
    } finally {
      this.asking = undefined;
      void client.end();
    }
  }
}
