import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {sql} from 'kysely';
import {describe, expect, onTestFinished, test} from 'vitest';
import WebSocket from 'ws';
import {MIGRATIONS} from '../../src/platform/database/migrate';
import {ApiUser} from '../support/api-user';
import {newDatabaseUrl} from '../support/test-server';
import {
  at,
  Load,
  newProcess,
  onPostgres,
  openShop,
  photoCheck,
  startProcess,
  until,
  withDatabase,
} from './support';

/** Two machines, each with its own data folder, started at the same moment on an empty database. */
async function startPair() {
  const shared = {
    DATABASE_URL: await newDatabaseUrl(),
    SECRET_KEY: 'one key that both of the machines share',
  };
  return Promise.all([startProcess(shared), startProcess(shared)]);
}

const recipientsOn = servers =>
  servers
    .map(({dataDir}) => path.join(dataDir, 'mail'))
    .filter(fs.existsSync)
    .flatMap(folder =>
      fs
        .readdirSync(folder)
        .map(
          name =>
            /^To: (.*)/.exec(
              fs.readFileSync(path.join(folder, name), 'utf8'),
            )?.[1],
        ),
    );

describe.runIf(onPostgres)('two processes on one PostgreSQL', () => {
  test('serve the same photos', async () => {
    const [one, two] = await startPair();
    const expectPhotoOn = await photoCheck(await ApiUser.owner(one.url));
    await expectPhotoOn(two);
  });

  test('migrate once, and share sign-ins and sign-outs', async () => {
    const [one, two] = await startPair();
    const {rows} = await withDatabase(one, db =>
      sql`select name from kysely_migration`.execute(db),
    );
    expect(rows.map(({name}) => name)).toEqual(Object.keys(MIGRATIONS));

    const api = await ApiUser.owner(one.url);
    expect(await at(two, api).list('contacts')).toEqual([]);
    const {refreshToken} = await at(two, api).post('/auth/refresh', {
      refreshToken: api.refreshToken,
    });
    await api.post('/auth/logout', {refreshToken});
    expect(await at(two, api).attempt('GET', '/contacts')).toMatchObject({
      status: 401,
    });
  });

  test('apply a write sent to both at once a single time, and never oversell', async () => {
    const servers = await startPair();
    const api = await ApiUser.owner(servers[0].url);
    const spread = (count, send) =>
      Promise.all(
        Array.from({length: count}, (_, n) => send(at(servers[n % 2], api), n)),
      );

    const contacts = await spread(10, each =>
      each.call(
        'POST',
        '/contacts',
        {type: 'customer', name: 'Once'},
        {'idempotency-key': 'same'},
      ),
    );
    expect(new Set(contacts.map(({id}) => id)).size).toBe(1);
    expect(await api.list('contacts')).toHaveLength(1);

    const [variant] = (await api.addProduct({stockQty: 5})).variants;
    const orders = await spread(20, each =>
      each.addOrder({
        contactId: contacts[0].id,
        lines: [{variantId: variant.id, qty: 1}],
      }),
    );
    const replies = await spread(20, (each, n) =>
      each.attempt('POST', `/orders/${orders[n].id}/confirm`, {}),
    );
    expect(replies.filter(({status}) => status === 200)).toHaveLength(5);
    expect(await api.stockOf(variant)).toBe('5 / 5');
  });

  test('count wrong passwords together', async () => {
    const servers = await startPair();
    const {email} = await ApiUser.register(servers[0].url);
    const statuses = [];
    for (let n = 0; n < 12; n++) {
      const reply = await new ApiUser(servers[n % 2].url).attempt(
        'POST',
        '/auth/login',
        {email, password: 'a wrong guess'},
      );
      statuses.push(reply.status);
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });

  test("tell a device on one of a colleague's change on the other", async () => {
    const [one, two] = await startPair();
    const api = await ApiUser.owner(one.url);
    const socket = new WebSocket(`${two.url}/api/live`);
    onTestFinished(() => socket.terminate());
    let signals = 0;
    socket.on('message', () => (signals += 1));
    await once(socket, 'open');
    socket.send(
      JSON.stringify({token: api.accessToken, workspaceId: api.workspace.id}),
    );
    await until(() => signals > 0);

    // Several times, so that a late signal of the set-up cannot pass for one.
    for (let change = 0; change < 3; change++) {
      signals = 0;
      await api.addContact();
      await expect.poll(() => signals, {timeout: 20_000}).toBeGreaterThan(0);
    }
  });

  test('run each job once', async () => {
    const servers = await startPair();
    const api = await ApiUser.owner(servers[0].url);
    const emails = Array.from({length: 40}, (_, n) => `guest${n}@example.com`);
    await Promise.all(
      emails.map((email, n) =>
        at(servers[n % 2], api).post('/memberships', {email, role: 'viewer'}),
      ),
    );

    await until(() => recipientsOn(servers).length >= emails.length);
    await Promise.all(servers.map(server => server.stop('SIGTERM')));
    expect(recipientsOn(servers).sort()).toEqual(emails.sort());
  });

  test(
    'lose nothing when one is killed under load, and a cursor followed across both misses nothing',
    {timeout: 240_000},
    async () => {
      const servers = await startPair();
      const shop = await openShop(servers[0]);
      const load = new Load(shop, servers);
      const seen = new Map();
      let cursor = '';
      const follow = async server => {
        for (let hasMore = true; hasMore;) {
          const page = await at(server, shop.api).get(
            `/orders?limit=50${cursor && `&updatedSince=${cursor}`}`,
          );
          expect(page.reset).toBe(false);
          page.items.forEach(order => seen.set(order.id, order));
          ({cursor, hasMore} = page);
        }
      };

      for (const [victim, survivor] of [
        servers,
        [...servers].reverse(),
        servers,
      ]) {
        await load.untilMoreInvoices();
        await follow(victim);
        await victim.stop('SIGKILL');
        await load.untilMoreInvoices();
        await follow(survivor);
        await victim.start();
      }
      await load.stop();
      await follow(servers[0]);

      expect(load.unanswered).toBeGreaterThan(0);
      await load.expectAllOn(servers[1]);
      expect(seen).toEqual(
        new Map(
          (await shop.api.list('orders')).map(order => [order.id, order]),
        ),
      );
    },
  );

  test('refuse to start without the shared key, and say how to give it', async () => {
    const first = await startProcess();
    const second = await newProcess({DATABASE_URL: first.env.DATABASE_URL});

    for (const SECRET_KEY of [
      undefined,
      'another key of over thirty-two characters',
    ]) {
      expect(await second.run(['serve'], {SECRET_KEY})).toEqual({
        status: 1,
        output: expect.stringContaining('Set SECRET_KEY'),
      });
    }
    await second.start({
      SECRET_KEY: fs.readFileSync(
        path.join(first.dataDir, 'secret.key'),
        'utf8',
      ),
    });
  });
});
