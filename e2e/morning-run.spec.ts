import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import {pagesOfPdf} from '../packages/server/test/support/pdf';
import {SIGN_IN} from '../packages/stand-ins/src/demo/sample-company';
import {inRoot} from '../scripts/lib/project.js';
import {
  ApiUser,
  button,
  expect,
  inSheet,
  sheet,
  signIn,
  test as base,
} from './support';
import {seriousFaults} from './support/axe';

const test = base.extend<object, {demo: ApiUser}>({
  demo: [
    async ({}, use) => {
      const child = spawn(process.execPath, [inRoot('scripts/demo.js')], {
        env: {...process.env, HOST: '127.0.0.1', PORT: '0'},
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const ended = once(child, 'close');
      const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', text => {
          const address = /Open +(\S+)/.exec(text)?.[1];
          if (address) resolve(address);
        });
        ended.then(() => reject(new Error('The demo did not start')));
      });
      const api = new ApiUser(url);
      Object.assign(api, SIGN_IN, await api.post('/auth/login', SIGN_IN));
      [api.workspace] = await api.list('workspaces');
      await use(api);
      child.kill();
      await ended;
    },
    {scope: 'worker', timeout: 240_000},
  ],
});

test.describe.configure({mode: 'serial', timeout: 240_000});

test('the demo’s thirty orders of both channels are packed, shipped, invoiced and reported within eight taps', async ({
  page,
  demo,
}) => {
  const waiting = (await demo.list('orders')).filter(
    order =>
      order.marketplace && order.status === 'confirmed' && !order.needsMapping,
  );
  expect([
    waiting.length,
    new Set(waiting.map(order => order.channel)).size,
  ]).toEqual([30, 2]);
  await signIn(page, demo);
  await page.evaluate(
    'window.taps = 0; addEventListener("pointerdown", () => taps++, true)',
  );
  async function print(name: RegExp) {
    const download = page.waitForEvent('download', {timeout: 60_000});
    await button(page, name).click();
    return pagesOfPdf(fs.readFileSync(await (await download).path()));
  }

  await button(page, /31 marketplace orders to pack/).click();
  await button(page, 'Select all').click();
  expect((await print(/^Pick list/))[0]).toMatch(/Trendyol: \d+/);
  expect(await seriousFaults(page, 'To pack')).toEqual([]);
  expect(await print(/^Labels/)).toHaveLength(30);
  await button(page, /^Ship and invoice/).click();
  await inSheet(page, 'Ship and invoice').click();
  await expect(sheet(page)).toContainText('Done: 30', {timeout: 120_000});
  await expect(page.getByTestId('not-done')).toContainText('Map every line');
  await inSheet(page, 'Done').click();
  expect(await page.evaluate('taps')).toBeLessThanOrEqual(8);
  await expect(page.getByTestId('to-pack').getByRole('button')).toHaveText([
    /Map every line/,
  ]);

  const reported = async () =>
    (await demo.list('orders'))
      .filter(
        order => order.marketplace?.writeBack?.invoiceFile?.state === 'done',
      )
      .map(({id}) => id)
      .sort();
  await expect
    .poll(reported, {timeout: 90_000})
    .toEqual(waiting.map(({id}) => id).sort());
});

test('its owner makes a product of unmatched listings, and sees what sending stock will change', async ({
  page,
  demo,
}) => {
  await signIn(page, demo);
  await page.goto(`${demo.serverUrl}/settings/integrations`);
  await button(page.getByTestId('marketplaceA'), /^Listings/).click();
  const rows = page.getByTestId('listings').getByRole('button');
  await page.getByRole('radio', {name: /^Unmatched/}).click();
  await rows.filter({hasText: 'Kimono'}).first().click();
  await inSheet(page, 'Create a product from it').click();
  await inSheet(page, 'Create').click();
  await expect(sheet(page)).toContainText(
    'Products created: 1. Listings linked: 3.',
  );
  await inSheet(page, 'Done').click();

  await page.getByRole('radio', {name: /^Will change/}).click();
  const basket = rows.filter({hasText: 'Sepeti'});
  await expect(basket).toContainText('Trendyol: 25 · yours: 5');
  await expect(rows.filter({hasText: 'Kimono'})).toHaveCount(0);
  expect(await seriousFaults(page, 'Listings')).toEqual([]);
  await button(page, /^Send stock/).click();
  await inSheet(page, 'Send stock').click();
  await page.getByRole('radio', {name: /^Matched/}).click();
  await page.getByRole('searchbox').fill('sepet');
  await expect(basket).toContainText('Trendyol: 5 · yours: 5', {
    timeout: 30_000,
  });
});
