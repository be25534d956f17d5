import {addOption} from './catalog/support';
import {expectStatus, shown} from './orders/scene';
import {ApiUser, button, expect, field, signUp, test} from './support';

test('a newcomer gets from registering to an issued invoice, and a killed server keeps it all', async ({
  page,
  server,
  openDevice,
}) => {
  test.slow();
  const email = await signUp(page);
  const tab = (name: string) => page.getByRole('tab', {name}).click();

  await tab('Contacts');
  await button(page, 'New customer').last().click();
  await field(page, 'Name').fill('Deniz Market');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Deniz Market'})).toBeVisible();
  await button(page, 'Back').click();

  await tab('Products');
  await button(page, 'New product').last().click();
  await field(page, 'Name').fill('Shirt');
  await field(page, 'Sale price').fill('100');
  await addOption(page, 'Size', 'S, M');
  await field(page, 'Opening stock: S').fill('10');
  await field(page, 'Opening stock: M').fill('10');
  await button(page, 'Save').click();
  await expect(
    button(page, 'M: 10 on hand, 0 reserved, 10 available'),
  ).toBeVisible();
  await button(page, 'Back').click();

  await tab('Orders');
  await button(page, 'New sales order').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Deniz Market'})
    .click();
  await page.getByRole('searchbox', {name: 'Search or scan'}).fill('shi');
  await shown(page, 'product-results')
    .getByRole('button', {name: 'Shirt'})
    .click();
  await page.getByRole('radio', {name: 'M', exact: true}).click();
  await field(page, 'Quantity').fill('3');
  await button(page, 'Add').click();
  await field(page, 'Discount: Shirt (M)').fill('10');
  await expect(shown(page, 'live-total')).toContainText('324.00');
  await button(page, 'Confirm').click();
  await expectStatus(page, 'Confirmed');
  await button(page, 'Ship').click();
  await button(page, 'Create invoice').click();
  await button(page, 'Issue invoice').click();
  const number = /INV-\d{4}-000001/;
  await expect(page.getByRole('heading', {name: number})).toBeVisible();

  await server.stop('SIGKILL');
  await server.start();

  // A new device, so that nothing can come from the first one's cache.
  const user = Object.assign(new ApiUser(server.url), {email});
  const other = await openDevice(user);
  await other.getByRole('tab', {name: 'Products'}).click();
  await other.getByRole('button', {name: 'Shirt'}).click();
  await expect(
    button(other, 'M: 7 on hand, 0 reserved, 7 available'),
  ).toBeVisible();
  await button(other, 'Back').click();
  await other.getByRole('tab', {name: 'Orders'}).click();
  await shown(other, 'orders')
    .getByRole('button', {name: 'Deniz Market'})
    .click();
  await expectStatus(other, 'Invoiced');
  await expect(shown(other, 'totals')).toContainText('324.00');
  await expect(other.getByRole('button', {name: number})).toBeVisible();
});
