import type {AppModule} from '../../shell';
import {PayoutsScreen} from './screens/PayoutsScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Payouts: {marketplace?: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    payouts: typeof en;
  }
}

export const payoutsModule: AppModule = {
  name: 'payouts',
  translations: {en, tr},
  screens: {
    Payouts: {
      path: 'payouts',
      title: 'payouts:title',
      component: PayoutsScreen,
    },
  },
};
