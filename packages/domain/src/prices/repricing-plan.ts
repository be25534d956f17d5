import type {Decimal} from '../core';
import {priceTargetOf, type Priceable, type PriceTarget} from './list-prices';
import {priceableName, type PriceChange} from './price-changes';
import type {PriceList} from './price-list';
import {standardPriceOf} from './price-rows';
import {priceByRule, type PriceRule} from './price-rule';

/** Whether a list's new prices are worked out from its own, or from the products'. */
export type RepricingBase = 'list' | 'standard';

/** A price that a repricing is about. */
export interface PriceToChange extends PriceTarget {
  name: string;
  oldPrice: Decimal | null;
  /** What the rule starts from. */
  basePrice: Decimal;
}

/** A variant that follows its product's price goes on following it, and so is left out. */
export function pricesToChange(
  rows: Priceable[],
  list?: PriceList,
  base: RepricingBase = 'list',
): PriceToChange[] {
  return rows.flatMap(row => {
    const ownPrice = (row.variant ?? row.product).salePrice;
    const oldPrice = list ? (row.listPrice?.price ?? null) : ownPrice;
    const basePrice =
      list && base === 'standard' && (ownPrice ?? oldPrice)
        ? standardPriceOf(row, list)
        : oldPrice;
    return basePrice
      ? {...priceTargetOf(row), name: priceableName(row), oldPrice, basePrice}
      : [];
  });
}

/** Leaves out the prices that stay, and those that the rule would make impossible. */
export function changesByRule(
  prices: readonly PriceToChange[],
  rule: PriceRule,
): PriceChange[] {
  return prices.flatMap(({productId, variantId, oldPrice, basePrice}) => {
    const newPrice = priceByRule(basePrice, rule);
    return newPrice && newPrice !== oldPrice
      ? {productId, variantId, oldPrice, newPrice}
      : [];
  });
}
