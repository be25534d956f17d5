import fs from 'node:fs';
import {sumOf} from '@erp/domain';
import {expect} from 'vitest';
import type {ApiUser} from '../support';

/** Imports a file, checks that a second import changes nothing, and counts what the catalogue then holds. */
export async function importTwice(owner: ApiUser, file: string | URL) {
  const upload = async () =>
    (await owner.upload('/imports/products', fs.readFileSync(file))).json();
  const first = await upload();
  const products = await owner.list('products');
  expect(first).toMatchObject({created: products.length, errors: []});
  expect(await upload()).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: products.length,
  });
  const variants = products.flatMap(product =>
    product.variants.map(({salePrice, stockQty}) => ({
      price: salePrice ?? product.salePrice,
      stockQty,
    })),
  );
  return {
    products: products.length,
    variants: variants.length,
    units: sumOf(variants.map(({stockQty}) => stockQty)).toFixed(),
    prices: sumOf(variants.map(({price}) => price)).toFixed(2),
  };
}
