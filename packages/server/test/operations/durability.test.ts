import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {ApiUser} from '../support/api-user';
import {startPostgresCluster} from '../support/postgres-cluster';
import {TestServer} from '../support/test-server';
import {
  Load,
  newProcess,
  onPostgres,
  openShop,
  startProcess,
  until,
} from './support';

test(
  'killed under load again and again, it keeps every answered write and no half of one',
  {timeout: 240_000},
  async () => {
    const server = await startProcess();
    const load = new Load(await openShop(server), [server]);
    for (let kills = 0; kills < 8; kills++) {
      await load.untilMoreInvoices(5 + kills);
      await server.restart();
    }
    await load.stop();

    expect(load.unanswered).toBeGreaterThan(0);
    await load.expectAllOn(server);
  },
);

test('SIGTERM finishes a request in flight, then ends the process', async () => {
  const server = await startProcess();
  const api = await ApiUser.owner(server.url);
  const agent = new http.Agent({keepAlive: true});
  onTestFinished(() => agent.destroy());
  const request = http.request(`${server.url}/api/contacts`, {
    method: 'POST',
    agent,
    headers: {
      authorization: `Bearer ${api.accessToken}`,
      'x-workspace-id': api.workspace.id,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = server.stop('SIGTERM');
  await until(() =>
    api.fetch('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
  const [reply] = await once(
    request.end('{"type": "customer", "name": "Son Müşteri"}'),
    'response',
  );

  expect(await json(reply)).toMatchObject({name: 'Son Müşteri'});
  expect(await exitCode).toBe(0);
  await server.start();
  expect(await api.list('contacts')).toMatchObject([{name: 'Son Müşteri'}]);
});

test.runIf(onPostgres)(
  'a lost database gives a clear error, and the server recovers by itself',
  {timeout: 240_000},
  async () => {
    const cluster = await startPostgresCluster();
    onTestFinished(() => cluster.remove());
    const server = await startProcess({DATABASE_URL: cluster.url});
    const shop = await openShop(server);
    const load = new Load(shop, [server]);
    for (const crash of [true, false, true]) {
      await load.untilMoreInvoices();
      await cluster.stop({crash});
      expect(await shop.api.attempt('GET', '/health')).toMatchObject({
        status: 503,
        body: {code: 'UNAVAILABLE'},
      });
      await cluster.start();
    }
    await load.stop();

    expect([...load.outages]).toEqual([
      'The server cannot reach its database. Try again in a moment',
    ]);
    await load.expectAllOn(server);
  },
);

/** SQLite's own page limit, which fails a write exactly as a full disk does. */
async function serverWithDisk() {
  const server = await new TestServer().start({LOG_LEVEL: 'silent'});
  onTestFinished(() => server.remove());
  const limitPages = (pages: number) =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(
      server.platform.database.db,
    );
  return {
    server,
    fillDisk: () => limitPages(1),
    freeDisk: () => limitPages(1_000_000),
  };
}

test.skipIf(onPostgres)(
  'a full disk gives a clear error, reads go on, and writes resume without a gap',
  async () => {
    const {server, fillDisk, freeDisk} = await serverWithDisk();
    const shop = await openShop(server);
    const load = new Load(shop, [server]);
    await load.untilMoreInvoices();
    await fillDisk();
    await until(() => load.outages.size > 0);
    expect(await shop.api.list('contacts')).toHaveLength(1);
    await freeDisk();
    await load.untilMoreInvoices();
    await load.stop();

    expect([...load.outages]).toEqual([
      expect.stringContaining('disk, which may be full'),
    ]);
    const counts = (await shop.api.list('invoices')).map(({number}) =>
      Number(number.slice(-6)),
    );
    expect(counts.sort((a, b) => a - b)).toEqual(
      [...load.invoices.keys()].map((_, index) => index + 1),
    );
  },
);

test.skipIf(onPostgres)(
  'once a full disk has ended a transaction, its later statements are not stored',
  async () => {
    const {server, fillDisk} = await serverWithDisk();
    const {db} = server.platform.database;
    await fillDisk();

    const transaction = db.transaction().execute(async inside => {
      await sql`insert into meta values ('large', ${'x'.repeat(1e6)})`
        .execute(inside)
        .catch(() => {});
      await sql`insert into meta values ('small', 'x')`.execute(inside);
    });

    await expect(transaction).rejects.toThrow('disk');
    expect(
      (await sql`select * from meta where name = 'small'`.execute(db)).rows,
    ).toEqual([]);
  },
);

test.runIf(!onPostgres && process.platform === 'linux')(
  'a log file on a full disk does not stop the server',
  async () => {
    const server = await newProcess();
    const child = spawn(process.execPath, [server.program, 'serve'], {
      env: server.env,
      stdio: ['ignore', fs.openSync('/dev/full', 'w'), 'ignore'],
    });
    onTestFinished(() => void child.kill('SIGKILL'));

    const api = await until(() =>
      ApiUser.owner(server.url).catch(() => undefined),
    );
    expect(await api.list('contacts')).toEqual([]);
  },
);
