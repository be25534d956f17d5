import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {sql} from 'kysely';
import pg from 'pg';
import {describe, expect, test} from 'vitest';
import WebSocket from 'ws';
import {freePort} from '../../../../scripts/lib/free-port.js';
import {isAvailable, pgBouncer} from '../../../../scripts/lib/programs.js';
import {openPostgres} from '../../src/platform/database/postgres';
import {
  Load,
  onPostgres,
  openShop,
  startProcess,
  until,
} from '../operations/support';
import {
  clusterOwner,
  startPostgresCluster,
  untilLogged,
} from '../support/postgres-cluster';
import {newDatabaseUrl} from '../support/test-server';

/** The processes of a cluster that this test started. */
async function processesOf(url: string): Promise<number[]> {
  const client = new pg.Client(url);
  await client.connect();
  const {rows} = await client.query(`
    select split_part(pg_read_file('postmaster.pid'), chr(10), 1)::int as pid
    union all select pid from pg_stat_activity
    where backend_type = 'client backend' and pid <> pg_backend_pid()`);
  await client.end();
  return rows.map(row => row.pid);
}

describe.runIf(onPostgres)('PostgreSQL', () => {
  test('when paused, requests fail with the reason and a server can stop; work resumes afterwards', async ({
    onTestFinished,
  }) => {
    const cluster = await startPostgresCluster();
    onTestFinished(() => cluster.remove());
    const settings = {DATABASE_URL: cluster.url, SECRET_KEY: 'k'.repeat(32)};
    const [server, other] = [
      await startProcess(settings),
      await startProcess(settings),
    ];
    const {api, order} = await openShop(server);
    const processes = await processesOf(cluster.url);

    processes.forEach(pid => process.kill(pid, 'SIGSTOP'));
    const resume = () =>
      processes.splice(0).forEach(pid => process.kill(pid, 'SIGCONT'));
    onTestFinished(resume);
    const unavailable = {status: 503, body: {code: 'UNAVAILABLE'}};
    expect(
      await Promise.all([
        other.stop('SIGTERM'),
        api.attempt('POST', '/orders', order),
        ...Array.from({length: 20}, () => api.attempt('GET', '/health')),
      ]),
    ).toMatchObject([0, ...Array(21).fill(unavailable)]);
    resume();

    await until(async () => (await api.fetch('GET', '/health')).ok);
    await api.addOrder(order);
    expect(await api.list('orders')).toHaveLength(1);
  });

  test('a statement that is only slow is left to finish, and a wait for a lock has a limit', async ({
    onTestFinished,
  }) => {
    const database = openPostgres((await newDatabaseUrl())!);
    onTestFinished(() => database.close());
    const {rows} =
      await sql`select current_setting('lock_timeout') as wait from pg_sleep(6)`.execute(
        database.db,
      );
    expect(rows).toEqual([{wait: '1min'}]);
  });

  test.runIf(onPostgres && isAvailable(pgBouncer))(
    'works through a PgBouncer with its default settings',
    async ({onTestFinished}) => {
      const url = new URL((await newDatabaseUrl())!);
      const secret = {SECRET_KEY: 'k'.repeat(32)};
      const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-pgbouncer-'));
      onTestFinished(() => fs.rmSync(folder, {recursive: true}));
      const port = await freePort();
      fs.chmodSync(folder, 0o755);
      fs.writeFileSync(path.join(folder, 'users'), `"${url.username}" ""\n`);
      fs.writeFileSync(
        path.join(folder, 'pgbouncer.ini'),
        [
          '[databases]',
          `* = host=127.0.0.1 port=${url.port}`,
          '[pgbouncer]',
          'listen_addr = 127.0.0.1',
          `listen_port = ${port}`,
          'unix_socket_dir =',
          'auth_type = trust',
          'auth_file = users',
        ].join('\n'),
      );
      const bouncer = spawn(pgBouncer.find()!, ['pgbouncer.ini'], {
        ...clusterOwner(),
        cwd: folder,
      });
      onTestFinished(() => void bouncer.kill('SIGKILL'));
      await untilLogged(bouncer, 'process up');
      const pooled = await startProcess({
        ...secret,
        DATABASE_URL: Object.assign(new URL(url), {port}).href,
      });
      const direct = await startProcess({...secret, DATABASE_URL: url.href});

      const shop = await openShop(direct);
      const live = new WebSocket(`${pooled.url}/api/live`);
      onTestFinished(() => live.terminate());
      await once(live, 'open');
      live.send(
        JSON.stringify({
          token: shop.api.accessToken,
          workspaceId: shop.api.workspace.id,
        }),
      );
      await once(live, 'message');
      const [[signal]] = await Promise.all([
        once(live, 'message'),
        shop.api.addContact(),
      ]);
      expect(JSON.parse(signal)).toEqual({type: 'changed'});

      const load = new Load(shop, [pooled]);
      await load.untilMoreInvoices();
      await load.stop();
      await load.expectAllOn(pooled);
    },
  );
});
