import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {DAY, openShop} from './shop';

async function shop() {
  const opened = await openShop();
  return {...opened, ...(await opened.connect(opened.hepsiburada))};
}
const both = {lines: [{sku: 'TS-S', qty: 2}, {sku: 'TS-M'}]};

test('an order is whole though its lines are open, packed, or on two pages', async () => {
  const {hepsiburada, sync, orders} = await shop();
  range(99).forEach(() => hepsiburada.sell({lines: [{sku: 'TS-S'}]}));
  hepsiburada.sell({...both, orderNumber: '0400000001'});
  const [packed] = hepsiburada.sell({...both, orderNumber: '0400000002'});
  hepsiburada.setStatus([packed], 'Packaged');
  range(25).forEach(() =>
    hepsiburada.sell({lines: [{sku: 'TS-S'}], status: 'Packaged'}),
  );
  hepsiburada.sell({
    ...both,
    status: 'Packaged',
    placedAt: Date.now() - 5 * DAY,
  });
  expect((await sync()).lastError).toBeNull();
  const all = await orders();
  expect(all).toHaveLength(127);
  expect(
    all
      .filter(order => order.externalId.startsWith('04'))
      .map(order => order.grandTotal),
  ).toEqual(['360.00', '360.00']);
});

test('unchanged orders are not looked up again, and one that leaves the lists is not cancelled', async () => {
  const {hepsiburada, sync, statuses} = await shop();
  const lines = hepsiburada.sell({...both, placedAt: Date.now() - 4 * DAY});
  await sync();
  hepsiburada.requests.length = 0;
  await sync();
  expect(
    hepsiburada.requests.filter(({path}) => path.includes('ordernumber')),
  ).toEqual([]);
  hepsiburada.setStatus(lines, 'Packaged', Date.now() - 3 * DAY);
  expect((await sync()).lastError).toBeNull();
  expect(await statuses()).toEqual(['confirmed']);
});

test('amounts of five decimals are rounded once for each line', async () => {
  const {hepsiburada, sync, orders} = await shop();
  hepsiburada.sell({
    lines: [
      {sku: 'TS-S', qty: 3, price: 33.33333},
      {sku: 'TS-M', price: 1.005, vatRate: 10},
    ],
  });
  await sync();
  expect(await orders()).toMatchObject([
    {grandTotal: '101.01', lines: [{gross: '100.00'}, {gross: '1.01'}]},
  ]);
});

test('a cancelled line leaves the order, and the last one cancels it', async () => {
  const {hepsiburada, sync, orders, stock, medium} = await shop();
  const [first, second] = hepsiburada.sell(both);
  await sync();
  hepsiburada.setStatus([first], 'CancelledByCustomer');
  await sync();
  expect(await orders()).toMatchObject([
    {status: 'confirmed', grandTotal: '120.00'},
  ]);
  expect([await stock(), await stock(medium)]).toEqual(['10 / 0', '10 / 1']);
  hepsiburada.setStatus([second], 'CancelledByMerchant');
  await sync();
  expect([(await orders())[0].status, await stock(medium)]).toEqual([
    'cancelled',
    '10 / 0',
  ]);
});

test('a line that is cancelled after shipping here is flagged, and the order stands', async () => {
  const {hepsiburada, owner, sync, orders} = await shop();
  const [first] = hepsiburada.sell(both);
  await sync();
  await owner.post(`/orders/${(await orders())[0].id}/ship`);
  hepsiburada.setStatus([first], 'CancelledByCustomer');
  await sync();
  expect(await orders()).toMatchObject([
    {status: 'shipped', grandTotal: '360.00', marketplace: {flag: 'changed'}},
  ]);
});

test('a split order ships once its last package has, and a failed delivery is flagged', async () => {
  const {hepsiburada, sync, orders, statuses, stock} = await shop();
  const [first, second] = hepsiburada.sell(both);
  await sync();
  hepsiburada.setStatus([first], 'InTransit');
  await sync();
  expect(await statuses()).toEqual(['confirmed']);
  hepsiburada.setStatus([second], 'InTransit');
  await sync();
  expect([await statuses(), await stock()]).toEqual([['shipped'], '8 / 0']);
  hepsiburada.undelivered.push(second);
  await sync();
  expect((await orders())[0].marketplace.flag).toBe('returned');
});

test('a sale that came and went between two syncs is imported; one from before the first is not', async () => {
  const {hepsiburada, sync, statuses, stock} = await shop();
  const earlier = hepsiburada.sell({
    ...both,
    status: 'InTransit',
    placedAt: Date.now() - 60_000,
  });
  await sync();
  hepsiburada.setStatus(earlier, 'Delivered');
  hepsiburada.sell({...both, status: 'Delivered'});
  await sync();
  expect([await statuses(), await stock()]).toEqual([['shipped'], '8 / 0']);
});

test('one order’s fault stops no other, and a 429 names its wait', async () => {
  const {hepsiburada, sync, statuses} = await shop();
  hepsiburada.sell({...both, orderNumber: '1'});
  hepsiburada.sell({...both, orderNumber: '2'});
  hepsiburada.fail({
    path: 'ordernumber/1',
    status: 500,
    times: 1,
    body: '"Internal error"',
  });
  hepsiburada.fail({
    path: 'ordernumber/2',
    status: 429,
    times: 1,
    headers: {'x-ratelimit-reset': '1'},
  });
  expect((await sync()).lastError).toBe(
    'Order 1 was not imported: Hepsiburada has a fault on its side (HTTP 500: Internal error).',
  );
  expect(await statuses()).toHaveLength(1);
  expect((await sync()).lastError).toBeNull();
  expect(await statuses()).toHaveLength(2);
});
