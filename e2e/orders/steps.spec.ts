import {button, expect, field, test} from '../support';
import {
  chooseFromMenu,
  expectStatus,
  expectStock,
  scan,
  shop,
  shown,
} from './scene';

test('items are checked off by scanning, and the rest becomes a backorder', async ({
  api,
  app,
}) => {
  const {small, mug, order} = await shop(api);
  const first = await order(
    [
      [small, 5],
      [mug, 1],
    ],
    ['confirm'],
  );
  await app.goto(`/orders/${first.id}`);
  await button(app, 'Ship part').click();
  await app.getByRole('searchbox', {name: 'Scan to check off'}).click();
  const result = shown(app, 'scan-result');
  await scan(app, 'TS-M');
  await expect(result).toContainText(
    'Wrong item: T-shirt (M) is not on this order',
  );
  await scan(app, 'TS-S', 'ts-s', mug.barcode, mug.barcode);
  await expect(result).toContainText('Too many: Mug is fully packed');
  await expect(field(app, 'To ship: T-shirt (S)')).toHaveValue('2');
  await button(app, 'Ship packed').click();

  await expectStatus(app, 'Shipped');
  await expectStock(api, small, '8 / 3');
  await app.getByRole('button', {name: 'Backorder with the rest'}).click();
  await expectStatus(app, 'Confirmed');
  await expect(shown(app, 'order-line')).toHaveText([/T-shirt.*3 pcs/]);
  await expect(
    app.getByRole('button', {name: `${first.number} The rest of order`}),
  ).toBeVisible();
});

test('order and invoice link to each other, and cancelling the invoice reopens the order', async ({
  api,
  app,
}) => {
  const {small, order} = await shop(api);
  const {id, number} = await order([[small, 1]], ['confirm', 'ship']);
  await app.goto(`/orders/${id}`);
  await button(app, 'Create invoice').click();
  await button(app, 'Issue invoice').click();
  await app.getByRole('button', {name: number}).click();
  await expectStatus(app, 'Invoiced');
  await app.getByRole('button', {name: /^INV-\d{4}-000001/}).click();
  await chooseFromMenu(app, 'Cancel invoice');
  await button(app.getByRole('dialog'), 'Cancel invoice').click();
  await app.getByRole('button', {name: number}).click();
  await expectStatus(app, 'Shipped');
  await expect(button(app, 'Create invoice')).toBeVisible();
});

for (const [steps, effect] of [
  [[], 'Stock does not change'],
  [['confirm'], 'These reservations will be released:T-shirt (S)3 pcs'],
  [
    ['confirm', 'ship'],
    'These goods will be returned to stock:T-shirt (S)3 pcs',
  ],
] as const) {
  test(`cancelling after [${steps}] says first what it does`, async ({
    api,
    app,
  }) => {
    const {small, order} = await shop(api);
    const {id} = await order(
      [
        [small, 1],
        [small, 2],
      ],
      [...steps],
    );
    await app.goto(`/orders/${id}`);
    await chooseFromMenu(app, 'Cancel order');
    await expect(app.getByRole('dialog')).toContainText(effect);
    await button(app, 'Cancel order').click();
    await expectStatus(app, 'Cancelled');
    await expect
      .poll(() => api.get(`/orders/${id}`))
      .toMatchObject({status: 'cancelled'});
    await expectStock(api, small, '10 / 0');
  });
}

test('a double tap does one step, also where the next button takes its place', async ({
  api,
  app,
}) => {
  const {small, order} = await shop(api);
  const {id} = await order([[small, 3]]);
  await app.goto(`/orders/edit?id=${id}`);

  /** Taps a button, and its successor at the moment that it appears or is uncovered. */
  async function doubleTap(name: string, next: string) {
    await expect(button(app, name)).toBeEnabled();
    const second = await app.evaluateHandle(
      label => ({
        done: new Promise<void>(resolve => {
          const watcher = new MutationObserver(() => {
            const target = [...document.querySelectorAll('button')].find(
              each => each.lastElementChild?.textContent === label,
            );
            if (!target || document.querySelector('[aria-modal=true]')) return;
            watcher.disconnect();
            target.click();
            resolve();
          });
          watcher.observe(document.body, {
            subtree: true,
            childList: true,
            characterData: true,
          });
        }),
      }),
      next,
    );
    await button(app, name).dblclick();
    await second.evaluate(({done}) => done);
    await expect(button(app, next)).toBeEnabled();
  }

  await button(app, 'Scan a barcode').click();
  await doubleTap('Done', 'Confirm');
  await doubleTap('Confirm', 'Ship');
  await doubleTap('Ship', 'Create invoice');
  await doubleTap('Create invoice', 'Issue invoice');
  await expect
    .poll(() => api.list('invoices'))
    .toMatchObject([{status: 'draft'}]);
  const {timeline} = await api.get(`/orders/${id}`);
  expect(timeline.map(event => event.type)).toEqual([
    'created',
    'confirmed',
    'shipped',
    'invoiced',
  ]);
  await expectStock(api, small, '7 / 0');
});

