import {
  HepsiburadaStandIn,
  TrendyolStandIn,
} from '../packages/stand-ins/src/marketplaces';
import {goOffline, goOnline} from './offline/device';
import {DESKTOP, expect, signIn, test as base} from './support';
import {seriousFaults} from './support/axe';

const test = base.extend<{
  standIns: {trendyol: TrendyolStandIn; hepsiburada: HepsiburadaStandIn};
}>({
  // Automatic, so that the server has restarted before anyone signs in.
  standIns: [
    async ({server}, use) => {
      const trendyol = await new TrendyolStandIn(0).start();
      const hepsiburada = await new HepsiburadaStandIn().start();
      await server.restart({
        TRENDYOL_URL: trendyol.url,
        HEPSIBURADA_ORDERS_URL: hepsiburada.url,
        HEPSIBURADA_LISTINGS_URL: hepsiburada.url,
        MARKETPLACE_PAUSE_MS: '0',
      });
      await use({trendyol, hepsiburada});
      await Promise.all([trendyol.close(), hepsiburada.close()]);
    },
    {auto: true},
  ],
});

const button = (within, name: string | RegExp) =>
  within.getByRole('button', {name}).filter({visible: true});
const text = (within, words: string | RegExp) =>
  within.getByText(words).filter({visible: true});

async function connected(api, standIn) {
  const {id} = await api.post('/integrations', standIn.connection);
  return () => api.post(`/integrations/${id}/sync`);
}

test('acceptance check 10: an order that the marketplace returns twice is created once, with a channel badge', async ({
  api,
  app,
  standIns: {trendyol},
}) => {
  await api.addProduct();
  await connected(api, trendyol);
  trendyol.packages.push(trendyol.sell({lines: [{sku: 'TS-S', price: 99.99}]}));

  await app.goto('/settings/integrations');
  await button(app, 'Sync now').click();
  await expect(text(app, 'Trendyol is up to date.')).toBeVisible();
  await app.goto('/orders');
  const card = button(app, /Elif Örnekoğlu/);
  await expect(card).toHaveCount(1);
  await expect(card).toContainText('Trendyol');
  await expect(card).toContainText('99.99');
  expect(await api.list('orders')).toHaveLength(1);
});

test('an owner connects, sees a failure in plain words, pauses and disconnects', async ({
  api,
  app,
  standIns: {hepsiburada},
}) => {
  hepsiburada.sell({lines: [{sku: 'TS-S'}]});
  await app.goto('/settings/integrations');
  await button(app, 'Connect Hepsiburada').click();
  const sheet = app.getByRole('dialog');
  await sheet.getByLabel('Merchant ID').fill(hepsiburada.sellerId);
  await sheet.getByLabel('Service key').fill('wrong');
  await sheet
    .getByLabel('Integrator name')
    .fill(hepsiburada.credentials.integratorName);
  await button(sheet, /^Connect$/).click();
  await expect(sheet.getByRole('alert')).toContainText('did not accept');
  await sheet
    .getByLabel('Service key')
    .fill(hepsiburada.credentials.serviceKey);
  await button(sheet, /^Connect$/).click();
  await expect(text(app, 'Hepsiburada is up to date.')).toBeVisible();
  await expect(button(app, /Needs mapping/)).toBeVisible();

  const card = app.getByTestId('marketplaceB');
  hepsiburada.fail({status: 429});
  await button(card, 'Sync now').click();
  await expect(card.getByRole('alert')).toContainText('too many requests');
  await card.getByRole('switch', {name: /Automatic sync/}).click();
  await expect(card).toContainText('Paused');

  await button(card, 'More actions').click();
  await button(app, 'Disconnect').click();
  await button(
    app.getByRole('dialog', {name: 'Disconnect Hepsiburada?'}),
    'Disconnect',
  ).click();
  await expect(card).toContainText('Not connected');
  expect(await api.list('orders')).toHaveLength(1);
});

