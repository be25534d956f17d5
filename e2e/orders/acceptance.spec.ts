import {button, expect, field, test} from '../support';
import {addPlain, expectStatus, expectStock, scan, shop, shown} from './scene';

test('acceptance check 4: 3 × 100 at 10% off and 20% VAT is 270.00 + 54.00 = 324.00', async ({
  api,
  app,
}) => {
  await shop(api);
  await app.goto('/orders');
  await button(app, 'New sales order').click();
  await app.getByRole('button', {name: 'Deniz Market'}).click();
  await app.getByRole('searchbox', {name: 'Search or scan'}).fill('shirt');
  await app.getByRole('button', {name: 'T-shirt'}).click();
  await app.getByRole('radio', {name: 'M', exact: true}).click();
  await button(app, 'Add').click();
  await field(app, 'Quantity: T-shirt (M)').fill('3');
  await field(app, 'Discount: T-shirt (M)').fill('10');

  await expect(shown(app, 'live-breakdown')).toHaveText(
    'Net ₺270.00VAT 20% ₺54.00',
  );
  await expect(shown(app, 'live-total')).toHaveText('₺324.00');
  await expect
    .poll(() => api.list('orders'))
    .toMatchObject([
      {
        status: 'draft',
        subtotal: '270.00',
        vatTotal: '54.00',
        grandTotal: '324.00',
      },
    ]);
});

test('acceptance check 5: confirming reserves 3, and shipping leaves 7 with a sale movement', async ({
  api,
  app,
}) => {
  const {small, order} = await shop(api);
  await app.goto(`/orders/${(await order([[small, 3]])).id}`);

  await button(app, 'Confirm').click();
  await expectStatus(app, 'Confirmed');
  await expectStock(api, small, '10 / 3');

  await button(app, 'Ship').click();
  await expectStatus(app, 'Shipped');
  await expectStock(api, small, '7 / 0');
  const {items} = await api.get(`/stock-movements?variantId=${small.id}`);
  expect(items.filter(movement => !movement.opening)).toMatchObject([
    {qty: '-3', reason: 'sale'},
  ]);
});

test('acceptance check 6: 5 of an available 2 is refused to a viewer and to purchasing, and an owner may override', async ({
  api,
  app,
  openDevice,
}) => {
  const {small, order} = await shop(api, 2);
  const url = `${api.serverUrl}/orders/${(await order([[small, 5]])).id}`;

  const viewer = await openDevice(await api.addMember('viewer'));
  await viewer.goto(url);
  await expectStatus(viewer, 'Draft');
  await expect(button(viewer, 'Confirm')).toHaveCount(0);
  await viewer.close();

  const buyer = await openDevice(await api.addMember('purchasing'));
  await buyer.goto(url);
  await button(buyer, 'Confirm').click();
  await expect(shown(buyer, 'shortage')).toHaveText(
    'T-shirt (S)Wanted5Available2Missing3',
  );
  await expect(buyer.getByRole('alert')).toContainText(
    'Only owners and sales staff',
  );
  await expect(button(buyer, 'Confirm anyway')).toHaveCount(0);
  await expectStock(api, small, '2 / 0');
  await buyer.close();

  await app.goto(url);
  await button(app, 'Confirm').click();
  await button(app, 'Confirm anyway').click();
  await expectStatus(app, 'Confirmed');
  await expectStock(api, small, '2 / 5');
  await app.getByRole('button', {name: 'Timeline'}).click();
  await expect(shown(app, 'timeline')).toContainText(
    'ConfirmedStock shortage overriddenAyşe Yılmaz',
  );
});

test('three scanned items become an issued invoice in at most 10 taps', async ({
  api,
  app,
}) => {
  await shop(api);
  await addPlain(api, 'Towel', '8690000000029');
  await app.goto('/orders');
  await app.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });

  await button(app, 'New sales order').click();
  await app.getByRole('button', {name: 'Deniz Market'}).click();
  await button(app, 'Scan products').click();
  await expect(field(app, 'Type or scan a code')).toBeFocused();
  await scan(app, '8690000000012', '8690000000029', 'TS-M');
  await expect(shown(app, 'scan-total')).toHaveText('₺288.00');
  for (const step of [
    'Done',
    'Confirm',
    'Ship',
    'Create invoice',
    'Issue invoice',
  ])
    await button(app, step).click();

  await expect(
    app.getByRole('heading', {name: /^INV-\d{4}-000001$/}),
  ).toBeVisible();
  const taps = await app.evaluate(() => globalThis.taps);
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(10);
  expect(await api.list('invoices')).toMatchObject([
    {status: 'issued', grandTotal: '288.00'},
  ]);
});

test.describe('in Turkish', () => {
  test.use({locale: 'tr-TR'});

  test('field case 13: a keypad with only a comma', async ({api, app}) => {
    const {order} = await shop(api);
    const tea = await addPlain(api, 'Tea', '8690000000029', {
      unit: 'kg',
      salePrice: '40',
    });
    const {id} = await order([[tea, 1]]);
    await app.goto(`/orders/edit?id=${id}`);
    const quantity = field(app, 'Miktar: Tea');
    const total = shown(app, 'live-total');

    await quantity.fill('2,');
    await expect(total).toHaveText('₺96,00');
    await expect
      .poll(() => api.get(`/orders/${id}`))
      .toMatchObject({grandTotal: '96.00'});
    await expect(quantity).toHaveValue('2,');

    await quantity.fill('1,2,3');
    await expect(app.getByRole('alert')).toHaveText('Miktar: Sayı olmalı');
    await expect(total).toHaveText('₺96,00');
    await button(app, 'Onayla').click();
    await expect(app.getByText('Önce şu kalemi düzeltin: Tea')).toBeVisible();

    await quantity.fill('1.250');
    await expect(total).toHaveText('₺60.000,00');
    await quantity.fill('2.5');
    await expect(total).toHaveText('₺120,00');

    await quantity.fill('2,5');
    await field(app, 'Birim fiyat: Tea').fill('1.249,90');
    await field(app, 'İskonto: Tea').fill('12,5');
    await expect(shown(app, 'live-breakdown')).toHaveText(
      'Net ₺2.734,16KDV %20 ₺546,83',
    );
    await expect(total).toHaveText('₺3.280,99');
    const typed = {
      lines: [{qty: '2.5', unitPrice: '1249.90', discountPct: 12.5}],
      grandTotal: '3280.99',
    };
    await expect.poll(() => api.get(`/orders/${id}`)).toMatchObject(typed);

    await app.goto('/settings');
    await app.getByRole('radio', {name: 'English'}).click();
    await app.goto(`/orders/edit?id=${id}`);
    await field(app, 'Note').fill('Saved again');
    await expect
      .poll(() => api.get(`/orders/${id}`))
      .toMatchObject({...typed, note: 'Saved again'});
  });
});
