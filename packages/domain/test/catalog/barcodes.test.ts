import {expect, test} from 'vitest';
import {
  checkDraftCodes,
  draftOf,
  matchListing,
  variantEdit,
  variantsWithCode,
} from '../../src';
import {openShop} from './shop';

const UPC = '036000291452';
const EAN = `0${UPC}`;
const add = (shop, name, ...barcodes) =>
  shop.run('createProduct', {
    name,
    sku: name,
    unit: 'piece',
    salePrice: 5,
    variants: barcodes.map((barcode, at) => ({
      sku: name + at,
      options: {No: `${at}`},
      barcode,
      stockQty: 3,
    })),
  });

test.each([
  [UPC, EAN],
  [EAN, UPC],
])('%s is also %s', async (stored, other) => {
  const shop = openShop();
  await expect(add(shop, 'Both', stored, other)).rejects.toMatchObject({
    code: 'BARCODE_TAKEN',
  });
  const tea = await add(shop, 'Tea', stored);
  const [{id}] = tea.variants;
  await expect(add(shop, 'Mug', other)).rejects.toThrow(
    'Barcode already used by Tea',
  );
  expect(await variantsWithCode(shop.records, other)).toMatchObject([{id}]);
  const context: any = {
    records: shop.records,
    workspace: {id: tea.workspaceId},
  };
  expect(
    await matchListing(context, 'marketplaceA', {
      key: other,
      sku: null,
      barcode: other,
    }),
  ).toBe(id);
  expect(
    await shop.run('updateProduct', variantEdit(tea, id, {barcode: other})),
  ).toMatchObject({variants: [{barcode: other}]});
});

test('two products that are stored with a spelling each stay editable, and each is found by its own', async () => {
  const shop = openShop();
  const products = [await add(shop, 'Tea', UPC), await add(shop, 'Mug', '1')];
  shop.records.put('variants', {...products[1].variants[0], barcode: EAN});
  for (const {id, sku} of products) {
    const draft = draftOf(await shop.product(id));
    expect((await checkDraftCodes(shop.records, draft, sku)).clashes).toEqual(
      [],
    );
    const {variants} = await shop.save(draft, {salePrice: 7});
    expect(
      (await variantsWithCode(shop.records, variants[0].barcode))[0].productId,
    ).toBe(id);
  }
});
