import type {AppModule} from '../../shell';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Invoices: {kind?: 'sales' | 'purchase'; filter?: string};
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
  screens: {
    Invoices: {
      path: 'invoices',
      title: 'invoices:titles.invoices',
      component: () => null,
      rail: {icon: 'receipt-text-outline'},
      detail: 'InvoiceDetail',
    },
    InvoiceDetail: {
      path: 'invoices/:id',
      title: 'invoices:titles.invoiceDetail',
      component: () => null,
    },
  },
};
