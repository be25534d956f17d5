import type {AppModule} from '../../shell';
import {en, tr} from './translations';

declare module '../../shared/i18n/types' {
  interface Namespaces {
    sync: typeof en;
  }
}

export const syncModule: AppModule = {
  name: 'sync',
  translations: {en, tr},
};
