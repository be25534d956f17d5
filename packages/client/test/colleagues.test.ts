import {describe, expect, test} from 'vitest';
import {inputKeepingMine} from '../src';
import {
  expectSettled,
  firstConflict,
  keepMine,
  serverForFile,
  shopOn,
  takeTheirs,
} from './support';

const server = serverForFile();

describe('two saves of a product', () => {
  test.each([
    [keepMine, {name: 'Polo', salePrice: '90.00'}],
    [takeTheirs, {name: 'T-shirt', salePrice: '150.00'}],
  ])(
    'are compared together, and %o stores what was shown',
    async (choose, stored) => {
      const {
        api,
        product: {id},
        device,
      } = await shopOn(server);
      await device.run('updateProduct', {id, baseVersion: 1, name: 'Polo'});
      await device.run('updateProduct', {id, baseVersion: 2, salePrice: 90});
      await api.patch(`/products/${id}`, {baseVersion: 1, salePrice: 150});
      await device.sync();
      expect((await firstConflict(device)).differences).toMatchObject([
        {field: 'name', mine: 'Polo', theirs: 'T-shirt', isMine: true},
        {field: 'salePrice', mine: '90.00', theirs: '150.00', isMine: true},
      ]);
      await choose(device);
      await expectSettled(device, api);
      expect(await api.get(`/products/${id}`)).toMatchObject(stored);
    },
  );
});

describe('a size that both have added', () => {
  async function bothAddLarge() {
    const shop = await shopOn(server);
    const {api, product, small, medium} = shop;
    const withLarge = large => [
      small,
      medium,
      {options: {Size: 'L'}, sku: 'TS-L', ...large},
    ];
    const {variants} = await api.patch(`/products/${product.id}`, {
      baseVersion: 1,
      variants: withLarge({barcode: '007', stockQty: 3}),
    });
    const mine = {
      id: product.id,
      baseVersion: 1,
      name: 'Polo',
      variants: withLarge({barcode: null, salePrice: 130, stockQty: 5}),
    };
    return {
      ...shop,
      mine,
      large: variants[2],
      stored: () => api.get(`/products/${product.id}`),
    };
  }
  const united = {
    name: 'Polo',
    variants: [{}, {}, {barcode: '007', salePrice: '130.00', stockQty: '3'}],
  };

  test.each([
    [keepMine, united],
    [takeTheirs, {name: 'T-shirt', variants: [{}, {}, {salePrice: null}]}],
  ])(
    'becomes one with %o, and my order for it goes on',
    async (choose, outcome) => {
      const {api, device, draft, mine, large, stored} = await bothAddLarge();
      const {variants} = await device.run('updateProduct', mine);
      await device.run('confirmOrder', {
        id: (await draft(2, variants[2].id)).id,
      });
      await device.sync();
      expect((await firstConflict(device)).differences).toMatchObject([
        {field: 'name', isMine: true},
        {field: 'salePrice', mine: '130.00', isMine: true},
        {field: 'stockQty', mine: '5', theirs: '3', isTooLate: true},
      ]);
      await choose(device);
      await expectSettled(device, api);
      expect(await stored()).toMatchObject(outcome);
      expect(await api.stockOf(large)).toBe('3 / 2');
    },
  );

  test('becomes one from an open form too', async () => {
    const {api, device, product, mine, stored} = await bothAddLarge();
    await device.sync();
    const conflict = await device.store.outbox.conflictOfInput(
      'updateProduct',
      mine,
      product,
    );
    await device.run('updateProduct', inputKeepingMine(conflict!) as never);
    await expectSettled(device, api);
    expect(await stored()).toMatchObject(united);
  });

  test('if mine is a renamed one, the rest of my edit can go without it', async () => {
    const {api, device, small, medium, mine, stored} = await bothAddLarge();
    await device.run('updateProduct', {
      ...mine,
      variants: [small, {...medium, options: {Size: 'L'}}],
    });
    await device.sync();
    await keepMine(device);
    await device.sync();
    const [change] = await device.queue();
    const {fixes} = (await device.store.outbox.remediesFor(change)) as any;
    expect(fixes).toMatchObject([{part: {id: medium.id}}]);
    await device.store.outbox.retry(change.id, fixes[0].without);
    await expectSettled(device, api);
    expect(await stored()).toMatchObject({
      name: 'Polo',
      options: [{values: ['S', 'M', 'L']}],
    });
  });
});

