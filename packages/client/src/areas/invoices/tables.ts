import {searchText} from '../../database/search';
import {mirror, type Area} from '../area';

declare module '../../database/tables' {
  interface DeviceTables {
    invoice_list: {key: number; id: string; search: string};
  }
}

export const invoicesArea: Area = {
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
