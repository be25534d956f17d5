import {
  demand,
  expectVersion,
  load,
  may,
  wrongState,
  type Permission,
  type Role,
  type RuleContext,
  type Wording,
} from '../core';
import {ORDER_KIND_RULES} from '../orders';
import {
  eInvoiceCancelObstacle,
  isBeingCancelled,
} from './e-document-cancelling';
import type {Invoice, InvoiceStatus} from './invoice';
import {ownPaymentsOf} from './paid-amount';

export const INVOICE_PERMISSIONS: Permission[] = ['salesInvoices', 'purchases'];

export type InvoiceAction =
  'issue' | 'pay' | 'voidPayment' | 'return' | 'cancel';

/** What each state allows, with its next step first. */
const ACTIONS: Record<InvoiceStatus, InvoiceAction[]> = {
  draft: ['issue', 'cancel'],
  issued: ['pay', 'voidPayment', 'return', 'cancel'],
  partially_paid: ['pay', 'voidPayment', 'return', 'cancel'],
  // A payment passes here, to be refused as an overpayment.
  paid: ['pay', 'voidPayment', 'return', 'cancel'],
  cancelled: [],
};

const STATUS_WORDS: Record<InvoiceStatus, Wording> = {
  draft: {en: 'is a draft', tr: 'taslak olduğu'},
  issued: {en: 'is issued', tr: 'kesildiği'},
  partially_paid: {en: 'is partly paid', tr: 'kısmen ödendiği'},
  paid: {en: 'is paid', tr: 'ödendiği'},
  cancelled: {en: 'is cancelled', tr: 'iptal edildiği'},
};

function cancelObstacle(invoice: Invoice): Wording | null {
  if (invoice.hasReturns) {
    return {
      en: 'Cancel its returns before cancelling the invoice',
      tr: 'Faturayı iptal etmeden önce iadelerini iptal edin',
    };
  }
  if (ownPaymentsOf(invoice).length > 0) {
    return {
      en: 'Void its payments before cancelling the invoice',
      tr: 'Faturayı iptal etmeden önce ödemelerini iptal edin',
    };
  }
  return eInvoiceCancelObstacle(invoice);
}

/** Why the invoice cannot take the action now; null if it can. */
export function invoiceObstacle(
  invoice: Invoice,
  action: InvoiceAction,
): Wording | null {
  if (!ACTIONS[invoice.status].includes(action)) {
    const words = STATUS_WORDS[invoice.status];
    return {
      en: `This cannot be done, because the invoice ${words.en}`,
      tr: `Fatura ${words.tr} için bu işlem yapılamaz`,
    };
  }
  if ((action === 'pay' || action === 'return') && isBeingCancelled(invoice)) {
    return {
      en: 'The invoice is being cancelled at the e-invoice provider',
      tr: 'Faturanın entegratördeki iptali sürüyor',
    };
  }
  return action === 'cancel' ? cancelObstacle(invoice) : null;
}

/** What the state and role offer; `invoiceObstacle` may still hold one back. */
export function invoiceActions(invoice: Invoice, role: Role): InvoiceAction[] {
  return may(role, ORDER_KIND_RULES[invoice.kind].invoicePermission)
    ? ACTIONS[invoice.status].filter(
        action => action !== 'pay' || invoice.status !== 'paid',
      )
    : [];
}

/** Loads an invoice for an action that its role, version and state must allow. */
export async function openInvoice(
  context: RuleContext,
  target: {id: string; baseVersion?: number},
  action: InvoiceAction,
): Promise<Invoice> {
  const invoice = await load(context.records, 'invoices', target.id);
  demand(context.actor.role, ORDER_KIND_RULES[invoice.kind].invoicePermission);
  expectVersion(invoice, target.baseVersion);
  const obstacle = invoiceObstacle(invoice, action);
  if (obstacle) {
    throw wrongState(obstacle);
  }
  return invoice;
}
