import {expect, test} from 'vitest';
import {serverForFile} from '../support';
import {dealerOn} from './shop';

const server = serverForFile();

test('the balance, confirmed and shipped orders and this order may reach the limit, but not pass it', async () => {
  const {owner, contact, line, order, step, stock} = await dealerOn(server, {
    creditLimit: 600,
  });
  const invoice = await owner.addInvoice({
    contactId: contact.id,
    lines: [line(1)],
  });
  await order([line(1)], ['confirm']);
  await order([line(1)], ['confirm', 'ship']);
  // Its invoice is a draft, so it is in no balance yet.
  await owner.post('/invoices', {
    orderId: (await order([line(1)], ['confirm', 'ship'])).id,
  });
  await order([line(1)], ['confirm', 'cancel']);
  await order([line(9)]);
  await order([line(9, {unitPrice: 100})], ['confirm'], 'purchase');

  const before = await stock();
  const sale = await order([line(1, {unitPrice: '100.01'})]);
  expect(await step(sale, 'confirm')).toEqual({
    status: 422,
    body: {
      code: 'CREDIT_LIMIT',
      message:
        '₺0.01 over the credit limit of ₺600.00. Balance ₺120.00, open orders ₺360.00, this order ₺120.01',
      credit: {
        limit: '600.00',
        balance: '120.00',
        openOrders: '360.00',
        order: '120.01',
        excess: '0.01',
      },
      canOverride: true,
    },
  });
  expect(await stock()).toEqual(before);
  await owner.post(`/invoices/${invoice.id}/payments`, {
    amount: '0.01',
    method: 'cash',
  });
  const {body} = await step(sale, 'confirm', {overrideCredit: true});
  expect(body.status).toBe('confirmed');
  expect(body.timeline.at(-1).overrideCredit).toBeUndefined();
});

test('a limit of 0 sells only what is paid ahead', async () => {
  const {owner, contact, line, order, step} = await dealerOn(server, {
    creditLimit: 0,
  });
  const sale = await order([line(1)]);
  expect((await step(sale, 'confirm')).body.code).toBe('CREDIT_LIMIT');
  await owner.post('/account-payments', {
    contactId: contact.id,
    kind: 'sales',
    amount: 120,
    method: 'cash',
  });
  expect((await step(sale, 'confirm')).status).toBe(200);
});

test('only an owner sets or overrides it, for the excess that they saw, and the timeline says so', async () => {
  const {owner, line, order, step, editContact} = await dealerOn(server, {
    creditLimit: 100,
  });
  const seller = await owner.addMember('sales');
  expect((await editContact({creditLimit: null}, seller)).status).toBe(403);
  expect(
    (await editContact({creditLimit: '100', discountPct: 0}, seller)).status,
  ).toBe(200);
  expect(
    (
      await seller.attempt('POST', '/contacts', {
        type: 'customer',
        name: 'A',
        creditLimit: 5,
      })
    ).status,
  ).toBe(403);

  const sale = await order([line(1)]);
  expect(
    (await step(sale, 'confirm', {override: true}, seller)).body,
  ).toMatchObject({code: 'CREDIT_LIMIT', canOverride: false});
  expect(
    (await step(sale, 'confirm', {overrideCredit: true}, seller)).status,
  ).toBe(403);
  expect(
    (
      await step(sale, 'confirm', {
        overrideCredit: true,
        acceptedExcess: '19.99',
      })
    ).body.code,
  ).toBe('CREDIT_LIMIT');
  const {body} = await step(sale, 'confirm', {overrideCredit: true});
  expect(body.timeline.at(-1)).toMatchObject({
    type: 'confirmed',
    overrideCredit: true,
  });
  expect(body.overridden).toBe(false);
});

test('a confirmed order passes the same check when it grows or moves to the customer, and none when it shrinks', async () => {
  const {owner, contact, line, order, edit} = await dealerOn(server, {
    creditLimit: 200,
  });
  const sale = await order([line(1)], ['confirm']);
  expect((await edit(sale, {lines: [line(3)]})).body.credit).toMatchObject({
    openOrders: '0.00',
    excess: '160.00',
  });
  const {body: larger} = await edit(sale, {
    lines: [line(3)],
    overrideCredit: true,
  });
  expect(larger.timeline.at(-1)).toMatchObject({
    type: 'edited',
    overrideCredit: true,
  });
  expect((await edit(larger, {lines: [line(2)]})).status).toBe(200);
  const others = await owner.addOrder(
    {contactId: (await owner.addContact()).id, lines: [line(1)]},
    ['confirm'],
  );
  expect((await edit(others, {contactId: contact.id})).body.code).toBe(
    'CREDIT_LIMIT',
  );
});

test('of two orders that are confirmed at once, only the one that fits passes', async () => {
  const {line, order, step} = await dealerOn(server, {creditLimit: 200});
  const drafts = [await order([line(1)]), await order([line(1)])];
  const replies = await Promise.all(
    drafts.map(draft => step(draft, 'confirm')),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
});
