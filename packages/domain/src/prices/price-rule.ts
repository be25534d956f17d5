import type Big from 'big.js';
import {
  exact,
  FIGURE_LIMIT,
  percentOf,
  PLACES,
  placesOf,
  roundedPrice,
  toPrice,
  ZERO,
  type Decimal,
} from '../core';

/** Each allows the prices `first`, `first + step`, and so on. */
const ENDINGS = {
  whole: {first: '1', step: '1'},
  '0.90': {first: '0.90', step: '1'},
  '0.99': {first: '0.99', step: '1'},
  '9.90': {first: '9.90', step: '10'},
};
export type PriceEnding = keyof typeof ENDINGS;
export const PRICE_ENDINGS = Object.keys(ENDINGS) as PriceEnding[];

export interface PriceRule {
  by: 'percent' | 'amount';
  /** Below 0 it lowers prices. */
  change: Decimal;
  ending?: PriceEnding;
}

/** The nearest price with that ending, unless that turns a rise into a cut or a cut into a rise. */
function withEnding(price: Big, old: Big, ending: PriceEnding): Big {
  const {first, step} = ENDINGS[ending];
  if (price.lt(first)) {
    return price;
  }
  const nearest = price.minus(first).div(step).round().times(step).plus(first);
  const direction = price.cmp(old);
  return nearest.cmp(old) === -direction
    ? nearest.plus(exact(step).times(direction))
    : nearest;
}

/** Null where the outcome is no price: below 0, or too large. */
export function priceByRule(
  price: Decimal,
  {by, change, ending}: PriceRule,
): Decimal | null {
  const old = exact(price);
  // A screw at 0.0425 keeps its four decimals, and a shirt gains none.
  const places = placesOf(old) > PLACES.amount ? PLACES.price : PLACES.amount;
  const moved =
    by === 'amount'
      ? old.plus(change)
      : exact(roundedPrice(old.plus(percentOf(old, change)), places));
  const next = ending ? withEnding(moved, old, ending) : moved;
  return next.lt(ZERO) || next.gte(FIGURE_LIMIT) ? null : toPrice(next);
}
