import type {Page} from '@playwright/test';
import {button, expect, test} from '../support';

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a file'}).click();
  await (await chooser).setFiles({name, mimeType: 'text/csv', buffer});
}

test('a Turkish file is previewed, corrected and imported without its bad row', async ({
  api,
  app,
}) => {
  await app.goto('/products');
  await app.getByRole('button', {name: 'Import from a file'}).click();
  const text =
    'Kod;Ürün;Etiket;Stok\n001;Çay;1.250;3\n002;Kupa;2.500;12\n003;Tabak;abc;4';
  await choose(app, 'liste.csv', Buffer.from(text, 'latin1'));

  await expect(app.getByText(/not UTF-8/)).toBeVisible();
  await app.getByRole('button', {name: 'Read as Windows Turkish'}).click();
  await expect(app.getByText('Sale price: Required')).toHaveCount(3);
  await app.getByRole('button', {name: /^Etiket/}).click();
  await app.getByRole('radio', {name: 'Sale price'}).click();
  await app
    .getByRole('radio', {name: 'One thousand two hundred fifty'})
    .click();
  await expect(app.getByTestId('import-created')).toContainText('2');
  await expect(app.getByText('Etiket "abc": Must be a number')).toBeVisible();

  const start = app.getByRole('button', {name: 'Import', exact: true});
  await expect(start).toBeDisabled();
  expect(await api.list('products')).toEqual([]);
  await app.getByRole('switch', {name: 'Skip the rows with errors'}).click();
  await start.click();
  await expect(app.getByRole('button', {name: /Çay/})).toContainText(
    '1,250.00',
  );
  expect(await api.list('products')).toMatchObject([
    {sku: '001'},
    {sku: '002'},
  ]);
});

test('the exported workbook imports back with nothing to change', async ({
  api,
  app,
}) => {
  await api.addProduct();
  await app.goto('/products/import');
  const saving = app.waitForEvent('download');
  await app.getByRole('button', {name: 'Export as Excel'}).click();
  const download = await saving;
  expect(download.suggestedFilename()).toBe('products.xlsx');

  const bytes = Buffer.concat(
    await (await download.createReadStream()).toArray(),
  );
  const name = 'wholesale_price_list_spring_summer_2027_final_v3.xlsx';
  await choose(app, name, bytes);
  await expect(app.getByRole('heading', {name})).toBeInViewport({ratio: 1});
  await expect(app.getByTestId('import-unchanged')).toContainText('1');
  await expect(app.getByText('This file changes nothing.')).toBeVisible();
});

test('a viewer can export, and is not offered the import', async ({
  api,
  openDevice,
}) => {
  await api.addProduct();
  const page = await openDevice(await api.addMember('viewer'));
  await page.getByRole('tab', {name: 'Products'}).click();
  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  expect((await download).suggestedFilename()).toBe('products.csv');
  await expect(button(page, 'Choose a file')).toBeHidden();
});
