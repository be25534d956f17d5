import {range} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {TrendyolClient} from '../../src/modules/integrations/marketplaces/clients/trendyol';
import {eventually, openShop, startStandIns} from './shop';

async function listed(name: 'trendyol' | 'hepsiburada', listings, more = {}) {
  const shop = await openShop();
  const standIn = shop[name];
  listings.forEach(listing => standIn.list(listing));
  const connection = await shop.connect(standIn, more);
  await eventually(connection.read).toMatchObject({readsListings: false});
  const route = `${connection.route}/listings`;
  return {
    ...shop,
    ...connection,
    standIn,
    page: (query = '') => shop.owner.get(route + query),
    act: (action: string, body = {}) =>
      shop.owner.post(`${route}/${action}`, body),
    theirs: () => [...standIn.stock.values()],
  };
}

describe.each(['trendyol', 'hepsiburada'] as const)('on %s', name => {
  test('listings are matched at once, and no stock goes before the owner has seen what it changes', async () => {
    const listings = [
      {sku: 'ts-s', name: 'A', stock: 50},
      {sku: 'TS-M', name: 'B', stock: 7},
      {sku: 'OTHER', name: 'C Işıklı', stock: 3},
    ];
    const {standIn, page, act, sync, adjust, medium, small, theirs} =
      await listed(name, listings, {awaitsStockReview: true});
    standIn.sell({lines: [{sku: 'ts-s'}]});
    await sync();
    await adjust(-10, medium);
    const seen = await page();
    expect(seen.counts).toEqual({
      all: 3,
      matched: 2,
      unmatched: 1,
      waiting: 2,
      changing: 2,
      emptied: 1,
    });
    expect(
      seen.items.map(row => [row.state, row.listedQty, row.sellableQty]),
    ).toEqual([
      ['waiting', 50, 9],
      ['waiting', 7, 0],
      ['unmatched', 3, null],
    ]);
    expect((await page('?search=ISIK')).items).toHaveLength(1);
    expect((await page('?search=%25')).items).toEqual([]);
    expect(standIn.requests.filter(({method}) => method !== 'GET')).toEqual([]);

    await act('link', {key: seen.items[2].key, variantId: small.id});
    await act('send', {asOf: seen.asOf});
    await eventually(theirs).toEqual([9, 0, 3]);
    await act('send', {asOf: (await page()).asOf});
    await eventually(async () =>
      (await page()).items.map(row => row.listedQty),
    ).toEqual([9, 0, 9]);
  });

  test('a product is made of a listing’s sizes and colours, with stock that changes nothing there', async () => {
    const family = {family: 'BRN', name: 'Bornoz', vatRate: 10, price: 990};
    const {standIn, owner, page, act, sync, orders} = await listed(
      name,
      [
        {...family, sku: 'B-1', colour: 'Beyaz', size: 'S', stock: 4},
        {
          ...family,
          sku: 'B-2',
          colour: 'Beyaz',
          size: 'M',
          stock: 5,
          price: 1090,
        },
        {...family, sku: 'B-3', colour: 'Mavi', size: 'S', stock: 0},
        {sku: 'TS', name: 'Taken code', stock: 1},
      ],
      {awaitsStockReview: true},
    );
    standIn.sell({lines: [{sku: 'B-1', qty: 2}]});
    await sync();
    const {items} = await page('?show=unmatched');
    const keys = [items[0].key, items[3].key];
    expect(await act('products', {keys})).toMatchObject({
      created: 1,
      linked: 3,
      skipped: [{name: 'Taken code'}],
    });
    expect(await act('products', {keys})).toMatchObject({created: 0});
    const product = (await owner.list('products')).find(
      each => each.name === 'Bornoz',
    );
    expect(product).toMatchObject({vatRate: 10, pricesIncludeVat: true});
    expect(
      product.variants
        .map(
          ({sku, options, stockQty, salePrice}) =>
            `${sku} ${options.Renk} ${options.Beden} ${stockQty} ${salePrice ?? product.salePrice}`,
        )
        .sort(),
    ).toEqual([
      'B-1 Beyaz S 6 990.00',
      'B-2 Beyaz M 5 1090.00',
      'B-3 Mavi S 0 990.00',
    ]);
    expect((await orders())[0].needsMapping).toBe(false);
    expect((await page()).counts).toMatchObject({
      waiting: 3,
      changing: 0,
      unmatched: 1,
    });
  });

  test('reading again finds every page and new products, forgets what is gone, and shows a failure', async () => {
    const {standIn, owner, page, act} = await listed(
      name,
      range(250).map(at => ({sku: `N${at}-S`})),
    );
    await owner.addProduct({sku: 'N249'});
    standIn.listings.delete([...standIn.listings.keys()][0]);
    await act('read');
    expect(await page('?offset=200')).toMatchObject({
      counts: {all: 249, matched: 1},
      hasMore: false,
    });
    standIn.fail({status: 500});
    expect((await act('read')).listingsError.en).toContain('fault on its side');
    expect((await page()).counts.all).toBe(249);
  });
});

test('a SKU that several listings share, or that the barcode contradicts, matches nothing', async () => {
  const {owner, page, act} = await listed('trendyol', [
    {name: 'A', sku: 'TS-S', barcode: '1'},
    {name: 'B', sku: 'TS-S', barcode: '2'},
    {name: 'C', sku: 'TS-M', barcode: '3'},
    {name: 'D', sku: 'unknown', barcode: '4'},
  ]);
  await owner.addProduct({
    sku: 'K',
    variants: ['3', '4'].map(barcode => ({
      options: {No: barcode},
      sku: `K${barcode}`,
      barcode,
    })),
  });
  await act('read');
  expect((await page()).items.map(row => row.state)).toEqual([
    'unmatched',
    'unmatched',
    'unmatched',
    'waiting',
  ]);
});

test('Trendyol’s listings go on past its 10,000 numbered ones', async () => {
  const {trendyol} = await startStandIns();
  range(10_150).forEach(at => trendyol.list({sku: `N${at}`}));
  const client = new TrendyolClient(
    trendyol.url,
    trendyol.sellerId,
    trendyol.credentials,
    {timeoutMs: 30_000, pauseMs: 0},
  );
  expect(new Set((await client.readListings()).map(({key}) => key)).size).toBe(
    10_150,
  );
});
