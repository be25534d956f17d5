import {button, expect, field, inSheet, sheet, test} from '../support';
import {fakeCamera, showToCamera} from '../support/camera';
import {addShirt} from './support';

test.use(fakeCamera);

const BARCODE = '8690000000012';

test.describe('with the camera allowed', () => {
  test.use({permissions: ['camera']});
  test.beforeEach(() => showToCamera(BARCODE));

  test('a barcode in view opens its variant', async ({app, api}) => {
    await api.addProduct({
      variants: [
        {options: {Size: 'S'}, sku: 'TS-S'},
        {options: {Size: 'M'}, sku: 'TS-M', barcode: BARCODE, stockQty: 7},
      ],
    });
    await app.goto('/products');
    await expect(app.getByText('T-shirt')).toBeVisible();
    await button(app, 'Scan a barcode').click();
    await expect(app.getByTestId('selected-variant')).toContainText('TS-M');
    await expect(app.getByTestId('variant-available')).toHaveText('7');
  });

  test("a barcode in view fills a variant's field", async ({app, api}) => {
    const {id} = await api.addProduct();
    await app.goto(`/products/edit?id=${id}`);
    await button(app, 'Edit variant S').click();
    await inSheet(app, 'Scan a barcode').click();
    await expect(field(app, 'Barcode')).toHaveValue(BARCODE);
  });
});

test('a refused camera is explained, and typing the code still works', async ({
  app,
  api,
}) => {
  await showToCamera(BARCODE);
  await app.context().grantPermissions([]);
  await addShirt(api);
  await app.goto('/products');
  await expect(app.getByText('Keten Gömlek')).toBeVisible();
  await button(app, 'Scan a barcode').click();
  await expect(sheet(app)).toContainText('The camera is not allowed');
  await field(app, 'Type or scan a code').pressSequentially('869000000004\n');
  await expect(app.getByTestId('selected-variant')).toContainText('L / Siyah');
});
