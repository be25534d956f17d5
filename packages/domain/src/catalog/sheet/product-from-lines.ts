// Lays a product's lines over what it is now. A blank cell changes nothing.
import {partition} from 'es-toolkit';
import {
  codeKey,
  field,
  fieldMessages,
  type Decimal,
  type Wording,
} from '../../core';
import type {ImportLog} from '../../importing';
import {barcodeSpellings} from '../barcodes';
import {GROUPINGS} from '../product-groups';
import type {NewProduct, VariantInput} from '../product-schemas';
import {generatedVariantSku} from './generated-skus';
import type {LineGroup} from './group-lines';
import {
  inProductTerms,
  type PricedPlacement,
  type ProductDefaults,
} from './line-prices';
import {placeLines, type PlacedLine, type Placement} from './place-lines';
import {isNameOf} from './product-identity';
import {aboutField, rowMessages} from './row-messages';
import type {SheetLine} from './sheet-lines';

export interface ProductPlan {
  input: NewProduct & {variants: VariantInput[]};
  /** The line behind each of the input's variants, where there is one. */
  sources: Array<PlacedLine | undefined>;
  /** All the lines that it takes, the product's own first. */
  lines: SheetLine[];
}

/** The first of the lines that fills the cell. */
export const lineGiving = (
  lines: SheetLine[],
  name: keyof SheetLine,
): SheetLine | undefined => lines.find(line => line[name] !== undefined);

/** The price that the lines give their product, if they give one. */
function productPrice(
  {placed, parent}: Placement,
  current: Decimal | undefined,
  speaksForAll: boolean,
): Decimal | undefined {
  const lines = placed.map(each => each.line);
  const prices = [
    ...lines.filter(line => !line.variantPrice),
    ...lines.filter(line => line.variantPrice),
  ].flatMap(line => line.salePrice ?? []);
  const stays = current && (!speaksForAll || prices.includes(current));
  return (
    parent?.salePrice ??
    (stays ? current : prices[0]) ??
    current ??
    lineGiving(lines, 'variantPrice')?.variantPrice
  );
}

function ownPrice(
  {line, variant}: PlacedLine,
  price: Decimal,
): Decimal | null | undefined {
  if (!line.salePrice) {
    // Shopify prices every variant; one at its product's price just follows it.
    return line.variantPrice === price && !variant?.salePrice
      ? undefined
      : line.variantPrice;
  }
  const follows = line.salePrice === price && variant?.salePrice !== price;
  return line.variantPrice ?? (follows ? null : line.salePrice);
}

function variantInput(
  source: PlacedLine,
  productSku: string,
  price: Decimal,
): VariantInput {
  const {line, variant, options} = source;
  const isSameBarcode =
    line.barcode &&
    barcodeSpellings(line.barcode).includes(variant?.barcode ?? '');
  return {
    id: variant?.id,
    sku: variant?.sku ?? line.sku ?? generatedVariantSku(productSku, options),
    options,
    barcode: isSameBarcode ? undefined : line.barcode,
    salePrice: ownPrice(source, price),
    stockQty: line.stockQty,
  };
}

/** Says which filled cells the plan does not take. */
function noteIdleCells(
  {input, lines}: ProductPlan,
  {placed, parent}: Placement,
  log: ImportLog,
): void {
  for (const name of ['purchasePrice', 'reorderLevel', ...GROUPINGS] as const) {
    const [first, ...rest] = lines.filter(line => line[name] !== undefined);
    for (const {row} of rest.filter(line => line[name] !== input[name])) {
      log.note(row, aboutField(name, rowMessages.takenFrom(first?.row ?? 0)));
    }
  }
  for (const name of ['barcode', 'variantPrice', 'stockQty'] as const) {
    if (parent?.[name]) {
      log.note(parent.row, aboutField(name, rowMessages.onlyOfVariants));
    }
  }
  // Below a product's own row, names and codes are the other shop's way of pointing at it.
  for (const {line, options} of parent ? [] : placed) {
    if (line.name && !isNameOf(input.name, line.name, [options])) {
      log.note(
        line.row,
        aboutField('name', rowMessages.productKeeps(input.name)),
      );
    }
    if (line.productSku && codeKey(line.productSku) !== codeKey(input.sku)) {
      log.note(
        line.row,
        aboutField('productSku', rowMessages.productKeeps(input.sku)),
      );
    }
  }
}

function planPlaced(
  group: LineGroup,
  placement: PricedPlacement,
  log: ImportLog,
): ProductPlan | null {
  const {existing} = group;
  const {placed, parent, pricesIncludeVat} = placement;
  const lines = [...(parent ? [parent] : []), ...placed.map(each => each.line)];
  const refuseAll = (reason: Wording): null => {
    lines.forEach(({row}) => log.refuse(row, reason));
    return null;
  };
  if (placed.length === 0 && !(existing && parent)) {
    return refuseAll(rowMessages.noVariantRows);
  }
  const given = <Name extends keyof SheetLine>(
    name: Name,
  ): SheetLine[Name] | undefined => lineGiving(lines, name)?.[name];

  const live = existing?.variants.filter(variant => !variant.archived) ?? [];
  const lineOf = new Map(placed.map(each => [each.variant, each]));
  // A list of only some variants must not rename or reprice the others.
  const listsAll = live.every(variant => lineOf.has(variant));
  const current =
    existing?.pricesIncludeVat === pricesIncludeVat
      ? existing.salePrice
      : undefined;
  const salePrice = productPrice(placement, current, listsAll);
  if (!salePrice) {
    return refuseAll(aboutField('salePrice', fieldMessages.required));
  }
  const [idle, sound] = partition(placed, ({line}) =>
    Boolean(
      line.variantPrice &&
      line.salePrice &&
      ![salePrice, line.variantPrice].includes(line.salePrice),
    ),
  );
  if (idle.length > 0) {
    idle.forEach(({line}) =>
      log.refuse(line.row, aboutField('salePrice', rowMessages.idlePrice)),
    );
    return planPlaced(group, {...placement, placed: sound}, log);
  }

  const names = new Set(lines.flatMap(line => line.name ?? []));
  const name = existing
    ? (parent?.name ??
      (listsAll && names.size === 1 ? given('name') : undefined) ??
      existing.name)
    : (given('name') ??
      lineGiving(group.lines, 'name')?.name?.slice(0, field.NAME_LENGTH));
  if (!name) {
    return refuseAll(aboutField('name', fieldMessages.required));
  }

  const sku = existing?.sku ?? group.sku;
  const added = placed.filter(each => !each.variant);
  const sources = [...live.map(variant => lineOf.get(variant)), ...added];
  const plan = {
    lines,
    sources,
    input: {
      name,
      sku,
      salePrice,
      pricesIncludeVat,
      category: given('category'),
      brand: given('brand'),
      unit: given('unit') ?? existing?.unit ?? 'piece',
      vatRate: given('vatRate'),
      purchasePrice: given('purchasePrice'),
      reorderLevel: given('reorderLevel'),
      variants: sources.map((source, at) =>
        source
          ? variantInput(source, sku, salePrice)
          : {id: live[at]?.id, sku: live[at]?.sku ?? ''},
      ),
    },
  };
  noteIdleCells(plan, placement, log);
  return plan;
}

/** The product as its lines make it; null where they leave nothing to save. */
export function planProduct(
  group: LineGroup,
  defaults: ProductDefaults,
  log: ImportLog,
): ProductPlan | null {
  const placement = placeLines(group, log);
  return planPlaced(
    group,
    inProductTerms(group.existing, placement, defaults, log),
    log,
  );
}
