// What a device's queue must know of product commands.
import {countBy} from 'es-toolkit';
import type {KeptRefusal, RecordReader} from '../core';
import {optionsKey, type ProductWithVariants} from './product';
import type {ProductEdit} from './product-schemas';
import {findCodeClashes} from './unique-codes';

/** The server names the first clash of codes or options, and the user should meet them all at once. */
export async function clashingCodes(
  {code}: KeptRefusal,
  {id = '', sku = '', variants = []}: Partial<ProductEdit>,
  records: RecordReader,
): Promise<string[]> {
  if (code !== 'SKU_TAKEN' && code !== 'BARCODE_TAKEN') {
    const keys = variants.map(({options}) => options && optionsKey(options));
    const counts = countBy(keys, String);
    return keys.flatMap((key, index) =>
      key && counts[key] !== 1 ? `variants[${index}].options` : [],
    );
  }
  const product = {id, sku, variants, archivedVariants: []};
  return (await findCodeClashes(records, product)).map(clash => clash.path);
}

/** A combination that both have added is one variant. What I left empty stays as they filled it. */
export function withTheirVariantIds(
  input: ProductEdit,
  current: ProductWithVariants,
  seen: ProductWithVariants,
): ProductEdit {
  const idsOf = (variants: Array<{id?: string}>): Set<string | undefined> =>
    new Set(variants.map(variant => variant.id));
  const stored = idsOf(current.variants);
  const known = idsOf([...seen.variants, ...(input.variants ?? [])]);
  const theirs = new Map(
    current.variants
      .filter(variant => !known.has(variant.id))
      .map(variant => [optionsKey(variant.options), variant.id]),
  );
  const variants = input.variants?.map(mine => {
    const id =
      !stored.has(mine.id) && theirs.get(optionsKey(mine.options ?? {}));
    return id
      ? {
          ...mine,
          id,
          barcode: mine.barcode ?? undefined,
          salePrice: mine.salePrice ?? undefined,
        }
      : mine;
  });
  return {...input, variants};
}
