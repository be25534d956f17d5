import {expect, test} from 'vitest';
import {serverForFile} from '../support';
import {shopOn} from './shop';

const server = serverForFile();

async function shop(stockQty: number, purchasePrice: string | null) {
  const scene = await shopOn(server, {
    purchasePrice,
    variants: [{sku: 'TS', stockQty}],
  });
  const {owner, productId, order, line} = scene;
  const variantNow = async () =>
    (await owner.get(`/products/${productId}`)).variants[0];
  return {
    ...scene,
    variantNow,
    cost: async () => (await variantNow()).averageCost,
    buy: (qty, unitPrice, steps = ['confirm', 'receive']) =>
      order([line(qty, {unitPrice})], steps, 'purchase'),
    sell: qty => order([line(qty)], ['confirm', 'ship']),
    report: ({date}) => owner.get(`/reports?from=${date}&to=${date}`),
  };
}

test.each([
  {opening: 0, average: '90.00', margin: '40.00', stockValue: '540.00'},
  {opening: 10, average: '75.00', margin: '100.00', stockValue: '1200.00'},
])(
  'with $opening on hand at 60.00, buying 10 at 90.00 and selling 4 leaves a margin of $margin',
  async ({opening, average, margin, stockValue}) => {
    const {buy, sell, cost, report} = await shop(opening, '60');
    expect(await cost()).toBeNull();
    await buy(10, 90);
    expect(await cost()).toBe(average);
    expect(await report(await sell(4))).toMatchObject({
      grossMargin: {margin},
      stockValue,
      unitsWithoutCost: '0',
    });
  },
);

test('stock without a cost is counted apart, until a receipt prices all of it', async () => {
  const {buy, sell, report} = await shop(7, null);
  expect(await report(await sell(1))).toMatchObject({
    stockValue: '0.00',
    unitsWithoutCost: '6',
  });
  expect(await report(await buy(4, 25))).toMatchObject({
    stockValue: '250.00',
    unitsWithoutCost: '0',
  });
});

test('a receipt costs its net: without VAT and services, and after discounts', async () => {
  const {owner, contact, line, cost} = await shop(0, '60');
  await owner.addOrder(
    {
      kind: 'purchase',
      contactId: contact.id,
      pricesIncludeVat: true,
      discountAmount: 120,
      lines: [
        line(10, {unitPrice: 120, discountPct: 10}),
        {description: 'Freight', qty: 1, unitPrice: 60},
      ],
    },
    ['confirm', 'receive'],
  );
  expect(await cost()).toBe('80.00');
});

test('what a customer gives back comes in at the cost with which it left', async () => {
  const {buy, sell, step, cost} = await shop(10, '60');
  const sale = await sell(10);
  await buy(10, 90);
  await step(sale, 'cancel');
  expect(await cost()).toBe('75.00');
});

test('a cancelled sale gives no average to a variant that was never bought', async () => {
  const {sell, step, cost} = await shop(10, '60');
  await step(await sell(2), 'cancel');
  expect(await cost()).toBeNull();
});

test.each([
  ['at what they were received for', [10, 90], 0, '60.00'],
  ['whatever the average lost in rounding', [20, 65], 0, '60.00'],
  ['and the cost stays if no stock is left', [10, 90], 10, '75.00'],
  ['and the cost stays if it would be one never paid', [10, 90], 8, '75.00'],
])('goods go back to a supplier %s', async (_, [qty, price], sold, after) => {
  const {buy, sell, step, cost} = await shop(10, '60');
  const purchase = await buy(qty, price);
  if (sold) await sell(sold);
  expect((await step(purchase, 'cancel')).status).toBe(200);
  expect(await cost()).toBe(after);
});

test('a corrected price reaches the units that can still be on hand, and no shipped line', async () => {
  const {owner, buy, sell, edit, cost} = await shop(10, '60');
  let purchase = await buy(10, 90);
  const correct = async unitPrice => {
    const lines = [{id: purchase.lines[0].id, unitPrice}];
    purchase = (await edit(purchase, {lines})).body;
    return cost();
  };
  const sale = await sell(4);
  expect(await correct(100)).toBe('81.25');
  await sell(12);
  expect(await correct(110)).toBe('91.25');
  await sell(4);
  await buy(5, 70);
  expect(await correct(200)).toBe('70.00');
  const {lines} = await owner.get(`/orders/${sale.id}`);
  expect(lines[0].unitCost).toBe('75.00');
});

test('correcting a slip of the finger never makes the cost negative', async () => {
  const {buy, sell, edit, cost} = await shop(10, '60');
  const purchase = await buy(10, 900);
  await sell(10);
  await edit(purchase, {lines: [{id: purchase.lines[0].id, unitPrice: 90}]});
  expect(await cost()).toBe('60.00');
});

test('a receipt that a count has already seen is costed with the stock of its moment', async () => {
  const {owner, variant, buy, step, cost, stock} = await shop(10, '60');
  const purchase = await buy(10, 90, ['confirm']);
  await owner.post('/stock-movements', {variantId: variant.id, countedQty: 20});
  await step(purchase, 'receive', {at: new Date(Date.now() - 60_000)});
  expect([await stock(), await cost()]).toEqual(['20 / 0', '75.00']);
});

test('receiving part leaves the rest incoming, on a backorder with its share of the discount', async () => {
  const {owner, variant, line, buy, step, edit, variantNow} = await shop(
    0,
    '60',
  );
  const figures = async () => {
    const {stockQty, incomingQty, averageCost} = await variantNow();
    return [stockQty, incomingQty, averageCost];
  };
  const draft = await buy(8, 90, []);
  expect(await figures()).toEqual(['0', '0', null]);
  const {body: order} = await step(draft, 'confirm');
  await edit(order, {lines: [line(10, {unitPrice: 90})], discountAmount: 100});
  expect(await figures()).toEqual(['0', '10', null]);

  for (const lines of [[], [line(11)]]) {
    expect((await step(order, 'receive', {lines})).status).toBe(422);
  }
  const {body} = await step(order, 'receive', {lines: [line(4)]});
  expect(body).toMatchObject({status: 'received', subtotal: '320.00'});
  expect(await figures()).toEqual(['4', '6', '80.00']);
  const backorder = await owner.get(`/orders/${body.backorderId}`);
  expect(backorder).toMatchObject({
    kind: 'purchase',
    status: 'confirmed',
    backorderOf: order.id,
    discountAmount: '60.00',
    lines: [{variantId: variant.id, qty: '6'}],
  });
  await step(backorder, 'cancel');
  expect(await figures()).toEqual(['4', '0', '80.00']);
});
