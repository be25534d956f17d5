import {addDays} from '@erp/domain';
import {expect, test} from 'vitest';
import {shopOn} from './orders/shop';
import {serverForFile} from './support';

const server = serverForFile();

async function shop(stockQty: number, reorderLevel: number) {
  const scene = await shopOn(server, {
    reorderLevel,
    purchasePrice: 60,
    brand: 'Mavi',
    variants: [{sku: 'TS', stockQty}],
  });
  const due = async (query = '') =>
    (await scene.owner.get(`/reorder?${query}`)).items;
  return {...scene, due};
}

test.each([
  // why, on hand before selling, level, sold, incoming, on a draft, days, to order
  [
    'a low variant gets its sales on top of its level',
    15,
    5,
    12,
    0,
    0,
    30,
    '14',
  ],
  ['for the days that are asked, rounded up', 15, 5, 12, 0, 0, 7, '5'],
  ['less what is incoming', 15, 5, 12, 4, 0, 30, '10'],
  ['and nothing once a draft has it', 15, 5, 12, 0, 14, 30, undefined],
  ['a fast seller is due before it is low', 50, 5, 40, 0, 0, 30, '35'],
  ['a slow one is not', 12, 5, 2, 0, 0, 30, undefined],
  [
    'one that does not sell is lifted just above its level',
    2,
    5,
    0,
    0,
    0,
    30,
    '4',
  ],
  [
    'an empty shelf without a level or sales stays empty',
    0,
    0,
    0,
    0,
    0,
    30,
    undefined,
  ],
])('%s', async (_, stockQty, level, sold, incoming, drafted, days, qty) => {
  const {order, line, due} = await shop(stockQty, level);
  if (sold) await order([line(sold)], ['confirm']);
  if (incoming) await order([line(incoming)], ['confirm'], 'purchase');
  if (drafted) await order([line(drafted)], [], 'purchase');
  expect((await due(`days=${days}`))[0]?.qty).toBe(qty);
});

test('only booked sales of the last 30 days tell the pace', async () => {
  const {owner, contact, order, line, due} = await shop(50, 100);
  const {date: today} = await order([line(16)]);
  await order([line(8)], ['confirm', 'cancel']);
  for (const [back, qty] of [
    [0, 1],
    [29, 2],
    [30, 4],
  ]) {
    const date = addDays(today, -back);
    await owner.addOrder({contactId: contact.id, date, lines: [line(qty)]}, [
      'confirm',
      'ship',
    ]);
  }
  expect(await due()).toMatchObject([{soldQty: '3'}]);
  expect(await due('brand=mavi')).toHaveLength(1);
  expect(await due('brand=Other')).toEqual([]);
});

test('a variant goes to its last supplier at the last price, unless they are archived', async () => {
  const {owner, order, line, due} = await shop(0, 20);
  expect(await due()).toMatchObject([{supplierId: null, unitPrice: '60.00'}]);
  await order([line(1, {unitPrice: 70})], ['confirm', 'receive'], 'purchase');
  const {id} = await owner.addContact({type: 'supplier', name: 'Ege Tekstil'});
  const lines = [line(1, {unitPrice: 96, discountPct: 5})];
  await owner.addOrder(
    {kind: 'purchase', contactId: id, pricesIncludeVat: true, lines},
    ['confirm'],
  );
  await order([line(1)], ['confirm', 'cancel'], 'purchase');
  expect(await due()).toMatchObject([
    {supplierId: id, unitPrice: '80.00', discountPct: 5},
  ]);
  await owner.delete(`/contacts/${id}`);
  expect(await due()).toMatchObject([{supplierId: null, unitPrice: '80.00'}]);
});

test('goods that are back on the shelf have not sold', async () => {
  const {owner, contact, line, due} = await shop(50, 100);
  const {id} = await owner.addInvoice({
    contactId: contact.id,
    lines: [line(9)],
  });
  await owner.post('/returns', {
    invoiceId: id,
    lines: [line(2), line(1, {restock: false})],
  });
  expect(await due()).toMatchObject([{soldQty: '7'}]);
});
