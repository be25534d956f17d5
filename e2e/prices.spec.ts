import {readFile} from 'node:fs/promises';
import {chooseFromMenu, expectStatus, shop, shown} from './orders/scene';
import {
  button,
  DESKTOP,
  expect,
  field,
  inSheet,
  sheet,
  signIn,
  test,
  type ApiUser,
} from './support';
import {seriousFaults} from './support/axe';

const listPrices = async (api: ApiUser, {id}) =>
  (await api.get(`/price-lists/${id}/prices`)).items
    .map(each => each.price)
    .sort();

async function expectAccessible(page, place: string) {
  expect(await seriousFaults(page, place)).toEqual([]);
}

test('a list is typed offline, given to a customer, and goes through a file', async ({
  api,
  page,
}) => {
  const {customer} = await shop(api);
  await signIn(page, api);
  await page.goto('/products');
  await expect(shown(page, 'product-card')).toHaveCount(2);
  await page.context().setOffline(true);
  await button(page, 'Tools').click();
  await inSheet(page, /^Price lists/).click();
  await button(page, 'New price list').click();
  await field(page, 'Name').fill('Dealers');
  await expectAccessible(page, 'new list');
  await inSheet(page, 'Save').click();

  await field(page, 'List price of Mug').fill('-3');
  await expect(page.getByText('Must be 0 or more')).toBeVisible();
  await field(page, 'List price of Mug').fill('32,5');
  await page.keyboard.press('Enter');
  await expect(field(page, 'List price of T-shirt')).toBeFocused();
  await field(page, 'List price of T-shirt').fill('80');
  await button(page, /^T-shirt/).click();
  await field(page, 'List price of T-shirt (M)').fill('85');
  await page.getByRole('searchbox').fill('8690000000012');
  await expect(shown(page, 'price-row')).toHaveCount(1);
  await page.context().setOffline(false);
  await expect.poll(() => api.list('price-lists')).toHaveLength(1);
  const [list] = await api.list('price-lists');
  await expect
    .poll(() => listPrices(api, list))
    .toEqual(['32.50', '80.00', '85.00']);

  await chooseFromMenu(page, 'Import and export');
  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  const text = await readFile(await (await download).path(), 'utf8');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text.replace('85.00', '88')),
  });
  await expect(page.getByText(/₺88.00/)).toBeVisible();
  await button(page, 'Import').click();
  await expect(page).toHaveURL(new RegExp(`${list.id}$`));
  expect(await listPrices(api, list)).toContain('88.00');

  await page.goto(`/contacts/edit?id=${customer.id}`);
  await button(page, 'Prices and credit').click();
  await page.getByRole('radio', {name: 'Dealers'}).click();
  await field(page, 'Standing discount').fill('5');
  await field(page, 'Credit limit').fill('1000');
  await button(page, 'Save').click();
  await button(page, /^Details/).click();
  await expect(page.getByText('Credit limit · ₺1,000.00 left')).toBeVisible();
  await expect
    .poll(() => api.get(`/contacts/${customer.id}`))
    .toMatchObject({
      priceListId: list.id,
      discountPct: 5,
      creditLimit: '1000.00',
    });
});

test("an order is repriced for a dealer, and passes their limit and a shortage only on the owner's word", async ({
  api,
  page,
}) => {
  const {shirt, medium, mug, order} = await shop(api, 1);
  const list = await api.post('/price-lists', {name: 'Dealers'});
  await api.put(`/price-lists/${list.id}/prices`, {
    prices: [{productId: shirt.id, price: 80}],
  });
  const dealer = await api.addContact({
    name: 'Ege Bayi',
    priceListId: list.id,
    discountPct: 10,
    creditLimit: 200,
  });
  await api.addInvoice({
    contactId: dealer.id,
    lines: [{variantId: medium.id, qty: 1, unitPrice: 75}],
  });
  const draft = await order([[mug, 1]]);
  await signIn(page, api);
  await page.goto(`/orders/edit?id=${draft.id}`);
  await expect(shown(page, 'order-line')).toHaveCount(1);
  await expect(shown(page, 'price-notes')).toHaveCount(0);

  await page.context().setOffline(true);
  await button(page, /Deniz Market/).click();
  await inSheet(page, /Ege Bayi/).click();
  await expect(shown(page, 'old-and-new')).toHaveText([
    /Total₺48.00.*₺43.20/,
    /Mug₺40.00.*₺40.00 −10%/,
  ]);
  await expectAccessible(page, 'offer');
  await inSheet(page, 'Reprice').click();

  await page.getByRole('searchbox').fill('shirt');
  await button(page, /T-shirt.*₺80.00/).click();
  await page.getByRole('radio', {name: /^M\b/}).click();
  await expect(sheet(page)).toContainText('₺72.00');
  await inSheet(page, 'Add').click();
  await expect(shown(page, 'price-notes')).toHaveText([
    'Standard price',
    /^From Dealers · Last paid ₺75.00/,
  ]);
  await field(page, /rice: T-shirt/).fill('90');
  await expect(shown(page, 'price-notes').last()).toContainText(
    'Own price · Dealers has ₺80.00',
  );

  await button(page, 'Confirm').click();
  await expect(sheet(page)).toContainText(
    /Balance₺90.00.*This order₺140.40.*Credit limit₺200.00Over by₺30.40/,
  );
  await expectAccessible(page, 'credit limit');
  await inSheet(page, /anyway/).click();
  await expect(shown(page, 'shortage')).toBeVisible();
  await inSheet(page, /anyway/).click();
  await expectStatus(page, 'Confirmed');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await api.get(`/orders/${draft.id}`)).timeline.at(-1))
    .toMatchObject({type: 'confirmed', override: true, overrideCredit: true});
});

test.describe('at a desk', () => {
  test.use({viewport: DESKTOP});

  test('a selection is repriced after a preview, and undone after a restart', async ({
    api,
    page,
  }) => {
    await shop(api);
    const prices = async () =>
      (await api.list('products')).map(each => each.salePrice).sort();
    await signIn(page, api);
    await page.goto('/products');
    await page.getByRole('checkbox', {name: /T-shirt/}).click();
    await button(page, 'Reprice (1)').click();
    await field(page, 'By how much').fill('12,5');
    await page.getByRole('radio', {name: 'Ends in .90'}).click();
    await expect(shown(page, 'old-and-new')).toHaveText([
      /T-shirt₺100.00.*₺112.90/,
    ]);
    await button(page, 'Change the prices').click();
    await inSheet(page, 'Apply').click();
    await expect(sheet(page)).toContainText('1 price was changed.');
    await expectAccessible(page, 'repriced');
    await inSheet(page, 'Done').click();
    expect(await prices()).toEqual(['112.90', '40.00']);

    await page.goto('/products');
    await page.getByRole('searchbox').fill('mug');
    await button(page, 'Tools').click();
    await inSheet(page, /^Reprice in bulk/).click();
    await expect(shown(page, 'old-and-new')).toHaveText([/^Mug/]);
    await button(page, 'Undo it…').click();
    await inSheet(page, 'Undo').click();
    await expect(sheet(page)).toContainText('1 price is as it was before.');
    expect(await prices()).toEqual(['100.00', '40.00']);
  });
});
