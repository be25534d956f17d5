// Every expected figure is worked out in the comments, without the product's code.
import {insertOrder} from '@erp/domain';
import {beforeAll, describe, expect, test} from 'vitest';
import {systemActor} from '../src/platform';
import {serverForFile, type ApiUser} from './support';

const server = serverForFile();
const MARCH = '/reports?from=2027-03-01&to=2027-03-31';
const NOTHING_OPEN = {
  '0-30': '0.00',
  '31-60': '0.00',
  '61-90': '0.00',
  '90+': '0.00',
};

// Already 1 April in Istanbul, and still 31 March in UTC.
beforeAll(() => server.setTime('2027-03-31T21:30:00Z'));

async function addItem(api: ApiUser, sku: string, stockQty, fields = {}) {
  const variants = [{options: {}, sku, stockQty}];
  return (await api.addProduct({sku, variants, ...fields})).variants[0];
}

const line = (variant, qty, unitPrice, rest = {}) => ({
  variantId: variant.id,
  qty,
  unitPrice,
  ...rest,
});

describe('a month of trade', () => {
  let api: ApiUser;
  let report;

  beforeAll(async () => {
    api = await server.owner();
    const {id: contactId} = await api.addContact({type: 'both'});
    const shirt = await addItem(api, 'SHIRT', 100, {purchasePrice: '40'});
    const tea = await addItem(api, 'TEA', '50.5', {
      unit: 'kg',
      vatRate: 1,
      purchasePrice: '12.3456',
    });
    const gift = await addItem(api, 'GIFT', 10);
    const scarce = await addItem(api, 'SCARCE', 1, {purchasePrice: '500'});
    const order = (date, steps, lines, kind = 'sales') =>
      api.addOrder({kind, contactId, date, lines}, steps);
    const shipped = ['confirm', 'ship'];

    // A, on the first day: 3 × 100 less 10% = 270.00 + 54.00. Cost 3 × 40 = 120.00.
    await order('2027-03-01', shipped, [
      line(shirt, 3, 100, {discountPct: 10}),
    ]);
    // B, on the last day, invoiced: 2.5 × 19.99 = 49.98 + 0.50, and 2 × 15 = 30.00 + 6.00.
    // Cost 2.5 × 12.3456 = 30.86; the gift has no purchase price.
    const b = await order('2027-03-31', shipped, [
      line(tea, '2.5', '19.99'),
      line(gift, 2, 15),
    ]);
    await api.post('/invoices', {orderId: b.id});
    // C, only confirmed: 100.00 + 20.00 of sales, and no margin yet.
    await order('2027-03-15', ['confirm'], [line(shirt, 1, 100)]);
    // None of these count: a draft, a cancelled order, and the days on either side.
    await order('2027-03-15', [], [line(shirt, 7, 100)]);
    await order('2027-03-15', [...shipped, 'cancel'], [line(shirt, 9, 100)]);
    await order('2027-02-28', shipped, [line(shirt, 1, 100)]);
    const oversold = await order('2027-04-01', [], [line(scarce, 3, 900)]);
    await api.post(`/orders/${oversold.id}/confirm`, {override: true});
    await api.post(`/orders/${oversold.id}/ship`);

    // Purchases: 10 × 38 = 380.00 + 76.00 received, 4 × 12.5 = 50.00 + 0.50 on order, and a draft.
    const received = ['confirm', 'receive'];
    await order('2027-03-10', received, [line(shirt, 10, 38)], 'purchase');
    await order('2027-03-11', ['confirm'], [line(tea, 4, 12.5)], 'purchase');
    await order('2027-03-12', [], [line(shirt, 99, 38)], 'purchase');

    // Marketplace prices include VAT: 99.99 ÷ 1.2 = 83.33, and 240.00 ÷ 1.2 = 200.00.
    const origin = {workspaceId: api.workspace.id, actor: systemActor('Sync')};
    for (const [channel, gross] of [
      ['marketplaceB', '240.00'],
      ['marketplaceA', '99.99'],
    ] as const) {
      await server.platform.writer.write(origin, unit =>
        insertOrder(unit, {
          kind: 'sales',
          status: 'confirmed',
          date: '2027-03-20',
          contactId,
          channel,
          lines: [
            {
              id: unit.newId(),
              variantId: null,
              qty: '1',
              unitPrice: gross,
              discountPct: 0,
              vatRate: 20,
              gross,
            },
          ],
        }),
      );
    }

    // After a receipt, the product's own price reaches neither value nor cost.
    const {id, version} = await api.get(`/products/${shirt.productId}`);
    await api.patch(`/products/${id}`, {
      baseVersion: version,
      purchasePrice: 45,
    });
    report = await api.get(MARCH);
  });

  test('sales by channel', () => {
    expect(report.salesByChannel).toMatchObject([
      // 270.00 + 79.98 + 100.00, and 324.00 + 86.48 + 120.00
      {channel: 'direct', net: '449.98', gross: '530.48'},
      {channel: 'marketplaceA', net: '83.33', gross: '99.99'},
      {channel: 'marketplaceB', net: '200.00', gross: '240.00'},
    ]);
  });

  test('purchase totals', () => {
    expect(report.purchases).toEqual({net: '430.00', gross: '506.50'});
  });

  test('gross margin', () => {
    // 270.00 + 49.98, less 120.00 + 30.86
    expect(report.grossMargin).toEqual({
      net: '319.98',
      cost: '150.86',
      margin: '169.12',
      netWithoutCost: '30.00',
    });
  });

  test('stock value', () => {
    // Shirts: 96 at 40 and 10 at 38 make 106 × 39.8113 = 4,219.9978; tea 48 × 12.3456 = 592.5888.
    // The gift has no price, and the scarce item stands at −2.
    expect(report.stockValue).toBe('4812.59');
    expect(report.unitsWithoutCost).toBe('8');
  });

  test('a draft invoice is not owed', () => {
    expect(report.receivables).toEqual(NOTHING_OPEN);
  });

  test('a viewer reads the same report', async () => {
    expect(await (await api.addMember('viewer')).get(MARCH)).toEqual(report);
  });

  test('another workspace sees zeros', async () => {
    expect(await (await server.owner()).get(MARCH)).toEqual({
      from: '2027-03-01',
      to: '2027-03-31',
      asOf: '2027-04-01',
      salesByChannel: [],
      purchases: {net: '0.00', gross: '0.00'},
      purchaseReturns: {net: '0.00', gross: '0.00'},
      grossMargin: {
        net: '0.00',
        cost: '0.00',
        margin: '0.00',
        netWithoutCost: '0.00',
      },
      receivables: NOTHING_OPEN,
      payables: NOTHING_OPEN,
      customerCredit: '0.00',
      supplierCredit: '0.00',
      stockValue: '0.00',
      unitsWithoutCost: '0',
    });
  });
});

