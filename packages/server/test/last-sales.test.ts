import {addDays} from '@erp/domain';
import {expect, test} from 'vitest';
import {serverForFile} from './support';

const server = serverForFile();

test('a last sale is the latest order that is confirmed or shipped, and still has the goods', async () => {
  const api = await server.owner();
  const contactId = (await api.addContact()).id;
  const [small, medium] = (await api.addProduct()).variants.map(({id}) => ({
    variantId: id,
    qty: 1,
  }));
  const {date: today} = await api.addOrder({contactId});
  const sell = (daysAgo, lines, steps) =>
    api.addOrder({contactId, lines, date: addDays(today, -daysAgo)}, steps);
  const lastSales = async () =>
    (await api.get('/reports/dead-stock?days=5&by=variant&withNew=true')).rows
      .map(row => `${row.name} ${row.lastSoldOn}`)
      .sort();

  await sell(25, [small, medium], ['confirm', 'ship']);
  const shipped = await sell(20, [small], ['confirm', 'ship']);
  const cut = await sell(15, [small, medium], ['confirm', 'ship']);
  await api.post(`/orders/${cut.id}/take-back`, {lines: [small]});
  const confirmed = await sell(12, [medium], ['confirm']);
  await sell(10, [small], ['confirm', 'cancel']);

  expect(await lastSales()).toEqual([
    `T-shirt (M) ${confirmed.date}`,
    `T-shirt (S) ${shipped.date}`,
  ]);
});
