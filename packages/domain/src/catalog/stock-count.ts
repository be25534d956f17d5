// Stock is the latest count plus what moved after it, in whatever order they are reported.
import {
  sumOf,
  ZERO,
  type Decimal,
  type Instant,
  type RecordReader,
  type RuleContext,
} from '../core';
import type {Variant} from './product';
import {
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
async function quantitiesMovedAfter(
  records: RecordReader,
  {id, hasHistory, movedAt}: Variant,
  at: Instant,
): Promise<Decimal[]> {
  if (!hasHistory || (movedAt && movedAt <= at)) {
    return [];
  }
  return (await records.find('movements', 'variantId', [id]))
    .filter(movement => momentOf(movement) > at && !movement.opening)
    .map(movement => movement.qty);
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
  const difference = sumOf(await quantitiesMovedAfter(records, variant, at))
    .plus(countedQty)
    .minus(variant.stockQty);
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
