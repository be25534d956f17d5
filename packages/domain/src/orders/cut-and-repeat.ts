// What the app offers in one step, worked out as plain lines for the usual commands.
import {groupBy} from 'es-toolkit';
import {isLive, itemName, type Item} from '../catalog';
import {
  exact,
  sumOf,
  toAmount,
  toQuantity,
  type Decimal,
  type Shortage,
} from '../core';
import type {Order, OrderLine} from './order';
import {discountInProportion} from './order-discount';
import type {OrderLineInput} from './order-lines';
import {quantitiesByVariant, type Quantities} from './order-stock';

export interface Cut {
  variantId: string;
  from: Decimal;
  to: Decimal;
}

/**
 * Earlier lines are served first, and a line that gets nothing is dropped.
 * An order keeps at least what it has `held`.
 */
export function cutToAvailable<Line extends Quantities[number]>(
  lines: readonly Line[],
  shortages: readonly Shortage[],
  held: Quantities = [],
): {lines: Line[]; cuts: Cut[]} {
  const heldOf = quantitiesByVariant(held);
  const cuts = shortages.map(({variantId, wanted, available}) => {
    const least = heldOf.get(variantId) ?? 0;
    const to = exact(available).gt(least) ? available : toQuantity(least);
    return {variantId, from: wanted, to};
  });
  const left = new Map(cuts.map(({variantId, to}) => [variantId, exact(to)]));
  const served = lines.flatMap(line => {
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
  return {lines: served, cuts};
}

/**
 * The lines of "Order again", from all the parts that an order was shipped in.
 * Goods have no prices, so that today's apply. `skipped` names what cannot be ordered now.
 */
export function linesToRepeat(
  parts: ReadonlyArray<Pick<Order, 'lines'>>,
  items: ReadonlyMap<string, Item>,
): {lines: OrderLineInput[]; skipped: string[]} {
  const lines: OrderLineInput[] = [];
  const skipped = new Set<string>();
  // A line that is split keeps its id on the backorder.
  const pieces = groupBy(
    parts.flatMap(part => part.lines),
    line => line.id,
  );
  for (const same of Object.values(pieces)) {
    const {type, variantId, description, unitPrice, discountPct, vatRate} =
      same[0] as OrderLine;
    const item = items.get(variantId ?? '');
    const qty = toQuantity(sumOf(same.map(line => line.qty)));
    if (type === 'service') {
      lines.push({description, qty, unitPrice, discountPct, vatRate});
    } else if (item && isLive(item)) {
      // Goods that had no discount get today's standing one.
      lines.push({
        variantId: item.variant.id,
        qty,
        discountPct: discountPct || undefined,
        vatRate,
      });
    } else {
      skipped.add(item ? itemName(item) : (description ?? ''));
    }
  }
  return {lines, skipped: [...skipped]};
}

/** The discount that is to a repeated order's goods what the first one's was to all its parts. */
export function discountToRepeat(
  parts: readonly Order[],
  again: Order,
): Decimal {
  return discountInProportion(
    toAmount(sumOf(parts.map(part => part.discountAmount))),
    parts.flatMap(part => part.lines),
    again.lines,
  );
}
