import {describe, expect, test} from 'vitest';
import {deviceOf, expectSettled, serverForFile, shopOn} from './support';

const server = serverForFile();

describe('needs attention', () => {
  async function lastUnitGone() {
    const shop = await shopOn(server, {stockQty: 1});
    const {api, contact, small, device} = shop;
    const order = await shop.draft(1);
    await device.run('confirmOrder', {id: order.id});
    await device.run('shipOrder', {id: order.id});
    await device.run('createContact', {type: 'supplier', name: 'Unrelated'});
    await api.addOrder(
      {contactId: contact.id, lines: [{variantId: small.id, qty: 1}]},
      ['confirm'],
    );
    await device.sync();
    const [refused] = await device.queue();
    return {...shop, order, refused};
  }

  test('a shortage holds back what depends on it, and nothing else', async () => {
    const {api, small, device, order, refused} = await lastUnitGone();
    expect(await device.outline()).toEqual([
      'confirmOrder: refused',
      'shipOrder: waiting',
    ]);
    expect(refused.refusal).toMatchObject({
      code: 'INSUFFICIENT_STOCK',
      canOverride: true,
    });
    expect(device.state).toMatchObject({pending: 0, needsAttention: 1});
    expect((await device.record('orders', order.id)).status).toBe('draft');
    expect(await device.stockOf(small)).toBe('1 / 1');
    expect(await api.list('contacts')).toHaveLength(2);
    await expect(
      device.run('createInvoice', {orderId: order.id, issue: true}),
    ).rejects.toMatchObject({code: 'UNSENT_CHANGE'});
  });

  test('override sends it, and the shipment after it', async () => {
    const {api, small, device, refused} = await lastUnitGone();
    await device.store.outbox.retry(refused.id, {override: true});
    await expectSettled(device, api);
    expect(await api.stockOf(small)).toBe('0 / 1');
  });

  test('discard drops its dependents and keeps the draft', async () => {
    const {api, device, order, refused} = await lastUnitGone();
    await device.store.outbox.discard(refused.id);
    await expectSettled(device, api);
    expect((await api.get(`/orders/${order.id}`)).status).toBe('draft');
  });

  test.each(['retry', 'confirm anew'])(
    'after the order is fixed, %s settles it',
    async way => {
      const {
        api,
        medium,
        device,
        order: {id, lines},
        refused,
      } = await lastUnitGone();
      await device.run('updateOrder', {
        id,
        baseVersion: 1,
        lines: [{id: lines[0].id, variantId: medium.id}],
      });
      await (way === 'retry'
        ? device.store.outbox.retry(refused.id)
        : device.run('confirmOrder', {id}));
      await expectSettled(device, api);
      expect(await api.stockOf(medium)).toBe('0 / 0');
    },
  );

  test('a SKU taken meanwhile is fixed, and the orders for the product follow', async () => {
    const {api, device, draft} = await shopOn(server);
    const cup = {
      name: 'Cup',
      sku: 'CUP',
      unit: 'piece' as const,
      salePrice: 40,
    };
    const {
      id: productId,
      variants: [variant],
    } = await device.run('createProduct', {
      ...cup,
      variants: [{sku: 'CUP-1', stockQty: 5}],
    });
    await device.run('updateProduct', {
      id: productId,
      baseVersion: 1,
      salePrice: 45,
    });
    await device.run('confirmOrder', {id: (await draft(2, variant.id)).id});
    await api.post('/products', cup);
    await device.sync();
    const [refused, ...others] = await device.queue();
    expect(refused.refusal!.fields).toEqual({sku: 'SKU already used'});
    expect(others.map(change => change.state)).toEqual([
      'waiting',
      'waiting',
      'waiting',
    ]);
    await expect(
      device.store.outbox.retry(refused.id, {sku: ''}),
    ).rejects.toMatchObject({fields: {sku: 'Required'}});
    await device.store.outbox.retry(refused.id, {sku: 'MUG'});
    await expectSettled(device, api);
    expect(await api.stockOf(variant)).toBe('5 / 2');
  });

  test('a change that got through before its role was taken away needs no attention', async () => {
    const {api} = await shopOn(server);
    const seller = await api.addMember('sales');
    const device = await deviceOf(seller);
    await device.run('createContact', {type: 'customer', name: 'Saved'});
    device.api.planWrites('replyLost');
    await expect(device.sync()).rejects.toThrow();
    await device.run('createContact', {type: 'customer', name: 'Too late'});
    const {id} = (await api.list('memberships')).find(m => m.role === 'sales');
    await api.patch(`/memberships/${id}`, {role: 'viewer'});
    await device.sync();
    expect(await device.queue()).toMatchObject([
      {label: 'Too late', refusal: {code: 'FORBIDDEN'}},
    ]);
    expect(device.store.access.get().role).toBe('viewer');
  });
});
