// What is still to be settled. Its keys sort by due date, so a payment reads only what it pays.
import {sortBy} from 'es-toolkit';
import {
  exact,
  sumOf,
  toAmount,
  type CalendarDate,
  type Decimal,
  type Instant,
  type RecordReader,
} from '../core';
import {isBeingCancelled} from '../invoices/e-document-cancelling';
import {
  openAmountOf,
  UNPAID_INVOICE_STATUSES,
  type Invoice,
} from '../invoices/invoice';
import type {OrderKind} from '../orders/order';
import {signedFor, type AccountEntry, type Share} from './account-entry';

/** One side of a contact's account. Credit never crosses to the other. */
export interface AccountSide {
  contactId: string;
  kind: OrderKind;
}

/** An invoice, an opening balance above 0, or a refund. */
export type OpenItem = Invoice | AccountEntry;

export function isInvoice(item: OpenItem): item is Invoice {
  return 'grandTotal' in item;
}

export function openOn(item: OpenItem): Decimal {
  return isInvoice(item) ? openAmountOf(item) : item.openAmount;
}

export function dueDateOf(item: OpenItem): CalendarDate {
  return isInvoice(item) ? (item.dueDate ?? '') : item.date;
}

export function shareOf(item: OpenItem, amount: Decimal): Share {
  return isInvoice(item)
    ? {itemId: item.id, type: 'invoice', number: item.number, amount}
    : {itemId: item.id, type: item.type, number: item.reference, amount};
}

export function sidePrefix({contactId, kind}: AccountSide): string {
  return contactId + kind[0];
}

/** Digits alone follow the prefix, since every database collation sorts those alike. */
function datedKey(
  record: AccountSide & {createdAt: Instant},
  date: CalendarDate,
): string {
  return sidePrefix(record) + (date + record.createdAt).replace(/\D/g, '');
}

export function openKey(item: OpenItem): string | null {
  const isOpen = isInvoice(item)
    ? UNPAID_INVOICE_STATUSES.includes(item.status)
    : exact(item.openAmount).gt(0);
  return isOpen ? datedKey(item, dueDateOf(item)) : null;
}

export function creditKey(entry: AccountEntry): string | null {
  return exact(entry.unappliedAmount).gt(0)
    ? datedKey(entry, entry.date)
    : null;
}

function canBeSettled(item: OpenItem): boolean {
  return openKey(item) !== null && !(isInvoice(item) && isBeingCancelled(item));
}

function byDueDate(items: OpenItem[]): OpenItem[] {
  const keyed = items.map(item => ({item, key: openKey(item) + item.id}));
  return sortBy(keyed, ['key']).map(({item}) => item);
}

/** Those that can take a payment, earliest due first. */
export function inSettlingOrder(items: OpenItem[]): OpenItem[] {
  return byDueDate(items.filter(canBeSettled));
}

async function firstOpen(
  records: RecordReader,
  prefix: string,
  limit?: number,
): Promise<OpenItem[]> {
  return byDueDate([
    ...(await records.startingWith('invoices', 'openKey', prefix, limit)),
    ...(await records.startingWith('accountEntries', 'openKey', prefix, limit)),
  ]).slice(0, limit);
}

const FIRST_READ = 4;

/** Reads ever more of an ordered list, until its usable part adds up to the amount or it ends. */
export async function readUpTo<Each>(
  amount: Decimal,
  read: (limit: number) => Promise<Each[]>,
  usable: (found: Each[]) => Each[] | Promise<Each[]>,
  amountOf: (each: Each) => Decimal,
): Promise<Each[]> {
  for (let limit = FIRST_READ; ; limit *= FIRST_READ) {
    const found = await read(limit);
    const kept = await usable(found);
    if (found.length < limit || sumOf(kept.map(amountOf)).gte(amount)) {
      return kept;
    }
  }
}

/** A side's first open items, earliest due first. */
export async function openItemsOf(
  records: RecordReader,
  side: AccountSide,
  limit?: number,
): Promise<OpenItem[]> {
  const items = await firstOpen(records, sidePrefix(side), limit);
  return items.filter(canBeSettled);
}

/** At least those of a side's open items that the amount reaches, earliest due first. */
export function openItemsUpTo(
  records: RecordReader,
  side: AccountSide,
  amount: Decimal,
): Promise<OpenItem[]> {
  return readUpTo(
    amount,
    limit => firstOpen(records, sidePrefix(side), limit),
    found => found.filter(canBeSettled),
    openOn,
  );
}

/** How an amount is shared among items, in their order. */
export function planShares(
  amount: Decimal,
  items: Iterable<OpenItem>,
): Share[] {
  const shares: Share[] = [];
  let left = exact(amount);
  for (const item of items) {
    if (left.eq(0)) {
      break;
    }
    const open = exact(openOn(item));
    const part = left.lt(open) ? left : open;
    if (part.gt(0)) {
      shares.push(shareOf(item, toAmount(part)));
      left = left.minus(part);
    }
  }
  return shares;
}

/** Open items less credit, over both sides. Above 0 the contact owes us. */
export async function balanceOf(
  records: RecordReader,
  contactId: string,
): Promise<Decimal> {
  const items = await firstOpen(records, contactId);
  const credit = await records.startingWith(
    'accountEntries',
    'creditKey',
    contactId,
  );
  return toAmount(
    sumOf(items.map(item => signedFor(item.kind, openOn(item)))).minus(
      sumOf(credit.map(each => signedFor(each.kind, each.unappliedAmount))),
    ),
  );
}
