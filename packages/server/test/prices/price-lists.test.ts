import {describe, expect, test} from 'vitest';
import {serverForFile} from '../support';
import {dealerOn} from './shop';

const server = serverForFile();
const quoted = order =>
  order.lines.map(line => `${line.unitPrice} -${line.discountPct}%`);

describe('a new sales line', () => {
  test("takes the list's price for the variant, then for the product, then the variant's, then the product's", async () => {
    const {owner, productId, variant, other, line, order, setPrices} =
      await dealerOn(server);
    const price = async () => (await order([line(1)])).lines[0].unitPrice;
    expect(await price()).toBe('100.00');
    await owner.patch(`/products/${productId}`, {
      baseVersion: 1,
      variants: [{...variant, salePrice: 110}, other],
    });
    expect(await price()).toBe('110.00');
    await setPrices({price: 80});
    expect(await price()).toBe('80.00');
    await setPrices({variantId: variant.id, price: 0});
    expect(await price()).toBe('0.00');
    await setPrices({variantId: variant.id, price: null});
    expect(await price()).toBe('80.00');
  });

  test('takes the standing discount only as goods that bring neither a price nor a discount', async () => {
    const {line, order, edit, setPrices} = await dealerOn(server, {
      discountPct: 12.5,
    });
    await setPrices({price: 80});
    const shipping = {description: 'Shipping', qty: 1, unitPrice: 40};
    const sale = await order([
      line(1),
      line(1, {unitPrice: 70}),
      line(1, {discountPct: 0}),
      shipping,
    ]);
    expect(quoted(sale)).toEqual([
      '80.00 -12.5%',
      '70.00 -0%',
      '80.00 -0%',
      '40.00 -0%',
    ]);
    const edited = await edit(sale, {lines: [{id: sale.lines[2].id}, line(2)]});
    expect(quoted(edited.body)).toEqual(['80.00 -0%', '80.00 -12.5%']);
    expect(quoted(await order([line(1)], [], 'purchase'))).toEqual([
      '0.00 -0%',
    ]);
  });

  test("gives an order that names no kind and brings no price the list's kind, and is converted for any other", async () => {
    const {owner, contact, line, order, setPrices} = await dealerOn(server, {
      list: {pricesIncludeVat: true},
    });
    await setPrices({price: '9.99'});
    expect(await order([line(1)])).toMatchObject({
      pricesIncludeVat: true,
      subtotal: '8.33',
      vatTotal: '1.66',
      grandTotal: '9.99',
    });
    const priced = await order([line(1), line(1, {unitPrice: 0})]);
    expect(priced.pricesIncludeVat).toBe(false);
    expect(priced.lines[0].unitPrice).toBe('8.325');
    const named = await owner.addOrder({
      contactId: contact.id,
      pricesIncludeVat: false,
      lines: [line(1)],
    });
    expect(named.lines[0].unitPrice).toBe('8.325');
  });
});

test('a price on an order stays through a new list price, a repricing and a new customer', async () => {
  const {owner, productId, line, order, edit, setPrices} = await dealerOn(
    server,
    {discountPct: 5},
  );
  await setPrices({price: 80});
  const sale = await order([line(1)]);
  await setPrices({price: 90});
  await owner.post('/price-changes', {
    changes: [{productId, oldPrice: 100, newPrice: 120}],
  });
  const {body} = await edit(sale, {
    contactId: (await owner.addContact()).id,
    lines: [{id: sale.lines[0].id, qty: 2}],
  });
  expect(quoted(body)).toEqual(['80.00 -5%']);
});

test('changing one price sends one, and its removal reaches a reader of that list alone', async () => {
  const {owner, list, productId, variant, other, setPrices, prices} =
    await dealerOn(server);
  const second = await owner.post('/price-lists', {name: 'Export'});
  await setPrices(
    {price: 80},
    {variantId: variant.id, price: 70},
    {variantId: other.id, price: 60},
  );
  const {cursor} = await owner.get('/sync');
  await setPrices({price: 80}, {variantId: variant.id, price: null});
  const {changes} = await owner.get(`/sync?updatedSince=${cursor}`);
  expect(changes).toMatchObject([{collection: 'listPrices', record: null}]);
  await owner.put(`/price-lists/${second.id}/prices`, {
    prices: [{productId, price: 1}],
  });
  expect(
    await owner.get(`/price-lists/${list.id}/prices?updatedSince=${cursor}`),
  ).toMatchObject({items: [], deleted: [changes[0].id]});
  expect(await prices()).toEqual(['60.00', '80.00']);
});

