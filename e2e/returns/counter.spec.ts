import {WALK_IN_ID} from '@erp/domain';
import {goOffline, goOnline} from '../offline/device';
import {expectStock, scan, shown} from '../orders/scene';
import {button, expect, field, inSheet, sheet, test} from '../support';
import {shopWithSale, tapsOf} from './scene';

test('a counter sale takes 3 taps with change; offline it is exchanged, and invoiced once connected', async ({
  api,
  app,
}) => {
  const {mug, small, medium, balance} = await shopWithSale(api);
  const lastSale = shown(app, 'last-sale');
  await app.goto('/');
  await button(app, 'Sell now').click();
  await expect(button(app, /Walk-in customer/)).toBeVisible();
  await scan(app, mug.barcode, mug.barcode);
  await expect(field(app, 'Quantity: Mug')).toHaveValue('2');
  expect(
    await tapsOf(
      button(app, 'Sell now'),
      sheet(app).getByRole('radio', {name: '200.00'}),
      inSheet(app, 'Complete sale'),
    ),
  ).toBe(3);
  await expect(lastSale).toContainText(/Change .*104\.00.*INV-/);
  await expectStock(api, mug, '17 / 0');

  await goOffline(app);
  await button(app, 'Scan a barcode').click();
  await expect(sheet(app)).toContainText(/camera (is not allowed|can be used)/);
  await field(sheet(app), 'Type or scan a code').click();
  await scan(app, 'TS-S', 'TS-S');
  await expect(shown(app, 'scan-total')).toContainText('240.00');
  expect(
    await tapsOf(
      inSheet(app, 'Sell now'),
      sheet(app).getByRole('radio', {name: 'Card'}),
      inSheet(app, 'Complete sale'),
    ),
  ).toBe(3);
  await expect(lastSale).toContainText('issued once connected');
  // The last customer's money is no debt to the next one.
  await expect(shown(app, 'balance-line')).toBeHidden();
  await tapsOf(
    lastSale.getByRole('button'),
    button(app, 'Return'),
    button(app, /^Exchange: T-shirt/),
    inSheet(app, /TS-M/),
    button(app, 'Save exchange'),
  );
  await expect(button(app, /In exchange for/)).toBeVisible();
  await goOnline(app);

  await expectStock(api, small, '6 / 0');
  await expectStock(api, medium, '9 / 0');
  await expect
    .poll(async () => (await api.list('invoices')).map(each => each.status))
    .toEqual(Array(4).fill('paid'));
  expect(await api.list('returns')).toMatchObject([{grandTotal: '120.00'}]);
  expect(await balance({id: WALK_IN_ID})).toBe('0.00');
});
