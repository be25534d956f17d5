import {changesByRule, repricedFor, reversed} from '@erp/domain';
import {range} from 'es-toolkit';
import {describe, expect, onTestFinished, test} from 'vitest';
import {
  lastPaid,
  OrderEditing,
  pricesInScope,
  priceTable,
  runRepricing,
} from '../src';
import {
  deviceOf,
  eventually,
  expectSettled,
  serverForFile,
  shopOn,
} from './support';

const server = serverForFile();
const TEN_PERCENT = {by: 'percent', change: '10'} as const;

async function plan(device, scope, rule = TEN_PERCENT) {
  const changes = changesByRule(
    await device.store.read(pricesInScope, scope),
    rule,
  );
  return {priceListId: scope.priceListId, changes};
}

async function takeRemedy(device) {
  const {outbox} = device.store;
  const [change] = await outbox.refused();
  const {declared} = await outbox.remediesFor(change);
  await outbox.retry(change.id, declared[0].corrections);
}

test('offline, a list is made, given to a customer and sold from; the order keeps the prices that its user saw', async () => {
  const {api, contact, product, small, device, draft} = await shopOn(server);
  device.api.setOffline(true);
  const {id} = await device.run('createPriceList', {
    name: 'Dealers',
    pricesIncludeVat: true,
  });
  await device.run('setListPrices', {
    id,
    prices: [
      {productId: product.id, price: '9.99'},
      {productId: product.id, variantId: small.id, price: 5},
    ],
  });
  await device.run('updateContact', {
    id: contact.id,
    baseVersion: 1,
    priceListId: id,
    discountPct: 10,
  });
  expect(
    await device.store.read(priceTable, {
      priceListId: id,
      pricedIn: id,
      limit: 5,
      offset: 0,
    }),
  ).toMatchObject([{listPrice: {price: '9.99'}, pricedVariants: 1}]);
  device.api.setOffline(false);
  await device.sync();

  await draft(1);
  await api.put(`/price-lists/${id}/prices`, {
    prices: [{productId: product.id, variantId: small.id, price: 7}],
  });
  await api.patch(`/price-lists/${id}`, {
    baseVersion: 1,
    pricesIncludeVat: false,
  });
  await expectSettled(device, api);
  expect(await api.list('orders')).toMatchObject([
    {pricesIncludeVat: true, grandTotal: '4.50'},
  ]);
});

test('a limit that is met after a sync needs attention, with its figures, and only an owner can override', async () => {
  const {api, contact, small, device, draft} = await shopOn(server);
  await api.patch(`/contacts/${contact.id}`, {
    baseVersion: 1,
    creditLimit: 200,
  });
  await device.sync();
  const seller = await deviceOf(await api.addMember('sales'));
  const sale = {
    kind: 'sales',
    contactId: contact.id,
    lines: [{variantId: small.id, qty: 1}],
  } as const;
  await device.run('confirmOrder', {id: (await draft(1)).id});
  await seller.run('confirmOrder', {
    id: (await seller.run('createOrder', sale)).id,
  });
  await expect(
    device.run('confirmOrder', {id: (await draft(1)).id}),
  ).rejects.toMatchObject({code: 'CREDIT_LIMIT'});
  await api.addOrder(sale, ['confirm']);

  await seller.sync();
  expect(await seller.queue()).toMatchObject([
    {
      state: 'refused',
      refusal: {credit: {excess: '40.00'}, canOverride: false},
    },
  ]);
  await device.sync();
  await takeRemedy(device);
  await api.post(`/orders/${(await api.addOrder(sale)).id}/confirm`, {
    overrideCredit: true,
  });
  await device.sync();
  expect(await device.queue()).toMatchObject([
    {refusal: {credit: {excess: '160.00'}}},
  ]);
  await takeRemedy(device);
  await expectSettled(device, api);
  expect(await device.stockOf(small)).toBe('10 / 3');
});

