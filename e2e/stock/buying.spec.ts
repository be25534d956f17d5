import {goOffline, goOnline} from '../offline/device';
import {expectStatus, expectStock, scan, shop, shown} from '../orders/scene';
import {button, expect, field, inSheet, sheet, test} from '../support';

test('part of a purchase is received by scan while offline, and its cost reaches the reports', async ({
  api,
  app,
}) => {
  const {shirt, small, mug, order} = await shop(api, 0);
  await api.patch(`/products/${shirt.id}`, {baseVersion: 1, purchasePrice: 60});
  const supplier = await api.addContact({
    type: 'supplier',
    name: 'Ege Tekstil',
  });
  const lines = [{variantId: small.id, qty: 16, unitPrice: 90}];
  const {id} = await api.addOrder(
    {kind: 'purchase', contactId: supplier.id, lines},
    ['confirm'],
  );
  await app.goto(`/orders/${id}`);
  await button(app, 'Receive part').click();
  await goOffline(app);
  await app.getByRole('searchbox', {name: 'Scan to check off'}).click();
  await scan(app, mug.barcode);
  await expect(shown(app, 'scan-result')).toContainText('Wrong item');
  await scan(app, 'TS-S', '9*TS-S', '7*TS-S');
  await expect(shown(app, 'scan-result')).toContainText('Too many');
  await expect(field(app, 'Arrived: T-shirt (S)')).toHaveValue('10');
  await button(app, 'Receive these').click();
  await expectStatus(app, 'Received');
  await goOnline(app);
  await expectStock(api, small, '10 / 0');

  await order([[small, 4]], ['confirm', 'ship']);
  const tooLarge = await order([[small, 9]]);
  await app.goto(`/products/${shirt.id}`);
  await expect(shown(app, 'supply')).toContainText('6 incoming');
  await expect(shown(app, 'supply')).toContainText('Average cost: ₺90.00');
  await app.goto(`/orders/${tooLarge.id}`);
  await button(app, 'Confirm').click();
  await expect(shown(app, 'shortage')).toContainText('Missing3Incoming6');
  await app.goto('/reports');
  await expect(shown(app, 'stock-value')).toContainText(
    /₺540\.00.*or receipt: 20/,
  );
});

test('low stock becomes a draft for each supplier, offline, and is not suggested twice', async ({
  api,
  app,
}) => {
  const {shirt, small, mug, order} = await shop(api);
  await api.patch(`/products/${shirt.id}`, {baseVersion: 1, reorderLevel: 5});
  const ege = await api.addContact({type: 'supplier', name: 'Ege Tekstil'});
  const kil = await api.addContact({type: 'supplier', name: 'Kil Seramik'});
  const lines = [{variantId: small.id, qty: 2, unitPrice: 70}];
  await api.addOrder({kind: 'purchase', contactId: ege.id, lines}, ['confirm']);
  await order(
    [
      [small, 9],
      [mug, 18],
    ],
    ['confirm', 'ship'],
  );

  await app.goto('/products?filter=low');
  await expect(shown(app, 'product-card')).toContainText('11 available');
  await goOffline(app);
  await button(app, 'Reorder').click();
  await expect(shown(app, 'reorder-line').first()).toContainText(
    /1 available · 9 sold.*2 incoming/,
  );
  await expect(field(app, 'To order: T-shirt (S)')).toHaveValue('11');
  await expect(shown(app, 'reorder-sum')).toContainText('₺770.00');
  await field(app, 'To order: Mug').fill('24');
  await button(app, 'Choose a supplier').click();
  await inSheet(app, /Kil Seramik/).click();
  await expect(sheet(app)).toBeHidden();
  await button(app, 'Create 2 draft orders').click();
  await expect(button(app, /Kil Seramik.*Draft/)).toBeVisible();
  await app.goto('/reorder');
  await expect(app.getByText('Nothing needs ordering.')).toBeVisible();

  await goOnline(app);
  await expect
    .poll(async () =>
      (await api.list('orders')).filter(each => each.status === 'draft'),
    )
    .toMatchObject([
      {
        contactId: ege.id,
        lines: [{variantId: small.id, qty: '11', unitPrice: '70.00'}],
      },
      {contactId: kil.id, lines: [{variantId: mug.id, qty: '24'}]},
    ]);
});
