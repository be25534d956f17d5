// What a client that was written from the API's description alone relies on.
import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {openShop} from './marketplaces/shop';
import {serverForFile} from './support';

const server = serverForFile();
const invitation = (email: string) => ({email, role: 'viewer'});

test('an empty query parameter is one that was left out', async () => {
  const owner = await server.owner();
  await owner.addProduct();
  const products = await owner.get('/products?updatedSince=&limit=');
  const movements = await owner.get('/stock-movements?variantId=&limit=');
  expect([products.items.length, movements.items.length]).toEqual([1, 2]);
});

test('an invitation repeated under its key gets the first answer, not the mail limit', async () => {
  const owner = await server.owner();
  const answers = await Promise.all(
    range(8).map(() =>
      owner.attempt('POST', '/memberships', invitation('once@example.com'), {
        'idempotency-key': 'invite',
      }),
    ),
  );
  expect(answers[0]?.status).toBe(201);
  expect(answers).toEqual(range(8).map(() => answers[0]));
});

test('new workspaces give no fresh allowance of mail to one mailbox', async () => {
  const owner = await server.owner();
  const statuses: number[] = [];
  for (const attempt of range(21)) {
    owner.workspace = await owner.post('/workspaces', {
      name: `Shop ${attempt}`,
      currency: 'TRY',
      defaultVat: 20,
    });
    const {status} = await owner.attempt(
      'POST',
      '/memberships',
      invitation('flooded@example.com'),
    );
    statuses.push(status);
  }
  expect(statuses).toEqual([...range(20).map(() => 201), 429]);
});

test('receiving cannot take stock past the limit of a quantity', async () => {
  const owner = await server.owner();
  const [variant] = (await owner.addProduct()).variants;
  const contact = await owner.addContact({type: 'supplier'});
  const {id} = await owner.addOrder(
    {
      kind: 'purchase',
      contactId: contact.id,
      lines: [{variantId: variant.id, qty: 999_999_990}],
    },
    ['confirm'],
  );
  expect(await owner.attempt('POST', `/orders/${id}/receive`)).toMatchObject({
    status: 422,
    body: {code: 'WRONG_STATE'},
  });
  expect(await owner.stockOf(variant)).toBe('10 / 0');
});

test('a payment keeps the id that it brings, so sending it twice pays once', async () => {
  const owner = await server.owner();
  const [variant] = (await owner.addProduct()).variants;
  const contact = await owner.addContact();
  const invoice = await owner.addInvoice({
    contactId: contact.id,
    lines: [{variantId: variant.id, qty: 1}],
  });
  const payment = {id: randomUUID(), amount: '10.00', method: 'cash'};
  const route = `/invoices/${invoice.id}/payments`;
  expect((await owner.post(route, payment)).payments).toMatchObject([payment]);
  expect(await owner.attempt('POST', route, payment)).toMatchObject({
    status: 422,
    body: {code: 'ID_TAKEN'},
  });
});

test('a sync answers before the orders are in only when it is asked to', async () => {
  const {owner, trendyol, connect} = await openShop();
  const {route, sync} = await connect(trendyol);
  expect(await owner.post(`${route}/sync`, {waitSeconds: 0})).toMatchObject({
    syncing: true,
  });
  expect(await sync()).toMatchObject({syncing: false, lastError: null});
});

test('a connection repeated under its key gets the first answer while the marketplace is down', async () => {
  const {owner, server: own, trendyol} = await openShop();
  const connect = () =>
    owner.attempt('POST', '/integrations', trendyol.connection, {
      'idempotency-key': 'connect',
    });
  const first = await connect();
  await own.restart({TRENDYOL_URL: `${trendyol.url}/gone`});
  expect(first.status).toBe(201);
  expect(await connect()).toEqual(first);
});
