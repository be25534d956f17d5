import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {strFromU8, unzipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {expect, onTestFinished, test, vi} from 'vitest';
import {TABLE_FILE, zipFile} from '../../src/platform';
import {WaitingLine} from '../../src/platform/waiting-line';
import {serverForFile} from '../support';

const server = serverForFile();

test('any name stays itself in a workbook, which imports back unchanged', async () => {
  const api = await server.owner();
  const names = [
    'constructor',
    '__proto__',
    'toString',
    '=1+1',
    '<b>&"\'',
    '_x0041_',
    '007 😀',
  ];
  for (const [at, name] of names.entries())
    await api.addProduct({name, sku: `P${at}`});

  const file = await (
    await api.fetch('GET', '/exports/products?format=xlsx')
  ).blob();
  const [{data}] = await readXlsxFile(file);
  expect(new Set(data.slice(1).map(([name]) => name))).toEqual(new Set(names));
  const reply = await api.upload(
    '/imports/products',
    new Uint8Array(await file.arrayBuffer()),
  );
  expect(await reply.json()).toMatchObject({
    unchanged: names.length,
    errors: [],
  });
});

test.each(['csv', 'xlsx'] as const)(
  'a %s file is on its way before all its rows are read',
  async format => {
    let read = 0;
    function* batches() {
      while (++read < 1000)
        yield Array.from({length: 250}, (_, n) => [`${read * n}`]);
    }
    let bytes = 0;
    for await (const piece of TABLE_FILE[format]({
      header: ['N'],
      batches: batches(),
      language: 'en',
    })) {
      if ((bytes += piece.length) > 20_000) break;
    }
    expect(read).toBeLessThan(100);
  },
);

test('an archive holds tables beside other files', async () => {
  const table = {
    header: ['Ad', 'Tutar'],
    batches: [[['Çay', {figure: '1.5'}]], []],
    language: 'tr' as const,
  };
  const files = unzipSync(
    await buffer(
      zipFile([
        {name: 'a.csv', content: TABLE_FILE.csv(table)},
        {name: 'b/c.pdf', content: [Buffer.from('%PDF')]},
      ]),
    ),
  );
  expect(strFromU8(files['a.csv'])).toBe('Ad;Tutar\r\nÇay;1,5\r\n');
  expect(strFromU8(files['b/c.pdf'])).toBe('%PDF');
});

test("a workspace's exports take turns, hold up no other's, and end with their client", async () => {
  const [api, other] = [await server.owner(), await server.owner()];
  const {downloads} = server.platform.heavy;
  const leave = await downloads.enter(api.workspace.id);
  const entered = vi.spyOn(downloads, 'enter');
  const abandoned = http.get(`${server.url}/api/exports/products`, {
    headers: {
      authorization: `Bearer ${api.accessToken}`,
      'x-workspace-id': api.workspace.id,
    },
  });
  await vi.waitUntil(() => entered.mock.calls.length > 0, 30_000);
  await once(abandoned.destroy(), 'error');

  const replies = Array.from({length: 8}, () =>
    api.fetch('GET', '/exports/products'),
  );
  expect((await Promise.race(replies)).status).toBe(429);
  expect((await other.fetch('GET', '/exports/products')).status).toBe(200);
  leave();
  expect((await Promise.all(replies)).filter(({ok}) => ok)).toHaveLength(7);
});

test('a line serves its parties in rotation, and nobody waits past its limit', async () => {
  const line = new WaitingLine({
    atOnce: 1,
    eachAtOnce: 1,
    eachWaiting: 9,
    longestWaitMs: 1000,
  });
  const served: string[] = [];
  await Promise.all(
    [...'aaabbc'].map(name => line.run(name, async () => served.push(name))),
  );
  expect(served.join('')).toBe('abcaba');

  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  await line.enter('a');
  const late = line.enter('b');
  vi.advanceTimersByTime(1000);
  await expect(late).rejects.toMatchObject({code: 'TOO_MANY_REQUESTS'});
});
