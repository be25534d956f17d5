// Photos leave a product's version alone, so they never conflict with an edit of it.
import {
  codeKey,
  defineCommand,
  field,
  idTaken,
  invalid,
  load,
  notFound,
  wrongState,
  type KeptRefusal,
  type Remedy,
  type RuleContext,
} from '../core';
import {MOST_PHOTOS, picturedOptions, TOO_MANY_PHOTOS} from './photos';
import {
  findProduct,
  type Photo,
  type Product,
  type ProductWithVariants,
} from './product';

type Shown = Pick<Photo, 'option' | 'value'>;

const photoFields = {id: field.id().required(), photoId: field.id().required()};
const shownFields = {
  option: field.text().nullable(),
  value: field.text().nullable(),
};

/** In the product's own spelling. A colour needs no option named. */
function shownOn(product: Product, {option, value}: Partial<Shown>): Shown {
  if (!option && !value) {
    return {option: null, value: null};
  }
  const options = option
    ? product.options.filter(({name}) => codeKey(name) === codeKey(option))
    : picturedOptions(product);
  const shown = options
    .flatMap(({name, values}) =>
      values.map(each => ({option: name, value: each})),
    )
    .find(each => codeKey(each.value) === codeKey(value ?? ''));
  if (!shown) {
    throw invalid({
      value: {
        en: 'No variant of this product has it',
        tr: 'Bu ürünün hiçbir varyantında yok',
      },
    });
  }
  return shown;
}

function forWholeProduct({
  fields,
}: KeptRefusal & {fields?: object}): Array<Remedy<Shown>> {
  const title = {
    en: 'Use for the whole product',
    tr: 'Ürünün tümü için kullan',
  };
  return fields && 'value' in fields
    ? [{title, corrections: {option: null, value: null}}]
    : [];
}

async function changePhotos(
  {records}: RuleContext,
  id: string,
  change: (product: Product) => Photo[],
): Promise<ProductWithVariants> {
  const product = await load(records, 'products', id);
  records.put('products', {...product, photos: change(product)});
  return (await findProduct(records, id)) as ProductWithVariants;
}

export const addPhoto = defineCommand({
  summary:
    'Add a JPEG, PNG or WebP to a product; with `value`, for that colour alone',
  method: 'POST',
  path: '/products/:id/photos',
  collection: 'products',
  permissions: ['editProducts'],
  schema: field.shape({...photoFields, ...shownFields, photoId: field.id()}),
  run: (
    context,
    {id, photoId = context.newId(), ...shown},
  ): Promise<ProductWithVariants> =>
    changePhotos(context, id, product => {
      const {photos} = product;
      if (photos.some(photo => photo.id === photoId)) {
        throw idTaken('photoId');
      }
      if (photos.length >= MOST_PHOTOS) {
        throw wrongState(TOO_MANY_PHOTOS);
      }
      return [...photos, {id: photoId, ...shownOn(product, shown)}];
    }),
  imageOf: input => input.photoId,
  queue: {
    title: {en: 'New photo', tr: 'Yeni fotoğraf'},
    effect: 'addition',
    remedies: forWholeProduct,
  },
});

export const updatePhoto = defineCommand({
  summary: "Say which colour a photo shows, or make it the product's `first`",
  method: 'PATCH',
  path: '/products/:id/photos/:photoId',
  collection: 'products',
  permissions: ['editProducts'],
  schema: field.shape({...photoFields, ...shownFields, first: field.flag()}),
  run: (
    context,
    {id, photoId, first, ...shown},
  ): Promise<ProductWithVariants> =>
    changePhotos(context, id, product => {
      const photo = product.photos.find(each => each.id === photoId);
      if (!photo) {
        throw notFound();
      }
      const isKept = shown.option === undefined && shown.value === undefined;
      const edited = isKept ? photo : {...photo, ...shownOn(product, shown)};
      return first
        ? [edited, ...product.photos.filter(each => each !== photo)]
        : product.photos.map(each => (each === photo ? edited : each));
    }),
  queue: {
    title: {en: 'Photo change', tr: 'Fotoğraf değişikliği'},
    effect: 'addition',
    remedies: forWholeProduct,
  },
});

export const deletePhoto = defineCommand({
  summary: "Delete a product's photo, unless it is gone already",
  method: 'DELETE',
  path: '/products/:id/photos/:photoId',
  collection: 'products',
  permissions: ['editProducts'],
  schema: field.shape(photoFields),
  run: (context, {id, photoId}): Promise<ProductWithVariants> =>
    changePhotos(context, id, ({photos}) =>
      photos.filter(photo => photo.id !== photoId),
    ),
  queue: {
    title: {en: 'Photo deletion', tr: 'Fotoğraf silme'},
    effect: 'addition',
  },
});
