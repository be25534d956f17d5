import type {AppModule} from '../../shell';
import {en, tr} from './translations';

export {OrderCard, type OrderCardProps} from './components/OrderCard';
export {TotalsBlock} from './components/TotalsBlock';
export {ORDER_STATUS_TONES, useOrderBadges} from './status';

declare module '../../shell/module' {
  interface Routes {
    Orders: {kind?: 'sales' | 'purchase'; filter?: string};
    OrderDetail: {id: string};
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
  screens: {
    Orders: {
      path: 'orders',
      title: 'orders:titles.orders',
      component: () => null,
      tab: {icon: 'clipboard-text-outline', activeIcon: 'clipboard-text'},
      detail: 'OrderDetail',
    },
    OrderDetail: {
      path: 'orders/:id',
      title: 'orders:titles.orderDetail',
      component: () => null,
    },
    OrderEditor: {
      path: 'orders/edit',
      title: 'orders:titles.orderEditor',
      component: () => null,
    },
  },
};
