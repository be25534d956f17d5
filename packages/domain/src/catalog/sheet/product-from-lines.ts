// Lays a product's lines over what it is now. A blank cell changes nothing.
import {
  codeKey,
  field,
  fieldMessages,
  inEveryLanguage,
  type Decimal,
  type Wording,
} from '../../core';
import {
  MOST_VARIANTS,
  optionsKey,
  type ProductWithVariants,
  type Variant,
} from '../product';
import type {NewProduct, VariantInput} from '../product-schemas';
import {FIELD_NAMES} from './columns';
import {generatedVariantSku} from './generated-skus';
import {hasOptions, type LineGroup} from './group-lines';
import type {RowError, SheetLine} from './sheet-lines';

export interface PlacedLine {
  line: SheetLine;
  /** The variant that it is, if that exists. */
  variant?: Variant;
}

export interface ProductPlan {
  input: NewProduct & {variants: VariantInput[]};
  /** The line behind each of the input's variants, where there is one. */
  sources: Array<PlacedLine | undefined>;
}

type Named = keyof typeof FIELD_NAMES;

const about = (name: Named, fault: Wording): Wording =>
  inEveryLanguage(
    language => `${FIELD_NAMES[name][language]}: ${fault[language]}`,
  );

const sameAs = (row: number): Wording => ({
  en: `The same variant is already in row ${row}`,
  tr: `Aynı varyant ${row}. satırda da var`,
});

const differsFrom = (row: number): Wording => ({
  en: `Differs from row ${row}, which is the same product`,
  tr: `Aynı ürüne ait ${row}. satırdakinden farklı`,
});

const TOO_MANY_VARIANTS: Wording = {
  en: `A product has at most ${MOST_VARIANTS} variants`,
  tr: `Bir ürünün en fazla ${MOST_VARIANTS} varyantı olabilir`,
};

/** Pairs each good line with its variant, and reports those that cannot be one. */
function placeLines(
  lines: SheetLine[],
  existing: ProductWithVariants | undefined,
  errors: RowError[],
): {placed: PlacedLine[]; parent?: SheetLine} {
  const variants = existing?.variants ?? [];
  const bySku = new Map(variants.map(each => [codeKey(each.sku), each]));
  const byOptions = new Map(
    variants.map(each => [optionsKey(each.options), each]),
  );
  const rowOf = new Map<string, number>();
  const placed: PlacedLine[] = [];
  let parent: SheetLine | undefined;
  let count = variants.filter(each => !each.archived).length;
  const [first] = lines;

  for (const line of lines) {
    const options = optionsKey(line.options ?? {});
    const variant = line.sku
      ? bySku.get(codeKey(line.sku))
      : byOptions.get(options);
    const namesProduct =
      !variant &&
      !hasOptions(line) &&
      codeKey(line.sku ?? '') === codeKey(existing?.sku ?? '?');
    const keys = variant
      ? [variant.id]
      : [options, ...(line.sku ? [codeKey(line.sku)] : [])];
    const repeated = keys.map(key => rowOf.get(key)).find(Boolean);
    const differing = (['unit', 'vatRate'] as const).find(
      name => (line[name] ?? first?.[name]) !== (first?.[name] ?? line[name]),
    );
    const hasPrice =
      existing ||
      (line.variantPrice ?? line.salePrice ?? (parent ?? first)?.salePrice);
    const fault =
      (repeated && sameAs(repeated)) ||
      (differing && about(differing, differsFrom(first?.row ?? 0))) ||
      (!hasPrice && about('salePrice', fieldMessages.required)) ||
      (!variant &&
        line.stockQty?.startsWith('-') &&
        about('stockQty', fieldMessages.negative)) ||
      (!variant && count >= MOST_VARIANTS && TOO_MANY_VARIANTS);

    if (line.isParent || namesProduct) {
      parent ??= line;
    } else if (fault) {
      errors.push({row: line.row, wording: fault});
    } else if (!variant?.archived) {
      keys.forEach(key => rowOf.set(key, line.row));
      placed.push({line, variant});
      count += Number(!variant);
    }
  }
  return {placed, parent};
}

function ownPrice(
  {line, variant}: PlacedLine,
  productPrice: Decimal,
): Decimal | null | undefined {
  if (line.variantPrice || !line.salePrice) {
    return line.variantPrice;
  }
  const follows =
    line.salePrice === productPrice && variant?.salePrice !== productPrice;
  return follows ? null : line.salePrice;
}

/** The product as its lines make it; null where they leave nothing to save. */
export function planProduct(
  group: LineGroup,
  existing: ProductWithVariants | undefined,
  errors: RowError[],
): ProductPlan | null {
  const good = group.lines.filter(line => !line.isBad);
  const {placed, parent} = placeLines(good, existing, errors);
  const lines = [...(parent ? [parent] : []), ...placed.map(each => each.line)];
  if (placed.length === 0 && !(existing && parent)) {
    if (parent && group.lines.length === 1) {
      errors.push({
        row: parent.row,
        wording: {
          en: 'This product has no variant rows',
          tr: 'Bu ürünün varyant satırı yok',
        },
      });
    }
    return null;
  }
  const given = <Name extends keyof SheetLine>(
    name: Name,
    from = lines,
  ): SheetLine[Name] | undefined =>
    from.find(line => line[name] !== undefined)?.[name];

  const live = existing?.variants.filter(variant => !variant.archived) ?? [];
  const lineOf = new Map(placed.map(each => [each.variant, each]));
  // A list of only some variants must not rename or reprice the others.
  const speaksForAll =
    Boolean(parent) || live.every(variant => lineOf.has(variant));
  const prices = lines.flatMap(line => line.salePrice ?? []);
  const keepsPrice =
    existing &&
    !parent?.salePrice &&
    (!speaksForAll || prices.includes(existing.salePrice));
  const salePrice =
    (keepsPrice ? undefined : prices[0]) ??
    existing?.salePrice ??
    (given('variantPrice') as Decimal);
  const names = new Set(lines.flatMap(line => line.name ?? []));
  const name = existing
    ? (parent?.name ??
      (speaksForAll && names.size === 1 ? given('name') : undefined) ??
      existing.name)
    : (given('name') ??
      given('name', group.lines)?.slice(0, field.NAME_LENGTH));
  if (!name) {
    placed.forEach(({line}) =>
      errors.push({
        row: line.row,
        wording: about('name', fieldMessages.required),
      }),
    );
    return null;
  }

  const sku = existing?.sku ?? group.sku;
  const toInput = (source: PlacedLine): VariantInput => {
    const {line, variant} = source;
    const own = ownPrice(source, salePrice);
    return {
      id: variant?.id,
      sku:
        variant?.sku ??
        line.sku ??
        generatedVariantSku(sku, line.options ?? {}),
      options: hasOptions(line) ? line.options : undefined,
      barcode: line.barcode,
      // Shopify prices every variant; one at its product's price just follows it.
      salePrice:
        !line.salePrice && own === salePrice && !variant?.salePrice
          ? undefined
          : own,
      stockQty: line.stockQty,
    };
  };
  const added = placed.filter(each => !each.variant);
  const sources = [...live.map(variant => lineOf.get(variant)), ...added];
  return {
    sources,
    input: {
      name,
      sku,
      salePrice,
      unit: given('unit') ?? existing?.unit ?? 'piece',
      vatRate: given('vatRate'),
      purchasePrice: given('purchasePrice'),
      reorderLevel: given('reorderLevel'),
      variants: sources.map((source, at) =>
        source ? toInput(source) : {id: live[at]?.id, sku: live[at]?.sku ?? ''},
      ),
    },
  };
}
