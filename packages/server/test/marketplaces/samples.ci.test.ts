import fs from 'node:fs';
import {omit} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {referenceFile} from '../../../../scripts/lib/programs.js';
import {HepsiburadaClient} from '../../src/modules/integrations/marketplaces/clients/hepsiburada';
import {TrendyolClient} from '../../src/modules/integrations/marketplaces/clients/trendyol';
import {startStandIns} from './shop';

const FOLDER = referenceFile('marketplaces/samples');
const read = new Set<string>();
function sample(name: string) {
  read.add(`${name}.json`);
  return JSON.parse(fs.readFileSync(`${FOLDER}/${name}.json`, 'utf8'));
}

async function clients() {
  const {trendyol, hepsiburada} = await startStandIns();
  const patience = {timeoutMs: 30_000, pauseMs: 30};
  const urls = {orders: hepsiburada.url, listings: hepsiburada.url};
  const answer = (standIn, path: string, name: string, status = 200) =>
    standIn.fail({path, status, times: 1, body: sample(name)});
  return {
    trendyol,
    hepsiburada,
    answer,
    ty: new TrendyolClient(
      trendyol.url,
      trendyol.sellerId,
      trendyol.credentials,
      patience,
    ),
    hb: new HepsiburadaClient(
      urls,
      hepsiburada.sellerId,
      hepsiburada.credentials,
      patience,
    ),
  };
}

async function pullAll(client, isFirst = true) {
  const readings = [];
  for await (const page of client.pull({
    since: '2026-12-14T00:00:00.000Z',
    until: '2026-12-14T12:00:00.000Z',
    isFirst,
    unshipped: async () => new Map(),
  })) {
    readings.push(...page);
  }
  return readings;
}

