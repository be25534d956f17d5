// What the screens may offer to bring back.
import {compact} from 'es-toolkit';
import type {RecordReader, Role} from '../core';
import {
  documentLines,
  invoiceActions,
  type Invoice,
  type InvoiceLine,
} from '../invoices';
import {orderActions, type Order} from '../orders';
import type {Returnable} from './picks';
import {standingReturns} from './return';
import {uncreditedOf} from './return-credit';

export async function issuedInvoiceOf(
  records: RecordReader,
  {invoiceId}: Order,
): Promise<Invoice | undefined> {
  const [invoice] = await records.get('invoices', compact([invoiceId]));
  return invoice?.status === 'draft' ? undefined : invoice;
}

/** `invoice` is the order's live one. A draft has to be cancelled, which takes the same role as a credit. */
export function mayReturn(
  order: Order,
  invoice: Invoice | undefined,
  role: Role,
): boolean {
  return invoice
    ? invoiceActions(invoice, role).length > 0
    : orderActions(order, role).includes('takeBack');
}

export function takesExchanges({kind, channel}: Order): boolean {
  return kind === 'sales' && channel === 'direct';
}

export interface ReturnableLine extends InvoiceLine {
  left: Returnable;
}

export async function returnableLines(
  records: RecordReader,
  order: Order,
): Promise<ReturnableLine[]> {
  const invoice = await issuedInvoiceOf(records, order);
  const lines = invoice?.lines ?? (await documentLines(records, order));
  const left = uncreditedOf(
    {...order, lines},
    invoice?.hasReturns ? await standingReturns(records, invoice.id) : [],
  );
  return lines.map(line => ({...line, left: left.get(line.id) as Returnable}));
}
