import {keyBy} from 'es-toolkit';
import {codeKey, searchKey, type Wording} from '../core';
import {follower} from './follow-options';
import {
  optionValue,
  type Item,
  type OptionValues,
  type Photo,
  type Product,
  type ProductOption,
  type Variant,
} from './product';

export const MOST_PHOTOS = 8;
export const TOO_MANY_PHOTOS: Wording = {
  en: `A product has at most ${MOST_PHOTOS} photos. Delete one first`,
  tr: `Bir ürünün en fazla ${MOST_PHOTOS} fotoğrafı olabilir. Önce birini silin`,
};

/** The photo of those options, or else one of the whole product. Never that of another colour. */
export function photoOf(
  {photos}: Product,
  options: OptionValues,
): Photo | undefined {
  return (
    photos.find(
      ({option, value}) =>
        option !== null &&
        codeKey(optionValue(options, option) ?? '') === codeKey(value ?? ''),
    ) ?? photos.find(({option}) => option === null)
  );
}

/** The values that all of the items have, such as the colour of a row of sizes. */
export function sharedOptions([first, ...others]: Item[]): OptionValues {
  const shared = Object.entries(first?.variant.options ?? {}).filter(
    ([name, value]) =>
      others.every(({variant}) => optionValue(variant.options, name) === value),
  );
  return Object.fromEntries(shared);
}

/** The options whose values are offered for a photo: the colour, or all where none is called so. */
export function picturedOptions({options}: Product): ProductOption[] {
  const colours = options.filter(({name}) =>
    /colou?r|ren[kg]/.test(searchKey(name)),
  );
  return colours.length > 0 ? colours : options;
}

/** Photos follow a renamed option or value. One whose value is gone waits for it to come back. */
export function photosAfterEdit(
  photos: Photo[],
  stored: Variant[],
  live: Variant[],
): Photo[] {
  if (photos.every(({option}) => option === null)) {
    return photos;
  }
  const storedById = keyBy(stored, ({id}) => id);
  const edits = live.flatMap(({id, options}) => {
    const variant = storedById[id];
    return variant ? {variant, options} : [];
  });
  const follow = follower(edits, false);
  return photos.map(photo => {
    const shown = photo.option ? {[photo.option]: photo.value ?? ''} : {};
    const [option = null, value = null] =
      Object.entries(follow(shown))[0] ?? [];
    return {...photo, option, value};
  });
}
