import {attentionBand, goOffline, textOn} from '../offline/device';
import {
  chooseFromMenu,
  expectStatus,
  expectStock,
  scan,
  shown,
} from '../orders/scene';
import {button, expect, field, inSheet, test} from '../support';
import {shopWithSale, tapsOf} from './scene';

const lineOf = (page, name: string) =>
  shown(page, 'return-line').filter({hasText: name});
const oneMore = (page, name: string) => button(lineOf(page, name), /^Increase/);

test('one item is refunded in 3 taps and exchanged in 4, and every figure follows', async ({
  api,
  app,
}) => {
  const {invoice, small, medium, balance} = await shopWithSale(api);
  await app.goto(`/invoices/${invoice.id}`);
  expect(
    await tapsOf(
      button(app, 'Return'),
      oneMore(app, 'T-shirt'),
      button(app, /^Refund .*120\.00/),
    ),
  ).toBe(3);
  await expect(app.getByRole('heading', {name: /^RET-/})).toBeVisible();
  await expect(shown(app, 'credit-use')).toContainText('Refund paid');
  await expectStock(api, small, '8 / 0');
  await button(app, 'Return slip').click();
  await expect(app.locator('[role=document] canvas')).toBeVisible();

  await app.goto(`/orders/${invoice.orderId}`);
  expect(
    await tapsOf(
      button(app, 'Return'),
      button(app, /^Exchange: T-shirt/),
      inSheet(app, /TS-M/),
      button(app, 'Save exchange'),
    ),
  ).toBe(4);
  await expect(button(app, /Exchange order.*Invoiced/)).toBeVisible();
  await expectStock(api, small, '9 / 0');
  await expectStock(api, medium, '9 / 0');
  expect((await api.list('invoices')).map(each => each.status)).toEqual([
    'paid',
    'paid',
  ]);
  expect(await balance()).toBe('0.00');

  await app.goto('/');
  await expect(shown(app, 'today-sales')).toContainText(
    /288\.00.*240\.00 returned/,
  );
  await shown(app, 'today-sales').click();
  await expect(textOn(app, /288\.00 after .*240\.00 returned/)).toBeVisible();
  await button(app, 'Today’s returns').click();
  await expect(textOn(app, '2 returns')).toBeVisible();
  await app.goto('/reports');
  await expect(shown(app, 'sales').getByTestId('figure')).toContainText(
    '240.00',
  );
  await app.goto(`/products/${small.productId}`);
  await shown(app, 'movement').filter({hasText: 'RET-'}).first().click();
  await expect(shown(app, 'return')).toBeVisible();
});

test('scanned goods lead to their sale; damage and a price difference stay on the account until cancelled', async ({
  api,
  app,
}) => {
  const {mug, balance} = await shopWithSale(api);
  const other = await api.addContact({name: 'Ada Butik'});
  await api.addInvoice({
    contactId: other.id,
    lines: [{variantId: mug.id, qty: 1}],
  });
  await app.goto('/');
  await button(app, 'New return').click();
  await expect(app.getByRole('searchbox')).toBeVisible();
  await app.getByRole('searchbox').click();
  await scan(app, mug.barcode);
  const sales = shown(app, 'sales').getByRole('button');
  await expect(sales).toHaveText([/Ada Butik/, /Deniz Market/]);
  await tapsOf(button(app, 'Customer'), inSheet(app, /Deniz Market/));
  await expect(sales).toHaveCount(1);
  await tapsOf(sales, app.getByRole('checkbox', {name: 'Damaged: Mug'}));
  await scan(app, mug.barcode);
  await expect(shown(app, 'scan-result')).toContainText(
    'no more can come back',
  );
  await scan(app, `99*${mug.barcode}`);
  await expect(app.getByText(/not that many can come back/)).toBeVisible();
  await app.getByRole('checkbox', {name: /^Price difference: T-shirt/}).click();
  await field(app, /^Credit without goods/).fill('301');
  await expect(lineOf(app, 'T-shirt')).toContainText('Only 300.00');
  await field(app, /^Credit without goods/).fill('10');
  await expect(shown(app, 'credit')).toContainText('60.00');
  await button(app, 'On account').click();
  await expect.poll(() => balance()).toBe('-60.00');
  await expectStock(api, mug, '18 / 0');

  await chooseFromMenu(app, 'Cancel return');
  await inSheet(app, 'Cancel return').click();
  await expect.poll(() => balance()).toBe('0.00');
});

test('the same button shrinks an order whose invoice is a draft, and checks stock for a supplier', async ({
  api,
  app,
}) => {
  const {order, medium} = await shopWithSale(api);
  const supplier = await api.addContact({
    type: 'supplier',
    name: 'Ege Tekstil',
  });
  const bought = await api.addOrder(
    {
      kind: 'purchase',
      contactId: supplier.id,
      lines: [{variantId: medium.id, qty: 5, unitPrice: 50}],
    },
    ['confirm', 'receive', 'bill'],
  );
  const sale = await order([[medium, 14]], ['confirm']);
  await app.goto(`/orders/${sale.id}`);
  await button(app, 'Ship and invoice').click();
  await expect(button(app, 'Issue invoice')).toBeVisible();
  await tapsOf(
    button(app, 'Back'),
    button(app, 'Return'),
    oneMore(app, 'T-shirt'),
    button(app, 'Save return'),
  );
  await expectStatus(app, 'Shipped');
  await expectStock(api, medium, '2 / 0');

  await app.goto(`/orders/${bought.id}`);
  await tapsOf(
    button(app, 'Return'),
    button(app, 'Everything'),
    button(app, 'Save return'),
  );
  await expect(shown(app, 'shortage')).toContainText('Missing3');
  await inSheet(app, 'Return anyway').click();
  await expect(app.getByRole('heading', {name: /^PRET-/})).toBeVisible();
  await expectStock(api, medium, '-3 / 0');
});

test('when two take back the last piece, the later one needs attention and its refund is kept', async ({
  api,
  app,
}) => {
  const {invoice, mug, balance} = await shopWithSale(api);
  await app.goto(`/orders/${invoice.orderId}/return`);
  await oneMore(app, 'Mug').click();
  await expect(button(app, /^Refund/)).toBeEnabled();
  await goOffline(app);
  await button(app, /^Refund/).click();
  await expect(shown(app, 'return')).toContainText('Pending');
  await api.post(`/orders/${invoice.orderId}/return`, {
    lines: [{variantId: mug.id, qty: 1}],
    refundAmount: 48,
    method: 'cash',
  });

  await app.context().setOffline(false);
  await attentionBand(app).click();
  const card = shown(app, 'refused-change');
  await expect(card).toContainText(
    /Refunded: .*48\.00.*Mug: All of it has been returned already/,
  );
  await expect(button(card, 'Record only the refund')).toBeVisible();
  await button(card, 'Discard').click();
  await expect(textOn(app, /is still recorded on the account/)).toBeVisible();
  await inSheet(app, 'Discard').click();
  await expect.poll(() => balance()).toBe('48.00');
  await expectStock(api, mug, '20 / 0');
});
