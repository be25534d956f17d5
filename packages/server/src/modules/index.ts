import type {ModuleFactory} from '../platform';
import {accounts} from './accounts';
import {catalog} from './catalog';
import {contacts} from './contacts';
import {documents} from './documents';
import {eInvoices, marketplaces} from './integrations';
import {invoices} from './invoices';
import {orders} from './orders';
import {reports} from './reports';
import {sync} from './sync';

export const MODULES: ModuleFactory[] = [
  accounts,
  contacts,
  catalog,
  orders,
  invoices,
  marketplaces,
  reports,
  documents,
  eInvoices,
  sync,
];
