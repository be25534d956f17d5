import {range} from 'es-toolkit';
import {afterEach, describe, expect, test} from 'vitest';
import {checkBooks} from '../../src/operations/check';
import {serverForFile} from '../support';
import {pdfText} from '../support/pdf';
import {booksOf, daysAgo} from './books';

const server = serverForFile();
const books = async () => booksOf(await server.owner());

afterEach(async () =>
  expect((await checkBooks(server.platform.database)).faults).toEqual([]),
);

describe('a payment on the account', () => {
  test('settles the earliest due first, and the next invoice uses what is over', async () => {
    const {owner, invoice, pay, open, balance} = await books();
    const last = await invoice(300, {age: 1});
    const first = await invoice(1200, {age: 3});
    const second = await invoice(600, {age: 2});
    const transfer = await pay(2000);
    expect(transfer.unappliedAmount).toBe('0.00');
    expect(await open(first, second, last)).toEqual([0, 0, 100]);
    expect((await owner.get(`/invoices/${last.id}`)).payments).toMatchObject([
      {sourceId: transfer.id, amount: '200.00', method: 'bank'},
    ]);
    expect((await pay(250)).unappliedAmount).toBe('150.00');
    expect(await balance()).toBe('-150.00');
    const next = await invoice(480);
    expect(next).toMatchObject({
      status: 'partially_paid',
      paidAmount: '150.00',
    });
    expect(await balance()).toBe('330.00');

    await owner.delete(`/account-payments/${transfer.id}`);
    expect(await open(first, second, last, next)).toEqual([
      1200, 600, 200, 330,
    ]);
    expect(await balance()).toBe('2330.00');
  });

  test('reaches any number of invoices and credits, also beside other payments', async () => {
    const {invoice, pay, open} = await books();
    const invoices = [];
    for (const age of range(24, 0, -1)) invoices.push(await invoice(10, {age}));
    await Promise.all([175, 20, 20].map(amount => pay(amount)));
    expect(await open(...invoices)).toEqual([...Array(21).fill(0), 5, 10, 10]);
    await Promise.all(range(25).map(() => pay(5)));
    expect((await invoice(101)).paidAmount).toBe('100.00');
  });

  test('settles only the named invoices, even if they take nothing, and only its own side', async () => {
    const {owner, invoice, pay, open, balance} = await books();
    const [old, named, cancelled] = [
      await invoice(100, {age: 9}),
      await invoice(50),
      await invoice(7),
    ];
    const bought = await invoice(80, {kind: 'purchase'});
    await owner.post(`/invoices/${cancelled.id}/cancel`);
    const invoiceIds = [named.id, cancelled.id, named.id];
    expect((await pay(70, {invoiceIds})).unappliedAmount).toBe('20.00');
    await pay(30, {kind: 'purchase'});
    expect(await open(old, named, bought)).toEqual([100, 0, 50]);
    expect(await balance()).toBe('30.00');
  });

  test('has shares that are undone only through it, or by cancelling their invoice', async () => {
    const {owner, invoice, pay, unapplied} = await books();
    const payment = await pay(60);
    const {id, payments} = await invoice(100);
    const codeOf = async (...call) => (await owner.attempt(...call)).body.code;
    expect(
      await codeOf('DELETE', `/invoices/${id}/payments/${payments[0].id}`),
    ).toBe('WRONG_STATE');
    expect(
      await codeOf('POST', `/invoices/${id}/payments`, {
        amount: 41,
        method: 'cash',
      }),
    ).toBe('OVERPAYMENT');
    expect(await owner.post(`/invoices/${id}/cancel`)).toMatchObject({
      status: 'cancelled',
      paidAmount: '0.00',
    });
    expect(await unapplied(payment)).toBe('60.00');
    await owner.delete(`/account-payments/${payment.id}`);
    expect(await codeOf('DELETE', `/account-payments/${payment.id}`)).toBe(
      'WRONG_STATE',
    );
  });

  test('with bad input names the field and changes nothing', async () => {
    const {owner, invoice, refusal, balance} = await books();
    const other = await booksOf(owner);
    const [own, foreign] = [await invoice(10), await other.invoice(10)];
    for (const [path, fields] of [
      ['amount', {amount: 0}],
      ['amount', {amount: '1.001'}],
      ['method', {method: 'return'}],
      ['date', {date: daysAgo(-1)}],
      ['dueDate', {method: 'cheque', dueDate: '2207-01-01'}],
      ['contactId', {contactId: own.id}],
      ['invoiceIds[1]', {invoiceIds: [own.id, foreign.id]}],
      ['invoiceIds[0]', {kind: 'purchase', invoiceIds: [own.id]}],
      ['orderId', {orderId: foreign.orderId}],
    ] as const)
      expect(Object.keys((await refusal(5, fields)).fields)).toEqual([path]);
    expect(await balance()).toBe('10.00');
    expect(await owner.list('account-payments')).toEqual([]);
  });

  test('keeps its contact from being deleted, and the currency from changing', async () => {
    const {owner, home, pay} = await books();
    await pay(5);
    expect(await owner.delete(home)).toEqual({outcome: 'archived'});
    const change = await owner.attempt(
      'PATCH',
      `/workspaces/${owner.workspace.id}`,
      {baseVersion: 1, currency: 'EUR'},
    );
    expect(change.status).toBe(422);
  });
});

