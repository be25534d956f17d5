import type {Unit} from '../catalog';
import {
  exact,
  sumOf,
  toAmount,
  type CalendarDate,
  type Decimal,
  type Instant,
  type Versioned,
} from '../core';
import type {Channel} from '../orders/marketplace-details';
import type {OrderKind} from '../orders/order';
import type {PricedLine, PriceTerms, Totals} from '../orders/totals';
import type {EDocument, EInvoiceProblem} from './e-document';

export const INVOICE_STATUSES = [
  'draft',
  'issued',
  'partially_paid',
  'paid',
  'cancelled',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const UNPAID_INVOICE_STATUSES: InvoiceStatus[] = [
  'issued',
  'partially_paid',
];

export type EInvoiceStatus =
  'none' | 'queued' | 'sent' | 'accepted' | 'rejected' | 'failed';

export const PAYMENT_METHODS = ['cash', 'bank', 'card', 'marketplace'] as const;
export const ACCOUNT_PAYMENT_METHODS = [...PAYMENT_METHODS, 'cheque'] as const;
export type AccountPaymentMethod = (typeof PAYMENT_METHODS)[number] | 'cheque';
/** The last two are shares of credit that was no money: a return, or an opening balance. */
export type PaymentMethod = AccountPaymentMethod | 'return' | 'opening';

export interface Payment {
  id: string;
  invoiceId: string;
  /** On a share: the account payment, return or opening balance that it is part of. */
  sourceId?: string;
  /** The marketplace's payout that made it. */
  payoutId?: string;
  amount: Decimal;
  date: CalendarDate;
  method: PaymentMethod;
  recordedBy: string;
  /** A voided payment stays on its invoice and no longer counts. */
  voidedAt: Instant | null;
  voidedBy: string | null;
}

export interface Party {
  name: string;
  taxNumber: string | null;
  taxOffice: string | null;
  address: string | null;
  district: string | null;
  city: string | null;
  email: string | null;
  phone: string | null;
  /** Only our own company's. */
  iban?: string;
}

export interface InvoiceLine extends PricedLine {
  id: string;
  variantId: string | null;
  description: string;
  sku: string | null;
  unit: Unit;
  lineNet: Decimal;
  lineVat: Decimal;
}

export interface Invoice extends Versioned, PriceTerms, Totals {
  kind: OrderKind;
  /** Null until it is issued. */
  number: string | null;
  /** On a purchase invoice: the number on the supplier's own document. */
  supplierNumber: string | null;
  orderId: string;
  orderNumber: string | null;
  channel: Channel;
  contactId: string;
  /** Our own details and the contact's, frozen on issue like the lines' texts. */
  company: Party;
  party: Party;
  currency: string;
  issueDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  lines: InvoiceLine[];
  payments: Payment[];
  paidAmount: Decimal;
  status: InvoiceStatus;
  /** Whether a return stands on it. */
  hasReturns?: boolean;
  eStatus: EInvoiceStatus;
  eUuid: string | null;
  eDocument: EDocument | null;
  eProblem: EInvoiceProblem | null;
  /** The provider's words on the problem, or ours in English. */
  eMessage: string | null;
}

/** What is still to be paid; nothing on a draft or a cancelled invoice. */
export function openAmountOf(invoice: Invoice): Decimal {
  return toAmount(
    UNPAID_INVOICE_STATUSES.includes(invoice.status)
      ? exact(invoice.grandTotal).minus(invoice.paidAmount)
      : 0,
  );
}

/** `paidAmount` includes what returns credited, which a document names apart. */
export function settlementOf(
  invoice: Invoice,
): Record<'paid' | 'returned' | 'left', Decimal> {
  const returned = sumOf(
    invoice.payments.flatMap(({method, voidedAt, amount}) =>
      method === 'return' && !voidedAt ? amount : [],
    ),
  );
  return {
    paid: toAmount(exact(invoice.paidAmount).minus(returned)),
    returned: toAmount(returned),
    left: openAmountOf(invoice),
  };
}

export function isOverdue(invoice: Invoice, today: CalendarDate): boolean {
  return (
    UNPAID_INVOICE_STATUSES.includes(invoice.status) &&
    (invoice.dueDate ?? today) < today
  );
}
