import {codeKey} from '../core';
import type {
  OptionValues,
  ProductOption,
  ProductWithVariants,
  Variant,
} from './product';
import type {ProductEdit, VariantInput} from './product-schemas';

export function liveVariants({variants}: ProductWithVariants): Variant[] {
  return variants.filter(variant => !variant.archived);
}

/** The edit that changes one variant, restoring it if it is archived, and leaves the rest alone. */
export function variantEdit(
  product: ProductWithVariants,
  variantId: string,
  change: Pick<VariantInput, 'barcode' | 'options'>,
): ProductEdit {
  return {
    id: product.id,
    baseVersion: product.version,
    variants: product.variants
      .filter(variant => !variant.archived || variant.id === variantId)
      .map(({id, sku}) => ({id, sku, ...(id === variantId && change)})),
  };
}

/**
 * Where an archived variant fits among today's options, which may have been
 * renamed or added to since: the values to choose from, and the likeliest.
 */
export function restoreChoices(
  product: ProductWithVariants,
  variant: Variant,
): {options: ProductOption[]; picked: OptionValues} {
  const known = new Set(product.options.map(({name}) => codeKey(name)));
  const own = Object.entries(variant.options);
  const strays = own.filter(([name]) => !known.has(codeKey(name)));
  const choices = product.options.map(({name, values}) => {
    const listed = (value: string): string | undefined =>
      values.find(each => codeKey(each) === codeKey(value));
    const [, former] =
      own.find(([each]) => codeKey(each) === codeKey(name)) ??
      strays.find(([, value]) => listed(value)) ??
      [];
    const picked = former && (listed(former) ?? former);
    return {
      name,
      values: [
        ...values,
        ...(former ? [former] : strays.map(([, value]) => value)).filter(
          value => !listed(value),
        ),
      ],
      picked: picked ?? values[0] ?? '',
    };
  });
  return {
    options: choices.map(({name, values}) => ({name, values})),
    picked:
      choices.length > 0
        ? Object.fromEntries(choices.map(({name, picked}) => [name, picked]))
        : variant.options,
  };
}