describe('a deposit', () => {
  test('is kept for its order and the backorder, before older credit, and is then free', async () => {
    const {owner, order, deliver, bill, invoice, pay, refusal, unapplied} =
      await books();
    const placed = await order(100, {qty: 3});
    const deposit = await pay(350, {orderId: placed.id});
    expect((await invoice(40)).paidAmount).toBe('0.00');
    expect(await refusal(1, {refund: true})).toMatchObject({
      code: 'OVERPAYMENT',
      openAmount: '0.00',
    });
    const older = await pay(5, {date: daysAgo(5), keepAsCredit: true});

    const {backorderId} = await deliver(placed, 1);
    expect(await pdfText(owner, `/orders/${placed.id}/pdf`)).toMatch(
      /Paid ₺100.00\s+Still to pay ₺0.00/,
    );
    expect((await bill(placed)).status).toBe('paid');
    expect([await unapplied(deposit), await unapplied(older)]).toEqual([
      '250.00',
      '5.00',
    ]);

    const draft = await bill(await deliver({...placed, id: backorderId}), {
      issue: false,
    });
    expect((await invoice(40)).paidAmount).toBe('5.00');
    await owner.post(`/invoices/${draft.id}/issue`);
    expect((await invoice(20)).status).toBe('paid');

    await owner.post(`/invoices/${draft.id}/cancel`);
    expect(await unapplied(deposit)).toBe('230.00');
    expect((await invoice(20)).paidAmount).toBe('0.00');
  });

  test('is free once its order is cancelled or given to another contact', async () => {
    const {owner, order, deliver, bill, invoice, pay} = await books();
    const [cancelled, moved] = [await order(100), await order(100)];
    await pay(10, {orderId: cancelled.id});
    await pay(20, {orderId: moved.id});
    await owner.post(`/orders/${cancelled.id}/cancel`);
    await owner.patch(`/orders/${moved.id}`, {
      baseVersion: moved.version,
      contactId: (await owner.addContact()).id,
    });
    expect((await bill(await deliver(moved))).paidAmount).toBe('0.00');
    expect((await invoice(50)).paidAmount).toBe('30.00');
  });

  test('that arrives after the invoice was issued settles that invoice', async () => {
    const {invoice, pay, open} = await books();
    const [old, own] = [await invoice(50, {age: 5}), await invoice(50)];
    await pay(30, {orderId: own.orderId});
    expect(await open(old, own)).toEqual([50, 20]);
  });
});

