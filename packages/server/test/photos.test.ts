import {randomUUID} from 'node:crypto';
import {crc32} from 'node:zlib';
import {range} from 'es-toolkit';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {serverForFile} from './support';
import {addPhoto, phonePhoto, photoBytes, plainImage} from './support/photos';

const server = serverForFile();

async function openShop() {
  const api = await server.owner();
  const product = await api.addProduct();
  const home = `/products/${product.id}`;
  const upload = (file: Uint8Array, query = '', headers = {}) =>
    api.attempt('POST', `${home}/photos${query}`, file, {
      'content-type': 'image/jpeg',
      ...headers,
    });
  const storedIds = async () =>
    (
      await server.platform.database.reader
        .selectFrom('images')
        .select('id')
        .where('workspace_id', '=', api.workspace.id)
        .execute()
    ).map(({id}) => id);
  return {api, product, home, upload, storedIds};
}

test('a photo is served upright, smaller and without its location, to members only', async () => {
  const {api, product, upload} = await openShop();
  const file = await phonePhoto();
  expect(file.includes('Telefon')).toBe(true);
  const {body} = await upload(file);
  expect(body).toEqual({
    ...product,
    photos: [{id: expect.any(String), option: null, value: null}],
  });

  const viewer = await api.addMember('viewer');
  for (const [size, width, height] of [
    ['full', 1200, 1600],
    ['thumbnail', 180, 240],
  ] as const) {
    const served = await sharp(
      await photoBytes(viewer, body.photos[0], size),
    ).metadata();
    expect(served).toMatchObject({format: 'jpeg', width, height});
    expect([served.exif, served.xmp, served.iptc].filter(Boolean)).toEqual([]);
  }
  await expect(
    photoBytes(await server.owner(), body.photos[0]),
  ).rejects.toThrow('404');
  await expect(photoBytes(server.stranger(), body.photos[0])).rejects.toThrow(
    '401',
  );
});

test.each(['png', 'webp'] as const)(
  'a clear %s turns white, and is not enlarged',
  async format => {
    const {api, product} = await openShop();
    const file = await plainImage('#00000000', 900, 1)
      .toFormat(format)
      .toBuffer();
    const served = sharp(
      await photoBytes(api, await addPhoto(api, product, file)),
    );
    expect(await served.metadata()).toMatchObject({width: 900, height: 1});
    expect(new Set(await served.raw().toBuffer())).toEqual(new Set([255]));
  },
);

test('what is no image, or is too large, is refused with the cause', async () => {
  const {api, home, upload, storedIds} = await openShop();
  // Only its header says so: it would be called damaged if its pixels were read.
  const huge = await plainImage().png().toBuffer();
  huge.writeUInt32BE(15_000, 16);
  huge.writeUInt32BE(15_000, 20);
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);
  const noImage = [422, 'not a JPEG, PNG or WebP'];
  for (const [file, status, cause] of [
    [Buffer.alloc(0), ...noImage],
    [Buffer.from('name,sku\n'), ...noImage],
    [
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      ...noImage,
    ],
    [await plainImage().gif().toBuffer(), ...noImage],
    [(await phonePhoto()).subarray(0, 20_000), ...noImage],
    [huge, 413, '15000 × 15000 pixels'],
    [Buffer.alloc(5 * 2 ** 20 + 1), 413, '5 MB'],
  ] as Array<[Buffer, number, string]>) {
    expect(await upload(file)).toMatchObject({
      status,
      body: {message: expect.stringContaining(cause)},
    });
  }
  expect((await api.get(home)).photos).toEqual([]);
  expect(await storedIds()).toEqual([]);
});

test('a product takes eight photos, however they race, and a repeated request adds none', async () => {
  const {api, home, upload, storedIds} = await openShop();
  const file = await plainImage().jpeg().toBuffer();
  const key = {'idempotency-key': randomUUID()};
  expect(await upload(file, '', key)).toEqual(await upload(file, '', key));

  const replies = await Promise.all(range(9).map(() => upload(file)));
  expect(replies.flatMap(({body}) => body.message ?? [])).toEqual(
    Array(2).fill('A product has at most 8 photos. Delete one first'),
  );
  const {photos} = await api.get(home);
  expect(photos).toHaveLength(8);
  expect((await storedIds()).sort()).toEqual(photos.map(({id}) => id).sort());

  const other = await api.addProduct({sku: 'OTHER'});
  await expect(
    addPhoto(api, other, file, `?photoId=${photos[0].id}`),
  ).rejects.toThrow('ID_TAKEN');
  expect((await api.get(`/products/${other.id}`)).photos).toEqual([]);
});

test('photos are arranged, outlast an edit, and take their images with them', async () => {
  const {api, product, home, upload, storedIds} = await openShop();
  const whole = await addPhoto(api, product);
  const medium = await addPhoto(api, product, undefined, '?value=m');
  expect(medium).toMatchObject({option: 'Size', value: 'M'});
  expect(
    (await upload(await plainImage().png().toBuffer(), '?value=XL')).body
      .fields,
  ).toEqual({
    value: 'No variant of this product has it',
  });

  await api.patch(`${home}/photos/${medium.id}`, {first: true});
  const edited = await api.patch(home, {
    ...product,
    baseVersion: 1,
    name: 'Tişört',
  });
  expect(edited.photos).toEqual([medium, whole]);

  await api.delete(`${home}/photos/${medium.id}`);
  expect(await storedIds()).toEqual([whole.id]);
  const other = await api.addProduct({sku: 'OTHER'});
  await api.delete(`/products/${other.id}/photos/${whole.id}`);
  expect(await storedIds()).toEqual([whole.id]);
  await api.delete(home);
  expect(await storedIds()).toEqual([]);
});
