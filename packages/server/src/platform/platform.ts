import type {FastifyBaseLogger} from 'fastify';
import {Callers} from './callers';
import {Credentials} from './credentials';
import {migrate} from './database/migrate';
import {openDatabase} from './database/open';
import type {Database} from './database/tables';
import {Feeds} from './feeds';
import {heavyWork, type HeavyWork} from './heavy-work';
import {History} from './history';
import {Jobs} from './jobs';
import {RateLimits} from './rate-limits';
import {loadSecrets, type Secrets} from './secrets';
import type {Settings} from './settings';
import {Signals} from './signals';
import {Writer} from './writes/writer';

/** What every module is built on. */
export interface Platform {
  settings: Settings;
  log: FastifyBaseLogger;
  clock: () => Date;
  database: Database;
  secrets: Secrets;
  credentials: Credentials;
  callers: Callers;
  rateLimits: RateLimits;
  history: History;
  feeds: Feeds;
  signals: Signals;
  jobs: Jobs;
  heavy: HeavyWork;
  writer: Writer;
  close(): Promise<void>;
}

export async function openPlatform(
  settings: Settings,
  log: FastifyBaseLogger,
  clock: () => Date,
  beforeMigration: (database: Database, settings: Settings) => Promise<void>,
): Promise<Platform> {
  const database = await openDatabase(settings);
  try {
    await beforeMigration(database, settings);
    await migrate(database);
    const {db, reader} = database;
    const secrets = await loadSecrets(db, settings);
    const epoch = await reader
      .selectFrom('meta')
      .select('value')
      .where('name', '=', 'epoch')
      .executeTakeFirstOrThrow();
    const jobs = new Jobs(database, log);
    const signals = new Signals();
    if (settings.databaseUrl) {
      const {PostgresRelay} = await import('./postgres-relay');
      const relay = new PostgresRelay(settings.databaseUrl, signals);
      signals.relay = relay;
      await relay.connect();
    }
    const writer = new Writer({database, secrets, jobs, signals, clock});
    const history = new History(reader, writer, epoch.value);
    return {
      settings,
      log,
      clock,
      database,
      secrets,
      credentials: new Credentials(reader, secrets),
      callers: new Callers(reader, clock),
      rateLimits: new RateLimits(db, clock),
      history,
      feeds: new Feeds(reader, history),
      signals,
      jobs,
      heavy: heavyWork(),
      writer,
      async close() {
        await jobs.stop();
        await signals.relay?.close();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
