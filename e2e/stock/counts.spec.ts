import {goOffline, goOnline} from '../offline/device';
import {addPlain, expectStock, scan, shop, shown} from '../orders/scene';
import {button, expect, field, inSheet, sheet, test} from '../support';

const SCANNER = {name: 'Scan, or search to type'};

test('two people count while selling goes on, one of them offline, and the count posts once', async ({
  api,
  app,
  openDevice,
  server,
}) => {
  const {shirt, small, medium, mug, order} = await shop(api);
  await api.patch(`/products/${shirt.id}`, {baseVersion: 1, purchasePrice: 60});
  await app.goto('/products');
  await button(app, 'Tools').click();
  await inSheet(app, /^Stock counts/).click();
  await button(app, 'New count').first().click();
  await expect(sheet(app)).toContainText('3 items to count');
  await inSheet(app, 'Start counting').click();
  await app.getByRole('searchbox', SCANNER).click();
  await scan(app, 'TS-S', 'TS-S', '3*TS-S');
  await expect(shown(app, 'scan-result')).toContainText(
    'T-shirt (S): 5 counted',
  );

  const other = await openDevice(await api.addMember('sales'));
  await other.goto(app.url());
  await expect(shown(other, 'count-row')).toContainText('5 pcs');
  await goOffline(other);
  await other.getByRole('searchbox', SCANNER).click();
  await scan(other, '3*TS-S', '5000000000009');
  await expect(shown(other, 'count-row')).toContainText('8 pcs');
  await expect(shown(other, 'scan-result')).toContainText(
    'No product has the code',
  );
  await other.getByRole('searchbox', SCANNER).fill('mug');
  await button(other, /^Mug/).click();
  await field(other, 'Counted quantity').fill('20');
  await inSheet(other, 'Save').click();
  await expect(shown(other, 'count-row')).toContainText('Matches');
  await other.reload();
  await expect(shown(other, 'count-progress')).toHaveText(
    '2 of 3 items counted',
  );

  await order([[small, 2]], ['confirm', 'ship']);
  await server.restart();
  await goOnline(other);
  await expect(shown(app, 'count-progress')).toHaveText('2 of 3 items counted');
  await button(app, 'Review').click();
  await expect(shown(app, 'count-row')).toContainText([/2 missing.*-₺120\.00/]);
  await expect(
    app.getByText('1 item with stock was not counted'),
  ).toBeVisible();
  await button(app, 'Post count').click();
  await inSheet(app, 'Post count').dblclick();
  await expect(shown(other, 'count-status')).toContainText('Posted by Ayşe');
  await expectStock(api, small, '6 / 0');
  await expectStock(api, medium, '10 / 0');
  await expectStock(api, mug, '20 / 0');
  expect(
    (await api.list('stock-movements')).filter(each => each.countedQty),
  ).toHaveLength(2);
});

test("a category's count weighs, recounts, turns other goods away and zeroes only when asked", async ({
  api,
  app,
}) => {
  const {shirt, small, medium, mug} = await shop(api);
  await api.patch(`/products/${shirt.id}`, {
    baseVersion: 1,
    category: 'Textiles',
  });
  const wool = await addPlain(api, 'Wool', '8690000000029', {
    unit: 'kg',
    category: 'Textiles',
  });
  await app.goto('/stock-counts');
  await button(app, 'New count').first().click();
  await inSheet(app, /^Category/).click();
  await sheet(app).getByText('Textiles').click();
  await expect(sheet(app)).toContainText('3 items to count');
  await inSheet(app, 'Start counting').click();

  await app.getByRole('searchbox', SCANNER).click();
  await scan(app, mug.barcode);
  await expect(shown(app, 'scan-result')).toContainText(
    'Mug is not part of this count',
  );
  await scan(app, '40*TS-S', wool.barcode);
  await field(app, 'Counted quantity').fill('18,5');
  await inSheet(app, 'Save').click();
  await button(app, /TS-S/).click();
  await field(app, 'Counted in all').fill('4');
  await inSheet(app, 'Save').click();
  await app.getByRole('radio', {name: 'Not counted'}).click();
  await expect(shown(app, 'count-row')).toContainText(['TS-M']);

  await button(app, 'Review').click();
  await button(app, 'Count as 0').click();
  await inSheet(app, 'Count as 0').click();
  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(shown(app, 'count-totals')).toContainText(
    '3 differences have no cost',
  );
  await button(app, 'Post count').click();
  await inSheet(app, 'Post count').click();
  await expectStock(api, small, '4 / 0');
  await expectStock(api, medium, '0 / 0');
  await expectStock(api, wool, '18.5 / 0');
  await expectStock(api, mug, '20 / 0');
});
