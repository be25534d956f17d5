import {
  exact,
  sumOf,
  toAmount,
  type CalendarDate,
  type Decimal,
  type DecimalSource,
  type Instant,
  type Versioned,
} from '../core';
import type {AccountPaymentMethod} from '../invoices/invoice';
import type {OrderKind} from '../orders/order';

export type AccountEntryType = 'payment' | 'refund' | 'opening' | 'return';

/** The part of a credit that settles one open item. */
export interface Share {
  /** An invoice, or else another entry. */
  itemId: string;
  type: 'invoice' | AccountEntryType;
  number: string | null;
  amount: Decimal;
}

/**
 * What moves a contact's balance, besides invoices and the payments made on them.
 * Payments, returns and opening balances below 0 are credit. Refunds and opening
 * balances above 0 are items, which credit settles as it does invoices.
 */
export interface AccountEntry extends Versioned {
  type: AccountEntryType;
  contactId: string;
  kind: OrderKind;
  /** Only an opening balance can be below 0. */
  amount: Decimal;
  date: CalendarDate;
  /** Null on an opening balance and a return. */
  method: AccountPaymentMethod | null;
  /** A transfer's or cheque's number, or the return's. */
  reference: string | null;
  /** When a cheque can be cashed. */
  dueDate: CalendarDate | null;
  /** The order for which its credit is kept. */
  orderId: string | null;
  /** Of a credit: what it settles, and what is left of it. */
  shares: Share[];
  unappliedAmount: Decimal;
  /** Of an item: the credit that settles it, and what is left open. */
  settledBy: Array<{sourceId: string; amount: Decimal}>;
  openAmount: Decimal;
  /** On a refund: the marketplace's payout that it was taken from. */
  payoutId?: string;
  recordedBy: string;
  /** A voided entry is kept, and no longer counts. */
  voidedAt: Instant | null;
  voidedBy: string | null;
}

export function isCredit({
  type,
  amount,
}: Pick<AccountEntry, 'type' | 'amount'>): boolean {
  return type === 'opening' ? exact(amount).lt(0) : type !== 'refund';
}

/** Money changed hands, so it has a receipt and can be voided. */
export function isMoney({type}: Pick<AccountEntry, 'type'>): boolean {
  return type === 'payment' || type === 'refund';
}

/** What is owed on one side, signed like the balance: above 0 the contact owes us. */
export function signedFor(kind: OrderKind, owed: DecimalSource): Decimal {
  return toAmount(kind === 'sales' ? owed : exact(0).minus(owed));
}

/** By how much the entry moves the balance. */
export function balanceEffectOf(entry: AccountEntry): Decimal {
  const size = exact(entry.voidedAt ? 0 : entry.amount).abs();
  return signedFor(entry.kind, isCredit(entry) ? exact(0).minus(size) : size);
}

/** The entry with the two figures that follow from its amount and shares. */
export function withRest(entry: AccountEntry): AccountEntry {
  const used = sumOf(
    [...entry.shares, ...entry.settledBy].map(share => share.amount),
  );
  const rest = toAmount(
    entry.voidedAt ? 0 : exact(entry.amount).abs().minus(used),
  );
  return isCredit(entry)
    ? {...entry, unappliedAmount: rest, openAmount: toAmount(0)}
    : {...entry, unappliedAmount: toAmount(0), openAmount: rest};
}

export function unappliedSum(sources: AccountEntry[]): Decimal {
  return toAmount(sumOf(sources.map(source => source.unappliedAmount)));
}

export function sizeOfAmount(amount: Decimal): Decimal {
  return toAmount(exact(amount).abs());
}

/** An amount less what covers it, and never below 0. */
export function stillOwed(
  amount: DecimalSource,
  covered: DecimalSource,
): Decimal {
  const rest = exact(amount).minus(covered);
  return toAmount(rest.gt(0) ? rest : 0);
}
