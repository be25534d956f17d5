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
