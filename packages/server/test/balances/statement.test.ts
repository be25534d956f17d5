import {recordPayment} from '@erp/domain';
import {expect, test} from 'vitest';
import {accountFaults} from '../../src/operations/account-faults';
import {serverForFile} from '../support';
import {pdfText} from '../support/pdf';
import {booksOf, daysAgo} from './books';

const server = serverForFile();

async function history() {
  const books = await booksOf(await server.owner(), {name: 'Işık Tekstil'});
  const {owner, opening, invoice, pay} = books;
  await opening(500, {age: 60});
  const sold = await invoice(1000, {age: 40});
  for (const [amount, age] of [
    [50, 45],
    [100, 20],
  ])
    await owner.post(`/invoices/${sold.id}/payments`, {
      amount,
      method: 'cash',
      date: daysAgo(age),
    });
  await invoice(200, {kind: 'purchase', age: 15});
  const transfer = await pay(700, {date: daysAgo(10), reference: 'EFT-1'});
  await owner.delete(`/account-payments/${(await pay(9)).id}`);
  await owner.post(`/invoices/${(await invoice(9)).id}/cancel`);
  return {...books, sold, transfer};
}

test('a statement has each standing document once, and any period agrees with the whole', async () => {
  const {owner, home, statement, sold} = await history();
  const whole = await statement('from=&to=');
  expect(whole).toMatchObject({opening: '0.00', closing: '450.00'});
  expect(
    whole.entries.map(({type, amount, balance}) => [type, amount, balance]),
  ).toEqual([
    ['opening', '500.00', '500.00'],
    ['payment', '-50.00', '450.00'],
    ['invoice', '1000.00', '1450.00'],
    ['payment', '-100.00', '1350.00'],
    ['invoice', '-200.00', '1150.00'],
    ['payment', '-700.00', '450.00'],
  ]);
  expect(whole.entries[2]).toMatchObject({
    number: sold.number,
    date: daysAgo(40),
  });

  const days = [70, 60, 45, 42, 40, 30, 20, 10, 0].map(daysAgo);
  for (const from of days)
    for (const to of days.filter(day => day >= from))
      expect(await statement(`from=${from}&to=${to}`)).toEqual({
        opening:
          whole.entries.findLast(({date}) => date < from)?.balance ?? '0.00',
        closing:
          whole.entries.findLast(({date}) => date <= to)?.balance ?? '0.00',
        entries: whole.entries.filter(({date}) => date >= from && date <= to),
      });
  const backwards = await owner.attempt(
    'GET',
    `${home}/statement?from=${days[1]}&to=${days[0]}`,
  );
  expect(backwards.body.fields).toHaveProperty('to');
});

test('a payment that an earlier release dated in the future counts in the balance', async () => {
  const {owner, statement, sold} = await history();
  const actor = {userId: null, name: 'Test', role: 'owner' as const};
  await server.platform.writer.write(
    {workspaceId: owner.workspace.id, actor},
    unit =>
      recordPayment.run(
        {...unit, now: '2099-01-01T12:00:00.000Z'},
        {id: sold.id, amount: '50.00', method: 'cash'},
      ),
  );
  expect((await statement()).closing).toBe('400.00');
  expect(await statement(`from=${daysAgo(0)}&to=${daysAgo(0)}`)).toEqual({
    opening: '450.00',
    closing: '450.00',
    entries: [],
  });
});

test('the PDFs say in words who owes whom, and what a payment settled', async () => {
  const {owner, home, pay, transfer, sold} = await history();
  const text = await pdfText(
    owner,
    `${home}/statement/pdf?from=${daysAgo(30)}`,
  );
  expect(text).toContain('Brought forward 1,450.00 Dr');
  expect(text).toContain('Payment received · Bank · EFT-1 700.00 450.00 Dr');
  expect(text).toContain('Işık Tekstil owes Test Ltd ₺450.00.');
  await pay(500);
  expect(await pdfText(owner, `${home}/statement/pdf`, 'tr')).toContain(
    'Test Ltd, Işık Tekstil hesabına ₺50,00 borçludur.',
  );
  const receipt = await pdfText(owner, `/account-payments/${transfer.id}/pdf`);
  expect(receipt).toContain('Opening balance 500.00');
  expect(receipt).toContain(`${sold.number} 200.00`);
});

test('the check names a payment that is applied beyond its amount, or voided without its shares', async () => {
  const {owner, invoice, pay} = await booksOf(await server.owner());
  const payment = await pay(60);
  const sold = await invoice(100);
  const stored = await owner.get(`/account-payments/${payment.id}`);
  async function faultsWith(fields) {
    const faults = [];
    for await (const fault of accountFaults([sold, {...stored, ...fields}]))
      faults.push(fault);
    return faults.join('\n');
  }
  expect(await faultsWith({})).toBe('');
  expect(await faultsWith({amount: '50.00'})).toMatch(
    /payment of 50.00 .* has shares of 60.00\n.*closes at 50.00, but open items less credit are 40.00/,
  );
  expect(await faultsWith({voidedAt: stored.createdAt, shares: []})).toContain(
    `${sold.number} has a share that differs by 60.00`,
  );
});