describe('repricing', () => {
  test("done offline, it asks about a colleague's new price, and neither it nor its undo overwrites that", async () => {
    const {api, product, small, medium, device} = await shopOn(server);
    await api.patch(`/products/${product.id}`, {
      baseVersion: 1,
      variants: [{...small, salePrice: 50}, medium],
    });
    const mug = await api.addProduct({name: 'Mug', sku: 'MG'});
    const prices = async () =>
      (await api.list('products'))
        .flatMap(each =>
          [each, ...each.variants].flatMap(one => one.salePrice ?? []),
        )
        .sort();
    await device.sync();
    expect(
      (await plan(device, {filter: {search: 'mug'}})).changes,
    ).toMatchObject([{productId: mug.id}]);

    device.api.setOffline(true);
    const repricing = await plan(device, {});
    expect(await runRepricing(device.store, repricing)).toEqual({
      all: 3,
      done: 3,
      left: 0,
    });
    await api.patch(`/products/${mug.id}`, {baseVersion: 1, salePrice: 70});
    device.api.setOffline(false);
    await device.sync();
    expect(await device.outline()).toEqual(['changePrices: refused']);
    await takeRemedy(device);
    await expectSettled(device, api);
    expect(await prices()).toEqual(['110.00', '55.00', '70.00']);

    expect(await runRepricing(device.store, reversed(repricing))).toEqual({
      all: 3,
      done: 2,
      left: 1,
    });
    await expectSettled(device, api);
    expect(await prices()).toEqual(['100.00', '50.00', '70.00']);
  });

  test('stopped and run again, it changes no price twice', async () => {
    const {api, device} = await shopOn(server);
    await api.upload(
      '/imports/products',
      Buffer.from(
        [
          'SKU,Name,Price',
          ...range(600).map(at => `K${at},Kupa ${at},100`),
        ].join('\n'),
      ),
    );
    await device.sync();
    const repricing = await plan(device, {});
    expect(await runRepricing(device.store, repricing, () => false)).toEqual({
      all: 601,
      done: 500,
      left: 0,
    });
    expect(await runRepricing(device.store, repricing)).toEqual({
      all: 601,
      done: 601,
      left: 0,
    });
    await expectSettled(device, api);
    expect(
      new Set(
        (await api.list('products')).map(
          each => `${each.salePrice} v${each.version}`,
        ),
      ),
    ).toEqual(new Set(['110.00 v2']));
  });

  test('fills a list from the standard prices, and its undo empties it again', async () => {
    const {api, product, small, medium, device} = await shopOn(server);
    await api.patch(`/products/${product.id}`, {
      baseVersion: 1,
      variants: [{...small, salePrice: 50}, medium],
    });
    const {id: priceListId} = await api.post('/price-lists', {
      name: 'Dealers',
      pricesIncludeVat: true,
    });
    await device.sync();
    const repricing = await plan(
      device,
      {priceListId, base: 'standard'},
      {by: 'percent', change: '-20', ending: '0.90'},
    );
    await runRepricing(device.store, repricing);
    expect(await device.all('listPrices')).toMatchObject([
      {variantId: null, price: '95.90'},
      {variantId: small.id, price: '47.90'},
    ]);
    await runRepricing(device.store, reversed(repricing));
    await expectSettled(device, api);
    expect(await device.all('listPrices')).toEqual([]);
  });
});

describe('the editor', () => {
  async function scene() {
    const shop = await shopOn(server);
    const {api, product, device} = shop;
    const list = await api.post('/price-lists', {
      name: 'Dealers',
      pricesIncludeVat: true,
    });
    await api.put(`/price-lists/${list.id}/prices`, {
      prices: [{productId: product.id, price: '9.99'}],
    });
    const dealer = await api.addContact({
      priceListId: list.id,
      discountPct: 10,
    });
    await device.sync();
    function open(contactId: string) {
      const editing = new OrderEditing(device.store, {
        kind: 'sales',
        today: new Date().toISOString().slice(0, 10),
        contactId,
      });
      onTestFinished(editing.watch());
      const add = async variant => {
        const [item] = await editing.offer([{product, variant}]);
        const line = editing.add([{item, qty: '1'}]);
        await editing.flush();
        return line;
      };
      return {editing, add};
    }
    return {...shop, dealer, open};
  }

  test("fills in the list's kind and price and the standing discount, even for a scan at the very start", async () => {
    const {dealer, small, open} = await scene();
    const {editing, add} = open(dealer.id);
    expect(await add(small)).toMatchObject({
      unitPrice: '9.99',
      discountPct: 10,
    });
    expect(editing.state.order).toMatchObject({
      pricesIncludeVat: true,
      grandTotal: '8.99',
    });
  });

  test('offers to reprice for a customer on other terms, and changes nothing unasked', async () => {
    const {api, device, contact, dealer, small, open} = await scene();
    const neighbour = await api.addContact();
    await device.sync();
    const {editing, add} = open(contact.id);
    editing.type((await add(small)).id, 'unitPrice', '95');
    editing.describe({contactId: neighbour.id});
    await editing.offer([]);
    expect(editing.state.offersRepricing).toBe(false);

    editing.describe({contactId: dealer.id});
    await eventually(() => editing.state.offersRepricing).toBe(true);
    await editing.flush();
    const {terms, entry, items, order} = editing.state;
    expect(order).toMatchObject({contactId: dealer.id, grandTotal: '114.00'});
    editing.answerRepricing(repricedFor(terms, entry, items).entry);
    await editing.flush();
    expect(editing.state).toMatchObject({
      offersRepricing: false,
      order: {grandTotal: '8.99'},
    });
  });
});

test('what was last paid is after all discounts, from booked sales to this customer, and of the same size first', async () => {
  const {api, contact, product, small, medium, device} = await shopOn(server);
  const sell = (variant, unitPrice, steps, more = {}) =>
    api.addOrder(
      {
        contactId: contact.id,
        lines: [{variantId: variant.id, qty: 2, unitPrice, discountPct: 10}],
        ...more,
      },
      steps,
    );
  const paid = async (variant, more = {}) => {
    await device.sync();
    const question = {
      contactId: contact.id,
      productId: product.id,
      variantIds: [variant.id],
      exceptOrderId: '',
      pricesIncludeVat: false,
    };
    return (await device.store.read(lastPaid, {...question, ...more}))?.price;
  };
  expect(await paid(small)).toBeUndefined();
  await sell(small, 50, ['confirm']);
  const latest = await sell(small, 100, ['confirm'], {discountAmount: 20});
  await sell(small, 1, []);
  await sell(small, 2, ['confirm', 'cancel']);
  await sell(small, 3, ['confirm'], {kind: 'purchase'});
  await sell(small, 4, ['confirm'], {contactId: (await api.addContact()).id});
  expect(await paid(medium)).toBe('80.00');
  await sell(medium, 10, ['confirm']);
  expect(await paid(small)).toBe('80.00');
  expect(await paid(small, {pricesIncludeVat: true})).toBe('96.00');
  expect(await paid(small, {exceptOrderId: latest.id})).toBe('45.00');
});
