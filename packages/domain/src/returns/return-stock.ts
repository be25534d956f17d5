import {passShortages, type Override} from '../catalog';
import type {Instant, RuleContext} from '../core';
import {
  moveGoodsAtCost,
  onHandShortages,
  refuseHugeStock,
  type Order,
  type OrderKind,
  type OrderLine,
} from '../orders';

export interface StockOptions extends Override {
  at?: Instant;
}

export const WAY_BACK = {
  sales: 'in',
  purchase: 'out',
} as const satisfies Record<OrderKind, string>;

/** Moves some of an order's goods at their own cost, after the stock check. True if that took an override. */
export async function moveReturned(
  context: RuleContext,
  order: Order,
  goods: Array<Pick<OrderLine, 'id' | 'variantId' | 'qty'>>,
  direction: 'in' | 'out',
  options: StockOptions,
): Promise<boolean> {
  let tookOverride = false;
  if (direction === 'in') {
    await refuseHugeStock(context, goods);
  } else {
    const shortages = await onHandShortages(context, goods, options.at);
    tookOverride = await passShortages(context, shortages, options);
  }
  await moveGoodsAtCost(context, order, goods, direction, 'return', options.at);
  return tookOverride;
}
