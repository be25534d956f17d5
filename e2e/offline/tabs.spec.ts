import type {Page} from '@playwright/test';
import {expect, test} from '../support';
import {band, openContact, savePhone, textOn} from './device';

function deferred() {
  let resolve!: () => void;
  const promise = new Promise<void>(done => (resolve = done));
  return {promise, resolve};
}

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

/** Lets the server save the tab's change, and holds the reply back until told. */
async function savePhoneUnanswered(page: Page, phone: string) {
  // Tabs share the queue, so with a second one open either might be the sender.
  expect(page.context().pages()).toHaveLength(1);
  const saved = deferred();
  const answered = deferred();
  await page.route(
    '**/api/contacts/*',
    async route => {
      const response = await route.fetch();
      saved.resolve();
      await answered.promise;
      await route.fulfill({response});
    },
    {times: 1},
  );
  await savePhone(page, phone);
  await saved.promise;
  return answered.resolve;
}

test('a tab closed while it sends leaves the change to another, which sends it once', async ({
  api,
  app,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  await savePhoneUnanswered(app, '0212 555');
  const otherTab = await anotherTabOn(app, contact);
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

/** Hides the tab and stops its scripts, as a phone's browser does. Gives a function that wakes it. */
async function suspend(page: Page) {
  // A headless browser hides no tab by itself.
  const setHidden = (value: boolean) =>
    page.evaluate(hidden => {
      Object.defineProperty(document, 'hidden', {
        value: hidden,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  expect(await holdsTheFiles(page)).toBe(true);
  await setHidden(true);
  await expect.poll(() => holdsTheFiles(page)).toBe(false);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Debugger.enable');
  await devTools.send('Debugger.pause');
  return async () => {
    await devTools.send('Debugger.disable');
    await setHidden(false);
  };
}

test('a tab suspended while it sends keeps no other from syncing, and doubles nothing when it wakes', async ({
  api,
  app,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  const answer = await savePhoneUnanswered(app, '0212 555');
  const wake = await suspend(app);

  const otherTab = await anotherTabOn(app, contact);
  await savePhone(otherTab, '0212 666');
  const saved = () => api.get(`/contacts/${contact.id}`);
  const twiceChanged = {phone: '0212 666', version: contact.version + 2};
  await expect.poll(saved).toMatchObject(twiceChanged);
  await expect(band(otherTab)).toBeHidden();

  answer();
  await wake();
  await expect(textOn(app, '0212 666')).toBeVisible();
  await otherTab.close();
  await savePhone(app, '0212 777');
  await expect
    .poll(saved)
    .toMatchObject({phone: '0212 777', version: contact.version + 3});
  await expect(band(app)).toBeHidden();
});

test('a tab that only waits for a slow server keeps its turn', async ({
  api,
  app,
}) => {
  const contact = await api.addContact();
  await openContact(app, contact);
  const answer = await savePhoneUnanswered(app, '0212 555');
  const otherTab = await anotherTabOn(app, contact);
  const sent: string[] = [];
  otherTab.on('request', request => {
    if (request.url().includes('/api/contacts/')) sent.push(request.url());
  });
  await savePhone(otherTab, '0212 666');
  // Longer than a suspended tab would be waited for.
  await otherTab.waitForTimeout(5000);
  expect(sent).toEqual([]);

  answer();
  await expect
    .poll(() => api.get(`/contacts/${contact.id}`))
    .toMatchObject({phone: '0212 666', version: contact.version + 2});
});
