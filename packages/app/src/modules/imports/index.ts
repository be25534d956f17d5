import type {AppModule} from '../../shell';
import {en, tr} from './translations';

export {FileOffers} from './components/FileOffers';
export {ImportFlow} from './components/ImportFlow';
export {useImport} from './data/useImport';

declare module '../../shared/i18n/types' {
  interface Namespaces {
    imports: typeof en;
  }
}

/** The preview and questions of any import. Each area has its own screen around them. */
export const importsModule: AppModule = {
  name: 'imports',
  translations: {en, tr},
};
