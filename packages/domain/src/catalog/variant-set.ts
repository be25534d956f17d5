import {isEqual, sortBy, uniq} from 'es-toolkit';
import {
  codeKey,
  exact,
  fieldMessages,
  idTaken,
  invalid,
  mapById,
  type RecordReader,
  type RuleContext,
  type Wording,
} from '../core';
import {followOptions, type OptionsEdit} from './follow-options';
import {
  MOST_OPTIONS,
  optionsKey,
  type Product,
  type ProductOption,
  type Variant,
} from './product';
import {
  TOO_MANY_OPTIONS,
  type ProductEdit,
  type VariantInput,
} from './product-schemas';
import {moveStock} from './stock';
import {refuseCodeClashes} from './unique-codes';

const SAME_OPTIONS: Wording = {
  en: 'Another variant of this product has the same options',
  tr: 'Bu ürünün aynı seçeneklere sahip başka bir varyantı var',
};

const sameAsArchived = (sku: string): Wording => ({
  en: `The archived variant ${sku} has the same options. Restore it, or choose another value`,
  tr: `Arşivdeki ${sku} varyantı aynı seçeneklere sahip. Onu arşivden çıkarın ya da başka bir değer seçin`,
});

/** The ids of those variants that an order or their stock history refers to. */
export async function variantsWithPast(
  records: RecordReader,
  variants: Variant[],
): Promise<Set<string>> {
  const unmoved = variants.filter(variant => !variant.hasHistory);
  const ids = await records.keysInUse(
    'orders',
    'variantId',
    unmoved.map(variant => variant.id),
  );
  variants.forEach(variant => variant.hasHistory && ids.add(variant.id));
  return ids;
}

/** Which variants would be archived, not deleted, on leaving their product. */
export async function variantsKeptOnDrop(
  records: RecordReader,
  dropped: Variant[],
): Promise<Variant[]> {
  const withPast = await variantsWithPast(records, dropped);
  return dropped.filter(
    variant => withPast.has(variant.id) || !exact(variant.stockQty).eq(0),
  );
}

/** The options that the variants use, sorted as `preferred` has them. */
export function optionsOf(
  variants: Variant[],
  preferred: ProductOption[],
): ProductOption[] {
  const used = new Map<string, Set<string>>();
  for (const variant of variants) {
    for (const [name, value] of Object.entries(variant.options)) {
      used.set(name, (used.get(name) ?? new Set<string>()).add(value));
    }
  }
  const sorted = (found: Iterable<string>, order: string[]): string[] => {
    const rank = new Map(order.map((each, index) => [each, index]));
    return sortBy(
      [...found].map(each => ({each})),
      [({each}) => rank.get(each) ?? order.length],
    ).map(({each}) => each);
  };
  const names = preferred.map(option => option.name);
  return sorted(used.keys(), names).map(name => ({
    name,
    values: sorted(
      used.get(name) ?? [],
      preferred[names.indexOf(name)]?.values ?? [],
    ),
  }));
}

/** The options that each variant which no input names by id has after the edit. */
function optionsOfUnnamed(
  existing: Variant[],
  inputs: VariantInput[],
  archivedInputs: NonNullable<ProductEdit['archivedVariants']>,
): OptionsEdit[] {
  const left = mapById(existing);
  const take = (
    some: Array<Pick<VariantInput, 'id' | 'options'>>,
  ): OptionsEdit[] =>
    some.flatMap(({id = '', options}) => {
      const variant = left.get(id);
      left.delete(id);
      return variant ? {variant, options: options ?? variant.options} : [];
    });
  const named = take(inputs);
  const stated = take(archivedInputs);
  return [
    ...stated,
    ...followOptions([...named, ...stated], [...left.values()]),
  ];
}

/**
 * Pairs each input with the variant that it is: by id or, lacking one, by its
 * options, so that a client without ids cannot wipe a variant's stock.
 */
function identify(
  inputs: VariantInput[],
  existing: Variant[],
  unnamed: OptionsEdit[],
): Array<Variant | undefined> {
  const byId = mapById(existing);
  const byOptions = new Map(
    unnamed.map(({variant, options}) => [optionsKey(options), variant]),
  );
  return inputs.map(input =>
    input.id
      ? byId.get(input.id)
      : byOptions.get(optionsKey(input.options ?? {})),
  );
}

