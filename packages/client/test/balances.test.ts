import {AGEING_BUCKETS, sumOf, toAmount} from '@erp/domain';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {booksOf, daysAgo} from '../../server/test/balances/books';
import {
  contactAccount,
  contactSums,
  openItemSums,
  owingContacts,
  statementEntries,
} from '../src';
import {deviceOf, expectSettled, serverForFile} from './support';

const server = serverForFile();
const books = async () => booksOf(await server.owner());

async function takeRemedy(device, title: string) {
  await device.sync();
  const {outbox} = device.store;
  const [change] = await outbox.refused();
  const {declared} = await outbox.remediesFor(change);
  expect(declared.map(remedy => remedy.title.en)).toEqual([title]);
  await outbox.retry(change.id, declared[0].corrections);
}

test('two sellers who collect from one customer offline both have their payments', async () => {
  const {owner, invoice, payment, open, balance} = await books();
  const invoices = [await invoice(1200, {age: 2}), await invoice(600)];
  const sellers = [
    await deviceOf(owner),
    await deviceOf(await owner.addMember('sales')),
  ];
  for (const seller of sellers) {
    seller.api.setOffline(true);
    await seller.run('recordAccountPayment', payment(1000));
    expect((await seller.record('invoices', invoices[0].id)).paidAmount).toBe(
      '1000.00',
    );
  }
  for (const seller of sellers) {
    seller.api.setOffline(false);
    await seller.sync();
  }
  for (const seller of sellers) await expectSettled(seller, owner);
  expect(await owner.list('account-payments')).toMatchObject([
    {amount: '1000.00', unappliedAmount: '0.00'},
    {amount: '1000.00', unappliedAmount: '200.00'},
  ]);
  expect(await open(...invoices)).toEqual([0, 0]);
  expect(await balance()).toBe('-200.00');
});

test.each([
  ['paid', 'payments', {amount: 70, method: 'bank'}, '-60.00'],
  ['cancelled', 'cancel', {}, '-90.00'],
])(
  'money taken for an invoice that a colleague has %s stays on the account, and holds up no other',
  async (_, step, body, closing) => {
    const {owner, invoice, payment, balance} = await books();
    const {id} = await invoice(100);
    const device = await deviceOf(owner);
    await device.run('recordPayment', {id, amount: '80', method: 'cash'});
    await device.run('recordAccountPayment', payment(10));
    await owner.post(`/invoices/${id}/${step}`, body);
    await device.sync();
    expect(await device.outline()).toEqual(['recordPayment: refused']);
    await takeRemedy(device, 'Keep it on the account');
    await expectSettled(device, owner);
    expect(await balance()).toBe(closing);
  },
);

test('a refund whose credit a colleague has used is booked as an open item', async () => {
  const {owner, invoice, pay, payment, report} = await books();
  await pay(100);
  const device = await deviceOf(owner);
  await device.run('recordAccountPayment', payment(100, {refund: true}));
  await invoice(70);
  await takeRemedy(device, 'Record it as paid out');
  await expectSettled(device, owner);
  expect(await report()).toMatchObject({
    receivables: {'0-30': '70.00'},
    customerCredit: '0.00',
  });
});

test('a deposit outlives the refused order that is discarded', async () => {
  const {owner, home, contactId, payment, balance} = await books();
  const device = await deviceOf(owner);
  const {id: orderId} = await device.run('createOrder', {
    kind: 'sales',
    contactId,
  });
  await device.run('recordAccountPayment', payment(50, {orderId}));
  await owner.patch(home, {baseVersion: 1, archived: true});
  await device.sync();
  await device.store.outbox.discard((await device.queue())[0].id);
  await takeRemedy(device, 'Keep it on the account');
  await expectSettled(device, owner);
  expect(await balance()).toBe('-50.00');
});

test('a device has the server’s statement page by page, and its ageing at every level', async () => {
  const own = await books();
  const {owner, contactId} = own;
  const other = await booksOf(owner);
  for (const age of [0, 30, 31, 60, 61, 90, 91]) {
    const {id} = await own.invoice(100 + age, {age});
    await owner.post(`/invoices/${id}/payments`, {
      amount: 5,
      method: 'cash',
      date: daysAgo(30),
    });
    await own.pay(3, {date: daysAgo(age)});
  }
  await other.opening(40, {age: 61});
  await own.pay(7, {keepAsCredit: true});
  await own.pay(11, {orderId: (await own.order(50)).id});
  const {store} = await deviceOf(owner);
  const today = daysAgo(0);

  const {entries, closing} = await own.statement();
  const pages = range(0, 28, 4).map(offset =>
    store.read(statementEntries, {contactId, limit: 4, offset}),
  );
  expect((await Promise.all(pages)).flat()).toEqual(entries.reverse());
  expect(await store.read(contactAccount, {contactId, today})).toMatchObject({
    balance: closing,
    sales: {
      open: '1007.00',
      overdue: '915.00',
      freeCredit: '7.00',
      deposits: '11.00',
    },
  });
  expect((await store.read(contactSums, {})).total).toBe('1029.00');

  const {receivables} = await own.report();
  for (const bucket of AGEING_BUCKETS) {
    const filter = {kind: 'sales' as const, bucket, today};
    const contacts = await store.read(owingContacts, {
      ...filter,
      limit: 9,
      offset: 0,
    });
    expect(toAmount(sumOf(contacts.map(each => each.total)))).toBe(
      receivables[bucket],
    );
    for (const {id, count, total} of contacts)
      expect(
        await store.read(openItemSums, {...filter, contactId: id}),
      ).toEqual({count, total});
  }
});
