import {
  formatDate,
  fulfilledOn,
  isGoods,
  type Language,
  type OrderSource,
} from '@erp/domain';
import type {Printout} from './printout';
import {
  knownFacts,
  paidAndLeft,
  pricedParts,
  unpricedParts,
  unpricedRows,
} from './printout-parts';
import {TEXTS} from './texts';

export function orderPrintout(
  source: OrderSource,
  language: Language,
): Printout {
  const t = TEXTS[language];
  const {order, workspace, lines} = source;
  const isSale = order.kind === 'sales';
  const isDraft = order.status === 'draft';
  const salesTitle = isDraft ? t.quotation : t.confirmation;
  const draftStamp = isDraft && !isSale ? t.draft : null;
  const {currency} = workspace;
  const priced = pricedParts({...order, lines, currency}, language);
  return {
    ...unpricedParts(source, language),
    ...priced,
    totals: [
      ...priced.totals,
      ...paidAndLeft(source.payments, currency, language),
    ],
    fileName: `${order.number}`,
    title: isSale ? salesTitle : t.purchaseOrder,
    number: order.number,
    stamp: order.status === 'cancelled' ? t.cancelled : draftStamp,
    partyHeading: isSale ? t.customer : t.supplier,
    facts: knownFacts([
      [t.date, formatDate(order.date, language)],
      [t.restOf, source.firstNumber],
      [t.marketplaceNumber, order.marketplace?.orderNumber],
    ]),
    notes: order.note ? [{heading: t.note, text: order.note}] : [],
  };
}

export function deliveryNotePrintout(
  source: OrderSource,
  language: Language,
): Printout {
  const t = TEXTS[language];
  const {order, workspace, toFollow} = source;
  const isSale = order.kind === 'sales';
  const {status} = order;
  const fulfilled = fulfilledOn(order, workspace.timeZone);
  return {
    ...unpricedParts(
      {...source, lines: source.lines.filter(isGoods)},
      language,
    ),
    fileName: `${order.number}-delivery-note`,
    title: t.deliveryNote,
    number: order.number,
    stamp: status === 'draft' || status === 'cancelled' ? t[status] : null,
    partyHeading: isSale ? t.deliverTo : t.supplier,
    facts: knownFacts([
      [t.orderDate, formatDate(order.date, language)],
      [t.restOf, source.firstNumber],
      [
        isSale ? t.shippedOn : t.receivedOn,
        fulfilled && formatDate(fulfilled, language),
      ],
      [t.marketplaceNumber, order.marketplace?.orderNumber],
    ]),
    notes: order.note ? [{heading: t.note, text: order.note}] : [],
    toFollow: toFollow && {
      heading: `${t.toFollow} (${toFollow.number})`,
      rows: unpricedRows(toFollow.lines, language),
    },
    blanks: {lead: t.notWaybill, labels: t.deliveryBlanks},
  };
}
