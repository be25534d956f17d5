import type {CountView} from '@erp/client';
import type {AppModule} from '../../shell';
import {CountScreen} from './screens/CountScreen';
import {CountsScreen} from './screens/CountsScreen';
import {ReorderScreen} from './screens/ReorderScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    StockCounts: object;
    StockCount: {id: string; view?: CountView};
    Reorder: {category?: string; brand?: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    stock: typeof en;
  }
}

export const stockModule: AppModule = {
  name: 'stock',
  translations: {en, tr},
  records: {
    stockCounts: {screen: 'StockCount', choices: {status: 'stock:status'}},
  },
  screens: {
    StockCounts: {
      path: 'stock-counts',
      title: 'stock:titles.counts',
      component: CountsScreen,
    },
    StockCount: {
      path: 'stock-counts/:id',
      title: 'stock:titles.count',
      component: CountScreen,
    },
    Reorder: {
      path: 'reorder',
      title: 'stock:titles.reorder',
      component: ReorderScreen,
    },
  },
};
