import {expect, test} from 'vitest';
import {accountantFiles, columns} from '../support/workbooks';
import {openFullShop} from './shop';

/** Trendyol invoices of 120.00, 240.00 and 360.00 to three shoppers, and one of Hepsiburada's. */
async function invoiced() {
  const {owner, trendyol, hepsiburada, sync} = await openFullShop();
  [1, 2, 3].forEach(qty =>
    trendyol.sell({
      lines: [{sku: 'TS-S', qty}],
      buyer: {id: qty},
      placedAt: Date.now() - 9000 + qty,
    }),
  );
  hepsiburada.sell({lines: [{sku: 'TS-M'}]});
  const invoices = [];
  for (const {id} of await sync()) {
    invoices.push(
      await owner.get(
        `/invoices/${(await owner.post(`/orders/${id}/dispatch`)).invoiceId}`,
      ),
    );
  }
  return {
    owner,
    trendyol,
    sync,
    invoices,
    pay: (paid, body) =>
      owner.post('/payouts', {
        marketplace: 'marketplaceA',
        invoiceIds: paid.map(({id}) => id),
        ...body,
      }),
    balances: () =>
      Promise.all(
        invoices.map(
          async ({contactId}) =>
            (await owner.get(`/contacts/${contactId}/statement`)).closing,
        ),
      ),
  };
}

test('a payout pays what is open on each invoice, and must add up to that', async () => {
  const {owner, invoices, pay, balances} = await invoiced();
  const [first, second, , other] = invoices;
  await owner.post('/returns', {
    invoiceId: second.id,
    lines: [{id: second.lines[0].id, qty: 1}],
  });
  const deductions = [
    {type: 'commission', amount: '36.00'},
    {type: 'cargo', amount: '49.90'},
  ];
  await expect(
    pay([first, second], {amount: '154.11', deductions}),
  ).rejects.toThrow(/leave .*154\.10/);
  await expect(pay([first, other], {amount: 240})).rejects.toThrow(
    /nothing open with Trendyol/,
  );
  expect(await balances()).toEqual(['120.00', '120.00', '360.00', '120.00']);

  const payout = await pay([first, second, second], {
    amount: '154.10',
    deductions,
  });
  expect(payout.invoices.map(({amount}) => amount)).toEqual([
    '120.00',
    '120.00',
  ]);
  expect(await balances()).toEqual(['0.00', '0.00', '360.00', '120.00']);
  expect(await owner.get(`/invoices/${first.id}`)).toMatchObject({
    status: 'paid',
    payments: [{method: 'marketplace', amount: '120.00'}],
  });
  await expect(pay([first], {amount: 0})).rejects.toThrow(/nothing open/);
});

test('a return after the payout comes off the next one, and only whole payouts are voided', async () => {
  const {
    owner,
    invoices: [first, second],
    pay,
    balances,
  } = await invoiced();
  await pay([first], {amount: 120});
  const returned = await owner.post('/returns', {
    invoiceId: first.id,
    lines: [{id: first.lines[0].id, qty: 1}],
  });
  const before = await balances();
  expect(before.slice(0, 2)).toEqual(['-120.00', '240.00']);
  const payout = await pay([second], {amount: 120, returnIds: [returned.id]});
  expect((await balances()).slice(0, 2)).toEqual(['0.00', '0.00']);

  for (const part of [
    `/invoices/${second.id}/payments/${payout.id}`,
    `/account-payments/${payout.refunds[0].id}`,
  ]) {
    await expect(owner.delete(part)).rejects.toThrow(
      /part of a marketplace’s payout/,
    );
  }
  await owner.delete(`/payouts/${payout.id}`);
  expect(await balances()).toEqual(before);
});

test('a shopper’s credit waits for a payout, and the accountant sees what that kept back', async () => {
  const {
    owner,
    trendyol,
    sync,
    invoices: [first],
    pay,
  } = await invoiced();
  await pay([first], {
    amount: 100,
    deductions: [{type: 'commission', amount: 20}],
  });
  const returned = await owner.post('/returns', {
    invoiceId: first.id,
    lines: [{id: first.lines[0].id, qty: 1}],
  });
  trendyol.sell({lines: [{sku: 'TS-M', qty: 2}], buyer: {id: 1}});
  const again = await owner.post(
    `/orders/${(await sync()).at(-1).id}/dispatch`,
  );
  expect(again.contactId).toBe(first.contactId);
  await pay([{id: again.invoiceId}], {amount: 120, returnIds: [returned.id]});

  const files = await accountantFiles(
    owner,
    `from=${first.issueDate}&to=2099-01-01`,
  );
  expect(
    (
      await columns(files['payments.xlsx'], 'Type', 'Money in', 'Money out')
    ).sort(),
  ).toEqual([
    'Commission - 20',
    'From a customer 120 -',
    'From a customer 240 -',
    'Refund to a customer - 120',
  ]);
});
