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
 * Opening stock comes before any count, whenever it was entered. A device finds
 * no movements, so it shows the bare count until the server has answered.
 */
async function movementsFrom(
  records: RecordReader,
  {id, hasHistory, movedAt}: Variant,
  at: Instant,
): Promise<StockMovement[]> {
  if (!hasHistory || (movedAt && movedAt < at)) {
    return [];
  }
  return (await records.find('movements', 'variantId', [id])).filter(
    movement => momentOf(movement) >= at && !movement.opening,
  );
}

const stockWithout = ({stockQty}: Variant, moved: StockMovement[]): Decimal =>
  toQuantity(exact(stockQty).minus(sumOf(moved.map(({qty}) => qty))));

/** What the books had on hand at a moment. */
export async function stockAsOf(
  records: RecordReader,
  variant: Variant,
  at: Instant,
): Promise<Decimal> {
  const moved = await movementsFrom(records, variant, at);
  return stockWithout(
    variant,
    moved.filter(movement => momentOf(movement) > at),
  );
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
  const moved = await movementsFrom(records, variant, at);
  return stockWithout(
    variant,
    moved.filter(each => momentOf(each) > at || each.countedQty),
  );
}

/** Records what was on the shelf at `at`, or else now, even if that makes no difference. */
export async function countStock(
  context: RuleContext,
  variant: Variant,
  countedQty: Decimal,
  details: Omit<MovementCause, 'reason' | 'opening'>,
): Promise<StockMovement> {
  const {records} = context;
  const at = reportedMoment(context, variant, details.at);
  const cause = {...details, reason: 'adjustment' as const};
  if (variant.countedAt && at < variant.countedAt) {
    const marks = {countedQty, superseded: true as const};
    return recordMovement(context, variant, ZERO, at, cause, marks).movement;
  }
  const difference = exact(countedQty).minus(
    await stockAsOf(records, variant, at),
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
