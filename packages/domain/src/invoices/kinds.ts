import {kindOf, toCents} from '../core';
import {withPriceTerms} from '../orders';
import type {Invoice} from './invoice';
import {openAmountOf} from './invoice';
import {supplierNumberKey} from './supplier-number';

export const invoices = kindOf<Invoice>()({
  route: '/invoices',
  onDevices: true,
  keys: {supplierNumberKey},
  texts: {
    kind: invoice => invoice.kind,
    status: invoice => invoice.status,
    number: invoice => invoice.number,
    contactId: invoice => invoice.contactId,
    issueDate: invoice => invoice.issueDate,
    dueDate: invoice => invoice.dueDate,
    createdAt: invoice => invoice.createdAt,
  },
  numbers: {
    totalCents: invoice => toCents(invoice.grandTotal),
    openCents: invoice => toCents(openAmountOf(invoice)),
  },
  // Few invoices are open, however many there have been.
  serverIndexes: {
    by_open:
      '(workspace_id, created_at, kind, due_date, open_cents) where open_cents > 0',
  },
  deviceIndexes: {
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
    open_by_contact: '(contact_id, kind, open_cents) where open_cents > 0',
  },
  upgrades: [withPriceTerms],
});
