import fs from 'node:fs';
import {EInvoiceStandIn} from '@erp/stand-ins';
import type {Page} from '@playwright/test';
import {
  COMPANY,
  invoiceTo,
  PERSON,
  PROFILE,
  SELLER_TAX_NUMBER,
} from '../packages/server/test/support/e-invoice-scene';
import {ApiUser, button, expect, field, signIn, test as base} from './support';

const test = base.extend<{gateway: EInvoiceStandIn}>({
  gateway: async ({server}, use) => {
    const gateway = await EInvoiceStandIn.start({
      registered: [COMPANY.taxNumber],
    });
    await server.restart({EINVOICE_URL: gateway.url});
    await use(gateway);
    await server.restart({EINVOICE_URL: undefined});
    await gateway.close();
  },
  api: async ({server}, use) =>
    use(await ApiUser.owner(server.url, {taxNumber: SELLER_TAX_NUMBER})),
});

const section = (page: Page) => page.getByTestId('e-invoice');
const chip = (page: Page, status: string) =>
  section(page).getByText(status, {exact: true});

async function openInvoice(page: Page, api: ApiUser, buyer: object) {
  const invoice = await invoiceTo(api, buyer);
  await signIn(page, api);
  await page.goto(`/invoices/${invoice.id}`);
  return invoice;
}

async function downloaded(page: Page, act: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return {
    name: download.suggestedFilename(),
    text: fs.readFileSync(await download.path(), 'utf8'),
  };
}

test('acceptance check 8: without a tax number, Send as e-invoice is disabled and says why', async ({
  gateway,
  api,
  page,
}) => {
  await api.put('/einvoice-profile', PROFILE);
  await openInvoice(page, api, {...PERSON, taxNumber: null});
  const send = button(page, 'Send as e-invoice');
  await expect(send).toBeDisabled();
  await expect(section(page)).toContainText('The customer has no tax number');
  await send.click({force: true});
  expect(gateway.calls).toEqual([]);

  await button(page, 'Edit the customer').click();
  await field(page, /^Tax.* number/).fill(PERSON.taxNumber);
  await button(page, 'Save').click();
  await expect(send).toBeEnabled();
});

test('an owner fills in the profile and follows an e-Fatura to accepted, then shares its PDF', async ({
  gateway,
  api,
  page,
}) => {
  gateway.verdict = 'waiting';
  const invoice = await openInvoice(page, api, COMPANY);
  await expect(section(page)).toContainText(
    'Your company has no e-invoice profile',
  );
  await button(page, 'Open the e-invoice profile').click();
  const typed = {
    'Legal name': PROFILE.legalName,
    'Tax office': PROFILE.taxOffice,
    Address: PROFILE.address,
    District: PROFILE.district,
    City: PROFILE.city,
    'Sender alias': PROFILE.alias,
    'API key': PROFILE.apiKey,
    'e-Fatura series': 'efa',
    'e-Arşiv series': 'efa',
  };
  for (const [label, value] of Object.entries(typed))
    await field(page, label).fill(value);
  await field(page, /^Internet sales series/).press('Enter');
  await expect(
    page.getByText('Must differ from the e-Fatura series'),
  ).toBeVisible();
  await field(page, 'e-Arşiv series').fill('ars');
  await button(page, 'Save').click();

  await button(page, 'Send as e-invoice').dblclick();
  await expect(chip(page, 'Sent')).toBeVisible();
  const [held, ...others] = gateway.documents.values();
  expect(others).toEqual([]);
  held.verdict = 'accepted';
  await expect(chip(page, 'Accepted')).toBeVisible({timeout: 40_000});
  await expect(section(page)).toContainText(held.number);
  expect(
    await downloaded(page, () => button(page, 'Download XML').click()),
  ).toEqual({name: `${held.number}.xml`, text: held.xml});

  await button(page, 'Share as PDF').click();
  await expect(page.getByRole('document').locator('canvas')).toBeVisible();
  const pdf = await downloaded(page, () => button(page, 'Share').click());
  expect([pdf.name, pdf.text.slice(0, 5)]).toEqual([
    `${invoice.number}.pdf`,
    '%PDF-',
  ]);

  await page.goto('/invoices');
  await expect(page.getByText('E-invoice accepted')).toBeVisible();
});

test('a failed send offers Retry, and the accepted e-Arşiv invoice is cancelled at the provider', async ({
  gateway,
  api,
  page,
}) => {
  await api.put('/einvoice-profile', PROFILE);
  gateway.fail('send', 'loseReply');
  await openInvoice(page, api, PERSON);
  await button(page, 'Send as e-invoice').click();
  await expect(chip(page, 'Failed')).toBeVisible({timeout: 40_000});
  gateway.faults.clear();
  await button(page, 'Retry').click();
  await expect(chip(page, 'Accepted')).toBeVisible();

  await button(page, 'More actions').click();
  await page.getByRole('button', {name: /^Cancel invoice/}).click();
  await page
    .getByRole('dialog', {name: 'Cancel this invoice?'})
    .getByRole('button', {name: 'Cancel invoice'})
    .click();
  await expect(chip(page, 'Cancelled')).toBeVisible();
  expect([...gateway.documents.values()]).toMatchObject([{cancelled: true}]);
});

test('without a gateway Send says so, and the XML can be downloaded', async ({
  api,
  page,
}) => {
  await api.put('/einvoice-profile', PROFILE);
  await openInvoice(page, api, COMPANY);
  await expect(section(page)).toContainText(
    'This server has no e-invoice gateway',
  );
  await expect(button(page, 'Send as e-invoice')).toBeDisabled();
  await button(page, 'Download XML').click();
  const xml = await downloaded(page, () =>
    page.getByRole('button', {name: /make an e-Fatura/}).click(),
  );
  expect(xml.text).toContain('TEMELFATURA');
  await expect(section(page)).toContainText(xml.name.replace('.xml', ''));
});

test('offline, sending needs a connection and a PDF shows its last copy', async ({
  gateway,
  api,
  page,
}) => {
  await api.put('/einvoice-profile', PROFILE);
  await openInvoice(page, api, PERSON);
  const pages = page.getByRole('document').locator('canvas');
  await button(page, 'Share as PDF').click();
  await expect(pages).toBeVisible();
  await page.goBack();

  await page.context().setOffline(true);
  await button(page, 'Send as e-invoice').click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  expect(gateway.calls).toEqual([]);
  await button(page, 'Share as PDF').click();
  await expect(page.getByText(/This copy is from/)).toBeVisible();
  const pdf = await downloaded(page, () => button(page, 'Download').click());
  expect(pdf.text).toMatch(/^%PDF-/);
});
