import type {Locator, Page} from '@playwright/test';
import sharp from 'sharp';
import {
  addPhoto,
  phonePhoto,
  plainImage,
} from '../../packages/server/test/support/photos';
import {band, goOffline, goOnline} from '../offline/device';
import {shown} from '../orders/scene';
import {button, DESKTOP, expect, inSheet, sheet, test} from '../support';
import {addShirt, onServer, reserve} from './support';

async function choose(page: Page, opener: Locator, ...buffers: Buffer[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    opener.click(),
  ]);
  await chooser.setFiles(
    buffers.map((buffer, at) => ({
      name: `${at}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  return chooser.element();
}

/** The strongest colour of each thumbnail that is drawn. */
const coloursIn = (within: Locator) =>
  expect.poll(async () => {
    const sources = await within
      .locator('[data-testid=photo] img')
      .evaluateAll(all => all.map(image => image.getAttribute('src')!));
    return Promise.all(
      sources.map(async source => {
        const [...pixel] = (
          await sharp(Buffer.from(source.split(',')[1], 'base64'))
            .raw()
            .toBuffer()
        ).subarray(0, 3);
        return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
      }),
    );
  });

test('photos taken offline wait in the queue, and leave smaller and without their location', async ({
  app,
  api,
}) => {
  const shirt = await addShirt(api);
  // As in a phone's browser.
  await app.addInitScript(() =>
    Object.defineProperty(HTMLInputElement.prototype, 'capture', {
      set(camera) {
        this.setAttribute('capture', camera);
      },
    }),
  );
  await app.goto(`/products/${shirt.id}`);
  await expect(button(app, 'Add a photo')).toBeVisible();
  await goOffline(app);

  await button(app, 'Add a photo').click();
  const input = await choose(
    app,
    inSheet(app, 'Take a photo'),
    await phonePhoto(),
  );
  expect(await input.getAttribute('capture')).toBe('environment');
  await coloursIn(shown(app, 'photos')).toEqual(['red']);

  for (const [file, cause] of [
    [Buffer.from('name,sku'), 'not a JPEG, PNG or WebP'],
    [await plainImage('red', 21_000, 10).png().toBuffer(), '21000 × 10 pixels'],
  ] as const) {
    await button(app, 'Add a photo').click();
    await choose(
      app,
      inSheet(app, 'Choose from the device'),
      file,
      await plainImage('blue').webp().toBuffer(),
    );
    await expect(app.getByText(cause)).toBeVisible();
  }
  await button(app, 'Photo 3 of 3').click();
  await sheet(app).getByRole('radio', {name: 'Beyaz'}).click();
  await inSheet(app, 'Make main photo').click();
  await expect(sheet(app)).toContainText('Photo 1 of 3 · Beyaz');
  await inSheet(app, 'Previous photo').click();
  await inSheet(app, 'Delete photo').click();
  await inSheet(app, 'Delete').click();
  await expect(band(app)).toContainText('6');

  await app.reload();
  await coloursIn(shown(app, 'photos')).toEqual(['blue', 'red']);
  const [upload] = await Promise.all([
    app.waitForRequest(/photos\?/),
    goOnline(app),
  ]);
  const sent = await sharp(upload.postDataBuffer()!).metadata();
  expect([sent.width, sent.height, sent.exif]).toEqual([1200, 1600, undefined]);
  await onServer(api, ([{photos}]) => photos.map(({value}) => value)).toEqual([
    'Beyaz',
    null,
  ]);
});

test('lists, the picker and packing load thumbnails only, which then show offline', async ({
  api,
  openDevice,
}) => {
  const shirt = await addShirt(api);
  const [black, white] = shirt.variants;
  await addPhoto(api, shirt);
  await addPhoto(
    api,
    shirt,
    await plainImage('blue').png().toBuffer(),
    '?value=Beyaz',
  );
  const order = await reserve(api, white, 2);
  const draft = await api.addOrder({
    contactId: order.contactId,
    lines: [{variantId: black.id, qty: 1}],
  });
  const page = await openDevice(await api.addMember('sales'), {
    viewport: DESKTOP,
  });
  const fetched: string[] = [];
  page.on('response', reply => {
    const {pathname, search} = new URL(reply.url());
    if (pathname.startsWith('/api/photos')) fetched.push(search);
  });

  async function lookAround() {
    await page.goto('/products');
    await coloursIn(shown(page, 'table-row')).toEqual(['red']);
    await page.goto(`/orders/edit?id=${draft.id}`);
    await coloursIn(shown(page, 'product-results')).toEqual(['red']);
    await shown(page, 'product-results')
      .getByRole('button', {name: 'Keten'})
      .click();
    await sheet(page).getByRole('radio', {name: 'One variant'}).click();
    await sheet(page).getByRole('radio', {name: 'Beyaz'}).click();
    await coloursIn(sheet(page)).toEqual(['blue']);
    await page.goto(`/orders/${order.id}/pack`);
    await coloursIn(shown(page, 'pack-line')).toEqual(['blue']);
  }
  await lookAround();
  await goOffline(page);
  await lookAround();
  expect(fetched).toEqual(['?size=thumbnail', '?size=thumbnail']);

  await page.goto(`/products/${shirt.id}`);
  await button(page, 'Photo 1 of 2').click();
  await expect(sheet(page)).toContainText(
    'The full size is not on this device',
  );
});
