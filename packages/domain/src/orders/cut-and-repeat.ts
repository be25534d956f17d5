// What the app offers in one step, worked out as plain lines for the usual commands.
import {isLive, type Item} from '../catalog';
import {exact, toQuantity, type Shortage} from '../core';
import type {Order, OrderLine} from './order';
import type {OrderLineInput} from './order-lines';

/** Earlier lines are served first, and a line that gets nothing is dropped. */
export function cutToAvailable<Line extends OrderLine>(
  lines: readonly Line[],
  shortages: readonly Shortage[],
): Line[] {
  const left = new Map(
    shortages.map(({variantId, available}) => [variantId, exact(available)]),
  );
  return lines.flatMap(line => {
    const variantId = line.variantId ?? '';
    const available = left.get(variantId);
    if (!available) {
      return line;
    }
    left.set(variantId, available.minus(line.qty));
    if (available.gte(line.qty)) {
      return line;
    }
    return available.gt(0) ? {...line, qty: toQuantity(available)} : [];
  });
}

/** The lines of "Order again": without prices or VAT rates, so that today's apply, and without archived items. */
export function linesToRepeat(
  order: Order,
  items: ReadonlyMap<string, Item>,
): OrderLineInput[] {
  return order.lines.flatMap(({variantId, qty, discountPct}) => {
    const item = items.get(variantId ?? '');
    return item && isLive(item)
      ? {variantId: item.variant.id, qty, discountPct}
      : [];
  });
}
