import {execFileSync} from 'node:child_process';
import {isAvailable, pdfTools} from '../scripts/lib/programs.js';
import {shop} from './orders/scene';
import {button, expect, test} from './support';

test.skip(!isAvailable(pdfTools));

test("an open PDF follows a colleague's changes, and offline says that it is outdated", async ({
  api,
  app,
}) => {
  const {customer, small} = await shop(api);
  const {id} = await api.addInvoice({
    contactId: customer.id,
    lines: [{variantId: small.id, qty: 1}],
  });
  const pay = amount =>
    api.post(`/invoices/${id}/payments`, {amount, method: 'cash'});
  async function downloadedText() {
    const download = app.waitForEvent('download');
    await button(app, 'Download').click();
    return execFileSync('pdftotext', [
      '-layout',
      await (await download).path(),
      '-',
    ]).toString();
  }
  async function afterRefresh(cause) {
    const reply = app.waitForResponse(`**/invoices/${id}/pdf*`);
    await cause();
    await (await reply).finished();
    await expect(app.getByText(/copy/)).toHaveCount(0);
    return downloadedText();
  }

  await app.goto(`/invoices/${id}`);
  await button(app, 'Share as PDF').click();
  await expect(app.getByRole('document').locator('canvas')).toBeVisible();
  expect(await afterRefresh(() => pay(20))).toMatch(/Paid +₺20.00/);

  await app.goBack();
  await pay(33);
  await expect(app.getByText('₺33.00').first()).toBeVisible();
  await app.context().setOffline(true);
  await button(app, 'Share as PDF').click();
  await expect(app.getByText(/has changed since this copy/)).toBeVisible();
  expect(await afterRefresh(() => app.context().setOffline(false))).toMatch(
    /Paid +₺53.00/,
  );

  await app.context().setOffline(true);
  await expect(app.getByText(/may be out of date/)).toBeVisible();
});
