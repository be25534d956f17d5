import {button, DESKTOP, expect, field, test} from '../support';
import {
  addPlain,
  chooseFromMenu,
  expectStatus,
  expectStock,
  scan,
  shop,
  shown,
} from './scene';

const search = page => page.getByRole('searchbox', {name: 'Search or scan'});

function addDress(api) {
  const variants = ['Black', 'White'].flatMap(Colour =>
    ['S', 'M', 'L'].map(Size => ({
      options: {Size, Colour},
      sku: `D-${Colour}-${Size}`,
      stockQty: 5,
    })),
  );
  return api.addProduct({name: 'Dress', sku: 'D', variants});
}

test('a new customer, a grid, one discount for all, and a removal undone', async ({
  api,
  app,
}) => {
  await addDress(api);
  const old = await addPlain(api, 'Drill', '1');
  await api.post('/stock-movements', {
    variantId: old.id,
    qty: 1,
    note: 'Count',
  });
  await api.delete(`/products/${old.productId}`);
  await app.goto('/orders/edit');
  await app.getByRole('searchbox').fill('Mavi Butik');
  await button(app, 'New customer').click();
  await button(app, 'Save and choose').click();

  await search(app).fill('dr');
  await expect(shown(app, 'product-results').getByRole('button')).toHaveText([
    /Dress.*₺100.00.*30 available/,
  ]);
  await app.getByRole('button', {name: 'Dress'}).click();
  await app.getByRole('radio', {name: 'Grid'}).click();
  await button(app, 'Add one of each: Black').click();
  await field(app, 'M / White').fill('7');
  await button(app, 'Add').click();
  const lines = shown(app, 'order-line');
  await expect(lines).toHaveCount(4);
  await expect(lines.filter({hasText: 'M / White'})).toContainText(
    'Short: 5 available',
  );

  await button(app, 'Discount on all lines').click();
  await button(app, '10%').click();
  await expect(shown(app, 'live-total')).toHaveText('₺1,080.00');
  await button(app, 'Remove: Dress (S / Black)').click();
  await expect(shown(app, 'live-total')).toHaveText('₺972.00');
  await button(app, 'Undo').click();
  await expect(lines.first()).toContainText('S / Black');
  await expect
    .poll(() => api.list('orders'))
    .toMatchObject([{grandTotal: '1080.00'}]);
  expect(await api.list('contacts')).toMatchObject([{name: 'Mavi Butik'}]);
});

test('the same code adds one, an unknown code adds nothing, and the draft outlasts the app', async ({
  api,
  app,
}) => {
  const {customer} = await shop(api);
  await app.goto(`/orders/edit?contactId=${customer.id}`);
  await search(app).click();
  await expect(app.getByRole('button', {name: 'Deniz Market'})).toBeVisible();
  await app.route('**/api/**', route => route.abort());
  await scan(app, '8690000000012', '8690000000012', 'ts-s', '869000000001');
  await expect(shown(app, 'scan-result')).toContainText(
    'No product has the code 869000000001',
  );
  await field(app, 'Note').fill('Back door');
  await expect(app.getByText('Draft saved')).toBeVisible();

  await app.reload();
  await expect(field(app, 'Quantity: Mug')).toHaveValue('2');
  await expect(field(app, 'Note')).toHaveValue('Back door');
  expect(await api.list('orders')).toEqual([]);
  await app.unroute('**/api/**');
  await app.reload();
  await expect
    .poll(() => api.list('orders'))
    .toMatchObject([{grandTotal: '216.00', note: 'Back door'}]);
});

