import {isEqual, pick} from 'es-toolkit';
import {
  firstVersion,
  load,
  revise,
  type Instant,
  type RuleContext,
} from '../../core';
import type {Marketplace, Parcel} from '../../orders';
import {
  soldLineOf,
  type Claim,
  type ClaimFacts,
  type ClaimStatus,
} from './claim';
import {raiseFlag} from './follow-order';
import {heldOrders, importOrder} from './import-order';
import {asReplacement, type ImportedOrder} from './order-goods';
import {asMarketplace, scopedId} from './reported-order';

export interface ReportedClaim extends ClaimFacts {
  /** `withdrawn` is rejected or cancelled. */
  state: 'open' | 'accepted' | 'withdrawn';
  /** The external id of the order. */
  soldAs: string;
  /** The parcel that goes out in exchange, where the order list may not show it. */
  replacement?: Parcel & {carrier: string | null};
}

async function saleOfClaim(
  context: RuleContext,
  marketplace: Marketplace,
  externalId: string,
): Promise<ImportedOrder | undefined> {
  const [order] = await heldOrders(context, marketplace, [externalId]);
  const original = order?.marketplace.replacementFor;
  return original
    ? (await heldOrders(context, marketplace, [original]))[0]
    : order;
}

function statusAfter(
  known: Claim,
  facts: ClaimFacts,
  isWithdrawn: boolean,
): ClaimStatus {
  if (!known.receivedAt) {
    const standing = known.status === 'closed' ? 'closed' : 'expected';
    return isWithdrawn ? 'withdrawn' : standing;
  }
  const differs = isWithdrawn || !isEqual(known.lines, facts.lines);
  return known.status === 'received' && differs ? 'outdated' : known.status;
}

async function sendReplacement(
  context: RuleContext,
  sale: ImportedOrder,
  {replacement, lines}: ReportedClaim,
): Promise<void> {
  const {channel, marketplace: details} = sale;
  const replacementFor = sale.externalId as string;
  const goods = lines.flatMap(line => {
    const sold = soldLineOf(sale, line);
    return sold?.listing && line.exchangedQty > 0
      ? {
          externalId: `${replacement?.id}/${line.externalId}`,
          description: line.description,
          listing: sold.listing,
          vatRate: sold.vatRate,
          qty: String(line.exchangedQty),
          gross: '0.00',
        }
      : [];
  });
  if (!replacement || goods.length === 0 || replacement.id === replacementFor) {
    return;
  }
  const [held] = await heldOrders(context, channel, [replacement.id]);
  if (held) {
    if (!held.marketplace.replacementFor) {
      const order = asReplacement(context, held, replacementFor);
      if (order.status === 'invoiced') {
        raiseFlag(context, order, 'changed');
      }
    }
    return;
  }
  await importOrder(
    context,
    {marketplace: channel, firstSyncAt: null},
    {
      ...pick(details, [
        'orderNumber',
        'paymentMethod',
        'recipient',
        'isExport',
      ]),
      externalId: replacement.id,
      state: 'open',
      changedAt: details.changedAt,
      placedAt: context.now,
      dispatchedAt: null,
      currency: context.workspace.currency,
      carrier: replacement.carrier,
      buyer: {
        ...(await load(context.records, 'contacts', sale.contactId)),
        customerId: null,
      },
      lines: goods,
      replaces: [],
      parcels: [pick(replacement, ['id', 'barcode'])],
      packed: true,
      replacementFor,
    },
  );
}

/** The same report again changes nothing. A claim that had ended before `watchedSince` was dealt with without us. */
export async function importClaim(
  anyContext: RuleContext,
  {
    marketplace,
    watchedSince,
  }: {marketplace: Marketplace; watchedSince: Instant},
  report: ReportedClaim,
): Promise<void> {
  const context = asMarketplace(anyContext, marketplace);
  const {records} = context;
  const {state} = report;
  const [known] = await records.find('claims', 'externalId', [
    scopedId(marketplace, report.externalId),
  ]);
  if (
    !known &&
    (state === 'withdrawn' ||
      (state === 'accepted' && report.claimedAt < watchedSince))
  ) {
    return;
  }
  const sale = await saleOfClaim(context, marketplace, report.soldAs);
  const facts = {
    ...pick(report, [
      'externalId',
      'orderNumber',
      'claimedAt',
      'answerBy',
      'bringsGoods',
      'reason',
      'cargoBarcode',
      'lines',
    ]),
    orderId: sale?.id ?? null,
  };
  if (known) {
    const news = {
      ...facts,
      status: statusAfter(known, facts, state === 'withdrawn'),
    };
    const next = {...known, ...news};
    // Only what changes the receipt puts one that waits in a queue in conflict.
    const isEdit =
      next.status !== known.status || !isEqual(next.lines, known.lines);
    if (!isEqual(next, known)) {
      records.put('claims', isEdit ? revise(context, known, news) : next);
    }
  } else {
    const first = await firstVersion(context, 'claims', undefined);
    records.put('claims', {
      ...first,
      ...facts,
      marketplace,
      status: 'expected',
      receivedAt: null,
      returnId: null,
    });
  }
  if (sale && state !== 'withdrawn') {
    await sendReplacement(context, sale, report);
  }
}
