import {expect, test} from 'vitest';
import {checkBooks} from '../../server/src/operations/check';
import {countProgress, countRows, uncountedStock} from '../src';
import {deviceOf, expectSettled, serverForFile, shopOn} from './support';

const server = serverForFile();

async function counting(fields = {}) {
  const shop = await shopOn(server);
  const {api, contact, device, product, small} = shop;
  await api.patch(`/products/${product.id}`, {
    baseVersion: 1,
    purchasePrice: 60,
    category: 'Tops',
  });
  const count = await api.post('/stock-counts', fields);
  await device.sync();
  const {id} = count;
  return {
    ...shop,
    count,
    colleague: await deviceOf(await api.addMember('sales')),
    find: (on, qty, variantId = small.id) =>
      on.run('enterCount', {id, lines: [{variantId, qty}]}),
    sell: qty =>
      api.addOrder(
        {contactId: contact.id, lines: [{variantId: small.id, qty}]},
        ['confirm', 'ship'],
      ),
    progress: () => device.store.read(countProgress, id),
    async skus(view, search = '') {
      const filter = {scope: count, view, search, limit: 50, offset: 0};
      const rows = await device.store.read(countRows, filter);
      return rows.map(row => row.item!.variant.sku);
    },
  };
}

test("two devices' finds add up, outlast a restart, allow for later sales and post once", async () => {
  const {api, device, colleague, count, small, medium, find, sell, progress} =
    await counting();
  await find(device, 5);
  await find(colleague, 3);
  await sell(2);
  await colleague.restart();
  await expectSettled(colleague, api);
  await expectSettled(device, api);
  const {movedLines, ...totals} = await progress();
  expect(totals).toEqual({
    countedLines: 1,
    countedUnits: '8',
    differingLines: 1,
    surplusValue: '0.00',
    missingValue: '120.00',
    linesWithoutCost: 0,
  });
  expect(movedLines).toBe(0);

  const second = await deviceOf(api);
  for (const each of [device, second]) {
    await each.run('postStockCount', {id: count.id});
    expect(await each.stockOf(small)).toBe('6 / 0');
  }
  await expectSettled(device, api);
  await expectSettled(second, api);
  expect([await api.stockOf(small), await api.stockOf(medium)]).toEqual([
    '6 / 0',
    '10 / 0',
  ]);
  expect(
    (await api.list('stock-movements')).filter(each => each.countedQty),
  ).toHaveLength(1);
  expect((await api.get(`/stock-counts/${count.id}`)).posting.totals).toEqual(
    totals,
  );
  expect(
    (await api.attempt('POST', `/stock-counts/${count.id}/post`, {})).body.code,
  ).toBe('WRONG_STATE');
});

test('what a device reports after the posting opens a follow-up, which posts only the rest', async () => {
  const {api, device, colleague, count, small, find, sell} = await counting();
  await find(colleague, 1);
  await find(colleague, 2);
  await find(device, 5);
  await device.run('postStockCount', {id: count.id});
  await expectSettled(device, api);
  await sell(1);
  await expectSettled(colleague, api);
  expect(await api.stockOf(small)).toBe('4 / 0');

  const {followUpId} = await api.get(`/stock-counts/${count.id}`);
  expect(await api.list(`stock-counts/${followUpId}/lines`)).toMatchObject([
    {countedQty: '8', expectedQty: '5', difference: '3', movedMeanwhile: false},
  ]);
  await api.post(`/stock-counts/${followUpId}/post`);
  expect(await api.stockOf(small)).toBe('7 / 0');
  expect((await checkBooks(server.platform.database)).faults).toEqual([]);
});

test('goods that were posted as 0 come back when an earlier find arrives, less what was sold since', async () => {
  const {api, device, colleague, count, small, find, sell} = await counting();
  await find(colleague, 9);
  await sell(2);
  await find(device, 0);
  await device.run('postStockCount', {id: count.id});
  await expectSettled(device, api);
  await expectSettled(colleague, api);
  expect(await api.stockOf(small)).toBe('0 / 0');

  const {followUpId} = await api.get(`/stock-counts/${count.id}`);
  const {posting} = await api.post(`/stock-counts/${followUpId}/post`);
  expect(posting.totals.surplusValue).toBe('420.00');
  expect(await api.stockOf(small)).toBe('7 / 0');
  expect((await checkBooks(server.platform.database)).faults).toEqual([]);
});

test('a line gives way to a later count of its variant', async () => {
  const {api, device, count, small, find} = await counting();
  await find(device, 4);
  await device.run('adjustStock', {variantId: small.id, countedQty: 12});
  await device.run('postStockCount', {id: count.id});
  await expectSettled(device, api);
  expect(await api.stockOf(small)).toBe('12 / 0');
  expect(await device.all('countLines')).toMatchObject([
    {superseded: true, difference: '0'},
  ]);
});

test('a posting does not take in what its user never reviewed', async () => {
  const {api, device, colleague, count, medium, find} = await counting();
  await find(device, 5);
  await device.run('postStockCount', {
    id: count.id,
    countedLines: 1,
    countedUnits: 5,
  });
  await find(colleague, 1, medium.id);
  await colleague.sync();
  await device.sync();
  expect(await device.outline()).toEqual(['postStockCount: refused']);
  expect(await api.stockOf(medium)).toBe('10 / 0');

  const [change] = await device.queue();
  const {declared}: any = await device.store.outbox.remediesFor(change);
  await device.store.outbox.retry(change.id, declared[0].corrections);
  await expectSettled(device, api);
  expect(await api.stockOf(medium)).toBe('1 / 0');
});

test('a review learns of a shipment that was reported after the goods were counted', async () => {
  const {device, colleague, contact, count, small, find, progress} =
    await counting();
  const lines = [{variantId: small.id, qty: 3}];
  const {id} = await colleague.run('createOrder', {
    kind: 'sales',
    contactId: contact.id,
    lines,
  });
  await colleague.run('confirmOrder', {id});
  await colleague.run('shipOrder', {id});
  await find(device, 7);
  await device.sync();
  await colleague.sync();
  expect((await progress()).differingLines).toBe(1);
  await device.run('reviewStockCount', {id: count.id});
  expect((await progress()).differingLines).toBe(0);
});

test('goods that are sold between two finds are put up for a recount', async () => {
  const {device, colleague, count, small, find, sell, skus} = await counting();
  await find(device, 5);
  await sell(1);
  await find(colleague, 4);
  await colleague.sync();
  await device.sync();
  expect(await skus('differing')).toEqual(['TS-S']);
  await device.run('enterCount', {
    id: count.id,
    lines: [{variantId: small.id, countedQty: 9}],
  });
  await device.sync();
  expect(await skus('differing')).toEqual([]);
});

test('what is not counted keeps to the category, and a cleared line returns to it', async () => {
  const {api, device, count, small, medium, find, skus} = await counting({
    category: 'tops',
  });
  await api.addProduct({name: 'Kupa', sku: 'K'});
  await device.sync();
  await find(device, 10);
  expect([await skus('counted'), await skus('uncounted')]).toEqual([
    ['TS-S'],
    ['TS-M'],
  ]);
  expect(await skus('counted', 'kupa k-m')).toEqual(['K-M']);
  await device.run('enterCount', {
    id: count.id,
    lines: [{variantId: small.id, countedQty: null}],
  });
  expect(new Set(await device.store.read(uncountedStock, count))).toEqual(
    new Set([small.id, medium.id]),
  );
  await expect(device.run('postStockCount', {id: count.id})).rejects.toThrow(
    'Nothing has been counted',
  );
});
