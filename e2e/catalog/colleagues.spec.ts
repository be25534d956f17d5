import {button, expect, field, inSheet, test} from '../support';
import {onServer, stockOf} from './support';

test('a SKU that was taken while offline is refused by the server, with a way to its product', async ({
  app,
  api,
}) => {
  await app.goto('/products');
  await button(app, 'Add a product').click();
  await app.context().setOffline(true);
  await field(app, 'Name').fill('Kupa');
  await field(app, 'SKU').fill('ts');
  await field(app, 'Sale price').fill('50');
  await button(app, 'Save').click();
  await expect(button(app, 'Adjust stock')).toBeVisible();
  await api.addProduct({sku: 'TS'});
  await app.context().setOffline(false);

  await expect(app.getByText(/SKU already used/)).toBeVisible();
  await button(app, 'Review').click();
  await button(app, 'Open the product that has it').click();
  await expect(stockOf(app, 'S', '10 / 0 / 10')).toBeVisible();
});

test("a colleague's new variant survives a form that was already open", async ({
  app,
  api,
}) => {
  const {id, version, variants} = await api.addProduct();
  await app.goto(`/products/edit?id=${id}`);
  await field(app, 'Add values: Size').pressSequentially('XS\n');
  await field(app, 'Opening stock: XS').fill('4');
  await api.patch(`/products/${id}`, {
    baseVersion: version,
    variants: [...variants, {options: {Size: 'L'}, sku: 'TS-L', stockQty: 7}],
  });
  // Once the SKU counts as taken, the colleague's edit has reached this device.
  await api.addProduct({name: 'Sonraki', sku: 'NEXT'});
  await expect(async () => {
    await field(app, 'SKU').fill('TS');
    await field(app, 'SKU').fill('NEXT');
    await expect(button(app, 'Open Sonraki')).toBeVisible({timeout: 2000});
  }).toPass();
  await field(app, 'SKU').fill('TS');

  await button(app, 'Save').click();
  await inSheet(app, 'Save').click();
  await inSheet(app, 'Keep mine').click();
  await expect(stockOf(app, 'L', '7 / 0 / 7')).toBeVisible();
  await expect(stockOf(app, 'XS', '4 / 0 / 4')).toBeVisible();
  await onServer(api, all => all.find(p => p.id === id).variants.length).toBe(
    4,
  );
});
