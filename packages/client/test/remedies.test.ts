import {noop} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {expectSettled, serverForFile, shopOn} from './support';

const server = serverForFile();

async function refusedOn(device) {
  await device.sync();
  const [change] = await device.store.outbox.refused();
  const remedies = await device.store.outbox.remediesFor(change);
  return {change, remedies, faulty: remedies.fixes?.map(fix => fix.path)};
}

describe('a change that the server cannot take', () => {
  /** Every confirmation gets the error until `mend`; with `applies`, after the server has saved it. */
  async function confirmingFails(code, status, applies = false) {
    const shop = await shopOn(server);
    const {device} = shop;
    const {id} = await shop.draft(2);
    await device.run('confirmOrder', {id});
    await device.run('shipOrder', {id});
    await device.run('createContact', {type: 'supplier', name: 'Unrelated'});
    const request = device.api.request.bind(device.api);
    const keys = new Set();
    let isMended = false;
    device.api.request = async each => {
      if (!each.url.endsWith('/confirm')) return request(each);
      keys.add(each.headers['idempotency-key']);
      if (isMended) return request(each);
      if (applies) await request(each);
      if (!status) throw new Error('The request was lost.');
      const body = JSON.stringify({code, message: 'Oops'});
      return {status, header: () => null, body};
    };
    const syncTimes = async (times: number) => {
      for (let _ = 0; _ < times; _++) await device.sync().catch(noop);
    };
    return {...shop, id, keys, syncTimes, mend: () => (isMended = true)};
  }
  const STILL_TRYING = [
    'confirmOrder: sending',
    'shipOrder: queued',
    'createContact: queued',
  ];

  test('needs attention after eight errors, lets others go on, and is retried under its key', async () => {
    const {api, small, device, keys, syncTimes, mend} = await confirmingFails(
      'SERVER_ERROR',
      500,
    );
    await syncTimes(7);
    expect(await device.outline()).toEqual(STILL_TRYING);
    await device.sync();
    expect(await device.outline()).toEqual([
      'confirmOrder: refused',
      'shipOrder: waiting',
    ]);
    expect(device.state).toMatchObject({needsAttention: 1, error: null});
    expect(await device.stockOf(small)).toBe('10 / 0');
    expect(await api.list('contacts')).toHaveLength(2);

    mend();
    await device.store.outbox.retry((await device.queue())[0].id);
    await expectSettled(device, api);
    expect(await api.stockOf(small)).toBe('8 / 0');
    expect(keys.size).toBe(1);
  });

  test('can be discarded', async () => {
    const {api, id, device, syncTimes} = await confirmingFails(
      'SERVER_ERROR',
      500,
    );
    await syncTimes(8);
    await device.store.outbox.discard((await device.queue())[0].id);
    await expectSettled(device, api);
    expect((await api.get(`/orders/${id}`)).status).toBe('draft');
  });

  test('needs no attention if the server applied it all the same', async () => {
    const {api, small, device, syncTimes} = await confirmingFails(
      'SERVER_ERROR',
      500,
      true,
    );
    await syncTimes(1);
    await expectSettled(device, api);
    expect(await api.stockOf(small)).toBe('8 / 0');
  });

  test('is not set aside while no pull can tell its fate', async () => {
    const {device, syncTimes} = await confirmingFails('SERVER_ERROR', 500);
    await syncTimes(7);
    device.api.fateOf = ({method}) => (method === 'GET' ? 'lost' : 'delivered');
    await syncTimes(5);
    expect(await device.outline()).toEqual(STILL_TRYING);
  });

  test.each([
    ['UNAVAILABLE', 503],
    ['TOO_MANY_REQUESTS', 429],
    ['no answer', null],
  ])('keeps its place through %s', async (code, status) => {
    const {device, syncTimes} = await confirmingFails(code, status);
    await syncTimes(20);
    expect(await device.outline()).toEqual(STILL_TRYING);
  });
});

