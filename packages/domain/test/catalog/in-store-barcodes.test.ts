import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {inStoreBarcode, labelsFor} from '../../src';
import {openShop} from './shop';

const isEan13 = (code: string) =>
  [...code].reduce((sum, digit, at) => sum + +digit * [1, 3][at % 2], 0) %
    10 ===
  0;

const create = (shop, sku: string, variants: object[]) =>
  shop.run('createProduct', {
    name: sku,
    sku,
    unit: 'piece',
    salePrice: 1,
    variants: variants.map((each, at) => ({
      options: {Size: `${at}`},
      sku: sku + at,
      ...each,
    })),
  });

test('every bare variant gets a valid in-store EAN-13 of its own, whatever is taken', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.record({id: fc.uuid(), taken: fc.nat(3)}), {
        minLength: 1,
        selector: each => each.id,
      }),
      async wanted => {
        const shop = openShop();
        const taken = wanted.flatMap(each =>
          Array.from({length: each.taken}, (_, at) =>
            inStoreBarcode(each.id, at),
          ),
        );
        const coded = await create(
          shop,
          'A',
          [...taken, 'own'].map(barcode => ({barcode})),
        );
        const bare = await create(
          shop,
          'B',
          wanted.map(({id}) => ({id})),
        );
        const variantIds = [...bare.variants, ...coded.variants].map(
          ({id}) => id,
        );
        await shop.run('giveBarcodes', {variantIds});

        const after = await shop.product(bare.id);
        const codes = after.variants.map(({barcode}) => barcode);
        expect(
          codes.filter(code => !/^20\d{11}$/.test(code) || !isEan13(code)),
        ).toEqual([]);
        expect(new Set([...codes, ...taken]).size).toBe(
          codes.length + taken.length,
        );
        expect(after.version).toBe(2);
        expect(await shop.product(coded.id)).toEqual(coded);
        await shop.run('giveBarcodes', {variantIds});
        expect(await shop.product(bare.id)).toEqual(after);
      },
    ),
    {seed: 20, numRuns: 40},
  ));

test('an unknown variant is named', async () => {
  await expect(
    openShop().run('giveBarcodes', {variantIds: [randomUUID()]}),
  ).rejects.toThrow('Variant 1: This record does not exist');
});

test('pieces and boxes get a label each, and what is measured gets one', () => {
  expect([
    labelsFor('12', 'piece'),
    labelsFor('2.5', 'box'),
    labelsFor('40.5', 'kg'),
    labelsFor('0', 'm'),
    labelsFor('-3', 'piece'),
  ]).toEqual([12, 3, 1, 0, 0]);
});
