import {expect, test} from 'vitest';
import {serverForFile} from '../support';
import {importTwice} from './import-twice';

const server = serverForFile();

test.each([
  [
    'woocommerce.csv',
    {products: 5, variants: 8, units: '31', prices: '1495.15'},
  ],
  ['shopify.csv', {products: 4, variants: 6, units: '22', prices: '1873.80'}],
])(
  '%s imports with the right counts, and again with no change',
  async (name, counts) => {
    const file = new URL(name, import.meta.url);
    expect(await importTwice(await server.owner(), file)).toEqual(counts);
  },
);
