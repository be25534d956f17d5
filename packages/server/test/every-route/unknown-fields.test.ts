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
