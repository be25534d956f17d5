import fs from 'node:fs';
import {EInvoiceStandIn} from '@erp/stand-ins';
import {expect, onTestFinished, test} from 'vitest';
import {deviceOf, expectSettled} from '../../../client/test/support';
import {checkBooks} from '../../src/operations/check';
import {PROFILE, sendUntil, until} from '../e-invoice/scene';
import {eventually} from '../marketplaces/shop';
import {backUp, inData, openScene, whileStopped} from './scene';

const HELD = /restored from a backup/;

async function connectedScene() {
  const scene = await openScene();
  const gateway = await EInvoiceStandIn.start();
  onTestFinished(() => gateway.close());
  await whileStopped(
    scene.server,
    () => (scene.server.env.EINVOICE_URL = gateway.url),
  );
  await scene.owner.put('/einvoice-profile', PROFILE);
  return {...scene, gateway, link: await scene.connect(scene.trendyol)};
}

test(
  'the drill: back up, work on, restore, review, and issue the next number',
  {timeout: 120_000},
  async () => {
    const scene = await connectedScene();
    const {server, owner, trendyol, gateway, link, inv, year, bill} = scene;
    const jobs = () => server.platform.database.db;
    const marketplaceOrders = async () =>
      (await scene.orders()).filter(({channel}) => channel !== 'direct');
    async function shipToConsumer({id, contactId}) {
      const {version: baseVersion} = await owner.get(`/contacts/${contactId}`);
      await owner.patch(`/contacts/${contactId}`, {
        baseVersion,
        taxNumber: '11111111111',
      });
      await owner.post(`/orders/${id}/ship`);
    }
    const {key} = await owner.post('/api-keys', {name: 'Shop', role: 'sales'});
    const webShop = Object.assign(server.stranger(), {accessToken: key});
    const seller = await owner.addMember('sales');
    const device = await deviceOf(seller);
    trendyol.sell({lines: [{sku: 'TS-M'}]});
    await link.sync();
    gateway.verdict = 'waiting';
    const first = await sendUntil(
      owner,
      await owner.addInvoice(scene.order()),
      'sent',
    );
    const unbilled = await scene.shipped();
    const backup = await backUp(server);

    gateway.verdict = 'accepted';
    gateway.documents.get(first.eUuid)!.verdict = 'accepted';
    trendyol.sell({lines: [{sku: 'TS-M', qty: 3}]});
    await link.sync();
    const [, sold] = await marketplaceOrders();
    await shipToConsumer(sold);
    const second = await sendUntil(owner, await bill(sold), 'accepted');
    const third = await owner.addInvoice(scene.order(2));
    await device.sync();
    // Only the gateway knows this one's legal number.
    await sendUntil(owner, third, 'accepted');
    await eventually(() => trendyol.stock.get('BC-TS-M')).toBe(6);
    await device.run('createOrder', {kind: 'sales', ...scene.order()});

    await backup.restore();
    trendyol.requests.length = gateway.calls.length = 0;

    const review = await scene.review();
    expect(review).toMatchObject({cause: 'restore'});
    expect(
      unbilled.updatedAt < review.backupAt &&
        review.backupAt < second.createdAt,
    ).toBe(true);
    await expect(bill(unbilled)).rejects.toThrow(HELD);
    await expect(link.sync()).rejects.toThrow(HELD);
    await expect(webShop.get('/products')).rejects.toThrow(/403.*restored/);
    expect((await scene.shipped()).number).toBe(`SO-${year}-R${review.code}-1`);
    await expectSettled(device, owner);
    expect(await scene.numbersThatAre('lost')).toEqual([
      second.eDocument.number,
      inv(2),
      inv(3),
      sold.number,
      third.orderNumber,
    ]);
    expect((await link.read()).enabled).toBe(false);
    await owner.patch(link.route, {enabled: true});
    await jobs().updateTable('jobs').set({run_at: 0}).execute();
    await eventually(() =>
      jobs().selectFrom('jobs').select('id').where('run_at', '=', 0).execute(),
    ).toEqual([]);
    expect([trendyol.requests, gateway.calls]).toEqual([[], []]);

    await expect(scene.finish()).rejects.toThrow('Ask the e-invoice provider');
    const {items} = await owner.post('/number-series/ask-gateway');
    expect(items.filter(({last}) => last > 0)).toMatchObject([
      {next: inv(4), witness: {name: 'Mehmet Demir'}},
      {next: `ARS${year}000000004`, witness: {userId: null}},
      {next: `SO-${year}-000006`},
    ]);
    expect(gateway.calls).toEqual(['series', 'series']);
    await expect(scene.finish({code: 'OLD'})).rejects.toThrow('restored again');
    await scene.finish({code: review.code});

    // The missed order comes in before any stock goes out.
    const pushed = () =>
      trendyol.requests.filter(({method}) => method === 'POST');
    await eventually(pushed).toMatchObject([{body: {items: [{quantity: 6}]}}]);
    await until(owner, first, {eStatus: 'accepted'});
    expect(
      await sendUntil(owner, await bill(unbilled), 'accepted'),
    ).toMatchObject({
      number: inv(4),
      eDocument: {number: `ARS${year}000000004`},
    });
    const [, soldAgain] = await marketplaceOrders();
    await shipToConsumer(soldAgain);
    expect(
      await sendUntil(owner, await bill(soldAgain), 'accepted'),
    ).toMatchObject({
      number: inv(2),
      eUuid: second.eUuid,
      eDocument: {number: second.eDocument.number},
    });
    expect(gateway.documents.size).toBe(4);

    const draft = await owner.post('/invoices', {
      orderId: (await scene.shipped(2)).id,
    });
    const issueAs = number =>
      owner.post(`/invoices/${draft.id}/issue`, {number});
    for (const taken of [1, 2, 4, 5]) {
      await expect(issueAs(inv(taken))).rejects.toThrow(
        'missing from its series',
      );
    }
    await expect(issueAs(sold.number)).rejects.toThrow(
      `begin with INV-${year}`,
    );
    expect((await issueAs(inv(3))).number).toBe(inv(3));
    expect(await webShop.list('invoices')).toHaveLength(4);
    expect((await checkBooks(server.platform.database)).faults).toEqual([]);
    await expectSettled(device, owner);
  },
);

