import sharp from 'sharp';
import type {ApiUser} from './api-user';

export const plainImage = (colour = 'red', width = 400, height = 300) =>
  sharp({create: {width, height, channels: 4, background: colour}});

/** As a phone stores it: large, on its side, and with the place where it was taken. */
export const phonePhoto = (colour = 'red') =>
  plainImage(colour, 4000, 3000)
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Make: 'Telefon'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 30/1'},
    })
    .jpeg()
    .toBuffer();

/** Gives the new photo. */
export async function addPhoto(
  api: ApiUser,
  product: {id: string},
  file?: Uint8Array,
  query = '',
) {
  const {photos} = await api.call(
    'POST',
    `/products/${product.id}/photos${query}`,
    file ?? (await plainImage().png().toBuffer()),
    {'content-type': 'image/png'},
  );
  return photos.at(-1);
}

export async function photoBytes(api: ApiUser, {id}, size = 'full') {
  const reply = await api.fetch('GET', `/photos/${id}?size=${size}`);
  if (reply.headers.get('content-type') !== 'image/jpeg')
    throw new Error(`${reply.status} ${await reply.text()}`);
  return Buffer.from(await reply.arrayBuffer());
}
