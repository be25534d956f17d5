import type {AppModule} from '../../shell';
import {DashboardScreen} from './screens/DashboardScreen';
import {ReportsScreen} from './screens/ReportsScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Dashboard: object;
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
    Reports: {
      path: 'reports',
      title: 'reports:titles.reports',
      component: ReportsScreen,
      rail: {icon: 'chart-box-outline'},
    },
  },
};
