import {addDays, localMoment} from '@erp/domain';
import {attentionBand, goOffline, goOnline, textOn} from './offline/device';
import {chooseFromMenu, shop, shown} from './orders/scene';
import {button, expect, field, inSheet, sheet, test} from './support';

const today = localMoment(new Date(), 'Europe/Istanbul').date;

/** Invoices of 1,200.00, 600.00 and 300.00, which fell due 70, 40 and 0 days ago. */
async function debtor(api) {
  const scene = await shop(api, 100);
  const invoices = [];
  for (const [qty, age] of [
    [10, 70],
    [5, 40],
    [2.5, 0],
  ]) {
    const {id: orderId} = await scene.order(
      [[scene.small, qty]],
      ['confirm', 'ship'],
    );
    invoices.push(
      await api.post('/invoices', {
        orderId,
        issue: true,
        issueDate: addDays(today, -age),
      }),
    );
  }
  const home = `/contacts/${scene.customer.id}`;
  const balance = () =>
    expect.poll(async () => (await api.get(`${home}/statement`)).closing);
  return {...scene, invoices, home, balance};
}

async function book(page, opener: string, amount: string) {
  await button(page, opener).click();
  await field(sheet(page), 'Amount').fill(amount);
  await inSheet(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('one transfer pays three invoices in three taps, and its receipt can be voided', async ({
  app,
  api,
}) => {
  const {home, invoices, balance} = await debtor(api);
  await app.goto(home);
  await expect(shown(app, 'account')).toContainText('₺1,800.00 overdue');
  await button(app, 'Collect').click();
  await app.getByRole('radio', {name: 'Bank'}).click();
  await inSheet(app, 'Save').click();

  await expect(shown(app, 'balance')).toContainText('Nothing is owed');
  await expect(shown(app, 'statement-entry')).toHaveText([
    /Payment received · Bank-₺2,100.00.*Settled/,
    /₺300.00.*Owes you ₺2,100.00/,
    /₺600.00.*Owes you ₺1,800.00/,
    /₺1,200.00.*Owes you ₺1,200.00/,
  ]);
  await balance().toBe('0.00');

  await button(app, 'Statement as PDF').click();
  await inSheet(app, 'Show').click();
  await expect(app.locator('[role=document] canvas').first()).toBeVisible();
  await button(app, 'Back').click();

  await shown(app, 'statement-entry').last().click();
  await shown(app, 'payments')
    .getByRole('button', {name: /1,200.00/})
    .click();
  await expect(shown(app, 'entry-parts')).toContainText(
    `${invoices[2].number}₺300.00`,
  );
  await button(app, 'Void').click();
  await inSheet(app, 'Void payment').click();
  await balance().toBe('2100.00');
});

test('a cheque for a chosen invoice is taken offline, and a payment that came too late stays on the account', async ({
  app,
  api,
}) => {
  const {home, invoices, balance} = await debtor(api);
  await app.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.goto(home);
  await expect(shown(app, 'statement-entry')).toHaveCount(3);
  await goOffline(app);

  await button(app, 'Collect').click();
  await field(app, 'Amount').fill('700');
  await app.getByRole('radio', {name: 'Cheque'}).click();
  await app.getByLabel('Cheque’s due date').fill(addDays(today, 60));
  await field(app, 'Cheque number').fill('ZB 4471');
  await app.getByRole('checkbox', {name: invoices[0].number}).click();
  await app.getByRole('checkbox', {name: invoices[1].number}).click();
  await expect(sheet(app)).toContainText('₺100.00 stays as credit');
  await inSheet(app, 'Save').click();
  await button(app, 'Receipt').click();
  await button(app, 'Share receipt').click();
  await expect
    .poll(() => app.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /Deniz Market\nAmount: ₺700.00.*ZB 4471.*000002: ₺600.00\nLeft as credit: ₺100.00/s,
    );
  await button(app, 'Back').click();
  await button(app, /1 cheque to fall due/).click();
  await expect(shown(app, 'cheque')).toHaveText([/₺700.00.*ZB 4471/]);

  await app.goto(`/invoices/${invoices[2].id}`);
  await button(app, 'Record payment').click();
  await inSheet(app, 'Save payment').click();
  await expect(shown(app, 'payments')).toBeVisible();
  await api.post(`/invoices/${invoices[2].id}/payments`, {
    amount: 300,
    method: 'bank',
  });
  await app.context().setOffline(false);
  await attentionBand(app).click();
  await button(app, 'Keep it on the account').click();
  await balance().toBe('800.00');

  await app.goto(home);
  await expect(shown(app, 'credit')).toContainText('₺400.00');
  await button(app, 'Settle open items with it').click();
  await expect(shown(app, 'account')).toContainText('₺800.00 overdue');
});

test('a deposit shows on its order and invoice, and what is over is refunded', async ({
  app,
  api,
}) => {
  const {customer, small, order} = await shop(api);
  const {id} = await order([[small, 2]], ['confirm', 'ship']);
  await app.goto(`/orders/${id}`);
  await expect(shown(app, 'order-payments')).toBeVisible();
  await goOffline(app);
  await book(app, 'Take a deposit', '100');
  await expect(shown(app, 'order-left')).toContainText('₺140.00');
  await book(app, 'Take a deposit', '150');
  await goOnline(app);
  await button(app, 'Create invoice').click();
  await button(app, 'Issue invoice').click();
  await expect(shown(app, 'payments')).toContainText(/₺100.00.*₺140.00/);

  await app.goto(`/contacts/${customer.id}`);
  await expect(shown(app, 'balance')).toContainText('₺10.00You owe');
  await button(app, 'Refund').click();
  await field(app, 'Amount').fill('11');
  await inSheet(app, 'Save').click();
  await expect(sheet(app)).toContainText('Only ₺10.00 of credit');
  await field(app, 'Amount').fill('10');
  await inSheet(app, 'Save').click();
  await expect(shown(app, 'balance')).toContainText('Nothing is owed');
});

test('an opening balance ages with the invoices, and each level of who owes adds up', async ({
  app,
  api,
}) => {
  const {customer, invoices} = await debtor(api);
  const ada = await api.addContact({name: 'Ada Butik'});
  await app.goto(`/contacts/${ada.id}`);
  await chooseFromMenu(app, 'Opening balance');
  await field(app, 'Amount').fill('2500');
  await sheet(app).getByLabel('Date').fill(addDays(today, -45));
  await inSheet(app, 'Save').click();
  await expect(shown(app, 'balance')).toContainText('₺2,500.00Owes you');

  await app.goto('/reports');
  const bucket = shown(app, 'receivables').getByTestId('days-31-60');
  await expect(bucket).toContainText('₺3,100.00');
  await bucket.click();
  await expect(shown(app, 'open-total')).toHaveText('2 open items₺3,100.00');
  await expect(shown(app, 'owing-contact')).toHaveText([
    /Ada Butik₺2,500.00/,
    /Deniz Market₺600.00/,
  ]);
  await shown(app, 'owing-contact').last().click();
  await expect(shown(app, 'open-item')).toHaveText([
    /000002₺600.00.*40 days overdue/,
  ]);
  await shown(app, 'open-item').click();
  await expect(app).toHaveURL(`/invoices/${invoices[1].id}`);

  await app.goto(`/orders/edit?kind=sales&contactId=${customer.id}`);
  await expect(textOn(app, 'Owes you ₺2,100.00')).toBeVisible();
  await expect(textOn(app, '₺1,800.00 overdue')).toBeVisible();
});
