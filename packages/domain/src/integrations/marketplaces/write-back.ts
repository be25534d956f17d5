// What a marketplace is told of an order. The state lives on the order, and moves no version.
import {omit} from 'es-toolkit';
import {
  actionFields,
  always,
  defineCommand,
  demand,
  field,
  wrongState,
  type RuleContext,
  type Wording,
} from '../../core';
import type {Invoice} from '../../invoices';
import {
  MARKETPLACE_NAMES,
  WRITE_BACK_KINDS,
  type Order,
  type Parcel,
  type WriteBack,
  type WriteBackKind,
} from '../../orders';
import {hasStandingEDocument} from '../e-invoice-content';
import {takesEInvoice} from '../e-invoice-obstacles';
import {integrationOf} from './integration';
import {openImported, withDetails, type ImportedOrder} from './order-goods';
import type {ReportedOrder, SaleReport} from './reported-order';
import {releaseHolds} from './stock-holds';

/** The secret that opens an invoice without a sign-in. Its id is the invoice's. */
export interface InvoiceLink {
  id: string;
  workspaceId: string;
  token: string;
}

export const WRITE_BACK_OFF: Wording = {
  en: 'Updating the marketplace is switched off. An owner can switch it on under Settings > Integrations',
  tr: 'Pazaryerine bildirim kapalı. İşletme sahibi Ayarlar > Entegrasyonlar altından açabilir',
};

export async function demandWriteBack(
  {records}: RuleContext,
  {channel}: ImportedOrder,
): Promise<void> {
  if (!(await integrationOf(records, channel))?.writeBack) {
    throw wrongState(WRITE_BACK_OFF);
  }
}

export function writeBacksOf({
  marketplace,
}: Order): Array<WriteBack & {kind: WriteBackKind}> {
  return WRITE_BACK_KINDS.flatMap(kind => {
    const task = marketplace?.writeBack?.[kind];
    return task ? {...task, kind} : [];
  });
}

export function pendingWriteBacks(order: Order): WriteBackKind[] {
  return writeBacksOf(order).flatMap(({kind, state}) =>
    state === 'pending' ? kind : [],
  );
}

/** Null drops it. */
export function setWriteBack(
  context: RuleContext,
  order: ImportedOrder,
  kind: WriteBackKind,
  task: WriteBack | null,
): ImportedOrder {
  const others = omit(order.marketplace.writeBack ?? {}, [kind]);
  return withDetails(context, order, {
    writeBack: {...others, ...(task && {[kind]: task})},
  });
}

/** `parcels` are the order's packages, if the marketplace's answer named them. */
export function completeWriteBack(
  context: RuleContext,
  order: ImportedOrder,
  kind: WriteBackKind,
  parcels?: Parcel[],
): ImportedOrder {
  const task = order.marketplace.writeBack?.[kind];
  const kept = task && omit(task, ['problem', 'mayHaveArrived']);
  const done = setWriteBack(context, order, kind, {...kept, state: 'done'});
  return kind === 'packed'
    ? withDetails(context, done, {packed: true, ...(parcels && {parcels})})
    : done;
}

export function askToPack(
  context: RuleContext,
  order: ImportedOrder,
): ImportedOrder {
  const {state, packed, writeBack} = order.marketplace;
  const isDue =
    state === 'open' &&
    !packed &&
    order.status !== 'cancelled' &&
    writeBack?.packed?.state !== 'pending';
  return isDue
    ? setWriteBack(context, order, 'packed', {state: 'pending'})
    : order;
}

function askToSendInvoice(
  context: RuleContext,
  held: ImportedOrder,
  {id: invoiceId, eDocument}: Invoice,
): ImportedOrder {
  const {state, writeBack} = held.marketplace;
  const earlier = writeBack?.invoiceFile;
  if (
    earlier?.invoiceId !== invoiceId &&
    (earlier?.state === 'done' || earlier?.mayHaveArrived)
  ) {
    const name = MARKETPLACE_NAMES[held.channel];
    const problem = {
      en: `${name} was sent the invoice that this one replaces. Remove that one in its seller panel, then send again`,
      tr: `${name} tarafına, iptal edilen önceki fatura gönderilmişti. Onu satıcı panelinden kaldırıp yeniden gönderin`,
    };
    return setWriteBack(context, held, 'invoiceFile', {
      state: 'failed',
      invoiceId,
      problem,
    });
  }
  const task: WriteBack = {state: 'pending', invoiceId};
  // Only Trendyol has a status for it, which comes after picking and takes a legal number.
  const takesNumber =
    held.channel === 'marketplaceA' &&
    state === 'open' &&
    eDocument &&
    writeBack?.invoiceNumber?.state !== 'done';
  const order = takesNumber
    ? setWriteBack(context, askToPack(context, held), 'invoiceNumber', task)
    : held;
  return setWriteBack(context, order, 'invoiceFile', task);
}

async function invoiceOf(
  {records}: RuleContext,
  {invoiceId}: Order,
): Promise<Invoice | undefined> {
  return (await records.get('invoices', invoiceId ? [invoiceId] : []))[0];
}

