import fs from 'node:fs';
import type {Page} from '@playwright/test';
import {unzipSync} from 'fflate';
import sharp from 'sharp';
import {button, expect, field, inSheet, sheet, signIn, test} from './support';

async function choose(page: Page, by: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, by).click();
  const mimeType = name.endsWith('.png') ? 'image/png' : 'text/csv';
  await (await chooser).setFiles({name, mimeType, buffer});
}

const radio = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true});

test('the empty Dashboard leads a company from its files to its first order', async ({
  api,
  app,
}) => {
  const steps = app.getByTestId('first-steps');
  await expect(steps).toContainText('0 of 4 done');
  await button(app, 'Enter company details').click();
  await field(app, 'Address').fill('Liman Cad. 5');
  await field(app, 'IBAN').fill('TR33 0006 1005 1978 6457 8413 27');
  const create = {
    width: 300,
    height: 100,
    channels: 3,
    background: 'teal',
  } as const;
  await choose(
    app,
    'Add a logo',
    'logo.png',
    await sharp({create}).png().toBuffer(),
  );
  await expect(button(app, 'Change logo')).toBeVisible();
  await button(app, 'Save').click();
  await expect(app.getByText(/check digits do not match/)).toBeVisible();
  await field(app, 'IBAN').fill('TR33 0006 1005 1978 6457 8413 26');
  await button(app, 'Save').click();
  await expect(steps).toContainText('1 of 4 done');

  await button(app, 'Import products').click();
  await choose(
    app,
    'Choose a file',
    'urunler.csv',
    Buffer.from('Ürün Adı;Fiyat;Stok\nKupa;100;5'),
  );
  await button(app, 'Import').click();
  await expect(steps).toContainText('2 of 4 done');

  await button(app, 'Import customers').click();
  await choose(
    app,
    'Choose a file',
    'cariler.csv',
    Buffer.from('Cari Kodu;Ünvanı;Bakiye\n120.01;Işık Butik;-1.250,50'),
  );
  await expect(app.getByTestId('import-payable')).toContainText('₺1,250.50');
  await app.getByRole('switch', {name: /other way round/}).click();
  await expect(app.getByTestId('import-receivable')).toContainText('₺1,250.50');
  await button(app, 'Import').click();
  await expect(steps).toContainText('3 of 4 done');
  const [{id}] = await api.list('contacts');
  expect(await api.get(`/contacts/${id}/statement`)).toMatchObject({
    closing: '1250.50',
  });

  await button(app, 'Take an order').click();
  await sheet(app).getByRole('searchbox').fill('120.01');
  await expect(inSheet(app, /Işık Butik/)).toBeVisible();
});

test('the accountant gets the VAT report and the month in one file', async ({
  api,
  page,
}) => {
  const [{id: variantId}] = (await api.addProduct()).variants;
  const {id: contactId} = await api.addContact();
  const invoice = await api.addInvoice({
    contactId,
    lines: [{variantId, qty: 3}],
  });
  await api.post('/returns', {
    invoiceId: invoice.id,
    lines: [{variantId, qty: 1}],
  });
  const ship = () =>
    api.addOrder({contactId, lines: [{variantId, qty: 1}]}, [
      'confirm',
      'ship',
    ]);
  await ship();
  await api.post('/invoices', {orderId: (await ship()).id});
  await signIn(page, api);
  await button(page, /^For the accountant/).click();
  await expect(page.getByText('No invoices in this range')).toBeVisible();
  await radio(page, 'This month').click();
  await expect(page.getByTestId('vat')).toContainText('₺40.00VAT to pay');
  await expect(
    page.getByText(/^One shipped order has no invoice/),
  ).toBeVisible();
  await expect(
    page.getByText(/^One sales invoice is still a draft/),
  ).toBeVisible();
  await expect(page.getByTestId('vat-salesReturns')).toContainText(
    '20%₺100.00₺20.00',
  );

  // A download that hangs can be stopped, and a refusal is shown in its own words.
  const route = '**/exports/accountant*';
  await page.route(route, () => {}, {times: 1});
  const asked = page.waitForRequest(route);
  await button(page, 'Download all').click();
  await asked;
  await expect(
    page.getByRole('progressbar', {name: /Downloading/}),
  ).toBeVisible();
  await button(page, 'Cancel').click();
  const json = {code: 'TOO_LARGE', message: 'Çok fazla fatura'};
  await page.route(route, call => call.fulfill({status: 413, json}), {
    times: 1,
  });
  await button(page, 'Download all').click();
  await expect(page.getByText(json.message)).toBeVisible();

  const saved = page.waitForEvent('download');
  await button(page, 'Download all').click();
  const files = unzipSync(fs.readFileSync(await (await saved).path()));
  expect(Object.keys(files)).toContain(`sales-invoices/${invoice.number}.pdf`);
});

test('a category typed offline filters the list, the best sellers and the dead stock', async ({
  api,
  page,
  context,
}) => {
  const shirt = await api.addProduct({purchasePrice: 60});
  const scarf = await api.addProduct({
    name: 'Scarf',
    sku: 'SC',
    category: 'Accessories',
  });
  const lines = [shirt, scarf].map(({variants}) => ({
    variantId: variants[0].id,
    qty: 2,
  }));
  await api.addInvoice({contactId: (await api.addContact()).id, lines});
  await signIn(page, api);
  await page.getByRole('tab', {name: 'Products'}).click();
  await button(page, /T-shirt/).click();
  await button(page, 'Edit').click();
  await context.setOffline(true);
  await button(page, 'Category').click();
  await expect(inSheet(page, /Accessories/)).toBeVisible();
  await sheet(page).getByRole('searchbox').fill('Tops');
  await inSheet(page, 'Add “Tops”').click();
  await button(page, 'Save').click();
  await expect(page.getByText('TS · Piece · Tops')).toBeVisible();
  await button(page, 'Back').click();

  const chooseTops = async () => {
    await button(page, 'Category').click();
    await inSheet(page, /Tops/).click();
  };
  await button(page, 'Filters').click();
  await chooseTops();
  await expect(page.getByTestId('product-card')).toHaveText([/T-shirt/]);
  await context.setOffline(false);

  const rows = page.getByTestId('ranked');
  await page.getByRole('tab', {name: 'Dashboard'}).click();
  await button(page, /^Best sellers/).click();
  await expect(rows).toHaveText([/Scarf.*cost unknown/, /T-shirt/]);
  await chooseTops();
  await expect(rows).toHaveText([
    /T-shirt₺200\.002 sold · Margin: ₺80\.00 \(40%\)/,
  ]);
  await rows.click();
  await expect(rows).toHaveText([/T-shirt \(S\)/]);

  await button(page, 'Back').click();
  await button(page, /^Dead stock/).click();
  await expect(page.getByText(/^No stock has gone 90 days/)).toBeVisible();
  await page.getByRole('switch', {name: 'New products too'}).click();
  await radio(page, 'Size').click();
  await expect(rows).toHaveText([/^M₺600\.0020 lying unsold/]);
  await chooseTops();
  await expect(rows).toHaveText([/^M₺600\.0010 lying unsold/]);
});
