import {addDays, localMoment} from '@erp/domain';
import {expect, test} from 'vitest';
import {
  contactBalance,
  contactList,
  dashboardFigures,
  invoiceList,
  openInvoiceSums,
} from '../src';
import {deviceOf, serverForFile, shopOn} from './support';

const server = serverForFile();
const PAGE = {limit: 50, offset: 0};
const today = localMoment(new Date(), 'Europe/Istanbul').date;
const ago = (days: number) => addDays(today, -days);

const namesOn = async (device, filter) =>
  (await device.store.read(contactList, {...PAGE, ...filter})).map(
    row => row.contact.name,
  );

test('contacts sort in the Turkish alphabet, and one of both types is in each list', async () => {
  const api = await server.owner();
  for (const name of ['İnci', 'Çınar', 'Işık', 'Demir'])
    await api.addContact({name});
  await api.addContact({name: 'Cem', type: 'both', phone: '(0532) 111 22 33'});
  await api.addContact({name: 'Öz Kumaş', type: 'supplier'});
  const device = await deviceOf(api);

  const customers = await namesOn(device, {type: 'customer'});
  expect(customers).toEqual(['Cem', 'Çınar', 'Demir', 'Işık', 'İnci']);
  expect(await namesOn(device, {type: 'supplier'})).toEqual([
    'Cem',
    'Öz Kumaş',
  ]);
  expect(await namesOn(device, {search: 'ISIK'})).toEqual(['Işık']);
  for (const search of ['05321112233', '111 22', '(0532)'])
    expect(await namesOn(device, {search})).toEqual(['Cem']);
});

test('the picker’s order follows the latest order, and hides the archived', async () => {
  const api = await server.owner();
  const [, b, c, d] = await Promise.all(
    ['A', 'B', 'C', 'D'].map(name => api.addContact({name})),
  );
  await api.addOrder({contactId: b.id, date: ago(5), lines: []});
  await api.addOrder({contactId: c.id, date: ago(2), lines: []});
  await api.addOrder({contactId: d.id, lines: []});
  await api.delete(`/contacts/${d.id}`);
  // The edit puts C behind its own order in the feed.
  await api.patch(`/contacts/${c.id}`, {baseVersion: c.version, city: 'Van'});
  const device = await deviceOf(api);
  const recent = () => namesOn(device, {recentFirst: true});
  expect(await recent()).toEqual(['C', 'B', 'A']);

  const draft = {kind: 'sales', contactId: b.id, lines: []} as const;
  const {id} = await device.run('createOrder', draft);
  expect(await recent()).toEqual(['B', 'C', 'A']);
  await device.run('deleteOrder', {id});
  expect(await recent()).toEqual(['C', 'B', 'A']);
});

test('a balance is open sales minus open purchases, queued payments included', async () => {
  const {api, small, device} = await shopOn(server);
  const {id: contactId} = await api.addContact({name: 'Both', type: 'both'});
  const lines = [{variantId: small.id, qty: 1, unitPrice: 100}];
  const sale = await api.addInvoice({contactId, lines});
  const {id: orderId} = await api.addOrder(
    {kind: 'purchase', contactId, lines},
    ['confirm', 'receive'],
  );
  const draft = await api.post('/invoices', {orderId});
  const balance = () => device.store.read(contactBalance, contactId);
  await device.sync();
  expect(await balance()).toBe('120.00');

  await api.post(`/invoices/${draft.id}/issue`);
  await device.sync();
  expect(await balance()).toBe('0.00');

  await device.run('recordPayment', {
    id: sale.id,
    amount: '20.01',
    method: 'cash',
  });
  expect(await balance()).toBe('-20.01');
  const [row] = await device.store.read(contactList, {...PAGE, search: 'both'});
  expect(row.balance).toBe('-20.01');
});

test('the Dashboard’s figures, at the edges of their definitions', async () => {
  const {api, contact, small, device} = await shopOn(server, {stockQty: 100});
  const order = (amount, date, steps, kind = 'sales') =>
    api.addOrder(
      {
        kind,
        date,
        contactId: contact.id,
        lines: [{variantId: small.id, qty: 1, unitPrice: amount, vatRate: 0}],
      },
      steps,
    );
  const invoiced = async (amount, date) => {
    const {id: orderId} = await order(amount, date, ['confirm', 'ship']);
    return api.post('/invoices', {orderId, issue: true, issueDate: date});
  };
  await order(1, today, []);
  await order(2, today, ['confirm']);
  await order(4, today, ['confirm', 'ship']);
  await order(8, today, ['confirm', 'cancel']);
  await order(16, today, ['confirm'], 'purchase');
  await order(32, ago(-1), ['confirm']);
  await invoiced(64, today);
  const late = await invoiced(128, ago(29));
  await api.post(`/invoices/${late.id}/payments`, {amount: 28, method: 'bank'});
  const paid = await invoiced(256, ago(30));
  await api.post(`/invoices/${paid.id}/payments`, {
    amount: 256,
    method: 'bank',
  });
  await api.addProduct({sku: 'LOW', stockQty: 3, reorderLevel: 3});
  await api.addProduct({sku: 'ENOUGH', stockQty: 4, reorderLevel: 3});
  await device.sync();

  const {days, ...cards} = await device.store.read(dashboardFigures, today);
  expect(cards).toEqual({
    todayReturned: null,
    todaySales: {count: 3, total: '70.00'},
    openOrders: {count: 4, total: '39.00'},
    unpaidInvoices: {count: 2, total: '164.00'},
    lowStock: 1,
  });
  expect(days).toHaveLength(30);
  expect(days.filter(day => day.total !== '0.00')).toEqual([
    {date: ago(29), total: '128.00'},
    {date: today, total: '70.00'},
  ]);

  // What falls due today is not late yet.
  const overdue = {kind: 'sales', unpaid: true, dueBefore: today} as const;
  const listed = await device.store.read(invoiceList, {...PAGE, ...overdue});
  expect(listed.map(invoice => invoice.id)).toEqual([late.id]);
  expect(await device.store.read(openInvoiceSums, overdue)).toEqual({
    count: 1,
    total: '100.00',
  });
});