test('ageing, on both sides of every boundary, as of the workspace’s today', async () => {
  const api = await server.owner();
  const item = await addItem(api, 'ITEM', 100, {vatRate: 0});
  const {id: contactId} = await api.addContact({
    type: 'both',
    paymentTermsDays: 10,
  });
  async function invoice(issueDate, amount, kind = 'sales') {
    const {id: orderId} = await api.addOrder(
      {kind, contactId, lines: [line(item, 1, amount)]},
      ['confirm', kind === 'sales' ? 'ship' : 'receive'],
    );
    return api.post('/invoices', {orderId, issue: true, issueDate});
  }
  const pay = ({id}, amount) =>
    api.post(`/invoices/${id}/payments`, {amount, method: 'bank'});

  // Powers of two, so that each sum tells which invoices are in it.
  await invoice('2027-04-01', 1); // due 11 April, not yet
  await invoice('2027-03-22', 2); // due today
  await invoice('2027-02-20', 4); // due 2 March, 30 days ago
  await invoice('2027-02-19', 8); // 31
  await invoice('2027-01-21', 16); // due 31 January, 60
  await invoice('2027-01-20', 32); // 61
  await invoice('2026-12-22', 64); // due 1 January, 90
  await invoice('2026-12-21', 128); // 91
  await pay(await invoice('2026-06-01', 1000), '743.75'); // leaves 256.25
  await pay(await invoice('2026-06-01', 512), 512);
  await api.post(`/invoices/${(await invoice('2026-06-01', 1024)).id}/cancel`);
  const {id, payments} = await pay(await invoice('2027-02-01', 2048), 2048);
  await api.delete(`/invoices/${id}/payments/${payments[0].id}`); // 49 days
  await invoice('2027-02-20', 300, 'purchase');
  await pay(await invoice('2026-12-22', 700, 'purchase'), '0.01');

  const report = await api.get('/reports?from=2020-01-01&to=2020-01-01');
  expect(report.receivables).toEqual({
    '0-30': '7.00',
    '31-60': '2072.00',
    '61-90': '96.00',
    '90+': '384.25',
  });
  expect(report.payables).toEqual({
    ...NOTHING_OPEN,
    '0-30': '300.00',
    '61-90': '699.99',
  });
});

