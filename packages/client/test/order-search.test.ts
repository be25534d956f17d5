import {v7 as newId} from 'uuid';
import {expect, test} from 'vitest';
import {orderList, orderTallies} from '../src';
import {serverForFile, shopOn} from './support';

const server = serverForFile();

test('rare, common and old terms all find what reading every order would', async () => {
  const {api, contact, small, medium, device} = await shopOn(server);
  const other = await api.addContact({name: 'IŞIK Elektrik'});
  const model = await api.addOrder({
    contactId: contact.id,
    lines: [{variantId: small.id, qty: 1}],
  });
  await device.sync();
  // Enough for "old" to be a common term that none of the recent orders has.
  const copies = Array.from({length: 5500}, (_, at) => ({
    ...model,
    id: newId(),
    number: `${at < 3200 ? 'OLD' : 'NEW'}-${at}`,
    date: '2020-01-01',
    createdAt: new Date(at * 1000).toISOString(),
    status: at % 7 ? 'invoiced' : 'draft',
    contactId: at % 100 ? contact.id : other.id,
    lines: [{...model.lines[0], variantId: at % 3 ? small.id : medium.id}],
  }));
  await device.store.local.write({
    changes: copies.map(record => ({
      collection: 'orders',
      id: record.id,
      record,
      before: null,
    })),
  });

  const newestFirst = [model, ...copies.reverse()];
  const textOf = ({number, contactId, lines}) =>
    [
      number.toLowerCase(),
      contactId === other.id ? 'isik elektrik' : 'deniz market',
      lines[0].variantId === small.id ? 't-shirt ts-s' : 't-shirt ts-m',
    ].join(' ');
  for (const search of [
    'isik',
    'isik ts-m old',
    'shirt',
    'e',
    'old',
    'old deniz',
    '-4321',
    'qq',
  ]) {
    const found = newestFirst.filter(order =>
      search.split(' ').every(term => textOf(order).includes(term)),
    );
    for (const statuses of [undefined, ['draft', 'confirmed']]) {
      const wanted = found.filter(
        order => statuses?.includes(order.status) ?? true,
      );
      for (const offset of [0, 50]) {
        const page = {kind: 'sales', search, statuses, limit: 50, offset};
        const rows = await device.store.read(orderList, page);
        expect(
          rows.map(row => row.order.number),
          JSON.stringify(page),
        ).toEqual(wanted.slice(offset, offset + 50).map(order => order.number));
      }
    }
    const tallies = await device.store.read(orderTallies, {
      kind: 'sales',
      search,
    });
    expect(
      tallies?.reduce((sum, {count}) => sum + count, 0),
      search,
    ).toBe(found.length < 3000 ? found.length : undefined);
  }
}, 120_000);
