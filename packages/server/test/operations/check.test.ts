import {expect, test} from 'vitest';
import {openShop, startProcess, withDatabase} from './support';

test('erp check passes sound books, and names each fault in spoiled ones', async () => {
  const server = await startProcess();
  const {api, variants, order} = await openShop(server);
  const invoices = [];
  for (let count = 0; count < 5; count++)
    invoices.push(await api.addInvoice(order));
  const [overpaid, repeated, deleted, ahead, cancelled] = invoices;
  const pay = amount =>
    api.post(`/invoices/${overpaid.id}/payments`, {amount, method: 'cash'});
  const {payments} = await pay('40');
  await api.delete(`/invoices/${overpaid.id}/payments/${payments[0].id}`);
  await pay('100');
  await api.post(`/invoices/${cancelled.id}/cancel`);
  const confirmed = await api.addOrder(order, ['confirm']);
  const variantId = variants[0].id;
  await api.post('/stock-movements', {variantId, countedQty: 999_994});
  await api.post('/stock-movements', {variantId, qty: 1, note: 'Found'});
  await api.addOrder(order, ['confirm', 'ship', 'cancel']);
  await api.addOrder(
    {
      ...order,
      kind: 'purchase',
      contactId: (await api.addContact({type: 'supplier'})).id,
    },
    ['confirm'],
  );
  expect(await server.run(['check'])).toEqual({
    status: 0,
    output: 'Workspaces checked: 1. Faults: none.\n',
  });

  const series = overpaid.number.slice(0, 8);
  await withDatabase(server, async db => {
    const spoil = async (table, {id}, fields) => {
      const {data} = await db
        .selectFrom(table)
        .select('data')
        .where('id', '=', id)
        .executeTakeFirst();
      await db
        .updateTable(table)
        .set({data: fields && JSON.stringify({...JSON.parse(data), ...fields})})
        .where('id', '=', id)
        .execute();
    };
    await spoil('variants', variants[0], {stockQty: '7'});
    await spoil('variants', variants[1], {reservedQty: '0'});
    await spoil('orders', confirmed, {
      overriddenShortages: [{variantId, qty: '2'}],
    });
    await spoil('invoices', overpaid, {payments: [{amount: '300.00'}]});
    await spoil('invoices', repeated, {
      number: overpaid.number,
      status: 'paid',
    });
    await spoil('invoices', deleted, null);
    await spoil('invoices', ahead, {number: `${series}-000009`});
  });

  const {status, output} = await server.run(['check']);
  expect(status).toBe(1);
  expect(output.trim().replaceAll('Test Ltd: ', '').split('\n').sort()).toEqual(
    [
      'TS-S has 7 in stock, but its movements add up to 999995',
      'TS-S has 7 in stock, but was counted as 999994 and has moved by 1 since',
      `${confirmed.number} has an accepted shortage of more than it orders`,
      'TS-M has 0 reserved, but confirmed orders hold 1',
      `${series}-000001 shows 100.00 paid, but its payments add up to 300.00`,
      `${series}-000001 is overpaid: 300.00 of 240.00`,
      `${series}-000001 is paid with 0.00 of 240.00 paid`,
      `${series}-000001 is on 2 invoices`,
      ...[2, 3, 4].map(count => `${series}-00000${count} is missing`),
      `${series}-000009 is past the counter of its series or in a gap, and would be given again`,
      `${deleted.orderNumber} is invoiced, and has 0 live invoices`,
      `The statement of contact ${overpaid.contactId} closes at 420.00, but open items less credit are 380.00`,
      'Workspaces checked: 1. Faults: 14.',
    ].sort(),
  );
});

test('erp check takes opening stock to come before a count of an earlier moment', async () => {
  const server = await startProcess();
  const {api, order} = await openShop(server);
  await api.post('/stock-movements', {
    variantId: order.lines[0].variantId,
    countedQty: 3,
    at: new Date(Date.now() - 3_600_000).toISOString(),
  });
  expect(await server.run(['check'])).toMatchObject({status: 0});
});