describe('create again', () => {
  async function recreate({device, api}) {
    const {change, remedies} = await refusedOn(device);
    expect(remedies).toEqual({situation: 'deleted', canRecreate: true});
    await device.store.outbox.recreate(change.id);
    await expectSettled(device, api);
  }

  test('a contact comes back with my edits, and its other fields', async () => {
    const shop = await shopOn(server);
    const {id, name, phone} = shop.contact;
    await shop.device.run('updateContact', {id, baseVersion: 1, city: 'İzmir'});
    await shop.device.run('updateContact', {
      id,
      baseVersion: 2,
      email: 'a@b.co',
    });
    await shop.api.delete(`/contacts/${id}`);
    await recreate(shop);
    expect(await shop.api.list('contacts')).toMatchObject([
      {id, name, phone, city: 'İzmir', email: 'a@b.co'},
    ]);
  });

  test('a product comes back with its variants', async () => {
    const shop = await shopOn(server, {stockQty: 0});
    const {id} = shop.product;
    await shop.device.run('updateProduct', {id, baseVersion: 1, name: 'Polo'});
    await shop.api.delete(`/products/${id}`);
    await recreate(shop);
    expect(await shop.api.list('products')).toMatchObject([
      {id, name: 'Polo', variants: [{sku: 'TS-S'}, {sku: 'TS-M'}]},
    ]);
  });

  test('a confirmation refused for stock offers no override once its draft is deleted', async () => {
    const shop = await shopOn(server);
    const {api, device, small} = shop;
    const {id} = await shop.draft(10);
    await device.sync();
    await device.run('confirmOrder', {id});
    const adjust = qty =>
      api.post('/stock-movements', {variantId: small.id, qty, note: 'Moved'});
    await adjust(-1);
    expect((await refusedOn(device)).remedies.declared).toHaveLength(1);
    await api.delete(`/orders/${id}`);
    await adjust(1);
    await recreate(shop);
    expect(await api.stockOf(small)).toBe('10 / 10');
  });

  test('a draft comes back with my lines, and my confirmation follows', async () => {
    const shop = await shopOn(server);
    const {api, device, small} = shop;
    const {id, lines} = await shop.draft(1);
    await device.sync();
    await device.run('updateOrder', {
      id,
      baseVersion: 1,
      lines: [{...lines[0], qty: 4}],
    });
    await device.run('confirmOrder', {id});
    await api.delete(`/orders/${id}`);
    await recreate(shop);
    expect((await api.get(`/orders/${id}`)).status).toBe('confirmed');
    expect(await api.stockOf(small)).toBe('10 / 4');
  });
});

describe.each(['archived', 'deleted'])(
  'an order for something %s meanwhile',
  fate => {
    const withdraw = (api, route: string) =>
      fate === 'deleted'
        ? api.delete(route)
        : api.patch(route, {baseVersion: 1, archived: true});

    test('goes to another contact, and is confirmed', async () => {
      const {api, contact, small, device, draft} = await shopOn(server);
      const {id} = await draft(2);
      await device.run('confirmOrder', {id});
      const other = await api.addContact({name: 'Mavi Market'});
      await withdraw(api, `/contacts/${contact.id}`);
      const {change, faulty} = await refusedOn(device);
      expect(faulty).toEqual(['contactId']);

      await device.store.outbox.retry(change.id, {contactId: other.id});
      await expectSettled(device, api);
      expect(await api.get(`/orders/${id}`)).toMatchObject({
        contactId: other.id,
        status: 'confirmed',
      });
      expect(await api.stockOf(small)).toBe('10 / 2');
    });

    test('loses that product’s line, and is confirmed with the rest', async () => {
      const {api, contact, small, device} = await shopOn(server);
      const cup = await api.post('/products', {
        name: 'Cup',
        sku: 'CUP',
        unit: 'piece',
        salePrice: 40,
      });
      await device.sync();
      const {id} = await device.run('createOrder', {
        kind: 'sales',
        contactId: contact.id,
        lines: [
          {variantId: small.id, qty: 2},
          {variantId: cup.variants[0].id, qty: 1},
        ],
      });
      await device.run('confirmOrder', {id, override: true});
      await withdraw(api, `/products/${cup.id}`);
      const {change, faulty, remedies} = await refusedOn(device);
      expect(faulty).toEqual(['lines[1].variantId']);

      await device.store.outbox.retry(change.id, remedies.fixes[0].without);
      await expectSettled(device, api);
      expect(await api.get(`/orders/${id}`)).toMatchObject({
        status: 'confirmed',
        lines: [{variantId: small.id, qty: '2'}],
      });
      expect(await api.stockOf(small)).toBe('10 / 2');
    });
  },
);
