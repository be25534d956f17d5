import {once} from 'node:events';
import net from 'node:net';
import {range} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {Jobs} from '../../src/platform/jobs';
import {openShop} from '../marketplaces/shop';
import {until} from '../operations/support';
import {TestServer} from '../support';

test('mails to a stalled server hold up no marketplace', async () => {
  const stalled: net.Socket[] = [];
  const smtp = net.createServer(socket =>
    stalled.push(socket.resume().on('error', () => {})),
  );
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const {server, owner, trendyol, connect, statuses} = await openShop();
  Object.assign(server.platform.settings, {
    smtpUrl: `smtp://127.0.0.1:${(smtp.address() as net.AddressInfo).port}`,
    mailFrom: 'erp@example.com',
  });
  await Promise.all(
    range(20).map(n =>
      owner.post('/memberships', {email: `${n}@example.com`, role: 'viewer'}),
    ),
  );
  await until(() => stalled.length >= 4);

  trendyol.sell({lines: [{sku: 'TS-S', qty: 1}]});
  await (await connect(trendyol)).sync();

  expect(await statuses()).toEqual(['confirmed']);
  expect(stalled.length).toBeLessThan(16);
});

test("a backlog holds up neither another service's jobs nor another workspace's", async () => {
  const server = await new TestServer().start();
  onTestFinished(() => server.remove());
  const {database, log} = server.platform;
  await server.platform.jobs.stop();
  await database.db.deleteFrom('jobs').execute();
  const jobs = new Jobs(database, log);
  onTestFinished(() => jobs.stop());
  const started: Array<{name: string; finish: () => void}> = [];
  const run = (name: string, stopping: AbortSignal) =>
    new Promise<void>(finish => {
      started.push({name, finish});
      stopping.addEventListener('abort', () => finish());
    });
  const job = (workspaceId: string, service: string) => ({
    kind: 'call',
    workspaceId,
    service,
    payload: `${workspaceId} ${service}`,
  });
  await jobs.start(
    {call: {run}},
    [...'ab'].flatMap(name => range(20).map(() => job(name, 'slow'))),
  );
  expect(
    started
      .map(({name}) => name[0])
      .sort()
      .join(''),
  ).toBe('aaaabbbb');

  await jobs.enqueue(job('c', 'slow'));
  await jobs.enqueue(job('a', 'quick'));
  expect((await until(() => started[8])).name).toBe('a quick');
  started[0].finish();
  expect((await until(() => started[9])).name).toBe('c slow');
});
