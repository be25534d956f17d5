import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {eventually, openShop} from './shop';

test('credentials are checked, and are neither returned nor stored readably', async () => {
  const {owner, server, trendyol, hepsiburada} = await openShop();
  const answers = [
    await owner.call('POST', '/integrations', trendyol.connection, {
      'idempotency-key': 'k',
    }),
    await owner.post('/integrations', hepsiburada.connection),
    await owner.get('/integrations'),
  ];
  expect(answers[0]).toMatchObject({
    enabled: true,
    lastSyncAt: null,
    lastError: null,
  });
  const folder = server.env.DATA_DIR!;
  const files = fs
    .readdirSync(folder, {withFileTypes: true})
    .filter(file => file.isFile());
  const seen = [
    JSON.stringify(answers),
    JSON.stringify(
      await server.platform.database.reader
        .selectFrom('credentials')
        .selectAll()
        .execute(),
    ),
    ...files.map(file =>
      fs.readFileSync(path.join(folder, file.name), 'latin1'),
    ),
  ].join();
  for (const secret of [
    ...Object.values(trendyol.credentials),
    hepsiburada.credentials.serviceKey,
  ]) {
    expect(seen).not.toContain(secret);
  }
});

test('wrong keys, another seller’s id or a decorated integrator name connect nothing', async () => {
  const {owner, trendyol, hepsiburada} = await openShop();
  for (const body of [
    {...trendyol.connection, credentials: {apiKey: 'a', apiSecret: 'b'}},
    {...trendyol.connection, sellerId: '900124'},
    {
      ...hepsiburada.connection,
      credentials: {
        ...hepsiburada.credentials,
        integratorName: 'ornek_dev/1.0',
      },
    },
  ]) {
    expect(await owner.attempt('POST', '/integrations', body)).toMatchObject({
      status: 422,
      body: {message: expect.stringMatching(/did not accept .* two hours/)},
    });
  }
  expect(await owner.list('integrations')).toEqual([]);
});

test('bad input names its field before any call is made', async () => {
  const {owner, trendyol, hepsiburada} = await openShop();
  for (const [change, field] of [
    [{credentials: hepsiburada.credentials}, 'credentials.apiKey'],
    [{credentials: {apiKey: 'şifre', apiSecret: 'x'}}, 'credentials.apiKey'],
    [{credentials: null}, 'credentials'],
    [{sellerId: '12/34'}, 'sellerId'],
    [{marketplace: 'amazon'}, 'marketplace'],
  ] as const) {
    const {status, body} = await owner.attempt('POST', '/integrations', {
      ...trendyol.connection,
      ...change,
    });
    expect([status, Object.keys(body.fields)[0]]).toEqual([422, field]);
  }
  expect(trendyol.requests).toEqual([]);
});

test('a firewall’s HTML page, an outage and a redirect are each told plainly', async () => {
  const {owner, trendyol, hepsiburada} = await openShop();
  for (const [fault, words] of [
    [
      {
        status: 403,
        body: '<html>Blocked</html>',
        headers: {'content-type': 'text/html'},
      },
      'IP address',
    ],
    [{status: 503}, 'fault on its side (HTTP 503)'],
    [{status: 'drop'}, 'could not be reached'],
    [{status: 200, body: 'maintenance'}, 'could not be read'],
    [{status: 302, headers: {location: hepsiburada.url}}, 'HTTP 302'],
    [
      {status: 400, body: {message: `bad ${trendyol.credentials.apiSecret}`}},
      'bad …',
    ],
  ] as const) {
    trendyol.fail({...fault, times: 1});
    const {status, body} = await owner.attempt(
      'POST',
      '/integrations',
      trendyol.connection,
    );
    expect([status, body.message]).toEqual([
      422,
      expect.stringContaining(words),
    ]);
  }
  expect(hepsiburada.requests).toEqual([]);
});

test('only an owner manages integrations, and each marketplace is connected once', async () => {
  const {owner, trendyol, connect} = await openShop();
  const {route} = await connect(trendyol);
  const seller = await owner.addMember('sales');
  for (const [method, target, body] of [
    ['POST', '/integrations', trendyol.connection],
    ['PATCH', route, {enabled: false}],
    ['POST', `${route}/sync`, {}],
    ['DELETE', route, undefined],
  ] as const) {
    expect((await seller.attempt(method, target, body)).status).toBe(403);
  }
  expect(
    (await owner.attempt('POST', '/integrations', trendyol.connection)).body
      .code,
  ).toBe('WRONG_STATE');
});

test('a changed key shows as the last error until the new one is entered', async () => {
  const {owner, trendyol, connect} = await openShop();
  const {route, sync} = await connect(trendyol);
  trendyol.credentials.apiSecret = 'renewed';
  const failed = await sync();
  expect(failed.lastError).toContain('did not accept');
  expect(failed.syncError.tr).toContain('kabul etmedi');
  await owner.patch(route, {credentials: trendyol.credentials, baseVersion: 1});
  expect(await sync()).toMatchObject({
    lastError: null,
    lastSyncAt: expect.any(String),
  });
});

test('orders come every 15 minutes while sync is on, across a restart', async () => {
  const {owner, server, trendyol, connect, statuses} = await openShop();
  const {route, sync} = await connect(trendyol);
  const pullJobs = () =>
    server.platform.database.reader
      .selectFrom('jobs')
      .select('run_at')
      .where('kind', '=', 'pullMarketplaceOrders')
      .execute();
  const makeDue = () =>
    server.platform.database.db.updateTable('jobs').set({run_at: 0}).execute();
  const minutesAhead = async () =>
    (await pullJobs()).map(job =>
      Math.ceil((job.run_at - Date.now()) / 60_000),
    );
  await sync();
  await eventually(minutesAhead).toEqual([15]);

  trendyol.sell({lines: [{sku: 'TS-S'}]});
  await server.restart();
  await makeDue();
  await eventually(statuses).toEqual(['confirmed']);
  await eventually(minutesAhead).toEqual([15]);

  await owner.patch(route, {enabled: false});
  trendyol.sell({lines: [{sku: 'TS-S'}]});
  await makeDue();
  await eventually(pullJobs).toEqual([]);
  expect(await statuses()).toHaveLength(1);
  await owner.patch(route, {enabled: true});
  await eventually(statuses).toHaveLength(2);
});

test('disconnecting keeps the orders, and connecting again imports none twice', async () => {
  const {owner, trendyol, connect, statuses} = await openShop();
  trendyol.sell({lines: [{sku: 'TS-S'}]});
  const first = await connect(trendyol);
  await first.sync();
  await owner.delete(first.route);
  expect(await owner.list('integrations')).toEqual([]);
  await (await connect(trendyol)).sync();
  expect(await statuses()).toEqual(['confirmed']);
});
