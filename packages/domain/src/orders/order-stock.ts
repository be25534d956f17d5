import type Big from 'big.js';
import {
  isCountedSince,
  moveStock,
  type MovementReason,
  type Variant,
} from '../catalog';
import {
  exact,
  FIGURE_LIMIT,
  merged,
  wrongState,
  toQuantity,
  type Decimal,
  type Instant,
  type RuleContext,
  type Shortage,
} from '../core';
import type {Order} from './order';

export type Quantities = ReadonlyArray<{
  variantId: string | null;
  qty: Decimal;
}>;

/** Adds up the lines of each variant, as every stock check must. */
export function quantitiesByVariant(lines: Quantities): Map<string, Big> {
  const quantities = new Map<string, Big>();
  for (const {variantId, qty} of lines) {
    if (variantId) {
      quantities.set(
        variantId,
        quantities.get(variantId)?.plus(qty) ?? exact(qty),
      );
    }
  }
  return quantities;
}

async function withQuantities(
  context: RuleContext,
  lines: Quantities,
): Promise<Array<{variant: Variant; qty: Big}>> {
  const quantities = quantitiesByVariant(lines);
  const variants = await context.records.get('variants', [
    ...quantities.keys(),
  ]);
  return variants.map(variant => ({
    variant,
    qty: quantities.get(variant.id) as Big,
  }));
}

/** The variants whose stock on hand does not cover the lines, unless a count has seen them go. */
export async function onHandShortages(
  context: RuleContext,
  lines: Quantities,
  at: Instant | undefined,
): Promise<Shortage[]> {
  return (await withQuantities(context, lines))
    .filter(
      ({variant, qty}) =>
        qty.gt(variant.stockQty) && !isCountedSince(variant, at),
    )
    .map(({variant, qty}) => ({
      variantId: variant.id,
      wanted: toQuantity(qty),
      available: variant.stockQty,
    }));
}

/** Stock is a quantity like any other, and one past the limit could not be sent back or exported. */
export async function refuseHugeStock(
  context: RuleContext,
  lines: Quantities,
): Promise<void> {
  const received = await withQuantities(context, lines);
  const huge = received.find(({variant, qty}) =>
    qty.plus(variant.stockQty).gte(FIGURE_LIMIT),
  );
  if (huge) {
    throw wrongState({
      en: `The stock of ${huge.variant.sku} would be too large. Check the quantity`,
      tr: `${huge.variant.sku} stoğu sınırı aşıyor. Miktarı kontrol edin`,
    });
  }
}

/** Writes one movement for each variant on the lines. */
export async function moveGoods(
  context: RuleContext,
  order: Order,
  lines: Quantities,
  direction: 'in' | 'out',
  reason: MovementReason,
  at: Instant | undefined,
): Promise<void> {
  const cause = {reason, at, refId: order.id, refNumber: order.number};
  for (const {variant, qty} of await withQuantities(context, lines)) {
    moveStock(context, variant, direction === 'in' ? qty : qty.neg(), cause);
  }
}

/** Follows a change in what a confirmed purchase order is waiting for. */
export async function moveIncoming(
  context: RuleContext,
  from: Quantities,
  to: Quantities,
): Promise<void> {
  const gone = from.map(({variantId, qty}) => ({
    variantId,
    qty: toQuantity(exact(qty).neg()),
  }));
  for (const {variant, qty} of await withQuantities(context, [
    ...to,
    ...gone,
  ])) {
    if (!qty.eq(0)) {
      const incomingQty = toQuantity(qty.plus(variant.incomingQty));
      context.records.put('variants', merged(variant, {incomingQty}));
    }
  }
}