describe('my edit of 2 × 100 to 5 × 80, on an order that a colleague has', () => {
  test.each([
    ['shipped', {qty: '2', unitPrice: '80.00'}, '3'],
    ['shipped in part', {qty: '1', unitPrice: '80.00'}, '3'],
    ['invoiced', {qty: '2', unitPrice: '100.00'}, '3'],
    ['cancelled', {qty: '2', unitPrice: '100.00'}, '5'],
  ])(
    '%s, keeps what it can and the rest on a new order',
    async (fate, line, extra) => {
      const {api, contact, small, device} = await shopOn(server);
      const {id, lines} = await api.addOrder(
        {
          contactId: contact.id,
          lines: [{variantId: small.id, qty: 2, unitPrice: 100}],
        },
        ['confirm'],
      );
      await device.sync();
      await device.run('updateOrder', {
        id,
        baseVersion: 2,
        lines: [{id: lines[0].id, qty: 5}],
      });
      await device.run('updateOrder', {
        id,
        baseVersion: 3,
        lines: [{id: lines[0].id, unitPrice: 80}],
      });
      await api.post(
        `/orders/${id}/${fate === 'cancelled' ? 'cancel' : 'ship'}`,
        fate === 'shipped in part' ? {lines: [{id: lines[0].id, qty: 1}]} : {},
      );
      if (fate === 'invoiced') await api.post('/invoices', {orderId: id});
      await device.sync();

      const conflict = await firstConflict(device);
      const isClosed = line.unitPrice === '100.00';
      const tooLate = conflict.differences.filter(each => each.isTooLate);
      expect(tooLate.map(each => each.field)).toEqual(
        isClosed ? ['qty', 'unitPrice'] : ['qty'],
      );
      expect(!!conflict.obstacle).toBe(isClosed);
      const rest = await device.store.outbox.keepRest(conflict);
      await keepMine(device);
      await expectSettled(device, api);
      expect((await api.get(`/orders/${id}`)).lines).toMatchObject([line]);
      expect(await api.get(`/orders/${rest!.id}`)).toMatchObject({
        status: 'draft',
        contactId: contact.id,
        lines: [{variantId: small.id, qty: extra, unitPrice: '80.00'}],
      });
    },
  );
});

