// What an order's goods do to the average cost.
import type Big from 'big.js';
import {groupBy, keyBy} from 'es-toolkit';
import {
  costAfterCorrection,
  costAfterMoving,
  loadItems,
  stockBeforeMoving,
  unitCostOf,
  type Lot,
  type MovementReason,
  type Variant,
} from '../catalog';
import {
  exact,
  merged,
  sumOf,
  type Decimal,
  type Instant,
  type RecordReader,
  type RuleContext,
} from '../core';
import type {Order, OrderLine} from './order';
import {moveGoods} from './order-stock';

type CostedLine = Pick<OrderLine, 'qty' | 'lineNet' | 'unitCost'>;

/** Some of a line's goods, at what they were received for, or at the cost frozen when they shipped. */
export function lotOf(
  kind: Order['kind'],
  line: CostedLine,
  qty: Decimal,
): Lot {
  if (kind === 'purchase') {
    return {
      qty,
      value: exact(line.lineNet).times(qty).div(line.qty),
      isBought: true,
    };
  }
  return {qty, value: line.unitCost ? exact(line.unitCost).times(qty) : null};
}

/**
 * Moves quantities of an order's lines, named by id, and the average cost with them. It serves
 * receipts, returns of either kind and their undoing. It checks no stock, and passes over services.
 */
export async function moveGoodsAtCost(
  context: RuleContext,
  order: Order,
  picks: ReadonlyArray<{id: string; qty: Decimal}>,
  direction: 'in' | 'out',
  reason: MovementReason,
  at: Instant | undefined,
): Promise<void> {
  const {records} = context;
  const lines = keyBy(order.lines, line => line.id);
  const goods = picks.flatMap(({id, qty}) => {
    const line = lines[id];
    return line?.variantId
      ? {...lotOf(order.kind, line, qty), qty, variantId: line.variantId}
      : [];
  });
  const lots = groupBy(goods, lot => lot.variantId);
  const items = await loadItems(records, Object.keys(lots));
  for (const {product, variant} of items.values()) {
    const held = {
      ...variant,
      purchasePrice: product.purchasePrice,
      onHand: await stockBeforeMoving(records, variant, at),
    };
    const costing = costAfterMoving(held, direction, lots[variant.id] ?? []);
    records.put('variants', merged(variant, costing));
  }
  await moveGoods(context, order, goods, direction, reason, at);
}

/** The lines with today's cost, which they keep from here on. */
export async function withFrozenCosts(
  records: RecordReader,
  lines: OrderLine[],
): Promise<OrderLine[]> {
  const items = await loadItems(
    records,
    lines.flatMap(line => line.variantId ?? []),
  );
  return lines.map(line => {
    const item = items.get(line.variantId ?? '');
    return merged(line, {unitCost: item ? unitCostOf(item) : null});
  });
}

/** No more of a receipt can be left than the least that has been on hand since. */
async function unitsLeftOf(
  records: RecordReader,
  order: Order,
  variant: Variant,
  received: Big,
): Promise<Big> {
  const history = await records.find('movements', 'variantId', [variant.id]);
  const offset = new Set(history.map(movement => movement.offsetOf));
  const receipt = history.find(
    ({refId, reason}) => refId === order.id && reason === 'purchase',
  );
  const balances = history
    .filter(
      each =>
        each === receipt || (receipt && each.createdAt > receipt.createdAt),
    )
    .flatMap(({id, balance}) => (offset.has(id) ? [] : balance));
  return [variant.stockQty, ...balances].reduce(
    (least: Big, balance) => (least.lt(balance) ? least : exact(balance)),
    received,
  );
}

/** Follows a received purchase whose lines now have other nets, for the same quantities. */
export async function correctReceivedCost(
  {records}: RuleContext,
  order: Order,
  corrected: ReadonlyArray<Pick<OrderLine, 'id' | 'lineNet'>>,
): Promise<void> {
  const nets = new Map(corrected.map(line => [line.id, line.lineNet]));
  const byVariant = groupBy(order.lines, line => line.variantId ?? '');
  for (const [variantId, lines] of Object.entries(byVariant)) {
    const from = sumOf(lines.map(line => line.lineNet));
    const to = sumOf(lines.map(line => nets.get(line.id) ?? line.lineNet));
    const [variant] = from.eq(to)
      ? []
      : await records.get('variants', [variantId]);
    if (variant) {
      const qty = sumOf(lines.map(line => line.qty));
      const costing = costAfterCorrection(
        {...variant, onHand: variant.stockQty},
        await unitsLeftOf(records, order, variant, qty),
        from.div(qty),
        to.div(qty),
      );
      records.put('variants', merged(variant, costing));
    }
  }
}
