// A product's prices are all with VAT or all without, whatever its lines bring.
import {convertPrice, type Decimal} from '../../core';
import {convertedNote, type ImportLog} from '../../importing';
import type {ProductWithVariants} from '../product';
import type {Placement} from './place-lines';
import type {SheetLine} from './sheet-lines';

/** What a new product gets where the file does not say. */
export interface ProductDefaults {
  vatRate: number;
  pricesIncludeVat: boolean;
}

export interface PricedPlacement extends Placement {
  pricesIncludeVat: boolean;
}

/** Only then may a product change its kind: a price that stayed would come to mean another. */
function replacesEveryPrice(
  {variants}: ProductWithVariants,
  {placed, parent}: Placement,
): boolean {
  const priced = new Set(
    placed.flatMap(({line, variant}) =>
      (line.salePrice ?? line.variantPrice) ? variant : [],
    ),
  );
  return variants.every(
    variant =>
      priced.has(variant) ||
      (!variant.salePrice && (variant.archived || parent?.salePrice)),
  );
}

/** Settles the product's kind, and gives its lines with prices of that kind and a purchase price without VAT. */
export function inProductTerms(
  existing: ProductWithVariants | undefined,
  placement: Placement,
  defaults: ProductDefaults,
  log: ImportLog,
): PricedPlacement {
  const {placed, parent} = placement;
  const lines = [...(parent ? [parent] : []), ...placed.map(each => each.line)];
  const own = existing ?? defaults;
  const [rate = own.vatRate] = lines.flatMap(line => line.vatRate ?? []);
  const [stated = own.pricesIncludeVat] = lines.flatMap(
    line => line.pricesIncludeVat ?? [],
  );
  const file = {pricesIncludeVat: stated};
  const {pricesIncludeVat} =
    existing && !replacesEveryPrice(existing, placement) ? existing : file;
  const sale = (price: Decimal | undefined): Decimal | undefined =>
    price && convertPrice(price, rate, file, {pricesIncludeVat});

  function converted(line: SheetLine): SheetLine {
    if (line.pricesIncludeVat === !pricesIncludeVat) {
      log.note(line.row, convertedNote(pricesIncludeVat));
    }
    const cost = {pricesIncludeVat: line.costIncludesVat};
    return {
      ...line,
      salePrice: sale(line.salePrice),
      variantPrice: sale(line.variantPrice),
      purchasePrice:
        line.purchasePrice &&
        convertPrice(line.purchasePrice, rate, cost, {pricesIncludeVat: false}),
    };
  }
  return {
    pricesIncludeVat,
    parent: parent && converted(parent),
    placed: placed.map(each => ({...each, line: converted(each.line)})),
  };
}
