import {beforeAll, expect, test} from 'vitest';
import {PAGE_BYTES} from '../../src/platform';
import {type ApiUser, serverForFile} from '../support';

const server = serverForFile();
const ids = {orders: [] as string[], products: [] as string[]};
let api: ApiUser;

beforeAll(async () => {
  api = await server.owner();
  const long = (text: string) => text.padEnd(190, '語');
  let variantId;
  for (const sku of ['A', 'B', 'C', 'D']) {
    const {id, variants} = await api.addProduct({
      sku,
      variants: Array.from({length: 500}, (_, n) => ({
        options: {[long('Size')]: long(`${n}`)},
        sku: `${sku}${n}`,
      })),
    });
    ids.products.push(id);
    variantId = variants[0].id;
  }
  const contactId = (await api.addContact()).id;
  const lines = Array(1000).fill({variantId, qty: 1});
  for (let n = 0; n < 20; n++)
    ids.orders.push((await api.addOrder({contactId, lines})).id);
});

test.each([
  ['orders', ['orders']],
  ['products', ['products']],
  ['sync', ['products', 'orders']],
])(
  'a page of /%s ends with the record that fills its bytes, and the next goes on from there',
  async (resource, kinds) => {
    const pages = [await api.get(`/${resource}`)];
    while (pages.at(-1).hasMore)
      pages.push(
        await api.get(`/${resource}?updatedSince=${pages.at(-1).cursor}`),
      );
    const lists = pages.map(
      page => page.items ?? page.changes.map(change => change.record),
    );
    const bytesOf = records => Buffer.byteLength(JSON.stringify(records));

    expect(bytesOf(lists[0])).toBeGreaterThan(PAGE_BYTES);
    for (const records of lists)
      expect(bytesOf(records.slice(0, -1))).toBeLessThan(PAGE_BYTES * 1.01);
    const wanted = kinds.flatMap(kind => ids[kind]);
    expect(
      lists
        .flat()
        .map(({id}) => id)
        .filter(id => wanted.includes(id)),
    ).toEqual(wanted);
  },
);
