import {describe, expect, test} from 'vitest';
import {expectSettled, serverForFile, shopOn} from './support';

const server = serverForFile();

describe('working offline', () => {
  test('an edited phone number is one pending change, and reaches the server on reconnect', async () => {
    const {api, contact, device} = await shopOn(server);
    device.api.setOffline(true);
    const {id} = contact;
    await device.run('updateContact', {id, baseVersion: 1, phone: '0532 222'});
    await expect(device.sync()).rejects.toMatchObject({code: 'OFFLINE'});
    expect(device.state).toMatchObject({isOnline: false, pending: 1});
    expect(await device.store.outbox.isPending(id)).toBe(true);

    device.api.setOffline(false);
    await expectSettled(device, api);
    expect(device.state).toMatchObject({isOnline: true, pending: 0});
    expect(await device.store.outbox.isPending(id)).toBe(false);
    expect((await api.get(`/contacts/${id}`)).phone).toBe('0532 222');
  });

  test('a chain from new customer to part shipment survives a restart after every step', async () => {
    const {api, device} = await shopOn(server);
    device.api.setOffline(true);
    const step: typeof device.run = async (name, input) => {
      const result = await device.run(name, input);
      await device.restart();
      return result;
    };
    const customer = await step('createContact', {
      type: 'customer',
      name: 'Mavi',
    });
    const {
      variants: [cup],
    } = await step('createProduct', {
      name: 'Cup',
      sku: 'CUP',
      unit: 'piece',
      salePrice: 40,
      variants: [{sku: 'CUP', stockQty: 10}],
    });
    const {id, lines} = await step('createOrder', {
      kind: 'sales',
      contactId: customer.id,
      lines: [{variantId: cup.id, qty: 5}],
    });
    await step('confirmOrder', {id});
    const {backorderId} = await step('shipOrder', {
      id,
      lines: [{id: lines[0].id, qty: 2}],
    });
    await step('shipOrder', {id: backorderId!});
    expect(await device.stockOf(cup)).toBe('5 / 0');

    device.api.setOffline(false);
    await expectSettled(device, api);
    expect(await api.stockOf(cup)).toBe('5 / 0');
    expect((await device.record('orders', backorderId!)).number).toMatch(
      /^SO-\d{4}-000002$/,
    );
  });

  test('a queued order keeps the price that the seller saw', async () => {
    const {api, product, device, draft} = await shopOn(server);
    const {id} = await draft(1);
    await api.patch(`/products/${product.id}`, {
      baseVersion: 1,
      salePrice: 150,
    });
    await device.sync();
    expect((await api.get(`/orders/${id}`)).subtotal).toBe('100.00');
  });

  test('a refusal by the rules names its cause in the language, and queues nothing', async () => {
    const {device, draft} = await shopOn(server);
    const {id} = await draft(11);
    await device.sync();
    await expect(device.run('confirmOrder', {id})).rejects.toMatchObject({
      code: 'INSUFFICIENT_STOCK',
      canOverride: true,
      shortages: [{wanted: '11', available: '10'}],
    });
    device.language = 'tr';
    await expect(
      device.run('createContact', {type: 'customer', name: ' '}),
    ).rejects.toMatchObject({
      code: 'INVALID',
      fields: {name: 'Zorunlu alan'},
    });
    expect(await device.outline()).toEqual([]);
  });

  test('the unsent edits of a draft are one change', async () => {
    const {api, small, device, draft} = await shopOn(server);
    let order = await draft(1);
    const type = async (qty: number) => {
      const lines = [{id: order.lines[0].id, variantId: small.id, qty}];
      order = await device.run('updateOrder', {
        id: order.id,
        baseVersion: order.version,
        lines,
      });
    };
    await type(2);
    await type(3);
    expect(await device.outline()).toEqual(['createOrder: queued']);
    await device.sync();
    await type(4);
    await type(5);
    await device.run('confirmOrder', {
      id: order.id,
      baseVersion: order.version,
    });
    expect(await device.outline()).toEqual([
      'updateOrder: queued',
      'confirmOrder: queued',
    ]);
    await expectSettled(device, api);
    expect(await api.stockOf(small)).toBe('10 / 5');
  });

  test('attempts to sync while the server is out of reach do not split a draft’s edits', async () => {
    const {device, draft} = await shopOn(server);
    device.api.setOffline(true);
    await expect(device.sync()).rejects.toThrow();
    const {id} = await draft(1);
    await expect(device.sync()).rejects.toThrow();
    await device.run('updateOrder', {id, baseVersion: 1, note: 'Gift'});
    expect(await device.outline()).toEqual(['createOrder: queued']);
  });

  test('an edit is not joined to one that the server may already have', async () => {
    const {api, device, draft} = await shopOn(server);
    const {id} = await draft(1);
    device.api.planWrites('replyLost');
    await expect(device.sync()).rejects.toThrow();
    await device.run('updateOrder', {id, baseVersion: 1, note: 'Gift'});
    await expectSettled(device, api);
    expect((await api.get(`/orders/${id}`)).note).toBe('Gift');
  });
});

