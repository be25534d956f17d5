import type {AppModule} from '../../shell';
import {ToPackScreen} from './screens/ToPackScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    ToPack: {channel?: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    morningRun: typeof en;
  }
}

export const morningRunModule: AppModule = {
  name: 'morningRun',
  translations: {en, tr},
  screens: {
    ToPack: {
      path: 'to-pack',
      title: 'marketplaces:toPack.title',
      component: ToPackScreen,
    },
  },
};
