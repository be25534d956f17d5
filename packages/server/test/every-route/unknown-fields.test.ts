import {isPlainObject} from 'es-toolkit';
import {set} from 'es-toolkit/compat';
import {expect, test} from 'vitest';
import {serverForFile} from '../support';
import {PROFILE} from '../support/e-invoice-scene';
import {sceneWithEveryRoute} from './calls';

const server = serverForFile();

/** Where a stray field could stand: in each object of the body. Options are named by users. */
function* strayPaths(value, prefix = ''): Generator<string> {
  if (Array.isArray(value))
    yield* strayPaths(value[0], `${prefix.slice(0, -1)}[0].`);
  if (!isPlainObject(value) || prefix.endsWith('options.')) return;
  yield `${prefix}stray`;
  for (const [name, inner] of Object.entries(value))
    yield* strayPaths(inner, `${prefix}${name}.`);
}

test('every route refuses a field that it does not know, by name and at any depth', async () => {
  const {owner, calls, state} = await sceneWithEveryRoute();
  const before = await state();
  const tried = [];
  for (const {method, url, body} of calls) {
    const attempts = [
      ['stray', `${url}${url.includes('?') ? '&' : '?'}stray=1`, body],
      ...[...strayPaths(body)].map(path => [
        path,
        url,
        set(structuredClone(body), path, 1),
      ]),
    ];
    for (const [path, to, sent] of attempts) {
      const reply = await owner.attempt(method, to, sent);
      expect(reply, `${method} ${to}`).toMatchObject({
        status: 422,
        body: {
          code: 'INVALID',
          message: expect.stringContaining('stray'),
          fields: {[path]: 'This request has no such field'},
        },
      });
      tried.push(path);
    }
  }
  expect(tried).toEqual(
    expect.arrayContaining([
      'lines[0].stray',
      'variants[0].stray',
      'credentials.stray',
    ]),
  );
  expect(await state()).toEqual(before);
});

test("an action does not pass over its record's fields, nor a route those of Object", async () => {
  const api = await server.owner();
  const [{id: variantId}] = (await api.addProduct()).variants;
  const lines = [{variantId, qty: 2}];
  const {id} = await api.addOrder({
    contactId: (await api.addContact()).id,
    lines,
  });
  const fieldsOf = async (route, body) =>
    Object.keys((await api.attempt('POST', route, body)).body.fields);
  expect(await fieldsOf(`/orders/${id}/confirm`, {lines})).toEqual(['lines']);
  expect(
    await fieldsOf('/contacts', {type: 'customer', name: 'A', toString: 1}),
  ).toEqual(['toString']);
});

test('a record that was read can be sent back, as an edit or as a new record elsewhere', async () => {
  const api = await server.owner({taxNumber: '1234567890'});
  const other = await server.owner();
  const contact = await api.addContact();
  const product = await api.addProduct();
  const order = await api.addOrder({
    contactId: contact.id,
    lines: [{variantId: product.variants[0].id, qty: 2}],
  });
  const [membership] = await api.list('memberships');
  const copied = {contacts: contact, products: product, orders: order};
  const edited = {
    ...copied,
    workspaces: api.workspace,
    memberships: membership,
  };

  for (const [resource, record] of Object.entries(edited)) {
    const {version, updatedAt, timeline, variants, role, ...same} = record;
    expect(
      await api.patch(`/${resource}/${record.id}`, {
        ...record,
        baseVersion: version,
      }),
    ).toMatchObject(same);
  }
  for (const [resource, record] of Object.entries(copied))
    expect((await other.post(`/${resource}`, record)).id).toBe(record.id);
  const profile = await api.put('/einvoice-profile', PROFILE);
  expect((await api.put('/einvoice-profile', profile)).alias).toBe(
    PROFILE.alias,
  );
});

test('what is sent back means what it did when it was read', async () => {
  const api = await server.owner();
  const {id: contactId} = await api.addContact();
  const {id: productId, variants} = await api.addProduct();
  const edit = fields => api.patch(`/products/${productId}`, fields);
  const halfArchived = await edit({baseVersion: 1, variants: [variants[0]]});
  expect(
    (await edit({...halfArchived, baseVersion: 2})).variants,
  ).toMatchObject([{archived: false}, {archived: true}]);

  const prices = `/price-lists/${(await api.post('/price-lists', {name: 'A'})).id}/prices`;
  await api.put(prices, {prices: [{productId, price: 5}]});
  const {items} = await api.get(prices);
  await api.put(prices, {prices: items});
  expect((await api.get(prices)).items).toEqual(items);

  const open = body => api.put(`/contacts/${contactId}/opening-balance`, body);
  const opening = await open({kind: 'sales', amount: -50});
  expect(await open(opening)).toEqual(opening);

  const {id, ...refund} = await api.post('/account-payments', {
    contactId,
    kind: 'sales',
    amount: 20,
    method: 'cash',
    refund: true,
  });
  expect((await api.post('/account-payments', refund)).type).toBe('refund');

  const lines = [
    {id, variantId: variants[0].id, qty: 1, description: 'Listed as'},
  ];
  expect((await api.addOrder({contactId, lines})).lines[0].type).toBe('goods');
});
