import type {Page} from '@playwright/test';
import {shop} from './orders/scene';
import {button, DESKTOP, expect, field, inSheet, test} from './support';

test.use({viewport: DESKTOP});

/** Types into whatever has the cursor, then taps outside the sheet: once to stay, once to leave. */
async function expectAsking(page: Page, name: string) {
  await expect(field(page, name)).toBeFocused();
  await page.keyboard.type('7');
  await page.mouse.click(5, 5);
  await inSheet(page, 'Keep editing').click();
  await expect(field(page, name)).toHaveValue('7');
  await page.mouse.click(5, 5);
  await inSheet(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a stock adjustment is not dropped without asking', async ({app, api}) => {
  const {shirt} = await shop(api);
  await app.goto(`/products/${shirt.id}`);
  await button(app, 'Adjust stock').click();
  await expect(
    app.getByRole('searchbox', {name: 'Search variants'}),
  ).toBeFocused();
  await app.keyboard.type('TS-M\n');
  await expectAsking(app, 'Quantity');
});

test('a discount or a size grid is not dropped without asking', async ({
  app,
  api,
}) => {
  const {order, mug} = await shop(api);
  await app.goto(`/orders/edit?id=${(await order([[mug, 1]])).id}`);
  await button(app, 'Discount on all lines').click();
  await expectAsking(app, 'Discount');
  await button(app, /^T-shirt/).click();
  await expectAsking(app, 'S');
});

test('a payment is not dropped without asking', async ({app, api}) => {
  const {customer, mug} = await shop(api);
  const invoice = await api.addInvoice({
    contactId: customer.id,
    lines: [{variantId: mug.id, qty: 1}],
  });
  await app.goto(`/invoices/${invoice.id}`);
  await button(app, 'Record payment').click();
  await expectAsking(app, 'Amount');
});

test("a supplier's invoice number is not left without asking", async ({
  app,
  api,
}) => {
  const {mug} = await shop(api);
  const supplier = await api.addContact({type: 'supplier'});
  const order = await api.addOrder(
    {
      kind: 'purchase',
      contactId: supplier.id,
      lines: [{variantId: mug.id, qty: 1}],
    },
    ['confirm', 'receive'],
  );
  await app.goto(`/orders/${order.id}`);
  await button(app, 'Create invoice').click();
  await field(app, 'Supplier’s number').fill('A-17');
  await button(app, 'Back').click();
  await inSheet(app, 'Keep editing').click();
  await button(app, 'Issue invoice').click();
  await expect(app.getByTestId('invoice-summary')).toContainText('A-17');
});
