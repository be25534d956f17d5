import {expectStatus, expectStock, shop} from '../orders/scene';
import {button, expect, signIn, test} from '../support';
import {
  addCustomer,
  band,
  draftMugs,
  goOffline,
  goOnline,
  openContact,
  savePhone,
  textOn,
} from './device';

test('acceptance check 9: an edit in airplane mode is 1 pending change, and reaches the server on reconnect', async ({
  api,
  app,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  await goOffline(app);
  await savePhone(app, '0532 111 22 33');
  await expect(band(app)).toContainText('Offline – 1 change pending');
  await expect(textOn(app, 'Customer · Pending')).toBeVisible();

  await band(app).click();
  await expect(textOn(app, 'Contact edit')).toBeVisible();
  await expect(textOn(app, 'Deniz Market · Phone')).toBeVisible();

  await goOnline(app);
  await expect(textOn(app, 'Everything is saved on the server.')).toBeVisible();
  expect((await api.get(`/contacts/${contact.id}`)).phone).toBe(
    '0532 111 22 33',
  );
});

test('an order is taken, confirmed and shipped offline, with a reload in the middle', async ({
  api,
  app,
}) => {
  const {mug} = await shop(api);
  await app.goto('/products');
  await expect(textOn(app, 'Mug')).toBeVisible();
  await goOffline(app);

  await draftMugs(app, 'Deniz Market', 3);
  await button(app, 'Confirm').click();
  await expectStatus(app, 'Confirmed');
  await app.reload();
  await button(app, 'Ship').click();
  await expectStatus(app, 'Shipped');
  await expect(band(app)).toContainText('Offline – 3 changes pending');
  expect(await api.list('orders')).toEqual([]);

  await goOnline(app);
  await expectStock(api, mug, '17 / 0');
  await expect(textOn(app, /SO-\d{4}-000001/)).toBeVisible();
});

test('offline orders arrive once, through a lost reply, a reload and two tabs', async ({
  api,
  app,
  context,
}) => {
  await shop(api);
  await app.goto('/products');
  await expect(textOn(app, 'Mug')).toBeVisible();
  await goOffline(app);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await addCustomer(app, 'Mavi Market');
  await draftMugs(otherTab, 'Mavi Market', 2);
  await draftMugs(app, 'Mavi Market', 3);
  for (const tab of [app, otherTab])
    await expect(band(tab)).toContainText('Offline – 3 changes pending');

  await context.route('**/api/orders', async route => {
    await route.fetch();
    await route.abort();
  });
  await context.setOffline(false);
  await expect.poll(() => api.list('orders')).toHaveLength(1);
  await expect(band(app)).toContainText('2 changes');
  await context.unrouteAll({behavior: 'ignoreErrors'});
  await Promise.all([app.goto('/pending'), otherTab.goto('/pending')]);

  for (const tab of [app, otherTab])
    await expect(
      textOn(tab, 'Everything is saved on the server.'),
    ).toBeVisible();
  const customers = (await api.list('contacts')).filter(
    ({name}) => name === 'Mavi Market',
  );
  expect(customers).toHaveLength(1);
  expect(await api.list('orders')).toMatchObject(
    ['2', '3'].map(qty => ({contactId: customers[0].id, lines: [{qty}]})),
  );
});

test('a stopped server shows the same band, and the queue goes when it is back', async ({
  api,
  app,
  server,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  await server.stop();
  try {
    await savePhone(app, '0212 555');
    await expect(band(app)).toContainText('Offline – 1 change pending');
  } finally {
    await server.start();
  }
  await expect(band(app)).toBeHidden({timeout: 40_000});
  expect((await api.get(`/contacts/${contact.id}`)).phone).toBe('0212 555');
});

test('a server error shows a toast with Retry, and the change is kept', async ({
  api,
  app,
  context,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  const json = {code: 'SERVER_ERROR', message: 'Something broke'};
  await context.route('**/api/contacts/*', route =>
    route.fulfill({status: 500, json}),
  );
  await savePhone(app, '0212 555');
  const toast = app.getByRole('alert').filter({hasText: json.message});
  await button(toast, 'Retry').click();
  await expect(band(app)).toContainText('Not syncing');
  await context.unrouteAll();
  await expect(band(app)).toBeHidden({timeout: 40_000});
  expect((await api.get(`/contacts/${contact.id}`)).phone).toBe('0212 555');
});

test('an expired sign-in returns to Sign in, and the queue goes after it', async ({
  api,
  app,
  context,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  await goOffline(app);
  await savePhone(app, '0212 555');
  await context.clearCookies();
  await app.reload();
  await expect(band(app)).toContainText('1 change pending');
  await context.setOffline(false);
  await expect(textOn(app, 'Your sign-in has expired')).toBeVisible();

  await signIn(app, api);
  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({phone: '0212 555'});
});
