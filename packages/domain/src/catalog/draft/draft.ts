import {isEqual, uniqBy} from 'es-toolkit';
import {codeKey} from '../../core';
import {followOptions, type OptionsEdit} from '../follow-options';
import {
  MOST_COMBINATIONS,
  optionValue,
  optionsKey,
  type OptionValues,
  type ProductOption,
  type ProductWithVariants,
  type Variant,
} from '../product';
import type {ProductEdit, VariantInput} from '../product-schemas';

/** Options and values are known by keys, so that a rename moves nothing. */
export interface DraftValue {
  key: string;
  name: string;
}

export interface DraftOption extends DraftValue {
  values: DraftValue[];
  /** It had no values when the draft began. */
  isNew: boolean;
}

/** A value's key for each option's key. */
export type Picks = Record<string, string>;

export interface DraftRow {
  picks: Picks;
  /** Off means that this combination does not exist. */
  on: boolean;
  /** The stored variant that this row is, live or archived. */
  saved?: Variant;
  /** Null until someone types one; blank falls back to the suggestion too. */
  sku: string | null;
  suggestedSku: string;
  barcode: string;
  /** Blank follows the product's price. */
  salePrice: string;
  /** Opening stock, which only a new variant takes. */
  stockQty: string;
}

export interface VariantDraft {
  options: DraftOption[];
  rows: DraftRow[];
  /** The product as it is stored. Absent for a new one. */
  product?: ProductWithVariants;
  nextKey: number;
}

export const rowKey = (picks: Picks): string =>
  Object.values(picks).sort().join('+');

export const skuOf = (row: DraftRow): string =>
  row.sku?.trim() || row.suggestedSku;

export const liveRows = (draft: VariantDraft): DraftRow[] =>
  draft.rows.filter(row => row.on);

export const optionsInUse = (options: DraftOption[]): DraftOption[] =>
  options.filter(option => option.values.length > 0);

export const combinationCount = (options: DraftOption[]): number =>
  optionsInUse(options).reduce((count, each) => count * each.values.length, 1);

/** A function that names the picks, in the order of the options. */
function namer(
  options: DraftOption[],
): (picks: Picks) => Array<[option: string, value: string]> {
  const names = new Map(
    options.flatMap(({values}) => values.map(each => [each.key, each.name])),
  );
  return picks =>
    options.flatMap(option => {
      const value = names.get(picks[option.key] ?? '');
      return value === undefined ? [] : [[option.name.trim(), value]];
    });
}

/** A function that writes a row as "Siyah / M". */
export function labeller(options: DraftOption[]): (picks: Picks) => string {
  const name = namer(options);
  return picks =>
    name(picks)
      .map(([, value]) => value)
      .join(' / ');
}

function rowOf(picks: Picks, on: boolean, saved?: Variant): DraftRow {
  return {
    picks,
    on,
    saved,
    sku: null,
    suggestedSku: saved?.sku ?? '',
    barcode: saved?.barcode ?? '',
    salePrice: saved?.salePrice ?? '',
    stockQty: '',
  };
}

function combinationsOf(options: DraftOption[]): Picks[] {
  return optionsInUse(options).reduce<Picks[]>(
    (all, option) =>
      all.flatMap(picks =>
        option.values.map(value => ({...picks, [option.key]: value.key})),
      ),
    [{}],
  );
}

/** The options that the rows give their stored variants. */
function optionEdits(options: DraftOption[], rows: DraftRow[]): OptionsEdit[] {
  const name = namer(options);
  return rows.flatMap(({saved, picks}) =>
    saved ? {variant: saved, options: Object.fromEntries(name(picks))} : [],
  );
}

/**
 * Gives every combination a row, in the options' order. A combination that
 * comes back finds the variant that it was. Rows that fit no combination, as
 * an API client may have left them, stay at the end.
 */
export function arranged(
  draft: VariantDraft,
  startOf: (picks: Picks) => {on: boolean; salePrice?: string} = () => ({
    on: true,
  }),
): VariantDraft {
  // A new array of options tells the editor that its rows have moved.
  const options = [...draft.options];
  if (combinationCount(options) > MOST_COMBINATIONS) {
    return {...draft, options};
  }
  const left = new Map(draft.rows.map(row => [rowKey(row.picks), row]));
  const placed = new Set(draft.rows.map(row => row.saved?.id));
  const unplaced = new Map(
    followOptions(
      optionEdits(options, draft.rows),
      draft.product?.variants.filter(({id}) => !placed.has(id)) ?? [],
    ).map(each => [optionsKey(each.options), each.variant]),
  );
  const name = namer(options);
  const formerly = (picks: Picks): Variant | undefined =>
    unplaced.size > 0
      ? unplaced.get(optionsKey(Object.fromEntries(name(picks))))
      : undefined;
  const rows = combinationsOf(options).map(picks => {
    const key = rowKey(picks);
    const row = left.get(key);
    left.delete(key);
    const saved = row?.saved ? undefined : formerly(picks);
    if (saved) {
      return rowOf(picks, (row ?? startOf(picks)).on, saved);
    }
    return row ?? {...rowOf(picks, true), ...startOf(picks)};
  });
  return {...draft, options, rows: [...rows, ...left.values()]};
}

export function draftOf(product?: ProductWithVariants): VariantDraft {
  let nextKey = 0;
  const keyed = (name: string): DraftValue => ({key: `k${nextKey++}`, name});
  const options = (product?.options ?? []).map(({name, values}) => ({
    ...keyed(name),
    values: uniqBy(values, codeKey).map(keyed),
    isNew: false,
  }));
  const keys = options.map(
    ({values}) => new Map(values.map(each => [codeKey(each.name), each.key])),
  );
  const picksOf = (values: OptionValues): Picks =>
    Object.fromEntries(
      options.flatMap((option, at) => {
        const key = keys[at]?.get(
          codeKey(optionValue(values, option.name) ?? ''),
        );
        return key ? [[option.key, key]] : [];
      }),
    );
  const rows = (product?.variants ?? [])
    .filter(variant => !variant.archived)
    .map(variant => rowOf(picksOf(variant.options), true, variant));
  return arranged({options, rows, product, nextKey}, () => ({on: !product}));
}

/** A new product's draft with another's options and prices, and none of its codes or stock. */
export function draftCopyOf(product: ProductWithVariants): VariantDraft {
  const {options, rows, nextKey} = draftOf(product);
  return {
    options,
    nextKey,
    rows: rows.map(({picks, on, salePrice}) => ({
      ...rowOf(picks, on),
      salePrice,
    })),
  };
}

/** What the command that saves the draft says of options and variants. */
export function draftInput(draft: VariantDraft): {
  options: ProductOption[];
  variants: VariantInput[];
  archivedVariants?: ProductEdit['archivedVariants'];
} {
  const name = namer(draft.options);
  const archivedVariants = optionEdits(
    draft.options,
    draft.rows.filter(row => !row.on),
  )
    .filter(({variant, options}) => !isEqual(options, variant.options))
    .map(({variant, options}) => ({id: variant.id, options}));
  return {
    ...(archivedVariants.length > 0 && {archivedVariants}),
    options: optionsInUse(draft.options).map(option => ({
      name: option.name.trim(),
      values: option.values.map(value => value.name),
    })),
    variants: liveRows(draft).map(row => ({
      ...(row.saved ? {id: row.saved.id} : {stockQty: row.stockQty || null}),
      options: Object.fromEntries(name(row.picks)),
      sku: skuOf(row),
      barcode: row.barcode.trim() || null,
      salePrice: row.salePrice || null,
    })),
  };
}