test("a colleague's change comes in without disturbing a half-typed figure", async ({
  api,
  app,
}) => {
  const {mug, order} = await shop(api);
  const tea = await addPlain(api, 'Tea', '8690000000029', {unit: 'kg'});
  const {id} = await order([[tea, 1]]);
  await app.goto(`/orders/edit?id=${id}`);
  const quantity = field(app, 'Quantity: Tea');
  await quantity.fill('2.');
  await expect
    .poll(() => api.get(`/orders/${id}`))
    .toMatchObject({subtotal: '200.00'});

  const {version, lines} = await api.get(`/orders/${id}`);
  const colleague = await api.addMember('sales');
  await colleague.patch(`/orders/${id}`, {
    baseVersion: version,
    lines: [
      {id: lines[0].id, unitPrice: 90},
      {variantId: mug.id, qty: 1},
    ],
  });
  await expect(app.getByText('Mehmet Demir changed this order')).toBeVisible();
  await expect(quantity).toBeFocused();
  await app.keyboard.type('5');
  await expect(quantity).toHaveValue('2.5');
  await expect
    .poll(() => api.get(`/orders/${id}`))
    .toMatchObject({subtotal: '265.00'});
});

test('a shortage names who holds the rest, and the lines can be cut', async ({
  api,
  app,
}) => {
  const {small, mug, order} = await shop(api);
  const holder = await order([[small, 8]], ['confirm']);
  const {id} = await order([
    [small, 5],
    [mug, 1],
  ]);
  await app.goto(`/orders/edit?id=${id}`);
  await button(app, 'Confirm').click();
  await expect(shown(app, 'shortage')).toContainText(
    `Wanted5Available2Missing3Reserved byDeniz Market${holder.number}8`,
  );
  await button(app, 'Cut to available').click();
  await expect(field(app, 'Quantity: T-shirt (S)')).toHaveValue('2');
  await button(app, 'Confirm').click();
  await expectStatus(app, 'Confirmed');
  await expectStock(api, small, '10 / 10');
});

test("a confirmed order's reservation follows an edit, and a shipped one takes all but goods", async ({
  api,
  app,
}) => {
  const {small, order} = await shop(api);
  const {id} = await order([[small, 4]], ['confirm']);
  await app.goto(`/orders/${id}`);
  await chooseFromMenu(app, 'Edit');
  const quantity = field(app, 'Quantity: T-shirt (S)');
  await quantity.fill('11');
  await button(app, 'Save').click();
  await expect(shown(app, 'shortage')).toContainText('Wanted11Available10');
  await button(app, 'Close').click();
  await expectStock(api, small, '10 / 4');
  await quantity.fill('2');
  await button(app, 'Save').click();
  await expectStock(api, small, '10 / 2');

  await button(app, 'Ship').click();
  await expectStatus(app, 'Shipped');
  await chooseFromMenu(app, 'Correct order');
  await expect(quantity).toBeHidden();
  await field(app, 'VAT: T-shirt (S)').fill('10');
  await field(app, 'Note').fill('Reduced rate');
  await field(app, 'Unit price: T-shirt (S)').fill('90');
  await button(app, 'Save').click();
  await expect(shown(app, 'totals')).toContainText('Total₺198.00');
  await expect
    .poll(() => api.get(`/orders/${id}`))
    .toMatchObject({grandTotal: '198.00', note: 'Reduced rate'});
  await expectStock(api, small, '8 / 0');
});

test.describe('on a wide window', () => {
  test.use({viewport: DESKTOP});

  test('a whole order is entered and shipped from the keyboard', async ({
    api,
    app,
  }) => {
    const {mug} = await shop(api);
    await addDress(api);
    await app.goto('/orders');
    await expect(app.getByText('No sales orders yet')).toBeVisible();
    const keys = app.keyboard;

    await keys.press('n');
    await expect(
      app.getByRole('searchbox', {name: 'Search customers'}),
    ).toBeFocused();
    await keys.type('deniz\n');
    await expect(search(app)).toBeFocused();
    await keys.type('3*TS-S\n');
    await keys.type('mu\n');
    await expect(field(app, 'Quantity: Mug')).toBeFocused();
    await keys.type('2');
    await keys.press('Tab');
    await keys.type('35');
    await keys.press('Tab');
    await keys.type('10\n');
    await expect(search(app)).toBeFocused();
    await keys.type('dress\n');
    await expect(field(app, 'S / Black')).toBeFocused();
    await keys.type('1');
    await keys.press('Tab');
    await keys.type('2\n');
    await expect(search(app)).toBeFocused();
    await expect(shown(app, 'live-total')).toHaveText('₺795.60');

    await keys.press('Control+Enter');
    await expectStatus(app, 'Confirmed');
    await expect(shown(app, 'orders')).toContainText('₺795.60');
    await expect(button(app, 'Ship')).toBeEnabled();
    await keys.press('Control+Enter');
    await expect(
      app.getByText('Press Enter for the next step: Ship'),
    ).toBeVisible();
    await expectStock(api, mug, '20 / 2');
    await keys.press('Enter');
    await expectStock(api, mug, '18 / 0');
    await app.reload();
    await expectStatus(app, 'Shipped');
  });
});

