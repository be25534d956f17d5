import {WALK_IN_ID} from '@erp/domain';
import {expect, test} from 'vitest';
import {deviceOf, expectSettled, serverForFile, shopOn} from './support';

const server = serverForFile();

/** As the counter does it, without a connection. */
async function sell(device, variantId: string) {
  await device.run('openWalkIn', {});
  const {id} = await device.run('createOrder', {
    kind: 'sales',
    contactId: WALK_IN_ID,
    lines: [{variantId, qty: 1}],
  });
  await device.run('sellOrder', {id, amount: 120, method: 'cash'});
  return device.run('billOrder', {id});
}

test('two tills sell the last piece: one walk-in customer, and the later invoice waits for the override', async () => {
  const {api, small, device} = await shopOn(server, {stockQty: 1});
  const other = await deviceOf(await api.addMember('sales'));
  expect((await sell(device, small.id)).status).toBe('shipped');
  await sell(other, small.id);
  await expectSettled(device, api);
  await other.sync();
  expect(await other.outline()).toEqual([
    'sellOrder: refused',
    'billOrder: waiting',
  ]);
  expect(await api.list('account-payments')).toHaveLength(1);

  const [refused] = await other.queue();
  const {declared}: any = await other.store.outbox.remediesFor(refused);
  await other.store.outbox.retry(refused.id, declared[0].corrections);
  await expectSettled(other, api);
  expect((await api.list('invoices')).map(each => each.status)).toEqual([
    'paid',
    'paid',
  ]);
  expect((await api.list('contacts')).filter(each => each.walkIn)).toHaveLength(
    1,
  );
});

test('a refusal to issue leaves the sale and its money standing', async () => {
  const {api, small, device} = await shopOn(server);
  const {id, lines} = await sell(device, small.id);
  device.api.onReply = async ({url}) => {
    if (!url.endsWith('/sell')) return;
    const {version} = await api.get(`/orders/${id}`);
    await api.patch(`/orders/${id}`, {
      baseVersion: version,
      lines: [{id: lines[0].id, unitPrice: 90}],
    });
  };
  await device.sync();
  expect(await device.outline()).toEqual(['billOrder: refused']);
  expect(await api.stockOf(small)).toBe('9 / 0');
  expect(await api.list('account-payments')).toMatchObject([
    {orderId: id, unappliedAmount: '120.00'},
  ]);
});

test('an exchange whose piece a colleague took back first can still book the goods and money that left', async () => {
  const {api, contact, small, medium, device} = await shopOn(server);
  const lines = [{variantId: small.id, qty: 1}];
  const invoice = await api.addInvoice({contactId: contact.id, lines});
  await device.sync();
  const {exchangeOrder} = await device.run('returnGoods', {
    id: invoice.orderId,
    lines,
    exchange: {lines: [{variantId: medium.id, qty: 2}]},
    paidAmount: 120,
    method: 'cash',
  });
  await device.run('billOrder', {id: exchangeOrder.id});
  await api.post('/returns', {invoiceId: invoice.id, lines});
  await device.sync();
  expect(await device.outline()).toEqual([
    'returnGoods: refused',
    'billOrder: waiting',
  ]);
  expect(await api.stockOf(medium)).toBe('10 / 0');

  const [refused] = await device.queue();
  const {declared}: any = await device.store.outbox.remediesFor(refused);
  await device.store.outbox.retry(refused.id, declared[0].corrections);
  await expectSettled(device, api);
  expect([await api.stockOf(small), await api.stockOf(medium)]).toEqual([
    '10 / 0',
    '8 / 0',
  ]);
  expect((await api.list('invoices')).at(-1)).toMatchObject({
    grandTotal: '240.00',
    paidAmount: '120.00',
  });
});

test('discarding a refused return keeps its refund, and a later return of the same sale', async () => {
  const {api, contact, small, medium, device} = await shopOn(server);
  const lines = [small, medium].map(({id}) => ({variantId: id, qty: 1}));
  const invoice = await api.addInvoice({contactId: contact.id, lines});
  await api.post(`/invoices/${invoice.id}/payments`, {
    amount: 240,
    method: 'cash',
  });
  await device.sync();
  for (const line of lines)
    await device.run('returnGoods', {
      id: invoice.orderId,
      lines: [line],
      refundAmount: 120,
      method: 'cash',
    });
  await api.post('/returns', {invoiceId: invoice.id, lines: [lines[0]]});
  await device.sync();
  await device.store.outbox.discard((await device.queue())[0].id);
  await expectSettled(device, api);
  expect(await api.list('returns')).toHaveLength(2);
  expect(await api.list('account-payments')).toMatchObject(
    Array(2).fill({type: 'refund', amount: '120.00'}),
  );
});
