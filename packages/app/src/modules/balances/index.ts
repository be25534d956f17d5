import type {OrderKind} from '@erp/domain';
import type {AppModule} from '../../shell';
import {contactStatement} from './components/contactStatement';
import {AccountEntryScreen} from './screens/AccountEntryScreen';
import {ChequesScreen} from './screens/ChequesScreen';
import {OpenItemsScreen} from './screens/OpenItemsScreen';
import {WhoOwesScreen} from './screens/WhoOwesScreen';
import {en, tr} from './translations';

export {AccountCard} from './components/AccountCard';
export {AccountPaymentSheet} from './components/AccountPaymentSheet';
export {BalanceLine} from './components/BalanceLine';
export {OpeningBalanceSheet} from './components/OpeningBalanceSheet';
export {OrderPaymentsBlock} from './components/OrderPaymentsBlock';
export {METHOD_ICONS, useOpenDocument} from './data/entries';

declare module '../../shell/module' {
  interface Routes {
    WhoOwes: {kind?: OrderKind; days?: string};
    OpenItems: {
      contactId: string;
      as?: 'debtor';
      kind?: OrderKind;
      days?: string;
    };
    Cheques: {direction?: string; filter?: 'past'; contactId?: string};
    AccountEntry: {id: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    balances: typeof en;
  }
}

export const balancesModule: AppModule = {
  name: 'balances',
  translations: {en, tr},
  records: {accountEntries: {screen: 'AccountEntry'}},
  contactHistory: contactStatement,
  screens: {
    WhoOwes: {
      path: 'who-owes',
      title: 'balances:titles.whoOwes',
      component: WhoOwesScreen,
      rail: {icon: 'account-cash-outline', last: true},
    },
    OpenItems: {
      path: 'who-owes/:contactId',
      title: 'balances:titles.openItems',
      component: OpenItemsScreen,
    },
    Cheques: {
      path: 'cheques',
      title: 'balances:titles.cheques',
      component: ChequesScreen,
    },
    AccountEntry: {
      path: 'account-entries/:id',
      title: 'balances:titles.entry',
      component: AccountEntryScreen,
    },
  },
};
