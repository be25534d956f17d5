import {groupBy, sortBy} from 'es-toolkit';
import {
  codeKey,
  convertPrice,
  exact,
  toAmount,
  toQuantity,
  type Decimal,
  type Instant,
  type RecordReader,
  type Versioned,
} from '../core';

export const UNITS = ['piece', 'kg', 'm', 'box'] as const;
export type Unit = (typeof UNITS)[number];

export const MOST_OPTIONS = 3;
export const MOST_VARIANTS = 2000;
/** More than a product may have, so that some can be switched off. */
export const MOST_COMBINATIONS = 3 * MOST_VARIANTS;

export interface ProductOption {
  name: string;
  values: string[];
}

export interface Photo {
  id: string;
  /** The option and value that it shows, such as a colour. Null for the product as a whole. */
  option: string | null;
  value: string | null;
}

export interface Product extends Versioned {
  name: string;
  sku: string;
  category: string | null;
  brand: string | null;
  unit: Unit;
  vatRate: number;
  purchasePrice: Decimal | null;
  salePrice: Decimal;
  /** Of its sale price and its variants'. The purchase price never does. */
  pricesIncludeVat: boolean;
  reorderLevel: number;
  /** The live variants' options and values, in the order to show them. */
  options: ProductOption[];
  /** The first stands for the product in lists. */
  photos: Photo[];
  archived: boolean;
}

/** A value for each option's name. */
export type OptionValues = Record<string, string>;

/** Users name the options, and every object inherits one called `constructor`. */
export function optionValue(
  options: OptionValues,
  name: string,
): string | undefined {
  return Object.hasOwn(options, name) ? options[name] : undefined;
}

export interface Variant {
  id: string;
  workspaceId: string;
  productId: string;
  options: OptionValues;
  sku: string;
  barcode: string | null;
  /** Null follows the product's price. */
  salePrice: Decimal | null;
  stockQty: Decimal;
  reservedQty: Decimal;
  /** Its quantity on confirmed purchase orders. */
  incomingQty: Decimal;
  /** Without VAT. Null until its first receipt; the product's purchase price stands in. */
  averageCost: Decimal | null;
  /** The lowest and highest cost at which it has come in. */
  costRange?: {low: Decimal; high: Decimal};
  position: number;
  /** Its stock has moved since the opening stock. */
  hasHistory: boolean;
  /** Nothing in that history happened after this, so a later count need not read it. */
  movedAt?: Instant;
  /** The moment of its latest count. */
  countedAt?: Instant;
  /** Dropped from its product. Archiving the product leaves this alone. */
  archived: boolean;
}

export interface ProductWithVariants extends Product {
  variants: Variant[];
}

/** A variant with its product: what an order line is for. */
export interface Item {
  product: Product;
  variant: Variant;
}

export function availableQty(variant: Variant): Decimal {
  return toQuantity(exact(variant.stockQty).minus(variant.reservedQty));
}

export function salePriceOf({product, variant}: Item): Decimal {
  return variant.salePrice ?? product.salePrice;
}

/** The variant's price, if it is not its product's. */
export function differingPriceOf(item: Item): Decimal | undefined {
  const price = salePriceOf(item);
  return exact(price).eq(item.product.salePrice) ? undefined : price;
}

/** The sale price with VAT if it is quoted without, and the other way round. */
export function otherSalePrice(
  product: Pick<Product, 'salePrice' | 'vatRate' | 'pricesIncludeVat'>,
): Decimal {
  const other = {pricesIncludeVat: !product.pricesIncludeVat};
  return toAmount(
    convertPrice(product.salePrice, product.vatRate, product, other),
  );
}

export function isLive({product, variant}: Item): boolean {
  return !product.archived && !variant.archived;
}

export function isLowOnStock(item: Item): boolean {
  return (
    isLive(item) &&
    exact(availableQty(item.variant)).lte(item.product.reorderLevel)
  );
}

/** Equal for two variants with the same options, whatever their case or order. */
export function optionsKey(options: OptionValues): string {
  return JSON.stringify(
    Object.entries(options)
      .map(pair => pair.map(codeKey))
      .sort(),
  );
}

/** The variant's values in the product's order of options: "Siyah / M". */
export function variantLabel({product, variant}: Item): string {
  const names = product.options.map(option => option.name);
  return sortBy(Object.entries(variant.options), [
    ([name]) => names.indexOf(name),
  ])
    .map(([, value]) => value)
    .join(' / ');
}

export function itemName(item: Item): string {
  const label = variantLabel(item);
  return label ? `${item.product.name} (${label})` : item.product.name;
}

export function inDisplayOrder(variants: Variant[]): Variant[] {
  return sortBy(variants, [variant => Number(variant.archived), 'position']);
}

export async function withVariants(
  records: RecordReader,
  products: Product[],
): Promise<ProductWithVariants[]> {
  const ids = products.map(product => product.id);
  const variants = groupBy(
    await records.find('variants', 'productId', ids),
    variant => variant.productId,
  );
  return products.map(product => ({
    ...product,
    variants: inDisplayOrder(variants[product.id] ?? []),
  }));
}

export async function findProduct(
  records: RecordReader,
  id: string,
): Promise<ProductWithVariants | undefined> {
  return (await withVariants(records, await records.get('products', [id])))[0];
}

/** The items of those variant ids that exist, by variant id. */
export async function loadItems(
  records: RecordReader,
  variantIds: readonly string[],
): Promise<Map<string, Item>> {
  const variants = await records.get('variants', variantIds);
  const productIds = variants.map(variant => variant.productId);
  const products = new Map(
    (await records.get('products', productIds)).map(each => [each.id, each]),
  );
  const items = new Map<string, Item>();
  for (const variant of variants) {
    const product = products.get(variant.productId);
    if (product) {
      items.set(variant.id, {product, variant});
    }
  }
  return items;
}
