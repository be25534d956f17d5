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
    'create index invoices_by_age on invoices (kind, created_at)',
    'create index invoices_by_status on invoices (kind, status, created_at, open_cents)',
    'create index invoices_by_contact on invoices (contact_id, created_at)',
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
