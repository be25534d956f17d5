import type Big from 'big.js';
import {
  availableQty,
  moveStock,
  passShortages,
  type MovementReason,
  type Variant,
} from '../catalog';
import {
  exact,
  FIGURE_LIMIT,
  merged,
  wrongState,
  toQuantity,
  ZERO,
  type Decimal,
  type RuleContext,
  type Shortage,
} from '../core';
import type {Order} from './order';

type Lines = ReadonlyArray<{variantId: string | null; qty: Decimal}>;

/** Adds up the lines of each variant, as every stock check must. */
export function quantitiesByVariant(lines: Lines): Map<string, Big> {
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

/**
 * The variants that the lines would be short of. `held` are the lines that the
 * order has reserved already: they count as available to it, and keeping or
 * lowering them is never a shortage.
 */
export function reservationShortages(
  variants: Iterable<Variant>,
  lines: Lines,
  held: Lines = [],
): Shortage[] {
  return shortagesOf(
    variants,
    quantitiesByVariant(lines),
    quantitiesByVariant(held),
  );
}

function shortagesOf(
  variants: Iterable<Variant>,
  wantedOf: Map<string, Big>,
  heldOf: Map<string, Big>,
): Shortage[] {
  const shortages: Shortage[] = [];
  for (const variant of variants) {
    const wanted = wantedOf.get(variant.id) ?? ZERO;
    const own = heldOf.get(variant.id) ?? ZERO;
    const available = wanted.gt(own) && own.plus(availableQty(variant));
    if (available && wanted.gt(available)) {
      shortages.push({
        variantId: variant.id,
        wanted: toQuantity(wanted),
        available: toQuantity(available),
      });
    }
  }
  return shortages;
}

/** Moves a reservation from some lines to others. True if it took an override. */
export async function moveReservation(
  context: RuleContext,
  from: Lines,
  to: Lines,
  override?: boolean,
): Promise<boolean> {
  const before = quantitiesByVariant(from);
  const after = quantitiesByVariant(to);
  const variants = await context.records.get('variants', [
    ...after.keys(),
    ...before.keys(),
  ]);
  const shortages = shortagesOf(variants, after, before);
  const overridden = await passShortages(context, shortages, override);
  for (const variant of variants) {
    const difference = (after.get(variant.id) ?? ZERO).minus(
      before.get(variant.id) ?? ZERO,
    );
    if (!difference.eq(ZERO)) {
      const reservedQty = toQuantity(difference.plus(variant.reservedQty));
      context.records.put('variants', merged(variant, {reservedQty}));
    }
  }
  return overridden;
}

async function withQuantities(
  context: RuleContext,
  lines: Lines,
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

/** The variants whose stock on hand does not cover the lines. */
export async function onHandShortages(
  context: RuleContext,
  lines: Lines,
): Promise<Shortage[]> {
  return (await withQuantities(context, lines))
    .filter(({variant, qty}) => qty.gt(variant.stockQty))
    .map(({variant, qty}) => ({
      variantId: variant.id,
      wanted: toQuantity(qty),
      available: variant.stockQty,
    }));
}

/** Stock is a quantity like any other, and one past the limit could not be sent back or exported. */
export async function refuseHugeStock(
  context: RuleContext,
  lines: Lines,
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
  lines: Lines,
  direction: 'in' | 'out',
  reason: MovementReason,
): Promise<void> {
  const cause = {reason, refId: order.id, refNumber: order.number};
  for (const {variant, qty} of await withQuantities(context, lines)) {
    moveStock(context, variant, direction === 'in' ? qty : qty.neg(), cause);
  }
}
