import type {AppModule} from '../../shell';
import type {DocumentFilters} from '../orders';
import {contactInvoices} from './components/contactInvoices';
import {InvoiceScreen} from './screens/InvoiceScreen';
import {InvoicesScreen} from './screens/InvoicesScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Invoices: DocumentFilters & {kind?: 'sales' | 'purchase'; filter?: string};
    InvoiceDetail: {id: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    invoices: typeof en;
  }
}

export const invoicesModule: AppModule = {
  name: 'invoices',
  translations: {en, tr},
  records: {
    invoices: {screen: 'InvoiceDetail', choices: {status: 'invoices:status'}},
  },
  contactHistory: contactInvoices,
  screens: {
    Invoices: {
      path: 'invoices',
      title: 'invoices:titles.invoices',
      component: InvoicesScreen,
      rail: {icon: 'receipt-text-outline'},
      detail: 'InvoiceDetail',
    },
    InvoiceDetail: {
      path: 'invoices/:id',
      title: 'invoices:titles.invoiceDetail',
      component: InvoiceScreen,
    },
  },
};
