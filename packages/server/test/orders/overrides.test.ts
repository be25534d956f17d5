import {expect, test} from 'vitest';
import {up} from '../../src/platform/database/migrations/009-accepted-shortages';
import {whileStopped} from '../restores/scene';
import {serverForFile} from '../support';
import {shopOn} from './shop';

const server = serverForFile();

const short = (variant, qty) => ({variantId: variant.id, qty: String(qty)});

test('an override covers the shortages that were seen, and no other or larger one', async () => {
  const {order, line, step, variant, other, owner} = await shopOn(server);
  const draft = await order([line(11), {variantId: other.id, qty: 5}]);
  const seen = {override: true, acceptedShortages: [short(variant, 1)]};

  const rival = await order([{variantId: other.id, qty: 10}], ['confirm']);
  expect((await step(draft, 'confirm', seen)).body.shortages).toEqual([
    {variantId: variant.id, wanted: '11', available: '10'},
    {variantId: other.id, wanted: '5', available: '0'},
  ]);
  await step(rival, 'cancel');
  const small = await order([line(1)], ['confirm']);
  expect((await step(draft, 'confirm', seen)).body.code).toBe(
    'INSUFFICIENT_STOCK',
  );
  await step(small, 'cancel');

  const purchasing = await owner.addMember('purchasing');
  expect((await step(draft, 'confirm', seen, purchasing)).status).toBe(403);
  expect((await step(draft, 'confirm', seen)).body).toMatchObject({
    overridden: true,
    overriddenShortages: [short(variant, 1)],
  });
});

test('shipping asks afresh about goods that were written off after an override of others', async () => {
  const {order, line, step, other, owner} = await shopOn(server);
  const draft = await order([line(12), {variantId: other.id, qty: 4}]);
  await step(draft, 'confirm', {override: true});
  await owner.post('/stock-movements', {
    variantId: other.id,
    qty: -10,
    note: 'Moths',
  });

  expect((await step(draft, 'ship')).body.shortages).toEqual([
    {variantId: other.id, wanted: '4', available: '0'},
  ]);
  await step(draft, 'ship', {acceptedShortages: [short(other, 4)]});
  expect(await owner.stockOf(other)).toBe('-4 / 0');
});

test("another order's override takes nothing from what an order holds", async () => {
  const {order, line, step, edit} = await shopOn(server);
  const first = await order([line(3)], ['confirm']);
  await step(await order([line(10)]), 'confirm', {override: true});
  const {body} = await edit(first, {lines: [line(5)]});
  expect(body.shortages).toMatchObject([{wanted: '5', available: '3'}]);
});

test('lowering a line gives up its accepted shortage', async () => {
  const {order, line, step, edit, variant, owner} = await shopOn(server);
  const {body} = await step(await order([line(13)]), 'confirm', {
    override: true,
  });
  const {body: lowered} = await edit(body, {lines: [line(11)]});
  expect(lowered.overriddenShortages).toEqual([short(variant, 1)]);
  await owner.post('/stock-movements', {variantId: variant.id, countedQty: 9});
  expect((await step(lowered, 'ship')).body.code).toBe('INSUFFICIENT_STOCK');
});

test('a backorder takes over only the accepted shortage that is left', async () => {
  const {order, line, step, variant, owner, stock} = await shopOn(server);
  const draft = await order([line(13)]);
  await step(draft, 'confirm', {override: true});
  const {body} = await step(draft, 'ship', {lines: [line(11)]});
  const backorder = await owner.get(`/orders/${body.backorderId}`);
  expect(backorder.overriddenShortages).toEqual([short(variant, 2)]);
  await step(backorder, 'ship');
  expect(await stock()).toBe('-3 / 0');
});

test('an override that 0.1.0 stored covers what was short at the upgrade', async () => {
  const {owner, variant, other, line, order, step} = await shopOn(server);
  const draft = await order([line(12), {variantId: other.id, qty: 1}]);
  const {overriddenShortages, ...stored} = (
    await step(draft, 'confirm', {override: true})
  ).body;
  const {db} = server.platform.database;
  await db
    .updateTable('orders')
    .set({data: JSON.stringify(stored)})
    .where('id', '=', draft.id)
    .execute();

  await up(db as any);
  await whileStopped(server, () => {});

  expect(
    (await owner.post(`/orders/${draft.id}/ship`)).overriddenShortages,
  ).toEqual([short(variant, 2)]);
});
