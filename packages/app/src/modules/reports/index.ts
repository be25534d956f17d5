import type {AppModule} from '../../shell';
import type {RankingParams} from './components/rankings/useRankingChoices';
import {AccountantScreen} from './screens/AccountantScreen';
import {BestSellersScreen} from './screens/BestSellersScreen';
import {DashboardScreen} from './screens/DashboardScreen';
import {DeadStockScreen} from './screens/DeadStockScreen';
import {ReportsScreen} from './screens/ReportsScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Dashboard: object;
    Accountant: {from?: string; to?: string};
    BestSellers: RankingParams & {from?: string; to?: string; sort?: string};
    DeadStock: RankingParams & {days?: string; withNew?: 'true'};
    Reports: {from?: string; to?: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    reports: typeof en;
  }
}

export const reportsModule: AppModule = {
  name: 'reports',
  translations: {en, tr},
  screens: {
    Dashboard: {
      path: '',
      title: 'reports:titles.dashboard',
      component: DashboardScreen,
      tab: {icon: 'view-dashboard-outline', activeIcon: 'view-dashboard'},
    },
    Accountant: {
      path: 'reports/accountant',
      title: 'reports:titles.accountant',
      component: AccountantScreen,
    },
    BestSellers: {
      path: 'reports/best-sellers',
      title: 'reports:titles.bestSellers',
      component: BestSellersScreen,
    },
    DeadStock: {
      path: 'reports/dead-stock',
      title: 'reports:titles.deadStock',
      component: DeadStockScreen,
    },
    Reports: {
      path: 'reports',
      title: 'reports:titles.reports',
      component: ReportsScreen,
      rail: {icon: 'chart-box-outline', last: true},
    },
  },
};
