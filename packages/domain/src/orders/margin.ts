import {partition} from 'es-toolkit';
import {exact, sumOf, toAmount, type Decimal} from '../core';
import type {Order} from './order';

/** What a shipped order's goods cost, and the net of lines with no known cost. */
export function costOf({lines}: Order): {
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
