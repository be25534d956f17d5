import {randomUUID} from 'node:crypto';
import {throttle} from 'es-toolkit';
import pg from 'pg';
import {
  connectionConfig,
  PostgresWatch,
  type Query,
} from './database/postgres-watch';
import {SERVING_LOCK} from './database/tables';
import type {Relay, Signal, Signals} from './signals';

const CHANNEL = 'erp_signals';
const GATHER_MS = 50;
const RECONNECT_MS = 1000;

/**
 * Passes signals between processes by LISTEN/NOTIFY. It notifies after the
 * commit, on its own connection: a NOTIFY inside a transaction would make
 * every workspace's commits queue behind one lock.
 */
export class PostgresRelay implements Relay {
  private readonly sender = randomUUID();
  private readonly unsent = new Map<string, Signal>();
  private readonly flushSoon = throttle(() => this.flush(), GATHER_MS);
  private client?: pg.Client;
  /** Set while it is listening. */
  private query?: Query;
  private closed = false;
  private retry?: NodeJS.Timeout;

  constructor(
    private readonly url: string,
    private readonly signals: Signals,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client(connectionConfig(this.url));
    this.client = client;
    // Every failure also ends the connection, which is where it is handled.
    client.on('error', () => {});
    client.once('end', () => {
      this.query = undefined;
      if (!this.closed) {
        this.retry = setTimeout(() => this.connect(), RECONNECT_MS);
      }
    });
    client.on('notification', ({payload}) => {
      const {sender, ...signal} = JSON.parse(payload as string) as Signal & {
        sender: string;
      };
      if (sender !== this.sender) {
        this.signals.deliver(signal);
      }
    });
    try {
      await client.connect();
      const query = await new PostgresWatch(this.url).adopt(client);
      await query({text: `select pg_advisory_lock_shared(${SERVING_LOCK})`});
      await query({text: `listen ${CHANNEL}`});
      this.query = query;
    } catch {
      return client.end();
    }
    this.signals.deliverToAll();
    this.flush();
  }

  send(signal: Signal): void {
    if (!this.unsent.get(signal.workspaceId)?.accessChanged) {
      this.unsent.set(signal.workspaceId, signal);
    }
    this.flushSoon();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    this.flushSoon.cancel();
    this.flush();
    await this.client?.end();
  }

  private flush(): void {
    if (!this.query || this.unsent.size === 0) {
      return;
    }
    const signals = [...this.unsent.values()];
    this.unsent.clear();
    const payloads = signals.map(signal =>
      JSON.stringify({...signal, sender: this.sender}),
    );
    this.query({
      text: 'select pg_notify($1, each) from unnest($2::text[]) as each',
      values: [CHANNEL, payloads],
    }).catch(() => signals.forEach(signal => this.send(signal)));
  }
}
