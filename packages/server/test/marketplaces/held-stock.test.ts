import {expect, test} from 'vitest';
import {eventually, openShop} from './shop';

/** TS-S has sold once on each marketplace, which leaves 8 to sell. */
async function selling() {
  const shop = await openShop();
  const {trendyol, hepsiburada, connect} = shop;
  const parcel = trendyol.sell({lines: [{sku: 'TS-S'}]});
  const lines = hepsiburada.sell({lines: [{sku: 'TS-S'}]});
  const connections = [await connect(trendyol), await connect(hepsiburada)];
  const sync = () => Promise.all(connections.map(each => each.sync()));
  await sync();
  const offered = async () =>
    (await shop.owner.get(`${connections[1].route}/listings`)).items[0]
      .sellableQty;
  const listed = () => hepsiburada.stock.get('HBCV-TS-S');
  await eventually(listed).toBe(8);
  return {...shop, parcel, lines, sync, offered, listed};
}

test('an unpaid order’s goods are off sale everywhere until it is paid or ends', async () => {
  const {trendyol, hepsiburada, sync, offered, listed, stock} = await selling();
  const unpaid = (qty: number) =>
    trendyol.sell(
      {lines: [{sku: 'TS-S', qty}], status: 'Awaiting'},
      {shipmentPackageId: 0},
    );
  const [paid, dropped] = [unpaid(1), unpaid(2)];
  hepsiburada.sell({lines: [{sku: 'TS-S', qty: 4}], status: 'Unpaid'});
  await sync();
  await sync();
  await eventually(listed).toBe(1);
  expect(await stock()).toBe('10 / 2');

  // The rows without an id stay listed beside what became of them.
  trendyol.sell({orderNumber: paid.orderNumber, lines: [{sku: 'TS-S'}]});
  await sync();
  expect([await offered(), await stock()]).toEqual([1, '10 / 3']);
  trendyol.sell(
    {
      orderNumber: dropped.orderNumber,
      lines: [{sku: 'TS-S', qty: 2}],
      status: 'Cancelled',
    },
    {shipmentPackageId: 0},
  );
  hepsiburada.lines.pop();
  await sync();
  await eventually(listed).toBe(7);
  unpaid(3);
  await sync();
  expect(await offered()).toBe(4);
});

test('goods that the seller cancelled as missing stay off sale until they are counted', async () => {
  const {
    trendyol,
    hepsiburada,
    owner,
    small,
    parcel,
    lines,
    sync,
    offered,
    listed,
    stock,
  } = await selling();
  trendyol.setStatus(parcel, 'UnSupplied');
  hepsiburada.setStatus(lines, 'CancelledByMerchant');
  await sync();
  await sync();
  expect([await offered(), await stock()]).toEqual([8, '10 / 0']);
  await owner.post('/stock-movements', {variantId: small.id, countedQty: 10});
  await eventually(listed).toBe(10);
  await sync();
  expect(await offered()).toBe(10);
});

test('goods that a count has already taken off are not held again, nor a shopper’s cancellation', async () => {
  const {trendyol, hepsiburada, parcel, lines, sync, offered, adjust} =
    await selling();
  await adjust(-9);
  trendyol.setStatus(parcel, 'UnSupplied');
  await sync();
  hepsiburada.setStatus(lines, 'CancelledByCustomer');
  await sync();
  expect(await offered()).toBe(1);
});
