import type {ModuleFactory} from '../platform';
import {accountant} from './accountant';
import {accounts} from './accounts';
import {balances} from './balances';
import {catalog} from './catalog';
import {contacts} from './contacts';
import {documents} from './documents';
import {imports} from './imports';
import {eInvoices, marketplaces} from './integrations';
import {invoices} from './invoices';
import {prices} from './prices';
import {reports} from './reports';
import {restores} from './restores';
import {stock} from './stock';
import {sync} from './sync';

export const MODULES: ModuleFactory[] = [
  accounts,
  catalog,
  prices,
  contacts,
  stock,
  imports,
  invoices,
  balances,
  marketplaces,
  reports,
  accountant,
  documents,
  eInvoices,
  restores,
  sync,
];
