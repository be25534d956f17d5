// What a sale earns, while it is typed and afterwards.
import {
  exact,
  fromCents,
  HUNDRED,
  PLACES,
  toAmount,
  fromScaled,
  toCents,
  toScaled,
  type Decimal,
} from '../core';
import {unitCostOf, type Item} from '../catalog';
import type {UnpricedLine} from './load-and-save';
import type {Order} from './order';

const COST_PLACES = PLACES.quantity + PLACES.price;
const CENT = BigInt(10 ** (COST_PLACES - PLACES.amount));

export type ItemOf = (variantId: string) => Item | undefined;

export interface Earnings {
  /** Of the lines that have a cost, as in the reports. Null if none has. */
  margin: {
    amount: Decimal;
    /** Of those lines' net; null if that is 0. */
    percent: number | null;
    /** Some goods have no cost, and are left out. */
    isPartial: boolean;
  } | null;
  /** The ids of the lines whose net, after all discounts, is less than their cost. */
  belowCost: ReadonlySet<string>;
}

export const NO_EARNINGS: Earnings = {margin: null, belowCost: new Set()};

/** A shipped line has the cost that it left with, and any other today's. `nets` are in cents. */
export function earningsOf(
  lines: readonly UnpricedLine[],
  nets: readonly bigint[],
  itemOf: ItemOf,
): Earnings {
  const belowCost = new Set<string>();
  let [net, cost, costed, isPartial] = [0n, 0n, 0, false];
  lines.forEach((line, index) => {
    const item = itemOf(line.variantId ?? '');
    const {unitCost = item && unitCostOf(item)} = line;
    if (!unitCost) {
      isPartial ||= line.type === 'goods';
      return;
    }
    const lineNet = nets[index] as bigint;
    const lineCost =
      BigInt(toScaled(line.qty, PLACES.quantity)) *
      BigInt(toScaled(unitCost, PLACES.price));
    // A price at cost is not below it for its amount having been rounded down.
    if (lineNet < (lineCost + CENT / 2n) / CENT) {
      belowCost.add(line.id);
    }
    net += lineNet;
    cost += lineCost;
    costed += 1;
  });
  const amount = exact(fromCents(net)).minus(
    toAmount(fromScaled(cost, COST_PLACES)),
  );
  const percent =
    net > 0n
      ? amount.times(HUNDRED).div(fromCents(net)).round(1).toNumber()
      : null;
  return {
    margin: costed > 0 ? {amount: toAmount(amount), percent, isPartial} : null,
    belowCost,
  };
}

export function orderEarnings(order: Order, itemOf: ItemOf): Earnings {
  const {kind, status, lines} = order;
  const nets = lines.map(line => BigInt(toCents(line.lineNet)));
  return kind === 'sales' && status !== 'cancelled'
    ? earningsOf(lines, nets, itemOf)
    : NO_EARNINGS;
}
