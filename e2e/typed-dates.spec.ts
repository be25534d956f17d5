import {shop} from './orders/scene';
import {button, expect, inSheet, sheet, test} from './support';

const UNFINISHED = /four-digit year/;
const lastYear = new Date().getFullYear() - 1;

test('a half-typed date is shown as such, and never becomes an order’s date', async ({
  api,
  app,
}) => {
  const {small, order} = await shop(api);
  const {id, date} = await order([[small, 1]]);
  await app.goto(`/orders/edit?id=${id}`);
  const input = app.getByLabel('Order date');
  await input.pressSequentially('122026');
  await expect(input).toHaveCSS('opacity', '1');
  await expect(app.getByText(UNFINISHED)).toBeVisible();
  await button(app, 'Confirm').click();
  await expect(app.getByText(/typed date was not taken/)).toBeVisible();
  await expect
    .poll(() => api.get(`/orders/${id}`))
    .toMatchObject({status: 'confirmed', date});
});

test('a form is not saved until its date is whole', async ({api, app}) => {
  const {customer, small} = await shop(api);
  const {id} = await api.addInvoice({
    contactId: customer.id,
    lines: [{variantId: small.id, qty: 1}],
  });
  await app.goto(`/invoices/${id}`);
  await button(app, 'Record payment').click();
  const input = sheet(app).locator('input[type=date]');
  await input.pressSequentially('010126');
  const save = inSheet(app, /^(Save|Record)/);
  await save.click();
  await expect(app.getByText(UNFINISHED)).toBeVisible();

  await input.pressSequentially(`1220${lastYear + 2}`);
  await expect(app.getByText(/Cannot be after/)).toBeVisible();
  await input.blur();
  await input.pressSequentially(`1220${lastYear}`);
  await expect(sheet(app).getByRole('alert')).toHaveCount(0);
  await save.click();
  await expect
    .poll(async () => (await api.get(`/invoices/${id}`)).payments)
    .toMatchObject([{date: `${lastYear}-12-20`}]);
});
