import {expect, test} from 'vitest';
import {serverForFile} from './support';

const server = serverForFile();

test('a refusal names the line, variant or field in words, and keys `fields` by path', async () => {
  const api = await server.owner();
  const refusal = async (route, body, language = 'en') =>
    (await api.attempt('POST', route, body, {'accept-language': language}))
      .body;
  const variantId = (await api.addProduct()).variants[0].id;
  const order = {
    kind: 'sales',
    contactId: (await api.addContact()).id,
    lines: [1, 'x'].map(qty => ({variantId, qty})),
  };
  expect(await refusal('/orders', order, 'tr')).toMatchObject({
    message: 'Satır 2, Miktar: Sayı olmalı',
    fields: {'lines[1].qty': 'Sayı olmalı'},
  });

  const variants = ['C-1', 'C-2'].map(sku => ({sku, options: {Size: 'S'}}));
  const cap = {name: 'Cap', sku: 'C', unit: 'piece', salePrice: 1, variants};
  for (const [route, body, start] of [
    ['/products', cap, /^Variant 2 \(C-2\), Options: /],
    ['/memberships/accept', {inviteCode: 'x'}, /^Invitation code: /],
    // A field that the route does not know is named as it was typed.
    ['/contacts', {type: 'both', name: 'A', unitPrice: 1}, /^unitPrice: /],
  ])
    expect((await refusal(route, body)).message).toMatch(start);
});