test('a refund whose cheque bounces stands as an open item, due on its date', async () => {
  const {owner, pay, refusal, balance, unapplied, report} = await books();
  const cheque = await pay(500, {
    method: 'cheque',
    date: daysAgo(50),
    dueDate: daysAgo(-30),
  });
  expect((await refusal('500.01', {refund: true})).code).toBe('OVERPAYMENT');
  const refund = await pay(200, {refund: true, date: daysAgo(40)});
  expect(await report()).toMatchObject({customerCredit: '300.00'});

  await owner.delete(`/account-payments/${cheque.id}`);
  expect(await balance()).toBe('200.00');
  expect(await report()).toMatchObject({
    receivables: {'31-60': '200.00'},
    customerCredit: '0.00',
  });
  const cash = await pay(250);
  expect(cash.unappliedAmount).toBe('50.00');
  await owner.delete(`/account-payments/${refund.id}`);
  expect(await unapplied(cash)).toBe('250.00');
});

describe('an opening balance', () => {
  test('above 0 ages and is settled like an invoice, and a correction keeps what was paid', async () => {
    const {opening, invoice, pay, open, balance, unapplied, report} =
      await books();
    await opening(1000, {age: 100});
    await opening(1000, {age: 100});
    await opening(70, {kind: 'purchase'});
    expect(await report()).toMatchObject({
      salesByChannel: [],
      receivables: {'90+': '1000.00'},
      payables: {'0-30': '70.00'},
    });
    const later = await invoice(100);
    const payment = await pay(400);
    expect(await open(later)).toEqual([100]);
    expect((await opening(1200, {age: 100})).openAmount).toBe('800.00');
    await opening(300, {age: 100});
    expect(await unapplied(payment)).toBe('100.00');
    expect(await balance()).toBe('-70.00');
  });

  test('below 0 is credit, and 0 removes it', async () => {
    const {owner, home, opening, invoice, open, statement} = await books();
    const earlier = await invoice(30);
    const {id} = await opening(-100);
    const next = await invoice(80);
    await owner.post(`${home}/apply-credit`, {kind: 'sales'});
    expect(await open(earlier, next)).toEqual([10, 0]);
    expect(
      (await owner.attempt('DELETE', `/account-payments/${id}`)).status,
    ).toBe(404);
    await opening(0);
    expect(await open(earlier, next)).toEqual([30, 80]);
    expect((await statement()).entries).toHaveLength(2);
  });
});

test('what the walk-in customer pays too much stays with that sale until it is refunded', async () => {
  const {owner, contactId, invoice, pay, refusal, balance} = await books();
  const actor = {userId: null, name: 'Test', role: 'owner' as const};
  await server.platform.writer.write(
    {workspaceId: owner.workspace.id, actor},
    async ({records}) => {
      const [contact] = await records.get('contacts', [contactId]);
      records.put('contacts', {...contact, walkIn: true});
    },
  );
  const sale = await invoice(80);
  expect((await refusal(100)).fields).toHaveProperty('orderId');
  await pay(100, {invoiceIds: [sale.id]});
  const next = await invoice(50);
  expect(next.paidAmount).toBe('0.00');
  expect((await refusal(20, {refund: true, orderId: next.orderId})).code).toBe(
    'OVERPAYMENT',
  );
  await pay(20, {refund: true, orderId: sale.orderId});
  expect(await balance()).toBe('50.00');
});

test('a cheque on an invoice is an account payment, of at most what is open', async () => {
  const {owner, invoice} = await booksOf(await server.owner());
  const route = `/invoices/${(await invoice(100)).id}/payments`;
  const cheque = {amount: '60.00', method: 'cheque', dueDate: daysAgo(-30)};
  const {payments} = await owner.post(route, cheque);
  expect(
    await owner.get(`/account-payments/${payments[0].sourceId}`),
  ).toMatchObject(cheque);
  await expect(owner.post(route, cheque)).rejects.toThrow(/OVERPAYMENT/);
});
