import type {AppModule} from '../../shell';
import {contactOrders} from './components/contactOrders';
import type {DocumentFilters} from './components/list/useDocumentFilters';
import {CounterScreen} from './screens/CounterScreen';
import {OrderEditorScreen} from './screens/OrderEditorScreen';
import {OrderScreen} from './screens/OrderScreen';
import {OrdersScreen} from './screens/OrdersScreen';
import {PackingScreen} from './screens/PackingScreen';
import {en, tr} from './translations';

export {DocumentLines} from './components/DocumentLines';
export {
  useDocumentFilters,
  type DocumentFilters,
} from './components/list/useDocumentFilters';
export {splitCount} from './components/picker/scan-text';
export {OrderLink, ReturnLinks} from './components/detail/ReturnLinks';
export {ScanField, type ScanFieldHandle} from './components/ScanField';
export {NoOrder} from './components/WithOrder';
export {useOrderStep} from './data/useOrderStep';
export {TotalsBlock} from './components/TotalsBlock';
export {useScanOutcome, type ScanOutcome} from './components/ScanResult';
export {useOrderBadges} from './data/statuses';

declare module '../../shell/module' {
  interface Routes {
    Orders: DocumentFilters & {kind?: 'sales' | 'purchase'; filter?: string};
    OrderPacking: {id: string};
    OrderDetail: {id: string};
    Counter: {id?: string};
    OrderEditor: {id?: string; kind?: 'sales' | 'purchase'; contactId?: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    orders: typeof en;
  }
}

export const ordersModule: AppModule = {
  name: 'orders',
  translations: {en, tr},
  records: {
    orders: {screen: 'OrderDetail', choices: {status: 'orders:status'}},
  },
  contactHistory: contactOrders,
  screens: {
    Orders: {
      path: 'orders',
      title: 'orders:titles.orders',
      component: OrdersScreen,
      tab: {icon: 'clipboard-text-outline', activeIcon: 'clipboard-text'},
      detail: 'OrderDetail',
    },
    OrderDetail: {
      path: 'orders/:id',
      title: 'orders:titles.orderDetail',
      component: OrderScreen,
    },
    OrderEditor: {
      path: 'orders/edit',
      title: 'orders:titles.orderEditor',
      component: OrderEditorScreen,
    },
    Counter: {
      path: 'sell',
      title: 'orders:actions.sell',
      component: CounterScreen,
      rail: {icon: 'cash-register'},
    },
    OrderPacking: {
      path: 'orders/:id/pack',
      title: 'orders:pack.title',
      component: PackingScreen,
    },
  },
};
