import {expect, onTestFinished, test, vi} from 'vitest';
import {DAY, eventually, openShop} from '../marketplaces/shop';
import {until} from '../operations/support';
import {TestServer} from '../support';

const YEAR = 365 * DAY;

/** Sets how far ahead the clock of this process is, for jobs too. */
function wrongClock() {
  const {now} = Date;
  onTestFinished(() => void (Date.now = now));
  return (aheadMs: number) => void (Date.now = () => now() + aheadMs);
}

/** Waits until the job has run by itself, by the clock as it now stands. */
const untilRun = (server: TestServer, kind: string) =>
  until(() =>
    server.platform.database.reader
      .selectFrom('jobs')
      .select('id')
      .where('kind', '=', kind)
      .where('run_at', '>', Date.now())
      .where('run_at', '<', Date.now() + DAY)
      .executeTakeFirst(),
  );

async function start() {
  const server = await new TestServer().start();
  onTestFinished(() => server.remove());
  await untilRun(server, 'sweep');
  const api = await server.owner();
  const addOnce = () =>
    api.call(
      'POST',
      '/contacts',
      {type: 'customer', name: 'Ali'},
      {'idempotency-key': 'once'},
    );
  return {server, api, addOnce, setAhead: wrongClock()};
}

test.each([false, true])(
  'a year ahead and back (restarted meanwhile: %s) loses no sign-in or key, and leaves no job or lock waiting',
  async restarted => {
    const {server, api, addOnce, setAhead} = await start();
    const signIn = (password: string) =>
      server
        .stranger()
        .attempt('POST', '/auth/login', {email: api.email, password});
    const first = await addOnce();

    setAhead(YEAR);
    if (restarted) await server.restart();
    await untilRun(server, 'sweep');
    const {accessToken} = (await signIn(api.password)).body;
    await until(async () => (await signIn('a wrong password')).status === 429);
    setAhead(0);
    await untilRun(server, 'sweep');

    expect(await addOnce()).toEqual(first);
    expect(
      await api.post('/auth/refresh', {refreshToken: api.refreshToken}),
    ).toHaveProperty('accessToken');
    expect((await signIn(api.password)).status).toBe(200);
    server.advanceMinutes(20);
    expect(
      (await Object.assign(api, {accessToken}).fetch('GET', '/contacts'))
        .status,
    ).toBe(401);
  },
);

test('what has expired is swept once the time has really passed', async () => {
  const {server, addOnce, setAhead} = await start();
  await addOnce();
  const now = performance.now.bind(performance);
  const passed = vi
    .spyOn(performance, 'now')
    .mockImplementation(() => now() + 91 * DAY);
  onTestFinished(() => passed.mockRestore());
  setAhead(91 * DAY);
  await untilRun(server, 'sweep');

  for (const table of ['tokens', 'first_answers'] as const)
    expect(
      await server.platform.database.reader
        .selectFrom(table)
        .selectAll()
        .execute(),
    ).toEqual([]);
});

test('a job whose process died while the clock was ahead is taken over', async () => {
  const {server} = await start();
  await server.platform.database.db
    .updateTable('jobs')
    .set({run_at: 0, claimed_until: Date.now() + YEAR})
    .execute();
  expect(await untilRun(server, 'sweep')).toEqual({id: 'sweep:hourly'});
});

test.each(['trendyol', 'hepsiburada'] as const)(
  'no order of %s is skipped once the clock is back',
  async name => {
    const shop = await openShop();
    const {sync} = await shop.connect(shop[name]);
    await sync();
    const setAhead = wrongClock();

    setAhead(3 * DAY);
    await untilRun(shop.server, 'pullMarketplaceOrders');
    setAhead(0);
    shop[name].sell({lines: [{sku: 'TS-S', qty: 1}]});

    await eventually(shop.statuses).toEqual(['confirmed']);
    const {syncedUntil, lastError} = await sync();
    expect(lastError).toBeNull();
    expect(Date.parse(syncedUntil)).toBeLessThanOrEqual(Date.now());
  },
);
