import {codeKey, kindOf, nameKey, PLACES, toScaled} from '../core';
import type {Product, Variant} from './product';
import type {StockMovement} from './stock';

export const products = kindOf<Product>()({
  route: '/products',
  onDevices: true,
  keys: {
    skuKey: product => codeKey(product.sku),
    nameKey: product => nameKey(product.name),
  },
  numbers: {
    archived: product => Number(product.archived),
    purchasePriceScaled: ({purchasePrice}) =>
      purchasePrice === null ? null : toScaled(purchasePrice, PLACES.price),
  },
  deviceIndexes: {by_id: '(id)'},
  upgrades: [
    product => ({
      ...product,
      pricesIncludeVat: product.pricesIncludeVat ?? false,
    }),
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
  },
});

export const movements = kindOf<StockMovement>()({
  route: '/stock-movements',
  onDevices: false,
  texts: {
    productId: movement => movement.productId,
    variantId: movement => movement.variantId,
  },
  serverIndexes: {by_variant: '(workspace_id, variant_id, seq)'},
});