test("ordering again takes today's prices", async ({api, app}) => {
  const {shirt, small, order} = await shop(api);
  const {id} = await order([[small, 2]], ['confirm', 'ship']);
  await api.patch(`/products/${shirt.id}`, {
    baseVersion: shirt.version,
    salePrice: 110,
    name: 'Polo',
  });
  await app.goto(`/orders/${id}`);
  await expect(shown(app, 'order-line')).toContainText('Polo');
  await chooseFromMenu(app, 'Order again');
  await expect(shown(app, 'live-total')).toHaveText('₺264.00');
  await expect
    .poll(async () =>
      (await api.list('orders')).map(each => each.grandTotal).sort(),
    )
    .toEqual(['240.00', '264.00']);
});

test('a quotation and a delivery note open as PDFs', async ({api, app}) => {
  const {small, order} = await shop(api);
  for (const [steps, label, route] of [
    [[], 'Share quotation', 'pdf'],
    [['confirm', 'ship'], 'Share delivery note', 'delivery-note'],
  ] as const) {
    const {id} = await order([[small, 1]], [...steps]);
    await app.goto(`/orders/${id}`);
    const reply = app.waitForResponse(`**/api/orders/${id}/${route}*`);
    await chooseFromMenu(app, label);
    expect((await reply).headers()['content-type']).toBe('application/pdf');
    await expect(app.locator('canvas').first()).toBeVisible();
  }
});

test('a purchase order starts from purchase prices, and receiving adds stock', async ({
  api,
  app,
}) => {
  const {variants} = await api.addProduct({purchasePrice: '60'});
  await api.addContact({type: 'supplier', name: 'Ege Tekstil'});
  await app.goto('/orders?kind=purchase');
  await button(app, 'New purchase order').click();
  await app.getByRole('button', {name: 'Ege Tekstil'}).click();
  await app.getByRole('searchbox', {name: 'Search or scan'}).click();
  await scan(app, '25*TS-S');
  await expect(shown(app, 'live-total')).toHaveText('₺1,800.00');
  await button(app, 'Confirm').click();
  await button(app, 'Receive').click();
  await expectStatus(app, 'Received');
  await expectStock(api, variants[0], '35 / 0');
});

test('the list counts by status, and finds by number, customer, product and date', async ({
  api,
  app,
}) => {
  const {small, mug, order} = await shop(api);
  const other = await api.addContact({name: 'IŞIK Elektrik'});
  await order([[small, 1]]);
  const second = await order([[mug, 1]], ['confirm']);
  await api.addOrder(
    {
      contactId: other.id,
      date: '2020-02-02',
      lines: [{variantId: small.id, qty: 2}],
    },
    ['cancel'],
  );
  await app.goto('/orders');
  const chips = app
    .getByRole('radiogroup', {name: 'Status'})
    .getByRole('radio');
  const cards = shown(app, 'orders').getByRole('button');
  await expect(chips).toHaveText([
    'All3',
    'Open2',
    'Draft1',
    'Confirmed1',
    'Shipped0',
    'Invoiced0',
    'Cancelled1',
  ]);
  await expect(cards).toHaveText([/₺48.00/, /₺120.00/, /₺240.00/]);

  const search = app.getByRole('searchbox');
  for (const [text, found] of [
    ['isik', [/₺240.00/]],
    [second.number.slice(-6), [/₺48.00/]],
    ['deniz shirt', [/₺120.00/]],
    ['mug', [/₺48.00/]],
  ] as const) {
    await search.fill(text);
    await expect(cards).toHaveText([...found]);
  }
  await expect(chips.first()).toHaveText('All1');

  await search.fill('');
  await button(app, 'Filters').click();
  await button(app, 'Dates').click();
  await button(app, 'Last 7 days').click();
  await expect(cards).toHaveCount(2);
  await chips.filter({hasText: 'Draft'}).click();
  await expect(cards).toHaveText([/₺120.00/]);
  await app.goto('/orders?filter=today');
  await expect(cards).toHaveText([/₺48.00/]);
});
