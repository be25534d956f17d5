import {takeWhile} from 'es-toolkit';
import {
  exact,
  field,
  sumOf,
  toQuantity,
  type Decimal,
  type DecimalSource,
} from '../core';
import {availableQty, isLowOnStock, type Item, type Variant} from './product';

export interface StockFigures {
  onHand: Decimal;
  reserved: Decimal;
  available: Decimal;
}

export function stockFiguresOf(variants: readonly Variant[]): StockFigures {
  const onHand = sumOf(variants.map(variant => variant.stockQty));
  const reserved = sumOf(variants.map(variant => variant.reservedQty));
  return {
    onHand: toQuantity(onHand),
    reserved: toQuantity(reserved),
    available: toQuantity(onHand.minus(reserved)),
  };
}

/** `short` is less than nothing: more is promised than there is. */
export type StockLevel = 'inStock' | 'low' | 'out' | 'short';

export function stockLevel(available: Decimal, isLow: boolean): StockLevel {
  const sign = exact(available).cmp(0);
  return sign < 0 ? 'short' : sign === 0 ? 'out' : isLow ? 'low' : 'inStock';
}

export function stockLevelOf(item: Item): StockLevel {
  return stockLevel(availableQty(item.variant), isLowOnStock(item));
}

export const ADJUSTMENT_KINDS = ['add', 'remove', 'count'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** An adjustment as a person states it. Only a count may be 0. */
export const adjustmentForm = field.shape({
  kind: field.choice(ADJUSTMENT_KINDS).required(),
  figure: field
    .stockLevel()
    .required()
    .when('kind', ([kind], figure) =>
      kind === 'count' ? figure : field.quantity().required(),
    ),
  note: field.text(field.NOTE_LENGTH).required(),
});

export interface AdjustmentOutcome {
  /** By how much stock on hand changes. */
  qty: Decimal;
  after: StockFigures;
  /** A decrease that would take stock below 0, which is refused. */
  exceedsStock: boolean;
  /** A decrease that leaves less than confirmed orders hold. */
  leavesOrdersShort: boolean;
}

/** What adding, removing or having counted a quantity would do. */
export function adjustmentOutcome(
  variant: Variant,
  kind: AdjustmentKind,
  figure: Decimal,
): AdjustmentOutcome {
  const qty = {
    add: exact(figure),
    remove: exact(figure).neg(),
    count: exact(figure).minus(variant.stockQty),
  }[kind];
  const onHand = qty.plus(variant.stockQty);
  return {
    qty: toQuantity(qty),
    after: stockFiguresOf([{...variant, stockQty: toQuantity(onHand)}]),
    exceedsStock: qty.lt(0) && onHand.lt(0),
    leavesOrdersShort: qty.lt(0) && onHand.lt(variant.reservedQty),
  };
}

/** The holds that stock on hand no longer covers, when the oldest is served first. */
export function holdsLeftShort<Hold extends {qty: Decimal}>(
  oldestFirst: readonly Hold[],
  onHand: Decimal,
): Hold[] {
  let left = exact(onHand);
  return oldestFirst.filter(hold => {
    left = left.minus(hold.qty);
    return left.lt(0);
  });
}

/** The holds before an order's own whose goods would go if it shipped `qty`. */
export function holdsOvertaken<Hold extends {orderId: string; qty: Decimal}>(
  oldestFirst: readonly Hold[],
  orderId: string,
  qty: DecimalSource,
  onHand: Decimal,
): Hold[] {
  const earlier = takeWhile(oldestFirst, hold => hold.orderId !== orderId);
  return exact(onHand).gt(0)
    ? holdsLeftShort(earlier, toQuantity(exact(onHand).minus(qty)))
    : [];
}