/** Without an e-invoice from here, only its user knows whether it is the one that the buyer should get. */
export function canGoToMarketplace(invoice: Invoice): boolean {
  return (
    hasStandingEDocument(invoice) ||
    (takesEInvoice(invoice) && invoice.eStatus === 'none')
  );
}

/** Asks for what follows from the order's own progress. */
export async function planWriteBacks(
  context: RuleContext,
  held: ImportedOrder,
): Promise<ImportedOrder> {
  const {packed, invoiceFile} = held.marketplace.writeBack ?? {};
  const hasShipped = held.status !== 'confirmed';
  const order =
    hasShipped && (packed?.state ?? 'done') === 'done'
      ? askToPack(context, held)
      : held;
  const invoice = await invoiceOf(context, order);
  return invoice &&
    hasStandingEDocument(invoice) &&
    invoiceFile?.invoiceId !== invoice.id
    ? askToSendInvoice(context, order, invoice)
    : order;
}

/** What a fresh report says of a write-back. `moot`: the order has gone past the point of it. */
export function writeBackStanding(
  kind: WriteBackKind,
  {lines = []}: WriteBack,
  report: ReportedOrder,
): 'due' | 'there' | 'moot' {
  if (!('lines' in report)) {
    return kind === 'unsupplied' && report.state === 'cancelled'
      ? 'there'
      : 'moot';
  }
  const isThere = {
    unsupplied: linesStillOn(report, lines).length === 0,
    packed: report.packed,
    invoiceNumber: report.hasInvoiceNumber,
    invoiceFile: report.invoiceFile === 'held',
  }[kind];
  if (isThere) {
    return 'there';
  }
  return report.state === 'open' || kind === 'invoiceFile' ? 'due' : 'moot';
}

type MissingLines = NonNullable<WriteBack['lines']>;

function linesStillOn(report: SaleReport, lines: MissingLines): MissingLines {
  return lines.filter(({externalId}) =>
    report.lines.some(line => line.externalId === externalId),
  );
}

export function followWriteBacks(
  context: RuleContext,
  held: ImportedOrder,
  report: SaleReport,
): ImportedOrder {
  const {unsupplied, invoiceFile} = held.marketplace.writeBack ?? {};
  const order = unsupplied?.lines
    ? setWriteBack(context, held, 'unsupplied', {
        ...unsupplied,
        lines: linesStillOn(report, unsupplied.lines),
      })
    : held;
  if (invoiceFile?.state !== 'done' || report.invoiceFile !== 'rejected') {
    return order;
  }
  const name = MARKETPLACE_NAMES[order.channel];
  const problem = {
    en: `${name} rejected the invoice. See why in its seller panel, remove it there, then send again`,
    tr: `${name} faturayı reddetti. Nedenine satıcı panelinden bakın; faturayı oradan kaldırıp yeniden gönderin`,
  };
  return setWriteBack(context, order, 'invoiceFile', {
    ...invoiceFile,
    state: 'failed',
    problem,
  });
}

export const requestWriteBack = defineCommand({
  summary:
    "Tell the marketplace of an order's packing or invoice, or try again. With `byHand`, leave a failed one to the seller panel",
  method: 'POST',
  path: '/orders/:id/write-back',
  collection: 'orders',
  permissions: ['salesOrders'],
  schema: field.shape({
    ...actionFields,
    what: field.choice(WRITE_BACK_KINDS).required(),
    byHand: field.flag(),
  }),
  needsConnection: always,
  async run(context, {what: kind, byHand, ...target}): Promise<Order> {
    const order = await openImported(context, target);
    const task = order.marketplace.writeBack?.[kind];
    const isInvoice = kind === 'invoiceNumber' || kind === 'invoiceFile';
    if (isInvoice) {
      demand(context.actor.role, 'salesInvoices');
    }
    if (byHand) {
      if (task?.state !== 'failed') {
        return order;
      }
      if (kind === 'unsupplied') {
        // The order still reserves them, and a cancellation in the panel holds them anew.
        await releaseHolds(context, {
          marketplace: order.channel,
          cause: kind,
          order: order.externalId as string,
        });
      }
      return setWriteBack(context, order, kind, {
        state: 'byHand',
        invoiceId: task.invoiceId,
      });
    }
    await demandWriteBack(context, order);
    const isCurrent =
      task && (!isInvoice || task.invoiceId === order.invoiceId);
    if (isCurrent && task.state === 'failed') {
      return setWriteBack(context, order, kind, {
        ...omit(task, ['problem']),
        state: 'pending',
      });
    }
    if (!isInvoice) {
      return kind === 'packed' ? askToPack(context, order) : order;
    }
    const invoice = await invoiceOf(context, order);
    if (!invoice || !canGoToMarketplace(invoice)) {
      throw wrongState({
        en: 'The order has no issued invoice, or its e-invoice has not gone through',
        tr: 'Siparişin kesilmiş faturası yok ya da e-faturası henüz tamamlanmadı',
      });
    }
    return isCurrent && task.state !== 'byHand'
      ? order
      : askToSendInvoice(context, order, invoice);
  },
});
