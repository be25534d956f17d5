import {searchKey} from '@erp/domain';
import {expect, test} from 'vitest';
import {
  codeOwner,
  itemByCode,
  lowStockCount,
  productHasPast,
  productList,
  stockHolds,
} from '../src';
import {deviceOf, serverForFile, shopOn} from './support';

const server = serverForFile();

const namesOn = async (device, filter) =>
  (await device.store.read(productList, {limit: 50, offset: 0, ...filter})).map(
    row => row.product.name,
  );

test('a search finds exactly the products that have every word, common or rare', async () => {
  const api = await server.owner();
  const product = (name, sku, colours, sizes) =>
    api.addProduct({
      name,
      sku,
      variants: colours.flatMap((Renk, c) =>
        Array.from({length: sizes}, (_, n) => ({
          options: {Renk, No: `n${n}`},
          sku: `${sku}.${c}.${n}`,
          barcode: `869${sku.length}${c}${String(n).padStart(4, '0')}`,
        })),
      ),
    });
  // In the Turkish alphabet's order. "Siyah" is on more variants than the index is asked for.
  const products = [
    await product('Çorap', 'C', ['Siyah'], 1100),
    await product('IŞIK "Zinciri" %50', 'ZN', ['Açık Yeşil', 'Sarı'], 2),
    await product('İpek Şal', 'SAL', ['Siyah', 'Kırmızı'], 1),
    await product('Siyah Çay', 'CAYY', ['Sade'], 1),
  ];
  const device = await deviceOf(api);

  const texts = ({name, sku, variants}) =>
    searchKey(
      [name, sku]
        .concat(
          variants.map(v => [v.sku, v.barcode, ...Object.values(v.options)]),
        )
        .join(' '),
    );
  for (const search of [
    ...['', 's', 'şa', 'SİYAH', 'siyah ipek', '869', '869 yesil', 'n1099'],
    ...['kirmizi', 'zn.1.1', '869310000', '"zin', '%', '_', 'ipek OR çay', '*'],
  ]) {
    const words = searchKey(search).split(' ');
    expect(await namesOn(device, {search}), search).toEqual(
      products
        .filter(each => words.every(word => texts(each).includes(word)))
        .map(each => each.name),
    );
  }
});

test('the low-stock count is its list, through reservations, drops and archiving', async () => {
  const {device, product, small, medium, draft} = await shopOn(server);
  const low = async () => {
    const names = await namesOn(device, {lowStock: true});
    expect(await device.store.read(lowStockCount, null)).toBe(names.length);
    return names.length;
  };
  let baseVersion = product.version;
  const edit = fields =>
    device.run('updateProduct', {
      id: product.id,
      baseVersion: baseVersion++,
      ...fields,
    });

  await edit({reorderLevel: 3});
  await device.run('confirmOrder', {id: (await draft(6)).id});
  expect(await low()).toBe(0);
  await device.run('confirmOrder', {id: (await draft(1)).id});
  expect(await low()).toBe(1);
  await edit({archived: true});
  expect(await low()).toBe(0);
  await edit({archived: false});
  expect(await low()).toBe(1);
  await edit({variants: [{id: medium.id, sku: medium.sku}]});
  expect(await low()).toBe(0);
  expect(await device.record('variants', small.id)).toMatchObject({
    archived: true,
  });
});

test("a variant's holds add up to what is reserved", async () => {
  const {device, contact, product, small, medium, draft} = await shopOn(server);
  expect(await device.store.read(productHasPast, product.id)).toBe(false);
  await draft(1);
  expect(await device.store.read(productHasPast, product.id)).toBe(true);
  for (const kind of ['sales', 'purchase'] as const) {
    const {id} = await device.run('createOrder', {
      kind,
      contactId: contact.id,
      lines: [small, medium, small].map(v => ({variantId: v.id, qty: 1.5})),
    });
    await device.run('confirmOrder', {id});
  }
  const shipped = await device.run('confirmOrder', {id: (await draft(2)).id});
  await device.run('shipOrder', {id: shipped.id});

  expect(await device.store.read(stockHolds, [small.id])).toMatchObject([
    {variantId: small.id, qty: '3', contactName: contact.name},
  ]);
  expect(await device.stockOf(small)).toBe('8 / 3');
});

test('a code leads to its owner, with or without the leading 0 of a UPC', async () => {
  const api = await server.owner();
  const {id, variants} = await api.addProduct({
    variants: [{options: {Size: 'S'}, sku: 'İÇ-S', barcode: '036000291452'}],
  });
  const device = await deviceOf(api);
  const owner = code => device.store.read(codeOwner, code);
  for (const code of ['036000291452', '0036000291452', ' ıç-s ']) {
    expect(await owner(code)).toEqual({
      productId: id,
      variantId: variants[0].id,
    });
    const page = {search: code, limit: 5, offset: 0};
    expect(await device.store.read(productList, page)).toHaveLength(1);
  }
  expect(await owner('ts')).toEqual({productId: id});
  expect(await owner('36000291452')).toBeNull();

  await device.run('updateProduct', {id, baseVersion: 1, archived: true});
  expect(await owner('İÇ-S')).toMatchObject({productId: id});
  expect(await device.store.read(itemByCode, 'İÇ-S')).toMatchObject({
    product: {archived: true},
  });
});