describe('the sample bodies', () => {
  test('Trendyol: both lists give the same two orders, to the kuruş', async () => {
    const {trendyol, ty, answer} = await clients();
    answer(trendyol, 'stream', 'trendyol-orders-stream-page');
    answer(trendyol, 'stream', 'trendyol-orders-page');
    const readings = await pullAll(ty);
    expect(trendyol.requests[1].query.nextCursor).toBe(
      '17992212-4ebd-5fac-b678-1c3cf99bda5b',
    );
    expect(readings).toHaveLength(4);
    expect(readings.slice(2)).toEqual(readings.slice(0, 2));
    expect(readings[0]).toMatchObject({
      externalId: '4100000002',
      orderNumber: '11900000002',
      state: 'open',
      placedAt: '2026-12-14T08:40:00.000Z',
      paymentMethod: 'card',
      carrier: 'Trendyol Express Marketplace',
      buyer: {
        customerId: '60000002',
        name: 'Murat Denemeci',
        address: 'Örnek Mahallesi Deneme Sokak No: 3',
        district: 'Bornova',
      },
      lines: [
        {
          qty: '2',
          gross: '198.00',
          vatRate: 10,
          listing: {key: '2001000000029', sku: 'HAVLU-50'},
        },
        {qty: '1', gross: '54.00', vatRate: 20},
      ],
    });
  });

  test('Trendyol: an empty list passes the check, and a 401 fails it', async () => {
    const {trendyol, ty, answer} = await clients();
    answer(trendyol, 'v2/orders', 'trendyol-orders-empty');
    answer(trendyol, 'v2/orders', 'trendyol-error-401', 401);
    await ty.checkCredentials();
    await expect(ty.checkCredentials()).rejects.toMatchObject({
      kind: 'credentials',
    });
  });

  test('Trendyol: stock goes out as in the sample, and its result is read', async () => {
    const {trendyol, ty, answer} = await clients();
    answer(trendyol, 'price-and-inventory', 'trendyol-stock-push-reply');
    answer(trendyol, 'batch-requests', 'trendyol-stock-batch-result');
    const id = await ty.pushStock([
      {key: '2001000000012', sku: null, barcode: null, qty: 42},
      {key: '2001000009008', sku: null, barcode: null, qty: 5},
    ]);
    expect(trendyol.requests[0].body).toEqual(
      sample('trendyol-stock-push-request'),
    );
    expect([...(await ty.readPushResult(id))!]).toEqual([
      ['2001000009008', 'Bu barkodla eşleşen ürün yok.'],
    ]);
    expect(trendyol.requests[1].path).toContain(
      '0bea96e1-d5dc-59dc-8875-534f89345308-1797238800',
    );
  });

  test('Hepsiburada: open lines, a package and its order say the same things', async () => {
    const {hepsiburada, hb, answer} = await clients();
    answer(hepsiburada, 'paymentawaiting', 'hepsiburada-orders-empty');
    answer(hepsiburada, '/orders/', 'hepsiburada-orders-page');
    answer(hepsiburada, '/packages/', 'hepsiburada-packages-page');
    const fromLists = await pullAll(hb);
    expect(
      fromLists.map(order => [
        order.externalId,
        ...order.lines.map(line => line.gross),
      ]),
    ).toEqual([
      ['4900000001', '240.00', '198.00'],
      ['4900000002', '60.00'],
      ['4900000003', '480.00'],
    ]);
    expect(fromLists[2]).toMatchObject({
      placedAt: '2026-12-14T05:05:00.250Z',
      carrier: 'Yurtiçi Kargo',
      buyer: {name: 'Ayla Numune', district: 'NİLÜFER', city: 'Bursa'},
      lines: [
        {
          qty: '2',
          listing: {
            key: 'HBCV0000ZZ0001',
            sku: 'KUPA-01',
            barcode: '2001000000012',
          },
        },
      ],
    });

    answer(hepsiburada, 'ordernumber/4900000003', 'hepsiburada-order-detail');
    answer(hepsiburada, 'paymentawaiting', 'hepsiburada-orders-empty');
    answer(hepsiburada, '/orders/', 'hepsiburada-orders-empty');
    answer(hepsiburada, '/packages/', 'hepsiburada-packages-page');
    answer(hepsiburada, '/packages/', 'hepsiburada-packages-empty');
    expect(await pullAll(hb)).toEqual([fromLists[2]]);
  });

  test('Hepsiburada: a cancelled line has its order looked up, and a 400 is quoted', async () => {
    const {hepsiburada, hb, answer} = await clients();
    const lines = hepsiburada.sell({
      orderNumber: '4900000002',
      lines: [{sku: 'DEFTER-A5'}],
    });
    hepsiburada.setStatus(lines, 'CancelledByCustomer');
    answer(hepsiburada, 'cancelled', 'hepsiburada-cancelled-page');
    expect(await pullAll(hb, false)).toMatchObject([
      {externalId: '4900000002', state: 'cancelled'},
    ]);
    answer(hepsiburada, '/orders/', 'hepsiburada-error-400', 400);
    await expect(pullAll(hb)).rejects.toThrow(
      'limit and offset parameters are required',
    );
  });

  test('Hepsiburada: stock goes out as in the sample but without our SKU, and its result is read', async () => {
    const {hepsiburada, hb, answer} = await clients();
    answer(hepsiburada, 'uploads/id', 'hepsiburada-stock-batch-result');
    answer(hepsiburada, 'stock-uploads', 'hepsiburada-stock-push-reply');
    const levels = [
      {key: 'HBCV0000ZZ0001', sku: 'KUPA-01', barcode: null, qty: 42},
      {key: 'HBCV0000ZZ0900', sku: 'YOK-900', barcode: null, qty: 5},
    ];
    const id = await hb.pushStock(levels);
    expect(hepsiburada.requests[0].body).toEqual(
      sample('hepsiburada-stock-push-request').map(level =>
        omit(level, ['merchantSku']),
      ),
    );
    expect([...(await hb.readPushResult(id, levels))!]).toEqual([
      ['HBCV0000ZZ0900', 'ProductNotFound'],
    ]);
  });

  test('the tests above have read every one', () => {
    const all = fs.readdirSync(FOLDER).filter(name => name.endsWith('.json'));
    expect([...read].sort()).toEqual(all.sort());
  });
});
