// The moving average cost of a variant, as arithmetic alone.
import type Big from 'big.js';
import {
  exact,
  PLACES,
  roundedPrice,
  type Decimal,
  type DecimalSource,
} from '../core';
import type {Item, Product, Variant} from './product';

export type Costing = Pick<Variant, 'averageCost' | 'costRange'>;

/** What a cost is worked out from. */
export interface Holding extends Costing, Pick<Product, 'purchasePrice'> {
  onHand: DecimalSource;
}

/** Goods that come or go, and what all of them cost. Without that, they leave the average alone. */
export interface Lot {
  qty: DecimalSource;
  value: DecimalSource | null;
  /** Bought from a supplier just now, as opposed to brought back. */
  isBought?: boolean;
}

const LAST_PLACE = `1e-${PLACES.price}`;

/** What one unit costs today, if that is known. */
export function unitCostOf({product, variant}: Item): Decimal | null {
  return variant.averageCost ?? product.purchasePrice;
}

function rangeWith(
  range: Costing['costRange'],
  cost: Decimal,
): NonNullable<Costing['costRange']> {
  return {
    low: range && exact(range.low).lt(cost) ? range.low : cost,
    high: range && exact(range.high).gt(cost) ? range.high : cost,
  };
}

function afterComing(held: Holding, {qty, value, isBought}: Lot): Costing {
  if (value === null) {
    return held;
  }
  const cost = held.averageCost ?? held.purchasePrice;
  const each = roundedPrice(exact(value).div(qty));
  // A shop that records no purchases goes on costing by the price that it types.
  if (!isBought && !held.averageCost && cost && exact(each).eq(cost)) {
    return held;
  }
  const onHand = exact(held.onHand);
  const costRange = rangeWith(held.costRange, each);
  if (cost === null || onHand.lte(0)) {
    return {averageCost: each, costRange};
  }
  return {
    averageCost: roundedPrice(
      onHand.times(cost).plus(value).div(onHand.plus(qty)),
    ),
    costRange: held.averageCost ? costRange : rangeWith(costRange, cost),
  };
}

function afterGoing(held: Holding, {qty, value}: Lot): Costing {
  const {averageCost, costRange} = held;
  const onHand = exact(held.onHand);
  const left = onHand.minus(qty);
  if (value === null || !averageCost || !costRange || left.lte(0)) {
    return held;
  }
  const {low, high} = costRange;
  const cost = onHand.times(averageCost).minus(value).div(left);
  const nearest = cost.lt(low) ? low : cost.gt(high) ? high : cost;
  // The average was rounded, so undoing a receipt can miss the earlier cost by this much.
  const slack = onHand.times(LAST_PLACE).div(left);
  return cost.minus(nearest).abs().gt(slack)
    ? held
    : {averageCost: roundedPrice(exact(nearest)), costRange};
}

/** The cost once the lots have come in, or have left at their own value. */
export function costAfterMoving(
  start: Holding,
  direction: 'in' | 'out',
  lots: readonly Lot[],
): Costing {
  const isIn = direction === 'in';
  const {averageCost, costRange} = lots.reduce(
    (held: Holding, lot) => ({
      ...held,
      ...(isIn ? afterComing : afterGoing)(held, lot),
      onHand: exact(held.onHand)[isIn ? 'plus' : 'minus'](lot.qty),
    }),
    start,
  );
  return {averageCost, ...(costRange && {costRange})};
}

/** The cost once `units` of those on hand turn out to have cost `to` each, and not `from`. */
export function costAfterCorrection(
  held: Costing & Pick<Holding, 'onHand'>,
  units: Big,
  from: Big,
  to: Big,
): Costing {
  const {averageCost, onHand} = held;
  const costRange = rangeWith(held.costRange, roundedPrice(to));
  if (!averageCost || units.lte(0)) {
    return {averageCost, costRange};
  }
  const cost = to.minus(from).times(units).div(onHand).plus(averageCost);
  return {
    averageCost: cost.lt(0) ? costRange.low : roundedPrice(cost),
    costRange,
  };
}
