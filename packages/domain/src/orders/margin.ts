import {partition} from 'es-toolkit';
import {
  exact,
  sumOf,
  toAmount,
  TOTAL_LIMIT,
  wrongState,
  type Decimal,
} from '../core';
import type {Order, OrderLine} from './order';

export interface CostBearing extends Pick<
  OrderLine,
  'variantId' | 'qty' | 'unitCost' | 'lineNet'
> {
  /** It has its cost, but is no quantity sold. */
  isLost?: boolean;
}

/** All that a sale's margin counts. Damaged goods are lost even if their order is cancelled. */
export function costBearingOf({
  status,
  lines,
  unbilledGoods,
}: Order): CostBearing[] {
  const sold = status === 'cancelled' ? [] : lines;
  return unbilledGoods
    ? [
        ...sold,
        ...unbilledGoods.map(goods => ({
          ...goods,
          lineNet: '0.00',
          isLost: exact(goods.qty).gt(0),
        })),
      ]
    : sold;
}

/** The edit that adds to an order's `unbilledGoods`. */
export function withUnbilledGoods(
  {unbilledGoods = []}: Order,
  lines: OrderLine[],
  fate: 'lost' | 'restocked',
): Pick<Order, 'unbilledGoods'> {
  const added = lines.flatMap(({variantId, qty, unitCost}) =>
    variantId
      ? {variantId, qty: fate === 'lost' ? qty : `-${qty}`, unitCost}
      : [],
  );
  return added.length > 0 ? {unbilledGoods: [...unbilledGoods, ...added]} : {};
}

/** What a shipped order's goods cost, and the net of lines with no known cost. */
export function costOf({
  lines,
}: {
  lines: Array<Pick<OrderLine, 'qty' | 'unitCost' | 'lineNet'>>;
}): {
  cost: Decimal;
  netWithoutCost: Decimal;
} {
  const [costed, uncosted] = partition(lines, line => Boolean(line.unitCost));
  return {
    cost: toAmount(
      sumOf(costed.map(line => exact(line.qty).times(line.unitCost ?? 0))),
    ),
    netWithoutCost: toAmount(sumOf(uncosted.map(line => line.lineNet))),
  };
}

/** Reports add costs up in whole cents, so a cost keeps to the limit of any other total. */
export function refuseHugeCost(order: Pick<Order, 'lines'>): void {
  if (exact(costOf(order).cost).gte(TOTAL_LIMIT)) {
    throw wrongState({
      en: 'The cost of these goods is too large. Check their purchase prices',
      tr: 'Bu ürünlerin maliyeti çok yüksek. Alış fiyatlarını kontrol edin',
    });
  }
}
