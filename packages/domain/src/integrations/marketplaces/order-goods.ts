// The steps that importing and mapping share.
import {exact, roundedPrice, type RuleContext} from '../../core';
import {
  fromLines,
  moveReservation,
  recordStep,
  shipOrder,
  type Marketplace,
  type MarketplaceDetails,
  type Order,
  type OrderEventType,
  type OrderLine,
  type UnpricedLine,
} from '../../orders';
import {matchListing} from './listings';
import {asMarketplace, type ReportedLine} from './reported-order';

export type ImportedOrder = Order & {
  channel: Marketplace;
  marketplace: MarketplaceDetails;
};

export function isImported(order: Order): order is ImportedOrder {
  return order.marketplace !== undefined;
}

/** A line that was here before keeps its id and its variant. */
export async function linesOf(
  context: RuleContext,
  marketplace: Marketplace,
  reported: ReportedLine[],
  held: OrderLine[] = [],
): Promise<UnpricedLine[]> {
  const heldById = new Map(held.map(line => [line.externalId, line]));
  const lines: UnpricedLine[] = [];
  for (const line of reported) {
    const known = heldById.get(line.externalId);
    lines.push({
      ...line,
      type: 'goods',
      id: known?.id ?? context.newId(),
      variantId:
        known?.variantId ??
        (await matchListing(context, marketplace, line.listing)),
      unitPrice: roundedPrice(exact(line.gross).div(line.qty)),
      discountPct: 0,
    });
  }
  return lines;
}

/** Gives an unshipped order other lines; its reservation follows. */
export async function replaceLines(
  context: RuleContext,
  order: ImportedOrder,
  lines: UnpricedLine[],
  step: OrderEventType,
): Promise<ImportedOrder> {
  const seller = asMarketplace(context, order.channel);
  const reserved = await moveReservation(seller, order, lines, {
    override: true,
  });
  const edits = {...fromLines(lines, order), ...reserved.edits};
  return recordStep(
    context,
    order,
    step,
    edits,
    reserved.tookOverride,
  ) as ImportedOrder;
}

/** Ships the order here once the marketplace has, and all its lines are known. */
export async function followDispatch(
  context: RuleContext,
  order: ImportedOrder,
): Promise<ImportedOrder> {
  const hasLeft = ['shipped', 'returned'].includes(order.marketplace.state);
  if (!hasLeft || order.status !== 'confirmed' || order.needsMapping) {
    return order;
  }
  const seller = asMarketplace(context, order.channel);
  const input = {
    id: order.id,
    override: true,
    at: order.marketplace.dispatchedAt,
  };
  return (await shipOrder.run(seller, input)) as ImportedOrder;
}
