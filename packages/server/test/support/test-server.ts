import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {afterAll, beforeAll} from 'vitest';
import {readSettings, startServer, type RunningServer} from '../../src';
import {ApiUser} from './api-user';
import {NO_OUTSIDE_SERVICES} from './outside-services';

/** A new database on the suite's cluster; undefined when the suite runs on SQLite. */
export async function newDatabaseUrl(adminUrl = process.env.TEST_POSTGRES_URL) {
  if (!adminUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(adminUrl), {pathname: name}).href;
}

/** The real server in this process, on a database of its own. */
export class TestServer {
  running!: RunningServer;
  env: Record<string, string | undefined> = {};
  private clockOffsetMs = 0;

  get url() {
    return this.running.url;
  }

  get platform() {
    return this.running.platform;
  }

  async start(env: Record<string, string> = {}) {
    this.env = {
      PORT: '0',
      LOG_LEVEL: 'error',
      ...NO_OUTSIDE_SERVICES,
      ...this.env,
      ...env,
    };
    this.env.DATA_DIR ??= fs.mkdtempSync(path.join(os.tmpdir(), 'erp-test-'));
    this.env.DATABASE_URL ??= await newDatabaseUrl();
    this.running = await startServer(
      readSettings(this.env),
      () => new Date(Date.now() + this.clockOffsetMs),
    );
    this.env.PORT = new URL(this.url).port;
    return this;
  }

  /** On the same port and data. New settings add to the earlier ones. */
  async restart(env: Record<string, string> = {}) {
    await this.running.close();
    await this.start(env);
  }

  async remove() {
    await this.running.close();
    fs.rmSync(this.env.DATA_DIR!, {recursive: true, force: true});
  }

  /** Moves the clock that rules and tokens see; jobs keep real time. */
  setTime(moment: string | number) {
    this.clockOffsetMs = new Date(moment).getTime() - Date.now();
  }

  advanceMinutes(minutes: number) {
    this.clockOffsetMs += minutes * 60_000;
  }

  /** The texts of the mails written so far to an address. */
  mailsTo(email: string) {
    const folder = path.join(this.env.DATA_DIR!, 'mail');
    return (fs.existsSync(folder) ? fs.readdirSync(folder).sort() : [])
      .map(name => fs.readFileSync(path.join(folder, name), 'utf8'))
      .filter(mail => mail.startsWith(`To: ${email}\n`));
  }

  stranger() {
    return new ApiUser(this.url);
  }

  /** The owner of a new workspace in TRY and Istanbul time. */
  owner(workspace = {}) {
    return ApiUser.owner(this.url, workspace);
  }
}

/** One server for the tests of a file. */
export function serverForFile(env: Record<string, string> = {}) {
  const server = new TestServer();
  beforeAll(() => server.start(env).then(() => {}));
  afterAll(() => server.remove());
  return server;
}
