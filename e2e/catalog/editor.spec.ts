import {button, DESKTOP, expect, field, inSheet, sheet, test} from '../support';
import {addOption, addShirt, onServer, reserve, stockOf} from './support';

async function startProduct(app, name = 'Keten Gömlek') {
  await app.getByRole('tab', {name: 'Products'}).click();
  await button(app, 'New product').click();
  await field(app, 'Name').fill(name);
  await field(app, 'Sale price').fill('100');
}

test('acceptance check 2: two variants with stock 10 each list 10 as available', async ({
  app,
  api,
}) => {
  await startProduct(app);
  await field(app, 'SKU').fill('GM');
  await addOption(app, 'Size', 'S, M');
  await field(app, 'Opening stock: S').fill('10');
  await field(app, 'Opening stock: M').fill('10');
  await button(app, 'Save').click();

  await expect(stockOf(app, 'S', '10 / 0 / 10')).toBeVisible();
  await expect(stockOf(app, 'M', '10 / 0 / 10')).toBeVisible();
  await onServer(api, ([product]) =>
    product?.variants.map(variant => [variant.sku, variant.stockQty]),
  ).toEqual([
    ['GM-S', '10'],
    ['GM-M', '10'],
  ]);
});

test('acceptance check 3: a second product with the same SKU is blocked', async ({
  app,
  api,
}) => {
  await api.addProduct({name: 'Tişört', sku: 'TS'});
  await app.goto('/products');
  await expect(app.getByText('Tişört')).toBeVisible();
  await startProduct(app);
  await field(app, 'SKU').fill(' ts ');
  await expect(app.getByText('SKU already used')).toBeVisible();
  await button(app, 'Save').click();
  await expect(field(app, 'SKU')).toBeFocused();
  await expect(app.getByText('SKU already used')).toBeVisible();
  expect(await api.list('products')).toHaveLength(1);

  await button(app, 'Open Tişört').click();
  await expect(stockOf(app, 'S', '10 / 0 / 10')).toBeVisible();
  await button(app, 'Back').click();
  await field(app, 'SKU').fill('KG');
  await button(app, 'Save').click();
  await onServer(api, products => products.length).toBe(2);
});

test('a shirt in 3 sizes and 4 colours gets its stock on one screen, with no SKU typed', async ({
  app,
  api,
}) => {
  await startProduct(app);
  await button(app, 'Add option: Size').click();
  for (const size of ['L', 'S', 'M']) await button(app, `Add ${size}`).click();
  await button(app, 'Add option: Colour').click();
  await field(app, 'Add values: Colour').pressSequentially(
    'Siyah, Beyaz, Açık Mavi, Kırmızı\n',
  );
  await expect(app.getByRole('heading', {name: '12 variants'})).toBeVisible();

  await field(app, 'Opening stock: All variants').fill('5');
  await app.getByRole('checkbox', {name: 'S / Kırmızı'}).click();
  await app.getByRole('radio', {name: 'L', exact: true}).click();
  await field(app, 'Price: All L').fill('119,9');
  await button(app, 'Save').click();

  await expect(
    app.getByText('₺100.00 – ₺119.90').filter({visible: true}),
  ).toBeVisible();
  await expect(app.getByTestId('product-available')).toHaveText('55');
  await onServer(api, ([product]) => product?.variants.length).toBe(11);
  const [{sku, variants}] = await api.list('products');
  expect(sku).toBe('KET-GOM');
  expect(variants.at(-2)).toMatchObject({
    sku: 'KET-GOM-L-ACIKMAVI',
    salePrice: '119.90',
    stockQty: '5',
  });
  expect(variants[0].salePrice).toBeNull();
});

test('a value that is typed but not yet a chip is saved too', async ({app}) => {
  await startProduct(app);
  await button(app, 'Add option: Size').click();
  await field(app, 'Add values: Size').pressSequentially('38, 38,5');
  await button(app, 'Save').click();
  await expect(stockOf(app, '38,5', '0 / 0 / 0')).toBeVisible();
});

test('a value is renamed and moved, and a taken name is refused', async ({
  app,
  api,
}) => {
  const shirt = await addShirt(api);
  await reserve(api, shirt.variants[0], 2);
  await app.goto(`/products/edit?id=${shirt.id}`);
  await button(app, 'Edit Siyah').click();
  await field(app, 'Value').fill('beyaz');
  await expect(app.getByText('already has that value')).toBeVisible();
  await field(app, 'Value').fill('Lacivert');
  await inSheet(app, 'Move later').click();
  await inSheet(app, 'Done').click();
  await button(app, 'Save').click();

  await expect(sheet(app)).toContainText('S / Siyah → S / Lacivert');
  await inSheet(app, 'Save').click();
  await expect(stockOf(app, 'S / Lacivert', '10 / 2 / 8')).toBeVisible();
  await onServer(api, ([product]) => product.options[1].values).toEqual([
    'Beyaz',
    'Lacivert',
  ]);
});

test('a new option asks which value the existing variants have', async ({
  app,
  api,
}) => {
  const {id, variants} = await api.addProduct();
  await app.goto(`/products/edit?id=${id}`);
  await addOption(app, 'Colour', 'Beyaz, Siyah');
  await app
    .getByRole('radiogroup', {name: /existing variants/})
    .getByRole('radio', {name: 'Siyah'})
    .click();
  await button(app, 'Save').click();
  await expect(sheet(app)).toContainText('New variants: 2');
  await inSheet(app, 'Save').click();

  await expect(stockOf(app, 'M / Siyah', '10 / 0 / 10')).toBeVisible();
  await expect(stockOf(app, 'M / Beyaz', '0 / 0 / 0')).toBeVisible();
  await onServer(api, ([product]) =>
    product.variants.filter(v => v.options.Colour === 'Siyah').map(v => v.id),
  ).toEqual(variants.map(variant => variant.id));
});

