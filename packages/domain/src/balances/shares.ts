// A share is noted on its source and on its item. Only this file writes either, so the two always agree.
import {uniq} from 'es-toolkit';
import {
  firstVersion,
  load,
  revise,
  type Decimal,
  type RecordReader,
  type RuleContext,
} from '../core';
import type {Invoice, Payment} from '../invoices/invoice';
import {voidingTrace, withPayments} from '../invoices/paid-amount';
import {withRest, type AccountEntry} from './account-entry';
import {isInvoice, openKey, planShares, type OpenItem} from './open-items';

export type NewEntry = Pick<
  AccountEntry,
  'type' | 'contactId' | 'kind' | 'amount' | 'date'
> &
  Partial<
    Pick<AccountEntry, 'id' | 'method' | 'reference' | 'dueDate' | 'orderId'>
  >;

/** Stores an entry that settles nothing yet. */
export async function insertEntry(
  context: RuleContext,
  fields: NewEntry,
): Promise<AccountEntry> {
  return context.records.put(
    'accountEntries',
    withRest({
      ...(await firstVersion(context, 'accountEntries', fields.id)),
      type: fields.type,
      contactId: fields.contactId,
      kind: fields.kind,
      amount: fields.amount,
      date: fields.date,
      method: fields.method ?? null,
      reference: fields.reference ?? null,
      dueDate: fields.dueDate ?? null,
      orderId: fields.orderId ?? null,
      shares: [],
      unappliedAmount: '0.00',
      settledBy: [],
      openAmount: '0.00',
      recordedBy: context.actor.name,
      voidedAt: null,
      voidedBy: null,
    }),
  );
}

export function reviseEntry(
  context: RuleContext,
  entry: AccountEntry,
  edits: Partial<AccountEntry>,
): AccountEntry {
  return context.records.put(
    'accountEntries',
    withRest(revise(context, entry, edits)),
  );
}

/** The invoices and entries that have these ids. */
export async function itemsWithIds(
  records: RecordReader,
  ids: string[],
): Promise<OpenItem[]> {
  const invoices = await records.get('invoices', ids);
  const found = new Set(invoices.map(invoice => invoice.id));
  const others = ids.filter(id => !found.has(id));
  return [...invoices, ...(await records.get('accountEntries', others))];
}

function withShare(
  context: RuleContext,
  item: OpenItem,
  source: AccountEntry,
  amount: Decimal,
): OpenItem {
  if (!isInvoice(item)) {
    const settledBy = [...item.settledBy, {sourceId: source.id, amount}];
    return reviseEntry(context, item, {settledBy});
  }
  const payment: Payment = {
    id: context.newId(),
    invoiceId: item.id,
    sourceId: source.id,
    amount,
    date: source.date,
    method: source.method ?? (source.type === 'return' ? 'return' : 'opening'),
    recordedBy: source.recordedBy,
    voidedAt: null,
    voidedBy: null,
  };
  return withPayments(context, item, [...item.payments, payment]);
}

/** Spends what is left of the sources on the items, each in the order given. Both must be as they now stand. */
export function settle(
  context: RuleContext,
  sources: AccountEntry[],
  items: OpenItem[],
): void {
  const open = new Map(items.map(item => [item.id, item]));
  for (const source of sources) {
    const shares = planShares(source.unappliedAmount, open.values());
    for (const {itemId, amount} of shares) {
      const item = withShare(
        context,
        open.get(itemId) as OpenItem,
        source,
        amount,
      );
      if (openKey(item)) {
        open.set(itemId, item);
      } else {
        open.delete(itemId);
      }
    }
    if (shares.length > 0) {
      reviseEntry(context, source, {shares: [...source.shares, ...shares]});
    }
  }
}

export function sourceIdsOf(item: OpenItem): string[] {
  return uniq(
    isInvoice(item)
      ? item.payments.flatMap(({sourceId, voidedAt}) =>
          sourceId && !voidedAt ? sourceId : [],
        )
      : item.settledBy.map(share => share.sourceId),
  );
}

/** On an invoice they stay, as voided payments. */
function dropShares(
  context: RuleContext,
  item: OpenItem,
  sourceIds: string[],
): void {
  const isDropped = ({sourceId = ''}): boolean => sourceIds.includes(sourceId);
  if (isInvoice(item)) {
    const payments = item.payments.map(payment =>
      isDropped(payment) && !payment.voidedAt
        ? {...payment, ...voidingTrace(context)}
        : payment,
    );
    withPayments(context, item, payments);
  } else {
    const settledBy = item.settledBy.filter(share => !isDropped(share));
    reviseEntry(context, item, {settledBy});
  }
}

async function giveBack(context: RuleContext, item: OpenItem): Promise<void> {
  const sourceIds = sourceIdsOf(item);
  if (sourceIds.length === 0) {
    return;
  }
  for (const source of await context.records.get('accountEntries', sourceIds)) {
    const shares = source.shares.filter(share => share.itemId !== item.id);
    reviseEntry(context, source, {shares});
  }
  dropShares(context, item, sourceIds);
}

/** Gives an invoice's shares back to their sources. */
export async function unsettleInvoice(
  context: RuleContext,
  invoice: Invoice,
): Promise<Invoice> {
  await giveBack(context, context.records.put('invoices', invoice));
  return load(context.records, 'invoices', invoice.id);
}

/** Reopens what the entry settles, and gives back the credit that settles it. */
export async function unsettleEntry(
  context: RuleContext,
  entry: AccountEntry,
  edits: Partial<AccountEntry>,
): Promise<AccountEntry> {
  const itemIds = entry.shares.map(share => share.itemId);
  for (const item of await itemsWithIds(context.records, itemIds)) {
    dropShares(context, item, [entry.id]);
  }
  await giveBack(context, entry);
  return reviseEntry(context, entry, {...edits, shares: [], settledBy: []});
}

export function voidEntry(
  context: RuleContext,
  entry: AccountEntry,
): Promise<AccountEntry> {
  return unsettleEntry(context, entry, voidingTrace(context));
}