function refuseRepeats(live: Variant[], archived: Variant[]): void {
  const ids = new Set<string>();
  const keys = new Set<string>();
  const archivedSkus = new Map(
    archived.map(({options, sku}) => [optionsKey(options), sku]),
  );
  const names = new Set<string>();
  live.forEach(({id, options}, index) => {
    const badOptions = (fault: Wording): Error =>
      invalid({[`variants[${index}].options`]: fault}, {variants: live});
    const key = optionsKey(options);
    const archivedSku = archivedSkus.get(key);
    if (archivedSku) {
      throw badOptions(sameAsArchived(archivedSku));
    }
    if (keys.has(key)) {
      throw badOptions(SAME_OPTIONS);
    }
    if (ids.has(id)) {
      throw invalid({[`variants[${index}].id`]: fieldMessages.repeated});
    }
    Object.keys(options).forEach(name => names.add(name));
    if (names.size > MOST_OPTIONS) {
      throw badOptions(TOO_MANY_OPTIONS);
    }
    if (new Set([...names].map(codeKey)).size < names.size) {
      throw badOptions(fieldMessages.repeated);
    }
    keys.add(key);
    ids.add(id);
  });
}

async function deleteVariants(
  {records}: RuleContext,
  variants: Variant[],
): Promise<void> {
  const ids = new Set(variants.map(variant => variant.id));
  const productIds = uniq(variants.map(variant => variant.productId));
  for (const price of await records.find(
    'listPrices',
    'productId',
    productIds,
  )) {
    if (ids.has(price.variantId ?? '')) {
      records.remove('listPrices', price.id);
    }
  }
  ids.forEach(id => records.remove('variants', id));
}

/** Makes the inputs the product's whole set of live variants, and returns those. */
export async function replaceVariants(
  context: RuleContext,
  product: Product,
  existing: Variant[],
  inputs: VariantInput[],
  {
    archivedVariants: archivedInputs = [],
    at,
  }: Pick<ProductEdit, 'archivedVariants' | 'at'>,
): Promise<Variant[]> {
  const {records} = context;
  const unnamed = optionsOfUnnamed(existing, inputs, archivedInputs);
  const known = identify(inputs, existing, unnamed);
  const live = inputs.map((input, position): Variant => {
    const old = known[position];
    return {
      ...old,
      id: old?.id ?? input.id ?? context.newId(),
      workspaceId: product.workspaceId,
      productId: product.id,
      options: input.options ?? old?.options ?? {},
      sku: input.sku,
      barcode:
        (input.barcode === undefined ? old?.barcode : input.barcode) ?? null,
      salePrice:
        (input.salePrice === undefined ? old?.salePrice : input.salePrice) ??
        null,
      stockQty: old?.stockQty ?? '0',
      reservedQty: old?.reservedQty ?? '0',
      incomingQty: old?.incomingQty ?? '0',
      averageCost: old?.averageCost ?? null,
      position,
      hasHistory: old?.hasHistory ?? false,
      archived: false,
    };
  });

  const brought = inputs.flatMap(({id}, place) =>
    id && !known[place] ? id : [],
  );
  const [foreign] = await records.get('variants', brought);
  if (foreign) {
    throw idTaken(`variants[${live.findIndex(v => v.id === foreign.id)}].id`);
  }

  const staying = new Set(known);
  const unlisted = unnamed.filter(({variant}) => !staying.has(variant));
  const dropped = unlisted.flatMap(({variant}) =>
    variant.archived ? [] : variant,
  );
  const kept = new Set(await variantsKeptOnDrop(records, dropped));
  const archiving = unlisted.filter(
    ({variant}) => variant.archived || kept.has(variant),
  );
  const archived = archiving.map(({variant, options}) => ({
    ...variant,
    options,
    archived: true,
  }));
  await refuseCodeClashes(records, {
    ...product,
    variants: live,
    archivedVariants: archived,
  });
  refuseRepeats(live, archived);

  await deleteVariants(
    context,
    dropped.filter(each => !kept.has(each)),
  );
  archived.forEach((variant, index) => {
    if (!isEqual(variant, archiving[index]?.variant)) {
      records.put('variants', variant);
    }
  });
  live.forEach((variant, index) => {
    const opening = exact(known[index] ? 0 : (inputs[index]?.stockQty ?? 0));
    if (opening.lt(0)) {
      throw invalid({[`variants[${index}].stockQty`]: fieldMessages.negative});
    }
    if (opening.gt(0)) {
      moveStock(context, variant, opening, {
        reason: 'adjustment',
        opening: true,
        at,
      });
    } else if (!isEqual(variant, known[index])) {
      records.put('variants', variant);
    }
  });
  return live;
}
