import fs from 'node:fs';
import type {Page} from '@playwright/test';
import {scanned} from '../../packages/server/test/support/scanned';
import {goOffline, goOnline} from '../offline/device';
import {addPlain, chooseFromMenu, scan, shop, shown} from '../orders/scene';
import {button, DESKTOP, expect, field, inSheet, sheet, test} from '../support';

async function print(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    inSheet(page, 'Print').click(),
  ]);
  return fs.readFileSync(await download.path());
}

test('a selection gets barcodes offline, and its printed label finds the variant', async ({
  api,
  openDevice,
}) => {
  const {shirt} = await shop(api);
  const page = await openDevice(api, {viewport: DESKTOP});
  await page.goto('/products');
  await page.getByRole('checkbox', {name: 'T-shirt'}).click();
  await goOffline(page);
  await button(page, 'Print labels (1)').click();
  await expect(sheet(page)).toContainText('2 variants have no barcode');
  await inSheet(page, 'Give barcodes now').click();
  await expect(shown(page, 'label-row')).toHaveText([
    /S · ₺120.0020\d{11}/,
    /M · ₺120.0020\d{11}/,
  ]);
  await inSheet(page, 'Print').click();
  await expect(page.getByText('Needs a connection')).toBeVisible();

  await goOnline(page);
  await sheet(page).getByRole('radio', {name: 'None'}).click();
  await expect(inSheet(page, 'Print')).toBeDisabled();
  await field(page, 'Labels: T-shirt (M)').fill('1');
  await inSheet(page, /^Paper/).click();
  await sheet(page).getByRole('radio', {name: 'Roll, 50 × 30 mm'}).click();
  const read = await scanned(await print(page));
  const {barcode} = (await api.get(`/products/${shirt.id}`)).variants[1];
  expect(read).toEqual([`EAN13 ${barcode}`]);

  await inSheet(page, 'Close').click();
  await page.getByRole('searchbox').click();
  await scan(page, barcode);
  await expect(shown(page, 'selected-variant')).toContainText('TS-M');
});

test('a purchase prints a label for each piece that it brought', async ({
  api,
  app,
}) => {
  const {shirt, small} = await shop(api);
  const tea = await addPlain(api, 'Tea', '4006381333931', {unit: 'kg'});
  const {id} = await api.addOrder(
    {
      kind: 'purchase',
      contactId: (await api.addContact({type: 'supplier'})).id,
      lines: [
        {variantId: small.id, qty: 3},
        {variantId: tea.id, qty: 12.5},
        {description: 'Freight', qty: 1, unitPrice: 50},
      ],
    },
    ['confirm', 'receive'],
  );
  await app.goto(`/orders/${id}`);
  await chooseFromMenu(app, 'Print labels');
  await field(app, 'Start at').fill('63');
  await expect(sheet(app)).toContainText('4 labels2 sheets');
  const pdf = await print(app);

  const [{barcode}, medium] = (await api.get(`/products/${shirt.id}`)).variants;
  expect(await scanned(pdf, 1)).toEqual(Array(3).fill(`EAN13 ${barcode}`));
  expect(await scanned(pdf, 2)).toEqual([`EAN13 ${tea.barcode}`]);
  expect(medium.barcode).toBeNull();
});
