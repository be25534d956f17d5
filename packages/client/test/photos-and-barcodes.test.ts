import {inStoreBarcode} from '@erp/domain';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {
  addPhoto,
  photoBytes,
  plainImage,
} from '../../server/test/support/photos';
import {toDataUri} from '../src/images/data-uri';
import {keptImage} from '../src/images/image-tables';
import {deviceOf, expectSettled, serverForFile, shopOn} from './support';

const server = serverForFile();
const uri = toDataUri('image/png', await plainImage().png().toBuffer());
const image = {full: uri, thumbnail: uri};

async function takePhoto(device, {id}, fields = {}) {
  const photoId = await device.store.images.add(image);
  await device.run('addPhoto', {id, photoId, ...fields});
  return {id: photoId};
}

test('an unsent photo outlasts a full cache, a restart and a sign-out; others do not', async () => {
  const {api, product, device} = await shopOn(server);
  const unsent = await takePhoto(device, product);
  const cached = [];
  for (const _ of range(101)) cached.push(await device.store.images.add(image));
  const kept = (id, size) => keptImage(device.store.local, id, size);
  expect(await kept(cached[0], 'full')).toBeUndefined();
  expect(await kept(cached[0], 'thumbnail')).toBe(uri);

  await device.restart();
  device.api.setOffline(true);
  await device.session.logout();
  device.api.setOffline(false);
  await device.signIn(api);
  expect(await kept(cached[0], 'thumbnail')).toBeUndefined();
  await expectSettled(device, api);
  expect((await photoBytes(api, unsent)).length).toBeGreaterThan(0);
});

test("two devices' photos add up, and conflict with no edit", async () => {
  const {api, product, device} = await shopOn(server);
  const other = await deviceOf(await api.addMember('sales'));
  const mine = await takePhoto(device, product, {value: 'M'});
  await device.run('updateProduct', {
    id: product.id,
    baseVersion: 1,
    name: 'Tişört',
  });
  const theirs = await takePhoto(other, product);
  await other.sync();
  await expectSettled(device, api);
  expect(await api.get(`/products/${product.id}`)).toMatchObject({
    name: 'Tişört',
    photos: [theirs, {...mine, value: 'M'}],
  });
});

test('a photo of a size that is gone holds nothing up, and can go to the whole product', async () => {
  const {api, product, small, device} = await shopOn(server);
  const stray = await takePhoto(device, product, {value: 'M'});
  const whole = await takePhoto(device, product);
  await api.patch(`/products/${product.id}`, {
    baseVersion: 1,
    variants: [small],
  });
  await device.sync();
  expect(await device.outline()).toEqual(['addPhoto: refused']);

  const {outbox} = device.store;
  const [change] = await outbox.refused();
  const {declared} = await outbox.remediesFor(change);
  await outbox.retry(change.id, declared[0].corrections);
  await expectSettled(device, api);
  expect((await api.get(`/products/${product.id}`)).photos).toMatchObject([
    whole,
    {...stray, value: null},
  ]);
});

test('a ninth photo waits until another is deleted', async () => {
  const {api, product, device} = await shopOn(server);
  const ninth = await takePhoto(device, product);
  const [first] = await Promise.all(range(8).map(() => addPhoto(api, product)));
  await device.sync();
  await device.run('deletePhoto', {id: product.id, photoId: first.id});
  await device.sync();
  expect(await device.outline()).toEqual(['addPhoto: refused']);

  await device.store.outbox.retry((await device.queue())[0].id);
  await expectSettled(device, api);
  expect((await device.record('products', product.id)).photos[7]).toMatchObject(
    ninth,
  );
});

test('a thumbnail is fetched once', async () => {
  const {api, product, device} = await shopOn(server);
  const photo = await addPhoto(api, product);
  const seen = await device.store.images.load(photo.id, 'thumbnail');
  expect(seen).toBe(
    toDataUri('image/jpeg', await photoBytes(api, photo, 'thumbnail')),
  );
  device.api.setOffline(true);
  await device.restart();
  expect(await device.store.images.load(photo.id, 'thumbnail')).toBe(seen);
  await expect(device.store.images.load(photo.id, 'full')).rejects.toThrow(
    'Needs a connection',
  );
});

test('offline devices give a variant the same barcode, and one that is taken meanwhile gives way', async () => {
  const {api, small, medium, device} = await shopOn(server);
  const gone = await api.addProduct({sku: 'GONE'});
  const other = await deviceOf(await api.addMember('sales'));
  const variantIds = [small.id, medium.id];
  const given = await device.run('giveBarcodes', {variantIds});
  const theirs = await other.run('giveBarcodes', {
    variantIds: [gone.variants[0].id, ...variantIds],
  });
  expect(theirs.items).toEqual(expect.arrayContaining(given.items));
  await api.delete(`/products/${gone.id}`);
  await api.addProduct({
    sku: 'X',
    variants: [{sku: 'X', barcode: inStoreBarcode(medium.id)}],
  });

  await expectSettled(device, api);
  await expectSettled(other, api);
  expect((await other.record('variants', small.id)).barcode).toBe(
    inStoreBarcode(small.id),
  );
  expect((await other.record('variants', medium.id)).barcode).toBe(
    inStoreBarcode(medium.id, 1),
  );
});
