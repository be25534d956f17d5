import {inRoot} from '../../scripts/lib/project.js';
import {releasedProgram} from '../../scripts/lib/released-build.js';
import {expectStatus, expectStock, shop} from '../orders/scene';
import {ApiUser, button, expect, ServerProcess, signIn, test} from '../support';
import {
  attentionBand,
  band,
  draftMugs,
  goOffline,
  openContact,
  savePhone,
  textOn,
} from './device';

test('the 0.1.0 web app brings its unsent changes through an upgrade of the server', async ({
  page,
}) => {
  const server = await ServerProcess.create();
  server.program = releasedProgram('0.1.0');
  await server.start();
  try {
    const api = await ApiUser.owner(server.url);
    const {customer, mug} = await shop(api);
    await signIn(page, api);
    await page.getByRole('tab', {name: 'Products'}).click();
    await expect(textOn(page, 'Mug')).toBeVisible();
    await expect(band(page)).toBeHidden();
    await goOffline(page);
    await openContact(page, customer);
    await savePhone(page, '0212 555');
    await draftMugs(page, customer.name, 3);
    await button(page, 'Confirm').click();
    await expectStatus(page, 'Confirmed');
    await button(page, 'Ship').click();
    await expectStatus(page, 'Shipped');

    server.program = inRoot('bin/erp.js');
    await server.restart();
    const turnedAway = page.waitForResponse(
      async reply =>
        reply.status() >= 400 && (await reply.text()).includes('app is older'),
    );
    await page.context().setOffline(false);
    await turnedAway;
    expect(await api.list('orders')).toEqual([]);

    // The page looks for a new version when it is shown again, and a reload then runs that.
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    const hasNewVersion = () =>
      page.evaluate(
        async () =>
          (await caches.has('offers-updates')) &&
          navigator.serviceWorker.controller?.state === 'activated',
      );
    await expect.poll(hasNewVersion, {timeout: 400_000}).toBe(true);
    await page.reload();
    await expect(textOn(page, /SO-\d{4}-000001/)).toBeVisible({
      timeout: 60_000,
    });
    await expectStock(api, mug, '17 / 0');
    expect(await api.list('orders')).toMatchObject([
      {status: 'shipped', grandTotal: '144.00'},
    ]);
    expect((await api.get(`/contacts/${customer.id}`)).phone).toBe('0212 555');
    await expectStatus(page, 'Shipped');
    await expect(band(page)).toBeHidden();
    await expect(attentionBand(page)).toBeHidden();
  } finally {
    await server.remove();
  }
});
