import {range} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {DAY, openShop} from './shop';

async function shop(workspace = {}) {
  const opened = await openShop(workspace);
  return {...opened, ...(await opened.connect(opened.trendyol))};
}
const shirts = (qty = 1) => ({lines: [{sku: 'TS-S', qty}]});

describe('importing', () => {
  test('an order sent twice, to syncs at the same moment, is one confirmed order', async () => {
    const {trendyol, sync, orders, stock} = await shop();
    const parcel = trendyol.sell({
      lines: [{sku: 'ts-s ', qty: 12, price: 99.99}],
    });
    trendyol.packages.push(parcel);
    const answers = await Promise.all([sync(), sync(), sync()]);
    expect(answers.map(answer => [answer.lastError, answer.syncing])).toEqual(
      Array(3).fill([null, false]),
    );
    expect(await orders()).toMatchObject([
      {
        channel: 'marketplaceA',
        externalId: String(parcel.shipmentPackageId),
        status: 'confirmed',
        grandTotal: '1199.88',
        needsMapping: false,
        marketplace: {orderNumber: parcel.orderNumber, dispatchDate: null},
      },
    ]);
    expect(await stock()).toBe('10 / 12');
  });

  test('99.99 stays 99.99 on the invoice, and the order cannot be edited', async () => {
    const {trendyol, owner, sync, orders} = await shop();
    trendyol.sell({lines: [{sku: 'TS-S', price: 99.99}]});
    await sync();
    const [{id, version}] = await orders();
    const edit = await owner.attempt('PATCH', `/orders/${id}`, {
      baseVersion: version,
      note: 'x',
    });
    expect(edit.body.code).toBe('WRONG_STATE');
    await owner.post(`/orders/${id}/ship`);
    expect(
      await owner.post('/invoices', {orderId: id, issue: true}),
    ).toMatchObject({
      subtotal: '83.33',
      vatTotal: '16.66',
      grandTotal: '99.99',
    });
  });

  test('each unit’s exact price counts, not the average, and the package total has the last word', async () => {
    const {trendyol, sync, orders} = await shop();
    const uneven = trendyol.sell(
      {
        lines: [
          {sku: 'TS-S', qty: 3, price: 33.33},
          {sku: 'TS-M', price: 50},
        ],
      },
      {packageTotalPrice: 150},
    );
    uneven.lines[0].discountDetails = [33.33, 33.33, 33.34].map(
      lineItemPrice => ({lineItemPrice}),
    );
    const averaged = trendyol.sell(
      {lines: [{sku: 'TS-S', qty: 3, price: 33.33}]},
      {packageTotalPrice: 100},
    );
    averaged.lines[0].discountDetails = null;
    await sync();
    const grosses = (await orders()).map(order =>
      order.lines.map(line => line.gross).join(),
    );
    expect(grosses.sort()).toEqual(['100.00', '100.00,50.00']);
  });

  test('the old field names are read, and the shifted order date lands on the right day', async () => {
    const {trendyol, sync, orders} = await shop();
    const {shipmentPackageId, packageTotalPrice, lines, ...rest} =
      trendyol.sell(shirts(2));
    const {
      lineId,
      stockCode,
      lineUnitPrice,
      vatRate,
      discountDetails,
      ...line
    } = lines[0];
    const old = {
      ...rest,
      id: shipmentPackageId,
      totalPrice: packageTotalPrice,
      orderDate: Date.parse('2026-12-14T23:30:00Z'),
      lines: [
        {
          ...line,
          id: lineId,
          merchantSku: stockCode,
          price: lineUnitPrice,
          vatBaseAmount: vatRate,
        },
      ],
    };
    trendyol.packages[0] = old as never;
    await sync();
    expect(await orders()).toMatchObject([
      {
        date: '2026-12-14',
        grandTotal: '240.00',
        vatTotal: '40.00',
        needsMapping: false,
      },
    ]);
  });

  test('unpaid orders wait, and those that had left before the first sync never come', async () => {
    const {trendyol, sync, statuses, stock} = await shop();
    const unpaid = trendyol.sell({...shirts(), status: 'Awaiting'});
    const gone = trendyol.sell({
      ...shirts(),
      status: 'Shipped',
      placedAt: Date.now() - DAY,
    });
    await sync();
    expect(await statuses()).toEqual([]);
    trendyol.setStatus(unpaid, 'Created');
    trendyol.setStatus(gone, 'Delivered');
    await sync();
    expect([await statuses(), await stock()]).toEqual([
      ['confirmed'],
      '10 / 1',
    ]);
  });

  test('it reads every page, and every window after 40 days of downtime', async () => {
    const {server, trendyol, sync, statuses} = await shop();
    server.setTime(Date.now() - 40 * DAY);
    await sync();
    server.setTime(Date.now());
    range(450).forEach(() => trendyol.sell(shirts()));
    [39, 25, 12].forEach(days =>
      trendyol.sell({
        ...shirts(),
        status: 'Shipped',
        placedAt: Date.now() - days * DAY,
      }),
    );
    await sync();
    const all = await statuses();
    expect([
      all.length,
      all.filter(status => status === 'shipped').length,
    ]).toEqual([453, 3]);
  });
});

