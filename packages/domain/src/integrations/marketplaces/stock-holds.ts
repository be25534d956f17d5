// Goods that no order reserves here, and that must not be offered on a marketplace all the same.
import {availableQty, momentOf} from '../../catalog';
import {
  DAY_MS,
  type Instant,
  type RecordReader,
  type RuleContext,
} from '../../core';
import {
  quantitiesByVariant,
  type Marketplace,
  type Quantities,
} from '../../orders';
import {doubtPushedStock, matchListing} from './listings';
import {
  scopedId,
  type ReportedGoods,
  type UnpaidReport,
} from './reported-order';

type HoldCause = 'unpaid' | 'unsupplied';

export interface StockHold {
  id: string;
  workspaceId: string;
  marketplace: Marketplace;
  /** An order awaits its payment, or the goods were not on the shelf and nobody has counted since. */
  cause: HoldCause;
  /** Equal for the holds of one order and cause. */
  reference: string;
  variantId: string;
  qty: number;
  since: Instant;
}

/** An unpaid order is named by its number, since its package may have no id yet. */
export interface HoldSource {
  marketplace: Marketplace;
  cause: HoldCause;
  order: string;
}

/** For an order that is never reported paid or cancelled. */
const LONGEST_UNPAID_MS = 7 * DAY_MS;

function referenceOf({marketplace, cause, order}: HoldSource): string {
  return scopedId(marketplace, `${cause}:${order}`);
}

function holdsOf(
  records: RecordReader,
  source: HoldSource,
): Promise<StockHold[]> {
  return records.find('stockHolds', 'reference', [referenceOf(source)]);
}

function hold(
  {records, workspace, newId}: RuleContext,
  source: HoldSource,
  goods: Pick<StockHold, 'variantId' | 'qty' | 'since'>,
): void {
  records.put('stockHolds', {
    id: newId(),
    workspaceId: workspace.id,
    marketplace: source.marketplace,
    cause: source.cause,
    reference: referenceOf(source),
    ...goods,
  });
}

/** True if anything was held. */
export async function releaseHolds(
  {records}: RuleContext,
  source: HoldSource,
): Promise<boolean> {
  const holds = await holdsOf(records, source);
  holds.forEach(({id}) => records.remove('stockHolds', id));
  return holds.length > 0;
}

export async function matchGoods(
  context: RuleContext,
  marketplace: Marketplace,
  goods: ReportedGoods[],
): Promise<Quantities> {
  const matched = [];
  for (const {listing, qty} of goods) {
    matched.push({
      qty,
      variantId: await matchListing(context, marketplace, listing),
    });
  }
  return matched;
}

export async function holdUnpaid(
  context: RuleContext,
  marketplace: Marketplace,
  {orderNumber, goods = [], changedAt}: UnpaidReport,
): Promise<void> {
  const source: HoldSource = {marketplace, cause: 'unpaid', order: orderNumber};
  const known = await holdsOf(context.records, source);
  const fresh = [
    ...quantitiesByVariant(await matchGoods(context, marketplace, goods)),
  ].filter(([variantId]) => !known.some(each => each.variantId === variantId));
  for (const [variantId, qty] of fresh) {
    hold(context, source, {variantId, qty: qty.toNumber(), since: changedAt});
  }
  if (fresh.length > 0) {
    await doubtPushedStock(context, marketplace, goods, 'down');
  }
}

/** Ends the holds of orders that are no longer among `stillUnpaid` or, without that list, are too old. */
export async function releaseUnpaid(
  {records, now}: RuleContext,
  marketplace: Marketplace,
  stillUnpaid: string[] | null,
): Promise<void> {
  const listed =
    stillUnpaid &&
    new Set(
      stillUnpaid.map(order =>
        referenceOf({marketplace, cause: 'unpaid', order}),
      ),
    );
  for (const each of await records.find('stockHolds', 'cause', ['unpaid'])) {
    const stands =
      listed?.has(each.reference) ??
      Date.parse(now) - Date.parse(each.since) < LONGEST_UNPAID_MS;
    if (each.marketplace === marketplace && !stands) {
      records.remove('stockHolds', each.id);
    }
  }
}

/** Holds missing goods as far as our count still has them. `isReserved`: their order has yet to release them. */
export async function holdUnsupplied(
  context: RuleContext,
  source: Omit<HoldSource, 'cause'>,
  missing: Quantities,
  {since, isReserved}: {since: Instant; isReserved: boolean},
): Promise<void> {
  const quantities = quantitiesByVariant(missing);
  for (const variant of await context.records.get('variants', [
    ...quantities.keys(),
  ])) {
    const lacking = Number(quantities.get(variant.id));
    const believed =
      Math.floor(Number(availableQty(variant))) + (isReserved ? lacking : 0);
    if (believed > 0) {
      hold(
        context,
        {...source, cause: 'unsupplied'},
        {variantId: variant.id, qty: Math.min(lacking, believed), since},
      );
    }
  }
}

/** The holds on missing goods whose stock has been counted or adjusted since. */
export async function correctedHolds(
  records: RecordReader,
): Promise<StockHold[]> {
  const corrected: StockHold[] = [];
  for (const each of await records.find('stockHolds', 'cause', [
    'unsupplied',
  ])) {
    const [variant] = await records.get('variants', [each.variantId]);
    const hasMoved = (variant?.movedAt ?? '') >= each.since;
    const history = hasMoved
      ? await records.find('movements', 'variantId', [each.variantId])
      : [];
    const isCorrected = history.some(
      movement =>
        movement.reason === 'adjustment' && momentOf(movement) >= each.since,
    );
    if (!variant || isCorrected) {
      corrected.push(each);
    }
  }
  return corrected;
}
