import type Big from 'big.js';
import {unionBy} from 'es-toolkit';
import {
  accepting,
  availableQty,
  passShortages,
  type AcceptedShortage,
  type Override,
  type Variant,
} from '../catalog';
import {
  exact,
  merged,
  toQuantity,
  ZERO,
  type Instant,
  type RuleContext,
  type Shortage,
} from '../core';
import type {Order} from './order';
import {quantitiesByVariant, type Quantities} from './order-stock';

/** What a sales order has reserved, and how much of that was not there. */
export type Reservation = Pick<Order, 'overriddenShortages'> & {
  lines: Quantities;
};

export const NOTHING_RESERVED: Reservation = {lines: []};

/** An order's place in the line for its goods. Taking more by override puts it at the back. */
export function heldSince({timeline, reservedAt, createdAt}: Order): Instant {
  const claims = timeline.filter(
    ({type, override}) => type === 'confirmed' || override,
  );
  return claims.pop()?.at ?? reservedAt ?? createdAt;
}

type ByVariant = Map<string, Big>;

function shortagesOf(
  variants: Iterable<Variant>,
  wantedOf: ByVariant,
  heldOf: ByVariant,
  overriddenOf: ByVariant,
): Shortage[] {
  const shortages: Shortage[] = [];
  for (const variant of variants) {
    const wanted = wantedOf.get(variant.id) ?? ZERO;
    const held = heldOf.get(variant.id);
    if (wanted.lte(held ?? ZERO)) {
      continue;
    }
    const left = (held ?? ZERO).plus(availableQty(variant));
    // Another order's override takes nothing from what this one rightly holds.
    const own = held?.minus(overriddenOf.get(variant.id) ?? ZERO);
    const available = own?.gt(left) ? own : left;
    if (wanted.gt(available)) {
      shortages.push({
        variantId: variant.id,
        wanted: toQuantity(wanted),
        available: toQuantity(available),
      });
    }
  }
  return shortages;
}

/**
 * The variants that the lines would be short of. What the order has `held`
 * counts as available to it, and keeping or lowering that is never a shortage.
 */
export function reservationShortages(
  variants: Iterable<Variant>,
  lines: Quantities,
  held = NOTHING_RESERVED,
): Shortage[] {
  return shortagesOf(
    variants,
    quantitiesByVariant(lines),
    quantitiesByVariant(held.lines),
    quantitiesByVariant(held.overriddenShortages ?? []),
  );
}

/** What is left of accepted shortages when each has shrunk by its share. */
export function shortagesLeft(
  accepted: readonly AcceptedShortage[],
  shareOf: (variantId: string) => Big,
): AcceptedShortage[] {
  return accepted.flatMap(({variantId, qty}) => {
    const left = exact(qty).minus(shareOf(variantId));
    return left.gt(ZERO) ? {variantId, qty: toQuantity(left)} : [];
  });
}

/** A new shortage replaces its variant's earlier one, and a lowered line gives up what it lacked first. */
function acceptedAfterEdit(
  accepted: readonly AcceptedShortage[],
  shortages: readonly Shortage[],
  changeOf: (variantId: string) => Big,
): AcceptedShortage[] {
  const kept = shortagesLeft(accepted, id =>
    changeOf(id).lt(ZERO) ? changeOf(id).neg() : ZERO,
  );
  return unionBy(
    accepting(shortages).acceptedShortages,
    kept,
    shortage => shortage.variantId,
  );
}

export interface MovedReservation {
  tookOverride: boolean;
  /** To be stored on the order. */
  edits: Partial<Pick<Order, 'overridden' | 'overriddenShortages'>>;
}

/** Makes the lines what an order has reserved. */
export async function moveReservation(
  context: RuleContext,
  from: Reservation,
  to: Quantities,
  override: Override = {},
): Promise<MovedReservation> {
  const {overriddenShortages: accepted = []} = from;
  const before = quantitiesByVariant(from.lines);
  const after = quantitiesByVariant(to);
  const changeOf = (variantId: string): Big =>
    (after.get(variantId) ?? ZERO).minus(before.get(variantId) ?? ZERO);
  const variants = await context.records.get('variants', [
    ...after.keys(),
    ...before.keys(),
  ]);
  const overridden = quantitiesByVariant(accepted);
  const shortages = shortagesOf(variants, after, before, overridden);
  const tookOverride = await passShortages(context, shortages, override);
  for (const variant of variants) {
    const change = changeOf(variant.id);
    if (!change.eq(ZERO)) {
      const reservedQty = toQuantity(change.plus(variant.reservedQty));
      context.records.put('variants', merged(variant, {reservedQty}));
    }
  }
  if (!tookOverride && accepted.length === 0) {
    return {tookOverride, edits: {}};
  }
  const overriddenShortages = acceptedAfterEdit(accepted, shortages, changeOf);
  return {tookOverride, edits: {overridden: true, overriddenShortages}};
}
