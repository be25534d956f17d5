import {memoize, uniq} from 'es-toolkit';
import type {Schema} from 'yup';
import {
  codeKey,
  field,
  fieldErrorsOf,
  fieldMessages,
  formatQuantity,
  inEveryLanguage,
  type RecordReader,
  type Wording,
} from '../../core';
import {
  inDisplayOrder,
  MOST_VARIANTS,
  variantLabel,
  type Unit,
  type Variant,
} from '../product';
import {reservedNameFault} from '../product-schemas';
import {findCodeClashes, type CodeClash} from '../unique-codes';
import {variantsKeptOnDrop} from '../variant-set';
import {fractionFault} from '../whole-units';
import {
  labeller,
  liveRows,
  optionsInUse,
  skuOf,
  type DraftOption,
  type DraftRow,
  type VariantDraft,
} from './draft';
import {withSuggestedSkus} from './suggested-skus';

const NO_VARIANT_ON: Wording = {
  en: 'Switch on at least one variant',
  tr: 'En az bir varyantı açık bırakın',
};

const TOO_MANY_VARIANTS: Wording = inEveryLanguage(language => {
  const most = formatQuantity(MOST_VARIANTS, language);
  return {
    en: `A product has at most ${most} variants. Switch some off`,
    tr: `Bir ürünün en fazla ${most} varyantı olabilir. Bazılarını kapatın`,
  }[language];
});

export function variantCountFault(count: number): Wording | false {
  return count === 0
    ? NO_VARIANT_ON
    : count > MOST_VARIANTS && TOO_MANY_VARIANTS;
}

export function optionNameFault(
  options: DraftOption[],
  option: DraftOption,
): Wording | false {
  const name = option.name.trim();
  if (name === '') {
    return option.values.length > 0 && fieldMessages.required;
  }
  const first = options.find(each => codeKey(each.name) === codeKey(name));
  return first?.key === option.key
    ? reservedNameFault(name) || field.textFault(name, field.NAME_LENGTH)
    : fieldMessages.repeated;
}

export const ROW_FIELDS = ['sku', 'barcode', 'salePrice', 'stockQty'] as const;
export type RowField = (typeof ROW_FIELDS)[number];
type RowFaults = Partial<Record<RowField, Wording>>;

/** A function that names a row's bad fields. It checks a figure that many rows share once. */
export function rowChecker(): (row: DraftRow, unit?: Unit) => RowFaults {
  const figure = (schema: Schema): ((typed: string) => Wording | undefined) =>
    memoize((typed: string) =>
      typed === '' ? undefined : fieldErrorsOf(schema, typed).body,
    );
  const text = (typed: string): Wording | undefined =>
    field.textFault(typed.trim(), field.NAME_LENGTH) || undefined;
  const price = figure(field.price());
  const stock = figure(field.stockLevel());
  return (row, unit) =>
    row.on
      ? {
          sku: text(skuOf(row)),
          barcode: text(row.barcode),
          salePrice: price(row.salePrice),
          stockQty:
            stock(row.stockQty) ?? fractionFault(unit, row.stockQty || '0'),
        }
      : {};
}

/** The stored variants, live or archived, that are no live row of the draft. */
function variantsLeftOut(draft: VariantDraft): Variant[] {
  const staying = new Set(liveRows(draft).map(row => row.saved?.id));
  return draft.product?.variants.filter(each => !staying.has(each.id)) ?? [];
}

export interface DraftClash extends Omit<CodeClash, 'path'> {
  code: string;
  /** The name of the other product that has the code; absent if this one has it twice. */
  ownerName?: string;
  /** Absent for the product's own SKU. */
  row?: DraftRow;
}

async function clashesOf(
  records: RecordReader,
  draft: VariantDraft,
  sku: string,
): Promise<DraftClash[]> {
  const rows = liveRows(draft);
  const leftOut = variantsLeftOut(draft);
  const variants = rows.map(row => ({
    sku: skuOf(row),
    barcode: row.barcode.trim(),
  }));
  const id = draft.product?.id ?? 'new';
  const clashes = await findCodeClashes(records, {
    id,
    sku,
    variants,
    archivedVariants: [
      ...leftOut.filter(variant => variant.archived),
      ...(await variantsKeptOnDrop(records, leftOut)),
    ],
  });
  const owners = await records.get(
    'products',
    uniq(clashes.map(clash => clash.productId)),
  );
  const names = new Map(owners.map(owner => [owner.id, owner.name]));
  names.delete(id);
  return clashes.map(({path, kind, productId}) => {
    const at = Number(/\d+/.exec(path)?.[0] ?? -1);
    const code = variants[at]?.[kind] ?? sku;
    return {
      kind,
      productId,
      code,
      ownerName: names.get(productId),
      row: rows[at],
    };
  });
}

interface CodeCheck {
  /** The draft with suggestions that no other product has. */
  draft: VariantDraft;
  /** The code keys that its suggestions had to avoid. */
  taken: Set<string>;
  clashes: DraftClash[];
}

/** Finds the codes that are already used. A suggested one gives way; a typed one is reported. */
export async function checkDraftCodes(
  records: RecordReader,
  typed: VariantDraft,
  productSku: string,
): Promise<CodeCheck> {
  const taken = new Set<string>();
  const suggests = optionsInUse(typed.options).length > 0;
  for (;;) {
    const draft = withSuggestedSkus(typed, productSku, taken);
    const clashes = await clashesOf(records, draft, productSku);
    const before = taken.size;
    for (const {kind, row, code} of clashes) {
      if (suggests && kind === 'sku' && row && !row.saved && !row.sku?.trim()) {
        taken.add(codeKey(code));
      }
    }
    if (taken.size === before) {
      return {draft, taken, clashes};
    }
  }
}

/** What saving would do to a stored product's variants, each by its label. */
export interface DraftEffects {
  added: string[];
  restored: string[];
  /** They keep their codes, stock and history under another label. */
  renamed: Array<{from: string; to: string}>;
  archived: Array<{label: string; variant: Variant}>;
  deleted: string[];
}

export async function effectsOfSaving(
  records: RecordReader,
  draft: VariantDraft,
): Promise<DraftEffects> {
  const {product} = draft;
  const label = labeller(draft.options);
  const stored = (variant: Variant): string =>
    (product && (variantLabel({product, variant}) || product.name)) ?? '';
  const now = (row: DraftRow): string =>
    label(row.picks) || (product?.name ?? '');
  const sorted = (text: string): string => text.split(' / ').sort().join();
  const rows = liveRows(draft);
  // Read again, since stock may have moved while the form was open.
  const dropped = inDisplayOrder(
    await records.get(
      'variants',
      variantsLeftOut(draft).flatMap(each => (each.archived ? [] : each.id)),
    ),
  );
  const kept = new Set(await variantsKeptOnDrop(records, dropped));
  return {
    added: rows.filter(row => !row.saved).map(now),
    restored: rows.filter(row => row.saved?.archived).map(now),
    renamed: rows
      .flatMap(row =>
        row.saved?.archived === false
          ? {from: stored(row.saved), to: now(row)}
          : [],
      )
      .filter(({from, to}) => sorted(from) !== sorted(to)),
    archived: [...kept].map(variant => ({label: stored(variant), variant})),
    deleted: dropped.filter(variant => !kept.has(variant)).map(stored),
  };
}
