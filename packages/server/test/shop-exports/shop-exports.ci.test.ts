import {expect, test} from 'vitest';
import {referenceFile} from '../../../../scripts/lib/programs.js';
import {serverForFile} from '../support';
import {importTwice} from './import-twice';

const server = serverForFile();

test.each([
  [
    'woocommerce_sample_products.csv',
    {products: 17, variants: 22, units: '0', prices: '693.05'},
  ],
  [
    'shopify_jewelery.csv',
    {products: 20, variants: 23, units: '20', prices: '980.74'},
  ],
])("the maker's own %s imports with the right counts", async (name, counts) => {
  const file = referenceFile(`import-samples/${name}`);
  expect(await importTwice(await server.owner(), file)).toEqual(counts);
});
