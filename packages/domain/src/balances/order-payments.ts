import {sortBy} from 'es-toolkit';
import {exact, sumOf, toAmount, type Decimal, type RecordReader} from '../core';
import {openAmountOf} from '../invoices/invoice';
import type {Order} from '../orders';
import {stillOwed, unappliedSum, type AccountEntry} from './account-entry';
import {saleOf} from './credit';

export interface OrderPayments {
  /** The standing deposits and refunds of the order and its backorders, oldest first. */
  entries: AccountEntry[];
  /** What no invoice has taken of those deposits. */
  unapplied: Decimal;
  paid: Decimal;
  left: Decimal;
}

/** A marketplace has taken the money for its own orders. */
export function takesDeposit({status, channel}: Order): boolean {
  return (
    channel === 'direct' && status !== 'invoiced' && status !== 'cancelled'
  );
}

/** What is paid on an order and what is left: by its invoice once that is issued, and until then by its deposits. */
export async function orderPayments(
  records: RecordReader,
  {id, contactId, grandTotal, status}: Order,
): Promise<OrderPayments> {
  const {orders, invoices} = await saleOf(records, contactId, id);
  const ids = orders.map(order => order.id);
  const entries = sortBy(await records.find('accountEntries', 'orderId', ids), [
    'date',
    'id',
  ]).filter(entry => entry.contactId === contactId && !entry.voidedAt);
  const unapplied = unappliedSum(entries);
  const issued = invoices.filter(invoice => invoice.status !== 'draft');
  const own = issued.find(invoice => invoice.orderId === id);
  if (own || status === 'cancelled') {
    const paid = own?.paidAmount ?? toAmount(0);
    return {entries, unapplied, paid, left: own ? openAmountOf(own) : paid};
  }

  // One deposit serves all shipments, the earlier ones first.
  const waiting = orders.filter(
    order =>
      order.status !== 'cancelled' &&
      !issued.some(invoice => invoice.orderId === order.id),
  );
  const place = waiting.findIndex(order => order.id === id);
  const earlier = sumOf(waiting.slice(0, place).map(each => each.grandTotal));
  const reaching = stillOwed(unapplied, earlier);
  const left = stillOwed(grandTotal, reaching);
  const isLast = place === waiting.length - 1;
  const paid = isLast ? reaching : toAmount(exact(grandTotal).minus(left));
  return {entries, unapplied, paid, left};
}
