import {chunk, range, uniq} from 'es-toolkit';
import {expect, test} from 'vitest';
import {eventually, openShop} from './shop';

const pushes = standIn =>
  standIn.requests
    .filter(({method}) => method === 'POST')
    .map(({body}) => body);

/** TS-S has sold once on each marketplace, which leaves 8 to sell. */
async function sellingOnBoth() {
  const shop = await openShop();
  const {trendyol, hepsiburada, connect} = shop;
  trendyol.sell({lines: [{sku: 'TS-S'}]});
  hepsiburada.sell({lines: [{sku: 'TS-S'}]});
  const ty = await connect(trendyol);
  const hb = await connect(hepsiburada);
  await ty.sync();
  await hb.sync();
  const listed = () => [
    trendyol.stock.get('BC-TS-S'),
    hepsiburada.stock.get('HBCV-TS-S'),
  ];
  await eventually(listed).toEqual([8, 8]);
  const makeJobsDue = () =>
    shop.server.platform.database.db
      .updateTable('jobs')
      .set({run_at: 0})
      .where('kind', 'like', '%Stock%')
      .execute();
  return {...shop, ty, hb, listed, makeJobsDue};
}

test('a sale on one marketplace lowers the stock on the other, and unmatched variants are never sent', async () => {
  const {trendyol, hepsiburada, hb, listed, adjust, medium} =
    await sellingOnBoth();
  await adjust(5, medium);
  hepsiburada.sell({lines: [{sku: 'TS-S', qty: 3}]});
  await hb.sync();
  await eventually(listed).toEqual([5, 5]);
  expect(JSON.stringify([pushes(trendyol), pushes(hepsiburada)])).not.toContain(
    'TS-M',
  );
});

test('connecting alone overwrites no listing, and without a connection no job is stored', async () => {
  const {server, trendyol, connect, adjust} = await openShop();
  const jobs = () =>
    server.platform.database.reader
      .selectFrom('jobs')
      .select('id')
      .where('kind', 'like', 'pushM%')
      .execute();
  await adjust(1);
  expect(await jobs()).toEqual([]);
  trendyol.stock.set('BC-TS-S', 50);
  await (await connect(trendyol)).sync();
  await adjust(1);
  await eventually(jobs).toEqual([]);
  expect(pushes(trendyol)).toEqual([]);
});

test('changes are batched, rounded down, and kept between 0 and Trendyol’s 20,000', async () => {
  const {owner, trendyol, listed, adjust, small} = await sellingOnBoth();
  const before = pushes(trendyol).length;
  await Promise.all([adjust(1), adjust(1), adjust(1.9)]);
  await eventually(listed).toEqual([11, 11]);
  expect(pushes(trendyol).length - before).toBe(1);
  await adjust(30_000);
  await eventually(listed).toEqual([20_000, 30_011]);
  const order = await owner.addOrder({
    contactId: (await owner.addContact()).id,
    lines: [{variantId: small.id, qty: 40_000}],
  });
  await owner.post(`/orders/${order.id}/confirm`, {override: true});
  await eventually(listed).toEqual([0, 0]);
});

test('a refused listing is shown with its reason, even from a slow batch, until it is taken', async () => {
  const {trendyol, hepsiburada, ty, hb, adjust} = await sellingOnBoth();
  trendyol.slowReads = hepsiburada.slowReads = 1;
  trendyol.stock.delete('BC-TS-S');
  hepsiburada.listingErrors.set('HBCV-TS-S', 'DiscountedListingStockDecrease');
  await adjust(-2);
  await eventually(ty.read).toMatchObject({
    stockFailures: [{sku: 'TS-S', reason: 'Bu barkodla eşleşen ürün yok.'}],
  });
  await eventually(hb.read).toMatchObject({
    lastError: 'Stock of TS-S was refused: DiscountedListingStockDecrease',
  });
  hepsiburada.listingErrors.clear();
  await hb.sync();
  await eventually(hb.read).toMatchObject({stockFailures: [], lastError: null});
  expect(hepsiburada.stock.get('HBCV-TS-S')).toBe(6);
});

test('a figure that Trendyol refuses as a repeat is shown and tried again', async () => {
  const {trendyol, ty, listed, adjust, makeJobsDue} = await sellingOnBoth();
  await adjust(-1);
  await eventually(listed).toEqual([7, 7]);
  await adjust(1);
  await eventually(ty.read).toMatchObject({
    lastError: expect.stringContaining('aynı isteği'),
  });
  trendyol.forgetRepeats();
  await eventually(() => makeJobsDue().then(listed)).toEqual([8, 8]);
  await eventually(ty.read).toMatchObject({lastError: null});
});

test('an upload that Hepsiburada refuses inside a 200 is sent again, also after a restart', async () => {
  const {server, hepsiburada, hb, listed, adjust, makeJobsDue} =
    await sellingOnBoth();
  hepsiburada.fail({
    path: 'stock-uploads',
    status: 200,
    body: {message: 'too many ongoing uploads'},
  });
  await adjust(4);
  await eventually(hb.read).toMatchObject({
    lastError: expect.stringContaining('too many ongoing uploads'),
  });
  await server.restart();
  hepsiburada.mend();
  await eventually(() => makeJobsDue().then(listed)).toEqual([12, 12]);
});

test('nothing is sent while sync is off, and switching it on catches up', async () => {
  const {owner, ty, listed, adjust} = await sellingOnBoth();
  await owner.patch(ty.route, {enabled: false});
  await adjust(5);
  await eventually(listed).toEqual([8, 13]);
  await owner.patch(ty.route, {enabled: true});
  await eventually(listed).toEqual([13, 13]);
});

test('more than 1,000 listings go to Trendyol in several batches', async () => {
  const {owner, trendyol, connect} = await openShop();
  const skus = range(1100).map(size => `BIG-${size}`);
  await owner.addProduct({
    sku: 'BIG',
    variants: skus.map(sku => ({options: {Size: sku}, sku, stockQty: 3})),
  });
  chunk(skus, 550).forEach(some =>
    trendyol.sell({lines: some.map(sku => ({sku}))}),
  );
  await (await connect(trendyol)).sync();
  await eventually(() => uniq([...trendyol.stock.values()])).toEqual([2]);
  expect(pushes(trendyol).map(body => body.items.length)).toEqual([1000, 100]);
});
