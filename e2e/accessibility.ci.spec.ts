import {shop} from './orders/scene';
import {DESKTOP, expect, PHONE, signIn, test, type ApiUser} from './support';
import {seriousFaults} from './support/axe';
import {declaredPaths} from './support/declared-paths';

const SIGNED_OUT = ['/sign-in', '/register', '/forgot-password', '/reset'];
const WITHOUT_PARAMETERS = [
  '/',
  '/reports',
  '/reports/accountant',
  '/reports/best-sellers',
  '/reports/dead-stock',
  '/contacts/import',
  '/contacts',
  '/contacts/edit',
  '/who-owes',
  '/cheques',
  '/products',
  '/products/import',
  '/price-lists',
  '/reprice',
  '/stock-counts',
  '/reorder',
  '/orders',
  '/to-pack',
  '/claims',
  '/payouts',
  '/invoices',
  '/returns',
  '/returns/new',
  '/sell',
  '/pending',
  '/join',
  '/workspaces',
  '/workspaces/new',
  '/settings',
  '/settings/workspace',
  '/settings/numbering',
  '/settings/backups',
  '/settings/restore-review',
  '/settings/team',
  '/settings/api-keys',
  '/settings/integrations',
  '/settings/e-invoice',
];

/** Fills the workspace, and gives the URL of each screen that shows a record. */
async function recordScreens(api: ApiUser) {
  const {customer, shirt, small, order} = await shop(api);
  const draft = await order([[small, 1]]);
  const confirmed = await order([[small, 2]], ['confirm']);
  const invoice = await api.addInvoice({
    contactId: customer.id,
    lines: [{variantId: small.id, qty: 1}],
  });
  const returned = await api.post('/returns', {
    invoiceId: invoice.id,
    lines: [{variantId: small.id, amount: 10}],
  });
  const count = await api.post('/stock-counts');
  await api.post(`/stock-counts/${count.id}/lines`, {
    lines: [{variantId: small.id, qty: 3}],
  });
  const list = await api.post('/price-lists', {name: 'Dealers'});
  const cheque = await api.post('/account-payments', {
    contactId: customer.id,
    kind: 'sales',
    amount: 20,
    method: 'cheque',
  });
  return {
    '/price-lists/:id': `/price-lists/${list.id}`,
    '/price-lists/:id/file': `/price-lists/${list.id}/file`,
    '/stock-counts/:id': `/stock-counts/${count.id}?view=differing`,
    '/who-owes/:contactId': `/who-owes/${customer.id}`,
    '/account-entries/:id': `/account-entries/${cheque.id}`,
    '/contacts/:id': `/contacts/${customer.id}`,
    '/products/:id': `/products/${shirt.id}`,
    '/products/edit': `/products/edit?id=${shirt.id}`,
    '/orders/:id': `/orders/${confirmed.id}`,
    '/orders/:id/pack': `/orders/${confirmed.id}/pack`,
    '/orders/edit': `/orders/edit?id=${draft.id}`,
    '/orders/:orderId/return': `/orders/${invoice.orderId}/return?variantId=${small.id}`,
    '/returns/:id': `/returns/${returned.id}`,
    '/invoices/:id': `/invoices/${invoice.id}`,
    // With listings in it, morning-run.spec.ts audits it.
    '/settings/integrations/:id/listings': `/settings/integrations/${draft.id}/listings`,
    '/document': `/document?path=/invoices/${invoice.id}/pdf`,
  };
}

for (const [locale, viewport] of [
  ['tr-TR', PHONE],
  ['en-US', DESKTOP],
] as const) {
  test.describe(`${locale}, ${viewport.width} wide`, () => {
    test.use({locale, viewport});

    test('no screen has a serious accessibility fault', async ({page, api}) => {
      const records = await recordScreens(api);
      expect(
        [...SIGNED_OUT, ...WITHOUT_PARAMETERS, ...Object.keys(records)].sort(),
      ).toEqual(declaredPaths().sort());

      const faults: string[] = [];
      async function audit(url: string) {
        await page.goto(url);
        await expect(page.getByRole('heading').first()).toBeVisible();
        faults.push(...(await seriousFaults(page, url)));
      }
      for (const url of SIGNED_OUT) await audit(url);
      await signIn(page, api);
      for (const url of [...WITHOUT_PARAMETERS, ...Object.values(records)])
        await audit(url);
      expect(faults).toEqual([]);
    });
  });
}
