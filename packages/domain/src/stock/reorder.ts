// What to buy, from what is left, what is on its way and how fast it sells.
import Big from 'big.js';
import {chunk, groupBy} from 'es-toolkit';
import {availableQty, isLive, itemName, type Item, type Unit} from '../catalog';
import {convertPrice, exact, field, toQuantity, type Decimal} from '../core';
import {
  goodsAmountOf,
  listPriceOf,
  MOST_LINES,
  PLAIN_TERMS,
  readQuantity,
  type OrderLineInput,
  type Order,
  type OrderLine,
} from '../orders';

/** Sales of this many days, today included, tell how fast a variant sells. */
export const SELLING_DAYS = 30;
export const USUAL_COVER_DAYS = 30;

export const reorderSchema = field.shape({
  /** How many days of sales the goods should last. */
  days: field.wholeNumber(1, 365),
  category: field.text().nullable(),
  brand: field.text().nullable(),
});

/** From whom a variant was last ordered, and on what terms, without VAT. */
export interface LastPurchase extends Pick<
  OrderLine,
  'unitPrice' | 'discountPct'
> {
  supplierId: string | null;
}

export interface RecentTrade {
  soldQty: Decimal;
  /** On draft purchase orders, so that reordering twice does not buy twice. */
  draftQty: Decimal;
}

export interface ReorderLine extends LastPurchase, RecentTrade {
  variantId: string;
  name: string;
  unit: Unit;
  availableQty: Decimal;
  incomingQty: Decimal;
  /** What to order. */
  qty: Decimal;
}

export interface ReorderList {
  items: ReorderLine[];
}

export function lastPurchaseOf(order: Order, line: OrderLine): LastPurchase {
  return {
    supplierId: order.contactId,
    unitPrice: convertPrice(line.unitPrice, line.vatRate, order, PLAIN_TERMS),
    discountPct: line.discountPct,
  };
}

/**
 * A variant is due when, with all that is on its way, it is low or would run out within `days`.
 * It then gets those days' sales on top of its reorder level.
 */
export function reorderQty(
  item: Item,
  {soldQty, draftQty}: RecentTrade,
  days: number,
): Decimal {
  const {variant, product} = item;
  const level = exact(product.reorderLevel);
  const coming = exact(availableQty(variant))
    .plus(variant.incomingQty)
    .plus(draftQty);
  const selling = exact(soldQty).times(days).div(SELLING_DAYS);
  // Without a level, every empty shelf is low. That alone is no reason to buy.
  const isLow = level.gt(0) && coming.lte(level);
  if (!isLive(item) || !(isLow || coming.lt(selling))) {
    return '0';
  }
  const qty = level.plus(selling).minus(coming).round(0, Big.roundUp);
  return toQuantity(isLow && coming.plus(qty).eq(level) ? qty.plus(1) : qty);
}

export function reorderLineOf(
  item: Item,
  trade: RecentTrade,
  days: number,
  last: LastPurchase = {
    supplierId: null,
    unitPrice: listPriceOf(item, {kind: 'purchase', pricesIncludeVat: false}),
    discountPct: 0,
  },
): ReorderLine {
  const {variant, product} = item;
  return {
    variantId: variant.id,
    name: itemName(item),
    unit: product.unit,
    availableQty: availableQty(variant),
    incomingQty: variant.incomingQty,
    ...trade,
    ...last,
    qty: reorderQty(item, trade, days),
  };
}

export interface ReorderPlan {
  drafts: Array<{contactId: string; lines: OrderLineInput[]}>;
  lineCount: number;
  net: Decimal;
  /** How many wanted lines are left out. */
  withoutSupplier: number;
  /** The first line whose typed quantity is none. */
  faulty: ReorderLine | undefined;
}

/** The orders that the lines make, with `typed` quantities, by variant id, in place of those suggested. */
export function planReorder(
  suggested: readonly ReorderLine[],
  typed: Readonly<Record<string, string>>,
): ReorderPlan {
  const read = suggested.map(line => {
    const text = typed[line.variantId];
    return {...line, ...(text !== undefined && readQuantity(text, line.unit))};
  });
  const wanted = read.filter(line => line.qty !== '0');
  const ordered = wanted.filter(line => line.supplierId);
  const bySupplier = groupBy(ordered, line => line.supplierId ?? '');
  return {
    drafts: Object.entries(bySupplier).flatMap(([contactId, own]) =>
      chunk(own, MOST_LINES).map(lines => ({
        contactId,
        lines: lines.map(({variantId, qty, unitPrice, discountPct}) => ({
          variantId,
          qty,
          unitPrice,
          discountPct,
        })),
      })),
    ),
    lineCount: ordered.length,
    net: goodsAmountOf(
      ordered.map(line => ({...line, type: 'goods', vatRate: 0})),
    ),
    withoutSupplier: wanted.length - ordered.length,
    faulty: read.find(line => line.fault),
  };
}
