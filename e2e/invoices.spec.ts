import {addDays} from '@erp/domain';
import {expect, test} from './support';

const button = (page, name) => page.getByRole('button', {name});
const summary = page => page.getByTestId('invoice-summary');

async function addSale(api, line = {}, contact = {}) {
  const {id: contactId} = await api.addContact(contact);
  const {variants} = await api.addProduct({sku: crypto.randomUUID()});
  const lines = [{variantId: variants[0].id, qty: 3, discountPct: 10, ...line}];
  return api.addOrder({contactId, lines}, ['confirm', 'ship']);
}

async function addInvoice(api, line = {}) {
  const {id: orderId} = await addSale(api, line);
  return api.post('/invoices', {orderId, issue: true});
}

async function pay(page, amount?: string) {
  // The button rests for a moment after a sheet closes, and a click waits for that only if it starts later.
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Record payment').click();
  if (amount) await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
  await button(page, 'Save payment').click();
}

const onServer = (api, {id}) => expect.poll(() => api.get(`/invoices/${id}`));

test('acceptance check 7: a payment of 100 on 324.00 leaves 224.00 open, and 300 more is refused', async ({
  app,
  api,
}) => {
  const invoice = await addInvoice(api);
  await app.goto(`/invoices/${invoice.id}`);
  await expect(summary(app)).toContainText('Open₺324.00');
  await expect(app.getByTestId('invoice-line')).toContainText(
    '3 pcs × ₺100.00 · 10% off',
  );

  await pay(app, '100');
  await expect(summary(app)).toContainText('Open₺224.00');
  await expect(summary(app)).toContainText('Partially paid');

  await pay(app, '300');
  await expect(app.getByText('Only ₺224.00 is still open')).toBeVisible();
  await button(app, 'Close').click();
  await button(app, 'Discard').click();
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await expect(summary(app)).toContainText('Open₺224.00');
  await onServer(api, invoice).toMatchObject({
    status: 'partially_paid',
    paidAmount: '100.00',
    payments: [{amount: '100.00', method: 'cash'}],
  });
});

test('a payment is voided with a trace, and only then can the invoice be cancelled', async ({
  app,
  api,
}) => {
  const invoice = await addInvoice(api);
  await app.goto(`/invoices/${invoice.id}`);
  await pay(app);
  await expect(summary(app)).toContainText('Total₺324.00Paid');
  await expect(button(app, 'Record payment')).toBeHidden();

  await button(app, 'More actions').click();
  await expect(button(app, /Cancel invoice.*Void its payments/)).toBeDisabled();
  await button(app, 'Close').click();

  await button(app, 'Void the payment of ₺324.00').click();
  await button(app, 'Void payment').click();
  await expect(summary(app)).toContainText('Open₺324.00Issued');
  await expect(app.getByTestId('payments')).toContainText(
    'Voided by Ayşe Yılmaz',
  );

  await button(app, 'More actions').click();
  await button(app, 'Cancel invoice').click();
  await app
    .getByRole('dialog', {name: 'Cancel this invoice?'})
    .getByRole('button', {name: 'Cancel invoice'})
    .click();
  await expect(summary(app)).toContainText('Cancelled');
  await onServer(api, invoice).toMatchObject({status: 'cancelled'});
  await button(app, invoice.orderNumber).click();
  await expect(button(app, 'Create invoice')).toBeVisible();
});

test('a draft is issued on a chosen date, which needs a connection', async ({
  app,
  api,
}) => {
  const order = await addSale(api, {}, {paymentTermsDays: 30});
  const draft = await api.post('/invoices', {orderId: order.id});
  await app.goto(`/invoices/${draft.id}`);
  await expect(summary(app)).toContainText('Draft');

  await app.context().setOffline(true);
  await expect(app.getByText('Needs a connection')).toBeVisible();
  await expect(button(app, 'Issue invoice')).toBeDisabled();
  await app.context().setOffline(false);

  const issueDate = addDays(order.date, -40);
  await app.getByLabel('Issue date').fill(issueDate);
  await button(app, 'Issue invoice').click();
  await button(app, 'Issue anyway').click();
  const number = `INV-${issueDate.slice(0, 4)}-000001`;
  await expect(app.getByRole('heading', {name: number})).toBeVisible();
  await expect(summary(app)).toContainText('10 days overdue');

  await app.goto('/invoices?filter=overdue');
  await expect(button(app, number)).toBeVisible();
  await app.getByRole('radio', {name: 'Draft'}).click();
  await expect(app.getByText('Nothing matches')).toBeVisible();
});

