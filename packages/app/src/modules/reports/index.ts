import type {AppModule} from '../../shell';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Dashboard: object;
    Reports: object;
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
      component: () => null,
      tab: {icon: 'view-dashboard-outline', activeIcon: 'view-dashboard'},
    },
    Reports: {
      path: 'reports',
      title: 'reports:titles.reports',
      component: () => null,
      rail: {icon: 'chart-box-outline'},
    },
  },
};
