import {searchIndexOn, searchText} from '../../database/search';
import {mirror, type Area} from '../area';

declare module '../../database/tables' {
  interface DeviceTables {
    invoice_list: {key: number; id: string; search: string};
  }
}

export const invoicesArea: Area = {
  schema: [
    'create index invoices_by_id on invoices (id)',
    'create index invoices_by_age on invoices (kind, created_at, id)',
    'create index invoices_by_status on invoices (kind, status, created_at)',
    'create index invoices_by_contact on invoices (contact_id, created_at)',
    // Few invoices are open, however many there have been.
    `create index invoices_open on invoices (kind, created_at, due_date, open_cents)
      where open_cents > 0`,
    `create index invoices_open_by_contact on invoices (contact_id, kind, open_cents)
      where open_cents > 0`,
    'create table invoice_list (key integer primary key, id text not null unique, search text)',
    ...searchIndexOn('invoice_list'),
  ],
  tables: ['invoice_list'],
  follow: changes =>
    mirror('invoice_list', 'invoices', changes, invoice => ({
      search: searchText(
        invoice.number,
        invoice.supplierNumber,
        invoice.orderNumber,
        invoice.party.name,
      ),
    })),
};
