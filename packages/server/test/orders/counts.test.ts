import {expect, test} from 'vitest';
import {serverForFile} from '../support';
import {shopOn} from './shop';

const server = serverForFile();

const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

async function shop(stockQty: number) {
  const scene = await shopOn(server, {stockQty});
  const {owner, variant} = scene;
  return {
    ...scene,
    report: (fields: object) =>
      owner.attempt('POST', '/stock-movements', {
        variantId: variant.id,
        ...fields,
      }),
    history: async () =>
      (await owner.get(`/stock-movements?variantId=${variant.id}`)).items.slice(
        1,
      ),
  };
}

test('two counts of 8 leave 8, and history shows both', async () => {
  const {report, stock, history} = await shop(10);
  await report({countedQty: 8});
  await report({countedQty: 8});
  expect(await stock()).toBe('8 / 0');
  expect(await history()).toMatchObject([
    {countedQty: '8', qty: '-2'},
    {countedQty: '8', qty: '0'},
  ]);
});

test('a count allows for what moved after it, and an earlier count changes nothing', async () => {
  const {order, line, report, stock} = await shop(20);
  await order([line(3)], ['confirm', 'ship']);
  await report({countedQty: 19, at: minutesAgo(5)});
  expect(await stock()).toBe('16 / 0');
  const {body} = await report({countedQty: 0, at: minutesAgo(9)});
  expect(body).toMatchObject({qty: '0', balance: '16', superseded: true});
});

test('a late report of a shipment is offset, needs no stock, and survives an edit of the product', async () => {
  const {owner, productId, order, line, step, report, stock, history} =
    await shop(3);
  const confirmed = await order([line(3)], ['confirm']);
  await report({countedQty: 0});
  await owner.patch(`/products/${productId}`, {baseVersion: 1, name: 'Tee'});
  const at = minutesAgo(5);
  expect((await step(confirmed, 'ship', {at})).status).toBe(200);
  expect(await stock()).toBe('0 / 0');
  const [, sale, offset] = await history();
  expect(sale).toMatchObject({reason: 'sale', qty: '-3', at});
  expect(offset).toMatchObject({qty: '3', balance: '0', offsetOf: sale.id});
  await step(confirmed, 'cancel');
  expect(await stock()).toBe('3 / 0');
});

test('`at` is read in its own zone, and is now at the latest', async () => {
  const {report} = await shop(10);
  const {body: past} = await report({
    countedQty: 9,
    at: '2026-03-01T12:00+03:00',
  });
  expect(past.at).toBe('2026-03-01T09:00:00.000Z');
  const {body: ahead} = await report({countedQty: 8, at: minutesAgo(-60)});
  expect(ahead.at).toBe(ahead.createdAt);
});

test('a report that cannot be meant names its field', async () => {
  const {report, stock} = await shop(10);
  for (const [field, fields] of [
    ['at', {countedQty: 1, at: '2026-03-01T12:00'}],
    ['at', {countedQty: 1, at: '2026-02-30T12:00Z'}],
    ['at', {countedQty: 1, at: '2026-03-01T25:00Z'}],
    ['countedQty', {countedQty: -1}],
    ['countedQty', {countedQty: 1, qty: 1, note: 'Both'}],
    ['qty', {note: 'Neither'}],
    ['note', {qty: 1}],
  ] as const) {
    expect(Object.keys((await report(fields)).body.fields)).toEqual([field]);
  }
  expect(await stock()).toBe('10 / 0');
});
