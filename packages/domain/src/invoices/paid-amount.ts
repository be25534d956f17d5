import {
  exact,
  revise,
  sumOf,
  toAmount,
  wrongState,
  type Decimal,
  type RuleContext,
  type Wording,
} from '../core';
import type {Invoice, InvoiceStatus, Payment} from './invoice';

export const ALREADY_VOIDED: Wording = {
  en: 'This payment is already voided',
  tr: 'Bu ödeme zaten iptal edilmiş',
};

/** Voiding one part would leave a payout that no longer adds up. */
export function refusePartOfPayout({payoutId}: {payoutId?: string}): void {
  if (payoutId) {
    throw wrongState({
      en: 'This is part of a marketplace’s payout. Void that instead',
      tr: 'Bu tutar bir pazaryeri hakedişinin parçası. Hakedişi iptal edin',
    });
  }
}

export function statusAfterPaying(
  grandTotal: Decimal,
  paidAmount: Decimal,
): InvoiceStatus {
  if (exact(paidAmount).gte(grandTotal)) {
    return 'paid';
  }
  return exact(paidAmount).gt(0) ? 'partially_paid' : 'issued';
}

/** The standing payments that were made on the invoice itself, and are no share of anything. */
export function ownPaymentsOf({payments}: Invoice): Payment[] {
  return payments.filter(payment => !payment.voidedAt && !payment.sourceId);
}

export function voidingTrace({
  now,
  actor,
}: RuleContext): Pick<Payment, 'voidedAt' | 'voidedBy'> {
  return {voidedAt: now, voidedBy: actor.name};
}

/** Stores an issued invoice with these payments, and the figures that follow from them. */
export function withPayments(
  context: RuleContext,
  invoice: Invoice,
  payments: Payment[],
): Invoice {
  const standing = payments.filter(payment => !payment.voidedAt);
  const paidAmount = toAmount(sumOf(standing.map(payment => payment.amount)));
  const status = statusAfterPaying(invoice.grandTotal, paidAmount);
  return context.records.put(
    'invoices',
    revise(context, invoice, {payments, paidAmount, status}),
  );
}
