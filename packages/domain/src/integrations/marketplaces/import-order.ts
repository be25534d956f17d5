import {isEqual, pick, sortBy} from 'es-toolkit';
import {localMoment, wrongState, type RuleContext} from '../../core';
import {
  cancelOrder,
  insertOrder,
  MOST_LINES,
  moveReservation,
  recordStep,
  type Marketplace,
  type MarketplaceDetails,
  type MarketplaceFlag,
  type MarketplaceState,
  type OrderLine,
} from '../../orders';
import {contactOfBuyer} from './buyers';
import type {Integration} from './integration';
import {
  followDispatch,
  isImported,
  linesOf,
  replaceLines,
  type ImportedOrder,
} from './order-goods';
import {
  asMarketplace,
  scopedId,
  type ReportedLine,
  type ReportedOrder,
  type SaleReport,
} from './reported-order';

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

/** `postponed`: it cannot be taken yet, so a later pull must bring it again. */
export type ImportOutcome = 'taken' | 'postponed';

async function heldOrders(
  {records}: RuleContext,
  marketplace: Marketplace,
  externalIds: string[],
): Promise<ImportedOrder[]> {
  return (await records.find('orders', 'externalId', externalIds))
    .filter(isImported)
    .filter(order => order.channel === marketplace);
}

async function skip(
  {records, workspace}: RuleContext,
  marketplace: Marketplace,
  externalId: string,
): Promise<void> {
  const id = scopedId(marketplace, externalId);
  if ((await records.get('skippedOrders', [id])).length === 0) {
    records.put('skippedOrders', {id, workspaceId: workspace.id});
  }
}

function detailsOf(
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
    ]),
    site: SITES[marketplace],
    paymentDate: dayOf(report.placedAt),
    dispatchDate:
      report.state === 'open'
        ? null
        : dayOf(report.dispatchedAt ?? report.changedAt),
    flag: null,
  };
}

function sameGoods(held: OrderLine[], reported: ReportedLine[]): boolean {
  const essence = (lines: Array<OrderLine | ReportedLine>): object[] =>
    sortBy(
      lines.map(line => pick(line, ['externalId', 'qty', 'gross', 'vatRate'])),
      ['externalId'],
    );
  return isEqual(essence(held), essence(reported));
}

function raiseFlag(
  context: RuleContext,
  order: ImportedOrder,
  flag: MarketplaceFlag,
): void {
  const marketplace = {...order.marketplace, flag};
  recordStep(context, order, 'flagged', {marketplace});
}

/** Stores what the marketplace now says, which is no edit by anyone. */
function withDetails(
  {records}: RuleContext,
  order: ImportedOrder,
  details: Partial<MarketplaceDetails>,
): ImportedOrder {
  const marketplace = {...order.marketplace, ...details};
  return isEqual(marketplace, order.marketplace)
    ? order
    : (records.put('orders', {...order, marketplace}) as ImportedOrder);
}

async function followEnd(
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

async function followSale(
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
  });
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
    order = await replaceLines(context, order, lines, 'edited');
  }
  order = await followDispatch(context, order);
  if (moved && report.state === 'returned') {
    raiseFlag(context, order, 'returned');
  } else if (
    differs &&
    !canFollow &&
    !order.timeline.some(event => event.type === 'flagged')
  ) {
    raiseFlag(context, order, 'changed');
  }
}

function demandImportable({workspace}: RuleContext, report: SaleReport): void {
  if (report.currency !== workspace.currency) {
    throw wrongState({
      en: `it is in ${report.currency}, and the workspace in ${workspace.currency}`,
      tr: `para birimi ${report.currency}, çalışma alanınınki ise ${workspace.currency}`,
    });
  }
  if (report.lines.length === 0 || report.lines.length > MOST_LINES) {
    throw wrongState({
      en: `it has ${report.lines.length} lines`,
      tr: `${report.lines.length} satırı var`,
    });
  }
}

/** Ends the orders that this one replaces. False if one has shipped here, so that the goods would count twice. */
async function takeOver(
  context: RuleContext,
  marketplace: Marketplace,
  replaces: string[],
): Promise<boolean> {
  const parents = await heldOrders(context, marketplace, replaces);
  for (const parent of parents) {
    await followEnd(context, parent, 'split');
  }
  for (const externalId of replaces) {
    await skip(context, marketplace, externalId);
  }
  return parents.every(({status}) =>
    ['confirmed', 'cancelled'].includes(status),
  );
}

async function takeNew(
  context: RuleContext,
  {marketplace, firstSyncAt}: Source,
  report: SaleReport,
): Promise<ImportOutcome> {
  const leftAt = report.dispatchedAt ?? report.placedAt;
  if (report.state !== 'open' && (!firstSyncAt || leftAt < firstSyncAt)) {
    await skip(context, marketplace, report.externalId);
    return 'taken';
  }
  demandImportable(context, report);
  if (!(await takeOver(context, marketplace, report.replaces))) {
    return 'postponed';
  }
  const contact = await contactOfBuyer(context, marketplace, report.buyer);
  const lines = await linesOf(context, marketplace, report.lines);
  const details = detailsOf(context, marketplace, report);
  const overridden = await moveReservation(context, [], lines, true);
  const draft = await insertOrder(context, {
    kind: 'sales',
    contactId: contact.id,
    channel: marketplace,
    externalId: report.externalId,
    marketplace: details,
    date: details.paymentDate,
    lines,
  });
  const edits = {status: 'confirmed' as const, overridden};
  const confirmed = recordStep(context, draft, 'confirmed', edits, overridden);
  const order = await followDispatch(context, confirmed as ImportedOrder);
  if (report.state === 'returned') {
    raiseFlag(context, order, 'returned');
  }
  return 'taken';
}

type Source = Pick<Integration, 'marketplace' | 'firstSyncAt'>;

/** Brings one order in line with a report. The same report again changes nothing. */
export async function importOrder(
  anyContext: RuleContext,
  source: Source,
  report: ReportedOrder,
): Promise<ImportOutcome> {
  const {marketplace} = source;
  const context = asMarketplace(anyContext, marketplace);
  const {externalId, state} = report;
  const [held] = await heldOrders(context, marketplace, [externalId]);
  const isOld =
    held &&
    (report.changedAt < held.marketplace.changedAt ||
      PROGRESS[state] < PROGRESS[held.marketplace.state]);
  if (state === 'unpaid' || isOld) {
    return 'taken';
  }
  if (!('lines' in report)) {
    await (held
      ? followEnd(context, held, state as 'cancelled' | 'split')
      : skip(context, marketplace, externalId));
  } else if (held) {
    demandImportable(context, report);
    await followSale(context, held, report);
  } else {
    const id = scopedId(marketplace, externalId);
    if ((await context.records.get('skippedOrders', [id])).length === 0) {
      return takeNew(context, source, report);
    }
  }
  return 'taken';
}
