// Stock is the latest count plus what moved after it, in whatever order they are reported.
import {
  exact,
  sumOf,
  toQuantity,
  ZERO,
  type Decimal,
  type Instant,
  type RecordReader,
  type RuleContext,
} from '../core';
import type {Variant} from './product';
import {
  isCountedSince,
  momentOf,
  recordMovement,
  reportedMoment,
  type MovementCause,
  type StockMovement,
} from './stock';

/**
 * Opening stock comes before any count, whenever it was entered. Null on a device,
 * which keeps no movements, if something has moved.
 */
async function movementsFrom(
  records: RecordReader,
  variant: Variant,
  at: Instant,
): Promise<StockMovement[] | null> {
  if (!mayHaveMovedSince(variant, at)) {
    return [];
  }
  const history = await records.find('movements', 'variantId', [variant.id]);
  return history.length === 0
    ? null
    : history.filter(each => momentOf(each) >= at && !each.opening);
}

export function mayHaveMovedSince(
  {hasHistory, movedAt}: Variant,
  at: Instant,
): boolean {
  return hasHistory && (!movedAt || movedAt >= at);
}

const stockWithout = ({stockQty}: Variant, moved: StockMovement[]): Decimal =>
  toQuantity(exact(stockQty).minus(sumOf(moved.map(({qty}) => qty))));

/** What the books had on hand at a moment. A device goes by `lastKnown` until the server has answered. */
export async function stockAsOf(
  records: RecordReader,
  variant: Variant,
  at: Instant,
  lastKnown = variant.stockQty,
): Promise<Decimal> {
  const moved = await movementsFrom(records, variant, at);
  const later = moved?.filter(each => momentOf(each) > at);
  return later ? stockWithout(variant, later) : lastKnown;
}

/** What was on hand for goods that move at `at`. A count that has seen them is left out. */
export async function stockBeforeMoving(
  records: RecordReader,
  variant: Variant,
  at: Instant | undefined,
): Promise<Decimal> {
  if (!at || !isCountedSince(variant, at)) {
    return variant.stockQty;
  }
  const moved = (await movementsFrom(records, variant, at)) ?? [];
  const later = moved.filter(each => momentOf(each) > at || each.countedQty);
  return stockWithout(variant, later);
}

/** The quantities that came or went after one moment and up to another. */
export async function goodsMovedBetween(
  records: RecordReader,
  variant: Variant,
  from: Instant,
  to: Instant,
): Promise<Decimal[]> {
  const moved = (await movementsFrom(records, variant, from)) ?? [];
  return moved
    .filter(each => !each.countedQty && !each.offsetOf)
    .filter(each => momentOf(each) > from && momentOf(each) <= to)
    .map(each => each.qty);
}

/** Records what was on the shelf at `at`, or else now, even if that makes no difference. */
export async function countStock(
  context: RuleContext,
  variant: Variant,
  countedQty: Decimal,
  details: Omit<MovementCause, 'reason' | 'opening'>,
  expectedQty?: Decimal,
): Promise<StockMovement> {
  const {records} = context;
  const at = reportedMoment(context, variant, details.at);
  const cause = {...details, reason: 'adjustment' as const};
  if (variant.countedAt && at < variant.countedAt) {
    const marks = {countedQty, superseded: true as const};
    return recordMovement(context, variant, ZERO, at, cause, marks).movement;
  }
  const difference = exact(countedQty).minus(
    await stockAsOf(records, variant, at, expectedQty),
  );
  const {movement, variant: counted} = recordMovement(
    context,
    variant,
    difference,
    at,
    cause,
    {countedQty},
  );
  records.put('variants', {...counted, countedAt: at});
  return movement;
}
