// A marketplace order's last steps in the warehouse, taken together.
import {shortageRefusal} from '../../catalog';
import {
  actionFields,
  always,
  defineCommand,
  field,
  load,
  wrongState,
  type RuleContext,
  type Wording,
} from '../../core';
import {createInvoice, issueInvoice, type Invoice} from '../../invoices';
import {
  demandOrderState,
  marketplaceObstacle,
  MARKETPLACE_NAMES,
  onHandShortages,
  orderObstacle,
  shipOrder,
  type Order,
} from '../../orders';
import {E_INVOICE_PROBLEMS, queueEInvoice} from '../e-invoice-states';
import {openImported, type ImportedOrder} from './order-goods';
import {writeBacksOf} from './write-back';

/** How many orders one pick list, or one file of labels, may hold. */
const MOST_PACKED_TOGETHER = 500;

export const orderIdsSchema = field.shape({
  ids: field
    .list(field.id().required(), MOST_PACKED_TOGETHER)
    .min(1, {en: 'Name at least one order', tr: 'En az bir sipariş belirtin'})
    .required(),
});

/** What is known to keep an order on the list of orders to pack. */
export function dispatchProblemOf(
  order: ImportedOrder,
  invoice?: Invoice,
): Wording | null {
  const {marketplace} = order;
  const failed = writeBacksOf(order).find(({state}) => state === 'failed');
  return (
    failed?.problem ??
    (invoice?.eProblem ? E_INVOICE_PROBLEMS[invoice.eProblem] : null) ??
    (order.status === 'confirmed' ? orderObstacle(order, 'ship') : null) ??
    (marketplace.isExport ? marketplaceObstacle(marketplace, 'invoice') : null)
  );
}

/** Without the word by which Trendyol marks its own contracts. */
export function carrierNameOf({
  marketplace,
}: ImportedOrder): string | undefined {
  return marketplace.carrier?.replace(/ Marketplace$/, '');
}

export function cargoBarcodesOf({marketplace}: ImportedOrder): string[] {
  return (marketplace.parcels ?? []).flatMap(parcel => parcel.barcode ?? []);
}

export interface LabelReadiness {
  /** The ids of the orders that have a cargo label. */
  ready: string[];
  left: Array<{id: string; reason: Wording}>;
}

/** No parcel is announced or labelled for an order that cannot ship. */
export function canBePacked(order: Order): boolean {
  return order.status === 'confirmed'
    ? !orderObstacle(order, 'ship')
    : order.status !== 'cancelled';
}

export function awaitsLabel(order: ImportedOrder): boolean {
  return order.marketplace.state === 'open' && canBePacked(order);
}

export function isLateToShip(order: ImportedOrder, nowMs: number): boolean {
  return (
    order.status === 'confirmed' &&
    Date.parse(order.marketplace.shipBy ?? '') < nowMs
  );
}

/** Why the order has no cargo label; null if it has. */
export function labelObstacle(order: ImportedOrder): Wording | null {
  const {marketplace} = order;
  const name = MARKETPLACE_NAMES[order.channel];
  if (!canBePacked(order)) {
    return orderObstacle(order, 'ship');
  }
  if (marketplace.isExport) {
    return {
      en: `It goes abroad. Print its label in ${name}’s seller panel`,
      tr: `Yurt dışına gidiyor. Etiketini ${name} satıcı panelinden yazdırın`,
    };
  }
  if (cargoBarcodesOf(order).length > 0) {
    return null;
  }
  const packing = marketplace.writeBack?.packed;
  return (
    packing?.problem ??
    (packing || marketplace.packed
      ? {
          en: `${name} has not given its cargo barcode yet. Try again shortly`,
          tr: `${name} kargo barkodunu henüz vermedi. Birazdan yeniden deneyin`,
        }
      : {
          en: `It has no cargo barcode until it is packed in ${name}’s seller panel`,
          tr: `${name} satıcı panelinde paketlenene kadar kargo barkodu oluşmaz`,
        })
  );
}

/** Importing accepts any shortage, but nobody has agreed to send a parcel of goods that are not there. */
async function shipFromStock(
  context: RuleContext,
  order: Order,
): Promise<void> {
  demandOrderState(order, 'ship');
  const lacking = await onHandShortages(context, order.lines, undefined);
  if (lacking.length > 0) {
    throw await shortageRefusal(context, lacking, false);
  }
  await shipOrder.run(context, {id: order.id});
}

async function issuedInvoiceOf(
  context: RuleContext,
  order: Order,
): Promise<Invoice> {
  if (!order.invoiceId) {
    return createInvoice.run(context, {orderId: order.id, issue: true});
  }
  const invoice = await load(context.records, 'invoices', order.invoiceId);
  return invoice.status === 'draft'
    ? issueInvoice.run(context, {id: invoice.id})
    : invoice;
}

export async function dispatch(
  context: RuleContext,
  input: {id: string; baseVersion?: number; sendEInvoice?: boolean},
  hasGateway: boolean,
): Promise<Order> {
  const order = await openImported(context, input);
  const {flag, state, replacementFor} = order.marketplace;
  if (
    order.status !== 'cancelled' &&
    (flag || state === 'cancelled' || state === 'split')
  ) {
    throw wrongState({
      en: 'It has changed on the marketplace. Open the order first',
      tr: 'Sipariş pazaryerinde değişti. Önce siparişi açıp inceleyin',
    });
  }
  if (order.status === 'confirmed') {
    await shipFromStock(context, order);
  }
  if (!replacementFor) {
    const {id} = await issuedInvoiceOf(context, order);
    if (input.sendEInvoice) {
      await queueEInvoice(context, {id}, hasGateway);
    }
  }
  return load(context.records, 'orders', order.id);
}

export const dispatchOrder = defineCommand({
  summary:
    'Ship a marketplace order, issue its invoice and, with `sendEInvoice`, queue that: all the steps that are left, or none',
  method: 'POST',
  path: '/orders/:id/dispatch',
  collection: 'orders',
  permissions: ['salesInvoices'],
  schema: field.shape({...actionFields, sendEInvoice: field.flag()}),
  needsConnection: always,
  run: (context, input): Promise<Order> => dispatch(context, input, true),
});