describe('failures lose nothing', () => {
  test.each([
    [{status: 429}, 'too many requests'],
    [{status: 500}, 'fault on its side'],
    [{status: 'hang'}, 'did not answer in time'],
  ] as const)('%o on the second page', async (fault, words) => {
    const {trendyol, sync, read, statuses} = await shop();
    range(201).forEach(() => trendyol.sell(shirts()));
    trendyol.fail({path: 'stream', after: 1, ...fault});
    await sync();
    expect(await read()).toMatchObject({
      lastError: expect.stringContaining(words),
      lastSyncAt: null,
    });
    expect(await statuses()).toHaveLength(200);
    trendyol.mend();
    expect((await sync()).syncError).toBeNull();
    expect(await statuses()).toHaveLength(201);
  });

  test('one 429 is waited out', async () => {
    const {trendyol, sync} = await shop();
    trendyol.fail({status: 429, times: 1, headers: {'retry-after': '1'}});
    expect((await sync()).lastError).toBeNull();
  });

  test('a bad order is named, stops no other, and is asked for until it reads', async () => {
    const {trendyol, sync, statuses} = await shop();
    const broken = trendyol.sell({
      ...shirts(),
      orderNumber: '111',
      placedAt: Date.now() - 2 * DAY,
    });
    broken.lines[0].quantity = 'many';
    trendyol.sell({...shirts(), orderNumber: '222'}, {currencyCode: 'EUR'});
    trendyol.sell(shirts());
    await sync();
    const {lastError} = await sync();
    expect(lastError).toContain(
      'Order 111 was not imported: its field “lines[0].quantity”',
    );
    expect(lastError).toContain('Order 222 was not imported: it is in EUR');
    expect(await statuses()).toHaveLength(1);
    broken.lines[0].quantity = 1;
    await sync();
    expect(await statuses()).toHaveLength(2);
  });
});

describe('following', () => {
  test('a shipment ships here, and a return is flagged without touching stock', async () => {
    const {trendyol, owner, sync, orders, stock, small} = await shop();
    const parcel = trendyol.sell(shirts(3));
    await sync();
    trendyol.setStatus(parcel, 'Shipped');
    await sync();
    expect(await stock()).toBe('7 / 0');
    const {items} = await owner.get(`/stock-movements?variantId=${small.id}`);
    expect(items.map(movement => movement.reason)).toContain('marketplace');
    trendyol.setStatus(parcel, 'Returned');
    await sync();
    const [order] = await orders();
    expect(order).toMatchObject({
      status: 'shipped',
      marketplace: {flag: 'returned', dispatchDate: expect.any(String)},
    });
    await owner.post(`/orders/${order.id}/clear-flag`);
    await sync();
    expect([(await orders())[0].marketplace.flag, await stock()]).toEqual([
      null,
      '7 / 0',
    ]);
  });

  test('an old reply revives nothing, whether or not the order was ever imported', async () => {
    const {trendyol, sync, statuses, stock} = await shop();
    const imported = trendyol.sell(shirts());
    await sync();
    const never = trendyol.sell(shirts());
    const stale = structuredClone(trendyol.packages);
    [imported, never].forEach(parcel =>
      trendyol.setStatus(parcel, 'Cancelled'),
    );
    await sync();
    trendyol.packages.splice(0, 2, ...stale);
    await sync();
    expect([await statuses(), await stock()]).toEqual([
      ['cancelled'],
      '10 / 0',
    ]);
  });

  test.each(['split', 'cancel'] as const)(
    'a package replaced by %s is not counted beside its parts',
    async cause => {
      const {trendyol, sync, statuses, stock} = await shop();
      const parent = trendyol.sell(shirts(5));
      await sync();
      const before = structuredClone(parent);
      trendyol.replace(parent, cause, [shirts(3).lines, shirts(1).lines]);
      // The parts may be listed before the parent's own change is.
      trendyol.packages[0] = before;
      await sync();
      expect([await statuses(), await stock()]).toEqual([
        ['cancelled', 'confirmed', 'confirmed'],
        '10 / 4',
      ]);
    },
  );

  test('the parts of a package that has shipped here wait until it is cancelled', async () => {
    const {trendyol, owner, sync, orders, stock} = await shop();
    const parent = trendyol.sell(shirts(5));
    await sync();
    const [{id}] = await orders();
    await owner.post(`/orders/${id}/ship`);
    trendyol.replace(parent, 'split', [shirts(3).lines, shirts(2).lines]);
    await sync();
    expect(await orders()).toMatchObject([
      {status: 'shipped', marketplace: {flag: 'split'}},
    ]);
    expect(await stock()).toBe('5 / 0');
    await owner.post(`/orders/${id}/cancel`);
    await sync();
    expect(await stock()).toBe('10 / 5');
  });

  test('an invoiced order that is cancelled there, and a cancelled one that ships there, are flagged', async () => {
    const {trendyol, owner, sync, orders} = await shop();
    const first = trendyol.sell({...shirts(), placedAt: Date.now() - 1000});
    const second = trendyol.sell(shirts());
    await sync();
    const [invoiced, cancelled] = await orders();
    await owner.post(`/orders/${invoiced.id}/ship`);
    await owner.post('/invoices', {orderId: invoiced.id, issue: true});
    await owner.post(`/orders/${cancelled.id}/cancel`);
    trendyol.setStatus(first, 'Cancelled');
    trendyol.setStatus(second, 'Shipped');
    await sync();
    expect(
      (await orders()).map(order => [order.status, order.marketplace.flag]),
    ).toEqual([
      ['invoiced', 'cancelled'],
      ['cancelled', 'shipped'],
    ]);
  });
});