test('browsing stays open and counts, and a scan after a tap goes to the search', async ({
  api,
  app,
}) => {
  const {customer} = await shop(api);
  await app.goto(`/orders/edit?contactId=${customer.id}`);
  await button(app, 'Browse products').first().click();
  const mug = shown(app, 'product-results').getByRole('button', {name: 'Mug'});
  await mug.click();
  await expect(mug).toContainText('1 on the order');
  await scan(app, 'TS-S');
  await expect(shown(app, 'live-total')).toHaveText('₺168.00');
  await button(app, 'Back to the lines').click();
  await expect(field(app, 'Quantity: Mug')).toHaveValue('1');
});

test('in a long order, a scan brings its line into view and a large grid takes quantities', async ({
  api,
  app,
}) => {
  const {order} = await shop(api);
  const {variants} = await api.addProduct({
    name: 'Sock',
    sku: 'SK',
    variants: Array.from({length: 120}, (_, at) => ({
      options: {
        Size: `${36 + (at % 10)}`,
        Colour: `Shade ${Math.floor(at / 10)}`,
      },
      sku: `SK-${at}`,
      stockQty: 5,
    })),
  });
  const {id} = await order(variants.map(variant => [variant, 1]));
  await app.goto(`/orders/edit?id=${id}`);
  await search(app).click();
  await scan(app, 'TS-S');
  await expect(field(app, 'Quantity: T-shirt (S)')).toBeInViewport();
  await scan(app, 'SK-40');
  await expect(field(app, 'Quantity: Sock (36 / Shade 4)')).toBeInViewport();
  await expect(field(app, 'Quantity: Sock (36 / Shade 4)')).toHaveValue('2');

  await scan(app, 'sock');
  await app.getByRole('radio', {name: 'Grid'}).click();
  await field(app, '45 / Shade 1').fill('3');
  await button(app, 'Add').click();
  await expect(field(app, 'Quantity: Sock (45 / Shade 1)')).toHaveValue('4');
  await expect(shown(app, 'live-total')).toHaveText('₺15,000.00');
});

test("a count before a product's name reaches the variant that is then chosen", async ({
  api,
  app,
}) => {
  const {customer} = await shop(api);
  await app.goto(`/orders/edit?contactId=${customer.id}`);
  await search(app).fill('4*shirt');
  await button(app, /^T-shirt/).click();
  await app.getByRole('radio', {name: 'M', exact: true}).click();
  await button(app, 'Add').click();
  await expect(field(app, 'Quantity: T-shirt (M)')).toHaveValue('4');
});

test('a viewer gets no editor, and an unknown order says so', async ({
  api,
  openDevice,
}) => {
  const {small, order} = await shop(api);
  const {id} = await order([[small, 1]]);
  const viewer = await openDevice(await api.addMember('viewer'));
  await viewer.goto(`${api.serverUrl}/orders/edit?id=${id}`);
  await expect(viewer.getByText('Your role does not allow this')).toBeVisible();
  await api.delete(`/orders/${id}`);
  await expect(viewer.getByText('This order does not exist')).toBeVisible();
});
