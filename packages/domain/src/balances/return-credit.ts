// A return's money. Its entry has the return's own id.
import {load, type CalendarDate, type Decimal, type RuleContext} from '../core';
import type {AccountEntry} from './account-entry';
import {inSettlingOrder} from './open-items';
import {insertEntry, settle, voidEntry} from './shares';

export interface ReturnCredit {
  id: string;
  number: string | null;
  invoiceId: string;
  date: CalendarDate;
  grandTotal: Decimal;
}

/** Settles the return's own invoice. The rest is the exchange order's deposit, or else the contact's credit. */
export async function creditReturn(
  context: RuleContext,
  {id, number, invoiceId, date, grandTotal}: ReturnCredit,
  exchangeOrderId?: string | null,
): Promise<AccountEntry> {
  const {records} = context;
  const invoice = await load(records, 'invoices', invoiceId);
  const {walkIn} = await load(records, 'contacts', invoice.contactId);
  const entry = await insertEntry(context, {
    id,
    type: 'return',
    contactId: invoice.contactId,
    kind: invoice.kind,
    amount: grandTotal,
    date,
    reference: number,
    orderId: exchangeOrderId ?? (walkIn ? invoice.orderId : null),
  });
  settle(context, [entry], inSettlingOrder([invoice]));
  return load(records, 'accountEntries', id);
}

/** Reopens all that the return settled. A refund of it stands, as an open item. */
export async function undoReturnCredit(
  context: RuleContext,
  returnId: string,
): Promise<AccountEntry> {
  const entry = await load(context.records, 'accountEntries', returnId);
  return voidEntry(context, entry);
}
