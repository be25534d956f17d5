import {invoiceList} from '@erp/client';
import type {Invoice} from '@erp/domain';
import type {ContactHistory} from '../../contacts';
import {InvoiceCard} from './InvoiceCard';

export const contactInvoices: ContactHistory<Invoice> = {
  label: 'contacts:history.invoices',
  empty: {
    icon: 'receipt-text-outline',
    message: 'contacts:history.none.invoices',
  },
  query: invoiceList,
  keyOf: invoice => invoice.id,
  renderRow: invoice => <InvoiceCard invoice={invoice} withoutParty />,
};
