// What becomes of an imported order when the marketplace reports on it again.
import {keyBy, pick} from 'es-toolkit';
import {localMoment, type RuleContext} from '../../core';
import {
  cancelOrder,
  recordStep,
  type Marketplace,
  type MarketplaceDetails,
  type MarketplaceFlag,
  type MarketplaceState,
  type OrderLine,
} from '../../orders';
import {
  followDispatch,
  linesOf,
  replaceLines,
  withDetails,
  type ImportedOrder,
} from './order-goods';
import {
  DELIVERY_FACTS,
  type ReportedLine,
  type ReportedOrder,
  type SaleReport,
} from './reported-order';
import {followWriteBacks} from './write-back';

const SITES: Record<Marketplace, string> = {
  marketplaceA: 'https://www.trendyol.com',
  marketplaceB: 'https://www.hepsiburada.com',
};

/** An order only moves forward, so a reply with a lower state is an old one. */
const PROGRESS: Record<MarketplaceState, number> = {
  unpaid: 0,
  open: 1,
  shipped: 2,
  returned: 3,
  cancelled: 4,
  split: 4,
};

export function isOutdated(
  report: ReportedOrder,
  {marketplace}: ImportedOrder,
): boolean {
  return (
    report.changedAt < marketplace.changedAt ||
    PROGRESS[report.state] < PROGRESS[marketplace.state]
  );
}

export function detailsOf(
  {workspace}: RuleContext,
  marketplace: Marketplace,
  report: SaleReport,
): MarketplaceDetails {
  const dayOf = (moment: string): string =>
    localMoment(moment, workspace.timeZone).date;
  return {
    ...pick(report, [
      'orderNumber',
      'paymentMethod',
      'carrier',
      'state',
      'changedAt',
      ...DELIVERY_FACTS,
    ]),
    site: SITES[marketplace],
    paymentDate: dayOf(report.placedAt),
    dispatchDate:
      report.state === 'open'
        ? null
        : dayOf(report.dispatchedAt ?? report.changedAt),
    ...(report.state !== 'open' &&
      report.dispatchedAt && {dispatchedAt: report.dispatchedAt}),
    flag: null,
  };
}

function sameGoods(held: OrderLine[], reported: ReportedLine[]): boolean {
  const byId = keyBy(held, line => line.externalId ?? '');
  return (
    held.length === reported.length &&
    reported.every(({externalId, qty, gross, vatRate}) => {
      const line = byId[externalId];
      return (
        line?.qty === qty &&
        line.gross === gross &&
        line.vatRate === (vatRate ?? line.vatRate)
      );
    })
  );
}

export function raiseFlag(
  context: RuleContext,
  order: ImportedOrder,
  flag: MarketplaceFlag,
): void {
  const marketplace = {...order.marketplace, flag};
  recordStep(context, order, 'flagged', {marketplace});
}

export async function followEnd(
  context: RuleContext,
  held: ImportedOrder,
  state: 'cancelled' | 'split',
): Promise<void> {
  if (PROGRESS[held.marketplace.state] === PROGRESS[state]) {
    return;
  }
  const order = withDetails(context, held, {state});
  if (order.status === 'confirmed') {
    await cancelOrder.run(context, {id: order.id});
  } else if (order.status !== 'cancelled') {
    raiseFlag(context, order, state);
  }
}

export async function followSale(
  context: RuleContext,
  held: ImportedOrder,
  report: SaleReport,
): Promise<void> {
  const was = held.marketplace;
  const sent = detailsOf(context, held.channel, report);
  let order = withDetails(context, held, {
    ...sent,
    carrier: sent.carrier ?? was.carrier,
    dispatchDate: was.dispatchDate ?? sent.dispatchDate,
    flag: was.flag,
    // A reply that was read before we packed it knows nothing of that.
    ...(was.packed &&
      !sent.packed &&
      sent.changedAt === was.changedAt &&
      pick(was, ['packed', 'parcels'])),
  });
  order = followWriteBacks(context, order, report);
  const moved = report.state !== was.state;
  if (order.status === 'cancelled') {
    if (moved && report.state === 'shipped') {
      raiseFlag(context, order, 'shipped');
    }
    return;
  }
  const differs = !sameGoods(order.lines, report.lines);
  const canFollow = order.status === 'confirmed';
  if (differs && canFollow) {
    const lines = await linesOf(
      context,
      order.channel,
      report.lines,
      order.lines,
    );
    // Their prices include VAT, even if the order's were stored without.
    const quoted = {...order, pricesIncludeVat: true};
    order = await replaceLines(context, quoted, lines, 'edited');
  }
  order = await followDispatch(context, order);
  if (moved && report.state === 'returned') {
    raiseFlag(context, order, 'returned');
  } else if (
    differs &&
    !canFollow &&
    // After a take-back the lines differ by our own doing.
    !order.timeline.some(({type}) => type === 'flagged' || type === 'takenBack')
  ) {
    raiseFlag(context, order, 'changed');
  }
}
