import {
  codeKey,
  kindOf,
  nameKey,
  PLACES,
  toScaled,
  withPriceKind,
} from '../core';
import type {Product, Variant} from './product';
import {groupKey} from './product-groups';
import type {StockMovement} from './stock';

export const products = kindOf<Product>()({
  route: '/products',
  onDevices: true,
  keys: {
    skuKey: product => codeKey(product.sku),
    nameKey: product => nameKey(product.name),
    categoryKey: product => groupKey(product.category),
    brandKey: product => groupKey(product.brand),
  },
  numbers: {
    archived: product => Number(product.archived),
    reorderLevel: product => product.reorderLevel,
    purchasePriceScaled: ({purchasePrice}) =>
      purchasePrice === null ? null : toScaled(purchasePrice, PLACES.price),
  },
  deviceIndexes: {
    by_id: '(id)',
    by_category_key:
      '(workspace_id, category_key, archived, id) where category_key is not null',
    by_brand_key:
      '(workspace_id, brand_key, archived, id) where brand_key is not null',
  },
  upgrades: [
    withPriceKind,
    product => ({
      ...product,
      category: product.category ?? null,
      brand: product.brand ?? null,
    }),
    product => ({...product, photos: product.photos ?? []}),
  ],
});

export const variants = kindOf<Variant>()({
  onDevices: true,
  keys: {
    productId: variant => variant.productId,
    skuKey: variant => codeKey(variant.sku),
    barcode: variant => variant.barcode,
  },
  numbers: {
    archived: variant => Number(variant.archived),
    stockMilli: variant => toScaled(variant.stockQty, PLACES.quantity),
    reservedMilli: variant => toScaled(variant.reservedQty, PLACES.quantity),
    averageCostScaled: ({averageCost}) =>
      averageCost === null ? null : toScaled(averageCost, PLACES.price),
  },
  upgrades: [
    variant => ({
      ...variant,
      incomingQty: variant.incomingQty ?? '0',
      averageCost: variant.averageCost ?? null,
    }),
  ],
});

export const movements = kindOf<StockMovement>()({
  route: '/stock-movements',
  onDevices: false,
  isPacked: true,
  texts: {variantId: movement => movement.variantId},
  serverIndexes: {by_variant: '(workspace_id, variant_id, seq)'},
});
