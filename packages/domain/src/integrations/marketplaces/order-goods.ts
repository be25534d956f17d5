// The steps that importing and mapping share.
import {isEqual} from 'es-toolkit';
import {loadItems} from '../../catalog';
import {
  expectVersion,
  load,
  wrongState,
  exact,
  roundedPrice,
  type RecordReader,
  type RuleContext,
} from '../../core';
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

export async function openImported(
  {records}: {records: RecordReader},
  target: {id: string; baseVersion?: number},
): Promise<ImportedOrder> {
  const order = await load(records, 'orders', target.id);
  expectVersion(order, target.baseVersion);
  if (!isImported(order)) {
    throw wrongState({
      en: 'This is not a marketplace order',
      tr: 'Bu bir pazaryeri siparişi değil',
    });
  }
  return order;
}

/** Stores news of the marketplace's side, which is no edit by anyone. */
export function withDetails(
  {records}: RuleContext,
  order: ImportedOrder,
  details: Partial<MarketplaceDetails>,
): ImportedOrder {
  const marketplace = {...order.marketplace, ...details};
  return isEqual(marketplace, order.marketplace)
    ? order
    : (records.put('orders', {...order, marketplace}) as ImportedOrder);
}

export async function withVariant<Line extends UnpricedLine>(
  {records}: RuleContext,
  line: Line,
  variantId: string | null,
): Promise<Line> {
  const item =
    line.takesProductVat && variantId
      ? (await loadItems(records, [variantId])).get(variantId)
      : null;
  return {...line, variantId, vatRate: item?.product.vatRate ?? line.vatRate};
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
    const unmatched: UnpricedLine = {
      ...line,
      type: 'goods',
      id: known?.id ?? context.newId(),
      variantId: null,
      unitPrice: roundedPrice(exact(line.gross).div(line.qty)),
      discountPct: 0,
      vatRate: line.vatRate ?? context.workspace.defaultVat,
      ...(line.vatRate === null && {takesProductVat: true}),
    };
    const variantId =
      known?.variantId ??
      (await matchListing(context, marketplace, line.listing));
    lines.push(await withVariant(context, unmatched, variantId));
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

/** For an order that arrived as a sale before its claim showed it to be an exchange. An invoiced one keeps its figures. */
export function asReplacement(
  context: RuleContext,
  held: ImportedOrder,
  replacementFor: string,
): ImportedOrder {
  const order = withDetails(context, held, {replacementFor});
  const free = order.lines.map(line => ({
    ...line,
    unitPrice: '0.00',
    gross: '0.00',
  }));
  return order.status === 'confirmed' || order.status === 'shipped'
    ? (recordStep(
        context,
        order,
        'edited',
        fromLines(free, order),
      ) as ImportedOrder)
    : order;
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
