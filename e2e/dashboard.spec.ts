import {addDays} from '@erp/domain';
import {expect, signIn, test} from './support';

const button = (page, name) => page.getByRole('button', {name});
const figures = page => page.getByTestId('figure').filter({visible: true});

/** Each order's total is 120.00 times its quantity. */
async function addTrade(api) {
  const {id: contactId} = await api.addContact({type: 'both'});
  const {variants} = await api.addProduct({stockQty: 100, purchasePrice: 60});
  await api.addProduct({
    name: 'Scarf',
    sku: 'SC',
    stockQty: 2,
    reorderLevel: 2,
  });
  const of = (qty, fields = {}) => ({
    contactId,
    lines: [{variantId: variants[0].id, qty}],
    ...fields,
  });
  const {date: today} = await api.addOrder(of(1));
  await api.addOrder(of(2), ['confirm']);
  await api.addOrder(of(4), ['confirm', 'cancel']);
  await api.addOrder(of(5, {kind: 'purchase'}), ['confirm']);
  await api.addInvoice(of(8));
  const {id} = await api.addInvoice(of(16, {date: addDays(today, -40)}));
  await api.post(`/invoices/${id}/payments`, {amount: 920, method: 'bank'});
  return {today};
}

test('acceptance check 1: a new workspace opens on zeros and the first-product prompt', async ({
  page,
}) => {
  const chartLoads: string[] = [];
  // The service worker fetches every file for offline use; only the page's own loads count.
  page.on('request', request => {
    if (request.url().includes('SalesBars')) chartLoads.push(request.url());
  });
  await page.goto('/');
  await button(page, 'Create an account').click();
  await page.getByRole('textbox', {name: 'Your name'}).fill('Ayşe Yılmaz');
  await page
    .getByRole('textbox', {name: 'E-mail'})
    .fill(`${crypto.randomUUID()}@example.com`);
  await page
    .locator('input[type=password]:visible')
    .fill('correct horse battery');
  await button(page, 'Create account').click();
  await page.getByRole('textbox', {name: 'Company name'}).fill('Test Ltd');
  await button(page, 'Create workspace').click();

  await expect(page.getByRole('heading', {name: 'Dashboard'})).toBeVisible();
  await expect(page.getByText('Test Ltd')).toBeVisible();
  await expect(figures(page)).toHaveText(['$0.00', '0', '$0.00', '0']);
  await button(page, 'Add a product').click();
  await expect(page.getByRole('heading', {name: 'New product'})).toBeVisible();
  expect(chartLoads).toEqual([]);
});

test('each card equals the list that it opens', async ({page, api}) => {
  await addTrade(api);
  await signIn(page, api);
  await expect(figures(page)).toHaveText(['₺1,200.00', '2', '₺1,960.00', '1']);
  await expect(button(page, 'Add a product')).toBeHidden();
  const rows = button(page, /Deniz Market|Scarf|T-shirt/);
  const home = page.getByRole('tab', {name: 'Dashboard'});

  await page.getByTestId('today-sales').click();
  await expect(rows).toHaveText([/₺960\.00/, /₺240\.00/]);
  // What was typed in a list must not hide rows the next time that a card opens it.
  await page.getByRole('searchbox').fill('nothing');
  await home.click();
  await page.getByTestId('open-orders').click();
  await expect(rows).toHaveText([/₺240\.00/, /₺120\.00/]);

  await page.getByRole('tab', {name: 'Products'}).click();
  await page.getByRole('searchbox').fill('shirt');
  await home.click();
  await page.getByTestId('low-stock').click();
  await expect(rows).toHaveText([/Scarf/]);

  await home.click();
  await page.getByTestId('unpaid-invoices').click();
  await expect(rows).toHaveText([/₺1,000\.00/, /₺960\.00/]);
  await expect(page.getByTestId('list-sum').filter({visible: true})).toHaveText(
    '2 invoices₺1,960.00 open',
  );
});

test('offline, the Dashboard follows what is done, and its chart has a table', async ({
  page,
  api,
}) => {
  await addTrade(api);
  await signIn(page, api);
  const chart = page.getByTestId('sales-chart');
  await expect(chart.getByRole('img')).toHaveAccessibleName(
    /₺1,200\.00 in all/,
  );
  await expect(page.getByTestId('sales-bars').locator('> *')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByTestId('open-orders').click();
  await button(page, /₺120\.00/).click();
  await button(page, 'Confirm').click();
  await expect(button(page, /^Ship$/)).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', {name: 'Dashboard'}).click();
  await expect(figures(page)).toHaveText(['₺1,320.00', '2', '₺1,960.00', '1']);

  await button(page, 'Show as a table').click();
  await expect(chart.getByRole('img')).toBeHidden();
  await expect(chart).toContainText(/\d{4}₺1,320\.00$/);
});

test.describe('with nothing stored for offline use', () => {
  test.use({serviceWorkers: 'block'});

  test('a chart that cannot be fetched gives way to its table', async ({
    page,
    api,
  }) => {
    await addTrade(api);
    await page.route('**/SalesBars*', route => route.abort());
    await signIn(page, api);
    await expect(page.getByTestId('sales-chart')).toContainText(
      /\d{4}₺1,200\.00$/,
    );
    await expect(figures(page)).toHaveCount(4);
  });
});

test('Reports follow the range, and keep their last answer offline', async ({
  page,
  api,
}) => {
  const {today} = await addTrade(api);
  await signIn(page, api);
  await button(page, /^Reports/).click();
  // Sales, purchases, margin, receivables, payables, and 176 T-shirts at 60.
  const standing = ['₺1,960.00', '₺0.00', '₺10,560.00'];
  const recent = ['₺1,000.00', '₺300.00', '₺320.00', ...standing];
  await expect(figures(page)).toHaveText(recent);
  await expect(page.getByTestId('margin')).toContainText('40% of net sales');

  await page.getByLabel('From', {exact: true}).fill(addDays(today, -40));
  await expect(figures(page)).toHaveText([
    '₺2,600.00',
    '₺300.00',
    '₺960.00',
    ...standing,
  ]);
  await page.getByLabel('To', {exact: true}).fill(addDays(today, -41));
  await expect(page.getByText('Cannot be before the first day')).toBeVisible();
  await expect(figures(page)).toHaveCount(0);

  await page.context().setOffline(true);
  await page.getByRole('radio', {name: 'Last 30 days'}).click();
  await expect(page.getByText('These figures are from')).toBeVisible();
  await expect(figures(page)).toHaveText(recent);
  await page.getByRole('radio', {name: 'Last year'}).click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(figures(page)).toHaveCount(6);
});

test('a large amount stays on one line of its card', async ({page, api}) => {
  const [{id: variantId}] = (await api.addProduct()).variants;
  const lines = [{variantId, qty: 1, unitPrice: '106608.99'}];
  await api.addInvoice({contactId: (await api.addContact()).id, lines});
  await signIn(page, api);
  await expect(figures(page).first()).toHaveText('₺127,930.79');
  const heightOf = async (at: number) =>
    (await figures(page).nth(at).boundingBox())!.height;
  expect(await heightOf(0)).toBe(await heightOf(1));
});
