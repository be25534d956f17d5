import type {Workspace} from '../accounts';
import {orderPayments, type OrderPayments} from '../balances';
import {load, type RecordReader} from '../core';
import {
  companyOf,
  documentLines,
  partyOf,
  type InvoiceLine,
  type Party,
} from '../invoices';
import type {Order} from '../orders';

/** All that an order's PDFs show, in today's wording: unlike an invoice, it freezes none. */
export interface OrderSource {
  order: Order;
  workspace: Workspace;
  company: Party;
  party: Party;
  lines: InvoiceLine[];
  payments: Pick<OrderPayments, 'paid' | 'left'>;
  /** On a backorder: the number of the order that the customer placed. */
  firstNumber: string | null;
  /** The backorder that holds what has not gone out yet. */
  toFollow: {number: string | null; lines: InvoiceLine[]} | null;
}

/** A backorder may ship in part too, so these links form a chain. */
async function endOfChain(
  records: RecordReader,
  order: Order,
  link: 'backorderOf' | 'backorderId',
): Promise<Order | undefined> {
  let end: Order | undefined;
  for (let id = order[link]; id; id = end?.[link] ?? null) {
    [end] = await records.get('orders', [id]);
  }
  return end;
}

export async function orderSource(
  records: RecordReader,
  order: Order,
): Promise<OrderSource> {
  const workspace = await load(records, 'workspaces', order.workspaceId);
  const first = await endOfChain(records, order, 'backorderOf');
  const last = await endOfChain(records, order, 'backorderId');
  const {paid, left} = await orderPayments(records, order);
  return {
    order,
    payments: {paid, left},
    workspace,
    company: await companyOf(records, workspace),
    party: partyOf(await load(records, 'contacts', order.contactId)),
    lines: await documentLines(records, order),
    firstNumber: first?.number ?? null,
    toFollow:
      last?.status === 'confirmed'
        ? {number: last.number, lines: await documentLines(records, last)}
        : null,
  };
}
