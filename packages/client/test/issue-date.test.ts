import {backdatingOf} from '@erp/domain';
import {expect, test} from 'vitest';
import {issueNeighbours} from '../src';
import {serverForFile, shopOn} from './support';

const server = serverForFile();

test('an issue date is asked about if it is before the order or the last invoice of its series', async () => {
  server.setTime('2027-03-10T09:00:00Z');
  const {api, contact, small, device} = await shopOn(server);
  const sale = {
    contactId: contact.id,
    date: '2026-12-20',
    lines: [{variantId: small.id, qty: 1}],
  };
  const ship = () => api.addOrder(sale, ['confirm', 'ship']);
  const [billed, order] = [await ship(), await ship()];
  await api.post('/invoices', {
    orderId: billed.id,
    issue: true,
    issueDate: '2027-03-05',
  });
  await device.sync();
  async function questionsOn(issueDate) {
    const draft = {kind: order.kind, orderId: order.id, issueDate};
    const neighbours = await device.store.read(issueNeighbours, draft);
    return backdatingOf(issueDate, neighbours).map(({number}) => number);
  }

  expect(await questionsOn('2027-03-05')).toEqual([]);
  expect(await questionsOn('2027-03-04')).toEqual(['INV-2027-000001']);
  expect(await questionsOn('2026-12-31')).toEqual([]);
  expect(await questionsOn('2026-12-19')).toEqual([order.number]);
});
