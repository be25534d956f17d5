import fs from 'node:fs';
import {expectStock, shop} from '../orders/scene';
import {test as base, expect, type ApiUser} from '../support';
import {launch, type BROWSERS} from './browsers';
import {userOf} from './user';

type User = ReturnType<typeof userOf> & {restartBrowser(): Promise<void>};

const test = base.extend<{engine: keyof typeof BROWSERS; user: User}>({
  engine: ['Firefox', {option: true}],
  user: async ({engine, server}, use, testInfo) => {
    const profile = testInfo.outputPath('profile');
    fs.mkdirSync(profile);
    let browser = await launch(engine, profile);
    await use({
      ...userOf(() => browser.driver, server.url),
      async restartBrowser() {
        await browser.close();
        browser = await launch(engine, profile);
      },
    });
    const picture = await browser.driver
      .takeScreenshot()
      .finally(browser.close);
    fs.writeFileSync(testInfo.outputPath('last.png'), picture, 'base64');
  },
});

async function signIn(user: User, api: ApiUser) {
  await user.open('/');
  await user.type('E-mail', api.email);
  await user.type('Password', `${api.password}\n`);
  await user.press('Products…');
  await user.sees('Mug');
}

async function typeOrder(user: User) {
  await user.press('Orders…', 'New sales order', 'Deniz Market…');
  await user.type('Search or scan…', '3*TS-M\n');
  await user.type('Discount: T-shirt (M)', '10');
  await user.sees('324.00');
}

async function invoice(user: User, api: ApiUser) {
  await user.open('/orders');
  await user.press('SO-…', 'Create invoice', 'Issue invoice');
  await user.sees('INV-');
  expect(await api.list('invoices')).toMatchObject([
    {status: 'issued', grandTotal: '324.00'},
  ]);
}

test('on Firefox, an order shipped offline outlasts a restart and is invoiced', async ({
  user,
  api,
  server,
}) => {
  const {medium} = await shop(api);
  await signIn(user, api);
  await user.waitUntilInstalled();

  await server.stop();
  await user.open('/');
  await typeOrder(user);
  await user.press('Confirm', 'Ship');
  await user.sees('Create invoice');

  await user.restartBrowser();
  await user.open('/orders');
  await user.sees('324.00');

  await server.start();
  await invoice(user, api);
  await expectStock(api, medium, '7 / 0');
});

// Unlike Safari, WebKitGTK cannot hold a file open, so it keeps no database.
test.describe(() => {
  test.use({engine: 'WebKit'});

  test('on WebKit, an order typed offline is shipped once connected, and invoiced after a restart', async ({
    user,
    api,
    server,
  }) => {
    const {medium} = await shop(api);
    await signIn(user, api);
    await user.sees('Offline edits are off');
    await user.waitUntilInstalled();

    await server.stop();
    await typeOrder(user);
    await user.sees('Needs a connection');

    await server.start();
    await user.sees('Offline edits are off');
    await user.press('Confirm', 'Ship');
    await expectStock(api, medium, '7 / 0');

    await server.stop();
    await user.restartBrowser();
    await user.open('/orders');
    await user.sees('Offline');

    await server.start();
    await invoice(user, api);
  });
});