describe('exactly once', () => {
  test('offline orders arrive once, through a lost reply, a restart and two tabs', async () => {
    const {api, small, device} = await shopOn(server);
    device.api.setOffline(true);
    const mavi = await device.run('createContact', {
      type: 'customer',
      name: 'Mavi Market',
    });
    for (const qty of [2, 3])
      await device.run('createOrder', {
        kind: 'sales',
        contactId: mavi.id,
        lines: [{variantId: small.id, qty}],
      });
    expect(await device.store.countUnsent()).toBe(3);

    device.api.setOffline(false);
    device.api.planWrites('delivered', 'replyLost');
    await expect(device.sync()).rejects.toThrow();
    expect(await api.list('orders')).toHaveLength(1);
    await device.restart();
    const otherTab = (await device.openTab()).state.get().store!;
    await Promise.all([device.sync(), otherTab.syncer.sync()]);

    await expectSettled(device, api);
    const orders = await api.list('orders');
    expect(orders.map(order => order.contactId)).toEqual([mavi.id, mavi.id]);
    expect(
      (await api.list('contacts')).filter(c => c.name === mavi.name),
    ).toHaveLength(1);
    for (const {id} of orders) await otherTab.run('confirmOrder', {id});
    await device.sync();
    expect(await api.stockOf(small)).toBe('10 / 5');
  });

  test('stock never shows twice or flickers back while a change travels', async () => {
    const {small, device} = await shopOn(server);
    const shown: Array<Promise<string>> = [];
    device.store.local.changed.subscribe(() =>
      shown.push(device.stockOf(small)),
    );
    await device.run('adjustStock', {
      variantId: small.id,
      qty: 5,
      note: 'Count',
    });
    device.api.planWrites('replyLost');
    await expect(device.sync()).rejects.toThrow();
    await device.sync();
    expect(new Set(await Promise.all(shown))).toEqual(new Set(['15 / 0']));
    expect(await device.outline()).toEqual([]);
  });

  test('a server error keeps the change, and lets colleagues’ changes in', async () => {
    const {api, device, draft} = await shopOn(server);
    await draft(1);
    const {id} = await api.addContact({name: 'New'});
    device.api.refuseNextWrite({code: 'SERVER_ERROR', message: 'Oops'});
    await expect(device.sync()).rejects.toThrow('Oops');
    expect(device.state).toMatchObject({pending: 1, error: 'Oops'});
    expect(await device.record('contacts', id)).toBeDefined();
    await expectSettled(device, api);
    expect(device.state.error).toBeNull();
  });
});

describe('commands that need the server', () => {
  test('issuing is refused offline, and online first sends the queue', async () => {
    const {device, draft} = await shopOn(server);
    const {id} = await draft(3);
    await device.run('confirmOrder', {id});
    const {version} = await device.run('shipOrder', {id});
    const issue = () =>
      device.run('createInvoice', {
        orderId: id,
        baseVersion: version,
        issue: true,
      });
    device.api.setOffline(true);
    await expect(issue()).rejects.toThrow('Needs a connection');
    device.api.setOffline(false);
    const invoice = await issue();
    expect(invoice.number).toMatch(/^INV-\d{4}-000001$/);
    expect(await device.record('invoices', invoice.id)).toEqual(invoice);
  });

  test('retrying after a lost reply gives the first invoice', async () => {
    const {api, contact, small, device} = await shopOn(server);
    const order = await api.addOrder(
      {contactId: contact.id, lines: [{variantId: small.id, qty: 1}]},
      ['confirm', 'ship'],
    );
    const issue = () =>
      device.run('createInvoice', {orderId: order.id, issue: true});
    device.api.planWrites('replyLost');
    await expect(issue()).rejects.toThrow();
    expect([await issue()]).toEqual(await api.list('invoices'));
  });

  test('a read from the server gives its last answer offline', async () => {
    const {small, device} = await shopOn(server);
    const ask = () =>
      device.store.ask('/stock-movements', {variantId: small.id});
    const fresh = await ask();
    await device.restart();
    device.api.setOffline(true);
    expect(await ask()).toEqual({...fresh, isStale: true});
    await expect(device.store.ask('/contacts')).rejects.toThrow(
      'Needs a connection',
    );
  });
});
