import {DATA_VERSION, DATA_VERSION_HEADER} from '@erp/domain';
import {expect, test} from 'vitest';
import {expectSettled, serverForFile, shopOn} from './support';

const server = serverForFile();

const naming = (version: number) => (send, request) =>
  send({
    ...request,
    headers: {...request.headers, [DATA_VERSION_HEADER]: `${version}`},
  });

/** Such a server reads no version and names none. */
const firstRelease = async (send, request) => ({
  ...(await send(request)),
  header: () => null,
});

test.each([
  ['an older app', naming(DATA_VERSION - 1), 'app', /This app is older/],
  ['a newer app', naming(DATA_VERSION + 1), 'server', /The server is older/],
  ['an app on a 0.1.0 server', firstRelease, 'server', /The server is older/],
])(
  '%s says so, keeps its queue, and sends it after the update',
  async (_, alter, outdated, words) => {
    const {api, device, draft} = await shopOn(server);
    await draft(2);
    const send = device.api.request.bind(device.api);
    device.api.request = request => alter(send, request);
    await device.restart();

    await expect(device.sync()).rejects.toThrow(words);
    await draft(3);
    await expect(device.sync()).rejects.toThrow(words);
    expect(device.state).toMatchObject({
      outdated,
      isOnline: true,
      needsAttention: 0,
    });
    expect(await device.outline()).toEqual(
      Array(2).fill('createOrder: queued'),
    );
    expect(await api.list('orders')).toEqual([]);

    device.api.request = send;
    await expectSettled(device, api);
    expect(device.state.outdated).toBeNull();
    expect(await api.list('orders')).toHaveLength(2);
  },
);

test('a change that meets a server updated a moment ago waits, and is not refused', async () => {
  const {api, device, draft} = await shopOn(server);
  const send = device.api.request.bind(device.api);
  device.api.request = request => naming(DATA_VERSION - 1)(send, request);
  await draft(2);
  await expect(device.sync()).rejects.toThrow(/older/);
  expect(await device.outline()).toEqual(['createOrder: sending']);
  device.api.request = send;
  await expectSettled(device, api);
  expect(await api.list('orders')).toHaveLength(1);
});

test('an outside client names no version, but our own page must', async () => {
  const api = await server.owner();
  const fromPage = {'sec-fetch-site': 'same-origin'};
  expect((await api.attempt('GET', '/sync')).status).toBe(200);
  expect(await api.attempt('GET', '/sync', undefined, fromPage)).toMatchObject({
    status: 503,
    body: {code: 'UNAVAILABLE', message: expect.stringContaining('older')},
  });
});
