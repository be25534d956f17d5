import {expect, test} from 'vitest';
import {photoOf} from '../../src';
import {openShop} from './shop';

async function picturedShirt() {
  const shop = openShop();
  const {id} = await shop.run('createProduct', {
    name: 'Gömlek',
    sku: 'G',
    unit: 'piece',
    salePrice: 100,
    variants: ['Siyah', 'Beyaz', 'Mavi'].flatMap(Renk =>
      ['S', 'M'].map(Beden => ({options: {Renk, Beden}, sku: Renk + Beden})),
    ),
  });
  await shop.run('addPhoto', {id, value: 'siyah'});
  const product = await shop.run('addPhoto', {id, value: 'Beyaz'});
  /** Gives each variant other options, or drops it, and tells what the photos then show. */
  async function edit(change) {
    const {photos} = await shop.run('updateProduct', {
      id,
      baseVersion: 1,
      variants: product.variants
        .map(each => ({...each, options: change(each.options)}))
        .filter(each => each.options),
    });
    return photos.map(({option, value}) => `${option}: ${value}`);
  }
  return {shop, product, edit};
}

test("a variant shows its colour's photo or the whole product's, never another colour's", async () => {
  const {shop, product} = await picturedShirt();
  const [, white] = product.photos;
  expect(photoOf(product, {Renk: 'Mavi', Beden: 'S'})).toBeUndefined();

  const {photos} = await shop.run('addPhoto', {id: product.id});
  const arranged = await shop.run('updatePhoto', {
    id: product.id,
    photoId: photos[2].id,
    first: true,
  });
  expect(photoOf(arranged, {Renk: 'Mavi', Beden: 'S'})).toEqual(photos[2]);
  expect(photoOf(arranged, {Renk: 'Beyaz', Beden: 'S'})).toEqual(white);
});

test.each([
  [
    'a renamed option',
    ({Renk, Beden}) => ({Ton: Renk, Beden}),
    ['Ton: Siyah', 'Ton: Beyaz'],
  ],
  [
    'a renamed value',
    old => ({...old, Renk: old.Renk.replace('Siyah', 'Kara')}),
    ['Renk: Kara', 'Renk: Beyaz'],
  ],
  [
    'a new option',
    old => ({...old, Kumaş: 'Keten'}),
    ['Renk: Siyah', 'Renk: Beyaz'],
  ],
  [
    'a dropped colour',
    old => old.Renk !== 'Siyah' && old,
    ['Renk: Siyah', 'Renk: Beyaz'],
  ],
  [
    'a removed option',
    ({Renk, Beden}) => Renk === 'Beyaz' && {Beden},
    ['Renk: Siyah', 'null: null'],
  ],
])('photos follow %s', async (_, change, shown) => {
  expect(await (await picturedShirt()).edit(change)).toEqual(shown);
});
