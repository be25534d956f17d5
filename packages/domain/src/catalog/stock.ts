import {
  exact,
  merged,
  toQuantity,
  type Decimal,
  type DecimalSource,
  type Instant,
  type RuleContext,
} from '../core';
import type {Variant} from './product';

export type MovementReason =
  'adjustment' | 'sale' | 'purchase' | 'return' | 'marketplace';

export interface StockMovement {
  id: string;
  workspaceId: string;
  productId: string;
  variantId: string;
  qty: Decimal;
  /** The variant's stock on hand after this movement. */
  balance: Decimal;
  reason: MovementReason;
  opening: boolean;
  note: string | null;
  /** The order that caused it, and that order's number. */
  refId: string | null;
  refNumber: string | null;
  userId: string | null;
  userName: string;
  /** When it happened. Without it, that is `createdAt`: when the server heard of it. */
  at?: Instant;
  /** On a count: what was on the shelf. `qty` is the difference that it made. */
  countedQty?: Decimal;
  /** On a count: a later one was known already, so it made no difference. */
  superseded?: true;
  /** The movement that this one cancels out, because a count had included it. */
  offsetOf?: string;
  createdAt: Instant;
}

export type MovementCause = Pick<StockMovement, 'reason'> &
  Partial<
    Pick<
      StockMovement,
      'id' | 'at' | 'opening' | 'note' | 'refId' | 'refNumber'
    >
  >;

export function momentOf({at, createdAt}: StockMovement): Instant {
  return at ?? createdAt;
}

/** Whether a count has already seen what happened at that moment. No moment means now. */
export function isCountedSince({countedAt}: Variant, at?: Instant): boolean {
  return at !== undefined && countedAt !== undefined && at <= countedAt;
}

/** When a report counts as having happened. By default and at the latest that is now, after all that is known. */
export function reportedMoment(
  {now}: RuleContext,
  {movedAt = now, countedAt}: Variant,
  at: Instant | undefined,
): Instant {
  if (at && at <= now) {
    return at;
  }
  const latest = movedAt > now ? movedAt : now;
  return latest === countedAt
    ? new Date(Date.parse(latest) + 1).toISOString()
    : latest;
}

/** The only way that stock on hand changes. Goods that move go through `moveStock`. */
export function recordMovement(
  context: RuleContext,
  variant: Variant,
  qty: DecimalSource,
  at: Instant,
  cause: Omit<MovementCause, 'at'>,
  marks?: Pick<StockMovement, 'countedQty' | 'superseded' | 'offsetOf'>,
): {movement: StockMovement; variant: Variant} {
  const {records, now} = context;
  const balance = toQuantity(exact(variant.stockQty).plus(qty));
  // History without a `movedAt` may be as recent as now.
  const {movedAt = variant.hasHistory ? now : at} = variant;
  return {
    variant: records.put(
      'variants',
      merged(variant, {
        stockQty: balance,
        ...(!cause.opening && {
          hasHistory: true,
          movedAt: at > movedAt ? at : movedAt,
        }),
      }),
    ),
    movement: records.put('movements', {
      id: cause.id ?? context.newId(),
      workspaceId: variant.workspaceId,
      productId: variant.productId,
      variantId: variant.id,
      qty: toQuantity(qty),
      balance,
      reason: cause.reason,
      opening: cause.opening ?? false,
      note: cause.note ?? null,
      refId: cause.refId ?? null,
      refNumber: cause.refNumber ?? null,
      userId: context.actor.userId,
      userName: context.actor.name,
      at,
      createdAt: now,
      ...marks,
    }),
  };
}

/** Records goods coming or going. If a later count has seen that, a second movement offsets it. */
export function moveStock(
  context: RuleContext,
  variant: Variant,
  qty: DecimalSource,
  cause: MovementCause,
): StockMovement {
  const at = reportedMoment(context, variant, cause.at);
  const moved = recordMovement(context, variant, qty, at, cause);
  if (isCountedSince(variant, at)) {
    recordMovement(
      context,
      moved.variant,
      exact(qty).neg(),
      variant.countedAt ?? at,
      {reason: 'adjustment'},
      {offsetOf: moved.movement.id},
    );
  }
  return moved.movement;
}