test('a dropped variant with stock is archived, and can be restored', async ({
  app,
  api,
}) => {
  const {id} = await api.addProduct();
  await app.goto(`/products/edit?id=${id}`);
  await app.getByRole('checkbox', {name: 'M', exact: true}).click();
  await button(app, 'Save').click();
  await expect(sheet(app)).toContainText('To be archived: 1');
  await expect(sheet(app)).toContainText('M (10 on hand)');
  await inSheet(app, 'Save').click();
  await expect(app.getByTestId('product-onHand')).toHaveText('10');

  await button(app, /Archived variants/).click();
  await stockOf(app, 'M', '10 / 0 / 10').click();
  await button(app, 'Restore').click();
  await inSheet(app, 'Restore').click();
  await expect(app.getByTestId('product-onHand')).toHaveText('20');
});

test("saving opens the variant whose barcode is another product's", async ({
  app,
  api,
}) => {
  await addShirt(api);
  const {id} = await api.addProduct();
  await app.goto(`/products/edit?id=${id}`);
  await button(app, 'Edit variant M').click();
  await field(app, 'Barcode').fill('869000000001');
  await expect(sheet(app)).toContainText('already used by Keten Gömlek');
  await inSheet(app, 'Done').click();
  await button(app, 'Save').click();

  await field(app, 'Barcode').fill('00123');
  await inSheet(app, 'Done').click();
  await button(app, 'Save').click();
  await onServer(api, products => products.at(-1).variants[1].barcode).toBe(
    '00123',
  );
});

test('leaving with unsaved variants asks first', async ({app, api}) => {
  const {id} = await api.addProduct();
  await app.goto(`/products/${id}`);
  await button(app, 'Edit').click();
  await field(app, 'Price: S').fill('5');
  await button(app, 'Back').click();
  await inSheet(app, 'Keep editing').click();
  await expect(field(app, 'Price: S')).toHaveValue('5');
  await button(app, 'Back').click();
  await inSheet(app, 'Discard').click();
  await expect(button(app, 'Adjust stock')).toBeVisible();
});

test('a form that was open during a sale does not undo it', async ({
  app,
  api,
}) => {
  const {id, variants} = await api.addProduct();
  await app.goto(`/products/edit?id=${id}`);
  await field(app, 'Price: S').fill('0');
  const order = await reserve(api, variants[0], 3);
  await api.post(`/orders/${order.id}/ship`);
  await button(app, 'Save').click();
  await onServer(api, ([product]) => product.variants[0]).toMatchObject({
    salePrice: '0.00',
    stockQty: '7',
  });
});

test('rows far below the fields are not drawn until they come near', async ({
  app,
  api,
}) => {
  const {id} = await api.addProduct({
    variants: Array.from({length: 600}, (_, at) => ({
      options: {
        Size: `Beden ${at % 30}`,
        Colour: `Renk ${Math.floor(at / 30)}`,
      },
      sku: `TS-${at}`,
    })),
  });
  await app.goto(`/products/${id}`);
  await button(app, 'Edit').click();
  await field(app, 'Name').click();
  // The list adds a batch of rows whenever the page is idle.
  for (let turn = 0; turn < 30; turn++)
    await app.evaluate(
      () => new Promise(done => requestIdleCallback(() => done(0))),
    );
  expect(await app.locator('[role=checkbox]').count()).toBeLessThan(30);
});

test.describe('on a wide window', () => {
  test.use({viewport: DESKTOP});

  test('a scanner fills the barcode column from top to bottom', async ({
    app,
    api,
  }) => {
    const {id} = await api.addProduct();
    await app.goto(`/products/edit?id=${id}`);
    await field(app, 'Barcode: S').click();
    await app.keyboard.type('0111\n0111\n');
    await expect(
      app.getByText('Barcode already used by T-shirt'),
    ).toBeVisible();
    await field(app, 'Barcode: M').fill('0222');
    await button(app, 'Save').click();
    await onServer(api, ([product]) =>
      product.variants.map(variant => variant.barcode),
    ).toEqual(['0111', '0222']);
  });

  test('the product beside the list shows an edit once it is saved', async ({
    app,
    api,
  }) => {
    await api.addProduct();
    await app.goto('/products');
    await app.getByTestId('table-row').click();
    await button(app, 'Edit').click();
    await addOption(app, 'Colour', 'Siyah, Beyaz');
    await button(app, 'Save').click();
    await inSheet(app, 'Save').click();
    await expect(stockOf(app, 'S / Siyah', '10 / 0 / 10')).toBeVisible();
    await expect(app.getByTestId('list-sum')).toContainText('4 variants');
  });

  test('2,000 variants are edited with only the rows in view drawn', async ({
    app,
    api,
  }) => {
    const numbers = (count, lead) =>
      Array.from({length: count}, (_, at) => `${lead}${at + 1}`).join(', ');
    await startProduct(app);
    await addOption(app, 'Size', numbers(41, 'B'));
    await addOption(app, 'Colour', numbers(50, 'R'));
    await expect(app.getByText('at most 2,000 variants')).toBeVisible();
    await button(app, 'Edit B1').click();
    await inSheet(app, 'Remove').click();
    await field(app, 'Opening stock: All variants').fill('2');
    expect(await app.getByRole('checkbox').count()).toBeLessThan(100);

    await button(app, 'Save').click();
    await expect(app.getByTestId('product-available')).toHaveText('4,000', {
      timeout: 60_000,
    });
    await onServer(api, ([product]) => product?.variants.length).toBe(2000);
  });
});
