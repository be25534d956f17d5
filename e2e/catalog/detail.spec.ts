import {button, expect, field, inSheet, sheet, test} from '../support';
import {addShirt, onServer, reserve, stockOf} from './support';

test('acceptance check 12: deleting a product that is on an order archives it', async ({
  app,
  api,
}) => {
  const shirt = await addShirt(api);
  await api.addProduct();
  const order = await reserve(api, shirt.variants[0], 2);
  await app.goto(`/products/${shirt.id}`);
  await expect(app.getByTestId('product-reserved')).toHaveText('2');
  await button(app, 'More actions').click();
  await inSheet(app, /^Delete/).click();
  await expect(sheet(app)).toContainText('cannot be deleted');
  await inSheet(app, 'Archive').click();
  await expect(app.getByText('This product is archived')).toBeVisible();
  await onServer(api, all => all.find(p => p.id === shirt.id).archived).toBe(
    true,
  );
  expect(await api.get(`/orders/${order.id}`)).toEqual(order);

  await app.goto(`/orders/edit?kind=sales&contactId=${order.contactId}`);
  await app
    .getByRole('searchbox', {name: 'Search or scan a product'})
    .fill('s');
  await expect(app.getByText('T-shirt')).toBeVisible();
  await expect(app.getByText('Keten Gömlek')).toBeHidden();

  await app.goto('/products');
  await expect(app.getByText('T-shirt')).toBeVisible();
  await expect(app.getByText('Keten Gömlek')).toBeHidden();
  await app.getByRole('radio', {name: 'Archived'}).click();
  await expect(app.getByText('Keten Gömlek')).toBeVisible();
});

test('an unused product is deleted, and an archived one restored', async ({
  app,
  api,
}) => {
  const {id} = await api.addProduct();
  await app.goto(`/products/${id}`);
  await button(app, 'More actions').click();
  await inSheet(app, /^Archive/).click();
  await button(app, 'Restore').click();
  await expect(app.getByText('This product is archived')).toBeHidden();

  await button(app, 'More actions').click();
  await inSheet(app, /^Delete/).click();
  await inSheet(app, 'Delete').click();
  await expect(app.getByText('Add your first product')).toBeVisible();
  await onServer(api, products => products).toEqual([]);
});

test('a duplicate has the same options, new codes and no stock', async ({
  app,
  api,
}) => {
  const {id} = await addShirt(api);
  await app.goto(`/products/${id}`);
  await button(app, 'More actions').click();
  await inSheet(app, /^Duplicate/).click();
  await field(app, 'Name').fill('İpek Gömlek');
  await button(app, 'Save').click();
  await expect(stockOf(app, 'L / Beyaz', '0 / 0 / 0')).toBeVisible();
  await onServer(api, products => products[1]?.variants[0]).toMatchObject({
    sku: 'IPE-GOM-S-SIYAH',
    barcode: null,
  });
});

test('a reserved figure lists the orders that hold it', async ({app, api}) => {
  const {id, variants} = await addShirt(api);
  const order = await reserve(api, variants[0], 3, 'Mavi Market');
  await reserve(api, variants[1], 1, 'Ege Butik');
  await app.goto(`/products/${id}`);
  await button(app, /^Keten Gömlek: 4 reserved/).click();
  await expect(sheet(app)).toContainText('Ege Butik');
  await inSheet(app, 'Close').click();

  await stockOf(app, 'S / Siyah', '10 / 3 / 7').click();
  await button(app, /^S \/ Siyah: 3 reserved/).click();
  await expect(sheet(app)).toContainText('3 pcs');
  await expect(sheet(app)).not.toContainText('Ege Butik');
  await inSheet(app, /Mavi Market/).click();
  await expect(app).toHaveURL(new RegExp(`/orders/${order.id}`));
});

