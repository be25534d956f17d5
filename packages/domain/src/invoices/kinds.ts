import {billedOn, openKey} from '../balances';
import {kindOf, toCents} from '../core';
import {withPriceTerms} from '../orders';
import type {Invoice} from './invoice';
import {openAmountOf} from './invoice';
import {ownPaymentsOf} from './paid-amount';
import {supplierNumberKey} from './supplier-number';

/** The days on which the invoice and its own payments are in the statement, in order. */
function postingDates(invoice: Invoice): string[] {
  const billed = billedOn(invoice);
  return billed
    ? [billed, ...ownPaymentsOf(invoice).map(({date}) => date)].sort()
    : [];
}

/** By how much they move the balance together. */
function postedCents(invoice: Invoice): number {
  const owed = ownPaymentsOf(invoice).reduce(
    (rest, {amount}) => rest - toCents(amount),
    billedOn(invoice) ? toCents(invoice.grandTotal) : 0,
  );
  return invoice.kind === 'sales' ? owed : 0 - owed;
}

const accountIndexes = {
  by_open_key:
    '(workspace_id, open_key, id, kind, open_cents) where open_key is not null',
  by_posting:
    '(workspace_id, contact_id, last_posted_on, first_posted_on, posted_cents)',
};

export const invoices = kindOf<Invoice>()({
  route: '/invoices',
  onDevices: true,
  isPacked: true,
  isPast: ({status}) => status === 'paid' || status === 'cancelled',
  keys: {
    unbilledTo: ({kind, status, contactId}) =>
      kind === 'sales' && status === 'draft' ? contactId : null,
    supplierNumberKey,
    stuckEInvoice: ({channel, status, eStatus}) =>
      channel !== 'direct' &&
      status !== 'cancelled' &&
      (eStatus === 'failed' || eStatus === 'rejected')
        ? eStatus
        : null,
  },
  texts: {
    kind: invoice => invoice.kind,
    status: invoice => invoice.status,
    number: invoice => invoice.number,
    contactId: invoice => invoice.contactId,
    issueDate: invoice => invoice.issueDate,
    dueDate: invoice => invoice.dueDate,
    createdAt: invoice => invoice.createdAt,
    marketplace: ({channel}) => (channel === 'direct' ? null : channel),
    openKey,
    firstPostedOn: invoice => postingDates(invoice)[0] ?? null,
    lastPostedOn: invoice => postingDates(invoice).pop() ?? null,
  },
  numbers: {
    totalCents: invoice => toCents(invoice.grandTotal),
    openCents: invoice => toCents(openAmountOf(invoice)),
    postedCents,
  },
  serverIndexes: {
    by_period:
      '(workspace_id, last_posted_on, first_posted_on) where last_posted_on is not null',
    ...accountIndexes,
  },
  deviceIndexes: {
    ...accountIndexes,
    by_id: '(id)',
    by_age: '(kind, created_at, id)',
    by_status: '(kind, status, created_at, id)',
    by_issue_date: '(kind, issue_date) where number is not null',
    by_number: '(kind, number, status, id)',
    by_date: '(kind, issue_date, status, id)',
    by_due: '(kind, due_date, status, id)',
    by_total: '(kind, total_cents, status, id)',
    by_contact: '(contact_id, created_at)',
    open: '(kind, created_at, due_date, open_cents, id) where open_cents > 0',
    open_by_contact:
      '(contact_id, kind, due_date, open_cents, id, marketplace) where open_cents > 0',
  },
  upgrades: [withPriceTerms],
});
