import type {AppModule} from '../../shell';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Settings: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    accounts: typeof en;
  }
}

export const accountsModule: AppModule = {
  name: 'accounts',
  translations: {en, tr},
  screens: {
    Settings: {
      path: 'settings',
      title: 'accounts:titles.settings',
      component: () => null,
      rail: {icon: 'cog-outline'},
    },
  },
};
