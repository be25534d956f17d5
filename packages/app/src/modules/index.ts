import type {AppModule} from '../shell';
import {accountsModule} from './accounts';
import {balancesModule} from './balances';
import {catalogModule} from './catalog';
import {claimsModule} from './claims';
import {contactsModule} from './contacts';
import {documentsModule} from './documents';
import {eInvoiceModule} from './e-invoice';
import {importsModule} from './imports';
import {invoicesModule} from './invoices';
import {listsModule} from './lists';
import {marketplacesModule} from './marketplaces';
import {morningRunModule} from './morning-run';
import {ordersModule} from './orders';
import {payoutsModule} from './payouts';
import {pricesModule} from './prices';
import {reportsModule} from './reports';
import {restoresModule} from './restores';
import {stockModule} from './stock';
import {syncModule} from './sync';
import {returnsModule} from './returns';

/** Tabs, the side rail and Settings list their entries in this order. */
export const modules: readonly AppModule[] = [
  reportsModule,
  contactsModule,
  balancesModule,
  catalogModule,
  ordersModule,
  invoicesModule,
  returnsModule,
  accountsModule,
  pricesModule,
  marketplacesModule,
  morningRunModule,
  claimsModule,
  payoutsModule,
  eInvoiceModule,
  documentsModule,
  importsModule,
  listsModule,
  restoresModule,
  stockModule,
  syncModule,
];
