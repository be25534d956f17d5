import {button, expect, test} from '../support';
import {addShirt} from './support';

test.use({locale: 'tr-TR'});

test('an imported price is previewed beside the old one and shows in its cell, and half sizes stay whole', async ({
  api,
  app,
}) => {
  const {id} = await addShirt(api);
  await app.goto('/products/import');
  const chooser = app.waitForEvent('filechooser');
  await button(app, 'Dosya seç').click();
  const buffer = Buffer.from('Stok Kodu;Ürün Adı;Fiyat\nKG-M-SIYAH;Gömlek;130');
  await (
    await chooser
  ).setFiles({name: 'fiyat.csv', mimeType: 'text/csv', buffer});
  await expect(app.getByTestId('import-change')).toHaveText([
    'Varyant Fiyatı: ₺100,00 → ₺130,00',
  ]);
  await app.screenshot({path: '/tmp/catalog-import.png'});
  await button(app, 'İçe aktar').click();
  await expect(app.getByText('1 güncellendi')).toBeVisible();

  await app.goto(`/products/${id}`);
  await expect(app.getByRole('button', {name: /^M \/ Siyah:/})).toContainText(
    '₺130,00',
  );
  await app.screenshot({path: '/tmp/catalog-product.png'});

  await app.goto(`/products/edit?id=${id}`);
  await app
    .getByRole('textbox', {name: /: Size$/})
    .pressSequentially('37,37,5,38\n');
  await expect(
    app.getByRole('button').filter({hasText: /^[\d,]+$/}),
  ).toHaveText(['37', '37,5', '38']);
});
