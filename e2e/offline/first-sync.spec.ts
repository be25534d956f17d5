import type {BrowserContext, Page} from '@playwright/test';
import {range} from 'es-toolkit';
import {ApiUser, expect, signIn, test} from '../support';
import {addCustomer, band, textOn} from './device';

const CONTACTS = 20;

/** The feed in pages of five. Only so many pass until the returned function lets the rest through. */
async function holdFeedAfter(context: BrowserContext, pages: number) {
  let open: () => void;
  const opened = new Promise<void>(resolve => (open = resolve));
  const asked = new Set<string | null>();
  await context.route('**/api/sync?*', async route => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '5');
    asked.add(url.searchParams.get('updatedSince'));
    if ([...asked].indexOf(url.searchParams.get('updatedSince')) >= pages)
      await opened;
    await route.continue({url: url.href});
  });
  return () => open();
}

async function beginFirstSync(page: Page, api: ApiUser) {
  for (const number of range(CONTACTS))
    await api.addContact({name: `Market ${number + 10}`});
  const release = await holdFeedAfter(page.context(), 2);
  await signIn(page, api);
  await expect(band(page)).toContainText(/Downloading your records – 4\d%/);
  return release;
}

async function expectEveryContact(page: Page) {
  await page.getByRole('tab', {name: 'Contacts'}).click();
  await expect(band(page)).toBeHidden();
  for (const number of range(CONTACTS)) {
    await page.getByRole('searchbox').fill(`market ${number + 10}`);
    await expect(textOn(page, `Market ${number + 10}`)).toBeVisible();
  }
}

test('a first sync shows its progress, takes a change meanwhile, and goes on after a reload', async ({
  page,
  api,
}) => {
  const release = await beginFirstSync(page, api);
  await page.getByRole('tab', {name: 'Contacts'}).click();
  await expect(textOn(page, 'Market 10')).toBeVisible();
  await addCustomer(page, 'Mavi Bakkal');
  await page.goto(`${api.serverUrl}/contacts`);
  await expect(textOn(page, 'Mavi Bakkal')).toBeVisible();
  await expect(band(page)).toContainText('Downloading your records');

  release();
  await expectEveryContact(page);
  expect(await api.list('contacts')).toHaveLength(CONTACTS + 1);
});

test('another tab finishes the first sync of a closed one', async ({
  page,
  context,
  api,
}) => {
  const release = await beginFirstSync(page, api);
  const otherTab = await context.newPage();
  await otherTab.goto(`${api.serverUrl}/contacts`);
  await expect(textOn(otherTab, 'Market 10')).toBeVisible();
  await page.close();
  release();
  await expectEveryContact(otherTab);
});

test('a new device says when it is ready to sell, and which figures wait for the past', async ({
  page,
  api,
}) => {
  const contactId = (await api.addContact()).id;
  const [{id: variantId}] = (await api.addProduct()).variants;
  const sale = {contactId, lines: [{variantId, qty: 1}]};
  for (const _ of range(8)) {
    const {id, grandTotal: amount} = await api.addInvoice(sale);
    await api.post(`/invoices/${id}/payments`, {amount, method: 'cash'});
  }
  await api.addInvoice(sale);
  const release = await holdFeedAfter(page.context(), 3);
  const notice = page.getByTestId('download-notice');
  await signIn(page, api);
  await expect(band(page)).toContainText('Ready to sell. History');
  await expect(page.getByRole('button', {name: 'Sell now'})).toBeVisible();
  await expect(notice).toBeVisible();
  await expect(page.getByTestId('figure')).toHaveCount(0);

  await page.goto(`${api.serverUrl}/contacts/${contactId}`);
  await expect(page.getByTestId('balance')).toContainText('120.00');
  await expect(notice).toBeVisible();
  release();
  await expect(notice).toHaveCount(0);
  await page.goto(api.serverUrl);
  await expect(page.getByTestId('figure').first()).toContainText('1,080.00');
});
