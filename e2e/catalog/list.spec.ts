import {button, DESKTOP, expect, field, inSheet, sheet, test} from '../support';
import {addShirt, onServer, reserve} from './support';

const search = page => page.getByRole('searchbox', {name: /^Search name/});
const cards = page => page.getByTestId('product-card');

test('field case 14: search is blind to case and Turkish accents, offline too', async ({
  app,
  api,
}) => {
  const names = ['Çınar Fidanı', 'IŞIK Zinciri', 'İpek Şal'];
  for (const [at, name] of names.entries()) {
    await api.addProduct({name, sku: `P${at}`});
  }
  await app.goto('/products');
  await expect(cards(app)).toContainText(names);
  await app.context().setOffline(true);
  for (const [typed, at] of [
    ['ipek', 2],
    ['ışık', 1],
    ['İPEK', 2],
    ['cinar', 0],
    ['IPEK', 2],
    ['isik', 1],
    ['ÇINAR', 0],
  ] as const) {
    await search(app).fill(typed);
    await expect(cards(app)).toHaveText([new RegExp(names[at])]);
  }
});

test('a card shows the price range and stock, and the filter follows reservations', async ({
  app,
  api,
}) => {
  const shirt = await addShirt(api, {reorderLevel: 3});
  await api.addProduct({
    variants: [
      {options: {Size: 'S'}, sku: 'TS-S', stockQty: 4},
      {options: {Size: 'M'}, sku: 'TS-M', stockQty: 4, salePrice: 120},
    ],
  });
  await app.goto('/products');
  await expect(cards(app).last()).toContainText(
    /8 available.*₺100\.00 – ₺120\.00/,
  );
  await app.getByRole('radio', {name: 'Low stock'}).click();
  await expect(app.getByText('Nothing is low on stock')).toBeVisible();
  await reserve(api, shirt.variants[0], 7);
  await expect(cards(app)).toHaveText([/Keten Gömlek.*53 available/]);
});

test('an unknown barcode starts a product', async ({app, api}) => {
  await app.goto('/products');
  await search(app).pressSequentially('0008690123\n');
  await inSheet(app, 'Create a product with it').click();
  await expect(field(app, 'Barcode')).toHaveValue('0008690123');
  await field(app, 'Name').fill('Kupa');
  await field(app, 'Sale price').fill('50');
  await field(app, 'Opening stock').fill('3');
  await button(app, 'Save').click();
  await onServer(api, ([product]) => product?.variants).toMatchObject([
    {sku: 'KUPA', barcode: '0008690123', stockQty: '3'},
  ]);
});

test('an unknown barcode is attached to a variant, asking before it replaces one', async ({
  app,
  api,
}) => {
  await addShirt(api);
  await app.goto('/products');
  await expect(cards(app)).toHaveCount(1);
  await search(app).pressSequentially('4006381333931\n');
  await inSheet(app, 'Attach it to a variant').click();
  await inSheet(app, /Keten Gömlek/).click();
  await inSheet(app, /M \/ Beyaz/).click();
  await expect(sheet(app)).toContainText('has the barcode 869000000003');
  await inSheet(app, 'Replace').click();
  await expect(app.getByTestId('selected-variant')).toContainText(
    'KG-M-BEYAZ · 4006381333931',
  );
  await onServer(api, ([{variants}]) => variants[3].barcode).toBe(
    '4006381333931',
  );
});

test.describe('on a wide window', () => {
  test.use({viewport: DESKTOP});

  test('a hardware scanner opens one variant after another, with no click between', async ({
    app,
    api,
  }) => {
    await addShirt(api);
    await app.goto('/products');
    await expect(app.getByTestId('table-row')).toHaveCount(1);
    const selected = app.getByTestId('selected-variant');
    await app.keyboard.type('869000000003\n');
    await expect(selected).toContainText('M / Beyaz');
    await app.keyboard.type('kg-l-siyah\n');
    await expect(selected).toContainText('L / Siyah');
    await expect(search(app)).toHaveValue('');
  });
});
