// Checking the parcels of many orders by scan.
import {codeKey, exact} from '../../core';
import {checkOff, type OrderLine, type Packed} from '../../orders';
import {cargoBarcodesOf} from './dispatch';
import type {ImportedOrder} from './order-goods';

export interface ParcelChecks {
  /** The order whose parcel is open on the table. */
  openId: string | null;
  /** What has been scanned of each line, by `checkKey`. */
  counts: Packed;
}

export const NO_CHECKS: ParcelChecks = {openId: null, counts: {}};

/** A count does not pass to a line that has changed since. */
const checkKey = ({id, variantId, qty}: OrderLine): string =>
  `${id} ${variantId} ${qty}`;

/** By line id. */
export function checkedOf(
  {lines}: ImportedOrder,
  {counts}: ParcelChecks,
): Packed {
  return Object.fromEntries(
    lines.map(line => [line.id, counts[checkKey(line)] ?? '0']),
  );
}

export function checkStateOf(
  {lines}: ImportedOrder,
  {counts}: ParcelChecks,
): 'unchecked' | 'begun' | 'checked' {
  if (lines.every(line => exact(counts[checkKey(line)] ?? 0).eq(line.qty))) {
    return 'checked';
  }
  return lines.some(line => checkKey(line) in counts) ? 'begun' : 'unchecked';
}

/** The order whose label, or either of whose numbers, was scanned or typed. */
export function orderWithLabel(
  orders: ImportedOrder[],
  code: string,
): ImportedOrder | undefined {
  return orders.find(order =>
    [
      ...cargoBarcodesOf(order),
      order.marketplace.orderNumber,
      order.number ?? '',
    ].some(each => codeKey(each) === codeKey(code)),
  );
}

export type ItemCheck =
  | {outcome: 'packed'; order: ImportedOrder; checks: ParcelChecks}
  | {outcome: 'notOnOrder' | 'complete'; order: ImportedOrder}
  | {outcome: 'unwanted'};

/** Counts a scanned unit for the open parcel or, with none open, for the first order that lacks one. */
export function checkItem(
  orders: ImportedOrder[],
  checks: ParcelChecks,
  variantId: string,
): ItemCheck {
  const tryOn = (
    order: ImportedOrder,
  ): ReturnType<typeof checkOff<OrderLine>> =>
    checkOff(order.lines, checkedOf(order, checks), variantId);
  const order =
    orders.find(({id}) => id === checks.openId) ??
    orders.find(each => tryOn(each).outcome === 'packed');
  if (!order) {
    return {outcome: 'unwanted'};
  }
  const result = tryOn(order);
  if (result.outcome !== 'packed') {
    return {outcome: result.outcome, order};
  }
  // Counts of orders that have left the list go with them.
  const live = new Set(orders.flatMap(({lines}) => lines.map(checkKey)));
  const counts = {
    ...Object.fromEntries(
      Object.entries(checks.counts).filter(([key]) => live.has(key)),
    ),
    [checkKey(result.line)]: result.qty,
  };
  const isFull = checkStateOf(order, {openId: null, counts}) === 'checked';
  return {
    outcome: 'packed',
    order,
    checks: {counts, openId: isFull ? null : order.id},
  };
}
