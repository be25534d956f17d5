import {
  PROFILE,
  COMPANY,
  SELLER_TAX_NUMBER,
} from '../packages/server/test/support/e-invoice-scene';
import {addPhoto} from '../packages/server/test/support/photos';
import {TrendyolStandIn} from '../packages/stand-ins/src/marketplaces';
import {goOffline, goOnline, savePhone} from './offline/device';
import {shop} from './orders/scene';
import {DESKTOP, expect, PHONE, signIn, test, type ApiUser} from './support';
import {seriousFaults} from './support/axe';

/** A screen's URL, and the buttons to press there. Each of them opens a sheet. */
type Way = [url: string, ...buttons: (string | RegExp)[]];
const MORE = 'More actions';

async function settingsWays(api: ApiUser): Promise<Way[]> {
  await api.post('/memberships', {email: `guest-${api.email}`, role: 'sales'});
  await api.post('/api-keys', {name: 'Web shop', role: 'sales'});
  return [
    ['/settings', 'Connect a phone'],
    ['/settings', 'Change your name'],
    ['/settings', 'Change password'],
    ['/settings/workspace', /^Time zone/],
    ['/settings/team', 'Invite someone'],
    ['/settings/team', /\(You\)/],
    ['/settings/team', /Invited/, 'Withdraw the invitation'],
    ['/settings/team', /Invited/, 'Send a new code'],
    ['/settings/api-keys', 'Create a key'],
    ['/settings/api-keys', 'Revoke Web shop'],
    ['/settings/e-invoice', /^Reason for 0% VAT/],
    ['/settings/integrations', 'Connect Hepsiburada'],
  ];
}

async function tradeWays(
  api: ApiUser,
  trendyol: TrendyolStandIn,
  isPhone: boolean,
): Promise<Way[]> {
  const rarer = isPhone ? ['More'] : [];
  const {customer, shirt, small, order} = await shop(api);
  const count = await api.post('/stock-counts');
  await api.post(`/stock-counts/${count.id}/lines`, {
    lines: [{variantId: small.id, qty: 3}],
  });
  await addPhoto(api, shirt);
  const short = await order([[small, 99]]);
  const confirmed = await order([[small, 2]], ['confirm']);

  await api.patch(`/workspaces/${api.workspace.id}`, {
    baseVersion: 1,
    taxNumber: SELLER_TAX_NUMBER,
  });
  await api.put('/einvoice-profile', PROFILE);
  const invoice = await api.addInvoice({
    contactId: (await api.addContact(COMPANY)).id,
    lines: [{variantId: small.id, qty: 1}],
  });
  await api.post(`/invoices/${invoice.id}/payments`, {
    amount: 20,
    method: 'cash',
  });

  const returned = await api.post('/returns', {
    invoiceId: invoice.id,
    lines: [{variantId: small.id, amount: 10}],
  });

  trendyol.sell({lines: [{sku: 'UNKNOWN'}]});
  const {id} = await api.post('/integrations', trendyol.connection);
  await api.post(`/integrations/${id}/sync`);
  const unmapped = (await api.list('orders')).find(each => each.needsMapping);

  return [
    [`/contacts/${customer.id}`, MORE, 'Delete'],
    [`/contacts/${customer.id}`, MORE, /^Opening balance/],
    [`/contacts/${invoice.contactId}`, 'Collect'],
    [`/contacts/${customer.id}`, 'Statement as PDF'],
    ['/products', 'Scan a barcode'],
    ['/products', 'Tools'],
    ['/stock-counts', 'New count'],
    [`/stock-counts/${count.id}`, /TS-S/],
    [`/stock-counts/${count.id}?view=differing`, 'Post count'],
    [`/products/${shirt.id}`, 'Adjust stock', /TS-S/],
    [`/products/${shirt.id}`, /: 2 reserved/],
    [`/products/${shirt.id}`, MORE, /^Delete/],
    [`/products/${shirt.id}`, MORE, 'Print labels', /^Paper/],
    [`/products/${shirt.id}`, 'Photo 1 of 1', 'Delete photo'],
    [`/products/edit?id=${shirt.id}`, 'Edit S'],
    ['/orders', 'Filters'],
    [`/orders/${short.id}`, 'Confirm'],
    [`/orders/${confirmed.id}`, MORE, /^Cancel order/],
    [`/orders/${unmapped.id}`, 'Pick the product', /T-shirt/, /TS-M/],
    [`/orders/edit?id=${short.id}`, /Deniz Market/, 'New customer'],
    [`/orders/edit?id=${short.id}`, 'Discount on all lines'],
    [`/orders/edit?id=${short.id}`, ...rarer, 'Order discount'],
    [`/orders/edit?id=${short.id}`, ...rarer, 'Add a service'],
    [`/sell?id=${short.id}`, 'Sell now'],
    [`/orders/${invoice.orderId}/return`, 'Exchange for another product'],
    [`/returns/${returned.id}`, MORE, /^Edit reason/],
    [`/returns/${returned.id}`, MORE, /^Cancel return/],
    [`/invoices/${invoice.id}`, 'Record payment'],
    [`/invoices/${invoice.id}`, /^Void the payment/],
    [`/invoices/${invoice.id}`, MORE],
    [`/invoices/${invoice.id}`, 'Download XML'],
    [`/orders/${unmapped.id}`, 'Cannot supply'],
    [
      `/settings/integrations/${id}/listings`,
      /UNKNOWN/,
      'Create a product from it',
    ],
    ['/settings/integrations', MORE, 'Disconnect'],
  ];
}

