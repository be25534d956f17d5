import {range, sortBy, sumBy} from 'es-toolkit';
import {v7 as newId} from 'uuid';
import {expect, test} from 'vitest';
import {
  contactList,
  contactSums,
  invoiceList,
  invoiceTallies,
  orderList,
  orderTallies,
  productCounts,
  productList,
} from '../src';
import {serverForFile, shopOn} from './support';

const server = serverForFile();
const cents = (amount: string) => Math.round(Number(amount) * 100);

test.each([
  {
    collection: 'orders',
    list: orderList,
    tallies: orderTallies,
    only: {channel: 'trendyol'},
  },
  {
    collection: 'invoices',
    list: invoiceList,
    tallies: invoiceTallies,
    only: {},
  },
])(
  '$collection sort, add up and put a number first as reading them all would',
  async ({collection, list, tallies, only}) => {
    const {api, contact, small, device} = await shopOn(server);
    const other = await api.addContact({name: 'Işık'});
    const input = {
      contactId: contact.id,
      lines: [{variantId: small.id, qty: 1}],
    };
    const model = await (collection === 'orders'
      ? api.addOrder(input)
      : api.addInvoice(input));
    const variation = (at: number) => ({
      status: at % 3 ? 'draft' : 'cancelled',
      channel: at % 4 ? 'direct' : 'trendyol',
      contactId: at % 5 ? contact.id : other.id,
      date: `2020-01-1${at % 7}`,
      issueDate: `2020-01-1${at % 7}`,
      grandTotal: (((at * 7919) % 1000) / 4).toFixed(2),
    });
    const first = range(1, 131).map(at => ({
      ...model,
      ...variation(at),
      id: newId(),
      number: `X-2027-${String(at).padStart(6, '0')}`,
    }));
    const second = first.map((record, at) =>
      at % 10 === 9 ? null : {...record, ...variation(at * 11)},
    );
    for (const [records, befores] of [
      [first, []],
      [second, first],
    ])
      await device.store.local.write({
        changes: records.map((record, at) => ({
          collection,
          id: first[at].id,
          record,
          before: befores[at] ?? null,
        })),
      });

    async function listed(filter) {
      const pages = [0, 50, 100].map(offset =>
        device.store.read(list, {kind: 'sales', ...filter, limit: 50, offset}),
      );
      return (await Promise.all(pages)).flat().map(row => row.order ?? row);
    }
    const dates = {from: '2020-01-12', to: '2020-01-14'};
    for (const filter of [
      {},
      dates,
      {contactId: other.id},
      {...dates, ...only},
      {search: '-00001'},
    ]) {
      const {from = '', to = '9', contactId, channel, search = ''} = filter;
      const wanted = second.filter(
        each =>
          each &&
          each.date >= from &&
          each.date <= to &&
          each.number.includes(search) &&
          each.contactId === (contactId ?? each.contactId) &&
          each.channel === (channel ?? each.channel),
      );
      const sums = await device.store.read(tallies, {kind: 'sales', ...filter});
      expect([
        sumBy(sums, sum => sum.count),
        sumBy(sums, sum => cents(sum.total)),
      ]).toEqual([
        wanted.length,
        sumBy(wanted, each => cents(each.grandTotal)),
      ]);
      for (const [sort, keyOf] of Object.entries({
        number: each => each.number,
        date: each => each.date,
        total: each => cents(each.grandTotal),
      })) {
        const keys = sortBy(wanted, [keyOf]).map(keyOf);
        expect((await listed({...filter, sort})).map(keyOf)).toEqual(keys);
        expect(
          (await listed({...filter, sort: `-${sort}`})).map(keyOf),
        ).toEqual(keys.reverse());
      }
    }
    const found = (await listed({search: '7'})).map(each => each.number);
    expect(found[0]).toBe('X-2027-000007');
    expect(found.sort()).toEqual(second.flatMap(each => each?.number ?? []));
  },
);

test('contacts sort by balance, and products by price and stock', async () => {
  const {api, small, device} = await shopOn(server);
  const owing = await api.addContact({name: 'Zeytin'});
  const {grandTotal} = await api.addInvoice({
    contactId: owing.id,
    lines: [{variantId: small.id, qty: 1}],
  });
  await api.addProduct({name: 'Yelek', sku: 'Y', salePrice: 1, stockQty: 900});
  await device.sync();
  const top = async (list, sort) =>
    (await device.store.read(list, {sort, limit: 1, offset: 0}))[0];
  expect((await top(contactList, '-balance')).contact.name).toBe('Zeytin');
  expect((await top(contactList, 'balance')).contact.name).toBe('Deniz Market');
  expect(await device.store.read(contactSums, {})).toEqual({
    count: 2,
    total: grandTotal,
  });
  for (const sort of ['price', '-stock', '-name'])
    expect((await top(productList, sort)).product.name).toBe('Yelek');
  expect(await device.store.read(productCounts, {})).toMatchObject({count: 2});
});