test('without the key all comes back but the credentials, which are asked for again', async () => {
  const {server, owner, link, trendyol, finish} = await connectedScene();
  const backup = await backUp(server);
  fs.rmSync(inData(server, 'secret.key'));
  await backup.restore();

  expect(await owner.list('products')).toHaveLength(1);
  expect((await owner.get('/einvoice-profile')).hasApiKey).toBe(false);
  await expect(owner.post('/number-series/ask-gateway')).rejects.toThrow(
    'API key',
  );
  await finish({withoutGateway: true});
  await expect(link.sync()).rejects.toThrow('Enter them again');
  await expect(owner.patch(link.route, {enabled: true})).rejects.toThrow(
    'Enter them again',
  );
  await owner.patch(link.route, {
    enabled: true,
    credentials: trendyol.connection.credentials,
  });
  expect(await link.sync()).toMatchObject({
    needsCredentials: false,
    lastError: null,
  });
});

test('a device that comes after the review opens it again only if it brings news', async () => {
  const {server, owner, inv, ...scene} = await openScene();
  const deleted = await owner.addOrder(scene.order());
  const [early, late] = [await deviceOf(owner), await deviceOf(owner)];
  await owner.delete(`/orders/${deleted.id}`);
  const repriced = await owner.addOrder(scene.order());
  const backup = await backUp(server);
  await owner.addInvoice(scene.order());
  await owner.patch(`/orders/${repriced.id}`, {
    baseVersion: 1,
    ...scene.order(2),
  });
  const shipAndBill = async () => {
    await owner.post(`/orders/${repriced.id}/confirm`);
    return scene.bill(await owner.post(`/orders/${repriced.id}/ship`));
  };
  await shipAndBill();
  await late.sync();
  await backup.restore();
  await scene.finish();
  expect((await owner.addInvoice(scene.order())).number).toBe(inv(1));

  await expectSettled(early, owner);
  expect(await scene.review()).toBeNull();
  await late.sync();
  expect(await scene.review()).toMatchObject({cause: 'lateDevice'});
  expect(await scene.numbersThatAre('givenTwice')).toEqual([
    inv(1),
    `SO-${scene.year}-000003`,
  ]);
  await scene.finish();
  await expect(shipAndBill()).rejects.toThrow(
    `billed as ${inv(2)}, with another total`,
  );
  expect((await owner.addInvoice(scene.order())).number).toBe(inv(3));
});

test('a company that moves in sets where a series starts, and never below a number given', async () => {
  const {server, owner, year, inv, order} = await connectedScene();
  const set = (series, last) => owner.put('/number-series', {series, last});
  await set(`inv-${year}`, 4120);
  expect((await set(`INV-${year}`, 412)).next).toBe(inv(413));
  await set(`ARS${year}`, 77);
  expect(
    await sendUntil(owner, await owner.addInvoice(order()), 'accepted'),
  ).toMatchObject({
    number: inv(413),
    eDocument: {number: `ARS${year}000000078`},
  });
  await expect(set(`INV-${year}`, 412)).rejects.toThrow(
    `${inv(413)} has been given`,
  );
  await expect(set('constructor', 1)).rejects.toThrow('a series with its year');
  await set(`NEW-${year}`, 9);
  expect((await owner.get('/number-series')).items.at(-1).next).toBe(
    `NEW-${year}-000010`,
  );
  expect((await checkBooks(server.platform.database)).faults).toEqual([]);
});

test("numbers are taken only with a cursor from before the restore, and a removed member's bind nobody", async () => {
  const {server, owner, year, inv, numbersThatAre} = await openScene();
  const viewer = await owner.addMember('viewer');
  const {cursor} = await viewer.get('/sync');
  const tell = () =>
    viewer.post('/restore-review/sightings', {
      cursor,
      sightings: [{collection: 'invoices', id: 'x', number: inv(900)}],
    });
  expect(await tell()).toEqual({lacking: 0});
  await (await backUp(server)).restore();
  expect(await tell()).toEqual({lacking: 1});

  const lower = () =>
    owner.put('/number-series', {series: `INV-${year}`, last: 0});
  await expect(lower()).rejects.toThrow('At least 900');
  const {id} = (await owner.list('memberships')).find(
    ({role}) => role === 'viewer',
  );
  await owner.delete(`/memberships/${id}`);
  expect(await lower()).toMatchObject({next: inv(1), gaps: []});
  expect(await numbersThatAre('lost')).toEqual([]);
});
