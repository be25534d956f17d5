import {omit, range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {up} from '../../src/platform/database/migrations/008-average-costs';
import {shopOn} from '../orders/shop';
import {serverForFile} from '../support';

const server = serverForFile();

test('stored receipts give the costs that the rules would have kept, and no order changes', async () => {
  const {owner, productId, variant, other, order, line} = await shopOn(server, {
    purchasePrice: 60,
  });
  const buy = (lines, ...steps: string[]) =>
    order(lines, ['confirm', ...steps], 'purchase');
  await buy([line(10, {unitPrice: 90})], 'receive');
  const sale = await order([line(4)], ['confirm', 'ship']);
  // More movements than are read at once.
  await Promise.all(
    range(104).map(() =>
      owner.post('/stock-movements', {
        variantId: variant.id,
        qty: 1,
        note: 'Found',
      }),
    ),
  );
  await buy([line(20, {unitPrice: 100}), line(10, {unitPrice: 70})], 'receive');
  await buy([line(7, {unitPrice: 95})], 'receive', 'cancel');
  await owner.post(`/orders/${sale.id}/cancel`);
  await buy([line(5), {variantId: other.id, qty: 3}]);

  const {variants} = await owner.get(`/products/${productId}`);
  expect(variants).toMatchObject([
    {averageCost: '77.9221', incomingQty: '5'},
    {averageCost: null, incomingQty: '3'},
  ]);
  const orders = await owner.list('orders');
  const {db} = server.platform.database;
  for (const each of variants) {
    const data = JSON.stringify(
      omit(each, ['averageCost', 'costRange', 'incomingQty']),
    );
    await db
      .updateTable('variants')
      .set({data})
      .where('id', '=', each.id)
      .execute();
  }

  await up(db as any);

  expect((await owner.get(`/products/${productId}`)).variants).toEqual(
    variants,
  );
  expect(await owner.list('orders')).toEqual(orders);
});
