import {describe, expect, test} from 'vitest';
import {shopOn} from './shop';
import {serverForFile} from '../support';

const server = serverForFile();

const shop = (product = {}) => shopOn(server, product);

describe('invoicing', () => {
  test('issuing freezes the wording, and cancelling reopens the order', async () => {
    const {owner, order, line, contact, productId} = await shop();
    const {id: orderId} = await order([line(1)], ['confirm', 'ship']);
    const draft = await owner.post('/invoices', {orderId});
    expect(draft).toMatchObject({status: 'draft', number: null});
    await owner.patch(`/contacts/${contact.id}`, {
      baseVersion: 1,
      name: 'Yeni Ad',
    });
    await owner.post(`/invoices/${draft.id}/issue`);
    await owner.patch(`/products/${productId}`, {baseVersion: 1, name: 'Polo'});
    expect(await owner.post(`/invoices/${draft.id}/cancel`)).toMatchObject({
      status: 'cancelled',
      party: {name: 'Yeni Ad'},
      lines: [{description: 'T-shirt (S)'}],
    });
    expect(await owner.get(`/orders/${orderId}`)).toMatchObject({
      status: 'shipped',
      invoiceId: null,
    });
    const again = await owner.post('/invoices', {orderId, issue: true});
    expect(again.number).toMatch(/^INV-\d{4}-000002$/);
  });

  test('an invoice of 0.00 is paid, and none is issued in the future', async () => {
    const {owner, order, line} = await shop();
    const {id: orderId} = await order(
      [line(1, {unitPrice: 0})],
      ['confirm', 'ship'],
    );
    const early = await owner.attempt('POST', '/invoices', {
      orderId,
      issue: true,
      issueDate: '2999-01-01',
    });
    expect(early.body.fields).toHaveProperty('issueDate');
    expect(await owner.post('/invoices', {orderId, issue: true})).toMatchObject(
      {
        status: 'paid',
        number: expect.stringMatching(/000001$/),
      },
    );
  });

  test('two simultaneous payments cannot overpay, and a voided one leaves a trace', async () => {
    const {owner, line, contact} = await shop();
    const {id} = await owner.addInvoice({
      contactId: contact.id,
      lines: [line(1)],
    });
    const pay = () =>
      owner.attempt('POST', `/invoices/${id}/payments`, {
        amount: 100,
        method: 'cash',
      });
    const replies = await Promise.all([pay(), pay()]);
    expect(replies.map(({body}) => body.code ?? body.status).sort()).toEqual([
      'OVERPAYMENT',
      'partially_paid',
    ]);
    expect(
      (await owner.attempt('POST', `/invoices/${id}/cancel`)).body.code,
    ).toBe('WRONG_STATE');
    const {payments} = await owner.get(`/invoices/${id}`);
    expect(
      await owner.delete(`/invoices/${id}/payments/${payments[0].id}`),
    ).toMatchObject({
      status: 'issued',
      paidAmount: '0.00',
      payments: [{amount: '100.00', voidedBy: 'Ayşe Yılmaz'}],
    });
  });

  test("field case 11: the series turns at the workspace's midnight", async ({
    onTestFinished,
  }) => {
    onTestFinished(() => server.setTime(Date.now()));
    server.setTime('2026-12-31T20:55:00Z');
    const {owner, line, contact} = await shop();
    const issue = () =>
      owner.addInvoice({contactId: contact.id, lines: [line(1)]});
    await issue();
    server.setTime('2026-12-31T20:59:00Z');
    expect(await issue()).toMatchObject({
      number: 'INV-2026-000002',
      issueDate: '2026-12-31',
      dueDate: '2027-01-30',
    });
    server.setTime('2026-12-31T21:01:00Z');
    expect(await issue()).toMatchObject({
      number: 'INV-2027-000001',
      issueDate: '2027-01-01',
      dueDate: '2027-01-31',
    });
  });
});