test('a line is mapped without a connection, and the next order remembers it', async ({
  api,
  page,
  context,
  standIns: {trendyol},
}) => {
  const [, medium] = (await api.addProduct()).variants;
  const sync = await connected(api, trendyol);
  const sale = {lines: [{sku: 'TY-77', name: 'Basic Tişört', qty: 2}]};
  trendyol.sell(sale);
  await sync();
  await signIn(page, api);
  await page.goto('/orders');
  await page.getByRole('radio', {name: /Needs mapping/}).click();
  await button(page, /Elif Örnekoğlu/).click();
  await expect(text(page, /^Trendyol order/)).toBeVisible();
  await expect(button(page, /^Ship$/)).toBeHidden();

  await context.setOffline(true);
  await button(page, 'Pick the product').click();
  await button(page.getByRole('dialog'), /T-shirt/).click();
  await button(page.getByRole('dialog'), /TS-M/).click();
  await button(page, /^Map$/).click();
  await expect(button(page, /^Ship$/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => api.stockOf(medium)).toBe('10 / 2');

  trendyol.sell(sale);
  await sync();
  expect(await api.stockOf(medium)).toBe('10 / 4');
  await button(page, 'More actions').click();
  await button(page, 'Cancel order').click();
  await expect(text(page, /does not cancel it on Trendyol/)).toBeVisible();
});

test('an item that cannot be supplied is cancelled there after a question, and a refusal can be retried', async ({
  api,
  app,
  standIns: {trendyol},
}) => {
  await api.addProduct();
  trendyol.sell({lines: [{sku: 'TS-S', qty: 2}, {sku: 'TS-M'}]});
  await (
    await connected(api, trendyol)
  )();
  const [{id}] = await api.list('orders');
  trendyol.fail({path: 'unsupplied', status: 400, times: 1});

  await app.goto(`/orders/${id}`);
  await button(app, 'Cannot supply').click();
  await expect(text(app, /It fines you for that/)).toBeVisible();
  await app.getByRole('checkbox', {name: /TS-M/}).click();
  await button(app, /accept the fine/).click();
  const side = app.getByTestId('marketplace-side');
  await expect(side).toContainText('Trendyol refused the request');
  await button(side, 'Retry').click();
  await expect(app.getByTestId('order-status')).toHaveText('Cancelled', {
    timeout: 30_000,
  });
  expect(
    (await api.list('orders')).find(order => order.id !== id).lines,
  ).toMatchObject([{qty: '2', description: 'TS-S'}]);
});

test('parcels are checked by scan and shipped without a connection, and wait there for their invoices', async ({
  api,
  page,
  context,
  standIns: {trendyol},
}) => {
  await api.addProduct();
  const parcel = trendyol.sell({lines: [{sku: 'TS-S', qty: 2}]});
  trendyol.sell({
    lines: [{sku: 'TS-M'}],
    buyer: {id: 2, name: 'Can Acele'},
    shipBy: Date.now() - 1000,
  });
  await (
    await connected(api, trendyol)
  )();
  await signIn(page, api);
  await button(page, /2 marketplace orders to pack/).click();
  const rows = page.getByTestId('to-pack').getByRole('button');
  await expect(rows.first()).toContainText(/Can Acele.*Late/);

  await context.setOffline(true);
  async function scan(code: unknown, answer: string) {
    await page.keyboard.type(`${code}\n`);
    await expect(page.getByTestId('scan-result')).toContainText(answer);
  }
  await scan(parcel.cargoTrackingNumber, 'now scan 2 × TS-S');
  await scan('TS-M', 'Wrong item');
  await scan('TS-S', 'still to scan 1 × TS-S');
  await scan('TS-S', 'parcel complete');
  await scan('TS-S', 'No waiting order lacks');
  await button(page, 'Select all').click();
  await button(page, 'Ship (1)').click();
  await button(page.getByRole('dialog'), /^Ship$/).click();
  await expect(page.getByTestId('not-done')).toContainText(
    /Can Acele.*not been checked/,
  );
  await button(page, /^Done$/).click();
  await expect(rows.last()).toContainText('To invoice');

  await context.setOffline(false);
  await expect.poll(() => parcel.status, {timeout: 30_000}).toBe('Picking');
  await button(page, 'Ship and invoice (2)').click();
  await button(page.getByRole('dialog'), /^Ship and invoice$/).click();
  await button(page, /^Done$/).click();
  await expect(text(page, 'Nothing is waiting to be packed.')).toBeVisible();
  expect(await api.list('invoices')).toHaveLength(2);
});

test('a claim that two people receive makes one return, shoppers stay out of the way, and a payout settles their invoices', async ({
  api,
  page,
  standIns: {trendyol},
}) => {
  await api.addProduct();
  await api.addContact({name: 'Deniz Market'});
  const parcels = ['Ada Bir', 'Can İki', 'Ece Üç'].map((name, id) =>
    trendyol.sell({lines: [{sku: 'TS-S', qty: 2}], buyer: {id, name}}),
  );
  const claim = trendyol.claim(parcels[0]);
  await (
    await connected(api, trendyol)
  )();
  for (const {id} of await api.list('orders'))
    await api.post(`/orders/${id}/dispatch`);
  const regular = (await api.list('contacts')).find(
    ({name}) => name === 'Ece Üç',
  );
  await api.addOrder({contactId: regular.id, lines: []});
  await signIn(page, api);
  const sheet = page.getByRole('dialog');

  await button(page, /One marketplace return is waiting/).click();
  await page.getByRole('searchbox').fill(String(claim.cargoTrackingNumber));
  await page.keyboard.press('Enter');
  await expect(sheet).toContainText('Vazgeçtim');
  expect(await seriousFaults(page, 'Claim')).toEqual([]);
  await goOffline(page);
  await button(sheet, 'Receive').click();
  await expect(text(page, /No claims here/)).toBeVisible();
  await api.post(`/claims/${(await api.list('claims'))[0].id}/receive`);
  await goOnline(page);
  await expect(
    page.getByTestId('sync-band').filter({visible: true}),
  ).toHaveCount(0);
  expect(await api.list('returns')).toHaveLength(1);

  await page.goto('/orders/edit?kind=sales');
  await expect(button(sheet, /Deniz Market|Ada|Can İki|Ece/)).toHaveText([
    /Ece Üç/,
    /Deniz Market/,
  ]);

  await page.goto('/who-owes');
  await expect(page.getByTestId('owing-contact')).toHaveText([
    /Trendyol.*600\.00/,
  ]);
  await page.getByTestId('owing-contact').click();
  await expect(page.getByTestId('open-item')).toHaveCount(3);
  await button(page, 'Payouts').click();
  await page
    .getByRole('searchbox')
    .fill(`${parcels[0].orderNumber}, ${parcels[1].orderNumber}`);
  await button(page, 'Select all').click();
  await button(page, 'Record a payout (2)').click();
  await sheet.getByLabel('Commission').fill('54,5');
  await expect(page.getByTestId('payout-net')).toContainText('305.50');
  await sheet.getByLabel('Money received').fill('300');
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText(/leave .*305\.50/);
  expect(await seriousFaults(page, 'Payout')).toEqual([]);
  await sheet.getByLabel('Money received').fill('305.5');
  await button(sheet, 'Save').click();
  await expect
    .poll(async () =>
      (await api.list('invoices')).map(({status}) => status).sort(),
    )
    .toEqual(['issued', 'paid', 'paid']);
});

test.describe('in Turkish, on a desktop', () => {
  test.use({locale: 'tr-TR', viewport: DESKTOP});

  test('an order that is cancelled after it shipped is flagged until someone handles it', async ({
    api,
    app,
    standIns: {trendyol},
  }) => {
    await api.addProduct();
    const sync = await connected(api, trendyol);
    const parcel = trendyol.sell({lines: [{sku: 'TS-S'}]});
    await sync();
    const [{id}] = await api.list('orders');
    await api.post(`/orders/${id}/ship`);
    trendyol.setStatus(parcel, 'Cancelled');
    await sync();

    await app.goto('/settings/integrations');
    await button(app, /Trendyol tarafında iptal edildi/).click();
    await button(app, 'İlgilenildi olarak işaretle').click();
    await expect(text(app, 'Trendyol tarafında iptal edildi')).toBeHidden();
    await expect
      .poll(async () => (await api.get(`/orders/${id}`)).marketplace.flag)
      .toBeNull();
  });
});