test('sums stay exact where a float would round', async () => {
  const api = await server.owner();
  const {id: contactId} = await api.addContact();
  const item = await addItem(api, 'ITEM', '999999999.999', {
    vatRate: 0,
    purchasePrice: '999999999.9999',
  });
  const lines = [line(item, 999, '999999999.99')];
  await Promise.all(
    Array.from({length: 101}, () =>
      api.addOrder({contactId, date: '2027-03-05', lines}, ['confirm']),
    ),
  );
  const report = await api.get(MARCH);
  // 100,899 × (10⁹ − 0.01): an odd number of cents above 2⁵³.
  expect(report.salesByChannel[0].net).toBe('100898999998991.01');
  // (10⁹ − 0.001) × (10⁹ − 0.0001) = 10¹⁸ − 1,100,000 + 10⁻⁷
  expect(report.stockValue).toBe('999999999998900000.00');
});

test('goods whose cost is past the limit of a total are not shipped', async () => {
  const api = await server.owner();
  const {id: contactId} = await api.addContact();
  const item = await addItem(api, 'ITEM', 999999999, {
    purchasePrice: 999999999,
  });
  const lines = [line(item, 999999999, 1)];
  const {id} = await api.addOrder({contactId, lines}, ['confirm']);
  const {status, body} = await api.attempt('POST', `/orders/${id}/ship`, {});
  expect(status).toBe(422);
  expect(body.message).toContain('purchase prices');
  expect(await api.stockOf(item)).toBe('999999999 / 999999999');
});

test.each([
  ['', 'from'],
  ['?from=2027-03-01', 'to'],
  ['?from=2027-02-30&to=2027-03-31', 'from'],
  ['?from=2027-03-02&to=2027-03-01', 'to'],
  ['?from=2027-03-01&from=2027-03-02&to=2027-03-31', 'from'],
])('/reports%s is refused, naming %s', async (query, field) => {
  const api = await server.owner();
  const {status, body} = await api.attempt('GET', `/reports${query}`);
  expect(status).toBe(422);
  expect(body.fields).toHaveProperty(field);
});

test('field case 12: an invoice with nothing left to pay is paid', async () => {
  const api = await server.owner();
  const {id: contactId} = await api.addContact();
  const item = await addItem(api, 'ITEM', 10);
  const a = await api.addInvoice({contactId, lines: [line(item, 1, '10.01')]});
  const b = await api.addInvoice({contactId, lines: [line(item, 3, '33.33')]});
  expect([a.grandTotal, b.grandTotal]).toEqual(['12.01', '119.99']);
  const statusAfter = async ({id}, amount) =>
    (await api.post(`/invoices/${id}/payments`, {amount, method: 'cash'}))
      .status;

  expect(await statusAfter(a, '12.01')).toBe('paid');
  expect(await statusAfter(b, '100.00')).toBe('partially_paid');
  expect((await api.get(MARCH)).receivables['0-30']).toBe('19.99');
  expect(await statusAfter(b, '19.99')).toBe('paid');
  expect((await api.get(MARCH)).receivables).toEqual(NOTHING_OPEN);
});
