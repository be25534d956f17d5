import {wrongState, type RuleContext} from '../../core';
import {
  insertOrder,
  MOST_LINES,
  moveReservation,
  NOTHING_RESERVED,
  recordStep,
  type Marketplace,
} from '../../orders';
import {contactOfBuyer} from './buyers';
import {
  detailsOf,
  followEnd,
  followSale,
  isOutdated,
  raiseFlag,
} from './follow-order';
import type {Integration} from './integration';
import {doubtPushedStock} from './listings';
import {
  followDispatch,
  isImported,
  linesOf,
  withDetails,
  type ImportedOrder,
} from './order-goods';
import {
  asMarketplace,
  scopedId,
  type ReportedOrder,
  type SaleReport,
} from './reported-order';
import {
  holdUnpaid,
  holdUnsupplied,
  matchGoods,
  releaseHolds,
} from './stock-holds';

/** `postponed`: it cannot be taken yet, so a later pull must bring it again. */
export type ImportOutcome = 'taken' | 'postponed';

export async function heldOrders(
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

/** An order stored by release 0.1.0 may have its replacement among its own lines. */
function isOnItsOriginal(
  original: ImportedOrder | undefined,
  {lines}: SaleReport,
): boolean {
  return (
    original !== undefined &&
    original.status !== 'confirmed' &&
    original.lines.some(line => line.externalId === lines[0]?.externalId)
  );
}

async function takeNew(
  context: RuleContext,
  {marketplace, firstSyncAt}: Source,
  report: SaleReport,
): Promise<ImportOutcome> {
  const [original] = report.replacementFor
    ? await heldOrders(context, marketplace, [report.replacementFor])
    : [];
  const leftAt = report.dispatchedAt ?? report.placedAt;
  const hadLeft =
    report.state !== 'open' && (!firstSyncAt || leftAt < firstSyncAt);
  if (
    hadLeft ||
    report.shipsFromElsewhere ||
    isOnItsOriginal(original, report)
  ) {
    await skip(context, marketplace, report.externalId);
    return 'taken';
  }
  demandImportable(context, report);
  if (!(await takeOver(context, marketplace, report.replaces))) {
    return 'postponed';
  }
  const contactId =
    original?.contactId ??
    (await contactOfBuyer(context, marketplace, report.buyer)).id;
  const lines = await linesOf(context, marketplace, report.lines);
  const details = detailsOf(context, marketplace, report);
  const reserved = await moveReservation(context, NOTHING_RESERVED, lines, {
    override: true,
  });
  const draft = await insertOrder(context, {
    kind: 'sales',
    contactId,
    channel: marketplace,
    externalId: report.externalId,
    marketplace: details,
    date: details.paymentDate,
    pricesIncludeVat: true,
    lines,
  });
  const edits = {status: 'confirmed' as const, ...reserved.edits};
  const confirmed = recordStep(
    context,
    draft,
    'confirmed',
    edits,
    reserved.tookOverride,
  );
  const order = await followDispatch(context, confirmed as ImportedOrder);
  if (report.state === 'returned') {
    raiseFlag(context, order, 'returned');
  }
  return 'taken';
}

type Source = Pick<Integration, 'marketplace' | 'firstSyncAt'>;

async function holdMissingGoods(
  context: RuleContext,
  {marketplace, firstSyncAt}: Source,
  {externalId, changedAt: since, unsupplied = []}: ReportedOrder,
  held: ImportedOrder | undefined,
): Promise<void> {
  const source = {marketplace, order: externalId};
  const wasReportedHere =
    held?.marketplace.writeBack?.unsupplied?.lines?.length;
  if (held?.status === 'confirmed' && !wasReportedHere) {
    const missing = unsupplied.map(goods => ({
      qty: goods.qty,
      variantId:
        held.lines.find(line => line.externalId === goods.externalId)
          ?.variantId ?? null,
    }));
    await holdUnsupplied(context, source, missing, {since, isReserved: true});
  } else if (!held && firstSyncAt && since >= firstSyncAt) {
    const missing = await matchGoods(context, marketplace, unsupplied);
    await holdUnsupplied(context, source, missing, {since, isReserved: false});
  }
  if (held?.status === 'confirmed' && since > held.marketplace.changedAt) {
    await doubtPushedStock(context, marketplace, unsupplied, 'up');
  }
}

/** Brings one order in line with a report. The same report again changes nothing. */
export async function importOrder(
  anyContext: RuleContext,
  source: Source,
  report: ReportedOrder,
): Promise<ImportOutcome> {
  const {marketplace} = source;
  const context = asMarketplace(anyContext, marketplace);
  const {externalId, orderNumber} = report;
  const [held] = await heldOrders(context, marketplace, [externalId]);
  const isOld = held
    ? isOutdated(report, held)
    : (
        await context.records.get('skippedOrders', [
          scopedId(marketplace, externalId),
        ])
      ).length > 0;
  if (isOld) {
    return 'taken';
  }
  if (report.state === 'unpaid') {
    await holdUnpaid(context, marketplace, report);
    return 'taken';
  }
  const wasUnpaid =
    !held &&
    (await releaseHolds(context, {
      marketplace,
      cause: 'unpaid',
      order: orderNumber,
    }));
  await holdMissingGoods(context, source, report, held);
  if (!('lines' in report)) {
    await (held
      ? followEnd(context, held, report.state)
      : skip(context, marketplace, externalId));
  } else if (held) {
    demandImportable(context, report);
    const lines = held.marketplace.replacementFor
      ? report.lines.map(line => ({...line, gross: '0.00'}))
      : report.lines;
    await followSale(context, held, {...report, lines});
  } else {
    if (!wasUnpaid) {
      await doubtPushedStock(context, marketplace, report.lines, 'down');
    }
    return takeNew(context, source, report);
  }
  return 'taken';
}

/** Flags an order whose status there is not understood, once for each such word. False if it is not here. */
export async function flagUnknownStatus(
  context: RuleContext,
  marketplace: Marketplace,
  {externalId, status}: {externalId: string; status: string},
): Promise<boolean> {
  const [held] = await heldOrders(context, marketplace, [externalId]);
  if (held && held.marketplace.unknownStatus !== status) {
    const noted = withDetails(context, held, {unknownStatus: status});
    raiseFlag(asMarketplace(context, marketplace), noted, 'unknown');
  }
  return held !== undefined;
}
