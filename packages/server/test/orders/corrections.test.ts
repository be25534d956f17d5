import {addDays} from '@erp/domain';
import {expect, test} from 'vitest';
import {serverForFile} from '../support';
import {shopOn} from './shop';

const server = serverForFile();

test('dates that cannot be meant are refused', async () => {
  const {owner, contact, order, line, edit} = await shopOn(server);
  const shipped = await order([line(1)], ['confirm', 'ship']);
  const today = shipped.date;
  const faultsOf = async (route, body) =>
    (await owner.attempt('POST', route, body)).body.fields;

  expect(
    await faultsOf('/orders', {
      kind: 'sales',
      contactId: contact.id,
      date: addDays(today, 367),
    }),
  ).toEqual({date: 'Cannot be more than a year ahead'});
  expect((await edit(shipped, {date: '1900-01-01'})).status).toBe(422);
  expect((await edit(shipped, {date: addDays(today, 365)})).status).toBe(200);
  const issuing = {orderId: shipped.id, issue: true};
  expect(
    await faultsOf('/invoices', {...issuing, issueDate: '1900-01-01'}),
  ).toEqual({issueDate: 'Cannot be more than 10 years ago'});
  const {id} = await owner.post('/invoices', issuing);
  expect(
    await faultsOf(`/invoices/${id}/payments`, {
      amount: 1,
      method: 'cash',
      date: addDays(today, 1),
    }),
  ).toEqual({date: 'Cannot be in the future'});
});

test('after its invoice is cancelled, all of an order but its goods can be corrected', async () => {
  const {owner, contact, line, edit, stock} = await shopOn(server);
  const wrong = await owner.addInvoice({
    contactId: contact.id,
    lines: [line(2)],
  });
  await owner.post(`/invoices/${wrong.id}/cancel`);
  const order = await owner.get(`/orders/${wrong.orderId}`);
  const buyer = await owner.addContact({name: 'Mavi Butik'});
  const corrections = {
    contactId: buyer.id,
    date: addDays(order.date, -3),
    note: 'Corrected',
  };

  expect((await edit(order, {lines: [line(3)]})).body.code).toBe('WRONG_STATE');
  const {body} = await edit(order, {...corrections, lines: [{vatRate: 10}]});
  expect(body).toMatchObject(corrections);
  expect(
    await owner.post('/invoices', {orderId: order.id, issue: true}),
  ).toMatchObject({party: {name: 'Mavi Butik'}, grandTotal: '220.00'});
  expect(await stock()).toBe('8 / 0');
  // The cancelled invoice still refers to the first customer.
  expect(await owner.delete(`/contacts/${contact.id}`)).toEqual({
    outcome: 'archived',
  });
});

test('a draft invoice shows what will be issued', async () => {
  const {owner, contact, order, line} = await shopOn(server);
  const shipped = await order([line(1)], ['confirm', 'ship']);
  const {id} = await owner.post('/invoices', {orderId: shipped.id});
  const rename = (name, baseVersion) =>
    owner.patch(`/contacts/${contact.id}`, {name, baseVersion});
  const buyer = async () => (await owner.get(`/invoices/${id}`)).party.name;

  await rename('Deniz A.Ş.', 1);
  expect(await buyer()).toBe('Deniz A.Ş.');
  await owner.post(`/invoices/${id}/issue`);
  await rename('Deniz Holding', 2);
  expect(await buyer()).toBe('Deniz A.Ş.');
});

test("a supplier's number stands on one invoice of that supplier and year", async () => {
  const {owner, contact, line} = await shopOn(server);
  async function bill(fields: object, contactId = contact.id) {
    const {id} = await owner.addOrder(
      {kind: 'purchase', contactId, lines: [line(1)]},
      ['confirm', 'receive'],
    );
    return (await owner.attempt('POST', '/invoices', {orderId: id, ...fields}))
      .body;
  }
  const supplierNumber = 'FİŞ-7';
  const first = await bill({supplierNumber, issue: true});
  expect(await bill({supplierNumber: ' fiş-7 '})).toMatchObject({
    code: 'SUPPLIER_NUMBER_TAKEN',
    fields: {supplierNumber: expect.stringContaining(first.number)},
  });
  const issueDate = addDays(first.issueDate, -366);
  const lastYear = await bill({supplierNumber, issueDate});
  const elsewhere = await bill({supplierNumber}, (await owner.addContact()).id);
  const issue = ({id}) =>
    owner.attempt('POST', `/invoices/${id}/issue`, {
      issueDate: first.issueDate,
    });

  expect((await issue(elsewhere)).status).toBe(200);
  expect((await issue(lastYear)).body.code).toBe('SUPPLIER_NUMBER_TAKEN');
  await owner.post(`/invoices/${first.id}/cancel`);
  expect((await issue(lastYear)).status).toBe(200);
});
