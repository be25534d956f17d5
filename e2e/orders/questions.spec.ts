// Where a step would do more than its user has seen, the app asks first.
import {addDays} from '@erp/domain';
import {button, expect, field, inSheet, sheet, test} from '../support';
import {seriousFaults} from '../support/axe';
import {chooseFromMenu, expectStatus, expectStock, shop, shown} from './scene';

test('an oversold order: a cut is undone, and shipping asks about earlier orders and new shortages', async ({
  api,
  app,
}) => {
  const {small, mug, order} = await shop(api);
  const earlier = await order([[small, 3]], ['confirm']);
  const {id} = await order([
    [small, 10],
    [mug, 4],
  ]);
  await app.goto(`/orders/${id}`);
  await button(app, 'Confirm').click();
  await button(app, 'Cut to available').click();
  await expect(app.getByText('T-shirt (S): cut from 10 to 7')).toBeVisible();
  await button(app, 'Undo').click();
  await expect(shown(app, 'totals')).toContainText('₺1,392.00');
  await button(app, 'Confirm').click();
  await button(app, 'Confirm anyway').click();
  await expectStock(api, small, '10 / 13');

  await api.post('/stock-movements', {variantId: mug.id, countedQty: 0});
  await api.patch(`/contacts/${earlier.contactId}`, {
    baseVersion: 1,
    name: 'Ege',
  });
  await expect(shown(app, 'order')).toContainText('Ege');
  await button(app, 'Ship').click();
  await expect(sheet(app)).toContainText('Earlier orders hold these goods');
  await expect(sheet(app)).toContainText(earlier.number);
  expect(await seriousFaults(app, 'earlier orders')).toEqual([]);
  await inSheet(app, 'Ship anyway').click();
  await expect(shown(app, 'shortage')).toHaveText('MugWanted4On hand0Missing4');
  await inSheet(app, 'Ship anyway').click();
  await expectStatus(app, 'Shipped');
  await expectStock(api, mug, '-4 / 0');
});

test('ordering again takes the backorder, note and VAT rate too, and names what it cannot', async ({
  api,
  app,
}) => {
  const {customer, small, medium, mug} = await shop(api);
  const {id} = await api.addOrder(
    {
      contactId: customer.id,
      note: 'Back door',
      lines: [
        {variantId: small.id, qty: 5, vatRate: 10},
        {variantId: medium.id, qty: 4},
        {variantId: mug.id, qty: 1},
      ],
    },
    ['confirm'],
  );
  await api.post(`/orders/${id}/ship`, {
    lines: [{variantId: small.id, qty: 2}],
  });
  await api.delete(`/products/${mug.productId}`);
  await app.goto(`/orders/${id}`);
  await chooseFromMenu(app, 'Order again');
  await expect(sheet(app)).toContainText(/without these\?.*Mug/);
  expect(await seriousFaults(app, 'order again')).toEqual([]);
  await inSheet(app, 'Order the rest').click();
  await expect(field(app, 'Note')).toHaveValue('Back door');
  await expect(shown(app, 'live-total')).toHaveText('₺1,030.00');
});

test('a draft invoice follows its customer, and an early date is asked about', async ({
  api,
  app,
}) => {
  const {customer, small, order} = await shop(api);
  const last = await api.addInvoice({
    contactId: customer.id,
    lines: [{variantId: small.id, qty: 1}],
  });
  const shipped = await order([[small, 1]], ['confirm', 'ship']);
  const {id} = await api.post('/invoices', {orderId: shipped.id});
  await app.goto(`/invoices/${id}`);
  await api.patch(`/contacts/${customer.id}`, {baseVersion: 1, name: 'Ege'});
  await expect(button(app, /^Ege/)).toBeVisible();

  // On 1 January the day before is in another series, so only the order is named.
  const issueDate = addDays(last.issueDate, -1);
  await app.getByLabel('Issue date').fill(issueDate);
  await button(app, 'Issue invoice').click();
  await expect(sheet(app)).toContainText('That is before its order');
  expect(await seriousFaults(app, 'early date')).toEqual([]);
  await inSheet(app, 'Change the date').click();
  await button(app, 'Issue invoice').click();
  expect(await api.get(`/invoices/${id}`)).toMatchObject({status: 'draft'});
  await inSheet(app, 'Issue anyway').click();
  await expect
    .poll(() => api.get(`/invoices/${id}`))
    .toMatchObject({status: 'issued', issueDate, party: {name: 'Ege'}});
});
