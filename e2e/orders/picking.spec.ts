import {button, DESKTOP, expect, field, test} from '../support';
import {expectStatus, scan, shop, shown} from './scene';

test.use({viewport: DESKTOP});

test('a scan never becomes a quantity, and the grid outlasts a switch and Back', async ({
  api,
  app,
}) => {
  const {shirt, small, medium, mug, order} = await shop(api);
  await api.patch(`/products/${shirt.id}`, {
    baseVersion: 1,
    variants: [small, {...medium, salePrice: '130'}],
  });
  const {id} = await order([[mug, 1]]);
  await app.goto(`/orders/${id}`);
  await button(app, 'Edit').click();
  const mugs = field(app, 'Quantity: Mug');
  await mugs.fill('3');
  await scan(app, mug.barcode);
  await expect(mugs).toHaveValue('4');
  await mugs.selectText();
  await scan(app, '5000000000009');
  await expect(shown(app, 'scan-result')).toContainText(
    'No product has the code',
  );
  await expect(mugs).toHaveValue('4');

  await shown(app, 'product-results')
    .getByRole('button', {name: 'T-shirt'})
    .click();
  await expect(shown(app, 'cell-price')).toHaveText(['₺130.00']);
  await field(app, 'S').fill('3');
  await field(app, 'M').fill('4');
  await app.screenshot({path: '/tmp/catalog-grid.png'});
  await app.evaluate(() => history.back());
  await button(app, 'Keep editing').click();
  await app.getByRole('radio', {name: 'One variant'}).click();
  await app.getByRole('radio', {name: 'S', exact: true}).click();
  await button(app, 'Add').click();
  await expect
    .poll(() => api.get(`/orders/${id}`))
    .toMatchObject({
      lines: [{qty: '4'}, {qty: '4'}, {qty: '4', unitPrice: '130.00'}],
    });
});

test('an archived variant is marked, asked about, and restored from its code', async ({
  api,
  app,
}) => {
  const {shirt, small, medium, order} = await shop(api);
  const {id} = await order([[medium, 1]]);
  await api.patch(`/products/${shirt.id}`, {baseVersion: 1, variants: [small]});
  await app.goto(`/orders/edit?id=${id}`);
  const line = shown(app, 'order-line');
  await expect(line).toContainText('Archived');
  await button(app, 'Confirm').click();
  const dialog = app.getByRole('dialog');
  await expect(dialog).toContainText('T-shirt (M)');
  await dialog.getByRole('button', {name: 'Cancel'}).click();

  await app.getByRole('searchbox', {name: 'Search or scan'}).click();
  await scan(app, medium.sku);
  await shown(app, 'scan-result')
    .getByRole('button', {name: 'Restore'})
    .click();
  await app.screenshot({path: '/tmp/catalog-archived.png'});
  await dialog.getByRole('button', {name: 'Restore'}).click();
  await expect(field(app, 'Quantity: T-shirt (M)')).toHaveValue('2');
  await expect(line).not.toContainText('Archived');
  await button(app, 'Confirm').click();
  await expectStatus(app, 'Confirmed');
});
