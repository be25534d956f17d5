// Whether credit is kept for an order follows from that order as it stands, so no order command has to free it.
import {compact, sortBy} from 'es-toolkit';
import {
  load,
  sumOf,
  toAmount,
  type Decimal,
  type RecordReader,
  type RuleContext,
} from '../core';
import {openAmountOf, type Invoice} from '../invoices/invoice';
import type {Order} from '../orders';
import {sharingDeposit} from '../orders/backorders';
import {unappliedSum, type AccountEntry} from './account-entry';
import {creditKey, readUpTo, sidePrefix, type AccountSide} from './open-items';
import {settle} from './shares';

/** An order with its backorders and their live invoices, as far as they are this contact's. */
export async function saleOf(
  records: RecordReader,
  contactId: string,
  orderId: string,
): Promise<{orders: Order[]; invoices: Invoice[]}> {
  const [order] = await records.get('orders', [orderId]);
  const chain = order ? await sharingDeposit(records, order) : [];
  const orders = chain.filter(each => each.contactId === contactId);
  const invoiceIds = compact(orders.map(each => each.invoiceId));
  return {orders, invoices: await records.get('invoices', invoiceIds)};
}

/** A deposit is kept until its order and backorders are all cancelled or on issued invoices. */
async function isKeptForOrder(
  records: RecordReader,
  {contactId, orderId}: AccountEntry,
): Promise<boolean> {
  if (!orderId) {
    return false;
  }
  const {orders, invoices} = await saleOf(records, contactId, orderId);
  return (
    orders.some(
      ({status}) => status !== 'invoiced' && status !== 'cancelled',
    ) || invoices.some(({status}) => status === 'draft')
  );
}

/** Those of one contact's credits that any of its invoices may use. The walk-in customer has none. */
export async function freeAmong(
  records: RecordReader,
  credits: AccountEntry[],
): Promise<AccountEntry[]> {
  const [contact] = await records.get(
    'contacts',
    credits.slice(0, 1).map(credit => credit.contactId),
  );
  const free: AccountEntry[] = [];
  for (const credit of contact?.walkIn ? [] : credits) {
    if (!(await isKeptForOrder(records, credit))) {
      free.push(credit);
    }
  }
  return free;
}

/** A side's credit, free or not, oldest first. */
export function creditOf(
  records: RecordReader,
  side: AccountSide,
  limit?: number,
): Promise<AccountEntry[]> {
  return records.startingWith(
    'accountEntries',
    'creditKey',
    sidePrefix(side),
    limit,
  );
}

/** A side's free credit, oldest first: at least as much as the amount, if there is that much. */
export function freeCreditUpTo(
  records: RecordReader,
  side: AccountSide,
  amount: Decimal,
): Promise<AccountEntry[]> {
  return readUpTo(
    amount,
    limit => creditOf(records, side, limit),
    found => freeAmong(records, found),
    credit => credit.unappliedAmount,
  );
}

/** What is left of the deposits on an order and its backorders, oldest first. */
export async function depositsOf(
  records: RecordReader,
  contactId: string,
  orderId: string,
): Promise<AccountEntry[]> {
  const [order] = await records.get('orders', [orderId]);
  const chain = order ? await sharingDeposit(records, order) : [{id: orderId}];
  const entries = await records.find(
    'accountEntries',
    'orderId',
    chain.map(each => each.id),
  );
  return sortBy(
    entries.filter(entry => entry.contactId === contactId && creditKey(entry)),
    [creditKey, 'id'],
  );
}

/** What is still to be paid for an order and those that share its deposit. Below 0, more was paid. */
export async function uncoveredByDeposits(
  records: RecordReader,
  {id, contactId}: Order,
): Promise<Decimal> {
  const {orders, invoices} = await saleOf(records, contactId, id);
  const owed = orders.map(({status, invoiceId, grandTotal}) => {
    const invoice = invoices.find(each => each.id === invoiceId);
    if (invoice && invoice.status !== 'draft') {
      return openAmountOf(invoice);
    }
    return status === 'cancelled' ? 0 : grandTotal;
  });
  const deposits = await depositsOf(records, contactId, id);
  return toAmount(sumOf(owed).minus(unappliedSum(deposits)));
}

/** Settles a stored invoice that has just been issued: by its order's deposit, then by free credit. */
export async function applyCreditTo(
  context: RuleContext,
  invoice: Invoice,
): Promise<Invoice> {
  const {records} = context;
  if ((await creditOf(records, invoice, 1)).length === 0) {
    return invoice;
  }
  const current = (): Promise<Invoice> => load(records, 'invoices', invoice.id);
  const {contactId, orderId} = invoice;
  settle(context, await depositsOf(records, contactId, orderId), [invoice]);
  const rest = await current();
  // A marketplace has collected its invoice in full, and pays it out so.
  if (invoice.channel !== 'direct') {
    return rest;
  }
  settle(context, await freeCreditUpTo(records, rest, openAmountOf(rest)), [
    rest,
  ]);
  return current();
}