test('bad input is refused by its field, and changes nothing', async () => {
  const {owner, productId, setPrices, prices, editContact} =
    await dealerOn(server);
  const stranger = await dealerOn(server);
  const mug = await owner.addProduct({sku: 'MG'});
  const fieldsOf = ({status, body}) => [status, ...Object.keys(body.fields)];
  for (const [bad, name] of [
    [{productId: stranger.productId, price: 1}, 'productId'],
    [{variantId: mug.variants[0].id, price: 1}, 'variantId'],
    [{productId: mug.id, price: -1}, 'price'],
    [{productId: mug.id}, 'price'],
    [{price: 2}, 'productId'],
  ])
    expect(fieldsOf(await setPrices({price: 5}, bad))).toEqual([
      422,
      `prices[1].${name}`,
    ]);
  expect(await prices()).toEqual([]);

  const priceListId = stranger.list.id;
  const reprice = body => owner.attempt('POST', '/price-changes', body);
  expect(fieldsOf(await editContact({priceListId}))).toEqual([
    422,
    'priceListId',
  ]);
  expect(fieldsOf(await reprice({priceListId, changes: []}))).toEqual([
    422,
    'priceListId',
  ]);
  expect(
    fieldsOf(
      await reprice({changes: [{productId, oldPrice: 100, newPrice: null}]}),
    ),
  ).toEqual([422, 'changes[0].newPrice']);
  for (const route of [
    `/price-lists/${priceListId}/prices`,
    `/exports/price-lists/${priceListId}`,
  ])
    expect((await owner.attempt('GET', route)).status).toBe(404);
});

test('a list that a customer has is archived and prices nothing; any other is deleted with its prices', async () => {
  const {owner, list, line, order, setPrices, editContact} =
    await dealerOn(server);
  await setPrices({price: 80});
  expect(await owner.delete(`/price-lists/${list.id}`)).toEqual({
    outcome: 'archived',
  });
  expect(quoted(await order([line(1)]))).toEqual(['100.00 -0%']);
  expect((await editContact({priceListId: list.id, phone: '1'})).status).toBe(
    200,
  );
  await editContact({priceListId: null});
  expect((await editContact({priceListId: list.id})).status).toBe(422);
  expect(await owner.delete(`/price-lists/${list.id}`)).toEqual({
    outcome: 'deleted',
  });
  const {changes} = await owner.get('/sync');
  expect(
    changes.filter(each => each.collection === 'listPrices' && each.record),
  ).toEqual([]);
});

test('a deleted variant or product takes its list prices with it', async () => {
  const {owner, setPrices, prices} = await dealerOn(server);
  const {id: productId, variants} = await owner.addProduct({
    sku: 'MG',
    stockQty: 0,
  });
  await setPrices(
    {price: 1},
    {productId, price: 2},
    {productId, variantId: variants[0].id, price: 3},
  );
  await owner.patch(`/products/${productId}`, {
    baseVersion: 1,
    variants: [variants[1]],
  });
  expect(await prices()).toEqual(['1.00', '2.00']);
  await owner.delete(`/products/${productId}`);
  expect(await prices()).toEqual(['1.00']);
});

test('a repricing replaces only the prices that it names, and only once', async () => {
  const {owner, productId, variant} = await dealerOn(server);
  const changes = [
    {productId, oldPrice: 100, newPrice: 110},
    {productId, variantId: variant.id, oldPrice: 50, newPrice: 55},
  ];
  const refused = await owner.attempt('POST', '/price-changes', {changes});
  expect(refused.body).toMatchObject({
    code: 'PRICE_CHANGED',
    message: expect.stringContaining('T-shirt (S)'),
  });
  const rest = () => owner.post('/price-changes', {changes, skipChanged: true});
  expect(await rest()).toEqual({changed: 1, skipped: 1});
  expect(await rest()).toEqual({changed: 0, skipped: 1});
  expect(await owner.get(`/products/${productId}`)).toMatchObject({
    version: 2,
    salePrice: '110.00',
    variants: [{salePrice: null, stockQty: '100'}, {}],
  });
});