describe('a step that a colleague has taken too', () => {
  async function sharedDraft() {
    const shop = await shopOn(server);
    const {id, lines} = await shop.draft(3);
    await shop.device.sync();
    const theyDo = (step, body = {}) =>
      shop.api.post(`/orders/${id}/${step}`, body);
    const part = qty => ({lines: [{id: lines[0].id, qty}]});
    return {...shop, id, theyDo, part};
  }

  test('never comes under Needs attention, and moves the goods once', async () => {
    const {api, small, device, id, theyDo} = await sharedDraft();
    await device.run('confirmOrder', {id});
    await device.run('shipOrder', {id});
    await device.run('createInvoice', {orderId: id});
    await theyDo('confirm');
    await theyDo('ship');
    const counts = new Set();
    device.store.syncer.state.subscribe(() =>
      counts.add(device.state.needsAttention),
    );
    await expectSettled(device, api);
    expect([...counts]).toEqual([0]);
    expect(await api.stockOf(small)).toBe('7 / 0');
    expect(await api.list('invoices')).toHaveLength(1);
  });

  test('as the same part shipment, lets my shipment of the rest go on with their backorder', async () => {
    const {api, small, device, id, theyDo, part} = await sharedDraft();
    await device.run('confirmOrder', {id});
    const {backorderId} = await device.run('shipOrder', {id, ...part(1)});
    await device.run('shipOrder', {id: backorderId!});
    await theyDo('confirm');
    await theyDo('ship', part(1));
    await expectSettled(device, api);
    expect(await api.stockOf(small)).toBe('7 / 0');
  });

  test('with other goods, is shown and cannot be kept', async () => {
    const {device, id, theyDo, part} = await sharedDraft();
    await device.run('confirmOrder', {id});
    await device.run('shipOrder', {id});
    await theyDo('confirm');
    await theyDo('ship', part(1));
    await device.sync();
    expect(await device.outline()).toEqual(['shipOrder: refused']);
    expect((await firstConflict(device)).obstacle.en).toMatch(/been shipped/);
  });

  test('after mine was refused, settles the refusal', async () => {
    const {api, small, device, id, theyDo} = await sharedDraft();
    await device.run('confirmOrder', {id});
    await api.post('/stock-movements', {
      variantId: small.id,
      qty: -9,
      note: 'Lost',
    });
    await device.sync();
    expect(await device.outline()).toEqual(['confirmOrder: refused']);
    await theyDo('confirm', {override: true});
    await expectSettled(device, api);
  });

  test('as a deletion or the same edit, asks nothing', async () => {
    const {api, contact, device, id} = await sharedDraft();
    const edit = {baseVersion: 1, city: 'Van'};
    await device.run('deleteOrder', {id});
    await device.run('updateContact', {id: contact.id, ...edit});
    await api.delete(`/orders/${id}`);
    await api.patch(`/contacts/${contact.id}`, edit);
    await expectSettled(device, api);
  });
});

test('an override covers the shortages on its card, and a new one is asked about afresh', async () => {
  const {api, contact, small, medium, device} = await shopOn(server, {
    stockQty: 5,
  });
  const {outbox} = device.store;
  const {id} = await device.run('createOrder', {
    kind: 'sales',
    contactId: contact.id,
    lines: [
      {variantId: small.id, qty: 6},
      {variantId: medium.id, qty: 5},
    ],
  });
  await device.run('confirmOrder', {
    id,
    acceptedShortages: [{variantId: small.id, qty: 1}],
  });
  const theyTake = qty =>
    api.addOrder(
      {contactId: contact.id, lines: [{variantId: medium.id, qty}]},
      ['confirm'],
    );
  for (const [taken, left] of [
    [2, 3],
    [3, 0],
  ]) {
    await theyTake(taken);
    await device.sync();
    const [change] = await outbox.refused();
    expect(change.refusal!.message).toContain(
      `(M): 5 wanted, ${left} available`,
    );
    const {declared} = (await outbox.remediesFor(change)) as any;
    await outbox.retry(change.id, declared[0].corrections);
  }
  await expectSettled(device, api);
  expect(await api.stockOf(medium)).toBe('5 / 10');
});

test('a line that I repriced and then removed, on an order shipped meanwhile, is stored as shown', async () => {
  const {api, contact, small, medium, device} = await shopOn(server);
  const {
    id,
    lines: [first, second],
  } = await api.addOrder(
    {
      contactId: contact.id,
      lines: [small, medium].map(each => ({variantId: each.id, qty: 1})),
    },
    ['confirm'],
  );
  await device.sync();
  await device.run('updateOrder', {
    id,
    baseVersion: 2,
    lines: [{id: first.id, unitPrice: 80}, {id: second.id}],
  });
  await device.run('updateOrder', {
    id,
    baseVersion: 3,
    lines: [{id: second.id}],
  });
  await api.post(`/orders/${id}/ship`);
  await device.sync();
  const {differences} = await firstConflict(device);
  expect(differences.filter(each => each.isMine)).toMatchObject([
    {field: 'unitPrice', mine: '80.00'},
  ]);
  await keepMine(device);
  await expectSettled(device, api);
  expect((await api.get(`/orders/${id}`)).lines[0].unitPrice).toBe('80.00');
});