test('field case 12: both invoices end paid, offline too, and leave the unpaid card', async ({
  app,
  api,
}) => {
  const a = await addInvoice(api, {qty: 1, unitPrice: '10.01', discountPct: 0});
  const b = await addInvoice(api, {unitPrice: '33.33', discountPct: 0});
  const unpaid = app.getByTestId('unpaid-invoices');
  await expect(unpaid).toContainText('₺132.00');
  await app.context().setOffline(true);
  await unpaid.click();

  await button(app, a.number).click();
  await pay(app, '12.01');
  await expect(summary(app)).toContainText('Total₺12.01Paid');
  await button(app, 'Back').click();
  await button(app, b.number).click();
  await pay(app, '100.00');
  await pay(app, '19,99');
  await expect(summary(app)).toContainText('Total₺119.99Paid');
  await button(app, 'Back').click();
  await expect(app.getByText('Nothing is waiting to be paid.')).toBeVisible();
  await button(app, 'Back').click();
  await expect(unpaid).toContainText('₺0.00');

  await app.context().setOffline(false);
  await onServer(api, a).toMatchObject({status: 'paid', paidAmount: '12.01'});
  await onServer(api, b).toMatchObject({status: 'paid', paidAmount: '119.99'});
});

test('purchasing staff buy from a supplier, receive the goods and pay', async ({
  api,
  openDevice,
}) => {
  await api.addContact({type: 'supplier', name: 'Öz Kumaş'});
  const product = await api.addProduct({purchasePrice: '40'});
  const page = await openDevice(await api.addMember('purchasing'));

  await page.getByRole('tab', {name: 'Contacts'}).click();
  await page.getByRole('radio', {name: 'Suppliers'}).click();
  await button(page, 'Öz Kumaş').click();
  await button(page, 'New purchase order').click();
  const search = page.getByRole('searchbox', {
    name: 'Search or scan a product',
  });
  await search.fill('5*TS-S');
  await search.press('Enter');
  await button(page, 'Confirm').click();
  await button(page, /^Receive(?! part)/).click();
  await button(page, 'Create invoice').click();

  await page.getByRole('textbox', {name: 'Supplier’s number'}).fill('OZK-77');
  await button(page, 'Issue invoice').click();
  await expect(
    page.getByRole('heading', {name: /^PINV-\d{4}-000001$/}),
  ).toBeVisible();
  await expect(summary(page)).toContainText('Open₺240.00');
  await button(page, 'Öz Kumaş').click();
  await expect(page.getByTestId('balance').last()).toContainText(
    '₺240.00You owe',
  );
  await button(page, 'Back').click();

  await button(page, 'Record payment').click();
  await page.getByRole('radio', {name: 'Bank'}).click();
  await button(page, 'Save payment').click();
  await expect
    .poll(() => api.list('invoices'))
    .toMatchObject([
      {
        kind: 'purchase',
        status: 'paid',
        supplierNumber: 'OZK-77',
        payments: [{amount: '240.00', method: 'bank'}],
      },
    ]);
  expect(await api.stockOf(product.variants[0])).toBe('15 / 0');
});

test('purchasing staff read a sales invoice and cannot act on it', async ({
  api,
  openDevice,
}) => {
  const invoice = await addInvoice(api);
  await api.post(`/invoices/${invoice.id}/payments`, {
    amount: 1,
    method: 'cash',
  });
  const page = await openDevice(await api.addMember('purchasing'));
  await page.goto(`${api.serverUrl}/invoices/${invoice.id}`);
  await expect(summary(page)).toContainText('Open₺323.00');
  await expect(button(page, /Record payment|Void|More actions/)).toHaveCount(0);
});