for (const [viewport, colorScheme] of [
  [PHONE, 'dark'],
  [DESKTOP, 'light'],
] as const) {
  test.describe(`${viewport.width} wide, ${colorScheme}`, () => {
    test.use({viewport, colorScheme});

    test('no sheet has a serious accessibility fault', async ({
      page,
      api,
      server,
    }) => {
      const trendyol = await new TrendyolStandIn(0).start();
      await server.restart({
        TRENDYOL_URL: trendyol.url,
        MARKETPLACE_PAUSE_MS: '0',
      });
      const ways = [
        ...(await settingsWays(api)),
        ...(await tradeWays(api, trendyol, viewport === PHONE)),
      ];
      await signIn(page, api);

      const faults: string[] = [];
      const dialog = page.getByRole('dialog');
      const titles = () =>
        dialog.evaluateAll(all => all.map(each => each.ariaLabel));
      /** Waits for another sheet than the one that was open. */
      async function audit(open: () => Promise<unknown>) {
        const before = await titles();
        await open();
        await expect
          .poll(async () =>
            (await titles()).filter(title => !before.includes(title)),
          )
          .toHaveLength(1);
        faults.push(...(await seriousFaults(page, String(await titles()))));
      }
      for (const [url, ...buttons] of ways) {
        await Promise.all([
          // A count cannot be posted until the server has compared it.
          url.endsWith('differing') && page.waitForResponse(/\/review$/),
          page.goto(url),
        ]);
        for (const [at, name] of buttons.entries()) {
          const button = (at > 0 ? dialog : page).getByRole('button', {
            name,
            exact: true,
          });
          await expect(button.first()).not.toHaveAttribute('aria-busy', 'true');
          await audit(() => button.first().click());
        }
      }

      const contact = await api.addContact({name: 'Ada Butik'});
      await page.goto(`/contacts/${contact.id}`);
      await expect(page.getByTestId('balance')).toBeVisible();
      await goOffline(page);
      await savePhone(page, '0532 111');
      await api.patch(`/contacts/${contact.id}`, {
        baseVersion: 1,
        phone: '0212 999',
      });
      await audit(() => goOnline(page));

      await trendyol.close();
      expect(faults).toEqual([]);
    });
  });
}
