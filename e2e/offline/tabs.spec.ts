import type {Page} from '@playwright/test';
import {expect, test} from '../support';
import {band, openContact, savePhone, textOn} from './device';

async function anotherTabOn(app: Page, contact) {
  const tab = await app.context().newPage();
  await tab.goto(app.url());
  await openContact(tab, contact);
  return tab;
}

const holdsTheFiles = (page: Page) =>
  page.evaluate(async () =>
    (await navigator.locks.query()).held!.some(
      ({name}) => name === 'erp-databases',
    ),
  );

test('a tab closed while it sends leaves the change to another, which sends it once', async ({
  api,
  app,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  const otherTab = await anotherTabOn(app, contact);
  // The server saves it, and the reply never comes.
  await app.route('**/api/contacts/*', route => route.fetch());
  await savePhone(app, '0212 555');
  const saved = () => api.get(`/contacts/${contact.id}`);
  await expect.poll(saved).toMatchObject({phone: '0212 555'});
  await app.close();

  await savePhone(otherTab, '0212 666');
  await expect
    .poll(saved)
    .toMatchObject({phone: '0212 666', version: contact.version + 2});
  await expect(band(otherTab)).toBeHidden();
});

test('a change that a closed tab never sent goes from another at once', async ({
  api,
  app,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  await anotherTabOn(app, contact);
  await app.route('**/api/contacts/*', route => route.abort());
  await savePhone(app, '0212 555');
  await app.close();
  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({phone: '0212 555', version: contact.version + 1});
});

test('a tab that is hidden and then suspended keeps no other from working', async ({
  api,
  app,
  context,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  expect(await holdsTheFiles(app)).toBe(true);
  // A headless browser hides no tab by itself.
  const setHidden = (value: boolean) =>
    app.evaluate(hidden => {
      Object.defineProperty(document, 'hidden', {
        value: hidden,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setHidden(true);
  await expect
    .poll(() => app.evaluate(() => navigator.locks.query()))
    .toEqual({held: [], pending: []});
  const devTools = await context.newCDPSession(app);
  await devTools.send('Debugger.enable');
  await devTools.send('Debugger.pause');

  const otherTab = await anotherTabOn(app, contact);
  await savePhone(otherTab, '0212 555');
  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({phone: '0212 555'});

  await devTools.send('Debugger.disable');
  await setHidden(false);
  await expect(textOn(app, '0212 555')).toBeVisible();
});
