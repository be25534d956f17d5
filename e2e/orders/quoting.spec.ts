import {button, expect, field, inSheet, sheet, test} from '../support';
import {seriousFaults} from '../support/axe';
import {
  addPlain,
  chooseFromMenu,
  expectStatus,
  scan,
  shop,
  shown,
} from './scene';

const search = page => page.getByRole('searchbox', {name: 'Search or scan'});
const radio = (page, name) => page.getByRole('radio', {name, exact: true});
const expectTotal = (page, total) =>
  expect(shown(page, 'live-total')).toHaveText(total);

async function more(page, name) {
  await button(page, 'More').click();
  await inSheet(page, name).click();
}

test('a shop that quotes with VAT sells and invoices at its shelf price', async ({
  api,
  app,
}) => {
  const customer = await api.addContact();
  await app.goto('/settings/workspace');
  await radio(app, 'With VAT').click();
  await button(app, 'Save').click();
  await expect(app.getByText('Saved')).toBeVisible();

  await app.goto('/products/edit');
  await field(app, 'Name').fill('Kettle');
  await field(app, 'Sale price').fill('399,90');
  await field(app, 'VAT rate').fill('10');
  await expect(app.getByText('₺363.55 without VAT')).toBeVisible();
  await button(app, 'Save').click();
  await expect(app.getByText('incl. 10% VAT')).toBeVisible();

  await app.goto(`/orders/edit?contactId=${customer.id}`);
  await search(app).fill('kettle');
  await button(app, /^Kettle.*₺399.90/).click();
  await expectTotal(app, '₺399.90');
  await more(app, 'Quote without VAT');
  await expect(field(app, 'Unit price: Kettle')).toHaveValue('363.5455');
  await more(app, 'Quote with VAT');
  await button(app, 'Confirm').click();
  await inSheet(app, 'Confirm anyway').click();
  await button(app, 'Ship').click();
  await button(app, 'Create invoice').click();
  await expect(shown(app, 'invoice-line')).toHaveText(
    'Kettle₺399.901 pcs × ₺399.90 · incl. 10% VAT',
  );
  await expect
    .poll(() => api.list('invoices'))
    .toMatchObject([
      {subtotal: '363.55', vatTotal: '36.35', grandTotal: '399.90'},
    ]);
});

test('a service and an agreed total, typed offline, carry through a part shipment and a repeat', async ({
  api,
  app,
}) => {
  const {small, order} = await shop(api);
  const book = await addPlain(api, 'Book', '1', {salePrice: '50', vatRate: 10});
  const {id} = await order([
    [small, 3],
    [book, 1],
  ]);
  await app.goto(`/orders/edit?id=${id}`);
  await expectTotal(app, '₺415.00');
  await app.route('**/api/**', route => route.abort());

  await more(app, 'Add a service');
  await field(sheet(app), 'Description').fill('Shipping');
  await field(sheet(app), 'Unit price').fill('40');
  await inSheet(app, 'Add').click();
  await more(app, 'Order discount');
  await field(app, 'Amount off the goods').fill('351');
  await expect(sheet(app)).toContainText(
    "Cannot be more than the goods' 350.00",
  );
  await radio(app, 'Agreed total').click();
  await field(app, 'Total to pay').fill('451.15');
  await inSheet(app, 'Apply').click();
  await expect(shown(app, 'order-discount')).toContainText('-₺10.00');
  await button(app, 'Confirm').click();
  await expect(shown(app, 'totals')).toHaveText(
    'Subtotal₺390.00Order discount-₺10.00Net₺380.00VAT 10%₺4.86VAT 20%₺66.29Total₺451.15',
  );
  await expect(app.getByText('Needs mapping')).toBeHidden();

  await button(app, 'Ship part').click();
  await field(app, 'To ship: T-shirt (S)').fill('3');
  await expect(app.getByText('1 of 2 lines packed')).toBeVisible();
  await button(app, 'Ship packed').click();
  await expectStatus(app, 'Shipped');
  await chooseFromMenu(app, 'Order again');
  await expectTotal(app, '₺451.15');
  await button(app, 'Remove: Shipping').click();
  await expectTotal(app, '₺403.15');
  await button(app, /^Shipping.*₺40.00/).click();
  await expectTotal(app, '₺451.15');
  await expect(app.getByText('Draft saved')).toBeVisible();

  await app.unroute('**/api/**');
  await app.reload();
  await expect
    .poll(async () =>
      (await api.list('orders'))
        .map(each => `${each.status} ${each.discountAmount} ${each.grandTotal}`)
        .sort(),
    )
    .toEqual([
      'confirmed 1.43 53.43',
      'draft 10.00 451.15',
      'shipped 8.57 397.72',
    ]);
});

test('twelve sizes are one group with one price, and only an owner sees the margin', async ({
  api,
  app,
  openDevice,
}) => {
  const {order} = await shop(api);
  const {variants} = await api.addProduct({
    name: 'Boot',
    sku: 'B',
    purchasePrice: '70',
    variants: Array.from({length: 12}, (_, at) => ({
      options: {Size: `${35 + at}`},
      sku: `B-${35 + at}`,
      salePrice: at === 11 ? '110' : null,
      stockQty: at ? 5 : 0,
    })),
  });
  const {id} = await order(variants.map(variant => [variant, 1]));
  await app.goto(`/orders/edit?id=${id}`);
  const group = shown(app, 'order-group');
  const price = field(app, 'Unit price: All of Boot');
  await expect(group).toContainText('12 lines · 12 pcs1 short₺1,210.00');
  await expect(shown(app, 'order-line')).toHaveCount(0);

  await price.click();
  await scan(app, '8690000000012');
  await button(app, 'Remove: Mug').click();
  await expect(price).toHaveAttribute('placeholder', 'Mixed');
  await expect(group).toContainText('₺1,210.00');

  await price.fill('90');
  await field(app, 'Discount: All of Boot').fill('10');
  await button(app, 'Further discount').click();
  await expect(field(app, 'Discount: All of Boot')).toBeFocused();
  await app.keyboard.type('5');
  await expect(group).toContainText('Together 14.5%');
  await expectTotal(app, '₺1,108.08');
  await expect(shown(app, 'earnings')).toHaveText('Margin ₺83.40 (9%)');

  await button(group, /^Boot/).click();
  await field(app, 'Unit price: Boot (36)').fill('80');
  await expect(shown(app, 'order-line').nth(1)).toContainText('Below cost');
  expect(await seriousFaults(app, 'an open group')).toEqual([]);
  const seller = await openDevice(await api.addMember('sales'));
  await seller.goto(`${api.serverUrl}/orders/edit?id=${id}`);
  await expect(shown(seller, 'earnings')).toHaveText('1 line below cost');
});
