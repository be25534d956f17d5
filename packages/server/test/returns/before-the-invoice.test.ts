import {expect, test} from 'vitest';
import {serverForFile} from '../support';
import {returnsShop} from './shop';

const server = serverForFile();

test('damaged goods keep their cost, also when nothing is left of their order', async () => {
  const {owner, order, line, act} = await returnsShop(server, {
    purchasePrice: 60,
  });
  const {id, date} = await order([line(4)], ['confirm', 'ship']);
  const days = `from=${date}&to=${date}`;
  const margins = async () => [
    (await owner.get(`/reports?${days}`)).grossMargin.margin,
    (await owner.get(`/reports/best-sellers?${days}`)).total.margin,
  ];
  const damaged = line(1, {restock: false});
  await act(id, 'take-back', {lines: [damaged]});
  expect(await margins()).toEqual(['60.00', '60.00']);
  await act(id, 'take-back', {lines: [damaged, line(2)]});
  expect(await margins()).toEqual(['-120.00', '-120.00']);
});

test.each([
  ['100', '5900.00'],
  ['200', '5800.00'],
  ['0.01', '5999.99'],
])('%s off 3,000 units at 2.00 leaves exactly %s', async (amount, subtotal) => {
  const {order, line, act, variant} = await returnsShop(server, {
    stockQty: 3000,
  });
  const {id} = await order([line(3000, {unitPrice: 2})], ['confirm', 'ship']);
  expect(
    await act(id, 'take-back', {lines: [{variantId: variant.id, amount}]}),
  ).toMatchObject({subtotal});
});

test('a counter sale that is invoiced again in a name keeps its money', async () => {
  const {owner, contact, line, act, balance} = await returnsShop(server);
  const walkIn = await owner.put('/walk-in-customer');
  const {id} = await owner.addOrder({contactId: walkIn.id, lines: [line(2)]});
  await act(id, 'sell', {amount: 240, method: 'cash'});
  await act(id, 'return', {
    lines: [line(1)],
    refundAmount: 120,
    method: 'cash',
  });
  await owner.post(`/invoices/${(await act(id, 'bill')).invoiceId}/cancel`);
  const {version} = await owner.get(`/orders/${id}`);
  await owner.patch(`/orders/${id}`, {
    baseVersion: version,
    contactId: contact.id,
  });

  const {status} = await owner.post('/invoices', {orderId: id, issue: true});
  expect([status, await balance(walkIn), await balance()]).toEqual([
    'paid',
    '0.00',
    '0.00',
  ]);
});
