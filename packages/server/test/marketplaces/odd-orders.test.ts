import {expect, test} from 'vitest';
import {DAY, eventually, openShop} from './shop';

const shirt = {lines: [{sku: 'TS-S'}]};

test('no export order is invoiced as a home sale', async () => {
  const {owner, trendyol, hepsiburada, connect, orders} = await openShop();
  for (const fields of [
    {micro: true},
    {is4P: true},
    {'3pByTrendyol': true},
    {shipmentAddress: {countryCode: 'AZ'}},
  ]) {
    trendyol.sell(shirt, fields);
  }
  hepsiburada.sell(shirt)[0].isMicroExport = true;
  await (await connect(trendyol)).sync();
  await (await connect(hepsiburada)).sync();
  expect(await orders()).toHaveLength(5);
  for (const {id} of await orders()) {
    await owner.post(`/orders/${id}/ship`);
    await expect(owner.post('/invoices', {orderId: id})).rejects.toThrow(
      /goes abroad/,
    );
  }
});

test('a line without a VAT rate takes its product’s, also when it is mapped later', async () => {
  const {owner, trendyol, connect, orders} = await openShop();
  const [towel] = (await owner.addProduct({sku: 'HV', vatRate: 10})).variants;
  const parcel = trendyol.sell({
    lines: [
      {sku: 'HV-S', price: 110},
      {sku: 'other', price: 110},
    ],
  });
  parcel.lines.forEach(line => delete line.vatRate);
  const {sync} = await connect(trendyol);
  await sync();
  const [{id, lines}] = await orders();
  const mapped = await owner.post(`/orders/${id}/map`, {
    lineId: lines[1].id,
    variantId: towel.id,
  });
  await sync();
  expect(await orders()).toMatchObject([
    {grandTotal: '220.00', vatTotal: '20.00', version: mapped.version},
  ]);
});

test('a tracking number of twenty digits keeps them all', async () => {
  const {trendyol, connect, orders} = await openShop();
  const content = [trendyol.sell(shirt, {cargoTrackingNumber: 42})];
  const body = JSON.stringify({content}).replace(
    ':42,',
    ':73300041000000029991,',
  );
  trendyol.fail({path: 'stream', status: 200, body});
  await (await connect(trendyol)).sync();
  expect((await orders())[0].marketplace.parcels[0].barcode).toBe(
    '73300041000000029991',
  );
});

test('an order that Trendyol lists many hours late comes with the daily look back', async () => {
  const {server, trendyol, connect, statuses} = await openShop();
  server.setTime(Date.now() - 1.1 * DAY);
  const {sync} = await connect(trendyol);
  await sync();
  server.setTime(Date.now() - 0.2 * DAY);
  await sync();
  trendyol.sell({...shirt, placedAt: Date.now() - 0.9 * DAY});
  await sync();
  expect(await statuses()).toEqual([]);
  server.setTime(Date.now());
  await sync();
  expect(await statuses()).toEqual(['confirmed']);
});

test('older open orders arrive though Hepsiburada lists one day at a time', async () => {
  const {hepsiburada, connect, statuses} = await openShop();
  hepsiburada.listsOneDay = true;
  hepsiburada.sell({...shirt, placedAt: Date.now() - 4.5 * DAY});
  await (await connect(hepsiburada)).sync();
  expect(await statuses()).toEqual(['confirmed']);
});

test.each(['ClaimChangeAccepted', 'OrderLineResend'])(
  '%s moves goods and is no second sale',
  async reason => {
    const {owner, hepsiburada, connect, orders, stock} = await openShop();
    const {sync} = await connect(hepsiburada);
    await sync();
    hepsiburada.sell({...shirt, orderNumber: '7', status: 'Delivered'});
    const again = hepsiburada.sell({...shirt, orderNumber: '7'});
    again[0].creationReason = reason;
    await sync();
    expect(await stock()).toBe('9 / 1');
    hepsiburada.setStatus(again, 'InTransit');
    await sync();
    const all = await orders();
    expect(all.map(order => order.grandTotal).sort()).toEqual([
      '0.00',
      '120.00',
    ]);
    expect(await stock()).toBe('8 / 0');
    const orderId = all.find(
      order => order.marketplace.replacementFor === '7',
    ).id;
    await expect(owner.post('/invoices', {orderId})).rejects.toThrow(
      /no new sale/,
    );
  },
);

test('statuses are read in any case, and a strange one flags its order once', async () => {
  const {owner, hepsiburada, connect, orders} = await openShop();
  const words = [
    'Intransit',
    'ClaimCreated',
    'UnDelivered',
    'Returned',
    'Teleported',
  ];
  const sales = words.map((_, at) =>
    hepsiburada.sell({...shirt, placedAt: Date.now() - 9000 + at * 1000}),
  );
  const {sync} = await connect(hepsiburada);
  await sync();
  sales.forEach((lines, at) => hepsiburada.setStatus(lines, words[at]));
  expect((await sync()).syncError).toBeNull();
  const all = await orders();
  expect(all.map(order => `${order.status} ${order.marketplace.flag}`)).toEqual(
    [
      'shipped null',
      'shipped null',
      'shipped returned',
      'shipped returned',
      'confirmed unknown',
    ],
  );
  await owner.post(`/orders/${all[4].id}/clear-flag`);
  await sync();
  expect((await orders())[4].marketplace.flag).toBeNull();
});

test('what Hepsiburada ships from its own warehouse takes none of our stock, and a renamed SKU still gets it', async () => {
  const {hepsiburada, connect, stock, medium} = await openShop();
  hepsiburada.list({sku: 'TS-S', stock: 70, isFulfilledByHB: true});
  hepsiburada.sell(shirt);
  hepsiburada.sell({lines: [{sku: 'TS-M'}]});
  hepsiburada.listings.get('HBCV-TS-M')!.sku = 'RENAMED';
  await (await connect(hepsiburada)).sync();
  await eventually(() => [...hepsiburada.stock.values()]).toEqual([70, 9]);
  expect([await stock(), await stock(medium)]).toEqual(['10 / 0', '10 / 1']);
});

test('correcting a mapping mends every unshipped order that took it', async () => {
  const {owner, trendyol, connect, orders, stock, small, medium} =
    await openShop();
  [1, 2, 4].forEach(qty =>
    trendyol.sell({
      lines: [{sku: 'X', qty}],
      placedAt: Date.now() - 9000 + qty,
    }),
  );
  await (await connect(trendyol)).sync();
  const [first, second] = await orders();
  const map = ({id, lines}, variant) =>
    owner.post(`/orders/${id}/map`, {
      lineId: lines[0].id,
      variantId: variant.id,
    });
  await map(first, small);
  await owner.post(`/orders/${first.id}/ship`);
  await map(second, medium);
  expect([await stock(), await stock(medium)]).toEqual(['9 / 0', '10 / 6']);
});
