import {kindOf, toCents} from '../core';
import {balanceEffectOf, type AccountEntry} from './account-entry';
import {creditKey, openKey} from './open-items';

const indexes = {
  by_open_key:
    '(workspace_id, open_key, id, kind, date, open_cents) where open_key is not null',
  by_credit_key:
    '(workspace_id, credit_key, id, kind, credit_cents) where credit_key is not null',
  by_posting: '(workspace_id, contact_id, date, posted_cents)',
};

export const accountEntries = kindOf<AccountEntry>()({
  onDevices: true,
  keys: {
    orderId: entry => entry.orderId,
    openingOf: entry => (entry.type === 'opening' ? entry.contactId : null),
    chequeDue: ({method, voidedAt, dueDate, date}) =>
      method === 'cheque' && !voidedAt ? (dueDate ?? date) : null,
  },
  texts: {
    type: entry => entry.type,
    kind: entry => entry.kind,
    contactId: entry => entry.contactId,
    date: entry => entry.date,
    openKey,
    creditKey,
  },
  numbers: {
    postedCents: entry => toCents(balanceEffectOf(entry)),
    openCents: entry => toCents(entry.openAmount),
    creditCents: entry => toCents(entry.unappliedAmount),
  },
  serverIndexes: {...indexes, by_date: '(workspace_id, date)'},
  deviceIndexes: {...indexes, by_id: '(id)'},
});
