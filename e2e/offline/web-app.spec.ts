import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {root} from '../../scripts/lib/project.js';
import {ApiUser, button, expect, ServerProcess, signIn, test} from '../support';
import {band, openContact, savePhone, textOn, typePhone} from './device';

// A name that is not localhost makes the page an insecure context, as on a shop's own network.
test.use({
  launchOptions: [
    ({launchOptions}, use) =>
      use({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          '--host-resolver-rules=MAP shop.test 127.0.0.1',
        ],
      }),
    {scope: 'worker'},
  ],
});

test('on plain HTTP the app works online, and says that offline edits are off', async ({
  api,
  browser,
}) => {
  const contact = await api.addContact();
  const page = await browser.newPage();
  const serverUrl = api.serverUrl.replace('127.0.0.1', 'shop.test');
  await signIn(page, {...api, serverUrl} as ApiUser);
  await openContact(page, contact);
  await expect(band(page)).toContainText('Offline edits are off');
  await savePhone(page, '0212 555');
  expect((await api.get(`/contacts/${contact.id}`)).phone).toBe('0212 555');

  await page.context().setOffline(true);
  await typePhone(page, '0212 666');
  await button(page, 'Save').click();
  await expect(textOn(page, 'Needs a connection')).toBeVisible();
  await expect(page.getByRole('textbox', {name: /^Phone/})).toHaveValue(
    '0212 666',
  );
  await page.close();
});

test('the app can be installed, and takes a new version when its user says so', async ({
  page,
  context,
}) => {
  const webDir = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-web-'));
  fs.cpSync(path.join(root, 'dist/web'), webDir, {recursive: true});
  const rewrite = (name: string, from: RegExp, to: string) => {
    const file = path.join(webDir, name);
    fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace(from, to));
  };
  const server = await ServerProcess.start({WEB_DIR: webDir});
  try {
    const api = await ApiUser.owner(server.url);
    await signIn(page, api);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devtools = await context.newCDPSession(page);
    const manifest = await devtools.send('Page.getAppManifest');
    expect(manifest.errors).toEqual([]);
    expect(JSON.parse(manifest.data!)).toMatchObject({display: 'standalone'});

    const otherTab = await context.newPage();
    await otherTab.goto(server.url);
    await openContact(otherTab, await api.addContact());
    await typePhone(otherTab, '0212 555');

    rewrite('index.html', /<body/, '<body data-release="next"');
    rewrite('sw.js', /(?<="index.html",revision:")\w+/, 'next');
    await page.reload();
    await expect(band(page)).toContainText('A new version is ready', {
      timeout: 40_000,
    });
    await band(page).click();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    await expect(otherTab.getByRole('textbox', {name: /^Phone/})).toHaveValue(
      '0212 555',
    );
  } finally {
    await server.remove();
    fs.rmSync(webDir, {recursive: true});
  }
});

test('an app that is older than its server says so, and sends its queue after the update', async ({
  app,
  api,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  await app.context().route('**/api/**', route =>
    route.continue({
      headers: {...route.request().headers(), 'x-data-version': '1'},
    }),
  );
  await savePhone(app, '0212 555');
  await expect(band(app)).toContainText('Tap to update');
  expect((await api.get(`/contacts/${contact.id}`)).phone).not.toBe('0212 555');

  app.once('framenavigated', () => app.context().unrouteAll());
  await band(app).click();
  await expect
    .poll(async () => (await api.get(`/contacts/${contact.id}`)).phone)
    .toBe('0212 555');
  await expect(band(app)).toBeHidden();
});