test('an adjustment shows its result first, and the orders that it leaves short', async ({
  app,
  api,
}) => {
  const {id, variants} = await addShirt(api);
  await reserve(api, variants[0], 4, 'Mavi Market');
  await reserve(api, variants[0], 4, 'Ege Butik');
  await app.goto(`/products/${id}`);
  await stockOf(app, 'S / Siyah', '10 / 8 / 2').click();
  await button(app, 'Adjust stock').click();
  await sheet(app).getByRole('radio', {name: 'Remove'}).click();
  await field(app, 'Quantity').fill('11');
  await expect(sheet(app)).toContainText('Only 10 on hand');
  await expect(inSheet(app, 'Save')).toBeDisabled();

  await field(app, 'Quantity').fill('3');
  await expect(app.getByTestId('adjust-outcome')).toContainText(/10\s+→\s+7/);
  await expect(sheet(app)).toContainText('Ege Butik');
  await expect(sheet(app)).not.toContainText('Mavi Market');
  await inSheet(app, 'Save').click();
  await expect(sheet(app)).toContainText('Required');
  await sheet(app).getByRole('radio', {name: 'Damaged'}).click();
  await inSheet(app, 'Save').click();

  await expect(stockOf(app, 'S / Siyah', '7 / 8 / -1')).toBeVisible();
  await expect(app.getByTestId('movement').first()).toContainText(
    /Damaged.*Ayşe Yılmaz.*−3.*Balance 7/s,
  );
});

test('a count made offline stands, whatever the device had not heard of', async ({
  app,
  api,
}) => {
  const {id, variants} = await addShirt(api);
  await app.goto(`/products/${id}`);
  await expect(app.getByTestId('movement')).toHaveCount(6);
  await app.context().setOffline(true);
  await button(app, 'Adjust stock').click();
  await sheet(app).getByRole('searchbox').fill('869000000003');
  await app.keyboard.press('Enter');
  await sheet(app).getByRole('radio', {name: 'I counted'}).click();
  await expect(sheet(app)).toContainText('picked but not yet shipped');
  await api.post('/stock-movements', {
    variantId: variants[3].id,
    qty: -3,
    note: 'Lost',
  });
  await field(app, 'Counted quantity').fill('12,5');
  await expect(sheet(app)).toContainText('Whole pieces only');
  await field(app, 'Counted quantity').fill('12');
  await inSheet(app, 'Save').click();
  await expect(stockOf(app, 'M / Beyaz', '12 / 0 / 12')).toBeVisible();

  await app.context().setOffline(false);
  await expect(app.getByTestId('movement').first()).toContainText(
    /Counted 12.*\+5/s,
  );
  expect(await api.stockOf(variants[3])).toBe('12 / 0');
});

test('the history is paged, filters by variant and links to the order', async ({
  app,
  api,
}) => {
  const {id, variants} = await api.addProduct();
  const order = await reserve(api, variants[1], 3);
  await api.post(`/orders/${order.id}/ship`);
  for (let n = 1; n <= 16; n++) {
    await api.post('/stock-movements', {
      variantId: variants[0].id,
      qty: 1,
      note: `Koli ${n}`,
    });
  }
  await app.goto(`/products/${id}`);
  const movements = app.getByTestId('movement');
  await expect(movements).toHaveCount(15);
  await expect(movements.first()).toContainText(/Koli 16.*Balance 26/s);
  await button(app, 'Show more').click();
  await expect(movements).toHaveCount(19);

  await button(app, 'All variants').click();
  await inSheet(app, /TS-M/).click();
  await expect(movements).toHaveCount(2);
  await button(app, new RegExp(`Sale ${order.number}`)).click();
  await expect(app).toHaveURL(new RegExp(`/orders/${order.id}`));
});

test('each role is offered only what it may do', async ({api, openDevice}) => {
  const {id} = await api.addProduct();
  const seller = await openDevice(await api.addMember('sales'));
  await seller.goto(`${api.serverUrl}/products/${id}`);
  await expect(button(seller, 'Edit')).toBeVisible();
  await expect(button(seller, 'Adjust stock')).toBeHidden();

  const viewer = await openDevice(await api.addMember('viewer'));
  await viewer.goto(`${api.serverUrl}/products/${id}`);
  await expect(stockOf(viewer, 'S', '10 / 0 / 10')).toBeVisible();
  await expect(
    button(viewer, /^(Edit|Adjust stock|More actions)$/),
  ).toHaveCount(0);
  await viewer.goto(`${api.serverUrl}/products/edit`);
  await expect(viewer.getByText('Your role does not allow this')).toBeVisible();
});
